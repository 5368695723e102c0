import { groupBy, maxBy, sumBy } from '../geometry/collections.js';
import { getNearestXAxis } from '../geometry/frame.js';
import { getAngleDeg } from './shapes.js';

/** Returns the x axis of the rectangular grid that the greatest length of `walls` follows. */
export const getMainDirection = walls => {
  const wallsByAngle = groupBy(
    walls,
    wall => Math.round(getAngleDeg(wall.direction) + 360) % 90,
  );
  const mainWalls = maxBy(Array.from(wallsByAngle.values()), group =>
    sumBy(group, wall => wall.length),
  );
  return getNearestXAxis(maxBy(mainWalls, wall => wall.length).direction);
};
