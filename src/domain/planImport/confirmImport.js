/** The edits that end an import. */
import { Refusal } from '../../utils/refusal.js';
import { TOLERANCE } from '../geometry/point.js';
import { replaceLevel } from '../plan/edits/document.js';
import { updateLevel } from '../plan/edits/levels.js';
import { numberRooms } from './nameRooms.js';
import { getTargetLevelIndex, placeLevel } from './placeLevel.js';

/** Adds the draft `level` to `project`, with the answers of the last step. */
export const confirmImport = (
  project,
  level,
  { wallHeight, roofType, keepsImage },
) => {
  const minHeight = Math.max(
    ...level.openings.map(opening => opening.sillHeight + opening.height),
  );
  if (wallHeight < minHeight - TOLERANCE) {
    return new Refusal('planImport:refusals.wallsTooLow', { limit: minHeight });
  }
  const { rooms } = numberRooms(project, {
    ...level,
    rooms: level.rooms
      .filter(room => room.isEnclosed)
      .map(room => ({ ...room, name: room.name.trim() })),
  });
  const editedProject = placeLevel(
    { ...project, roof: { ...project.roof, type: roofType } },
    { ...level, rooms, underlay: keepsImage ? level.underlay : null },
  );
  return replaceLevel(
    editedProject,
    updateLevel(editedProject.levels[getTargetLevelIndex(project)], {
      floorHeight: wallHeight,
    }),
  );
};
