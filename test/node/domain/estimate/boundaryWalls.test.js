import { test } from 'node:test';
import { expect } from 'expect';

import { getBuilding } from '../../../../src/domain/building/index.js';
import { addLevel } from '../../../../src/domain/plan/edits/levels.js';
import { createRoom } from '../../../../src/domain/project/entities.js';
import {
  applyEdit,
  createEstimatedPlan,
  getWorkQuantity,
} from '../../../support/estimates.js';
import {
  createRectangle,
  createWallBetween,
  createWallLoop,
} from '../../../support/plans.js';

const HOUSE = createRectangle(0, 0, 10, 8);
const PLOT = createRectangle(-4, -10, 14, 20);

const createStorey = () => ({ walls: createWallLoop(HOUSE) });
const createWalledPlot = () => ({
  walls: [...createWallLoop(HOUSE), ...createWallLoop(PLOT, { height: 1.8 })],
});

for (const code of ['padFooting', 'ringBeams', 'columnSteel']) {
  test(`a boundary wall adds the same ${code} beside one storey and beside two`, () => {
    const getAddedQuantity = upperLevels =>
      getWorkQuantity(
        createEstimatedPlan([createWalledPlot(), ...upperLevels]),
        code,
      ) -
      getWorkQuantity(
        createEstimatedPlan([createStorey(), ...upperLevels]),
        code,
      );

    expect(
      getAddedQuantity([createStorey()]) / getAddedQuantity([]),
    ).toBeCloseTo(1, 1);
  });
}

for (const content of ['copy', 'outerWalls']) {
  test(`a new level with content '${content}' leaves the yard and its wall behind`, () => {
    const project = createEstimatedPlan([
      {
        ...createWalledPlot(),
        rooms: [createRoom({ polygon: PLOT, isCourtyard: true })],
      },
    ]);

    const { levels } = getBuilding(
      applyEdit(project, addLevel, project.levels[0], content),
    );

    expect(levels[1].walls).toHaveLength(4);
    expect(levels[1].floorArea).toBeCloseTo(levels[0].floorArea, 2);
  });
}

const copyGroundLevel = level => {
  const project = createEstimatedPlan([level]);
  return getBuilding(applyEdit(project, addLevel, project.levels[0], 'copy'))
    .levels[1];
};

test('a copied level keeps an inner courtyard that holds a wall', () => {
  const patio = createRectangle(3, 2, 7, 6);

  const level = copyGroundLevel({
    walls: [
      ...createWallLoop(HOUSE),
      ...createWallLoop(patio),
      createWallBetween([3, 4], [5, 4]),
    ],
    rooms: [createRoom({ polygon: patio, isCourtyard: true })],
  });

  expect(level.courtyards).toHaveLength(1);
});

test('a copied level keeps the walls of an unfinished room', () => {
  const walls = [...createWallLoop(HOUSE), createWallBetween([10, 0], [14, 0])];

  expect(copyGroundLevel({ walls }).walls).toHaveLength(walls.length);
});

const flatRoofed = createEstimatedPlan([createStorey()], { type: 'flat' });
const withParapet = createEstimatedPlan(
  [
    createStorey(),
    {
      walls: createWallLoop(HOUSE, { height: 1 }),
      rooms: [createRoom({ polygon: HOUSE, isCourtyard: true })],
    },
  ],
  { type: 'flat' },
);

for (const code of ['suspendedSlab', 'flatRoofing', 'scaffolding']) {
  test(`a parapet drawn on a flat roof leaves ${code} unchanged`, () => {
    const getQuantity = project =>
      project.estimateLines.find(line => line.code === code).quantity;

    expect(getQuantity(withParapet)).toBe(getQuantity(flatRoofed));
  });
}

test('a drawn parapet replaces the automatic one', () => {
  expect(getWorkQuantity(flatRoofed, 'parapets')).toBeGreaterThan(0);
  expect(getWorkQuantity(withParapet, 'parapets')).toBe(0);
});
