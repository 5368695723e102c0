import { addScaled, rotatePoint } from '../geometry/point.js';
import {
  createAxis,
  getAxisPoint,
  getAxisRectangle,
} from '../geometry/segment.js';

// Distance from each end of the flight to where a person stands.
const STANDING_DISTANCE = 0.3;

/** A flight always climbs to the next level; `toLevelId` is null on the top level. */
export const buildStair = (stair, floorHeight, toLevelId) => {
  const center = [stair.x, stair.y];
  const direction = rotatePoint([0, -1], stair.rotation);
  const axis = createAxis(
    addScaled(center, direction, -stair.length / 2),
    addScaled(center, direction, stair.length / 2),
  );
  return {
    ...axis,
    ...stair,
    toLevelId,
    center,
    outline: getAxisRectangle(axis, 0, stair.length, stair.width),
    footPoint: getAxisPoint(axis, -STANDING_DISTANCE),
    landingPoint: getAxisPoint(axis, stair.length + STANDING_DISTANCE),
    height: floorHeight,
    rise: floorHeight / stair.steps,
    going: stair.length / stair.steps,
    slopeLength: Math.hypot(stair.length, floorHeight),
  };
};
