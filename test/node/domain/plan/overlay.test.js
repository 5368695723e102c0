import { test } from 'node:test';
import { expect } from 'expect';

import { drawDimensionChains } from '../../../../src/domain/drawing/drawDimensionChains.js';
import {
  doBoundsOverlap,
  getBounds,
} from '../../../../src/domain/geometry/bounds.js';
import { rotatePoint } from '../../../../src/domain/geometry/point.js';
import { createMeasure } from '../../../../src/domain/plan/measures.js';
import { drawMeasures } from '../../../../src/domain/plan/overlay/drawMeasures.js';
import { drawOverlay } from '../../../../src/domain/plan/overlay/drawOverlay.js';
import { findMeasureAt } from '../../../../src/domain/plan/overlay/findMeasureAt.js';
import { createFormatter } from '../../../../src/utils/format.js';
import {
  FINGER,
  openEditor,
  openEditorWithRooms,
  TWO_ROOMS,
} from '../../../support/planEditor.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const formatter = createFormatter({ language: 'en' });
const { metresPerPixel } = FINGER;
const VIEW = { formatter, metresPerPixel };

const listDimensions = editor =>
  drawDimensionChains(editor.getLevel(), { formatter, textSize: 0.3 });

const listTags = editor =>
  drawOverlay({ ...editor.getContext(), overlay: {} }, VIEW).tags;

const retypeAt = (editor, point, length) => {
  const scene = {
    level: editor.getLevel(),
    tags: listTags(editor),
    dimensions: listDimensions(editor),
  };
  editor.edit(findMeasureAt(scene, point, 0.5).resize, length);
};

const retypeTag = (editor, shownLength, length) =>
  retypeAt(
    editor,
    listTags(editor).find(({ measure }) => measure.length === shownLength)
      .center,
    length,
  );

const retypeDimension = (editor, shownText, length) =>
  retypeAt(
    editor,
    listDimensions(editor)
      .find(({ text }) => text === shownText)
      .shapes.at(-1).point,
    length,
  );

test('the length being drawn is never under the finger', () => {
  for (const length of [0.2, 1, 2, 5]) {
    for (let angle = 0; angle < 360; angle += 30) {
      const fingerPoint = rotatePoint([length, 0], angle);
      const { tags } = drawMeasures([createMeasure([0, 0], fingerPoint, -1)], {
        ...VIEW,
        fingerPoint,
      });
      expect(
        doBoundsOverlap(
          tags[0].bounds,
          getBounds([fingerPoint]),
          40 * metresPerPixel,
        ),
      ).toBe(false);
    }
  }
});

test('the tags of two short measures do not overlap', () => {
  const measures = [0, 0.3].map(x => createMeasure([x, 0], [x + 0.2, 0], 1));
  const [first, second] = drawMeasures(measures, VIEW).tags;
  expect(doBoundsOverlap(first.bounds, second.bounds)).toBe(false);
});

test('retyping the distance from a partition to the next wall moves the partition', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  editor.tap([5.1, 2]);
  retypeTag(editor, 3, 3.75);
  expect(editor.getAreas()).toEqual([15, 17]);
});

test('retyping the distance from a window to a corner slides the window', () => {
  const editor = openEditorWithRooms();
  editor.tapWith('window', [1.6, -0.1], [1.6, -0.1]);
  retypeTag(editor, 2.8, 0.4);
  expect(editor.getContext().element.center[0]).toBeCloseTo(4);
});

test('retyping one size of a dimension chain keeps the other sizes', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  const { id } = editor.findRoom([6, 1]);
  retypeDimension(editor, '5.00', 9);
  expect(editor.getAreas()).toEqual([12, 36]);
  expect(editor.findRoom([10, 1]).id).toBe(id);
});

test('retyping the overall size moves the far wall', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  retypeDimension(editor, '8.60', 10);
  expect(editor.getOutsideSize()).toEqual([10, 4.4]);
});

test('each outside dimension of a template takes a length 0.3 m greater', () => {
  const editor = openEditor(createFinalizedTemplate('bedroom3'));
  listDimensions(editor).forEach(({ length, shapes }, index) => {
    if (length > 1) {
      retypeAt(editor, shapes.at(-1).point, length + 0.3);
      expect(editor.refusalKeys).toEqual([]);
      expect(listDimensions(editor)[index].length).toBeCloseTo(length + 0.3);
      editor.actions.undo();
    }
  });
});
