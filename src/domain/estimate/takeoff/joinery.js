/** Doors, windows, counters and rails. A passage has no joinery. */
import { sumBy } from '../../geometry/collections.js';
import { COUNTER_LENGTH } from './allowances.js';
import { createWork } from './work.js';

const getWindowArea = openings =>
  sumBy(openings, ({ type, width, height }) =>
    type === 'window' ? width * height : 0,
  );

export const listJoineryWorks = ({ levels, openings, rooms }) => {
  const doors = openings.filter(opening => opening.type === 'door');
  const entranceCount = doors.filter(door => door.isExternal).length;
  const kitchens = rooms.filter(room => room.type === 'kitchen').length;
  const stairs = levels.flatMap(level => level.stairs);
  return [
    createWork('entranceDoors', [{ doors: entranceCount }]),
    createWork('internalDoors', [{ doors: doors.length - entranceCount }]),
    createWork('windows', [{ window: getWindowArea(openings) }]),
    createWork('grilles', [{ window: getWindowArea(levels[0].openings) }]),
    createWork('counters', [{ kitchens, lengthEach: COUNTER_LENGTH }]),
    createWork('railings', [
      { stairSlope: sumBy(stairs, stair => stair.slopeLength) },
      { balconyEdge: sumBy(levels.slice(1), level => level.openEdgeLength) },
    ]),
  ];
};
