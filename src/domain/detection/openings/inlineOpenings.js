/** Finds the openings that were traced as wall: filling an outline also fills its windows and drawn thresholds. */
import { mapInSlices } from '../../../utils/slices.js';
import {
  areParallel,
  createSpanBand,
  findCrossing,
  projectBand,
} from '../band.js';
import { isExternal, mapRegions } from '../regions.js';
import { haveSameThickness } from '../walls/selectPieces.js';
import { countGapLines } from './gapLines.js';
import { doSpansOverlap, findInlineDoors } from './inlineDoors.js';
import { findInlineWindows, measureStations } from './inlineWindows.js';
import { findSwing, reusesSymbol } from './swing.js';

const MIN_DOOR_SCORE = 0.88;
const MIN_WALL_LENGTH = 0.9;
const MIN_WALL_THICKNESS = 0.1;
const OBSTACLE_MARGIN = 0.03;
// A wall that faces a courtyard or a neighbour's plan is not external on the region map.
const MIN_FACADE_THICKNESS = 0.28;
const MIN_FACADE_LENGTH = 2.5;

function* addDoors(wall, knownGaps, { darkness, edges }) {
  const doors = (yield* findInlineDoors(wall, edges))
    .filter(door => door.swing.score >= MIN_DOOR_SCORE && door.swing.hasArc)
    .filter(
      door =>
        !wall.gaps.some(gap =>
          doSpansOverlap(projectBand(wall, gap), projectBand(wall, door)),
        ),
    )
    .filter(door => !knownGaps.some(gap => reusesSymbol(door, gap)))
    .map(door => ({ ...door, lineCount: countGapLines(darkness, door) }));
  return { ...wall, gaps: [...wall.gaps, ...doors] };
}

/** Returns the stations of the wall that are clear of its openings and of the walls that meet it. */
function* measureClearStations(wall, walls, darkness) {
  if (wall.length < MIN_WALL_LENGTH || wall.thickness < MIN_WALL_THICKNESS) {
    return [];
  }
  const obstacles = [
    ...wall.gaps.map(gap => projectBand(wall, gap)),
    ...walls
      .filter(
        other => other.length >= MIN_WALL_LENGTH && !areParallel(wall, other),
      )
      .map(other => findCrossing(wall, other))
      .filter(Boolean),
  ];
  return (yield* measureStations(darkness, wall)).filter(
    ({ along }) =>
      !obstacles.some(
        ({ from, to }) =>
          along > from - OBSTACLE_MARGIN && along < to + OBSTACLE_MARGIN,
      ),
  );
}

const isWindow = (gap, wall, regions) =>
  gap.lineCount >= 2 &&
  (isExternal(regions, gap) ||
    (wall.length >= MIN_FACADE_LENGTH &&
      (wall.thickness >= MIN_FACADE_THICKNESS || gap.lineCount > 2)));

export function* findInlineOpenings(assembled, plan) {
  const { darkness, edges, style } = plan;
  const walls = [...assembled];
  for (let index = 0; style === 'outlined' && index < walls.length; index++) {
    walls[index] = yield* addDoors(
      walls[index],
      walls.flatMap(({ gaps }) => gaps),
      plan,
    );
  }

  const stationsByWall = new Map();
  for (const wall of walls) {
    stationsByWall.set(
      wall,
      yield* measureClearStations(wall, walls, darkness),
    );
  }
  const regions = yield* mapRegions(walls, darkness);
  const completed = [];
  for (const wall of walls) {
    const similarStations = walls
      .filter(other => haveSameThickness(wall.thickness, other.thickness))
      .flatMap(other => stationsByWall.get(other));
    const gaps = yield* mapInSlices(
      yield* findInlineWindows(stationsByWall.get(wall), similarStations),
      span => {
        const gap = createSpanBand(wall, span);
        return {
          ...gap,
          swing: findSwing(edges, gap),
          lineCount: countGapLines(darkness, gap),
        };
      },
    );
    completed.push({
      ...wall,
      gaps: [...wall.gaps, ...gaps.filter(gap => isWindow(gap, wall, regions))],
    });
    yield;
  }
  return completed;
}
