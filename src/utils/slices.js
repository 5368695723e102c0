/** Long computations are generators, which yield wherever they may be paused for input and rendering. */

const DEFAULT_SLICE_MS = 16;

export function* mapInSlices(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    yield;
  }
  return results;
}

export function* filterInSlices(items, isKept) {
  const verdicts = yield* mapInSlices(items, isKept);
  return items.filter((item, index) => verdicts[index]);
}

const CHEAP_ITEMS_PER_SLICE = 50;

/** Yields after each batch of items, for items that take little time each. */
export function* forEachInSlices(items, processItem) {
  for (let index = 0; index < items.length; index += CHEAP_ITEMS_PER_SLICE) {
    items.slice(index, index + CHEAP_ITEMS_PER_SLICE).forEach(processItem);
    yield;
  }
}

/** Returns the result of `generator`, without pausing. */
export const runToEnd = generator => {
  let step = generator.next();
  while (!step.done) {
    step = generator.next();
  }
  return step.value;
};

export const waitForNextTask = () =>
  new Promise(resolve => setTimeout(resolve, 0));

/**
 * Resolves to the result of `generator`, or to null once `signal` aborts. It pauses
 * every `sliceMs`, and then calls `onProgress` with the last yielded value.
 */
export const runInSlices = async (
  generator,
  { signal, onProgress, sliceMs = DEFAULT_SLICE_MS },
) => {
  while (!signal.aborted) {
    const deadline = Date.now() + sliceMs;
    let step = generator.next();
    while (!step.done && Date.now() < deadline) {
      step = generator.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
    await waitForNextTask();
  }
  return null;
};

/** For a loop that awaits. Returns `pauseWhenDue()`, which lets input in once a slice is used up. */
export const createSlicePauser = () => {
  let deadline = Date.now() + DEFAULT_SLICE_MS;
  return async () => {
    if (Date.now() >= deadline) {
      await waitForNextTask();
      deadline = Date.now() + DEFAULT_SLICE_MS;
    }
  };
};
