import { test } from 'node:test';
import { expect } from 'expect';

import {
  dragCropHandle,
  findCropHandle,
  turnCrop,
} from '../../../../src/domain/planImport/crop.js';
import { listResizeSteps } from '../../../../src/domain/planImport/imageSize.js';

const SIZE = { width: 1000, height: 800 };
const CROP = { x: 100, y: 200, width: 600, height: 400 };

for (const [name, point, expectedHandle] of [
  ['a corner, from outside', [90, 190], [-1, -1]],
  ['an edge', [695, 400], [1, 0]],
  ['the interior', [400, 400], [0, 0]],
  ['nothing', [800, 400], null],
]) {
  test(`a press at ${point} grabs ${name}`, () => {
    expect(findCropHandle(CROP, point, 20)).toEqual(expectedHandle);
  });
}

test('a dragged corner stops at the edge of the image', () => {
  expect(dragCropHandle(CROP, [1, -1], [900, -900], SIZE)).toEqual({
    x: 100,
    y: 0,
    width: 900,
    height: 600,
  });
});

test('a dragged edge stops 50 px before the opposite edge', () => {
  expect(dragCropHandle(CROP, [-1, 0], [900, 30], SIZE)).toEqual({
    ...CROP,
    x: 650,
    width: 50,
  });
});

test('a moved crop keeps its size inside the image', () => {
  expect(dragCropHandle(CROP, [0, 0], [900, -50], SIZE)).toEqual({
    ...CROP,
    x: 400,
    y: 150,
  });
});

test('a turned crop covers the same part of the image', () => {
  expect(turnCrop(CROP, SIZE)).toEqual({
    x: 200,
    y: 100,
    width: 400,
    height: 600,
  });
});

test('no resize step shrinks by more than half', () => {
  const steps = listResizeSteps(
    { width: 8000, height: 6000 },
    { width: 1200, height: 900 },
  );
  expect(steps.map(step => step.width)).toEqual([4000, 2000, 1200]);
});
