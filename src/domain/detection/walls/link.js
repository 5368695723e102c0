import { WALL_LENGTH_RANGE } from '../../../constants/limits.js';
import { TOLERANCE } from '../../geometry/point.js';
import { getClosestSegmentPoint } from '../../geometry/segment.js';
import { createBand, sliceBand } from '../band.js';

/** Returns the shortest valid wall from `point`, an end of `wall`, to the centre line of `other`. */
export const createLink = (wall, point, other) => {
  const link = createBand(
    point,
    getClosestSegmentPoint(point, other.start, other.end),
    Math.min(wall.thickness, other.thickness),
  );
  const shortfall = Math.max(
    0,
    WALL_LENGTH_RANGE.min + TOLERANCE - link.length,
  );
  return {
    ...sliceBand(link, -shortfall / 2, link.length + shortfall / 2),
    gaps: [],
  };
};
