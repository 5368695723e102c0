/** Turns the rooms of notation.js into a document level. */
import { reconcileLevelRooms } from '../building/index.js';
import { getBoundsCorners } from '../geometry/bounds.js';
import { groupBy } from '../geometry/collections.js';
import {
  createLevel,
  createOpening,
  createRoom,
  createStair,
  createWall,
} from '../project/entities.js';
import { OPENING_TYPES } from '../project/enums.js';
import { OPEN_SIDED_KINDS, ROOM_TYPES_BY_NAME_KEY } from './roomKinds.js';

const SIDES = ['N', 'E', 'S', 'W'];
const CORNER_CLEARANCE = 0.1;

// For a 3 m storey: risers of 176 mm and goings of 250 mm.
const STAIR_SIZE = { width: 1, length: 4.25, steps: 17 };

const roundToMillimetre = metres => Math.round(metres * 1000) / 1000;

/** `line` is the side's fixed coordinate. Walls run east or south, so `inwardSide` is the side of their normal. */
const describeSide = (room, side) => {
  const isHorizontal = side === 'N' || side === 'S';
  const hasFeature = type =>
    room.features.some(
      feature => feature.type === type && feature.side === side,
    );
  const line = roundToMillimetre(
    { N: room.minY, E: room.maxX, S: room.maxY, W: room.minX }[side],
  );
  return {
    isHorizontal,
    line,
    lineKey: `${isHorizontal ? 'y' : 'x'}${line}`,
    from: roundToMillimetre(isHorizontal ? room.minX : room.minY),
    to: roundToMillimetre(isHorizontal ? room.maxX : room.maxY),
    inwardSide: side === 'N' || side === 'E' ? 1 : -1,
    needsWall:
      !OPEN_SIDED_KINDS.includes(room.kind) || hasFeature('walledSide'),
    isOpened: hasFeature('openSide'),
  };
};

/** Merges the room sides on one line into the fewest `{ from, to, material }` runs. */
const mergeSides = sides => {
  const stops = Array.from(
    new Set(sides.flatMap(({ from, to }) => [from, to])),
  ).sort((a, b) => a - b);
  const runs = [];
  stops.slice(1).forEach((to, index) => {
    const from = stops[index];
    const coveringSides = sides.filter(
      side => side.from <= from && to <= side.to,
    );
    if (coveringSides.length === 0) {
      return;
    }
    const isSolid =
      coveringSides.some(side => side.needsWall) &&
      !coveringSides.some(side => side.isOpened);
    const material = isSolid ? 'default' : 'open';
    const lastRun = runs[runs.length - 1];
    if (lastRun?.to === from && lastRun.material === material) {
      lastRun.to = to;
    } else {
      runs.push({ from, to, material });
    }
  });
  return runs;
};

const buildWallRuns = (rooms, thickness) => {
  const sidesByLine = groupBy(
    rooms.flatMap(room => SIDES.map(side => describeSide(room, side))),
    side => side.lineKey,
  );
  return Array.from(sidesByLine.values()).flatMap(sides => {
    const { isHorizontal, line, lineKey } = sides[0];
    return mergeSides(sides).map(({ from, to, material }) => {
      const [x1, y1, x2, y2] = isHorizontal
        ? [from, line, to, line]
        : [line, from, line, to];
      return {
        lineKey,
        from,
        to,
        wall: createWall({ x1, y1, x2, y2, thickness, material }),
      };
    });
  });
};

const buildOpening = (room, feature, wallRuns, thickness) => {
  const { type, position, width, height, sillHeight, isReversed } = feature;
  const side = describeSide(room, feature.side);
  const freeLength = side.to - side.from - thickness - width;
  const namedDistances = {
    start: CORNER_CLEARANCE,
    center: freeLength / 2,
    end: freeLength - CORNER_CLEARANCE,
  };
  const distance = namedDistances[position] ?? position;
  const startDistance = isReversed ? freeLength - distance : distance;
  const coordinate = side.from + thickness / 2 + startDistance;
  const run = wallRuns.find(
    ({ lineKey, from, to }) =>
      lineKey === side.lineKey && from <= coordinate && coordinate < to,
  );
  return createOpening({
    wallId: run.wall.id,
    type,
    offset: roundToMillimetre(coordinate - run.from),
    width,
    height,
    sillHeight,
    hinge: startDistance <= freeLength / 2 ? 'start' : 'end',
    swingSide: side.inwardSide,
  });
};

const buildStair = (room, { side, landingDepth }, thickness) => {
  const inset = (thickness + STAIR_SIZE.width) / 2;
  return createStair({
    ...STAIR_SIZE,
    x: roundToMillimetre(side === 'W' ? room.minX + inset : room.maxX - inset),
    y: roundToMillimetre(
      room.minY + thickness / 2 + landingDepth + STAIR_SIZE.length / 2,
    ),
  });
};

const buildRoom = room => {
  const namedType = ROOM_TYPES_BY_NAME_KEY[room.kind];
  return createRoom({
    type: namedType ?? room.kind,
    nameKey: namedType ? room.kind : null,
    isCourtyard: room.kind === 'courtyard',
    polygon: getBoundsCorners(room),
  });
};

export const buildLevel = (rooms, thickness) => {
  const wallRuns = buildWallRuns(rooms, thickness);
  const mapFeatures = (types, build) =>
    rooms.flatMap(room =>
      room.features
        .filter(({ type }) => types.includes(type))
        .map(feature => build(room, feature)),
    );
  return reconcileLevelRooms(
    createLevel({
      walls: wallRuns.map(({ wall }) => wall),
      openings: mapFeatures(OPENING_TYPES, (room, feature) =>
        buildOpening(room, feature, wallRuns, thickness),
      ),
      stairs: mapFeatures(['stair'], (room, feature) =>
        buildStair(room, feature, thickness),
      ),
      rooms: rooms.map(buildRoom),
    }),
  );
};
