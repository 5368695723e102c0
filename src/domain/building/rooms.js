/** Gives each enclosed space its document room, and decides which rooms are outdoors. */
import { TOLERANCE } from '../geometry/point.js';
import { createRoom } from '../project/entities.js';
import { getBackToBackLength } from './spurs.js';
import { matchRooms } from './matchRooms.js';
import { isYard, resemblesYard } from './yards.js';

/** True for an `open` wall, and for a balustrade: a wall of at most half the floor height. */
export const isOpenSided = (wall, floorHeight) =>
  wall.isOpen || wall.height <= floorHeight / 2;

export const isOutdoorFace = (face, rooms) =>
  face.spaceIndex === null || rooms[face.spaceIndex].isOutdoor;

export const isOpenAirFace = (face, rooms) =>
  face.spaceIndex === null || rooms[face.spaceIndex].isCourtyard;

/** Spreads `isOutdoor` from the outside and from courtyards through `openSidedWalls`. */
const markOutdoorRooms = (rooms, openSidedWalls) => {
  const exposedFaces = openSidedWalls.flatMap(({ faces }) => {
    const outdoorFaces = faces.filter(face => isOutdoorFace(face, rooms));
    return faces.filter(
      face =>
        !isOutdoorFace(face, rooms) &&
        getBackToBackLength([face], outdoorFaces) > TOLERANCE,
    );
  });
  exposedFaces.forEach(face => {
    rooms[face.spaceIndex].isOutdoor = true;
  });
  if (exposedFaces.length > 0) {
    markOutdoorRooms(rooms, openSidedWalls);
  }
};

/** Returns one room for each of `layout.spaces`, in the same order. */
export const buildRooms = (level, layout) => {
  const roomsBySpace = matchRooms(level.rooms, layout.spaces);
  const rooms = layout.spaces.map((space, index) => {
    // A space has no document room until the edit that closed it is reconciled.
    const room =
      roomsBySpace.get(space) ??
      createRoom({ id: `${level.id}-space-${index}` });
    const isUnassigned =
      room.type === 'other' && typeof room.isCourtyard !== 'boolean';
    const isCourtyard = isUnassigned
      ? isYard(space, layout, level.rooms)
      : Boolean(room.isCourtyard);
    return {
      ...room,
      ...space,
      isEnclosed: true,
      isCourtyard,
      nameKey: isCourtyard ? 'courtyard' : room.nameKey,
      isOutdoor: isCourtyard,
      mayBeYard:
        isUnassigned &&
        !isCourtyard &&
        resemblesYard(space, layout, level.rooms),
      openings: [],
    };
  });
  markOutdoorRooms(
    rooms,
    layout.walls.filter(wall => isOpenSided(wall, level.floorHeight)),
  );
  return rooms;
};
