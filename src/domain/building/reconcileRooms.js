/** Writes the enclosed spaces back to the document's rooms. */
import { createRoom } from '../project/entities.js';
import { getLayout } from './layout.js';
import { isSamePolygon, matchRooms } from './matchRooms.js';

const updateRoom = (room, space) => {
  if (!space) {
    return room.isEnclosed ? { ...room, isEnclosed: false } : room;
  }
  return room.isEnclosed && isSamePolygon(room.polygon, space.polygon)
    ? room
    : { ...room, polygon: space.polygon, isEnclosed: true };
};

const hasSameItems = (a, b) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Returns the document `level` with one enclosed room for each space, or `level` itself if it has that already. */
export const reconcileLevelRooms = level => {
  const { spaces } = getLayout(level.walls);
  const roomsBySpace = matchRooms(level.rooms, spaces);
  const spacesByRoom = new Map(
    spaces.map(space => [roomsBySpace.get(space), space]),
  );
  const rooms = [
    ...level.rooms.map(room => updateRoom(room, spacesByRoom.get(room))),
    ...spaces
      .filter(space => !roomsBySpace.has(space))
      .map(({ polygon }) => createRoom({ polygon })),
  ];
  return hasSameItems(rooms, level.rooms) ? level : { ...level, rooms };
};

/**
 * Reconciles each level that `project` does not share with `previousProject`,
 * or every level if `previousProject` is null. Returns `project` itself if no
 * room changed.
 */
export const reconcileRooms = (previousProject, project) => {
  const levels = project.levels.map(level =>
    previousProject?.levels.includes(level)
      ? level
      : reconcileLevelRooms(level),
  );
  return hasSameItems(levels, project.levels)
    ? project
    : { ...project, levels };
};
