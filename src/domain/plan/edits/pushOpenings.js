import { getLevelPlan } from '../../building/index.js';
import { indexById } from '../../geometry/collections.js';
import { TOLERANCE } from '../../geometry/point.js';
import { clamp } from '../../geometry/segment.js';
import { findNearest } from '../snapping/tolerances.js';
import { roundMetres } from '../wallGeometry.js';
import { updateItem } from './document.js';
import { findRoomIdBeside, listWideSpans } from './openings.js';

const CORNER_CLEARANCE = 0.1;

const joinsSameRooms = (wall, offset, { frontRoomId, backRoomId }) =>
  findRoomIdBeside(wall, offset, 1) === frontRoomId &&
  findRoomIdBeside(wall, offset, -1) === backRoomId;

const findPushedOffset = (wall, opening, previousOpening, maxDistance) => {
  const offsets = listWideSpans(wall, opening)
    .filter(({ from, to }) =>
      joinsSameRooms(wall, (from + to) / 2, previousOpening),
    )
    .map(({ from, to }) => {
      const clearance = Math.min(
        CORNER_CLEARANCE,
        (to - from - opening.width) / 2,
      );
      return clamp(
        opening.offset,
        from + clearance,
        to - opening.width - clearance,
      );
    });
  return findNearest(
    offsets,
    offset => Math.abs(offset - opening.offset),
    maxDistance,
  );
};

/**
 * Slides the openings that a wall has run into, after it moved by `distance`,
 * so that they still join the same rooms. One with no space left stays, and does not fit.
 */
export const pushOpenings = (previousLevel, level, distance) => {
  const previousById = indexById(getLevelPlan(previousLevel).openings);
  const { openings, wallsById } = getLevelPlan(level);
  return openings.reduce((current, opening) => {
    const previous = previousById.get(opening.id);
    const isDisplaced =
      opening.problem !== previous.problem ||
      opening.frontRoomId !== previous.frontRoomId ||
      opening.backRoomId !== previous.backRoomId;
    if (!isDisplaced || previous.problem) {
      return current;
    }
    const offset = findPushedOffset(
      wallsById.get(opening.wallId),
      opening,
      previous,
      distance + CORNER_CLEARANCE + TOLERANCE,
    );
    return offset === undefined
      ? current
      : updateItem(current, 'openings', opening.id, {
          offset: roundMetres(offset),
        });
  }, level);
};
