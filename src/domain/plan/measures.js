/**
 * The lengths that the editor shows beside what is selected or being drawn.
 *
 * A measure is `{ start, end, length, side, resize? }`. It is shown on the
 * `side` (1 or -1) of its normal, or on its own line for 0. `resize(level,
 * length)` returns the document level in which it has that length.
 */
import { findRoomAt } from '../building/index.js';
import { getMainDirection } from '../drawing/getMainDirection.js';
import { getBoundsCorners } from '../geometry/bounds.js';
import { fromFrame, toFrame } from '../geometry/frame.js';
import {
  add,
  addScaled,
  getDistance,
  scale,
  TOLERANCE,
} from '../geometry/point.js';
import { getChords } from '../geometry/region.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
} from '../geometry/segment.js';
import { updateItem } from './edits/document.js';
import { findBay } from './edits/openings.js';
import { resizeRoom } from './edits/rooms.js';
import { stretchLevel } from './edits/stretchLevel.js';
import { moveWalls, setWallLength } from './edits/walls.js';
import { roundMetres } from './wallGeometry.js';

const PROBE_DISTANCE = 0.01;

// Near the top of a wall, a line across the room is clear of the room's label and of the hand.
const CLEARANCE_INSET_FRACTION = 0.14;

export const createMeasure = (start, end, side, resize) => ({
  start,
  end,
  length: roundMetres(getDistance(start, end)),
  side,
  resize,
});

/** Measures between two offsets on the face of a building `wall`. */
export const measureAlongWall = (wall, from, to, side, resize) => {
  const getFacePoint = offset =>
    getAxisPoint(wall, offset, (side * wall.thickness) / 2);
  return createMeasure(getFacePoint(from), getFacePoint(to), side, resize);
};

/** Measures from one face of `wall` across the room to the wall opposite. */
const measureClearance = (level, wall, offset, side) => {
  const direction = scale(wall.normal, side);
  const start = getAxisPoint(wall, offset, (side * wall.thickness) / 2);
  const probe = createAxis(start, addScaled(start, direction, PROBE_DISTANCE));
  const room = findRoomAt(level, probe.end);
  const chord =
    room && getChords(room.region, probe).find(({ to }) => to > PROBE_DISTANCE);
  return chord
    ? createMeasure(start, getAxisPoint(probe, chord.to), 0, (source, length) =>
        moveWalls(source, [wall], scale(direction, chord.to - length)),
      )
    : [];
};

const measureWall = (wall, level, point) => {
  const pointOffset = point ? getAxisOffset(wall, point) : wall.length / 2;
  const bay = findBay(wall, pointOffset);
  const inset = (bay.to - bay.from) * CLEARANCE_INSET_FRACTION;
  const offset = wall.direction[1] < 0 ? bay.to - inset : bay.from + inset;
  return [
    measureAlongWall(
      wall,
      wall.clearStart,
      wall.clearEnd,
      wall.outerSide || -1,
      (source, length) => setWallLength(source, wall.id, length),
    ),
    ...[1, -1].flatMap(side => measureClearance(level, wall, offset, side)),
  ];
};

const measureOpening = (
  { id, wallId, offset, width, swingSide, problem },
  level,
) => {
  if (problem) {
    return [];
  }
  const wall = level.wallsById.get(wallId);
  const bay = findBay(wall, offset + width / 2);
  const side = wall.outerSide || -swingSide;
  const setOffset = (source, value) =>
    updateItem(source, 'openings', id, { offset: roundMetres(value) });
  return [
    measureAlongWall(wall, bay.from, offset, side, (source, length) =>
      setOffset(source, bay.from + length),
    ),
    measureAlongWall(wall, offset + width, bay.to, side, (source, length) =>
      setOffset(source, bay.to - length - width),
    ),
  ];
};

/** Measures the top and left sides of a rectangle whose `corners` run clockwise from the top left. */
export const measureRectangle = (corners, getResize = () => undefined) => [
  createMeasure(corners[0], corners[1], -1, getResize('width')),
  createMeasure(corners[3], corners[0], -1, getResize('depth')),
];

const measureRoom = ({ id, isRectangular, width, depth, ...room }) => {
  if (!isRectangular) {
    return [];
  }
  const corners = getBoundsCorners({
    minX: -width / 2,
    minY: -depth / 2,
    maxX: width / 2,
    maxY: depth / 2,
  }).map(corner =>
    add(room.labelPoint, fromFrame(corner, room.widthDirection)),
  );
  return measureRectangle(
    corners,
    sizeName => (source, size) => resizeRoom(source, id, sizeName, size),
  );
};

const MEASURERS = {
  wall: measureWall,
  opening: measureOpening,
  room: measureRoom,
};

export const measureElement = (level, selection, element) =>
  MEASURERS[selection.type]?.(element, level, selection.point) ?? [];

/**
 * Makes a measure of one of the drawing's outside dimensions, which stretches
 * the plan to the right or downwards. Returns null for a wall's thickness and
 * for a slanted facade, which are changed on the wall itself.
 */
export const measureDimension = (level, dimension) => {
  const [start, end] = [dimension.start, dimension.end].sort(
    (a, b) => a[0] + a[1] - (b[0] + b[1]),
  );
  const axis = createAxis(start, end);
  // A size that ends on a wall's far face includes that wall, which has to move too.
  const endThickness = Math.max(
    0,
    ...level.walls
      .filter(wall =>
        [wall.start, wall.end].every(
          point =>
            Math.abs(
              getAxisOffset(axis, point) + wall.thickness / 2 - axis.length,
            ) <= TOLERANCE,
        ),
      )
      .map(wall => wall.thickness),
  );
  const isSlanted = toFrame(
    axis.direction,
    getMainDirection(level.walls),
  ).every(component => Math.abs(component) > TOLERANCE);
  if (isSlanted || axis.length - endThickness <= TOLERANCE) {
    return null;
  }
  const cutPoint = getAxisPoint(
    axis,
    axis.length - endThickness / 2 - PROBE_DISTANCE,
  );
  return createMeasure(start, end, 0, (source, length) =>
    stretchLevel(source, cutPoint, axis.direction, length - axis.length),
  );
};
