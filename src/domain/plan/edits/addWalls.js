/** Adds walls along a line without doubling the walls that are already there. */
import { WALL_LENGTH_RANGE } from '../../../constants/limits.js';
import { MAX_JOIN_GAP } from '../../building/index.js';
import { isSamePoint, TOLERANCE } from '../../geometry/point.js';
import { createAxis, getAxisPoint } from '../../geometry/segment.js';
import { createWall } from '../../project/entities.js';
import {
  findUncoveredSpans,
  getHalfThickness,
  getWallAxis,
  isOnLine,
  roundMetres,
  toWallEnds,
} from '../wallGeometry.js';
import { addItems, setWallEnds } from './document.js';

const listGaps = (walls, start, end, fields) => {
  const axis = createAxis(start, end);
  return findUncoveredSpans(walls, axis, getHalfThickness(fields)).map(
    ({ from, to }) =>
      createAxis(getAxisPoint(axis, from), getAxisPoint(axis, to)),
  );
};

export const isLongEnough = axis =>
  roundMetres(axis.length) >= WALL_LENGTH_RANGE.min;

const createWallInGap = (gap, { thickness, height, material }) =>
  createWall({
    ...toWallEnds(gap.start, gap.end),
    thickness,
    height,
    material,
  });

const addWallInGap = (level, gap, fields) =>
  addItems(level, 'walls', [createWallInGap(gap, fields)]);

/** Lengthens a wall that ends in line with `gap` to cover it. Returns null if there is none. */
const extendWallOverGap = (level, gap) => {
  for (const [nearPoint, farPoint] of [
    [gap.start, gap.end],
    [gap.end, gap.start],
  ]) {
    for (const wall of level.walls) {
      const axis = getWallAxis(wall);
      const ends = [axis.start, axis.end];
      const endIndex = ends.findIndex(point => isSamePoint(point, nearPoint));
      if (endIndex >= 0 && isOnLine(farPoint, axis)) {
        ends[endIndex] = farPoint;
        return setWallEnds(level, new Map([[wall.id, ends]]));
      }
    }
  }
  return null;
};

/** Returns the parts of an open `wall` that `solidWall` leaves open. */
const trimOpenWall = (wall, solidWall) => {
  const { start, end, length } = getWallAxis(wall);
  const gaps = listGaps([solidWall], start, end, wall);
  return length - gaps[0]?.length < TOLERANCE
    ? wall
    : gaps.filter(isLongEnough).map(gap => createWallInGap(gap, wall));
};

const clearOpenWalls = (level, solidWall) => {
  const walls = level.walls.flatMap(wall =>
    wall.material === 'open' ? trimOpenWall(wall, solidWall) : wall,
  );
  return level.walls.every((wall, index) => wall === walls[index])
    ? level
    : { ...level, walls };
};

/** Builds a wall of `fields` wherever the line has none, or only an open side. A gap too short for a wall is closed by its neighbour. */
export const addWalls = (level, start, end, fields) => {
  const clearedLevel =
    fields.material === 'open'
      ? level
      : clearOpenWalls(level, { ...fields, ...toWallEnds(start, end) });
  return listGaps(clearedLevel.walls, start, end, fields).reduce(
    (current, gap) => {
      if (isLongEnough(gap)) {
        return addWallInGap(current, gap, fields);
      }
      const isClosedByJoin =
        gap.length <= getHalfThickness(fields) + MAX_JOIN_GAP;
      return isClosedByJoin
        ? current
        : (extendWallOverGap(current, gap) ?? current);
    },
    clearedLevel,
  );
};

/** Closes the line by lengthening the walls on it, or else with a new wall of `fields`. */
export const bridgeGap = (level, start, end, fields) =>
  listGaps(level.walls, start, end, fields).reduce(
    (current, gap) =>
      extendWallOverGap(current, gap) ??
      (isLongEnough(gap) ? addWallInGap(current, gap, fields) : current),
    level,
  );
