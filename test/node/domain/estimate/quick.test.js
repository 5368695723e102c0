import { test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';

import { getBuilding } from '../../../../src/domain/building/index.js';
import {
  addQuickRooms,
  calibratePrices,
  convertToPlan,
  MAX_QUICK_ROOM_COUNT,
  summarizeEstimate,
} from '../../../../src/domain/estimate/index.js';
import {
  FINISH_LEVELS,
  LOTS,
  ROOM_TYPES,
} from '../../../../src/domain/project/enums.js';
import {
  applyEdit,
  createQuickProject,
  getLotSubtotal,
  getWorkQuantity,
} from '../../../support/estimates.js';

const FAMILY_ROOMS = [
  ['living', 25],
  ['bedroom', 12],
  ['bedroom', 12],
  ['kitchen', 10],
  ['bath', 5],
  ['wc', 2],
];

test('a quick estimate with no rooms has no lines', () => {
  expect(createQuickProject([]).estimateLines).toEqual([]);
});

test('a list of rooms prices all nine lots', () => {
  const { lots } = summarizeEstimate(createQuickProject(FAMILY_ROOMS));
  expect(lots.map(({ lot }) => lot)).toEqual(LOTS);
});

test('measured quantities are proportional to the area', () => {
  const [small, large] = [100, 200].map(area =>
    createQuickProject([['living', area]]),
  );
  ['digTrenches', 'externalWalls', 'metalSheets', 'windows', 'plaster'].forEach(
    code =>
      expect(
        getWorkQuantity(large, code) / getWorkQuantity(small, code),
      ).toBeCloseTo(2, 2),
  );
});

Object.entries({ basic: 0.8, premium: 1.3 }).forEach(
  ([finishLevel, factor]) => {
    test(`a ${finishLevel} room multiplies the finishes by ${factor}, and no other lot`, () => {
      const project = createQuickProject([['bath', 20, finishLevel]]);
      const standardProject = createQuickProject([['bath', 20]]);
      LOTS.forEach(lot =>
        expect(
          getLotSubtotal(project, lot) / getLotSubtotal(standardProject, lot),
        ).toBeCloseTo(lot === 'finishes' ? factor : 1, 4),
      );
    });
  },
);

test('a room beyond the limit is refused', () => {
  const room = { type: 'bedroom', area: 12, finishLevel: 'standard' };
  expect(
    addQuickRooms(createQuickProject([]), room, MAX_QUICK_ROOM_COUNT + 1)
      .messageKey,
  ).toBe('estimate:refusals.tooManyRooms');
});

test('converting to a plan keeps the prices', () => {
  const project = applyEdit(
    createQuickProject(FAMILY_ROOMS),
    calibratePrices,
    'cement',
    { price: 12 },
  );
  expect(applyEdit(project, convertToPlan)).toMatchObject({
    kind: 'plan',
    priceItems: project.priceItems,
  });
});

test('any list converts to one building whose rooms have the listed areas', () => {
  const area = fc
    .oneof(
      fc.integer({ min: 10, max: 400 }),
      fc.integer({ min: 10, max: 5000 }),
    )
    .map(tenths => tenths / 10);
  const room = fc.tuple(
    fc.constantFrom(...ROOM_TYPES),
    area,
    fc.constantFrom(...FINISH_LEVELS),
  );
  fc.assert(
    fc.property(fc.array(room, { minLength: 1, maxLength: 12 }), rooms => {
      const project = createQuickProject(rooms);
      const [level] = getBuilding(applyEdit(project, convertToPlan)).levels;
      expect(level.footprint.regions).toHaveLength(1);
      expect(level.rooms).toHaveLength(rooms.length);
      project.quickRooms.forEach(quickRoom =>
        expect(level.roomsById.get(quickRoom.id)).toMatchObject({
          ...quickRoom,
          area: expect.closeTo(quickRoom.area, 2),
        }),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});
