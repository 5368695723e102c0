import { describe, test } from 'node:test';
import { expect } from 'expect';
import {
  computeDistances,
  DISTANCE_UNITS_PER_PIXEL,
} from '../../../../src/domain/detection/raster/distanceTransform.js';
import { closeRaster } from '../../../../src/domain/detection/raster/filters.js';
import {
  findComponents,
  transposeMask,
} from '../../../../src/domain/detection/raster/runs.js';
import { runGenerator } from '../../../support/planImageDetection.js';

const parseMask = (...rows) => ({
  width: rows[0].length,
  height: rows.length,
  metresPerPixel: 1,
  data: Uint8Array.from(rows.join(''), character =>
    character === '#' ? 1 : 0,
  ),
});

const listAreas = (mask, value) =>
  runGenerator(findComponents(mask, value)).map(({ area }) => area);

describe('findComponents', () => {
  const diagonal = parseMask('#..', '.#.', '..#');

  test('joins foreground pixels that touch at a corner', () => {
    expect(listAreas(diagonal, 1)).toEqual([3]);
  });

  test('separates the background on the two sides of a diagonal', () => {
    expect(listAreas(diagonal, 0)).toEqual([3, 3]);
  });

  test('merges arms that meet in a later row', () => {
    expect(listAreas(parseMask('#.#.#', '#.#.#', '#####'), 1)).toEqual([11]);
  });
});

test('transposeMask swaps rows and columns', () => {
  expect(runGenerator(transposeMask(parseMask('##.', '..#')))).toEqual(
    parseMask('#.', '#.', '.#'),
  );
});

test('closeRaster removes a narrow dark feature and keeps a wide one', () => {
  expect(runGenerator(closeRaster(parseMask('##..##....##'), 1))).toEqual(
    parseMask('######....##'),
  );
});

test('computeDistances measures to the nearest foreground pixel on either side', () => {
  const { data } = runGenerator(
    computeDistances(parseMask('.......', '.#...#.', '.......')),
  );

  expect(
    [...data.subarray(8, 13)].map(units => units / DISTANCE_UNITS_PER_PIXEL),
  ).toEqual([0, 1, 2, 1, 0]);
});
