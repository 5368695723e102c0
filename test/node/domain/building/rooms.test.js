import { test } from 'node:test';

import { expect } from 'expect';

import {
  findRoomAt,
  getBuilding,
  getColumns,
  getOpenEdges,
  getRoomFloor,
  getSlab,
  reconcileRooms,
} from '../../../../src/domain/building/index.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import { isPointInRegions } from '../../../../src/domain/geometry/region.js';
import {
  createOpening,
  createRoom,
  createStair,
} from '../../../../src/domain/project/entities.js';
import {
  buildSingleLevel,
  createPlanProject,
  createRectangle,
  createWallBetween,
  createWallLoop,
  replaceLevelFields,
  rotatePolygon,
} from '../../../support/plans.js';

const OPEN = { material: 'open' };
const boxWalls = createWallLoop(createRectangle(0, 0, 8, 4));
const verandaWalls = createWallLoop(createRectangle(2, 4, 6, 6), OPEN).slice(1);

const createDividedWalls = (x, fields) => [
  ...boxWalls,
  createWallBetween([x, 0], [x, 4], fields),
];

const namedProject = reconcileRooms(
  null,
  createPlanProject([
    {
      walls: createDividedWalls(3),
      rooms: [
        createRoom({ name: 'Kitchen', polygon: createRectangle(0, 0, 3, 4) }),
        createRoom({ name: 'Lounge', polygon: createRectangle(3, 0, 8, 4) }),
      ],
    },
  ]),
);

const commitWalls = (project, walls) =>
  reconcileRooms(project, replaceLevelFields(project, 0, { walls }));

test('a 5 x 4 m room is measured between the wall faces', () => {
  const { rooms, footprint } = buildSingleLevel({
    walls: createWallLoop(createRectangle(-0.1, -0.1, 5.1, 4.1)),
  });
  expect(rooms).toMatchObject([
    { area: 20, perimeter: 18, width: 5, depth: 4, labelPoint: [2.5, 2] },
  ]);
  expect(footprint.area).toBeCloseTo(5.4 * 4.4, 6);
});

test('each room edge names the wall behind it', () => {
  const [room] = buildSingleLevel({ walls: boxWalls }).rooms;
  expect(new Set(room.edges.map(edge => edge.wallId))).toEqual(
    new Set(boxWalls.map(wall => wall.id)),
  );
});

test('a space narrower than 0.3 m is not a room', () => {
  expect(
    buildSingleLevel({ walls: createDividedWalls(0.45) }).rooms,
  ).toHaveLength(1);
  expect(
    buildSingleLevel({ walls: createDividedWalls(0.5) }).rooms,
  ).toHaveLength(2);
});

test('a drag preview keeps the room names', () => {
  const [level] = getBuilding(
    replaceLevelFields(namedProject, 0, { walls: createDividedWalls(5) }),
  ).levels;
  expect([
    findRoomAt(level, [4, 2]).name,
    findRoomAt(level, [7, 2]).name,
  ]).toEqual(['Kitchen', 'Lounge']);
});

test('a wall dragged across most of a room leaves both rooms their names', () => {
  const [level] = getBuilding(
    commitWalls(namedProject, createDividedWalls(7)),
  ).levels;
  expect([
    findRoomAt(level, [1, 2]).name,
    findRoomAt(level, [7.5, 2]).name,
  ]).toEqual(['Kitchen', 'Lounge']);
});

test('of two merged rooms the larger survives and the other is kept unenclosed', () => {
  expect(commitWalls(namedProject, boxWalls).levels[0].rooms).toMatchObject([
    { name: 'Kitchen', isEnclosed: false },
    { name: 'Lounge', isEnclosed: true },
  ]);
});

test('a room returns when its walls close again', () => {
  const restoredProject = commitWalls(
    commitWalls(namedProject, boxWalls),
    createDividedWalls(3),
  );
  expect(restoredProject.levels[0].rooms).toEqual(namedProject.levels[0].rooms);
});

test('reconciling unchanged rooms returns the same project', () => {
  const loadedProject = JSON.parse(JSON.stringify(namedProject));
  expect(reconcileRooms(null, loadedProject)).toBe(loadedProject);
});

test('an open wall divides a room and takes no floor area', () => {
  const level = buildSingleLevel({ walls: createDividedWalls(3, OPEN) });
  expect(level.rooms.map(room => room.isOutdoor)).toEqual([false, false]);
  expect(level.floorArea).toBeCloseTo(7.8 * 3.8, 6);
});

test('a door from a veranda is external', () => {
  const openings = [
    createOpening({ wallId: boxWalls[2].id, type: 'door', offset: 3.5 }),
  ];
  const level = buildSingleLevel({
    walls: [...boxWalls, ...verandaWalls],
    openings,
  });
  expect(findRoomAt(level, [4, 5]).isOutdoor).toBe(true);
  expect(level.openings[0].isExternal).toBe(true);
});

test('a veranda has open edges, with a post at each free corner', () => {
  const level = buildSingleLevel({ walls: [...boxWalls, ...verandaWalls] });
  expect(sumBy(getOpenEdges(level), edge => edge.length)).toBeCloseTo(7.8);
  expect(getColumns(level).filter(column => column.isPost)).toHaveLength(2);
});

test('a veranda flush with the outer wall faces closes at any rotation', () => {
  for (let degrees = 0; degrees < 360; degrees += 7) {
    const walls = [
      ...createWallLoop(rotatePolygon(createRectangle(0, 0, 8, 4), degrees)),
      ...createWallLoop(
        rotatePolygon(createRectangle(-0.1, 4.1, 8.1, 6.1), degrees),
        OPEN,
      ).slice(1),
    ];
    expect(
      buildSingleLevel({ walls }).rooms.filter(room => room.isOutdoor),
    ).toMatchObject([{ area: expect.closeTo(16.4) }]);
  }
});

test('a courtyard has no floor area or slab, and its walls are external', () => {
  const polygon = createRectangle(3, 1, 5, 3);
  const level = buildSingleLevel({
    walls: [...boxWalls, ...createWallLoop(polygon)],
    rooms: [createRoom({ polygon, isCourtyard: true })],
  });
  expect(level.floorArea).toBeCloseTo(7.8 * 3.8 - 2.2 * 2.2);
  expect(getSlab(level).area).toBeCloseTo(8.2 * 4.2 - 1.8 * 1.8);
  expect(level.walls[4].isExternal).toBe(true);
});

for (const x of [2, 6]) {
  test(`a 1 x 3 m stair at x = ${x} cuts 3 m² from the slab above it`, () => {
    const stairs = [createStair({ x, y: 2, length: 3, steps: 15 })];
    const [, level] = getBuilding(
      createPlanProject([{ walls: boxWalls, stairs }, { walls: boxWalls }]),
    ).levels;
    expect(level.footprint.area - getSlab(level).area).toBeCloseTo(3);
    expect(
      level.floorArea - getRoomFloor(level, level.rooms[0]).area,
    ).toBeCloseTo(3);
    expect(isPointInRegions([x, 2], getSlab(level).regions)).toBe(false);
  });
}

test('editing one level reuses the other', () => {
  const project = createPlanProject([{ walls: boxWalls }, { walls: boxWalls }]);
  const editedProject = replaceLevelFields(project, 0, {
    walls: createDividedWalls(3),
  });
  expect(getBuilding(editedProject).levels[1]).toBe(
    getBuilding(project).levels[1],
  );
});

test('a new floor height raises the level above', () => {
  const project = createPlanProject([{ walls: boxWalls }, { walls: boxWalls }]);
  expect(getBuilding(project).levels[1].elevation).toBe(3);
  expect(
    getBuilding(replaceLevelFields(project, 0, { floorHeight: 3.5 })).levels[1]
      .elevation,
  ).toBe(3.5);
});
