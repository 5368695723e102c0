/** Axis-aligned bounds, as `{ minX, minY, maxX, maxY }`. */
import Flatbush from 'flatbush';

/** Returns null for no points. */
export const getBounds = points => {
  if (points.length === 0) {
    return null;
  }
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const x = points[index][0];
    const y = points[index][1];
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  return { minX, minY, maxX, maxY };
};

export const getBoundsCorners = ({ minX, minY, maxX, maxY }) => [
  [minX, minY],
  [maxX, minY],
  [maxX, maxY],
  [minX, maxY],
];

/** Null entries are skipped. */
export const mergeBounds = boundsList =>
  getBounds(boundsList.filter(Boolean).flatMap(getBoundsCorners));

export const doBoundsOverlap = (a, b, margin = 0) =>
  a.minX <= b.maxX + margin &&
  b.minX <= a.maxX + margin &&
  a.minY <= b.maxY + margin &&
  b.minY <= a.maxY + margin;

// Up to this count, a linear scan is faster than building a tree.
const MAX_SCANNED_ITEM_COUNT = 32;

/** Returns `search(bounds, margin)`, which lists in input order the items whose `bounds` are within `margin`. */
export const createBoundsSearch = items => {
  if (items.length <= MAX_SCANNED_ITEM_COUNT) {
    return (bounds, margin = 0) =>
      items.filter(item => doBoundsOverlap(item.bounds, bounds, margin));
  }
  const tree = new Flatbush(items.length);
  items.forEach(({ bounds }) =>
    tree.add(bounds.minX, bounds.minY, bounds.maxX, bounds.maxY),
  );
  tree.finish();
  return ({ minX, minY, maxX, maxY }, margin = 0) =>
    tree
      .search(minX - margin, minY - margin, maxX + margin, maxY + margin)
      .sort((a, b) => a - b)
      .map(index => items[index]);
};
