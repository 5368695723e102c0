export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

export const sumLengths = items => sumBy(items, item => item.length);

/** Returns the first item with the greatest score, or undefined for no items. */
export const maxBy = (items, getScore) => {
  let bestItem;
  let bestScore = -Infinity;
  items.forEach(item => {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  });
  return bestItem;
};

/** Returns a Map from each key to its items, in input order. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
};

export const indexById = items => new Map(items.map(item => [item.id, item]));
