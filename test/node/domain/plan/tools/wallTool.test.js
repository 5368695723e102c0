import { test } from 'node:test';
import { expect } from 'expect';

import { MAX_WALLS_PER_LEVEL } from '../../../../../src/constants/limits.js';
import {
  addLevel,
  updateLevel,
} from '../../../../../src/domain/plan/edits/levels.js';
import { getNextWallDirection } from '../../../../../src/domain/plan/tools/wallTool.js';
import { parseLength } from '../../../../../src/utils/parse.js';
import {
  DOWN,
  FINGER,
  LEFT,
  openEditor,
  openEditorWithRooms,
  RIGHT,
  UP,
} from '../../../../support/planEditor.js';
import {
  createPlanProject,
  createWallBetween,
  parsePolygon,
} from '../../../../support/plans.js';

const RECTANGLE = parsePolygon('0,0 5,0 5,4 0,4 0,0');

const drawChain = (corners, editor = openEditor()) => {
  editor.tapWith('wall', ...corners);
  return editor;
};

test('four tapped walls enclose the drawn 5 x 4 m', () => {
  const editor = drawChain(RECTANGLE);
  expect(editor.getAreas()).toEqual([20]);
  expect(editor.getOutsideSize()).toEqual([5.4, 4.4]);
});

test('a room drawn anticlockwise has the same area', () => {
  expect(drawChain([...RECTANGLE].reverse()).getAreas()).toEqual([20]);
});

test('four separate drags in any order enclose the drawn size', () => {
  const editor = openEditor();
  [0, 2, 3, 1].forEach(index =>
    editor.dragWith('wall', RECTANGLE[index], RECTANGLE[index + 1]),
  );
  expect(editor.getAreas()).toEqual([20]);
});

for (const [name, corners, area] of [
  ['an L', '0,0 6,0 6,3 3,3 3,6 0,6 0,0', 27],
  ['a chamfered room', '0,0 6,0 6,2 4.5,4 0,4 0,0', 22.5],
  ['a room with a side in two pieces', '0,0 2,0 5,0 5,4 0,4 0,0', 20],
  ['a triangle', '0,0 4,0 0,3 0,0', 6],
]) {
  test(`${name} keeps its drawn area`, () => {
    expect(drawChain(parsePolygon(corners)).getAreas()).toEqual([area]);
  });
}

test('four typed lengths turn clockwise and close a room', () => {
  const editor = drawChain([]);
  [5, 4, 5, 4].forEach(length =>
    editor.typeWall(
      length,
      getNextWallDirection(editor.getState().toolState, editor.getLevel()),
    ),
  );
  expect(editor.getAreas()).toEqual([20]);
  expect(editor.getState().toolState.phase).toBe('idle');
});

for (const depth of [2.5, 3.95, 4, 4.1]) {
  test(`a typed 3 x ${depth} m extension from a corner has that inside size`, () => {
    const editor = drawChain([[5.1, -0.1]], openEditorWithRooms());
    editor.typeWall(3, RIGHT);
    editor.typeWall(depth, DOWN);
    editor.typeWall(3, LEFT);
    expect(editor.findRoom([6, 1]).area).toBeCloseTo(3 * depth, 3);
    expect(editor.findRoom([1, 1]).area).toBeCloseTo(20, 3);
  });
}

test('a wall typed at 45° from another has that clear length', () => {
  const editor = drawChain([[2, 4.1]], openEditorWithRooms());
  editor.typeWall(3, [Math.SQRT1_2, Math.SQRT1_2]);
  expect(editor.findWall([4, 6]).clearLength).toBeCloseTo(3, 4);
});

test('closing an extension moves no existing wall', () => {
  const editor = openEditorWithRooms();
  const { walls } = editor.getLevel().source;
  drawChain(parsePolygon('5.1,1 8.2,1 8.2,3 5.1,3'), editor);
  expect(editor.getAreas()).toEqual([6, 20]);
  expect(editor.getLevel().source.walls.slice(0, 4)).toEqual(walls);
});

test('a partition stays centred on the drawn line', () => {
  const editor = drawChain(parsePolygon('2,-0.1 2,4.1'), openEditorWithRooms());
  expect(editor.getAreas()).toEqual([7.6, 11.6]);
});

test('redrawing a deleted wall gives the room back at the same size', () => {
  const editor = drawChain(RECTANGLE);
  const { id } = editor.findRoom([1, 1]);
  editor.tapWith('select', [5.1, 2]);
  editor.actions.deleteSelection();
  drawChain(parsePolygon('5.1,-0.1 5.1,4.1'), editor);
  expect(editor.findRoom([1, 1])).toMatchObject({ id, area: 20 });
});

test('an outline left open when the app closed still encloses the drawn size', () => {
  const reopenedEditor = openEditor(
    drawChain(RECTANGLE.slice(0, 4)).getProject(),
  );
  expect(drawChain(RECTANGLE.slice(3), reopenedEditor).getAreas()).toEqual([
    20,
  ]);
});

test('walls drawn over the level below stand on its walls', () => {
  const editor = openEditorWithRooms();
  editor.actions.runEdit(({ project, level }) =>
    addLevel(project, level.source, 'empty'),
  );
  editor.actions.setLevel(editor.getProject().levels[1].id);
  drawChain(
    parsePolygon('-0.05,-0.1 5.1,-0.05 5.1,4.1 -0.1,4.1 -0.1,-0.1'),
    editor,
  );
  expect(editor.getOutsideSize()).toEqual([5.4, 4.4]);
});

test('walls traced over an imported image stay on the traced line', () => {
  const editor = openEditor();
  editor.edit(updateLevel, { underlay: { isVisible: true } });
  expect(drawChain(RECTANGLE, editor).getOutsideSize()).toEqual([5.2, 4.2]);
});

test('new walls take the chosen thickness and height', () => {
  const editor = openEditor();
  editor.actions.updateSettings('wall', { thickness: 0.15, height: 2.8 });
  drawChain(RECTANGLE, editor);
  expect(editor.getAreas()).toEqual([20]);
  expect(editor.findWall([0, 0])).toMatchObject({
    thickness: 0.15,
    height: 2.8,
  });
});

test('an open wall divides a room and takes no floor area', () => {
  const editor = openEditorWithRooms();
  editor.actions.setTool('wall');
  editor.actions.updateSettings('wall', { material: 'open' });
  expect(drawChain(parsePolygon('2,-0.1 2,4.1'), editor).getAreas()).toEqual([
    8, 12,
  ]);
});

test('a wall drawn along part of an open side replaces that part', () => {
  const editor = openEditorWithRooms();
  editor.actions.setTool('wall');
  editor.actions.updateSettings('wall', { material: 'open' });
  drawChain(parsePolygon('2,-0.1 2,4.1'), editor);
  editor.actions.updateSettings('wall', { material: 'default' });
  expect(drawChain(parsePolygon('2,-0.1 2,2'), editor).getAreas()).toEqual([
    7.8, 11.8,
  ]);
});

test('a chain that crosses itself is refused', () => {
  const editor = drawChain(parsePolygon('0,0 4,4 4,0 0,4'));
  expect(editor.refusalKeys).toEqual(['plan:refusals.selfCrossing']);
  expect(editor.getLevel().walls).toHaveLength(2);
});

test('a wall under 0.1 m is refused', () => {
  const editor = openEditor();
  editor.dragWith('wall', [0, 0], [0.05, 0]);
  expect(editor.refusalKeys).toEqual(['plan:refusals.wallTooShort']);
});

test('a wall drawn on top of another is refused', () => {
  const editor = drawChain(
    parsePolygon('1,-0.1 4,-0.1'),
    openEditorWithRooms(),
  );
  expect(editor.refusalKeys).toEqual(['plan:refusals.wallExists']);
});

test('a wall past the limit of a level is refused', () => {
  const walls = Array.from({ length: MAX_WALLS_PER_LEVEL }, (_, index) =>
    createWallBetween([index / 2, 0], [index / 2, 1]),
  );
  const editor = drawChain(
    parsePolygon('0,5 3,5'),
    openEditor(createPlanProject([{ walls }])),
  );
  expect(editor.refusalKeys).toEqual(['plan:refusals.tooManyWalls']);
});

test('after Undo the chain continues from the previous corner', () => {
  const editor = drawChain(parsePolygon('0,0 5,0 5,4'));
  editor.actions.undo();
  editor.typeWall(2, UP);
  expect(editor.getLevel().walls[1]).toMatchObject({
    start: [5, 0],
    end: [5, -2],
  });
});

test('a tap on the last corner ends the chain', () => {
  const editor = drawChain(parsePolygon('0,0 5,0 5,0'));
  expect(editor.getState().toolState.phase).toBe('idle');
});

test('a typed 5.10 is exact when a finger can only aim at 10 cm', () => {
  const editor = drawChain(
    [[0, 0]],
    openEditor(undefined, { ...FINGER, metresPerPixel: 0.2 }),
  );
  editor.typeWall(parseLength('5.10', { unitSystem: 'metric' }), RIGHT);
  expect(editor.findWall([0, 0]).length).toBe(5.1);
});

for (const [text, metres] of [
  ["20'", 6.096],
  ['236"', 5.9944],
  ['12’ 6 1/2”', 3.8227],
]) {
  test(`a typed ${text} is not rounded to the centimetre`, () => {
    const editor = drawChain([[0, 0]]);
    editor.typeWall(parseLength(text, { unitSystem: 'imperial' }), RIGHT);
    expect(editor.findWall([0, 0]).length).toBe(metres);
  });
}
