import { add, rotatePoint } from '../../geometry/point.js';
import { roundMetres } from '../wallGeometry.js';

// Twice the riser plus the going is 0.60 m, one pace by Blondel's rule.
const TARGET_RISER = 0.175;
const GOING = 0.25;

const MAX_COMFORTABLE_RISER = 0.2;
const MIN_COMFORTABLE_GOING = 0.22;

/** Returns the `steps` and `length` of a straight flight that climbs `floorHeight`. */
export const getFlightSize = floorHeight => {
  const steps = Math.round(floorHeight / TARGET_RISER);
  return { steps, length: roundMetres(steps * GOING) };
};

/** Gives a document `stair` the steps for `floorHeight`. Its going and its top stay as they are. */
export const refitStair = (stair, floorHeight) => {
  const { steps } = getFlightSize(floorHeight);
  const length = roundMetres((stair.length * steps) / stair.steps);
  const shift = rotatePoint([0, (length - stair.length) / 2], stair.rotation);
  const [x, y] = add([stair.x, stair.y], shift).map(roundMetres);
  return { ...stair, x, y, steps, length };
};

/** `stair` is a building stair. */
export const isStairSteep = ({ rise, going }) =>
  roundMetres(rise) > MAX_COMFORTABLE_RISER ||
  roundMetres(going) < MIN_COMFORTABLE_GOING;
