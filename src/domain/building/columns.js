/** Indicative column positions: a pricing allowance, not a structural design. */
import {
  createBoundsSearch,
  doBoundsOverlap,
  getBounds,
} from '../geometry/bounds.js';
import { maxBy } from '../geometry/collections.js';
import { cross, isSamePoint, TOLERANCE } from '../geometry/point.js';
import { isPointInRegions } from '../geometry/region.js';
import {
  getAxisOffset,
  getAxisPoint,
  getSegmentDistance,
} from '../geometry/segment.js';
import { memoizeByObject } from './memoize.js';
import { getWallDistance } from './getWallDistance.js';
import { listSolidWalls } from './walls.js';

export const DEFAULT_COLUMN_SPACING = 4.5;

// Junctions closer than this share one column.
const MIN_COLUMN_DISTANCE = 0.3;
const MAX_RUN_SINE = 0.02;

/** Groups `walls` into straight runs, so that splitting a wall adds no column. */
const groupIntoRuns = (walls, wallsById) => {
  const remainingWalls = new Set(walls);
  const runs = [];
  walls.forEach(firstWall => {
    if (!remainingWalls.delete(firstWall)) {
      return;
    }
    const run = [firstWall];
    for (let index = 0; index < run.length; index++) {
      run[index].inlineWallIds.forEach(id => {
        const wall = wallsById.get(id);
        if (
          Math.abs(cross(wall.direction, firstWall.direction)) < MAX_RUN_SINE &&
          remainingWalls.delete(wall)
        ) {
          run.push(wall);
        }
      });
    }
    runs.push(run);
  });
  return runs;
};

const placeRunColumns = (run, maxSpacing) => {
  const [axis] = run;
  const endOffsets = run
    .flatMap(wall => [wall.startJoin, wall.endJoin])
    .map(({ point }) => getAxisOffset(axis, point));
  const junctionOffsets = run.flatMap(wall =>
    wall.junctions
      .filter(junction => !junction.isOpen)
      .map(junction =>
        getAxisOffset(axis, getAxisPoint(wall, junction.offset)),
      ),
  );
  const fixedOffsets = [
    Math.min(...endOffsets),
    ...junctionOffsets,
    Math.max(...endOffsets),
  ].sort((a, b) => a - b);
  return fixedOffsets
    .flatMap((offset, index) => {
      const gap = (fixedOffsets[index + 1] ?? offset) - offset;
      const bayCount = Math.max(1, Math.ceil((gap - TOLERANCE) / maxSpacing));
      return Array.from({ length: bayCount }, (_, bayIndex) =>
        getAxisPoint(axis, offset + (gap * bayIndex) / bayCount),
      );
    })
    .map(point => {
      const wall = maxBy(run, candidate => -getWallDistance(point, candidate));
      return {
        point,
        wallId: wall.id,
        direction: wall.direction,
        isPost: wall.isOpen,
      };
    });
};

const removeDuplicates = columns => {
  const entries = columns.map(column => ({
    column,
    bounds: getBounds([column.point]),
  }));
  const searchEntries = createBoundsSearch(entries);
  const keptColumns = new Set();
  entries.forEach(({ column, bounds }) => {
    if (
      !searchEntries(bounds, MIN_COLUMN_DISTANCE).some(
        other =>
          keptColumns.has(other.column) &&
          isSamePoint(
            other.column.point,
            column.point,
            MIN_COLUMN_DISTANCE - TOLERANCE,
          ),
      )
    ) {
      keptColumns.add(column);
    }
  });
  return Array.from(keptColumns);
};

/** Returns the edges of verandas and balconies that have no wall and no floor beyond them. Normals point outwards. */
export const getOpenEdges = memoizeByObject(level =>
  [
    ...level.outsideEdges,
    ...level.courtyards.flatMap(courtyard => courtyard.edges),
  ].filter(
    edge =>
      edge.isOpen &&
      isPointInRegions(
        getAxisPoint(edge, edge.length / 2, -10 * TOLERANCE),
        level.footprint.regions,
      ),
  ),
);

const placeColumns = (level, walls, maxSpacing) =>
  groupIntoRuns(walls, level.wallsById).flatMap(run =>
    placeRunColumns(run, maxSpacing),
  );

const isBesideWall = (point, walls) => {
  const bounds = getBounds([point]);
  return walls.some(
    wall =>
      doBoundsOverlap(wall.bounds, bounds, 2 * wall.thickness) &&
      getWallDistance(point, wall) <= wall.thickness,
  );
};

/** Returns the columns that stand along open edges, clear of every wall. */
export const getPosts = (level, maxSpacing = DEFAULT_COLUMN_SPACING) => {
  const solidWalls = listSolidWalls(level);
  const openEdges = getOpenEdges(level);
  const needsPost = ({ point }) =>
    openEdges.some(
      ({ start, end }) => getSegmentDistance(point, start, end) <= TOLERANCE,
    ) && !isBesideWall(point, solidWalls);
  const openWalls = openEdges.map(edge => level.wallsById.get(edge.wallId));
  return removeDuplicates(
    placeColumns(level, openWalls, maxSpacing).filter(needsPost),
  );
};

/**
 * Returns a column at each corner, junction and free end, and enough more to
 * keep every gap within `maxSpacing`. Those along open edges have `isPost`.
 */
export const getColumns = (level, maxSpacing = DEFAULT_COLUMN_SPACING) =>
  removeDuplicates([
    ...placeColumns(level, listSolidWalls(level), maxSpacing),
    ...getPosts(level, maxSpacing),
  ]);
