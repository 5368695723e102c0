import { groupBy } from '../geometry/collections.js';
import { buildDraftLevel, setDraftLevel } from './draft.js';
import { suggestRoomTypes } from './suggestRoomTypes.js';

/** Rooms whose top edges fall in one band of this height, in metres, form a row. */
const ROW_HEIGHT = 1.5;

/** Returns the rooms of a building `level` row by row, from the top left. */
export const listRoomsInReadingOrder = level => {
  const getRowIndex = ({ bounds }) =>
    Math.floor((bounds.minY - level.bounds.minY) / ROW_HEIGHT);
  return [...level.rooms].sort(
    (a, b) => getRowIndex(a) - getRowIndex(b) || a.bounds.minX - b.bounds.minX,
  );
};

/** Moves to the naming step, with a likely type for each room that has never had one. */
export const startNaming = (job, project) => {
  const { level, typedRoomIds } = job.draft;
  const types = suggestRoomTypes(buildDraftLevel(project, level));
  const rooms = level.rooms.map(room =>
    room.type === 'other' &&
    types.has(room.id) &&
    !typedRoomIds.includes(room.id)
      ? { ...room, type: types.get(room.id) }
      : room,
  );
  return {
    ...job,
    step: 'rooms',
    draft: {
      ...job.draft,
      level: { ...level, rooms },
      typedRoomIds: [...types.keys()],
    },
  };
};

/** `changes` may hold `name` and `type`. */
export const updateDraftRoom = (job, roomId, changes) =>
  setDraftLevel(job, {
    ...job.draft.level,
    rooms: job.draft.level.rooms.map(room =>
      room.id === roomId ? { ...room, ...changes } : room,
    ),
  });

const isUnnamed = room => room.isEnclosed && !room.name && !room.nameKey;

/** Numbers the unnamed rooms of `level` that share a type, continuing from those of `project`. */
export const numberRooms = (project, level) => {
  const existingRooms = project.levels
    .flatMap(({ rooms }) => rooms)
    .filter(isUnnamed);
  const newRooms = listRoomsInReadingOrder(
    buildDraftLevel(project, level),
  ).filter(isUnnamed);
  const numbers = new Map();
  for (const [type, rooms] of groupBy(newRooms, room => room.type)) {
    const lastNumber = Math.max(
      0,
      ...existingRooms
        .filter(room => room.type === type)
        .map(room => room.nameNumber ?? 1),
    );
    if (lastNumber + rooms.length > 1) {
      rooms.forEach((room, index) =>
        numbers.set(room.id, lastNumber + index + 1),
      );
    }
  }
  return {
    ...level,
    rooms: level.rooms.map(room => ({
      ...room,
      nameNumber: numbers.get(room.id) ?? null,
    })),
  };
};
