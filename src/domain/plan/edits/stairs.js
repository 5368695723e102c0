import { roundMetres } from '../wallGeometry.js';

// Twice the riser plus the going is 0.60 m, one pace by Blondel's rule.
const TARGET_RISER = 0.175;
const GOING = 0.25;

const MAX_COMFORTABLE_RISER = 0.2;
const MIN_COMFORTABLE_GOING = 0.22;

export const getStepCount = floorHeight =>
  Math.round(floorHeight / TARGET_RISER);

/** Returns the `steps` and `length` of a straight flight that climbs `floorHeight`. */
export const getFlightSize = floorHeight => {
  const steps = getStepCount(floorHeight);
  return { steps, length: roundMetres(steps * GOING) };
};

/** `stair` is a building stair. */
export const isStairSteep = ({ rise, going }) =>
  roundMetres(rise) > MAX_COMFORTABLE_RISER ||
  roundMetres(going) < MIN_COMFORTABLE_GOING;
