import { findRoomAt } from '../../building/index.js';
import { memoizeByObject } from '../../building/memoize.js';
import { addScaled, isSamePoint } from '../../geometry/point.js';
import { clipSegment } from '../../geometry/region.js';
import { createAxis } from '../../geometry/segment.js';

// A gap too narrow to walk through is a drawing error, not a doorway.
const MIN_DOORWAY_WIDTH = 0.5;
const PROBE_DISTANCE = 0.01;

// Two free ends this close are the two sides of one gap.
const SAME_GAP_DISTANCE = 1.5;

/** A free end inside a room is a deliberate partition, unless it stops just short of another wall. */
const isUnclosed = (level, { point, wall, sign }) => {
  const getPointAhead = distance =>
    addScaled(point, wall.direction, sign * distance);
  const room = findRoomAt(level, getPointAhead(PROBE_DISTANCE));
  if (!room || wall.isOpen) {
    return true;
  }
  const [clearance] = clipSegment(
    room.region,
    createAxis(point, getPointAhead(MIN_DOORWAY_WIDTH)),
  );
  return !clearance || clearance.to < MIN_DOORWAY_WIDTH - PROBE_DISTANCE;
};

/** Returns one `{ wall, point }` for each gap in the walls of a building `level`. */
export const findUnclosedEnds = memoizeByObject(level => {
  const freeEnds = level.walls
    .flatMap(wall => [
      { ...wall.startJoin, wall, sign: -1 },
      { ...wall.endJoin, wall, sign: 1 },
    ])
    .filter(end => end.isFree && isUnclosed(level, end));
  const reportedEnds = [];
  freeEnds.forEach(end => {
    if (
      !reportedEnds.some(
        ({ wall, point }) =>
          wall === end.wall || isSamePoint(point, end.point, SAME_GAP_DISTANCE),
      )
    ) {
      reportedEnds.push(end);
    }
  });
  return reportedEnds;
});
