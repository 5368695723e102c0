/** Keeps the furniture in step with the plan. */
import { getBuilding } from '../building/index.js';
import { groupBy } from '../geometry/collections.js';
import { add, isSamePoint, subtract } from '../geometry/point.js';
import { furnishRoom, getRoomSite } from './furnishRoom.js';
import { createPose } from './pieces.js';

const serializeSite = ({ zones, wallRuns }) =>
  JSON.stringify([zones, wallRuns.map(run => run.length)]);

const isSameSite = (site, otherSite) =>
  site.recipe === otherSite.recipe &&
  serializeSite(site) === serializeSite(otherSite);

/** Carries `pieces` along when their room has moved without changing size. */
const followRoom = (pieces, { bounds: before }, { bounds: after }) => {
  const shift = subtract([after.minX, after.minY], [before.minX, before.minY]);
  return isSamePoint(add([before.maxX, before.maxY], shift), [
    after.maxX,
    after.maxY,
  ])
    ? pieces.map(piece => ({
        ...piece,
        ...createPose(add([piece.x, piece.y], shift), piece.rotation),
      }))
    : pieces;
};

/** Returns a Map from the id of each new or changed room to its pieces. */
const refurnishRooms = (previousBuilding, building, furniture) => {
  const piecesByRoomId = groupBy(furniture, piece => piece.roomId);
  const changes = new Map();
  building.levels.forEach(level => {
    const previousLevel = previousBuilding?.levelsById.get(level.id);
    if (level === previousLevel) {
      return;
    }
    level.rooms.forEach(room => {
      const site = getRoomSite(building, level, room);
      const pieces = piecesByRoomId.get(room.id) ?? [];
      const previousRoom = previousLevel?.roomsById.get(room.id);
      if (!previousRoom || previousRoom.isCourtyard) {
        changes.set(room.id, furnishRoom(site, pieces));
      } else if (
        !isSameSite(
          site,
          getRoomSite(previousBuilding, previousLevel, previousRoom),
        )
      ) {
        changes.set(
          room.id,
          furnishRoom(site, followRoom(pieces, previousRoom, room)),
        );
      }
    });
  });
  return changes;
};

/**
 * Furnishes the rooms that changed since `previousProject`, or every room when
 * both arguments are the same new project. A room whose walls no longer close
 * keeps its pieces for when they close again.
 */
export const reconcileFurniture = (previousProject, project) => {
  const isNewProject = previousProject === project;
  if (!isNewProject && previousProject.levels === project.levels) {
    return project;
  }
  const changes = refurnishRooms(
    isNewProject ? null : getBuilding(previousProject),
    getBuilding(project),
    project.furniture,
  );
  const roomIds = new Set(
    project.levels.flatMap(level => level.rooms.map(room => room.id)),
  );
  const furniture = [
    ...project.furniture.filter(piece => !changes.has(piece.roomId)),
    ...Array.from(changes.values()).flat(),
  ].filter(piece => roomIds.has(piece.roomId));
  const isUnchanged =
    furniture.length === project.furniture.length &&
    furniture.every((piece, index) => piece === project.furniture[index]);
  return isUnchanged ? project : { ...project, furniture };
};
