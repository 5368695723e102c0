/** Counts the lines that run along a gap: sills, glazing, a threshold or a dashed lintel. */
import { countPeaks, measureProfile } from '../profile.js';

const MIN_LINE_PROMINENCE = 18;
const FACE_MARGIN = 0.07;
// Between two facing jambs, a line further out is still a sill.
const SILL_MARGIN = 0.14;
// The share of its length for which a line may be missing.
const MAX_MISSING_SHARE = 0.25;
const MAX_DASHED_MISSING_SHARE = 0.6;
const MAX_PASSAGE_WIDTH = 2;
const MAX_SINGLE_LINE_THICKNESS = 0.08;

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

export const hasDashedLintel = ({ darkness, style }, gap) =>
  gap.kind === 'axial' &&
  gap.isTargetFree &&
  gap.length <= MAX_PASSAGE_WIDTH &&
  countPeaks(
    measureProfile(darkness, gap, FACE_MARGIN, MAX_DASHED_MISSING_SHARE),
    MIN_LINE_PROMINENCE,
  ) >= (style === 'pen' || gap.thickness < MAX_SINGLE_LINE_THICKNESS ? 1 : 2);
