import { getSegmentDistance } from '../geometry/segment.js';

/** Returns the distance from `point` to a building `wall`'s centre line, between its joins. */
export const getWallDistance = (point, wall) =>
  getSegmentDistance(point, wall.startJoin.point, wall.endJoin.point);
