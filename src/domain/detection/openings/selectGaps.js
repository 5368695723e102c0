import { areTouching, sliceBand } from '../band.js';
import { findPeaks, measureProfile } from '../profile.js';
import { findSwing } from './swing.js';

const MAX_CRACK = 0.28;
const LINE_PROMINENCE = 18;
const LINE_MARGIN = 0.07;
const LINE_SHARE = 0.25;
const MIN_DOOR = 0.45;

const scoreGap = gap => {
  const {
    swing,
    lines,
    kind,
    isSourceFree,
    isTargetFree,
    isAligned,
    isMatched,
    length,
  } = gap;
  const jambs =
    kind === 'axial'
      ? 0.5 +
        isSourceFree +
        isTargetFree * 0.75 +
        (isAligned && isMatched) * 0.75
      : kind === 'sideways'
        ? isTargetFree * 0.5
        : (isSourceFree && isTargetFree) * 0.5 - 0.3;
  const door =
    length >= MIN_DOOR
      ? swing.score + 0.2 * jambs - (swing.leafCount > 1 ? 0.03 : 0)
      : 0;
  const window =
    kind === 'oblique'
      ? 0
      : [0, 0.56, 0.8, 0.92][Math.min(3, lines.length)] + 0.2 * jambs;
  const plain = length <= 1.3 ? 0.42 + 0.2 * jambs : 0;
  return Math.max(door, window, plain);
};

export function* selectGaps(candidates, ink) {
  const scored = [];
  const cracks = [];
  for (const gap of candidates) {
    if (gap.length <= MAX_CRACK) {
      if (
        gap.kind === 'axial' &&
        gap.isSourceFree &&
        (gap.length < 0.12 || gap.isAligned)
      )
        cracks.push({ ...gap, isCrack: true });
      continue;
    }
    const lines = findPeaks(
      measureProfile(ink.darkness, gap, LINE_MARGIN, LINE_SHARE),
      LINE_PROMINENCE,
    );
    const measured = { ...gap, lines, swing: findSwing(ink.edges, gap) };
    scored.push({ ...measured, score: scoreGap(measured) });
    yield;
  }
  const accepted = [];
  const getMiddle = gap => sliceBand(gap, 0.2 * gap.length, 0.8 * gap.length);
  for (const gap of scored.sort((a, b) => b.score - a.score)) {
    if (
      gap.score >= 1 &&
      !accepted.some(other =>
        areTouching(getMiddle(gap), getMiddle(other), 0.05),
      )
    ) {
      accepted.push(gap);
    }
  }
  return [...accepted, ...cracks];
}
