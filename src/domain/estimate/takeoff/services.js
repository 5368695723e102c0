/** Plumbing and wiring, counted from the rooms' types and the number of dwellings. */
import { sumBy } from '../../geometry/collections.js';
import { PLINTH_HEIGHT } from './allowances.js';
import { createWork } from './work.js';

// In metres.
const PIPE_RUNS = { main: 10, supply: 4, waste: 3, soil: 4 };
const SERVICE_CABLE_LENGTH = 20;
const MAX_LENGTH_PER_LIGHT = 6;

const DWELLINGS_PER_SEPTIC_TANK = 2;
const OUTSIDE_LIGHT_COUNT = 4;
const AREA_PER_SOCKET = 4;

const countRooms = (rooms, ...types) =>
  rooms.filter(room => types.includes(room.type)).length;

export const listPlumbingWorks = (house, { dwellingCount, drainage }) => {
  const [groundLevel] = house.levels;
  const kitchens = countRooms(house.rooms, 'kitchen');
  const bathrooms = countRooms(house.rooms, 'bath');
  const wcs = countRooms(house.rooms, 'wc');
  const wcCount = bathrooms + wcs;
  // A basin beside each WC, a shower in each bathroom and a sink in each kitchen.
  const wasteCount = wcCount + bathrooms + kitchens;
  if (wasteCount === 0) {
    return [];
  }
  const mains = { dwellings: dwellingCount, lengthEach: PIPE_RUNS.main };
  const tanks =
    drainage === 'septicTank'
      ? Math.ceil(dwellingCount / DWELLINGS_PER_SEPTIC_TANK)
      : 0;
  return [
    createWork('waterPipes', [
      { fixtures: wcCount + wasteCount, lengthEach: PIPE_RUNS.supply },
      mains,
    ]),
    createWork('wastePipes', [
      { fixtures: wasteCount, lengthEach: PIPE_RUNS.waste },
    ]),
    createWork('soilPipes', [
      { wcs: wcCount, lengthEach: PIPE_RUNS.soil },
      mains,
      { ventStack: house.height + PLINTH_HEIGHT },
    ]),
    createWork('wcs', [{ bathrooms }, { wcs }]),
    createWork('basins', [{ bathrooms }, { wcs }]),
    createWork('showers', [{ bathrooms }]),
    createWork('sinks', [{ kitchens }]),
    createWork('chambers', [
      { wetRooms: countRooms(groundLevel.rooms, 'kitchen', 'bath', 'wc') },
      { courtyards: groundLevel.courtyardCount },
      { outfalls: 1 },
    ]),
    createWork('septicTanks', [{ tanks: wcCount > 0 ? tanks : 0 }]),
    createWork('soakPits', [{ tanks }]),
    createWork('waterTanks', [{ dwellings: dwellingCount }]),
  ];
};

const countLights = ({ type, length }) => {
  const isLongSpace =
    ['corridor', 'other'].includes(type) && length > MAX_LENGTH_PER_LIGHT;
  return type === 'living' || isLongSpace ? 2 : 1;
};

/** The minima of the French wiring standard, NF C 15-100. */
const countSockets = ({ type, area, isOutdoor }) => {
  switch (type) {
    case 'living':
      return Math.min(7, Math.max(5, Math.ceil(area / AREA_PER_SOCKET)));
    case 'bedroom':
      return 3;
    case 'kitchen':
      return area < AREA_PER_SOCKET ? 3 : 6;
    case 'bath':
      return 1;
    case 'wc':
      return 0;
    default:
      return area > AREA_PER_SOCKET && !isOutdoor ? 1 : 0;
  }
};

export const listElectricalWorks = (house, { dwellingCount }) => {
  const { rooms, levels, storeyCount } = house;
  if (rooms.length === 0) {
    return [];
  }
  return [
    createWork('lightPoints', [
      { inRooms: sumBy(rooms, countLights) },
      // Each further dwelling has a light at its own door.
      { outside: OUTSIDE_LIGHT_COUNT + dwellingCount - 1 },
      { courtyards: levels[0].courtyardCount },
    ]),
    createWork('socketPoints', [{ inRooms: sumBy(rooms, countSockets) }]),
    createWork('dedicatedCircuits', [
      { kitchens: countRooms(rooms, 'kitchen') },
      { bathrooms: countRooms(rooms, 'bath') },
    ]),
    createWork('distributionBoards', [
      dwellingCount >= storeyCount
        ? { dwellings: dwellingCount }
        : { storeys: storeyCount },
    ]),
    createWork('earthing', [{ buildings: 1 }]),
    createWork('serviceCable', [
      { dwellings: dwellingCount, lengthEach: SERVICE_CABLE_LENGTH },
    ]),
  ];
};
