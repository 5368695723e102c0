import { test } from 'node:test';
import { expect } from 'expect';

import {
  getBuilding,
  getRoof,
  reconcileRooms,
} from '../../../../src/domain/building/index.js';
import { checkPlan } from '../../../../src/domain/plan/checks/index.js';
import {
  createPlanProject,
  createRectangle,
  createWallBetween,
  createWallLoop,
  replaceLevelFields,
} from '../../../support/plans.js';

const HOUSE_WALLS = createWallLoop(createRectangle(0, 0, 8, 6));
const PLOT = createRectangle(-6, -7, 14, 13);
const TIGHT_PLOT = createRectangle(-1.5, -1.5, 9.5, 7.5);
const house = reconcileRooms(null, createPlanProject([{ walls: HOUSE_WALLS }]));

const addWalls = walls =>
  createPlanProject([{ walls: [...HOUSE_WALLS, ...walls] }]);

const createExtension = (depth, fields) =>
  createWallLoop(createRectangle(0, 6, 8, 6 + depth), fields).slice(1);

const YARD_CASES = {
  'a low wall around the plot': createWallLoop(PLOT, { height: 1.8 }),
  'a full-height wall around the plot': createWallLoop(PLOT),
  'a low wall behind the house': createExtension(5, { height: 1.8 }),
  'a wall lower than the house around a tight plot': createWallLoop(
    TIGHT_PLOT,
    { height: 2.4 },
  ),
  'a plot wall with an open side': createWallLoop(PLOT).map((wall, index) =>
    index === 0 ? { ...wall, material: 'open' } : wall,
  ),
  'a plot outlined by open sides': createWallLoop(PLOT, { material: 'open' }),
  'a waist-high wall around a deep back yard': createExtension(10, {
    height: 1.2,
  }),
  'a back yard divided by a low wall': [
    ...createExtension(5, { height: 1.8 }),
    createWallBetween([4, 6], [4, 11], { height: 1.8 }),
  ],
  'a walled plot with no house in it': createWallLoop(
    createRectangle(20, 0, 35, 20),
    { height: 1.8 },
  ),
};

for (const [caseName, walls] of Object.entries(YARD_CASES)) {
  test(`${caseName} adds no floor area`, () => {
    expect(getBuilding(addWalls(walls)).floorArea).toBeCloseTo(
      getBuilding(house).floorArea,
      2,
    );
  });

  test(`${caseName} adds no roof`, () => {
    expect(getRoof(addWalls(walls)).slopeArea).toBeCloseTo(
      getRoof(house).slopeArea,
      1,
    );
  });
}

const ROOFED_CASES = {
  'a veranda around the whole house': createWallLoop(
    createRectangle(-3, -3, 11, 9),
    { material: 'open' },
  ),
  'a veranda with a balustrade': createExtension(3, { height: 1 }),
  'a deep carport': createExtension(6, { material: 'open' }),
  'a large wing with 2.4 m walls': createExtension(10, { height: 2.4 }),
  'a shed with 2.1 m walls': createWallLoop(createRectangle(20, 0, 23, 3), {
    height: 2.1,
  }),
  'a cubicle with 2 m partitions': createWallLoop(createRectangle(2, 0, 4, 2), {
    height: 2,
  }).slice(1),
  'a house around a patio': createWallLoop(createRectangle(-4, -4, 12, 10)),
};

for (const [caseName, walls] of Object.entries(ROOFED_CASES)) {
  test(`${caseName} is not a yard`, () => {
    expect(getBuilding(addWalls(walls)).levels[0].courtyards).toEqual([]);
  });
}

const listCheckCodes = project => checkPlan(project).map(({ code }) => code);
const ambiguousProject = reconcileRooms(
  null,
  addWalls(createWallLoop(TIGHT_PLOT, { height: 1.2 })),
);

test('a roofed space that may be a yard is a plan check', () => {
  expect(listCheckCodes(ambiguousProject)).toContain('roomMayBeYard');
});

test('a level of low walls, which may be an attic or a terrace, is a plan check', () => {
  const walls = HOUSE_WALLS.map(wall => ({ ...wall, height: 1 }));
  expect(
    listCheckCodes(createPlanProject([{ walls: HOUSE_WALLS }, { walls }])),
  ).toContain('roomMayBeYard');
});

test('setting the type of that space clears the check', () => {
  const rooms = ambiguousProject.levels[0].rooms.map(room => ({
    ...room,
    type: 'corridor',
  }));
  expect(
    listCheckCodes(replaceLevelFields(ambiguousProject, 0, { rooms })),
  ).not.toContain('roomMayBeYard');
});

test('a yard whose isCourtyard is set to false is roofed', () => {
  const project = reconcileRooms(null, addWalls(createWallLoop(PLOT)));
  getRoof(project);
  const rooms = project.levels[0].rooms.map(room => ({
    ...room,
    isCourtyard: false,
  }));
  expect(
    getRoof(replaceLevelFields(project, 0, { rooms })).planArea,
  ).toBeGreaterThan(400);
});

test('renaming a room reuses the roof', () => {
  const rooms = house.levels[0].rooms.map(room => ({ ...room, name: 'Hall' }));
  expect(getRoof(replaceLevelFields(house, 0, { rooms }))).toBe(getRoof(house));
});
