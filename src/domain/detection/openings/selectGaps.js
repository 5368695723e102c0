/** Decides which gaps are openings. */
import { maxBy, sumBy } from '../../geometry/collections.js';
import { getDistance } from '../../geometry/point.js';
import { getAxisOffset, getLateralOffset } from '../../geometry/segment.js';
import {
  areTouching,
  containsPoint,
  projectBand,
  reverseBand,
  sliceBand,
} from '../band.js';
import { findPeaks, measureProfile } from '../profile.js';
import { getSideRegions, mapRegions, OUTSIDE } from '../regions.js';
import { findInlineDoors } from './inlineDoors.js';
import { findSwing } from './swing.js';

const MAX_CRACK = 0.28;
const LINE_PROMINENCE = 18;
const LINE_MARGIN = 0.07;
const LINE_SHARE = 0.25;
const MIN_INNER_JAMBS = 0.41;
const MAX_CORNER_CRACK = 0.55;
const MAX_SLIT = 0.45;
const MIN_SLIT_SOURCE = 1;
const SHARE_LINED = 0.45;
const SHARE_BLANK = 0.7;
const THRESHOLD_BONUS = 0.11;
const ARC_CONVENTION = 0.75;
const OPEN_JAMBS = 0.55;
const MIN_DOOR = 0.45;
const MIN_ENCLOSING_SCORE = 0.55;

const scoreJambs = ({
  kind,
  isSourceFree,
  isTargetFree,
  isAligned,
  isMatched,
  source,
}) => {
  if (kind === 'oblique') return isSourceFree && isTargetFree ? 0.06 : -0.04;
  if (kind === 'sideways') return 0.11 + 0.04 * isTargetFree;
  return (
    0.12 +
    0.18 * isSourceFree +
    0.15 * isTargetFree +
    0.15 * (isAligned && isMatched) -
    0.05 * Boolean(source.isMinor)
  );
};

const isGlazed = ({ length, lines }) =>
  length <= MAX_CORNER_CRACK || lines.length >= 2;

const scoreGap = gap => {
  const { swing, lines, kind, length } = gap;
  if (kind === 'corner')
    return isGlazed(gap) && isGlazed(gap.otherLeg) ? 1.04 : 0;
  const door =
    length >= MIN_DOOR && swing.score > 0
      ? swing.score + (lines.length > 0 ? THRESHOLD_BONUS : 0)
      : 0;
  const window =
    kind === 'oblique' ? 0 : [0, 0.56, 0.8, 0.87][Math.min(3, lines.length)];
  return (
    scoreJambs(gap) -
    (!gap.isMatched && gap.thickness > 0.3 && gap.lines.length === 0
      ? gap.thickness - 0.3
      : 0) +
    Math.max(door, window, gap.isDashed ? 0.6 : 0)
  );
};

export const findLinesInGap = (darkness, gap) =>
  findPeaks(
    measureProfile(
      darkness,
      gap,
      LINE_MARGIN *
        (gap.isAligned && gap.isSourceFree && gap.isTargetFree ? 2 : 1),
      LINE_SHARE,
    ),
    LINE_PROMINENCE,
  );

/** Returns the doors and windows that share one gap, as in a wardrobe front or a glazed wall, or null. */
function* splitGap(gap, edges) {
  const doors = (yield* findInlineDoors(gap, edges, 0.75)).filter(
    door => door.length >= 0.55 && (gap.lines.length < 2 || door.swing.hasArc),
  );
  const doorShare = sumBy(doors, door => door.length) / gap.length;
  const isWindow = gap.lines.length > 0 && scoreGap(gap) >= 1;
  if (
    doors.length === 0 ||
    (!isWindow &&
      doorShare < (gap.lines.length > 0 ? SHARE_LINED : SHARE_BLANK))
  )
    return null;
  const spans = doors
    .map(door => projectBand(gap, door))
    .sort((a, b) => a.from - b.from);
  const panes = [0, ...spans.map(({ to }) => to)]
    .map((from, index) => ({ from, to: spans[index]?.from ?? gap.length }))
    .filter(({ from, to }) => isWindow && to - from >= 0.5)
    .map(({ from, to }) => sliceBand(gap, from, to));
  return [...doors.map(door => ({ ...gap, ...door })), ...panes];
}

function* scoreGaps(candidates, ink) {
  const scored = [];
  for (const gap of candidates) {
    const measured = {
      ...gap,
      lines: findLinesInGap(ink.darkness, gap),
      swing: findSwing(ink.edges, gap),
    };
    measured.isDashed =
      gap.kind === 'axial' &&
      gap.isTargetFree &&
      gap.length <= 2 &&
      measured.lines.length < 2 &&
      findPeaks(
        measureProfile(ink.darkness, gap, LINE_MARGIN, 0.6),
        LINE_PROMINENCE,
      ).length >= (gap.thickness < 0.08 ? 1 : 2);
    if (gap.otherLeg)
      measured.otherLeg = {
        ...gap.otherLeg,
        lines: findLinesInGap(ink.darkness, gap.otherLeg),
      };
    const parts =
      measured.swing.score < 0.75 &&
      gap.length >= 0.8 &&
      gap.length <=
        (measured.lines.length > 0 ? 4.5 : gap.isSourceFree ? 2 : 0) &&
      (gap.kind === 'axial' || gap.kind === 'sideways') &&
      (yield* splitGap(measured, ink.edges));
    if (parts) {
      measured.parts = parts;
      measured.swing = maxBy(parts, part => part.swing.score).swing;
    }
    scored.push({ ...measured, score: scoreGap(measured) });
    yield;
  }
  const sure = scored.filter(
    gap => scoreJambs(gap) >= 0.4 && gap.swing.score >= 0.75,
  );
  if (
    sure.filter(gap => gap.swing.hasArc).length >
    ARC_CONVENTION * sure.length
  ) {
    for (const gap of scored.filter(
      ({ swing }) => !swing.hasArc && swing.leafCount === 1,
    )) {
      gap.swing = { ...gap.swing, score: 0.7 * gap.swing.score };
      gap.score = scoreGap(gap);
    }
  }
  return scored.sort((a, b) => b.score - a.score);
}

const getMiddle = gap => sliceBand(gap, 0.2 * gap.length, 0.8 * gap.length);

const doOverlap = (gap, other) =>
  areTouching(getMiddle(gap), getMiddle(other), 0.05);

export const shareSymbol = ({ swing: first }, { swing: second }) =>
  first.score > 0 &&
  second.score > 0.7 &&
  getDistance(first.centre, second.centre) <
    0.55 * Math.max(first.radius, second.radius) &&
  (!first.hasArc ||
    !second.hasArc ||
    first.leafCount !== second.leafCount ||
    getDistance(first.pivot, second.pivot) < 0.45);

/** A leaf drawn with a thick line is traced as a piece of wall. */
const isDoorLeaf = (piece, door, pieces) => {
  const { pivot, radius, score } = door.swing;
  if (
    score < 0.7 ||
    piece.thickness > 0.2 ||
    piece.length > 1.45 * radius ||
    piece.length < 0.6 * radius
  )
    return false;
  const leaf =
    getDistance(piece.start, pivot) < getDistance(piece.end, pivot)
      ? piece
      : reverseBand(piece);
  const tipOffset = getAxisOffset(door, leaf.end);
  return (
    getDistance(leaf.start, pivot) < 0.3 &&
    getLateralOffset(door, leaf.end) * door.swing.swingSide > 0.3 * radius &&
    tipOffset > -0.12 &&
    tipOffset < door.length + 0.12 &&
    !pieces.some(
      other =>
        other !== piece &&
        !other.isMinor &&
        containsPoint(other, leaf.end, 0.03),
    )
  );
};

/** Returns the doubtful gaps without which part of the house would be open to the outside. */
function* findEnclosingGaps(doubtful, bands, darkness) {
  const candidates = [];
  for (const gap of doubtful) {
    if (!candidates.some(other => doOverlap(gap, other))) candidates.push(gap);
  }
  const open = yield* mapRegions(bands, darkness);
  const closed = yield* mapRegions([...bands, ...candidates], darkness);
  return candidates.filter(gap => {
    const sides = getSideRegions(closed, gap);
    return (
      getSideRegions(open, gap).every(label => label === OUTSIDE) &&
      sides.includes(OUTSIDE) &&
      closed.areas[Math.max(...sides)] >= 4 &&
      Math.max(...sides) > 1
    );
  });
}

export function* selectGaps(candidates, pieces, ink, style) {
  const cracks = candidates
    .filter(
      gap =>
        gap.length <= MAX_CRACK &&
        gap.kind === 'axial' &&
        gap.isSourceFree &&
        (gap.length < 0.12 || gap.isAligned),
    )
    .map(gap => ({ ...gap, isCrack: true }));
  const scored = yield* scoreGaps(
    candidates.filter(gap => gap.length > MAX_CRACK),
    ink,
  );
  const accepted = [];
  const leaves = new Set();
  const isAvailable = gap =>
    !leaves.has(gap.source) &&
    !leaves.has(gap.target) &&
    !accepted.some(other => doOverlap(gap, other));
  for (const candidate of scored.filter(({ score }) => score >= 1)) {
    const gap = accepted.some(other => shareSymbol(candidate, other))
      ? { ...candidate, swing: { ...candidate.swing, score: 0 } }
      : candidate;
    if (scoreGap(gap) >= 1 && !accepted.some(other => doOverlap(gap, other))) {
      accepted.push(gap);
    }
    yield;
  }
  for (const door of accepted) {
    for (const piece of pieces) {
      if (
        isDoorLeaf(piece, door, pieces) &&
        !accepted.some(
          other =>
            other !== door &&
            [piece.start, piece.end].some(
              point =>
                getDistance(point, door.swing.pivot) > 0.4 &&
                containsPoint(other, point, 0.12),
            ),
        )
      )
        leaves.add(piece);
    }
  }
  cracks.push(
    ...candidates
      .filter(
        gap =>
          gap.kind === 'axial' &&
          gap.isSourceFree &&
          gap.length <= MAX_SLIT &&
          gap.source.length >= MIN_SLIT_SOURCE &&
          isAvailable(gap),
      )
      .map(gap => ({ ...gap, isCrack: true })),
  );
  const plain = scored.filter(
    gap => gap.length >= 0.55 && gap.length <= 1.3 && scoreJambs(gap) >= 0.55,
  );
  if (
    accepted.filter(gap => gap.swing.score > 0.75).length <
    plain.filter(isAvailable).length / 2
  ) {
    plain.forEach(gap => isAvailable(gap) && accepted.push(gap));
  }
  const regions = yield* mapRegions(
    [...pieces, ...accepted, ...cracks],
    ink.darkness,
  );
  for (const gap of [...accepted]) {
    if (
      scoreJambs(gap) < MIN_INNER_JAMBS &&
      gap.length > MAX_CORNER_CRACK &&
      gap.swing.score < 0.7 &&
      !getSideRegions(regions, gap).includes(OUTSIDE)
    )
      accepted.splice(accepted.indexOf(gap), 1);
  }
  const doubtful = scored.filter(
    gap =>
      gap.score >=
        MIN_ENCLOSING_SCORE +
          (gap.isSourceFree || gap.isTargetFree ? 0 : 0.25) && isAvailable(gap),
  );
  accepted.push(
    ...(yield* findEnclosingGaps(
      doubtful,
      [...pieces, ...accepted, ...cracks],
      ink.darkness,
    )),
  );
  return {
    gaps: [
      ...accepted.flatMap(
        gap =>
          gap.parts ?? {
            ...gap,
            isCrack:
              (gap.kind === 'corner' && gap.length <= MAX_CORNER_CRACK) ||
              (style === 'outlined' &&
                gap.swing.score < 0.7 &&
                gap.lines.length > 0 &&
                (scoreJambs(gap) < OPEN_JAMBS || gap.length < MAX_SLIT)),
          },
      ),
      ...cracks,
    ],
    pieces: pieces.filter(piece => !leaves.has(piece)),
  };
}
