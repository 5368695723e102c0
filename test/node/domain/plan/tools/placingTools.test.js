import { test } from 'node:test';
import { expect } from 'expect';

import {
  getBuilding,
  getMasonry,
  getSlab,
} from '../../../../../src/domain/building/index.js';
import { getBounds } from '../../../../../src/domain/geometry/bounds.js';
import { sumBy } from '../../../../../src/domain/geometry/collections.js';
import { updateItem } from '../../../../../src/domain/plan/edits/document.js';
import { addLevel } from '../../../../../src/domain/plan/edits/levels.js';
import { getHintKey } from '../../../../../src/domain/plan/tools/getHintKey.js';
import { TOOLS } from '../../../../../src/domain/plan/tools/index.js';
import { createI18n } from '../../../../../src/locales/createI18n.js';
import {
  FINGER,
  openEditor,
  openEditorWithRooms,
  TWO_ROOMS,
} from '../../../../support/planEditor.js';

const getWallArea = editor =>
  sumBy(getMasonry(editor.getLevel()), wall => wall.netArea);

test('an entrance door opens inwards, hinged beside the nearer corner', () => {
  const editor = openEditorWithRooms();
  editor.tapWith('door', [0.8, 4.2]);
  const [door] = editor.getLevel().openings;
  expect(door.normal[1] * door.swingSide).toBe(-1);
  expect(door[door.hinge][0]).toBeCloseTo(0.35);
});

test('a window near the middle of a wall is centred on it', () => {
  const editor = openEditorWithRooms(undefined, FINGER);
  editor.tapWith('window', [2.65, 0.3]);
  expect(editor.getLevel().openings[0].center).toEqual([
    expect.closeTo(2.5),
    -0.1,
  ]);
});

test('a window tapped next to another goes beside it', () => {
  const editor = openEditorWithRooms();
  editor.tapWith('window', [2.5, -0.1], [3.2, -0.1]);
  expect(editor.getLevel().openings[1].center[0]).toBeCloseTo(3.7);
});

test('a tap on an opening selects it instead of adding another', () => {
  const editor = openEditorWithRooms();
  editor.tapWith('door', [1, 4.1], [1, 4.1]);
  expect(editor.getLevel().openings).toEqual([editor.getContext().element]);
});

test('a 1.2 m window on a 1 m wall is refused', () => {
  const editor = openEditor();
  editor.dragWith('wall', [0, 0], [1, 0]);
  editor.tapWith('window', [0.5, 0]);
  expect(editor.refusalKeys).toEqual(['plan:refusals.opening.tooWide']);
  expect(editor.getLevel().openings).toEqual([]);
});

test('a door tapped away from any wall is refused', () => {
  const editor = openEditorWithRooms();
  editor.tapWith('door', [2, 2]);
  expect(editor.refusalKeys).toEqual(['plan:refusals.openingNeedsWall']);
});

test('a 1.2 x 2.1 m passage takes 2.52 m² of wall, prices no door and leaves two rooms', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  const wallArea = getWallArea(editor);
  editor.actions.updateSettings('door', { type: 'passage', width: 1.2 });
  editor.tapWith('door', [5.1, 2]);
  expect(wallArea - getWallArea(editor)).toBeCloseTo(2.52);
  expect(
    editor.getProject().estimateLines.filter(line => line.lot === 'joinery'),
  ).toEqual([]);
  expect(editor.getAreas()).toEqual([12, 20]);
});

const openTwoLevels = () => {
  const editor = openEditorWithRooms([[0, 0, 8, 7]]);
  editor.actions.runEdit(({ project, level }) =>
    addLevel(project, level.source, 'outerWalls'),
  );
  editor.actions.setLevel(editor.getProject().levels[0].id);
  return editor;
};

const getUpperSlab = editor =>
  getSlab(getBuilding(editor.getProject()).levels[1]);

test('a stair climbs along the drag, with the steps for its floor height', () => {
  const editor = openTwoLevels();
  editor.dragWith('stair', [1, 3], [2, 3.2]);
  expect(editor.getContext().element).toMatchObject({
    rotation: 90,
    steps: 17,
    toLevelId: editor.getProject().levels[1].id,
  });
});

test('a stair tapped near a wall rests against it', () => {
  const editor = openTwoLevels();
  editor.tapWith('stair', [4, 0.3]);
  expect(editor.getContext().element.y).toBe(0.5);
});

test('a 1 x 3 m stair takes 3 m² from the slab above', () => {
  const editor = openTwoLevels();
  const slabArea = getUpperSlab(editor).area;
  editor.tapWith('stair', [4, 3]);
  editor.edit(updateItem, 'stairs', editor.getContext().element.id, {
    length: 3,
  });
  expect(slabArea - getUpperSlab(editor).area).toBeCloseTo(3);
});

test('the hole in the slab moves with the stair', () => {
  const editor = openTwoLevels();
  editor.tapWith('stair', [4, 3]);
  editor.dragWith('select', [4, 3], [4, 5]);
  expect(getBounds(getUpperSlab(editor).regions[0].holes[0])).toMatchObject({
    minY: 4.5,
    maxY: 5.5,
  });
});

const readMeasure = editor =>
  TOOLS.measure.getOverlay(editor.getState().toolState).measures[0].length;

test('a drag measures from wall face to wall face, and changes nothing', () => {
  const editor = openEditorWithRooms(undefined, FINGER);
  editor.dragWith('measure', [0.2, 2], [4.8, 2.2]);
  expect(readMeasure(editor)).toBe(5);
  expect(editor.getUndoCount()).toBe(0);
});

test('two taps measure a diagonal', () => {
  const editor = openEditorWithRooms([[0, 0, 4, 3]], FINGER);
  editor.tapWith('measure', [0.1, 0.1], [3.9, 2.9]);
  expect(readMeasure(editor)).toBe(5);
});

test('every tool starts with a hint', () => {
  const level = openEditorWithRooms().getLevel();
  const i18n = createI18n('en');
  const hintKeys = Object.entries(TOOLS).map(([name, tool]) =>
    getHintKey(name, tool.initialState, level),
  );
  expect(hintKeys.filter(key => !i18n.exists(key))).toEqual([]);
});
