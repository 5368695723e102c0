/** How the house is entered from the ground. */
import { getColumns, getOpenEdges } from '../../building/index.js';
import { memoizeByObject } from '../../building/memoize.js';
import { maxBy } from '../../geometry/collections.js';
import { addScaled, dot, scale } from '../../geometry/point.js';
import {
  clamp,
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getSegmentDistance,
} from '../../geometry/segment.js';
import { POST_SIZE } from '../dimensions.js';

const VERANDA_STEPS_WIDTH = 1.4;
const DOORSTEP_MARGIN = 0.2;
const EDGE_TOLERANCE = 0.01;
const ENTRANCE_SCORES_BY_ROOM_TYPE = { corridor: 1.5, living: 1, kitchen: -1 };

export const getPosts = memoizeByObject(level =>
  getOpenEdges(level).length > 0
    ? getColumns(level).filter(column => column.isPost)
    : [],
);

/** Returns the side of an external `opening` that is outdoors. */
export const getOutdoorSide = (level, { frontRoomId, backRoomId }) =>
  backRoomId && (!frontRoomId || level.roomsById.get(frontRoomId).isOutdoor)
    ? 1
    : -1;

const listExternalDoorways = level =>
  level.openings
    .filter(opening => opening.isExternal && opening.type !== 'window')
    .map(opening => {
      const side = getOutdoorSide(level, opening);
      const rooms = [opening.frontRoomId, opening.backRoomId].map(id =>
        level.roomsById.get(id),
      );
      const [outerRoom, innerRoom] = side > 0 ? rooms : rooms.reverse();
      return {
        opening,
        outward: scale(opening.normal, side),
        outerRoom,
        innerRoom,
      };
    })
    .filter(({ innerRoom }) => innerRoom);

const scoreEntrance = ({ opening, outward, outerRoom, innerRoom }) =>
  Math.min(opening.width, 1.2) +
  (ENTRANCE_SCORES_BY_ROOM_TYPE[innerRoom.type] ?? 0) +
  (outerRoom ? 0.3 : 0) -
  (outerRoom?.isCourtyard ? 5 : 0) +
  // Plans are usually drawn with the street at the bottom.
  0.2 * outward[1];

/** Returns the front door as `{ opening, outward, outerRoom, innerRoom }`, or undefined. */
export const findEntrance = memoizeByObject(level =>
  maxBy(listExternalDoorways(level), scoreEntrance),
);

const createApproach = (center, outward, width) => {
  const direction = [outward[1], -outward[0]];
  return {
    ...createAxis(
      addScaled(center, direction, -width / 2),
      addScaled(center, direction, width / 2),
    ),
    center,
  };
};

export const isOnEdge = (point, { start, end }) =>
  getSegmentDistance(point, start, end) < EDGE_TOLERANCE;

/** The steps of a veranda face its door, and stand clear of its posts. */
const findVerandaApproach = (level, room, doorway) => {
  const edge = maxBy(
    room.edges.filter(
      candidate =>
        candidate.length > 4 * POST_SIZE &&
        getOpenEdges(level).some(openEdge =>
          isOnEdge(getAxisPoint(candidate, candidate.length / 2), openEdge),
        ),
    ),
    ({ normal, length }) =>
      length * (doorway ? 0.1 - dot(normal, doorway.outward) : 1),
  );
  if (!edge) {
    return [];
  }
  const width = Math.min(VERANDA_STEPS_WIDTH, edge.length - POST_SIZE);
  const reach = Math.min(width / 2 + POST_SIZE, edge.length / 2);
  const clampToEdge = offset => clamp(offset, reach, edge.length - reach);
  const doorOffset = clampToEdge(
    doorway ? getAxisOffset(edge, doorway.opening.center) : edge.length / 2,
  );
  const postOffset = getPosts(level)
    .filter(({ point }) => isOnEdge(point, edge))
    .map(({ point }) => getAxisOffset(edge, point))
    .find(offset => Math.abs(offset - doorOffset) < (width + POST_SIZE) / 2);
  const offset =
    postOffset === undefined
      ? doorOffset
      : clampToEdge(
          postOffset +
            ((doorOffset < postOffset ? -1 : 1) * (width + POST_SIZE)) / 2,
        );
  return [
    createApproach(getAxisPoint(edge, offset), scale(edge.normal, -1), width),
  ];
};

/** Returns an axis along the top of each flight of outside steps. Its normal points away from the house. */
export const getApproaches = memoizeByObject(level => {
  if (level.index > 0) {
    return [];
  }
  const entrance = findEntrance(level);
  const doorways = listExternalDoorways(level);
  return [
    ...doorways
      .filter(({ outerRoom }) => !outerRoom || outerRoom.isCourtyard)
      .map(({ opening, outward }) =>
        createApproach(
          addScaled(opening.center, outward, opening.thickness / 2),
          outward,
          opening.width + 2 * DOORSTEP_MARGIN,
        ),
      ),
    ...level.rooms
      .filter(room => room.isOutdoor)
      .flatMap(room => {
        const doorway =
          entrance?.outerRoom === room
            ? entrance
            : doorways.find(({ outerRoom }) => outerRoom === room);
        return findVerandaApproach(level, room, doorway);
      }),
  ];
});
