/** Enclosed spaces: the holes in the union of the wall outlines, less their islands. */
import { offsetRegions, unionRings } from '../geometry/clipping.js';
import { TOLERANCE } from '../geometry/point.js';
import { getRegionArea, getRegionPerimeter } from '../geometry/region.js';
import { joinWalls } from './joins.js';
import { memoizeByObject } from './memoize.js';
import { getChainRings } from './outlines.js';

export const MIN_ROOM_WIDTH = 0.3;

const reverseRing = ({ ring }) => ring.slice().reverse();

const createSpace = hole => {
  const region = {
    outer: reverseRing(hole),
    holes: hole.children.map(reverseRing),
  };
  return {
    outer: region.outer,
    holes: region.holes,
    area: getRegionArea(region),
    perimeter: getRegionPerimeter(region),
  };
};

// The inradius of a simple polygon is at least area / perimeter, which spares most spaces the offset.
const isWideEnough = space =>
  space.area / space.perimeter >= MIN_ROOM_WIDTH / 2 ||
  offsetRegions([space], TOLERANCE - MIN_ROOM_WIDTH / 2).length > 0;

const collectSpaces = outline =>
  outline.children
    .map(createSpace)
    .filter(isWideEnough)
    .concat(
      outline.children.flatMap(hole => hole.children).flatMap(collectSpaces),
    );

/** Returns the `joins`, the `spaces`, and one of `components` for each detached group of walls. */
export const getEnclosure = memoizeByObject(walls => {
  const joins = joinWalls(walls);
  const components = unionRings(getChainRings(joins.bodies)).map(outline => ({
    outline: outline.ring,
    spaces: collectSpaces(outline),
  }));
  return {
    joins,
    components,
    spaces: components.flatMap(({ spaces }) => spaces),
  };
});

/** Returns a region with `area` and `perimeter` for each space that the document `walls` enclose. */
export const findEnclosedSpaces = walls => getEnclosure(walls).spaces;
