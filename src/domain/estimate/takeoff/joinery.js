/** Doors, windows, counters and rails. A passage has no joinery. */
import { MAX_LEAF_WIDTH } from '../../building/index.js';
import { sumBy } from '../../geometry/collections.js';
import { COUNTER_LENGTH } from './allowances.js';
import { createWork } from './work.js';

const getWindowArea = openings =>
  sumBy(openings, ({ type, width, height }) =>
    type === 'window' ? width * height : 0,
  );

/** A door of one leaf is a stock item. A wider one is made to measure, and priced by area. */
const createDoorWork = ({ isExternal, width, height }) =>
  width > MAX_LEAF_WIDTH
    ? createWork(isExternal ? 'wideEntranceDoors' : 'wideInternalDoors', [
        { doors: 1, width, height },
      ])
    : createWork(isExternal ? 'entranceDoors' : 'internalDoors', [
        { doors: 1 },
      ]);

export const listJoineryWorks = ({ levels, openings, rooms }) => {
  const doors = openings.filter(opening => opening.type === 'door');
  const kitchens = rooms.filter(room => room.type === 'kitchen').length;
  const stairs = levels.flatMap(level => level.stairs);
  return [
    ...doors.map(createDoorWork),
    createWork('windows', [{ window: getWindowArea(openings) }]),
    createWork('grilles', [{ window: getWindowArea(levels[0].openings) }]),
    createWork('counters', [{ kitchens, lengthEach: COUNTER_LENGTH }]),
    createWork('railings', [
      { stairSlope: sumBy(stairs, stair => stair.slopeLength) },
      { balconyEdge: sumBy(levels.slice(1), level => level.openEdgeLength) },
    ]),
  ];
};
