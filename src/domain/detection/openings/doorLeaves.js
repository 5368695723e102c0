/** A leaf that is drawn with a thick or a double line is traced as a piece of wall, until its door is known. */
import { filterInSlices } from '../../../utils/slices.js';
import { getDistance } from '../../geometry/point.js';
import { getAxisOffset, getLateralOffset } from '../../geometry/segment.js';
import { containsPoint } from '../band.js';
import { hasDoorSymbol } from './swing.js';

const MAX_LEAF_THICKNESS = 0.2;
const LEAF_LENGTH_SHARE_RANGE = { min: 0.6, max: 1.45 };
const MAX_HINGE_DISTANCE = 0.3;
const MIN_PROJECTION_SHARE = 0.3;
const TIP_MARGIN = 0.12;
const TOUCH_MARGIN = 0.03;

const isLeafOf = (piece, door, pieces, gaps) => {
  const { pivot, radius, swingSide } = door.swing;
  const lengthShare = piece.length / radius;
  if (
    lengthShare < LEAF_LENGTH_SHARE_RANGE.min ||
    lengthShare > LEAF_LENGTH_SHARE_RANGE.max
  ) {
    return false;
  }
  const [root, tip] = [piece.start, piece.end].sort(
    (a, b) => getDistance(a, pivot) - getDistance(b, pivot),
  );
  return (
    getDistance(root, pivot) < MAX_HINGE_DISTANCE &&
    getLateralOffset(door, tip) * swingSide > MIN_PROJECTION_SHARE * radius &&
    Math.abs(getAxisOffset(door, tip) - door.length / 2) <
      door.length / 2 + TIP_MARGIN &&
    !pieces.some(
      other =>
        other !== piece &&
        !other.isMinor &&
        containsPoint(other, tip, TOUCH_MARGIN),
    ) &&
    !gaps.some(other => other !== door && containsPoint(other, tip, TIP_MARGIN))
  );
};

export function* removeDoorLeaves(pieces, gaps) {
  const doors = gaps.filter(hasDoorSymbol);
  return yield* filterInSlices(
    pieces,
    piece =>
      piece.thickness > MAX_LEAF_THICKNESS ||
      !doors.some(door => isLeafOf(piece, door, pieces, gaps)),
  );
}
