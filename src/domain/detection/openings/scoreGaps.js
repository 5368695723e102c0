/** Scores each gap as the sum of two kinds of evidence: its jambs, and the symbol that is drawn in it. */
import { maxBy, sumBy } from '../../geometry/collections.js';
import { subtractIntervals } from '../../geometry/intervals.js';
import { getLength, projectBand, sliceBand } from '../band.js';
import { countCrossings, countGapLines, hasDashedLintel } from './gapLines.js';
import { findInlineDoors } from './inlineDoors.js';
import { findSwing, hasDoorSymbol } from './swing.js';

/** A gap of this score is an opening. */
export const MIN_OPENING_SCORE = 1;
/** The jamb scores of a gap with at least one free jamb in line, and with two that face each other. */
export const CLEAR_JAMB_SCORE = 0.41;
export const FACING_JAMB_SCORE = 0.54;

const JAMB_SCORES = {
  axial: 0.12,
  sideways: 0.11,
  oblique: -0.04,
  corner: 0.54,
};
const FREE_SOURCE_BONUS = 0.18;
const FREE_TARGET_BONUS = 0.15;
const FACING_BONUS = 0.15;
const MINOR_SOURCE_PENALTY = 0.05;
const SIDEWAYS_TARGET_BONUS = 0.04;
const OBLIQUE_ENDS_BONUS = 0.145;

const SCORES_BY_LINE_COUNT = [0, 0.56, 0.8, 0.87];
const DASHED_SCORE = 0.72;
const CORNER_SCORE = 0.5;
const CROSSING_PENALTY = 0.06;
const THRESHOLD_BONUS = 0.11;
const MAX_USUAL_THICKNESS = 0.3;

const MIN_DOOR_WIDTH = 0.45;
export const MAX_COLUMN_WIDTH = 0.55;

const MIN_COMPOUND_WIDTH = 0.8;
const LINED_COMPOUND = { maxWidth: 4.5, minDoorShare: 0.45 };
const BLANK_COMPOUND = { maxWidth: 2, minDoorShare: 0.7 };
const MIN_PANE_WIDTH = 0.5;

const MIN_ARC_CONVENTION_SHARE = 0.75;
const UNCONVENTIONAL_FACTOR = 0.7;

const scoreJambs = ({
  kind,
  isSourceFree,
  isTargetFree,
  isAligned,
  isMatched,
  source,
}) => {
  const bonuses = {
    axial:
      (isSourceFree ? FREE_SOURCE_BONUS : 0) +
      (isTargetFree ? FREE_TARGET_BONUS : 0) +
      (isAligned && isMatched ? FACING_BONUS : 0) -
      (source.isMinor ? MINOR_SOURCE_PENALTY : 0),
    sideways: isTargetFree ? SIDEWAYS_TARGET_BONUS : 0,
    oblique: isSourceFree && isTargetFree ? OBLIQUE_ENDS_BONUS : 0,
    corner: 0,
  };
  return JAMB_SCORES[kind] + bonuses[kind];
};

const isGlazedOrColumn = ({ length, lineCount }) =>
  length <= MAX_COLUMN_WIDTH || lineCount >= 2;

const scoreSymbol = gap => {
  const { swing, lineCount, kind } = gap;
  if (kind === 'corner') {
    return isGlazedOrColumn(gap) && isGlazedOrColumn(gap.otherLeg)
      ? CORNER_SCORE
      : 0;
  }
  const doorScore =
    gap.length >= MIN_DOOR_WIDTH && swing.score > 0
      ? swing.score + (lineCount > 0 ? THRESHOLD_BONUS : 0)
      : 0;
  const lineScore =
    SCORES_BY_LINE_COUNT[Math.min(lineCount, SCORES_BY_LINE_COUNT.length - 1)];
  // A doorway is clear floor, so strokes across it count against a door.
  const clearDoorScore =
    doorScore - CROSSING_PENALTY * Math.max(0, gap.crossingCount - 1);
  return kind === 'oblique'
    ? clearDoorScore
    : Math.max(clearDoorScore, lineScore, gap.isDashed ? DASHED_SCORE : 0);
};

/** Returns the gap with its `score`. Of two readings of a blank gap, the one from the thinner jamb is preferred. */
const addScore = gap => {
  const excessThickness =
    gap.isMatched || gap.lineCount > 0
      ? 0
      : Math.max(0, gap.thickness - MAX_USUAL_THICKNESS);
  return {
    ...gap,
    score:
      gap.jambScore +
      scoreSymbol(gap) -
      (gap.kind === 'corner' ? 0 : excessThickness),
  };
};

export const discountSwing = (gap, factor) =>
  addScore({
    ...gap,
    swing: { ...gap.swing, score: factor * gap.swing.score },
  });

const measureGap = (gap, plan) => {
  const lineCount = countGapLines(plan.darkness, gap);
  return addScore({
    ...gap,
    lineCount,
    isDashed: hasDashedLintel(plan, gap),
    crossingCount: countCrossings(plan.darkness, gap),
    swing: findSwing(plan.edges, gap),
    jambScore: scoreJambs(gap),
    otherLeg: gap.otherLeg && {
      ...gap.otherLeg,
      lineCount: countGapLines(plan.darkness, gap.otherLeg),
    },
  });
};

/** Adds `parts` to a gap that holds several doors, as a wardrobe's front does, or a door between windows. */
function* splitCompoundGap(gap, edges) {
  const { maxWidth, minDoorShare } =
    gap.lineCount > 0 ? LINED_COMPOUND : BLANK_COMPOUND;
  const isCandidate =
    ['axial', 'sideways'].includes(gap.kind) &&
    !hasDoorSymbol(gap) &&
    (gap.lineCount > 0 || gap.isSourceFree) &&
    gap.length >= MIN_COMPOUND_WIDTH &&
    gap.length <= maxWidth;
  if (!isCandidate) {
    return gap;
  }
  const doors = (yield* findInlineDoors(gap, edges)).filter(
    door => gap.lineCount < 2 || door.swing.hasArc,
  );
  const isGlazed = gap.lineCount > 0 && gap.score >= MIN_OPENING_SCORE;
  if (
    doors.length === 0 ||
    (!isGlazed && sumBy(doors, getLength) < minDoorShare * gap.length)
  ) {
    return gap;
  }
  const panes = subtractIntervals(
    { from: 0, to: gap.length },
    doors.map(door => projectBand(gap, door)),
  )
    .filter(({ from, to }) => isGlazed && to - from >= MIN_PANE_WIDTH)
    .map(({ from, to }) => sliceBand(gap, from, to));
  const { swing } = maxBy(doors, door => door.swing.score);
  return addScore({
    ...gap,
    swing,
    parts: [...doors.map(door => ({ ...door, lineCount: 0 })), ...panes],
  });
}

/** In a plan whose doors have arcs, a slanted line without one is seldom a door. */
const applyArcConvention = gaps => {
  const doors = gaps.filter(
    gap => gap.jambScore >= CLEAR_JAMB_SCORE && hasDoorSymbol(gap),
  );
  const hasArcConvention =
    doors.filter(({ swing }) => swing.hasArc).length >
    MIN_ARC_CONVENTION_SHARE * doors.length;
  return gaps.map(gap =>
    hasArcConvention && !gap.swing.hasArc && gap.swing.leafCount === 1
      ? discountSwing(gap, UNCONVENTIONAL_FACTOR)
      : gap,
  );
};

/** Returns the gaps with their `lineCount`, `isDashed`, `swing`, `jambScore` and `score`, best first. */
export function* scoreGaps(gaps, plan) {
  const scored = [];
  for (const gap of gaps) {
    scored.push(yield* splitCompoundGap(measureGap(gap, plan), plan.edges));
    yield;
  }
  return applyArcConvention(scored).sort((a, b) => b.score - a.score);
}
