import { test } from 'node:test';

import { expect } from 'expect';

import { getBuilding } from '../../../../src/domain/building/index.js';
import {
  autoPlaceFurniture,
  getFurnitureOutline,
  getLevelFurniture,
  hasEditedFurniture,
  moveFurniture,
  removeFurniture,
  turnFurniture,
} from '../../../../src/domain/furniture/index.js';
import { getBounds } from '../../../../src/domain/geometry/bounds.js';
import {
  editLevel,
  mapWallX,
  moveWestWall,
  findPiece,
  createHouse,
  expectRulesKept,
} from '../../../support/furnishedHouse.js';

test('a bed follows the wall that it stands against', () => {
  const project = createHouse();
  const bed = findPiece(project, 'doubleBed');
  expect(findPiece(moveWestWall(project, -0.5), 'doubleBed')).toEqual({
    ...bed,
    x: expect.closeTo(bed.x - 0.5),
  });
});

test('an edit leaves the pieces of other rooms as they are', () => {
  const project = createHouse();
  expect(findPiece(moveWestWall(project, -0.5), 'sofa')).toBe(
    findPiece(project, 'sofa'),
  );
});

test('a moved piece stays where the user put it when a wall moves', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4, 2],
  );
  expect(findPiece(moveWestWall(moved, -0.5), 'wardrobe')).toMatchObject({
    x: 4,
    y: 2,
  });
});

test('a moved piece travels with its whole room', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4, 2],
  );
  expect(
    findPiece(
      mapWallX(moved, x => x + 1),
      'wardrobe',
    ),
  ).toMatchObject({ x: 5, y: 2 });
});

test('a moved piece that a wall now crosses is placed again', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [1, 0.5],
  );
  expect(findPiece(moveWestWall(moved, 0.8), 'wardrobe').placement).toBe(
    'auto',
  );
});

test('a removed piece stays removed when its room changes', () => {
  const project = createHouse();
  const edited = removeFurniture(project, findPiece(project, 'wardrobe').id);
  expect(findPiece(moveWestWall(edited, -0.5), 'wardrobe')).toBeUndefined();
});

test('automatic placement brings a removed piece back', () => {
  const project = createHouse();
  const { id, roomId, x, y } = findPiece(project, 'wardrobe');
  const restored = autoPlaceFurniture(removeFurniture(project, id), roomId);
  expect(findPiece(restored, 'wardrobe')).toMatchObject({ x, y });
  expect(hasEditedFurniture(restored, roomId)).toBe(false);
});

test('a piece moved to another room is not replaced in its own', () => {
  const project = createHouse();
  const moved = moveFurniture(project, findPiece(project, 'sofa').id, [4, 2]);
  const edited = mapWallX(moved, x => (x === 13 ? 14 : x));
  expect(
    getLevelFurniture(edited, getBuilding(edited).levels[0]).filter(
      piece => piece.model === 'sofa',
    ),
  ).toMatchObject([{ x: 4, y: 2 }]);
});

test('a room gets the furniture of its new type', () => {
  const project = createHouse();
  const [bedroom, living] = project.levels[0].rooms;
  const edited = editLevel(project, {
    rooms: [{ ...bedroom, type: 'kitchen' }, living],
  });
  expect(findPiece(edited, 'cooker').roomId).toBe(bedroom.id);
  expect(findPiece(edited, 'doubleBed')).toBeUndefined();
});

test('a moved piece returns when its room closes again', () => {
  const project = createHouse();
  const { walls } = project.levels[0];
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4, 2],
  );
  const opened = editLevel(moved, {
    walls: walls.filter(wall => wall !== walls[3]),
  });
  expect(findPiece(opened, 'wardrobe')).toBeUndefined();
  expect(findPiece(editLevel(opened, { walls }), 'wardrobe')).toMatchObject({
    x: 4,
    y: 2,
  });
});

test('a piece dragged into a wall stands against it', () => {
  const project = createHouse();
  const moved = moveFurniture(
    project,
    findPiece(project, 'wardrobe').id,
    [4.8, 0.2],
  );
  expect(
    getBounds(getFurnitureOutline(findPiece(moved, 'wardrobe'))).minY,
  ).toBeCloseTo(0.12);
});

test('a bed takes its nightstands with it', () => {
  const project = createHouse();
  const bed = findPiece(project, 'doubleBed');
  const moved = moveFurniture(project, bed.id, [bed.x, bed.y - 0.4]);
  expect(findPiece(moved, 'nightstand').y).toBeCloseTo(
    findPiece(project, 'nightstand').y - 0.4,
  );
});

test('a piece against a wall can be turned', () => {
  const project = createHouse();
  const wardrobe = findPiece(project, 'wardrobe');
  const turned = turnFurniture(project, wardrobe.id);
  expect(findPiece(turned, 'wardrobe').rotation).toBe(
    (wardrobe.rotation + 90) % 360,
  );
  expectRulesKept(turned);
});

for (const [problem, center] of [
  ['outsideRoom', [-2, 2]],
  ['blocksWindow', [3, 0.4]],
  ['blocksDoor', [4.5, 4.5]],
  ['overlapsPiece', [1.2, 2.5]],
]) {
  test(`a move is refused with ${problem}`, () => {
    const project = createHouse();
    expect(
      moveFurniture(project, findPiece(project, 'wardrobe').id, center)
        .messageKey,
    ).toBe(`viewer:furniture.refusals.${problem}`);
  });
}
