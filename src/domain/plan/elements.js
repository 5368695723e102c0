/**
 * The elements that can be selected. A selection is `{ type, id, point? }`, where
 * `type` is 'wall', 'opening', 'stair', 'room' or 'furniture'.
 */
import { getWallDistance, findRoomAt } from '../building/index.js';
import {
  getFurnitureOutline,
  getLevelFurniture,
  moveFurniture,
  removeFurniture,
} from '../furniture/index.js';
import { add, dot } from '../geometry/point.js';
import { getBoundaryDistance, isPointInPolygon } from '../geometry/polygon.js';
import { getAxisOffset } from '../geometry/segment.js';
import {
  removeItem,
  removeWalls,
  replaceLevel,
  updateItem,
} from './edits/document.js';
import { deleteRoom } from './edits/rooms.js';
import { moveWalls } from './edits/walls.js';
import { roundMetres } from './wallGeometry.js';

const findById = (items, id) => items.find(item => item.id === id);

const ELEMENT_TYPES = {
  wall: {
    find: (level, id) => level.wallsById.get(id),
    remove: (source, id) => removeWalls(source, [id]),
    move: (source, wall, vector) => moveWalls(source, [wall], vector),
  },
  opening: {
    find: (level, id) => findById(level.openings, id),
    remove: (source, id) => removeItem(source, 'openings', id),
    move: (source, { id, offset, direction }, vector) =>
      updateItem(source, 'openings', id, {
        offset: roundMetres(offset + dot(vector, direction)),
      }),
  },
  stair: {
    find: (level, id) => findById(level.stairs, id),
    remove: (source, id) => removeItem(source, 'stairs', id),
    move: (source, { id, center }, vector) => {
      const [x, y] = add(center, vector).map(roundMetres);
      return updateItem(source, 'stairs', id, { x, y });
    },
  },
  room: {
    find: (level, id) => level.roomsById.get(id),
    remove: deleteRoom,
    move: source => source,
  },
};

/** Returns the building element or the piece of furniture, or undefined if it is gone. */
export const findElement = ({ project, level }, selection) => {
  if (selection?.type === 'furniture') {
    return findById(getLevelFurniture(project, level), selection.id);
  }
  return ELEMENT_TYPES[selection?.type]?.find(level, selection.id);
};

export const deleteElement = ({ project, level }, { type, id }) =>
  type === 'furniture'
    ? removeFurniture(project, id)
    : replaceLevel(project, ELEMENT_TYPES[type].remove(level.source, id));

/** Moves an element by as much of `vector` as it can follow, with no snapping. */
export const moveElement = (context, selection, vector) => {
  const { project, level } = context;
  const element = findElement(context, selection);
  return selection.type === 'furniture'
    ? moveFurniture(project, element.id, add([element.x, element.y], vector))
    : replaceLevel(
        project,
        ELEMENT_TYPES[selection.type].move(level.source, element, vector),
      );
};

/** Lists each wall in reach, after those of its openings that are. */
const listWallHits = (level, point, radius) =>
  level.walls.flatMap(wall => {
    const distance = getWallDistance(point, wall) - wall.thickness / 2;
    if (distance > Math.max(radius - wall.thickness / 2, 0)) {
      return [];
    }
    const getGap = ({ offset, width }) =>
      Math.abs(getAxisOffset(wall, point) - offset - width / 2);
    const openings = wall.openings
      .filter(opening => getGap(opening) <= Math.max(radius, opening.width / 2))
      .sort((a, b) => getGap(a) - getGap(b));
    return [
      ...openings.map(({ id }) => ({ type: 'opening', id, distance })),
      { type: 'wall', id: wall.id, distance },
    ];
  });

// A wall beside a stair or a bed keeps this share of its target.
const AREA_DISTANCE_FRACTION = 0.3;

const listAreaHits = (type, items, getOutline, point, radius) =>
  items.flatMap(item => {
    const outline = getOutline(item);
    const gap = isPointInPolygon(point, outline)
      ? 0
      : getBoundaryDistance(point, outline);
    return gap <= radius
      ? { type, id: item.id, distance: gap + AREA_DISTANCE_FRACTION * radius }
      : [];
  });

/** The middle half of a narrow room selects the room, although its walls are in reach. */
const listRoomHits = (level, point, radius) => {
  const room = findRoomAt(level, point);
  if (!room) {
    return [];
  }
  const distance = Math.max(
    Math.min(radius, room.width / 4, room.depth / 4),
    AREA_DISTANCE_FRACTION * radius,
  );
  return [{ type: 'room', id: room.id, distance }];
};

/** Returns a selection for each element within reach of `point`, the most likely first. */
export const listElementsAt = ({ level, furniture, tolerances }, point) =>
  [
    ...listWallHits(level, point, tolerances.pick),
    ...listAreaHits(
      'stair',
      level.stairs,
      stair => stair.outline,
      point,
      tolerances.pick,
    ),
    ...listAreaHits(
      'furniture',
      furniture,
      getFurnitureOutline,
      point,
      tolerances.pick,
    ),
    ...listRoomHits(level, point, tolerances.pick),
  ]
    .sort((a, b) => a.distance - b.distance)
    .map(({ type, id }) => ({ type, id, point }));
