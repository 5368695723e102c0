/** Lays out a quick estimate's rooms in adjoining rows, as a squarified treemap does. */
import { reconcileLevelRooms } from '../../building/index.js';
import { getBoundsCorners } from '../../geometry/bounds.js';
import { sumBy } from '../../geometry/collections.js';
import { createLevel, createRoom, createWall } from '../../project/entities.js';
import { roundHalfUp } from '../rounding.js';
import { QUICK_WALL_THICKNESS as THICKNESS } from '../takeoff/measureQuickRooms.js';
import { numberQuickRooms } from './quickRoomEdits.js';

const HOUSE_ASPECT_RATIO = 1.4;
const MAX_ROOM_ASPECT_RATIO = 2.5;
const MIN_ROOM_SIDE = 1;
const COORDINATE_DECIMALS = 5;

const sumAreas = rooms => sumBy(rooms, room => room.area);

/** The depth at which `rooms` fill the house's width. */
const getFullWidthDepth = (rooms, houseWidth) =>
  sumAreas(rooms) /
  Math.max(MIN_ROOM_SIDE, houseWidth - rooms.length * THICKNESS);

/** A row with too little area to fill the width stays shorter instead of getting thin. */
const getRowDepth = (rooms, houseWidth) =>
  Math.max(
    getFullWidthDepth(rooms, houseWidth),
    Math.sqrt(rooms[0].area / MAX_ROOM_ASPECT_RATIO),
    MIN_ROOM_SIDE,
  );

const getWorstAspectRatio = (rooms, houseWidth) => {
  const squareArea = getFullWidthDepth(rooms, houseWidth) ** 2;
  return Math.max(
    ...rooms.map(({ area }) => Math.max(area / squareArea, squareArea / area)),
  );
};

const fitsInRow = (room, row, houseWidth) => {
  const longerRow = [...row, room];
  return (
    room.area / getRowDepth(longerRow, houseWidth) >= MIN_ROOM_SIDE &&
    getWorstAspectRatio(longerRow, houseWidth) <=
      getWorstAspectRatio(row, houseWidth)
  );
};

const groupIntoRows = (rooms, houseWidth) => {
  const rows = [];
  [...rooms]
    .sort((a, b) => b.area - a.area)
    .forEach(room => {
      if (rows.length > 0 && fitsInRow(room, rows.at(-1), houseWidth)) {
        rows.at(-1).push(room);
      } else {
        rows.push([room]);
      }
    });
  return rows;
};

/** Returns the wall centre lines around spaces of the given inside `sizes`. */
const listCentreLines = sizes => {
  const positions = [0];
  sizes.forEach(size => positions.push(positions.at(-1) + size + THICKNESS));
  return positions.map(position => roundHalfUp(position, COORDINATE_DECIMALS));
};

const layOutLevel = quickRooms => {
  const houseWidth =
    Math.sqrt(sumAreas(quickRooms) * HOUSE_ASPECT_RATIO) + THICKNESS;
  const rows = groupIntoRows(numberQuickRooms(quickRooms), houseWidth);
  const depths = rows.map(row => getRowDepth(row, houseWidth));
  const ys = listCentreLines(depths);
  const xsByRow = rows.map((row, rowIndex) =>
    listCentreLines(row.map(room => room.area / depths[rowIndex])),
  );
  const getRowWidth = rowIndex => xsByRow[rowIndex]?.at(-1) ?? 0;

  const horizontalWalls = ys.map((y, index) => {
    const x2 = Math.max(getRowWidth(index - 1), getRowWidth(index));
    return { x1: 0, y1: y, x2, y2: y };
  });
  const verticalWalls = xsByRow.flatMap((xs, rowIndex) =>
    xs.map(x => ({ x1: x, y1: ys[rowIndex], x2: x, y2: ys[rowIndex + 1] })),
  );
  const rooms = rows.flatMap((row, rowIndex) =>
    row.map(({ id, type, finishLevel, nameNumber }, index) => {
      const polygon = getBoundsCorners({
        minX: xsByRow[rowIndex][index],
        minY: ys[rowIndex],
        maxX: xsByRow[rowIndex][index + 1],
        maxY: ys[rowIndex + 1],
      });
      return createRoom({ id, type, finishLevel, nameNumber, polygon });
    }),
  );
  const walls = [...horizontalWalls, ...verticalWalls].map(ends =>
    createWall({ ...ends, thickness: THICKNESS }),
  );
  return reconcileLevelRooms(createLevel({ walls, rooms }));
};

/** Returns a plan whose rooms have the listed inside areas, and no doors or windows. */
export const convertToPlan = project => ({
  ...project,
  kind: 'plan',
  levels: [
    project.quickRooms.length > 0
      ? layOutLevel(project.quickRooms)
      : createLevel(),
  ],
  quickRooms: [],
});
