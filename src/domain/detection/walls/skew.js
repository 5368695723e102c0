import { sumBy } from '../../geometry/collections.js';
import { toRadians } from '../../geometry/point.js';
import { getWeightedQuantile } from '../statistics.js';

const RIGHT_ANGLE = Math.PI / 2;
const MAX_SKEW = toRadians(10);
const MIN_SQUARE_SHARE = 0.1;
const MIN_LENGTH = 0.3;

/** Returns the angle, in radians, from the nearest axis of a page turned by `skew` to the band. */
export const getAxisDeviation = (band, skew) => {
  const angle = Math.atan2(band.direction[1], band.direction[0]) - skew;
  return angle - Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE;
};

/** Returns the clockwise turn of the page in radians, or 0 if few bands are near its axes. */
export const estimateSkew = bands => {
  // Long bands have the most exact angles.
  const getWeight = ({ length }) => length ** 2;
  const nearlySquare = bands.filter(
    band =>
      band.length > MIN_LENGTH &&
      Math.abs(getAxisDeviation(band, 0)) <= MAX_SKEW,
  );
  return sumBy(nearlySquare, getWeight) >
    MIN_SQUARE_SHARE * sumBy(bands, getWeight)
    ? getWeightedQuantile(
        nearlySquare,
        0.5,
        band => getAxisDeviation(band, 0),
        getWeight,
      )
    : 0;
};
