import { test } from 'node:test';
import { expect } from 'expect';

import {
  createSlicePauser,
  mapInSlices,
  runInSlices,
  runToEnd,
} from '../../../src/utils/slices.js';

const double = value => 2 * value;

const createOptions = (controller = new AbortController()) => ({
  signal: controller.signal,
  sliceMs: 0,
});

test('runToEnd returns the result of a generator', () => {
  expect(runToEnd(mapInSlices([1, 2, 3], double))).toEqual([2, 4, 6]);
});

test('runInSlices resolves to the result of a generator', async () => {
  const result = await runInSlices(
    mapInSlices([1, 2, 3], double),
    createOptions(),
  );
  expect(result).toEqual([2, 4, 6]);
});

test('a timer fires between two slices', async () => {
  const calls = [];
  setTimeout(() => calls.push('timer'), 0);
  await runInSlices(
    mapInSlices(['first', 'second'], name => calls.push(name)),
    createOptions(),
  );
  expect(calls).toEqual(['first', 'timer', 'second']);
});

test('an aborted run resolves to null', async () => {
  const controller = new AbortController();
  const result = runInSlices(
    mapInSlices([1, 2, 3], double),
    createOptions(controller),
  );
  controller.abort();
  expect(await result).toBeNull();
});

test('a slice pauser lets a timer fire in a loop of resolved promises', async () => {
  const pauseWhenDue = createSlicePauser();
  const deadline = Date.now() + 5000;
  let hasFired = false;
  setTimeout(() => {
    hasFired = true;
  });

  while (!hasFired && Date.now() < deadline) {
    await pauseWhenDue();
  }

  expect(hasFired).toBe(true);
});
