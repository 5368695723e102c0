/** Turns nearly square walls onto the page's axes, and keeps their joints. */
import { mapInSlices } from '../../../utils/slices.js';
import { toRadians } from '../../geometry/point.js';
import {
  getAxisOffset,
  getCrossingOffset,
  getLateralOffset,
} from '../../geometry/segment.js';
import { areParallel, containsPoint, sliceBand, turnBand } from '../band.js';
import { hasValidLength } from '../wallEntities.js';
import { getAxisDeviation } from './skew.js';

const MAX_DEVIATION = toRadians(6);
// A printed wall is where it is drawn, so its ends may move by only half of this. A sketched one is an intention.
const MAX_PRINTED_DRIFT = 0.07;
const JOINT_TOLERANCE = 0.005;

const squareWall = (wall, skew, style) => {
  const deviation = getAxisDeviation(wall, skew);
  const isNearlySquare =
    Math.abs(deviation) <= MAX_DEVIATION &&
    (style === 'pen' || Math.abs(deviation) * wall.length <= MAX_PRINTED_DRIFT);
  return isNearlySquare ? turnBand(wall, -deviation) : wall;
};

export function* squareWalls(walls, { skew, style }) {
  const squared = walls.map(wall => squareWall(wall, skew, style));
  const joined = yield* mapInSlices(walls.entries(), ([index, wall]) => {
    const moveEnd = point => {
      const hostIndex = walls.findIndex(
        other =>
          !areParallel(wall, other) &&
          Math.abs(getLateralOffset(other, point)) <= JOINT_TOLERANCE &&
          containsPoint(other, point, wall.thickness),
      );
      const joint =
        hostIndex < 0
          ? null
          : getCrossingOffset(squared[index], squared[hostIndex]);
      return joint ?? getAxisOffset(squared[index], point);
    };
    return sliceBand(squared[index], moveEnd(wall.start), moveEnd(wall.end));
  });
  return joined.filter(hasValidLength);
}
