/** Decides which gaps are openings. */
import { maxBy } from '../../geometry/collections.js';
import { getDistance } from '../../geometry/point.js';
import { getAxisOffset, getLateralOffset } from '../../geometry/segment.js';
import { areTouching, containsPoint, reverseBand, sliceBand } from '../band.js';
import { findPeaks, measureProfile } from '../profile.js';
import { getSideRegions, mapRegions, OUTSIDE } from '../regions.js';
import { findSwing } from './swing.js';

const MAX_CRACK = 0.28;
const LINE_PROMINENCE = 18;
const LINE_MARGIN = 0.07;
const LINE_SHARE = 0.25;
const MIN_INNER_JAMBS = 0.5;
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

const scoreGap = gap => {
  const { swing, lines, kind, length } = gap;
  const door = length >= MIN_DOOR ? swing.score : 0;
  const window =
    kind === 'oblique' ? 0 : [0, 0.56, 0.8, 0.87][Math.min(3, lines.length)];
  return scoreJambs(gap) + Math.max(door, window);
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

/** A built-in wardrobe has a row of double doors with no masonry between them. */
const findDoorRow = (edges, gap) => {
  for (const count of [2, 3]) {
    const width = gap.length / count;
    const doors = [];
    for (
      let index = 0;
      index < count && width >= 0.7 && width <= 1.6;
      index++
    ) {
      const door = sliceBand(gap, index * width, (index + 1) * width);
      const swing = findSwing(edges, door);
      if (swing.score < 0.75) break;
      doors.push({ ...door, swing });
    }
    if (
      doors.length === count &&
      doors.some(door => door.swing.leafCount === 2)
    )
      return doors;
  }
  return null;
};

function* scoreGaps(candidates, ink) {
  const scored = [];
  for (const gap of candidates) {
    const measured = {
      ...gap,
      lines: findLinesInGap(ink.darkness, gap),
      swing: findSwing(ink.edges, gap),
    };
    const parts =
      measured.lines.length <= 1 &&
      measured.swing.score < 0.75 &&
      findDoorRow(ink.edges, measured);
    if (parts) {
      measured.parts = parts;
      measured.swing = maxBy(parts, part => part.swing.score).swing;
    }
    scored.push({ ...measured, score: scoreGap(measured) });
    yield;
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
    0.55 * Math.max(first.radius, second.radius);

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

export function* selectGaps(candidates, pieces, ink) {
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
      scoreJambs(gap) + gap.swing.score < 1 &&
      !getSideRegions(regions, gap).includes(OUTSIDE)
    )
      accepted.splice(accepted.indexOf(gap), 1);
  }
  const doubtful = scored.filter(
    gap =>
      gap.score >= MIN_ENCLOSING_SCORE + (gap.isSourceFree ? 0 : 0.25) &&
      isAvailable(gap),
  );
  accepted.push(
    ...(yield* findEnclosingGaps(
      doubtful,
      [...pieces, ...accepted, ...cracks],
      ink.darkness,
    )),
  );
  return {
    gaps: [...accepted.flatMap(gap => gap.parts ?? gap), ...cracks],
    pieces: pieces.filter(piece => !leaves.has(piece)),
  };
}
