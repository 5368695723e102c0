import { getLevelPlan, MAX_JOIN_GAP } from '../../building/index.js';
import { isSamePoint } from '../../geometry/point.js';
import {
  createAxis,
  getSegmentDistance,
  intersectLines,
} from '../../geometry/segment.js';
import { isParallel, listJoins } from '../wallGeometry.js';
import { checkRoomsKept } from './checkEdit.js';
import { setWallEnds } from './document.js';

const isAtCorner = (join, corner) =>
  isSamePoint(join.point, corner, MAX_JOIN_GAP);

export const listCornerWalls = (walls, corner) =>
  walls.filter(wall => listJoins(wall).some(join => isAtCorner(join, corner)));

/** Returns where `wall` meets the turned wall that `join` was on, or null if it no longer does. */
const findNewContact = (wall, join, turnedAxesById) => {
  const host = join.wallIds
    .map(id => turnedAxesById.get(id))
    .find(axis => axis && !isParallel(wall, axis));
  const point = host && intersectLines(wall, host);
  return point &&
    getSegmentDistance(point, host.start, host.end) <= MAX_JOIN_GAP
    ? point
    : null;
};

/** Moves every wall end at `corner` to `target`. Partitions that end on those walls stay joined. */
export const moveCorner = (level, corner, target) => {
  const { walls } = getLevelPlan(level);
  const turnedAxesById = new Map(
    listCornerWalls(walls, corner).map(wall => [
      wall.id,
      isAtCorner(wall.startJoin, corner)
        ? createAxis(target, wall.end)
        : createAxis(wall.start, target),
    ]),
  );
  const getEnds = wall => {
    const axis = turnedAxesById.get(wall.id);
    return axis
      ? [axis.start, axis.end]
      : [
          findNewContact(wall, wall.startJoin, turnedAxesById) ?? wall.start,
          findNewContact(wall, wall.endJoin, turnedAxesById) ?? wall.end,
        ];
  };
  const editedLevel = setWallEnds(
    level,
    new Map(walls.map(wall => [wall.id, getEnds(wall)])),
  );
  // Pulling one end away from a wall opens a room on purpose.
  return turnedAxesById.size > 1
    ? checkRoomsKept(level, editedLevel)
    : editedLevel;
};
