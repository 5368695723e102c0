import { createId } from '../../../utils/createId.js';
import { Refusal } from '../../../utils/refusal.js';
import { MAX_QUICK_ROOM_COUNT } from '../settings.js';

/** In m². */
export const TYPICAL_ROOM_AREAS = {
  living: 25,
  bedroom: 12,
  kitchen: 10,
  bath: 5,
  wc: 2,
  corridor: 6,
  other: 8,
};

/** Adds `count` rooms with the same type, area and finishLevel. */
export const addQuickRooms = (project, fields, count = 1) => {
  if (project.quickRooms.length + count > MAX_QUICK_ROOM_COUNT) {
    return new Refusal('estimate:refusals.tooManyRooms', {
      limit: MAX_QUICK_ROOM_COUNT,
    });
  }
  const rooms = Array.from({ length: count }, () => ({
    id: createId(),
    ...fields,
  }));
  return { ...project, quickRooms: [...project.quickRooms, ...rooms] };
};

export const editQuickRoom = (project, roomId, changes) => ({
  ...project,
  quickRooms: project.quickRooms.map(room =>
    room.id === roomId ? { ...room, ...changes } : room,
  ),
});

export const deleteQuickRoom = (project, roomId) => ({
  ...project,
  quickRooms: project.quickRooms.filter(room => room.id !== roomId),
});

/** Adds a `nameNumber` to each room whose type occurs more than once. */
export const numberQuickRooms = quickRooms =>
  quickRooms.map(room => {
    const sameTypeRooms = quickRooms.filter(({ type }) => type === room.type);
    return {
      ...room,
      nameNumber:
        sameTypeRooms.length > 1 ? sameTypeRooms.indexOf(room) + 1 : null,
    };
  });
