/** What a level needs where the level above reaches beyond it. */
import { getGrownFootprint, getSlab } from '../../building/index.js';
import { createDependencyCache } from '../../building/memoize.js';
import { subtractRegions } from '../../geometry/clipping.js';
import { getTotalArea, isPointInRegions } from '../../geometry/region.js';

// In metres. A column that stands further out than this needs a post under it.
const MAX_CANTILEVER = 1.5;

const getCachedOverhangArea = createDependencyCache();

const getOverhangArea = (level, levelAbove) =>
  getCachedOverhangArea(level, [levelAbove], () =>
    getTotalArea(
      subtractRegions(getSlab(levelAbove).regions, level.footprint.regions),
    ),
  );

const listUnsupportedPoints = (level, points) => {
  const { regions } = getGrownFootprint(level, MAX_CANTILEVER);
  return points.filter(point => !isPointInRegions(point, regions));
};

/** Gives each of `measuredLevels` the `overhangArea` above it, and the posts that carry that area. */
export const addOverhangs = (building, measuredLevels) => {
  const levels = [];
  let loadPoints = [];
  for (let index = measuredLevels.length - 1; index >= 0; index--) {
    const [level, levelAbove] = building.levels.slice(index);
    const { postCount, columnPoints } = measuredLevels[index];
    const overhangArea = levelAbove ? getOverhangArea(level, levelAbove) : 0;
    const postPoints =
      overhangArea > 0 || level.footprint.area === 0
        ? listUnsupportedPoints(level, loadPoints)
        : [];
    levels[index] = {
      ...measuredLevels[index],
      overhangArea,
      postCount: postCount + postPoints.length,
    };
    loadPoints = [...columnPoints, ...postPoints];
  }
  return levels;
};
