/** The reference house of docs/estimating.md, against quantities worked out by the centre-line method. */
import { test } from 'node:test';
import { expect } from 'expect';

import { summarizeEstimate } from '../../../../src/domain/estimate/index.js';
import { getWorks } from '../../../../src/domain/estimate/takeoff/getWorks.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import {
  createOpening,
  createRoom,
} from '../../../../src/domain/project/entities.js';
import {
  HOUSE_TARGET_ID,
  setFinish,
} from '../../../../src/domain/project/finishes.js';
import { applyEdit, createEstimatedPlan } from '../../../support/estimates.js';
import {
  createRectangle,
  createWallBetween,
  createWallLoop,
} from '../../../support/plans.js';

const EXPECTED_QUANTITIES = {
  clearSite: 212.372,
  stripTopsoil: 157.773,
  setOut: 50.6,
  siteSetup: 1,
  siteWater: 44.469,
  removeSoil: 27.947,
  digTrenches: 36.45,
  digPads: 2.4,
  blinding: 2.59,
  stripFooting: 9.72,
  padFooting: 0.64,
  footingSteel: 414.4,
  foundationWall: 62.719,
  backfill: 16.492,
  floorFill: 28.188,
  hardcore: 14.094,
  termiteTreatment: 111.173,
  dampProofMembrane: 111.173,
  groundSlab: 11.117,
  slabMesh: 111.173,
  plinthBeam: 3.763,
  columns: 2.13,
  lintels: 0.789,
  ringBeams: 2.525,
  columnSteel: 255.6,
  beamSteel: 778.429,
  frameFormwork: 113.095,
  dampProofCourse: 84.15,
  sills: 11.8,
  scaffolding: 140.58,
  wallPlate: 42,
  trusses: 1.829,
  purlins: 198.193,
  metalSheets: 152.456,
  flashings: 33.825,
  fascia: 47.4,
  gutters: 47.4,
  downpipes: 13.2,
  entranceDoors: 2,
  internalDoors: 7,
  windows: 12.24,
  grilles: 12.24,
  counters: 4,
  waterPipes: 38,
  wastePipes: 15,
  soilPipes: 21.3,
  wcs: 2,
  basins: 2,
  showers: 2,
  sinks: 1,
  chambers: 4,
  septicTanks: 1,
  soakPits: 1,
  waterTanks: 1,
  lightPoints: 14,
  socketPoints: 24,
  dedicatedCircuits: 3,
  distributionBoards: 1,
  earthing: 1,
  serviceCable: 20,
  plaster: 341.085,
  render: 124.35,
  boardCeiling: 98.55,
  screed: 98.55,
  floorTiling: 99.735,
  skirting: 90,
  wallTiling: 43.77,
  wallPainting: 297.315,
  facadePainting: 124.35,
};

// The wall plate follows the outer face here, and only the inner half of an external reveal or threshold is counted.
const LOOSELY_MATCHED_CODES = [
  'wallPlate',
  'plaster',
  'wallPainting',
  'floorTiling',
];

const createReferenceHouse = () => {
  const size = { thickness: 0.15 };
  const outerWalls = createWallLoop(createRectangle(0, 0, 12, 9), size);
  const [north, east, south, west] = outerWalls;
  const [corridorNorth, corridorSouth] = [3.6, 4.8].map(y =>
    createWallBetween([0, y], [12, y], size),
  );
  const partitions = [
    ...[4, 6, 8].map(x => createWallBetween([x, 0], [x, 3.6], size)),
    ...[5.4, 8.4].map(x => createWallBetween([x, 4.8], [x, 9], size)),
  ];
  const createOpenings = (wall, type, offsets, fields) =>
    offsets.map(offset =>
      createOpening({ wallId: wall.id, type, offset, ...fields }),
    );
  const rooms = [
    ['bedroom', 0, 0, 4, 3.6],
    ['bath', 4, 0, 6, 3.6],
    ['bath', 6, 0, 8, 3.6],
    ['bedroom', 8, 0, 12, 3.6],
    ['corridor', 0, 3.6, 12, 4.8],
    ['living', 0, 4.8, 5.4, 9],
    ['kitchen', 5.4, 4.8, 8.4, 9],
    ['bedroom', 8.4, 4.8, 12, 9],
  ].map(([type, ...bounds]) =>
    createRoom({ type, polygon: createRectangle(...bounds) }),
  );
  const openings = [
    createOpenings(north, 'window', [1, 9]),
    createOpenings(north, 'window', [4.5, 6.5], {
      width: 0.6,
      height: 0.6,
      sillHeight: 2.1,
    }),
    createOpenings(east, 'window', [1, 6]),
    createOpenings(west, 'window', [1, 6]),
    createOpenings(south, 'window', [3.9, 7]),
    createOpenings(south, 'door', [5.4]),
    createOpenings(south, 'door', [10], { width: 1 }),
    createOpenings(corridorNorth, 'door', [1, 9]),
    createOpenings(corridorNorth, 'door', [4.5, 6.5], { width: 0.75 }),
    createOpenings(corridorSouth, 'door', [1, 6, 9]),
  ].flat();
  const walls = [...outerWalls, corridorNorth, corridorSouth, ...partitions];
  // Its ceiling boards are not painted.
  return applyEdit(
    createEstimatedPlan([{ walls, openings, rooms }]),
    setFinish,
    {
      targetId: HOUSE_TARGET_ID,
      surface: 'ceiling',
      kind: 'render',
    },
  );
};

const project = createReferenceHouse();
const works = getWorks(project);

Object.entries(EXPECTED_QUANTITIES).forEach(([code, expectedQuantity]) => {
  test(`${code} measures ${expectedQuantity}`, () => {
    const { quantity } = works.find(work => work.code === code);
    expect(Math.abs(quantity / expectedQuantity - 1)).toBeLessThan(
      LOOSELY_MATCHED_CODES.includes(code) ? 0.015 : 0.0005,
    );
  });
});

test('190.33 m² of wall takes blocks, once its concrete is deducted', () => {
  const walls = works.filter(work =>
    ['externalWalls', 'internalWalls'].includes(work.code),
  );
  expect(
    sumBy(walls, work => work.quantity * work.materialFraction),
  ).toBeCloseTo(190.33, 2);
});

test('the direct cost is within 0.5% of 38,090', () => {
  expect(summarizeEstimate(project).subtotal / 38_090).toBeCloseTo(1, 2);
});
