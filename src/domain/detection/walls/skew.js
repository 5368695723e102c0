import { toRadians } from '../../geometry/point.js';
import { getWeightedQuantile } from '../statistics.js';

const RIGHT_ANGLE = Math.PI / 2;
const MAX_SKEW = toRadians(10);
const MIN_LENGTH = 0.3;

/** Returns the angle, in radians, from the nearest axis of a page turned by `skew` to the band. */
export const getAxisDeviation = (band, skew) => {
  const angle = Math.atan2(band.direction[1], band.direction[0]) - skew;
  return angle - Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE;
};

/** Returns the clockwise turn of the page in radians. Long bands count most, since their angles are the most exact. */
export const estimateSkew = bands =>
  getWeightedQuantile(
    bands.filter(
      band =>
        band.length > MIN_LENGTH &&
        Math.abs(getAxisDeviation(band, 0)) <= MAX_SKEW,
    ),
    0.5,
    band => getAxisDeviation(band, 0),
    band => band.length ** 2,
  ) ?? 0;
