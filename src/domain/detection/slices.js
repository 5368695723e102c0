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
