import { test } from 'node:test';
import { expect } from 'expect';

import {
  getBuilding,
  getRoof,
  reconcileRooms,
} from '../../../../src/domain/building/index.js';
import {
  createPlanProject,
  createRectangle,
  createWallLoop,
  replaceLevelFields,
} from '../../../support/plans.js';

const HOUSE_WALLS = createWallLoop(createRectangle(0, 0, 8, 6));
const PLOT = createRectangle(-6, -7, 14, 13);
const house = reconcileRooms(null, createPlanProject([{ walls: HOUSE_WALLS }]));

const addWalls = walls =>
  createPlanProject([{ walls: [...HOUSE_WALLS, ...walls] }]);

const YARD_CASES = {
  'a low wall around the plot': createWallLoop(PLOT, { height: 1.8 }),
  'a full-height wall around the plot': createWallLoop(PLOT),
  'a low wall behind the house': createWallLoop(createRectangle(0, 6, 8, 11), {
    height: 1.8,
  }).slice(1),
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

test('a veranda around the whole house is not a yard', () => {
  const project = addWalls(
    createWallLoop(createRectangle(-3, -3, 11, 9), { material: 'open' }),
  );
  expect(getBuilding(project).levels[0].courtyards).toEqual([]);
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
