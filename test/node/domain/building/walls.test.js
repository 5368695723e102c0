import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import {
  getBuilding,
  getColumns,
  getMasonry,
  getRoof,
  getStrip,
  getWallRegions,
  getWallSection,
} from '../../../../src/domain/building/index.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import { getTotalArea } from '../../../../src/domain/geometry/region.js';
import { checkPlan } from '../../../../src/domain/plan/checks/index.js';
import {
  outlineArbitrary,
  wallsArbitrary,
} from '../../../support/planArbitraries.js';
import {
  buildSingleLevel,
  createPlanProject,
  createRectangle,
  createWallBetween,
  createWallLoop,
} from '../../../support/plans.js';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };

const buildBoxWith = (...extraWalls) =>
  buildSingleLevel({
    walls: [...createWallLoop(createRectangle(0, 0, 8, 4)), ...extraWalls],
  });

test('walls of different thickness meet with no notch', () => {
  const walls = createWallLoop(createRectangle(-0.05, -0.15, 5.05, 4.15)).map(
    (wall, index) => ({ ...wall, thickness: index % 2 === 0 ? 0.3 : 0.1 }),
  );
  const { rooms, footprint } = buildSingleLevel({ walls });
  expect(rooms[0].area).toBeCloseTo(20, 6);
  expect(footprint.area).toBeCloseTo(5.2 * 4.6, 6);
  expect(footprint.regions[0].outer).toHaveLength(4);
});

test('the clear span runs between the faces of the walls at both ends', () => {
  const partition = buildBoxWith(createWallBetween([4, 0], [4, 4])).walls[4];
  expect(partition).toMatchObject({
    clearStart: expect.closeTo(0.1),
    clearEnd: expect.closeTo(3.9),
    clearLength: expect.closeTo(3.8),
  });
});

test('each end says what it is joined to', () => {
  const { walls } = buildBoxWith(createWallBetween([4, 0], [4, 2]));
  expect(walls[4].startJoin.wallIds).toEqual([walls[0].id]);
  expect(walls[4].endJoin.isFree).toBe(true);
});

test('a gap of 2 cm closes and a gap of 4 cm does not', () => {
  expect(buildBoxWith(createWallBetween([4, 0], [4, 3.88])).rooms).toHaveLength(
    2,
  );
  expect(buildBoxWith(createWallBetween([4, 0], [4, 3.86])).rooms).toHaveLength(
    1,
  );
});

test('a thick oblique partition does not pierce the wall that it meets', () => {
  const level = buildBoxWith(
    createWallBetween([2, 0], [6, 4], { thickness: 0.5 }),
  );
  expect(level.footprint.regions[0].outer).toHaveLength(4);
});

test('only outer walls are external, and their outer side faces away from the room', () => {
  const { walls } = buildBoxWith(createWallBetween([4, 0], [4, 4]));
  expect(walls[0]).toMatchObject({ isExternal: true, outerSide: -1 });
  expect(walls[4]).toMatchObject({ isExternal: false, outerSide: 0 });
});

test('a wall that is partly a facade splits its area', () => {
  const level = buildBoxWith(
    ...createWallLoop(createRectangle(0, 4, 4, 7)).slice(1),
  );
  const { externalArea, internalArea } = getMasonry(level)[2];
  expect(externalArea).toBeCloseTo(12, 0);
  expect(internalArea).toBeCloseTo(12, 0);
});

test('a partition is measured between the walls that it meets', () => {
  expect(
    getMasonry(buildBoxWith(createWallBetween([4, 0], [4, 4])))[4].netLength,
  ).toBeCloseTo(3.8);
});

test('a garden wall adds nothing to the footprint', () => {
  expect(
    buildBoxWith(createWallBetween([8, 2], [14, 2])).footprint.area,
  ).toBeCloseTo(8.2 * 4.2);
});

test('a strip loses half its width at each T-junction', () => {
  expect(
    getStrip(buildBoxWith(createWallBetween([4, 0], [4, 4])), 0.6).length,
  ).toBeCloseTo(28 - 0.6);
});

test('columns stand at corners and junctions, and at most 4.5 m apart', () => {
  const columns = getColumns(buildBoxWith(createWallBetween([2, 0], [2, 4])));
  const topRow = columns
    .filter(({ point }) => point[1] < 1)
    .map(({ point }) => point[0]);
  expect(topRow).toEqual([0, 2, 5, 8]);
  expect(columns).toHaveLength(8);
});

test('splitting a straight wall adds no column', () => {
  const walls = [
    createWallBetween([0, 0], [1, 0]),
    createWallBetween([1, 0], [4, 0]),
  ];
  expect(getColumns(buildSingleLevel({ walls }))).toHaveLength(2);
});

test('rooms plus masonry equal the footprint', () => {
  fc.assert(
    fc.property(outlineArbitrary, outline => {
      const level = buildSingleLevel({ walls: createWallLoop(outline) });
      const masonryArea = sumBy(getMasonry(level), ({ regions }) =>
        getTotalArea(regions),
      );
      expect(level.floorArea + masonryArea).toBeCloseTo(
        level.footprint.area,
        1,
      );
    }),
    RUN_OPTIONS,
  );
});

test('the masonry of arbitrary walls adds up to their union', () => {
  fc.assert(
    fc.property(wallsArbitrary, walls => {
      const level = buildSingleLevel({ walls });
      const unionArea = getTotalArea(getWallRegions(level));
      const masonryArea = sumBy(getMasonry(level), ({ regions }) =>
        getTotalArea(regions),
      );
      expect(Math.abs(masonryArea - unionArea)).toBeLessThan(
        0.01 + 0.01 * unionArea,
      );
    }),
    RUN_OPTIONS,
  );
});

test('arbitrary walls on two levels give finite results', () => {
  fc.assert(
    fc.property(
      wallsArbitrary,
      wallsArbitrary,
      fc.constantFrom('hip', 'gable', 'flat'),
      (lowerWalls, upperWalls, type) => {
        const project = createPlanProject(
          [{ walls: lowerWalls }, { walls: upperWalls }],
          { type },
        );
        const [level] = getBuilding(project).levels;
        const { slopeArea, gableArea, topElevation } = getRoof(project);
        const values = [
          level.floorArea,
          slopeArea,
          gableArea,
          topElevation,
          getStrip(level, 0.6).area,
          getTotalArea(getWallSection(level)),
          ...level.walls.map(wall => wall.clearLength),
          ...getMasonry(level).map(({ externalArea }) => externalArea),
          ...[...getColumns(level), ...checkPlan(project)].flatMap(
            ({ point }) => point,
          ),
        ];
        expect(values.filter(value => !Number.isFinite(value))).toEqual([]);
      },
    ),
    RUN_OPTIONS,
  );
});
