import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'expect';

import {
  flushAfterPaintTasks,
  runAfterPaint,
  startJobAfterPaint,
} from '../../../src/utils/afterPaint.js';
import { mapInSlices } from '../../../src/utils/slices.js';
import { installAnimationFrames } from '../../support/animationFrames.js';

const paintFrame = installAnimationFrames();

const queueTasks = (...names) => {
  const calls = [];
  names.forEach(name => runAfterPaint(() => calls.push(name)));
  return calls;
};

test('a task waits for a frame', async () => {
  const calls = queueTasks('first');
  await sleep(0);
  expect(calls).toEqual([]);
});

test('tasks run in order after the frame', async () => {
  const calls = queueTasks('first', 'second');
  await paintFrame();
  expect(calls).toEqual(['first', 'second']);
});

test('a flushed task does not run again after the frame', async () => {
  const calls = queueTasks('first');
  flushAfterPaintTasks();
  await paintFrame();
  expect(calls).toEqual(['first']);
});

test('a flush also runs the tasks that a task queues', () => {
  let calls;
  runAfterPaint(() => {
    calls = queueTasks('nested');
  });
  flushAfterPaintTasks();
  expect(calls).toEqual(['nested']);
});

test('a job that is cancelled before the frame never starts', async () => {
  const calls = [];
  const job = startJobAfterPaint(
    mapInSlices(['first'], name => calls.push(name)),
  );
  job.cancel();
  await paintFrame();
  await job.result;
  expect(calls).toEqual([]);
});
