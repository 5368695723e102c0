import { test } from 'node:test';

import { expect } from 'expect';

import {
  getMasonry,
  getRoomWallArea,
  getWallSection,
} from '../../../../src/domain/building/index.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import { rotatePoint } from '../../../../src/domain/geometry/point.js';
import { createOpening } from '../../../../src/domain/project/entities.js';
import {
  buildSingleLevel,
  createRectangle,
  createWallBetween,
  createWallLoop,
} from '../../../support/plans.js';

const partition = createWallBetween([4, 0], [4, 4]);
const walls = [...createWallLoop(createRectangle(0, 0, 8, 4)), partition];
const passage = createOpening({
  wallId: partition.id,
  type: 'passage',
  offset: 1,
});

const createWindow = fields =>
  createOpening({ wallId: walls[0].id, type: 'window', offset: 1, ...fields });

const getNetArea = fields =>
  sumBy(getMasonry(buildSingleLevel(fields)), ({ netArea }) => netArea);

for (const degrees of [0, 33, 90, 200]) {
  test(`a 5 x 2.8 m wall with a door and a window is 10.67 m² at ${degrees}°`, () => {
    const wall = createWallBetween([0, 0], rotatePoint([5, 0], degrees), {
      height: 2.8,
    });
    const openings = [
      createOpening({ wallId: wall.id, type: 'door', offset: 0.5 }),
      createOpening({ wallId: wall.id, type: 'window', offset: 3 }),
    ];
    expect(getNetArea({ walls: [wall], openings })).toBeCloseTo(10.67, 3);
  });
}

test('a passage removes 2.52 m² of wall and leaves two rooms', () => {
  expect(
    getNetArea({ walls }) - getNetArea({ walls, openings: [passage] }),
  ).toBeCloseTo(2.52);
  expect(buildSingleLevel({ walls, openings: [passage] }).rooms).toHaveLength(
    2,
  );
});

test('an opening in either copy of a doubled wall is deducted once', () => {
  const copy = createWallBetween([4, 4], [4, 0]);
  for (const { id } of [partition, copy]) {
    const netArea = getNetArea({
      walls: [...walls, copy],
      openings: [{ ...passage, wallId: id }],
    });
    expect(getNetArea({ walls }) - netArea).toBeCloseTo(2.52);
  }
});

test('an opening knows the room on each side', () => {
  const level = buildSingleLevel({
    walls,
    openings: [passage, createWindow()],
  });
  const [westRoom, eastRoom] = [...level.rooms].sort(
    (a, b) => a.labelPoint[0] - b.labelPoint[0],
  );
  expect(level.openings).toMatchObject([
    { frontRoomId: westRoom.id, backRoomId: eastRoom.id, isExternal: false },
    { frontRoomId: westRoom.id, backRoomId: null, isExternal: true },
  ]);
});

test('a room loses the part of an opening below the measured height', () => {
  const level = buildSingleLevel({ walls, openings: [passage] });
  expect(getRoomWallArea(level, level.rooms[0], 1.5)).toBeCloseTo(
    (15.2 - 1.2) * 1.5,
  );
});

test('the wall section has a gap at an opening', () => {
  expect(
    getWallSection(
      buildSingleLevel({ walls: [partition], openings: [passage] }),
    ),
  ).toHaveLength(2);
});

const PROBLEM_CASES = [
  ['wider than the clear span', { offset: 0, width: 7.9 }, 'tooWide'],
  ['in the corner', { offset: 0.05, width: 0.5 }, 'outsideWall'],
  ['above the wall top', { offset: 5, sillHeight: 2 }, 'tooTall'],
  ['across a partition', { offset: 3.5 }, 'crossesWall'],
  ['overlapping another', { offset: 2 }, 'overlapsOpening'],
  ['above another', { sillHeight: 2.3, height: 0.5 }, null],
  ['against a partition', { offset: 4.1 }, null],
];

for (const [description, fields, problem] of PROBLEM_CASES) {
  test(`the problem of a window ${description} is ${problem}`, () => {
    const level = buildSingleLevel({
      walls,
      openings: [createWindow(), createWindow(fields)],
    });
    expect(level.openings[1].problem).toBe(problem);
  });
}
