/** Drops the short pieces that letters, arrowheads and furniture leave, and keeps door nibs and window piers. */
import { filterInSlices, mapInSlices } from '../../../utils/slices.js';
import { sumBy } from '../../geometry/collections.js';
import { areTouching, keepLongest } from '../band.js';

// Bounds the quadratic work on an image that is no plan.
const MAX_PIECE_COUNT = 400;

const THICKNESS_TOLERANCE = 0.02;
const THICKNESS_TOLERANCE_SHARE = 0.2;
const MIN_MAJOR_LENGTH = 0.55;
const MIN_MAJOR_SUPPORT = 0.3;
const MIN_MAJOR_ELONGATION = 1.5;
const MIN_TYPICAL_LENGTH = 1.5;
const MIN_PIER_SIDE = 0.09;
const MIN_PILASTER_SIDE = 0.15;
const TOUCH_MARGIN = 0.02;

export const haveSameThickness = (first, second) =>
  Math.abs(first - second) <=
  THICKNESS_TOLERANCE + THICKNESS_TOLERANCE_SHARE * Math.min(first, second);

const isMajor = ({ length, thickness, support }) =>
  length >= Math.max(MIN_MAJOR_LENGTH, MIN_MAJOR_ELONGATION * thickness) &&
  support >= MIN_MAJOR_SUPPORT;

/** Returns the long pieces, and the plausible short ones marked `isMinor` and, if they touch no long one, `isDetached`. */
export function* selectPieces(pieces) {
  const majors = keepLongest(pieces.filter(isMajor), MAX_PIECE_COUNT);
  const isTypical = thickness =>
    sumBy(
      majors.filter(major => haveSameThickness(major.thickness, thickness)),
      major => major.support,
    ) >= MIN_TYPICAL_LENGTH;
  const minors = yield* mapInSlices(
    pieces.filter(piece => !isMajor(piece)),
    piece => ({
      ...piece,
      isMinor: true,
      isDetached: !majors.some(major =>
        areTouching(piece, major, TOUCH_MARGIN),
      ),
    }),
  );
  const plausible = yield* filterInSlices(
    minors,
    ({ length, thickness, isDetached }) =>
      isDetached
        ? Math.min(length, thickness) >= MIN_PIER_SIDE &&
          (isTypical(thickness) || isTypical(length))
        : Math.min(length, thickness) >= MIN_PILASTER_SIDE ||
          isTypical(thickness),
  );
  return [...majors, ...keepLongest(plausible, MAX_PIECE_COUNT)];
}
