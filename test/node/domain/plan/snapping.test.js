import { test } from 'node:test';
import { expect } from 'expect';

import { createAxis } from '../../../../src/domain/geometry/segment.js';
import { snapPoint } from '../../../../src/domain/plan/snapping/snapPoint.js';
import { getTolerances } from '../../../../src/domain/plan/snapping/tolerances.js';
import {
  FINGER,
  MOUSE,
  roundToMillimetre,
} from '../../../support/planEditor.js';

const WALL = createAxis([10, 0], [10, 6]);

const snapToPlan = (point, options) => {
  const result = snapPoint(point, {
    corners: [WALL.start, WALL.end],
    segments: [WALL],
    tolerances: getTolerances(MOUSE, 'metric'),
    ...options,
  });
  return { ...result, point: result.point.map(roundToMillimetre) };
};

test('a free point snaps to the centimetre', () => {
  expect(snapToPlan([1.234, 2.346]).point).toEqual([1.23, 2.35]);
});

test('a finger that cannot aim at a centimetre snaps to ten', () => {
  expect(
    snapToPlan([1.234, 2.366], { tolerances: getTolerances(FINGER, 'metric') })
      .point,
  ).toEqual([1.2, 2.4]);
});

test('an imperial project snaps to half inches', () => {
  expect(
    snapToPlan([0.303, 2.543], { tolerances: getTolerances(MOUSE, 'imperial') })
      .point,
  ).toEqual([0.305, 2.54]);
});

test('an endpoint wins over its wall', () => {
  expect(snapToPlan([10.01, 5.93])).toMatchObject({
    point: [10, 6],
    isAttached: true,
  });
});

test('a point near a wall snaps onto it', () => {
  expect(snapToPlan([9.93, 2.504])).toMatchObject({
    point: [10, 2.5],
    isAttached: true,
  });
});

test('a nearly level line becomes level', () => {
  expect(snapToPlan([4.004, 1.07], { anchor: [1, 1] }).point).toEqual([4, 1]);
});

test('a line near 45° snaps to it with a round length', () => {
  expect(snapToPlan([3.1, 3.14], { anchor: [1, 1] }).point).toEqual([
    3.121, 3.121,
  ]);
});

test('a level line stops where it meets a wall', () => {
  expect(snapToPlan([9.95, 1.05], { anchor: [1, 1] }).point).toEqual([10, 1]);
});

test('a point in line with a corner gets a guide from that corner', () => {
  expect(snapToPlan([3, 6.04])).toMatchObject({
    point: [3, 6],
    guides: [
      [
        [10, 6],
        [3, 6],
      ],
    ],
  });
});
