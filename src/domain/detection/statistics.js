import { sumBy } from '../geometry/collections.js';

/** Returns the value below which `share` of the total weight lies, or undefined without items. */
export const getWeightedQuantile = (
  items,
  share,
  getValue,
  getWeight = () => 1,
) => {
  let remainingWeight = share * sumBy(items, getWeight);
  const sorted = [...items].sort((a, b) => getValue(a) - getValue(b));
  const item = sorted.find(
    candidate => (remainingWeight -= getWeight(candidate)) <= 0,
  );
  return item === undefined ? undefined : getValue(item);
};

/** Returns the values from `first` to at most `last`. */
export const listSteps = (first, last, step) => {
  const values = [];
  for (let index = 0; first + index * step <= last + 1e-9; index++) {
    values.push(first + index * step);
  }
  return values;
};

/** Returns at most `maxCount` evenly spread items. */
export const sampleEvenly = (items, maxCount) =>
  items.filter((_, index) => index % Math.ceil(items.length / maxCount) === 0);
