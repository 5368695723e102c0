import { test } from 'node:test';
import { expect } from 'expect';

import { groupThicknesses } from '../../../../src/domain/detection/walls/groupThicknesses.js';

/** Takes `[thickness, length]` pairs in metres, and returns thicknesses in centimetres. */
const listGroupedCentimetres = (...pairs) =>
  groupThicknesses(
    pairs.map(([thickness, length]) => ({ thickness, length })),
  ).map(wall => Math.round(100 * wall.thickness));

test('scattered measurements of two kinds of wall give two thicknesses', () => {
  expect(
    listGroupedCentimetres([0.21, 10], [0.23, 10], [0.1, 8], [0.11, 2]),
  ).toEqual([22, 22, 10, 10]);
});

test('a short wall of an odd thickness takes the nearest common one', () => {
  expect(listGroupedCentimetres([0.2, 40], [0.1, 20], [0.28, 1])).toEqual([
    20, 10, 20,
  ]);
});

test('a short wall far from every common thickness keeps its own', () => {
  expect(listGroupedCentimetres([0.2, 40], [0.5, 1])).toEqual([20, 50]);
});
