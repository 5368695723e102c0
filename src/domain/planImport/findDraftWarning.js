/** Signs that a draft comes from a wrong scale or from a photo taken at an angle. */
import { sumLengths } from '../geometry/collections.js';
import { toDegrees } from '../geometry/point.js';

// Feet typed as metres make every room eleven times too large.
const USUAL_MEAN_ROOM_AREA = { min: 3, max: 80 };
// A wall that is slanted on purpose is usually much further from square.
const PERSPECTIVE_ANGLE_DEG = { min: 1, max: 15 };
const MAX_OFF_SQUARE_SHARE = 0.15;

const isInRange = (value, { min, max }) => value >= min && value <= max;

const getOffSquareDeg = ({ direction }) =>
  toDegrees(Math.asin(Math.min(...direction.map(Math.abs))));

/** Returns 'scale', 'tilt' or null for a building `level`. */
export const findDraftWarning = ({ walls, rooms, floorArea }) => {
  if (
    rooms.length > 0 &&
    !isInRange(floorArea / rooms.length, USUAL_MEAN_ROOM_AREA)
  ) {
    return 'scale';
  }
  const offSquareWalls = walls.filter(wall =>
    isInRange(getOffSquareDeg(wall), PERSPECTIVE_ANGLE_DEG),
  );
  return sumLengths(offSquareWalls) > MAX_OFF_SQUARE_SHARE * sumLengths(walls)
    ? 'tilt'
    : null;
};
