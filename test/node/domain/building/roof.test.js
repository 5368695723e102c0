import { test } from 'node:test';

import { expect } from 'expect';
import fc from 'fast-check';

import {
  getBuilding,
  getFaceElevation,
  getRoof,
} from '../../../../src/domain/building/index.js';
import { computeSkeletonSlopes } from '../../../../src/domain/building/roof/skeleton.js';
import {
  intersectRegions,
  offsetRegions,
  subtractRegions,
} from '../../../../src/domain/geometry/clipping.js';
import { getBoundaryDistance } from '../../../../src/domain/geometry/polygon.js';
import {
  createRegion,
  getTotalArea,
} from '../../../../src/domain/geometry/region.js';
import {
  createOpening,
  createRoom,
} from '../../../../src/domain/project/entities.js';
import {
  angleArbitrary,
  outlineArbitrary,
  rectilinearOutlineArbitrary,
} from '../../../support/planArbitraries.js';
import {
  createPlanProject,
  createRectangle,
  createWallLoop,
  parsePolygon,
  rotatePolygon,
} from '../../../support/plans.js';

const RUN_OPTIONS = { seed: 1, numRuns: 150 };
const TANGENT = Math.tan(Math.PI / 6);

// 10 x 6 m to the outer faces.
const RECTANGLE = createRectangle(0.1, 0.1, 9.9, 5.9);
const UPPER_STOREY = createRectangle(0.1, 0.1, 4.9, 5.9);
const T_SHAPE = parsePolygon('0,0 12,0 12,5 8,5 8,10 4,10 4,5 0,5');

const roofArbitrary = fc.record({
  type: fc.constantFrom('hip', 'gable'),
  ridgeDirection: fc.constantFrom('lengthwise', 'crosswise'),
  pitchDeg: fc.integer({ min: 0, max: 60 }),
  overhang: fc.constantFrom(0, 0.4, 0.6),
});

const createHouse = (outlines, roofFields) =>
  createPlanProject(
    outlines.map(outline => ({ walls: createWallLoop(outline) })),
    { pitchDeg: 30, overhang: 0.5, ...roofFields },
  );

const buildRoof = (outlines, roofFields) =>
  getRoof(createHouse(outlines, roofFields));

const getFaceRegions = roof => roof.faces.map(face => face.region);

/** Returns the greatest height difference between two faces at a vertex that they share. */
const getMaxStep = faces =>
  Math.max(
    0,
    ...faces
      .flatMap(face => face.points)
      .flatMap(point =>
        faces
          .filter(
            other => getBoundaryDistance(point, other.region.outer) < 0.001,
          )
          .map(other => Math.abs(getFaceElevation(other, point) - point[2])),
      ),
  );

test('a hip roof on a rectangle has its textbook edge lengths', () => {
  expect(buildRoof([RECTANGLE], { type: 'hip' }).edgeLengths).toMatchObject({
    ridge: expect.closeTo(4),
    hip: expect.closeTo(4 * 3.5 * Math.sqrt(2 + TANGENT ** 2)),
    eave: expect.closeTo(36),
    valley: 0,
    verge: 0,
  });
});

test('a hip roof rests on the wall tops and needs no gable', () => {
  expect(buildRoof([RECTANGLE], { type: 'hip' })).toMatchObject({
    topElevation: expect.closeTo(3 + 3 * TANGENT),
    gables: [],
  });
});

for (const [ridgeDirection, span, ridgeLength] of [
  ['lengthwise', 6, 11],
  ['crosswise', 10, 7],
]) {
  test(`a ${ridgeDirection} gable roof fills two gables of ${span} m`, () => {
    const roof = buildRoof([RECTANGLE], { type: 'gable', ridgeDirection });
    expect(roof.gableArea).toBeCloseTo((2 * span ** 2 * TANGENT) / 4);
    expect(roof.edgeLengths.ridge).toBeCloseTo(ridgeLength);
  });
}

test('a gable roof on a T has three gables and two valleys', () => {
  const roof = buildRoof([T_SHAPE], { type: 'gable' });
  expect(roof.gables).toHaveLength(3);
  expect(roof.edges.filter(edge => edge.kind === 'valley')).toHaveLength(2);
});

test('a gable roof on a narrow U has a gable at the end of each wing only', () => {
  const outline = parsePolygon(
    '0,0 15,0 15,11 9.5,11 9.5,5.5 5.5,5.5 5.5,11 0,11',
  );
  expect(buildRoof([outline], { type: 'gable' }).gables).toHaveLength(2);
});

test('a flat roof has a parapet along the outer walls', () => {
  expect(buildRoof([RECTANGLE], { type: 'flat' })).toMatchObject({
    slopeArea: expect.closeTo(77),
    parapetArea: expect.closeTo(32 * 0.6),
    gableArea: 0,
  });
});

test('the eaves run straight past a small step in the facade', () => {
  expect(
    buildRoof([parsePolygon('0,0 10,0 10,6 5,6 5,5.9 0,5.9')], { type: 'hip' })
      .faces,
  ).toHaveLength(4);
});

test('a courtyard stays open, with slopes draining into it', () => {
  const polygon = createRectangle(4, 4, 8, 8);
  const walls = [createRectangle(0, 0, 12, 12), polygon].flatMap(outline =>
    createWallLoop(outline),
  );
  const roof = getRoof(
    createPlanProject(
      [{ walls, rooms: [createRoom({ polygon, isCourtyard: true })] }],
      { overhang: 0.4 },
    ),
  );
  expect(roof.planArea).toBeCloseTo(13 * 13 - 3 * 3);
  expect(roof.faces).toHaveLength(8);
});

test('the ridge of a one-storey wing runs into the upper wall', () => {
  const [wing] = buildRoof([RECTANGLE, UPPER_STOREY], { type: 'hip' }).sections;
  const { start, end } = wing.edges.find(edge => edge.kind === 'ridge');
  expect(Math.min(start[0], end[0])).toBeCloseTo(5);
});

test('a steep wing roof stays below the top of the upper storey', () => {
  const [wing] = buildRoof([RECTANGLE, UPPER_STOREY], {
    pitchDeg: 60,
  }).sections;
  expect(
    Math.max(...wing.faces.flatMap(face => face.points).map(point => point[2])),
  ).toBeLessThan(6);
});

test('a wing roof passes under an upper window', () => {
  const upperWalls = createWallLoop(UPPER_STOREY);
  const [wing] = getRoof(
    createPlanProject(
      [
        { walls: createWallLoop(RECTANGLE) },
        {
          walls: upperWalls,
          openings: [
            createOpening({
              wallId: upperWalls[1].id,
              type: 'window',
              offset: 2.3,
              sillHeight: 0.9,
            }),
          ],
        },
      ],
      { pitchDeg: 30 },
    ),
  ).sections;
  expect(wing.edges.find(edge => edge.kind === 'ridge').start[2]).toBeCloseTo(
    3.6,
  );
});

test('a crosswise gable on a long L has a ridge for each wing, with the valley at the wall top', () => {
  const { edges } = buildRoof([parsePolygon('0,0 18,0 18,6 8,6 8,13 0,13')], {
    type: 'gable',
    ridgeDirection: 'crosswise',
  });
  expect(edges.filter(edge => edge.kind === 'ridge')).toHaveLength(2);
  expect(edges.find(edge => edge.kind === 'valley').start[2]).toBeCloseTo(3);
});

test('an outline with over 120 corners gets the hip roof of its bounding rectangle, with its walls raised', () => {
  const teeth = Array.from({ length: 31 }, (_, index) => [
    [2 * index, 0],
    [2 * index + 1, 0],
    [2 * index + 1, 1],
    [2 * index + 2, 1],
  ]).flat();
  const project = createHouse([[...teeth, [62, 8], [0, 8]]], {
    type: 'hip',
    overhang: 0,
  });
  const roof = getRoof(project);
  expect(
    new Set(roof.faces.map(face => String(face.plane.gradient))).size,
  ).toBe(4);
  expect(roof.planArea).toBeCloseTo(getBuilding(project).builtArea, 1);
  expect(roof.gableArea).toBeGreaterThan(30 * 0.8 * TANGENT);
});

test('an empty plan has no roof', () => {
  expect(getRoof(createPlanProject([{}]))).toMatchObject({
    faces: [],
    slopeArea: 0,
  });
});

test('the skeleton of a random outline verifies', () => {
  fc.assert(
    fc.property(outlineArbitrary, outline => {
      expect(
        computeSkeletonSlopes(offsetRegions([createRegion(outline)], 0.7)[0]),
      ).not.toBeNull();
    }),
    RUN_OPTIONS,
  );
});

test('faces cover a random outline exactly once', () => {
  fc.assert(
    fc.property(outlineArbitrary, roofArbitrary, (outline, roofFields) => {
      const project = createHouse([outline], roofFields);
      const roof = getRoof(project);
      const cover = roof.sections.flatMap(section => section.regions);
      const { footprint } = getBuilding(project).levels[0];
      expect(roof.planArea).toBeCloseTo(getTotalArea(cover), 1);
      expect(
        getTotalArea(
          subtractRegions(
            [...cover, ...footprint.regions],
            getFaceRegions(roof),
          ),
        ),
      ).toBeCloseTo(0, 1);
    }),
    RUN_OPTIONS,
  );
});

test('adjacent faces meet in height on a random outline', () => {
  fc.assert(
    fc.property(outlineArbitrary, roofArbitrary, (outline, roofFields) => {
      expect(getMaxStep(buildRoof([outline], roofFields).faces)).toBeLessThan(
        0.01,
      );
    }),
    RUN_OPTIONS,
  );
});

test('the roofs of random wings cover them and stay out of the storey above', () => {
  const outlinesArbitrary = fc.tuple(
    rectilinearOutlineArbitrary,
    rectilinearOutlineArbitrary,
  );
  fc.assert(
    fc.property(
      outlinesArbitrary,
      angleArbitrary,
      roofArbitrary,
      (outlines, degrees, roofFields) => {
        const project = createHouse(
          outlines.map(outline => rotatePolygon(outline, degrees)),
          roofFields,
        );
        const [lower, upper] = getBuilding(project).levels;
        const wingRegions = getRoof(project)
          .sections.filter(({ levelId }) => levelId === lower.id)
          .flatMap(getFaceRegions);
        expect(
          getTotalArea(intersectRegions(wingRegions, upper.footprint.regions)),
        ).toBeCloseTo(0, 1);
        expect(
          getTotalArea(
            subtractRegions(lower.footprint.regions, [
              ...wingRegions,
              ...upper.footprint.regions,
            ]),
          ),
        ).toBeCloseTo(0, 1);
      },
    ),
    RUN_OPTIONS,
  );
});
