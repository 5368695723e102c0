import { listSolidWalls } from '../../building/index.js';
import { doBoundsOverlap, getBounds } from '../../geometry/bounds.js';
import { intersectRegions } from '../../geometry/clipping.js';
import { createRegion } from '../../geometry/region.js';
import { getAxisRectangle } from '../../geometry/segment.js';

// A flight may bear this far into the wall beside it.
const MAX_BEARING = 0.05;

export const doesStairCrossWall = (stair, level) => {
  const core = getAxisRectangle(
    stair,
    MAX_BEARING,
    stair.length - MAX_BEARING,
    stair.width - 2 * MAX_BEARING,
  );
  const bounds = getBounds(core);
  const wallRegions = listSolidWalls(level)
    .filter(wall => doBoundsOverlap(wall.bounds, bounds))
    .map(wall => createRegion(wall.outline));
  return intersectRegions([createRegion(core)], wallRegions).length > 0;
};
