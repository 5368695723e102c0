import { clamp } from '../../geometry/segment.js';
import { findBay, findFreeSpan } from '../edits/openings.js';
import { roundMetres } from '../wallGeometry.js';
import { roundToStep } from './tolerances.js';

/** Returns the `offset` of `opening` centred near `centerOffset`: mid-bay, or a whole step from the corner, and where it fits. */
export const snapOpeningOffset = (wall, opening, centerOffset, tolerances) => {
  const { width } = opening;
  const bay = findBay(wall, centerOffset);
  const span = findFreeSpan(wall, opening, centerOffset);
  const centeredOffset = (bay.from + bay.to - width) / 2;
  if (span.to - span.from < width) {
    return roundMetres((span.from + span.to - width) / 2);
  }
  const freeOffset = centerOffset - width / 2;
  const offset =
    Math.abs(freeOffset - centeredOffset) <= tolerances.align
      ? centeredOffset
      : bay.from + roundToStep(freeOffset - bay.from, tolerances.step);
  return roundMetres(clamp(offset, span.from, span.to - width));
};
