import { test } from 'node:test';

import { expect } from 'expect';

import {
  intersectRegions,
  offsetRegions,
  removeNarrowParts,
  subtractRegions,
  unionRegions,
} from '../../../../src/domain/geometry/clipping.js';
import {
  getOrientedBox,
  simplifyPolygon,
} from '../../../../src/domain/geometry/polygon.js';
import {
  clipSegment,
  createRegion,
  findInteriorPoint,
  getTotalArea,
  isPointInRegion,
} from '../../../../src/domain/geometry/region.js';
import { createAxis } from '../../../../src/domain/geometry/segment.js';
import {
  createRectangle,
  parsePolygon,
  rotatePolygon,
} from '../../../support/plans.js';

const createBox = (...corners) => createRegion(createRectangle(...corners));
const U_SHAPE = createRegion(parsePolygon('0,0 2,0 2,6 8,6 8,0 10,0 10,8 0,8'));

test('a union counts an overlap once, whatever the winding', () => {
  const reversedBox = createRegion(createRectangle(1, 1, 3, 3).reverse());
  expect(getTotalArea(unionRegions([createBox(0, 0, 2, 2), reversedBox]))).toBe(
    7,
  );
});

test('subtracting an inner region leaves a hole', () => {
  const [region] = subtractRegions(
    [createBox(0, 0, 4, 4)],
    [createBox(1, 1, 2, 2)],
  );
  expect(region.holes).toHaveLength(1);
});

test('regions that only touch have an empty intersection', () => {
  expect(
    intersectRegions([createBox(0, 0, 1, 1)], [createBox(1, 0, 2, 1)]),
  ).toEqual([]);
});

test('an offset keeps square corners', () => {
  expect(getTotalArea(offsetRegions([createBox(0, 0, 4, 2)], 1))).toBe(24);
});

test('removeNarrowParts cuts off a thin spur', () => {
  const regions = unionRegions([
    createBox(0, 0, 4, 4),
    createBox(4, 1, 9, 1.2),
  ]);
  expect(getTotalArea(removeNarrowParts(regions, 0.3))).toBeCloseTo(16);
});

test('simplifyPolygon removes repeated points, collinear points and spikes', () => {
  const polygon = parsePolygon('0,0 0,0 2,0 4,0 4,2 7,2 4,2 4,4 0,4');
  expect(simplifyPolygon(polygon)).toEqual(createRectangle(0, 0, 4, 4));
});

test('the oriented box of a rotated rectangle has its size', () => {
  const { width, depth } = getOrientedBox(
    rotatePolygon(createRectangle(0, 0, 3, 5), 20),
  );
  expect([width, depth]).toEqual([expect.closeTo(3), expect.closeTo(5)]);
});

test('the interior point of a U is inside it', () => {
  expect(isPointInRegion(findInteriorPoint(U_SHAPE), U_SHAPE)).toBe(true);
});

test('clipSegment returns each interval inside a region', () => {
  expect(clipSegment(U_SHAPE, createAxis([1, 3], [12, 3]))).toEqual([
    { from: 0, to: 1 },
    { from: 7, to: 9 },
  ]);
});
