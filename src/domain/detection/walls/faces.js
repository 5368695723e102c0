/** Places a piece's two faces to a fraction of a pixel, from the darkness rather than from a mask. */
import { sumBy } from '../../geometry/collections.js';
import { sliceBand } from '../band.js';
import { measureProfile } from '../profile.js';
import { MAX_VALUE } from '../raster/raster.js';
import { listSteps } from '../statistics.js';

const OUTER_MARGIN = 0.035;
const INNER_DEPTH = 0.06;
const MIN_PEAK_SHARE = 0.75;
const PEAK_FLANK_STEPS = 2;
// A face that is wider than this many times the other has merged with hatching.
const MAX_OUTLINE_RATIO = 1.4;
const MIN_THICKNESS = 0.01;

const measureInkWidth = (values, step) =>
  (sumBy(values, value => value) * step) / MAX_VALUE;

/**
 * Reads a profile from its first offset inwards. Returns the `offset` at which it is halfway up to its first peak,
 * the `width` of that peak, and the `weight` of the ink near the face as a width.
 */
const findFace = (offsets, values, step) => {
  const near = values.slice(0, Math.ceil((OUTER_MARGIN + INNER_DEPTH) / step));
  const peak = Math.max(...near);
  let first = near.findIndex(value => value >= MIN_PEAK_SHARE * peak);
  const level = (peak + Math.min(...near.slice(0, first + 1))) / 2;
  let last = first;
  while (near[first - 1] > level) {
    first--;
  }
  while (near[last + 1] > level) {
    last++;
  }
  // Without a rise in the margin, the traced face stands.
  const offset =
    first === 0
      ? offsets[Math.round(OUTER_MARGIN / step)]
      : offsets[first] +
        ((offsets[first - 1] - offsets[first]) * (near[first] - level)) /
          (near[first] - near[first - 1]);
  const peakIndices = listSteps(
    Math.max(0, first - PEAK_FLANK_STEPS),
    Math.min(near.length - 1, last + PEAK_FLANK_STEPS),
    1,
  );
  const centroid =
    sumBy(peakIndices, index => offsets[index] * near[index]) /
    (sumBy(peakIndices, index => near[index]) || 1);
  return {
    offset,
    width: 2 * Math.abs(centroid - offset),
    weight: measureInkWidth(near, step),
  };
};

/** Also adds the `inkWidth` of the whole section, its `outlineWidth`, and the `faceWeight` of its lighter face. */
export const refineFaces = (piece, darkness) => {
  const { offsets, values, step } = measureProfile(
    darkness,
    piece,
    OUTER_MARGIN,
    0.5,
  );
  const back = findFace(offsets, values, step);
  const front = findFace([...offsets].reverse(), [...values].reverse(), step);
  return {
    ...sliceBand(piece, 0, piece.length, (back.offset + front.offset) / 2),
    thickness: Math.max(MIN_THICKNESS, front.offset - back.offset),
    inkWidth: measureInkWidth(values, step),
    outlineWidth: Math.min(
      (back.width + front.width) / 2,
      MAX_OUTLINE_RATIO * Math.min(back.width, front.width),
    ),
    faceWeight: Math.min(back.weight, front.weight),
  };
};

/** True if a refined piece has room between its two outlines. */
export const isHollow = ({ outlineWidth, thickness }) =>
  2 * outlineWidth < thickness;
