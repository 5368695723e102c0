/** Turns detected bands into walls and openings that pass the document's rules. */
import { maxBy } from '../geometry/collections.js';
import { dot } from '../geometry/point.js';
import { createOpening } from '../project/entities.js';
import { subtractIntervals } from '../geometry/intervals.js';
import { createSpanBand, projectBand } from './band.js';
import { buildWallLevel, roundToCentimetres } from './wallEntities.js';

const MIN_OPENING_WIDTH = 0.3;

/** Returns the longest part of a gap that is clear in the building's `wall`, or undefined. */
const findClearSpan = (gap, wall, placedGaps) => {
  const { from, to } = projectBand(wall, gap);
  const neighbors = placedGaps.filter(
    ({ wallId }) => wallId === wall.id || wall.inlineWallIds.includes(wallId),
  );
  const spans = subtractIntervals(
    { from: Math.max(from, wall.clearStart), to: Math.min(to, wall.clearEnd) },
    [
      ...wall.junctions,
      ...neighbors.map(neighbor => projectBand(wall, neighbor)),
    ],
  );
  return maxBy(spans, span => span.to - span.from);
};

const toOpeningEntity = (gap, wall, { from, to }) => {
  const isReversed = dot(wall.direction, gap.direction) < 0;
  const { hinge, swingSide } = gap.swing;
  return createOpening({
    wallId: wall.id,
    type: gap.type,
    offset: from,
    width: roundToCentimetres(to - from, Math.floor),
    hinge: (hinge === 'start') === isReversed ? 'end' : 'start',
    swingSide: isReversed ? -swingSide : swingSide,
  });
};

export function* createEntities(bands) {
  const level = yield* buildWallLevel(bands);
  const { walls } = level.source;
  const openings = [];
  const placedGaps = [];
  for (const [index, { gaps }] of bands.entries()) {
    const wall = level.wallsById.get(walls[index].id);
    for (const gap of gaps) {
      const span = findClearSpan(gap, wall, placedGaps);
      if (span && span.to - span.from >= MIN_OPENING_WIDTH) {
        openings.push(toOpeningEntity(gap, wall, span));
        placedGaps.push({ ...createSpanBand(wall, span), wallId: wall.id });
      }
    }
    yield;
  }
  return { walls, openings };
}
