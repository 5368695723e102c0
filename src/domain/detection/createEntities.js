/** Turns detected bands into walls and openings that pass the document's rules. */
import {
  WALL_LENGTH_RANGE,
  WALL_THICKNESS_RANGE,
} from '../../constants/limits.js';
import { getBuilding } from '../building/index.js';
import { maxBy } from '../geometry/collections.js';
import { dot } from '../geometry/point.js';
import { clamp } from '../geometry/segment.js';
import { createLevel, createOpening, createWall } from '../project/entities.js';
import { projectBand, sliceBand } from './band.js';

const MIN_OPENING_WIDTH = 0.3;

export const toWallEntity = ({ start, end, thickness }) =>
  createWall({
    x1: start[0],
    y1: start[1],
    x2: end[0],
    y2: end[1],
    thickness: clamp(
      Math.round(thickness * 100) / 100,
      WALL_THICKNESS_RANGE.min,
      WALL_THICKNESS_RANGE.max,
    ),
  });

export const buildLevel = walls =>
  getBuilding({ levels: [createLevel({ walls })] }).levels[0];

/** Returns the longest part of `span` that no obstacle covers. */
const findClearSpan = (span, obstacles) => {
  const starts = [
    span.from,
    ...obstacles.map(({ to }) => to).filter(to => to > span.from),
  ];
  const parts = starts.map(from => ({
    from,
    to: Math.min(
      span.to,
      ...obstacles
        .filter(obstacle => obstacle.to > from)
        .map(obstacle => obstacle.from),
    ),
  }));
  return maxBy(parts, ({ from, to }) => to - from);
};

/** Returns the opening for a gap, cut back to where it fits in the building's `wall`. */
const fitOpening = (gap, wall, placedGaps) => {
  const { from, to } = findClearSpan(projectBand(wall, gap), [
    { from: -Infinity, to: wall.clearStart },
    { from: wall.clearEnd, to: Infinity },
    ...wall.junctions,
    ...placedGaps
      .filter(
        ({ wallId }) =>
          wallId === wall.id || wall.inlineWallIds.includes(wallId),
      )
      .map(placed => projectBand(wall, placed)),
  ]);
  const isReversed = dot(wall.direction, gap.direction) < 0;
  const { hinge, swingSide } = gap.swing;
  return createOpening({
    wallId: wall.id,
    type: gap.type,
    offset: from,
    width: Math.floor((to - from) * 100) / 100,
    hinge: (hinge === 'start') === isReversed ? 'end' : 'start',
    swingSide: isReversed ? -swingSide : swingSide,
  });
};

export function* createEntities(bands) {
  const longBands = bands.filter(
    ({ length }) => length >= WALL_LENGTH_RANGE.min,
  );
  const walls = longBands.map(toWallEntity);
  const level = buildLevel(walls);
  yield;
  const openings = [];
  const placedGaps = [];
  longBands.forEach(({ gaps }, index) => {
    const wall = level.wallsById.get(walls[index].id);
    for (const gap of gaps) {
      const opening = fitOpening(gap, wall, placedGaps);
      if (opening.width >= MIN_OPENING_WIDTH) {
        openings.push(opening);
        placedGaps.push({
          ...sliceBand(wall, opening.offset, opening.offset + opening.width),
          wallId: wall.id,
        });
      }
    }
  });
  return { walls, openings };
}
