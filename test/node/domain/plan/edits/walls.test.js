import { test } from 'node:test';
import { expect } from 'expect';

import { getMasonry } from '../../../../../src/domain/building/index.js';
import { sumBy } from '../../../../../src/domain/geometry/collections.js';
import { addItems } from '../../../../../src/domain/plan/edits/document.js';
import {
  splitWall,
  updateWall,
} from '../../../../../src/domain/plan/edits/walls.js';
import { createOpening } from '../../../../../src/domain/project/entities.js';
import {
  openEditor,
  openEditorWithRooms,
  TWO_ROOMS,
} from '../../../../support/planEditor.js';
import { replaceLevelFields } from '../../../../support/plans.js';

const updateWallAt = (editor, point, changes) =>
  editor.edit(updateWall, editor.findWall(point).id, changes);

const openWallWithWindow = () => {
  const editor = openEditor();
  editor.dragWith('wall', [0, 0], [6, 0]);
  const wallId = editor.findWall([0, 0]).id;
  editor.edit(addItems, 'openings', [
    createOpening({ wallId, type: 'window', offset: 4 }),
  ]);
  return { editor, wallId };
};

test('new thicknesses keep a room at 20 m², with square outside corners', () => {
  const editor = openEditorWithRooms();
  [0, 4].forEach(y => updateWallAt(editor, [2, y], { thickness: 0.3 }));
  [0, 5].forEach(x => updateWallAt(editor, [x, 2], { thickness: 0.1 }));
  expect(editor.getAreas()).toEqual([20]);
  expect(editor.getOutsideSize()).toEqual([5.2, 4.6]);
  expect(editor.getLevel().footprint.regions[0].outer).toHaveLength(4);
});

for (const thickness of [0.05, 0.3, 1]) {
  test(`a ${thickness} m part of a facade changes neither room`, () => {
    const editor = openEditorWithRooms(TWO_ROOMS);
    updateWallAt(editor, [7, 4], { thickness });
    expect(editor.findWall([7, 4]).thickness).toBe(thickness);
    expect(editor.getAreas()).toEqual([12, 20]);
  });
}

test('a thinner partition gives the same to both rooms', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  updateWallAt(editor, [5.1, 2], { thickness: 0.1 });
  expect(editor.getAreas()).toEqual([12.2, 20.2]);
});

test('an outer wall made open leaves a veranda of the same size', () => {
  const editor = openEditorWithRooms(TWO_ROOMS);
  updateWallAt(editor, [8.3, 2], { material: 'open' });
  expect(editor.findRoom([7, 2])).toMatchObject({
    isOutdoor: true,
    area: expect.closeTo(12),
  });
});

test('a typed length is the clear length, and moves the wall at the end', () => {
  const editor = openEditorWithRooms();
  updateWallAt(editor, [2, 0], { length: 6.37 });
  expect(editor.findRoom([1, 1]).bounds).toEqual({
    minX: 0,
    minY: 0,
    maxX: 6.37,
    maxY: 4,
  });
});

test('typed coordinates move a wall end', () => {
  const { editor, wallId } = openWallWithWindow();
  editor.edit(updateWall, wallId, { x1: -2, y2: 1 });
  expect(editor.findWall([0, 0])).toMatchObject({
    start: [-2, 0],
    end: [6, 1],
  });
});

for (const [changes, refusalName] of [
  [{ length: 5 }, 'opening.outsideWall'],
  [{ length: 1 }, 'opening.tooWide'],
  [{ height: 2 }, 'opening.tooTall'],
  [{ material: 'open' }, 'opening.openWall'],
  [{ x1: -600 }, 'wallTooLong'],
]) {
  test(`${JSON.stringify(changes)} on a wall with a window is refused as ${refusalName}`, () => {
    const { editor, wallId } = openWallWithWindow();
    editor.edit(updateWall, wallId, changes);
    expect(editor.refusalKeys).toEqual([`plan:refusals.${refusalName}`]);
  });
}

test('an imported opening that does not fit blocks no other edit', () => {
  const source = openEditorWithRooms();
  const openings = [
    createOpening({
      wallId: source.findWall([0, 2]).id,
      type: 'door',
      offset: 4,
    }),
  ];
  const editor = openEditor(
    replaceLevelFields(source.getProject(), 0, { openings }),
  );
  editor.drag([5.1, 2], [6.1, 2]);
  expect(editor.getAreas()).toEqual([24]);
});

test('splitting at 3 m puts a window at 4 m on the second piece at 1 m', () => {
  const { editor, wallId } = openWallWithWindow();
  editor.edit(splitWall, wallId, 3);
  expect(editor.findWall([5, 0]).openings).toMatchObject([{ offset: 1 }]);
  expect(
    sumBy(getMasonry(editor.getLevel()), wall => wall.netArea),
  ).toBeCloseTo(6 * 3 - 1.2 * 1.2);
});

for (const [offset, refusalName] of [
  [4.5, 'splitInOpening'],
  [7, 'splitOutsideWall'],
  [0.05, 'wallTooShort'],
]) {
  test(`splitting at ${offset} m is refused as ${refusalName}`, () => {
    const { editor, wallId } = openWallWithWindow();
    editor.edit(splitWall, wallId, offset);
    expect(editor.refusalKeys).toEqual([`plan:refusals.${refusalName}`]);
  });
}

test('a deleted wall takes its openings with it', () => {
  const { editor } = openWallWithWindow();
  editor.tapWith('select', [1, 0]);
  editor.actions.deleteSelection();
  expect(editor.getLevel().source).toMatchObject({ walls: [], openings: [] });
});
