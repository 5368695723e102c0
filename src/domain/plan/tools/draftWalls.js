/**
 * People draw inside sizes, but walls are stored by centre line. A draft wall is
 * one that the Wall tool drew in the open and that bounds no room yet: once it
 * does, it moves out so that the drawn line is its inside face.
 */
import {
  getWallDistance,
  findRoomAt,
  getLevelPlan,
} from '../../building/index.js';
import { TOLERANCE } from '../../geometry/point.js';
import { getBoundaryDistance } from '../../geometry/polygon.js';
import { getAxisPoint } from '../../geometry/segment.js';
import { offsetWalls } from '../edits/offsetWalls.js';
import {
  getCosine,
  getHalfThickness,
  getSine,
  isOnLine,
  isParallel,
} from '../wallGeometry.js';

/** True for the walls of a room that has been opened, which have moved out already. */
export const isOnRoomOutline = (wall, documentRooms) =>
  [1, -1].some(side => {
    const facePoint = getAxisPoint(
      wall,
      wall.length / 2,
      (side * wall.thickness) / 2,
    );
    return documentRooms.some(
      ({ polygon }) => getBoundaryDistance(facePoint, polygon) <= TOLERANCE,
    );
  });

const hasBoundedRoom = (wall, documentRooms) =>
  wall.faces.some(face => face.roomId !== null) ||
  isOnRoomOutline(wall, documentRooms);

/** Splits the walls into `draftWalls` and `fixedWalls`, which include those of the level below. */
export const classifyWalls = ({ level, levelBelow, draftWallIds }) => {
  const { rooms, underlay } = level.source;
  // The first outline of a house is a draft even if the app was closed halfway round it.
  const isFirstOutline = rooms.length === 0 && !underlay && !levelBelow;
  const isDraft = wall =>
    isFirstOutline ||
    (draftWallIds.includes(wall.id) && !hasBoundedRoom(wall, rooms));
  return {
    draftWalls: level.walls.filter(isDraft),
    fixedWalls: [
      ...level.walls.filter(wall => !isDraft(wall)),
      ...(levelBelow?.walls ?? []),
    ],
  };
};

/** True for a partition, and for a wall traced over an image: both are drawn by their middle. */
export const isDrawnByCentre = (level, axis) =>
  Boolean(
    level.source.underlay?.isVisible ||
    findRoomAt(level, getAxisPoint(axis, axis.length / 2)),
  );

export const isInLineWith = (axis, walls) =>
  walls.some(wall => isOnLine(axis.start, wall) && isOnLine(axis.end, wall));

/** Like a building wall's clear length, this goes by the shorter face of an oblique wall. */
const getInset = (axis, context, isMet) => {
  const ownHalf = getHalfThickness(context.settings.wall);
  const insets = classifyWalls(context)
    .fixedWalls.filter(
      wall => !wall.isOpen && !isParallel(axis, wall) && isMet(wall),
    )
    .map(
      wall =>
        (wall.thickness / 2 + ownHalf * getCosine(axis, wall)) /
        getSine(axis, wall),
    );
  return Math.max(0, ...insets);
};

/** Returns how much of a new wall's `axis` is inside the fixed wall that it starts on. */
export const getStartInset = (axis, context) =>
  getInset(
    axis,
    context,
    wall => getWallDistance(axis.start, wall) <= TOLERANCE,
  );

/** The same for its end, which may also be square to a fixed wall's line, where the next wall will continue it. */
export const getEndInset = (axis, context) =>
  getInset(axis, context, wall =>
    getCosine(axis, wall) < TOLERANCE
      ? isOnLine(axis.end, wall)
      : getWallDistance(axis.end, wall) <= TOLERANCE,
  );

/** Moves out those of `wallIds` that have become outer walls of the document `level`. */
export const moveOutClosedWalls = (level, wallIds) =>
  offsetWalls(
    level,
    new Map(
      getLevelPlan(level)
        .walls.filter(
          wall => wallIds.includes(wall.id) && wall.outerSide && !wall.isOpen,
        )
        .map(wall => [wall.id, (wall.outerSide * wall.thickness) / 2]),
    ),
  );
