/** Derives the building from a project. docs/building.md describes the result. */
import { getBounds, mergeBounds } from '../geometry/bounds.js';
import { subtractRegions } from '../geometry/clipping.js';
import { indexById, sumBy } from '../geometry/collections.js';
import { isPointInRegion, measureRegions } from '../geometry/region.js';
import { getLayout } from './layout.js';
import { createDependencyCache, memoizeByObject } from './memoize.js';
import { placeOpenings } from './openings.js';
import { buildRooms, isOpenAirFace } from './rooms.js';
import { removeSpurs } from './spurs.js';
import { buildStair } from './stairs.js';
import { buildWall } from './walls.js';

const getRegions = rooms => rooms.map(({ region }) => region);

const findFootprint = ({ envelope, walls }, spaces) => {
  const courtyards = spaces.filter(room => room.isCourtyard);
  if (courtyards.length === 0) {
    return envelope;
  }
  return removeSpurs(subtractRegions(envelope, getRegions(courtyards)), {
    walls,
    roomRegions: getRegions(spaces.filter(room => !room.isCourtyard)),
    isOpenAir: face => isOpenAirFace(face, spaces),
  });
};

/** Returns the part of a building level that depends on the document `level` alone: all but its stairs and elevation. */
export const getLevelPlan = memoizeByObject(level => {
  const layout = getLayout(level.walls);
  const spaces = buildRooms(level, layout);
  const rooms = spaces.filter(room => !room.isCourtyard);
  const courtyards = spaces.filter(room => room.isCourtyard);
  const walls = layout.walls.map(wall => buildWall(wall, spaces));
  const wallsById = indexById(walls);
  const roomsById = indexById(spaces);
  return {
    id: level.id,
    name: level.name,
    floorHeight: level.floorHeight,
    source: level,
    walls,
    wallsById,
    openings: placeOpenings(level.openings, wallsById, roomsById),
    rooms,
    courtyards,
    roomsById,
    outsideEdges: layout.outsideEdges,
    footprint: measureRegions(findFootprint(layout, spaces)),
    floorArea: sumBy(rooms, room => room.area),
    bounds: layout.bounds,
  };
});

const getCachedLevel = createDependencyCache();

const getLevel = (levels, index, levelBelow) => {
  const level = levels[index];
  const elevation = levelBelow
    ? levelBelow.elevation + levelBelow.floorHeight
    : 0;
  const levelAboveId = levels[index + 1]?.id ?? null;
  return getCachedLevel(
    level,
    [index, elevation, levelAboveId, levelBelow?.source.stairs],
    () => {
      const plan = getLevelPlan(level);
      const stairs = level.stairs.map(stair =>
        buildStair(stair, level.floorHeight, levelAboveId),
      );
      return {
        ...plan,
        index,
        elevation,
        stairs,
        stairVoids: levelBelow?.stairs.map(stair => stair.outline) ?? [],
        bounds: mergeBounds([
          plan.bounds,
          ...stairs.map(stair => getBounds(stair.outline)),
        ]),
      };
    },
  );
};

const buildFromLevels = memoizeByObject(documentLevels => {
  const levels = [];
  documentLevels.forEach((_, index) =>
    levels.push(getLevel(documentLevels, index, levels[index - 1])),
  );
  return {
    levels,
    levelsById: indexById(levels),
    floorArea: sumBy(levels, level => level.floorArea),
    builtArea: sumBy(levels, level => level.footprint.area),
    bounds: mergeBounds(levels.map(level => level.bounds)),
    height: Math.max(
      0,
      ...levels
        .filter(level => level.walls.length > 0)
        .map(level => level.elevation + level.floorHeight),
    ),
  };
});

export const getBuilding = project => buildFromLevels(project.levels);

/** Returns the room or courtyard of a building `level` that contains `point`, or null. */
export const findRoomAt = (level, point) =>
  [...level.rooms, ...level.courtyards].find(room =>
    isPointInRegion(point, room.region),
  ) ?? null;
