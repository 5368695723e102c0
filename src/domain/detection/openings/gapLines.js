/** Counts the lines that run along a gap: sills, glazing, a threshold or a dashed lintel. */
import { samplePixel } from '../band.js';
import { countPeaks, measureProfile } from '../profile.js';
import { listSteps } from '../statistics.js';

const MIN_LINE_PROMINENCE = 18;
const FACE_MARGIN = 0.07;
// Between two facing jambs, a line further out is still a sill.
const SILL_MARGIN = 0.14;
// The share of its length for which a line may be missing.
const MAX_MISSING_SHARE = 0.25;
const MAX_DASHED_MISSING_SHARE = 0.6;
const JAMB_MARGIN = 0.06;
const MIN_CROSSING_PROMINENCE = 50;
const MAX_PASSAGE_WIDTH = 2;
export const countGapLines = (darkness, gap) => {
  const margin =
    gap.isAligned && gap.isSourceFree && gap.isTargetFree
      ? SILL_MARGIN
      : FACE_MARGIN;
  return countPeaks(
    measureProfile(darkness, gap, margin, MAX_MISSING_SHARE),
    MIN_LINE_PROMINENCE,
  );
};

/** Counts the strokes that cross the gap between its jambs. */
export const countCrossings = (darkness, gap) => {
  const values = listSteps(
    JAMB_MARGIN,
    gap.length - JAMB_MARGIN,
    darkness.metresPerPixel,
  ).map(along => samplePixel(darkness, gap, along, 0));
  return countPeaks({ values }, MIN_CROSSING_PROMINENCE);
};

/** True if the gap has only broken lines: one on each face with clear floor between, or a single one in a sketch. */
export const hasDashedLintel = ({ darkness, style }, gap) => {
  if (gap.kind !== 'axial' || gap.length > MAX_PASSAGE_WIDTH) {
    return false;
  }
  const countLines = missingShare =>
    countPeaks(
      measureProfile(darkness, gap, FACE_MARGIN, missingShare),
      MIN_LINE_PROMINENCE,
    );
  const lineCount = countLines(MAX_DASHED_MISSING_SHARE);
  const hasLintel =
    style === 'pen'
      ? lineCount > 0
      : lineCount === 2 && countCrossings(darkness, gap) <= 1;
  return hasLintel && countLines(0) === 0;
};
