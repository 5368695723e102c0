import { getWeightedQuantile } from '../statistics.js';

const RIGHT_ANGLE = Math.PI / 2;
const MAX_SKEW = (10 * Math.PI) / 180;

export const getAngle = ({ direction }) =>
  Math.atan2(direction[1], direction[0]);

/** Returns the angle, in radians, from the nearest axis of a page turned by `skew` to the band. */
export const getAxisDeviation = (band, skew) => {
  const angle = getAngle(band) - skew;
  return angle - Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE;
};

/** Returns the clockwise turn of the page in radians. Long bands count most, since their angles are the most exact. */
export const estimateSkew = bands =>
  getWeightedQuantile(
    bands.filter(
      band =>
        band.length > 0.3 && Math.abs(getAxisDeviation(band, 0)) <= MAX_SKEW,
    ),
    0.5,
    band => getAxisDeviation(band, 0),
    band => band.length ** 2,
  ) ?? 0;
