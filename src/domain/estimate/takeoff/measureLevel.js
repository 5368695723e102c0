/** Reads one building level into the plain numbers that the take-off rules use. */
import { mapInSlices } from '../../../utils/slices.js';
import {
  getColumns,
  getOpenEdges,
  getRoomCeiling,
  getRoomFloor,
  getRoomWallArea,
  getSlab,
  getSoffitArea,
  getWallMasonry,
  isInSolidWall,
  listSolidWalls,
} from '../../building/index.js';
import { createGeneratorCache } from '../../building/memoize.js';
import { isOpenSided } from '../../building/rooms.js';
import { sumBy, sumLengths } from '../../geometry/collections.js';
import { SPLASH_HEIGHTS } from './allowances.js';

const measureWall = (wall, level) => {
  const masonry = getWallMasonry(level, wall);
  const { netLength, externalLength } = masonry;
  const internalLength = netLength - externalLength;
  return {
    material: wall.material,
    thickness: wall.thickness,
    height: wall.height,
    length: netLength,
    hasBeam: !isOpenSided(wall, level.floorHeight),
    isFreeStanding: wall.isFreeStanding,
    facadeArea: masonry.facadeArea,
    external: {
      length: externalLength,
      openingArea: externalLength * wall.height - masonry.externalArea,
    },
    internal: {
      length: internalLength,
      openingArea: internalLength * wall.height - masonry.internalArea,
    },
  };
};

const measureOpening = (opening, level) => ({
  type: opening.type,
  isExternal: opening.isExternal,
  width: opening.width,
  height: opening.height,
  thickness: opening.thickness,
  hasLintel:
    opening.sillHeight + opening.height <
    level.wallsById.get(opening.wallId).height,
});

const measureRoom = (room, level) => {
  const openings = room.openings.filter(isInSolidWall);
  const doorways = openings.filter(opening => opening.sillHeight === 0);
  const splashHeight = SPLASH_HEIGHTS[room.type];
  return {
    id: room.id,
    type: room.type,
    finishLevel: room.finishLevel,
    isOutdoor: room.isOutdoor,
    area: room.area,
    length: Math.max(room.width, room.depth),
    floorArea: getRoomFloor(level, room).area,
    ceilingArea: getRoomCeiling(level, room).area,
    wallLength: sumLengths(room.edges.filter(edge => !edge.isOpen)),
    wallArea: getRoomWallArea(level, room),
    splashArea: splashHeight ? getRoomWallArea(level, room, splashHeight) : 0,
    doorwayWidth: sumBy(doorways, ({ width }) => width),
    // Each side of an opening takes half of the wall's thickness.
    thresholdArea:
      sumBy(doorways, ({ width, thickness }) => width * thickness) / 2,
    revealArea:
      sumBy(
        openings,
        ({ width, height, thickness }) => (width + 2 * height) * thickness,
      ) / 2,
  };
};

/** A low wall around a veranda: its columns rise past it to a beam under the roof. */
const isBalustrade = (wall, level) =>
  !wall.isOpen &&
  isOpenSided(wall, level.floorHeight) &&
  wall.faces.some(face => face.roomId === null) &&
  wall.faces.some(face => level.rooms.some(room => room.id === face.roomId));

function* measureOwnParts(level, columnSpacing) {
  const balustrades = level.walls.filter(wall => isBalustrade(wall, level));
  const columns = getColumns(level, columnSpacing);
  const walls = yield* mapInSlices(listSolidWalls(level), wall =>
    measureWall(wall, level),
  );
  const rooms = yield* mapInSlices(level.rooms, room =>
    measureRoom(room, level),
  );
  const { area, perimeter } = getSlab(level);
  return {
    floorHeight: level.floorHeight,
    slab: { area, perimeter },
    walls,
    columns: columns
      .filter(column => !column.isPost)
      .map(column => level.wallsById.get(column.wallId))
      .map(wall => ({
        count: 1,
        isFreeStanding: wall.isFreeStanding,
        thickness: wall.thickness,
        height: balustrades.includes(wall) ? level.floorHeight : wall.height,
      })),
    columnPoints: columns.map(column => column.point),
    postCount: columns.filter(column => column.isPost).length,
    openEdgeLength: sumLengths(getOpenEdges(level)),
    balustradeLength: sumLengths(balustrades),
    openings: level.openings
      .filter(isInSolidWall)
      .map(opening => measureOpening(opening, level)),
    stairs: level.stairs,
    rooms,
    courtyardCount: level.courtyards.length,
  };
}

const getCachedOwnParts = createGeneratorCache();
const getCachedSoffitAreas = createGeneratorCache();

export function* measureLevel(building, level, { columnSpacing }) {
  const ownParts = yield* getCachedOwnParts(level, [columnSpacing], () =>
    measureOwnParts(level, columnSpacing),
  );
  const soffitAreas = yield* getCachedSoffitAreas(
    level,
    [building.levels[level.index + 1]],
    () =>
      mapInSlices(level.rooms, room => getSoffitArea(building, level, room)),
  );
  return {
    ...ownParts,
    rooms: ownParts.rooms.map((room, index) => ({
      ...room,
      soffitArea: Math.min(soffitAreas[index], room.ceilingArea),
    })),
  };
}
