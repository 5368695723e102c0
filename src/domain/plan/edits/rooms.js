/** Edits of one room. */
import {
  getWallDistance,
  findRoomAt,
  getLevelPlan,
  reconcileLevelRooms,
} from '../../building/index.js';
import { maxBy } from '../../geometry/collections.js';
import { dot, getNormal, scale, TOLERANCE } from '../../geometry/point.js';
import { getPolygonEdges, orientPolygon } from '../../geometry/polygon.js';
import { getAxisPoint, getLateralOffset } from '../../geometry/segment.js';
import { ROOM_SIZE_RANGE } from '../ranges.js';
import { getHalfThickness, isParallel } from '../wallGeometry.js';
import { addWalls } from './addWalls.js';
import { hasNewCrossing } from './checkEdit.js';
import {
  chainEdits,
  createRefusal,
  removeItem,
  removeWalls,
  updateItem,
} from './document.js';
import { moveWalls } from './walls.js';

/** Returns how far outside `side` the centre line of its wall is at `corner`. */
const getCentreLineOffset = (walls, side, corner, wallFields) => {
  const sharedWall = walls.find(
    wall =>
      isParallel(wall, side) &&
      getWallDistance(corner, wall) <= wall.thickness / 2 + TOLERANCE,
  );
  return sharedWall
    ? getLateralOffset(side, sharedWall.start)
    : getHalfThickness(wallFields);
};

/** Builds the missing walls round the rectangle whose inside faces have the four `corners`. */
export const addRoom = (level, corners, wallFields) => {
  const sides = getPolygonEdges(orientPolygon(corners, -1));
  if (sides.some(side => side.length < ROOM_SIZE_RANGE.min - TOLERANCE)) {
    return createRefusal('roomTooSmall', { limit: ROOM_SIZE_RANGE.min });
  }
  const { walls } = getLevelPlan(level);
  const half = getHalfThickness(wallFields);
  const walledLevel = sides.reduce((current, side, index) => {
    const getOverrun = (crossSide, corner) =>
      getCentreLineOffset(walls, crossSide, corner, wallFields);
    const from = -getOverrun(sides.at(index - 1), side.start);
    const to = side.length + getOverrun(sides[(index + 1) % 4], side.end);
    return addWalls(
      current,
      getAxisPoint(side, from, half),
      getAxisPoint(side, to, half),
      wallFields,
    );
  }, level);
  if (walledLevel === level) {
    return createRefusal('roomExists');
  }
  return hasNewCrossing(level, walledLevel)
    ? createRefusal('roomOverlaps')
    : reconcileLevelRooms(walledLevel);
};

/** Returns the room's edges that are furthest along `direction` and face against it. */
const findEndEdges = (room, direction) => {
  const limit = Math.max(...room.polygon.map(point => dot(point, direction)));
  return room.edges.filter(
    ({ start, end, side }) =>
      side !== 0 &&
      [start, end].every(point => dot(point, direction) > limit - TOLERANCE),
  );
};

/** Ranks a side by what moving it would disturb: a neighbour's size first, then a straight facade. */
const getDisturbance = (plan, edges) => {
  const hasNeighbour = edges.some(edge => {
    const { thickness } = plan.wallsById.get(edge.wallId);
    return [0.1, 0.5, 0.9].some(fraction =>
      findRoomAt(
        plan,
        getAxisPoint(edge, fraction * edge.length, -thickness - 10 * TOLERANCE),
      ),
    );
  });
  const isInLine = edges.some(
    ({ wallId }) => plan.wallsById.get(wallId).inlineWallIds.length > 0,
  );
  return 2 * hasNeighbour + isInLine;
};

/** Returns the sides that can move to change `sizeName`, which is 'width' or 'depth': right or bottom first. */
const listMovableSides = (room, sizeName) => {
  const axis =
    sizeName === 'width' ? room.widthDirection : getNormal(room.widthDirection);
  return [axis, scale(axis, -1)]
    .map(direction => ({ direction, edges: findEndEdges(room, direction) }))
    .filter(({ edges }) => edges.length > 0);
};

/** Sets a room's inside 'width' or 'depth' by moving the side that disturbs the rest of the plan least. */
export const resizeRoom = (level, roomId, sizeName, size) => {
  const plan = getLevelPlan(level);
  const room = plan.roomsById.get(roomId);
  const side = maxBy(
    listMovableSides(room, sizeName),
    ({ edges }) => -getDisturbance(plan, edges),
  );
  if (!side) {
    return createRefusal('sizeUnreachable');
  }
  return chainEdits(
    moveWalls(
      level,
      side.edges.map(({ wallId }) => plan.wallsById.get(wallId)),
      scale(side.direction, size - room[sizeName]),
    ),
    resizedLevel => {
      const resizedRoom = getLevelPlan(resizedLevel).roomsById.get(roomId);
      return Math.abs(resizedRoom?.[sizeName] - size) <= TOLERANCE
        ? resizedLevel
        : createRefusal('sizeUnreachable');
    },
  );
};

/** `changes` holds any of a room's fields, and its inside `width` and `depth`. */
export const updateRoom = (level, roomId, { width, depth, ...fields }) =>
  chainEdits(
    updateItem(level, 'rooms', roomId, fields),
    ...Object.entries({ width, depth })
      .filter(([, size]) => size !== undefined)
      .map(
        ([sizeName, size]) =>
          current =>
            resizeRoom(current, roomId, sizeName, size),
      ),
  );

/** Returns the fields that give `room` a new `type`, numbered after the unnamed rooms of that type. */
export const getRoomTypeFields = (project, room, type) => {
  if (type === room.type) {
    return {};
  }
  const usedNumbers = project.levels
    .flatMap(level => level.rooms)
    .filter(other => other.isEnclosed && other.type === type && !other.name)
    .map(other => other.nameNumber ?? 1);
  let number = 1;
  while (usedNumbers.includes(number)) {
    number++;
  }
  const isNumbered = number > 1 && type !== 'other';
  return { type, nameKey: null, nameNumber: isNumbered ? number : null };
};

/** Removes a room with the walls that no other room needs. */
export const deleteRoom = (level, roomId) => {
  const ownWalls = getLevelPlan(level).walls.filter(
    ({ faces }) =>
      faces.some(face => face.roomId === roomId) &&
      faces.every(face => face.roomId === roomId || face.roomId === null),
  );
  const openedLevel = removeWalls(
    level,
    ownWalls.map(wall => wall.id),
  );
  return getLevelPlan(openedLevel).roomsById.has(roomId)
    ? createRefusal('roomWallsShared')
    : removeItem(openedLevel, 'rooms', roomId);
};
