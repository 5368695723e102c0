import { sumBy } from '../../geometry/collections.js';
import { dot } from '../../geometry/point.js';
import {
  getAxisOffset,
  getAxisPoint,
  getLateralOffset,
} from '../../geometry/segment.js';
import {
  createBand,
  getCenter,
  getLength,
  getThickness,
  spanBands,
} from '../band.js';
import { getWeightedQuantile } from '../statistics.js';

// The variance of the positions along a uniform segment is its squared length over this.
const UNIFORM_VARIANCE_DIVISOR = 12;

/** Returns the band that spans `bands`, by a length-weighted least-squares fit in the frame of `axis`. */
export const fitBands = (axis, bands) => {
  const segments = bands.map(band => ({
    length: band.length,
    along: getAxisOffset(axis, getCenter(band)),
    across: getLateralOffset(axis, getCenter(band)),
    run: band.length * dot(axis.direction, band.direction),
    rise: band.length * dot(axis.normal, band.direction),
  }));
  const getMean = getValue =>
    sumBy(segments, segment => segment.length * getValue(segment)) /
    sumBy(segments, getLength);
  const meanAlong = getMean(({ along }) => along);
  const meanAcross = getMean(({ across }) => across);
  const variance = getMean(
    ({ along, run }) =>
      (along - meanAlong) ** 2 + (run * run) / UNIFORM_VARIANCE_DIVISOR,
  );
  const covariance = getMean(
    ({ along, across, run, rise }) =>
      (along - meanAlong) * across + (run * rise) / UNIFORM_VARIANCE_DIVISOR,
  );
  const line = createBand(
    getAxisPoint(axis, meanAlong, meanAcross),
    getAxisPoint(axis, meanAlong + 1, meanAcross + covariance / variance),
    getWeightedQuantile(bands, 0.5, getThickness, getLength),
  );
  return spanBands(line, bands);
};
