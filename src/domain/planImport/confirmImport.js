/** The edits that end an import. */
import { Refusal } from '../../utils/refusal.js';
import { TOLERANCE } from '../geometry/point.js';
import { numberRooms } from './nameRooms.js';
import { placeLevel } from './placeLevel.js';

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
  return placeLevel(
    { ...project, roof: { ...project.roof, type: roofType } },
    {
      ...level,
      floorHeight: wallHeight,
      // A wall that was given its own height in the review keeps it.
      walls: level.walls.map(wall =>
        wall.height === level.floorHeight
          ? { ...wall, height: wallHeight }
          : wall,
      ),
      rooms: numberRooms(project, level).rooms.filter(room => room.isEnclosed),
      underlay: keepsImage ? level.underlay : null,
    },
  );
};

export const removeWalls = level => ({
  ...level,
  walls: [],
  openings: [],
  rooms: [],
});
