/** Measurements of a one-storey house from its room list: each is a room's area times a ratio. */
import { PARAPET_HEIGHT } from '../../building/roof/roofWalls.js';
import { sumBy } from '../../geometry/collections.js';
import {
  DEFAULT_FLOOR_HEIGHT,
  DEFAULT_OPENING_SIZES,
} from '../../project/entities.js';
import { DEFAULT_METHOD } from '../settings.js';
import { MIN_FOUNDATION_WALL_THICKNESS, SPLASH_HEIGHTS } from './allowances.js';

export const QUICK_WALL_THICKNESS = 0.15;

/**
 * Per m² of room: metres of external wall, of partition and of wall face, and m²
 * of window. `doorCount` is per room. Fitted to the one-storey templates.
 */
const ROOM_RATIOS = {
  living: {
    external: 0.36,
    internal: 0.17,
    face: 0.68,
    window: 0.15,
    doorCount: 0,
  },
  bedroom: {
    external: 0.48,
    internal: 0.33,
    face: 1.1,
    window: 0.14,
    doorCount: 1,
  },
  kitchen: {
    external: 0.58,
    internal: 0.36,
    face: 1.25,
    window: 0.13,
    doorCount: 1,
  },
  bath: {
    external: 0.5,
    internal: 0.68,
    face: 1.78,
    window: 0.08,
    doorCount: 1,
  },
  wc: { external: 0.65, internal: 1.2, face: 2.9, window: 0.18, doorCount: 1 },
  corridor: {
    external: 0.25,
    internal: 0.8,
    face: 1.85,
    window: 0,
    doorCount: 0,
  },
  other: {
    external: 0.5,
    internal: 0.35,
    face: 1.2,
    window: 0.08,
    doorCount: 1,
  },
};

/** Per m² of any room. */
const HOUSE_RATIOS = {
  footprint: 1.11,
  clearedArea: 2.1,
  strippedArea: 1.57,
  innerArea: 0.96,
  columns: 0.21,
};

/** Per m² of any room, with a 0.6 m overhang. Edges are in metres. */
const ROOF_RATIOS = {
  hip: { area: 1.38, eave: 0.47, verge: 0, ridge: 0.36, gable: 0, parapet: 0 },
  gable: {
    area: 1.38,
    eave: 0.27,
    verge: 0.24,
    ridge: 0.14,
    gable: 0.19,
    parapet: 0,
  },
  flat: { area: 1.38, eave: 0, verge: 0, ridge: 0, gable: 0, parapet: 0.43 },
};

const WALL_PLATE_PER_EAVE = 0.9;
// Trenches overlap where walls meet.
const TRENCH_PER_WALL = 0.96;

const { door: DOOR, window: WINDOW } = DEFAULT_OPENING_SIZES;
const DOOR_AREA = DOOR.width * DOOR.height;
const WALL = { material: 'default', thickness: QUICK_WALL_THICKNESS };

const createOpening = (type, { width, height }, isExternal) => ({
  type,
  isExternal,
  width,
  height,
  thickness: QUICK_WALL_THICKNESS,
  hasLintel: true,
});

const createDoors = (count, isExternal) =>
  Array.from({ length: count }, () => createOpening('door', DOOR, isExternal));

const listRoomOpenings = ({ type, area }) => {
  const ratios = ROOM_RATIOS[type];
  const width = (area * ratios.window) / WINDOW.height;
  return [
    ...createDoors(ratios.doorCount, false),
    ...(width > 0 ? [createOpening('window', { ...WINDOW, width }, true)] : []),
  ];
};

const measureRoomWalls = ({ type, area }) => {
  const ratios = ROOM_RATIOS[type];
  return {
    ...WALL,
    height: DEFAULT_FLOOR_HEIGHT,
    length: area * (ratios.external + ratios.internal),
    hasBeam: true,
    facadeArea: area * (ratios.external * DEFAULT_FLOOR_HEIGHT - ratios.window),
    external: {
      length: area * ratios.external,
      openingArea: area * ratios.window,
    },
    internal: {
      length: area * ratios.internal,
      openingArea: ratios.doorCount * DOOR_AREA,
    },
  };
};

const measureRoom = room => {
  const { type, area } = room;
  const { face, window, doorCount } = ROOM_RATIOS[type];
  const wallLength = area * face;
  const doorwayWidth = doorCount * DOOR.width;
  return {
    ...room,
    isOutdoor: false,
    length: Math.sqrt(area),
    floorArea: area,
    ceilingArea: area,
    soffitArea: 0,
    wallLength,
    wallArea:
      wallLength * DEFAULT_FLOOR_HEIGHT - area * window - doorCount * DOOR_AREA,
    splashArea: (wallLength - doorwayWidth) * (SPLASH_HEIGHTS[type] ?? 0),
    doorwayWidth,
    thresholdArea: 0,
    revealArea: 0,
  };
};

const measureRoof = ({ type, pitchDeg }, floorArea) => {
  const ratios = ROOF_RATIOS[type];
  const planArea = floorArea * ratios.area;
  const parapetLength = floorArea * ratios.parapet;
  return {
    isFlat: type === 'flat',
    planArea,
    slopeArea: planArea / Math.cos((pitchDeg * Math.PI) / 180),
    edgeLengths: {
      eave: floorArea * ratios.eave,
      verge: floorArea * ratios.verge,
      ridge: floorArea * ratios.ridge,
      hip: 0,
      valley: 0,
      abutment: 0,
    },
    wallPlateLength: floorArea * ratios.eave * WALL_PLATE_PER_EAVE,
    parapetLength,
    gables: [{ ...WALL, area: floorArea * ratios.gable }],
    parapets: [{ ...WALL, area: parapetLength * PARAPET_HEIGHT }],
  };
};

/** `project.quickRooms` must not be empty. */
export const measureQuickRooms = (
  { quickRooms, roof },
  { dwellingCount, columnSpacing },
) => {
  const floorArea = sumBy(quickRooms, room => room.area);
  const walls = quickRooms.map(measureRoomWalls);
  const wallLength = sumBy(walls, wall => wall.length);
  const footprint = {
    area: floorArea * HOUSE_RATIOS.footprint,
    perimeter: sumBy(walls, wall => wall.external.length),
  };
  const columnFactor = Math.max(
    1,
    DEFAULT_METHOD.columnSpacing / columnSpacing,
  );
  const level = {
    floorHeight: DEFAULT_FLOOR_HEIGHT,
    slab: footprint,
    walls,
    columns: [
      {
        count: Math.ceil(floorArea * HOUSE_RATIOS.columns * columnFactor),
        thickness: QUICK_WALL_THICKNESS,
        height: DEFAULT_FLOOR_HEIGHT,
      },
    ],
    postCount: 0,
    overhangArea: 0,
    openEdgeLength: 0,
    balustradeLength: 0,
    openings: [
      ...createDoors(dwellingCount, true),
      ...quickRooms.flatMap(listRoomOpenings),
    ],
    stairs: [],
    rooms: quickRooms.map(measureRoom),
    courtyardCount: 0,
  };
  return {
    builtArea: footprint.area,
    height: DEFAULT_FLOOR_HEIGHT,
    levels: [level],
    ground: {
      ...footprint,
      clearedArea: floorArea * HOUSE_RATIOS.clearedArea,
      strippedArea: floorArea * HOUSE_RATIOS.strippedArea,
      trenchLength: wallLength * TRENCH_PER_WALL,
      foundationWallThickness: MIN_FOUNDATION_WALL_THICKNESS,
      foundationWallLength: wallLength,
      innerArea: floorArea * HOUSE_RATIOS.innerArea,
    },
    roof: measureRoof(roof, floorArea),
  };
};
