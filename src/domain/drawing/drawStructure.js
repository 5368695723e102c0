/** The parts of a plan that are the same at every scale. */
import { getPosts, getWallSection } from '../building/index.js';
import { memoizeByObject } from '../building/memoize.js';
import { getNormal } from '../geometry/point.js';
import { getAxisRectangle } from '../geometry/segment.js';
import { drawOpening } from './drawOpening.js';
import { drawStair, drawStairVoid } from './drawStair.js';
import { createArea, createLine } from './shapes.js';

const POST_SIZE = 0.2;

const getFloorStyle = room => {
  if (room.isCourtyard) {
    return 'courtyard';
  }
  return room.isOutdoor ? 'outdoor' : room.type;
};

export const drawFloors = level =>
  [...level.rooms, ...level.courtyards].map(room =>
    createArea(getFloorStyle(room), room.polygon, room.holes),
  );

export const drawSolidWalls = level =>
  getWallSection(level).map(({ outer, holes }) =>
    createArea('wall', outer, holes),
  );

const drawOpenWall = ({ startJoin, endJoin }) =>
  createLine('openWall', [startJoin.point, endJoin.point]);

const drawPost = ({ point, direction }) =>
  createArea(
    'post',
    getAxisRectangle(
      { start: point, direction, normal: getNormal(direction) },
      -POST_SIZE / 2,
      POST_SIZE / 2,
      POST_SIZE,
    ),
  );

/** Draws everything that stands on the floors. */
export const drawStructure = memoizeByObject(level => [
  ...level.stairVoids.flatMap(drawStairVoid),
  ...level.stairs.flatMap(drawStair),
  ...level.walls.filter(wall => wall.isOpen).map(drawOpenWall),
  ...drawSolidWalls(level),
  ...getPosts(level).map(drawPost),
  ...level.openings.flatMap(drawOpening),
]);
