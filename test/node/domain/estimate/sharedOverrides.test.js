import { test } from 'node:test';
import { expect } from 'expect';

import { restoreVersion } from '../../../../src/domain/editing/undoScope.js';
import {
  deleteLine,
  editLine,
  findLine,
  resetLineField,
  summarizeEstimate,
} from '../../../../src/domain/estimate/index.js';
import { applyEdit } from '../../../support/estimates.js';
import { replaceLevelFields } from '../../../support/plans.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const TILING_ID = 'finishes:labour:floorTiling:standard';
const PREMIUM_TILING_ID = 'finishes:labour:floorTiling:premium';
const LUMP_SUM = { unit: 'unit', quantity: 1, unitPrice: 1000 };

const house = createFinalizedTemplate('bedroom3');

const getTotal = project => summarizeEstimate(project).grandTotal;

const setFinishLevel = (project, finishLevel, roomType) =>
  applyEdit(project, replaceLevelFields, 0, {
    rooms: project.levels[0].rooms.map(room =>
      !roomType || room.type === roomType ? { ...room, finishLevel } : room,
    ),
  });

const premiumHouse = setFinishLevel(house, 'premium');

test('a deleted finish stays deleted, with its materials, at another finish level', () => {
  const project = setFinishLevel(
    applyEdit(house, deleteLine, TILING_ID),
    'premium',
  );

  expect(getTotal(project)).toBe(
    getTotal(applyEdit(premiumHouse, deleteLine, PREMIUM_TILING_ID)),
  );
});

test('a typed rate reaches the same finish at a new finish level', () => {
  const project = applyEdit(house, editLine, TILING_ID, { unitPrice: 9 });

  expect(
    findLine(setFinishLevel(project, 'premium', 'living'), PREMIUM_TILING_ID),
  ).toMatchObject({ unitPrice: 9, estimated: false });
});

test('a lump sum is not repeated at a new finish level', () => {
  const project = applyEdit(house, editLine, TILING_ID, LUMP_SUM);

  expect(
    findLine(setFinishLevel(project, 'premium', 'living'), PREMIUM_TILING_ID)
      .overrides,
  ).toEqual({});
});

test('changing a finish level and back leaves the lines as they were', () => {
  const project = applyEdit(house, editLine, TILING_ID, { unitPrice: 9 });

  expect(
    setFinishLevel(setFinishLevel(project, 'premium'), 'standard')
      .estimateLines,
  ).toEqual(project.estimateLines);
});

test('undo brings back a finish level with the changes that it had', () => {
  const project = applyEdit(
    setFinishLevel(house, 'premium', 'living'),
    deleteLine,
    TILING_ID,
  );

  const undoneProject = applyEdit(
    setFinishLevel(project, 'standard'),
    restoreVersion,
    project,
  );

  expect(undoneProject.estimateLines).toEqual(project.estimateLines);
});

test('the foundation wall keeps its typed price when the walls get thicker', () => {
  const listFoundationWalls = project =>
    project.estimateLines.filter(line => line.code === 'foundationWall');
  const project = applyEdit(house, editLine, listFoundationWalls(house)[0].id, {
    unitPrice: 80,
  });
  const walls = project.levels[0].walls.map(wall => ({
    ...wall,
    thickness: 0.25,
  }));

  expect(
    listFoundationWalls(applyEdit(project, replaceLevelFields, 0, { walls })),
  ).toMatchObject([
    { status: 'active', unitPrice: 80, variant: { thicknessMm: 250 } },
  ]);
});

const withLumpSum = applyEdit(
  premiumHouse,
  editLine,
  PREMIUM_TILING_ID,
  LUMP_SUM,
);

test('a lump sum is not multiplied by the finish factor', () => {
  const { lines } = summarizeEstimate(withLumpSum);

  expect(lines.find(({ id }) => id === PREMIUM_TILING_ID).total).toBe(1000);
});

test('resetting the unit of a lump sum restores the finish factor', () => {
  expect(
    getTotal(applyEdit(withLumpSum, resetLineField, PREMIUM_TILING_ID, 'unit')),
  ).toBe(getTotal(premiumHouse));
});
