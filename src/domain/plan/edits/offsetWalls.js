/** Moves walls sideways while every joint stays closed. */
import { getLevelPlan } from '../../building/index.js';
import { maxBy } from '../../geometry/collections.js';
import { addScaled, isSamePoint } from '../../geometry/point.js';
import {
  clamp,
  createAxis,
  getAxisOffset,
  getAxisPoint,
  intersectLines,
} from '../../geometry/segment.js';
import {
  findUncoveredSpans,
  getHalfThickness,
  getSine,
  getWallAxis,
  isParallel,
  listJoins,
} from '../wallGeometry.js';
import { bridgeGap, isLongEnough } from './addWalls.js';
import { removeWalls, setWallEnds } from './document.js';

const listJoinedWalls = (join, { wallsById }) =>
  join.wallIds.map(id => wallsById.get(id));

/**
 * The end of a moved wall slides along the wall that it meets. It returns the
 * new `point`, and the `gap` that may have opened behind it.
 */
const slideEnd = (wall, join, move) => {
  const joinedWalls = listJoinedWalls(join, move);
  const guide = maxBy(
    joinedWalls.filter(other => !isParallel(wall, other)),
    other => move.isMoved(other) + getSine(wall, other),
  );
  const point = guide
    ? intersectLines(move.getAxis(wall), move.getAxis(guide))
    : addScaled(join.point, wall.normal, move.distancesById.get(wall.id));
  const doesJointFollow = guide
    ? move.isMoved(guide) ||
      listJoins(guide).some(({ wallIds }) => wallIds.includes(wall.id))
    : joinedWalls.every(move.isMoved);
  return { point, gap: doesJointFollow ? null : [join.point, point] };
};

/**
 * The end of a wall that stays follows the moved wall that it meets. It
 * shortens no further than the last wall that it still holds, and any
 * lengthening is left as a `gap`, which another wall may already cover.
 */
const followEnd = (wall, join, move) => {
  const isStart = join === wall.startJoin;
  const movedWall = listJoinedWalls(join, move).find(
    other => move.isMoved(other) && !isParallel(wall, other),
  );
  if (!movedWall) {
    return { point: isStart ? wall.start : wall.end, gap: null };
  }
  const target = intersectLines(wall, move.getAxis(movedWall));
  const targetOffset = clamp(getAxisOffset(wall, target), 0, wall.length);
  const heldOffsets = wall.junctions
    .filter(({ wallId }) => !move.distancesById.has(wallId))
    .map(({ offset }) => clamp(offset, 0, wall.length));
  const getOutermost = isStart ? Math.min : Math.max;
  const point = getAxisPoint(wall, getOutermost(targetOffset, ...heldOffsets));
  return { point, gap: [point, target] };
};

const hasOpenings = (level, wall) =>
  level.openings.some(({ wallId }) => wallId === wall.id);

/** Removes the steps in a facade that the move has closed. */
const removeCollapsedWalls = (previousLevel, level) => {
  const collapsedWalls = level.walls.filter(
    (wall, index) =>
      wall !== previousLevel.walls[index] &&
      !isLongEnough(getWallAxis(wall)) &&
      !hasOpenings(level, wall),
  );
  return removeWalls(
    level,
    collapsedWalls.map(wall => wall.id),
  );
};

/** A wall that lands on another gives way to it, so that their rooms share one wall. */
const trimDoubledWall = (level, wallId) => {
  const wall = level.walls.find(({ id }) => id === wallId);
  if (!wall || hasOpenings(level, wall)) {
    return level;
  }
  const axis = getWallAxis(wall);
  const equalWalls = level.walls
    .filter(
      other =>
        other !== wall && getHalfThickness(other) === getHalfThickness(wall),
    )
    .map(other => ({ ...other, thickness: 0 }));
  const spans = findUncoveredSpans(equalWalls, axis, 0);
  if (spans.length === 0) {
    return removeWalls(level, [wallId]);
  }
  const ends = [spans[0].from, spans.at(-1).to].map(offset =>
    getAxisPoint(axis, offset),
  );
  return isLongEnough(createAxis(...ends))
    ? setWallEnds(level, new Map([[wallId, ends]]))
    : level;
};

/**
 * Moves each wall in the Map `distancesById` along its normal, with its
 * openings. Joined walls stretch, and a wall that leaves the line of its
 * neighbour is tied back to it with a new one.
 */
export const offsetWalls = (level, distancesById) => {
  if (Array.from(distancesById.values()).every(distance => distance === 0)) {
    return level;
  }
  const { walls, wallsById } = getLevelPlan(level);
  const move = {
    wallsById,
    distancesById,
    isMoved: wall => distancesById.has(wall.id),
    getAxis: ({ id, start, direction, normal }) => ({
      start: addScaled(start, normal, distancesById.get(id) ?? 0),
      direction,
    }),
  };
  const endsByWallId = new Map();
  const gaps = [];
  walls.forEach((wall, index) => {
    const placeEnd = move.isMoved(wall) ? slideEnd : followEnd;
    const ends = listJoins(wall).map(join => placeEnd(wall, join, move));
    endsByWallId.set(
      wall.id,
      ends.map(({ point }) => point),
    );
    ends
      .filter(({ gap }) => gap && !isSamePoint(...gap))
      .forEach(({ gap }) => gaps.push({ gap, fields: level.walls[index] }));
  });
  const bridgedLevel = gaps.reduce(
    (current, { gap, fields }) => bridgeGap(current, ...gap, fields),
    removeCollapsedWalls(level, setWallEnds(level, endsByWallId)),
  );
  return Array.from(distancesById.keys()).reduce(trimDoubledWall, bridgedLevel);
};
