/** Postpones slow work until the screen has shown the answer to a tap. */
import { runInSlices } from './slices.js';

const pendingTasks = new Set();

const runTask = task => {
  if (pendingTasks.delete(task)) {
    task();
  }
};

export const runAfterPaint = task => {
  pendingTasks.add(task);
  requestAnimationFrame(() => setTimeout(() => runTask(task)));
};

/** Runs the postponed tasks now, in order, and starts the jobs. Call it before handling other input, and when frames stop. */
export const flushAfterPaintTasks = () => pendingTasks.forEach(runTask);

/** Runs `generator` in time slices. Its `result` resolves to null after `cancel()`. */
export const startJobAfterPaint = generator => {
  const controller = new AbortController();
  const { signal } = controller;
  return {
    result: new Promise(runAfterPaint).then(() =>
      runInSlices(generator, { signal }),
    ),
    cancel: () => controller.abort(),
  };
};
