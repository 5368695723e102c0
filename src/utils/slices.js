/** Array methods that yield after each item, for work that would otherwise hold up the screen. */

export function* mapInSlices(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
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
