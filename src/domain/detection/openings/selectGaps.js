/** Decides which gaps a wall runs through, and which of those are openings. */
import { areTouching, createBand, sliceBand } from '../band.js';
import { getSideAreas, isExternal, mapRegions } from '../regions.js';
import { removeDoorLeaves } from './doorLeaves.js';
import {
  CLEAR_JAMB_SCORE,
  discountSwing,
  FACING_JAMB_SCORE,
  MAX_COLUMN_WIDTH,
  MIN_OPENING_SCORE,
  scoreGaps,
} from './scoreGaps.js';
import { hasDoorSymbol, reusesSymbol } from './swing.js';

// Gaps up to these widths are breaks in the tracing: from any free end, between aligned pieces, from a long piece.
const MAX_BREAK_WIDTH = 0.12;
const MAX_ALIGNED_BREAK_WIDTH = 0.28;
const MAX_IMPASSABLE_WIDTH = 0.45;
const MIN_LONG_PIECE_LENGTH = 1;

const DOORWAY_WIDTH_RANGE = { min: 0.55, max: 1.3 };
const END_SHARE = 0.2;
const OVERLAP_MARGIN = 0.05;

const MIN_ENCLOSING_SCORE = 0.55;
const MIN_ENCLOSING_SCORE_BETWEEN_CORNERS = 0.8;
const MIN_ENCLOSED_AREA = 4;

/** Openings may meet at a corner, so only their middles count. */
const doOverlap = (first, second) => {
  const getMiddle = gap =>
    sliceBand(gap, END_SHARE * gap.length, (1 - END_SHARE) * gap.length);
  return (
    areTouching(first, second, OVERLAP_MARGIN) &&
    areTouching(getMiddle(first), getMiddle(second), OVERLAP_MARGIN)
  );
};

/** Returns the candidates, in order, that overlap neither an accepted gap nor an earlier candidate. */
function* removeOverlaps(candidates, accepted) {
  const taken = [...accepted];
  for (const gap of candidates) {
    if (!taken.some(other => doOverlap(gap, other))) {
      taken.push(gap);
    }
    yield;
  }
  return taken.slice(accepted.length);
}

/** Accepts gaps from the best down. A door symbol counts for the first gap that claims it. */
function* selectBySymbol(scored) {
  const accepted = [];
  for (const candidate of scored.filter(
    ({ score }) => score >= MIN_OPENING_SCORE,
  )) {
    const gap = accepted.some(door => reusesSymbol(candidate, door))
      ? discountSwing(candidate, 0)
      : candidate;
    if (gap.score >= MIN_OPENING_SCORE) {
      accepted.push(...(yield* removeOverlaps([gap], accepted)));
    }
  }
  return accepted;
}

/** In a plan that draws few door symbols, a blank gap between two facing jambs is a doorway. */
function* selectBlankDoorways(candidates, accepted) {
  const doorways = yield* removeOverlaps(
    candidates.filter(
      ({ length, jambScore }) =>
        length >= DOORWAY_WIDTH_RANGE.min &&
        length <= DOORWAY_WIDTH_RANGE.max &&
        jambScore >= FACING_JAMB_SCORE,
    ),
    accepted,
  );
  return doorways.length > accepted.filter(hasDoorSymbol).length
    ? doorways
    : [];
}

/** Indoors, lines between doubtful jambs are the edges of worktops and stairs, not windows. */
function* removeIndoorLines(gaps, masonry, darkness) {
  const regions = yield* mapRegions([...masonry, ...gaps], darkness);
  return gaps.filter(
    gap =>
      gap.jambScore >=
        (gap.lineCount === 1 ? FACING_JAMB_SCORE : CLEAR_JAMB_SCORE) ||
      gap.length <= MAX_COLUMN_WIDTH ||
      hasDoorSymbol(gap) ||
      gap.isDashed ||
      isExternal(regions, gap),
  );
}

/** Returns the doubtful gaps without which a room would be open to the outside. */
function* selectEnclosingGaps(candidates, accepted, masonry, darkness) {
  const doubtful = yield* removeOverlaps(
    candidates.filter(
      gap =>
        gap.score >=
        (gap.isSourceFree || gap.isTargetFree
          ? MIN_ENCLOSING_SCORE
          : MIN_ENCLOSING_SCORE_BETWEEN_CORNERS),
    ),
    accepted,
  );
  const open = yield* mapRegions([...masonry, ...accepted], darkness);
  const closed = yield* mapRegions(
    [...masonry, ...accepted, ...doubtful],
    darkness,
  );
  return doubtful.filter(gap => {
    const enclosedArea = Math.min(...getSideAreas(closed, gap));
    return (
      Math.min(...getSideAreas(open, gap)) === Infinity &&
      isExternal(closed, gap) &&
      enclosedArea >= MIN_ENCLOSED_AREA &&
      enclosedArea < Infinity
    );
  });
}

const isBreak = ({ isSourceFree, isAligned, length }) =>
  isSourceFree &&
  length <= (isAligned ? MAX_ALIGNED_BREAK_WIDTH : MAX_BREAK_WIDTH);

const isImpassable = ({ isSourceFree, length, source }) =>
  isSourceFree &&
  length <= MAX_IMPASSABLE_WIDTH &&
  source.length >= MIN_LONG_PIECE_LENGTH;

/** In an outlined plan, lines between doubtful jambs may be the wall itself. Its windows are looked for later. */
const isMasonry = (gap, style) =>
  (gap.kind === 'corner' && gap.length <= MAX_COLUMN_WIDTH) ||
  (style === 'outlined' &&
    !hasDoorSymbol(gap) &&
    !gap.isDashed &&
    gap.lineCount > 0 &&
    (gap.jambScore < FACING_JAMB_SCORE || gap.length < MAX_IMPASSABLE_WIDTH));

const createBridge = ({ start, end, thickness }, gaps) => ({
  ...createBand(start, end, thickness),
  isBridge: true,
  gaps,
});

/** Returns the `pieces` that are walls, and the `bridges` between them. A bridge's `gaps` are its openings. */
export function* selectGaps(candidates, plan) {
  const scored = yield* scoreGaps(
    candidates.filter(({ length }) => length > MAX_ALIGNED_BREAK_WIDTH),
    plan,
  );
  const marked = yield* selectBySymbol(scored);
  const pieces = yield* removeDoorLeaves(plan.pieces, marked);
  const leaves = plan.pieces.filter(piece => !pieces.includes(piece));
  const isBetweenWalls = ({ source, target }) =>
    !leaves.includes(source) && !leaves.includes(target);
  const remaining = scored.filter(isBetweenWalls);

  const breaks = [
    ...candidates.filter(isBreak),
    ...(yield* removeOverlaps(
      candidates.filter(isImpassable).filter(isBetweenWalls),
      marked,
    )),
  ];
  const masonry = [...pieces, ...breaks];
  const doorways = yield* selectBlankDoorways(remaining, marked);
  const accepted = yield* removeIndoorLines(
    [...marked, ...doorways],
    masonry,
    plan.darkness,
  );
  const enclosing = yield* selectEnclosingGaps(
    remaining,
    accepted,
    masonry,
    plan.darkness,
  );
  const bridges = [
    ...[...accepted, ...enclosing].map(gap =>
      createBridge(gap, gap.parts ?? (isMasonry(gap, plan.style) ? [] : [gap])),
    ),
    ...breaks.map(gap => createBridge(gap, [])),
  ];
  return { pieces, bridges };
}
