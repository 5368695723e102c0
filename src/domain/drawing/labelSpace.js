/** Finds room for a block of text inside a room, in the room's own frame. */
import { doBoundsOverlap, getBounds } from '../geometry/bounds.js';
import { toFrame } from '../geometry/frame.js';
import { getDistance, TOLERANCE } from '../geometry/point.js';
import {
  createRegion,
  getRegionEdges,
  isPointInRegion,
} from '../geometry/region.js';
import { getLateralOffset } from '../geometry/segment.js';

const MAX_GAP_SOURCE_COUNT = 8;

const doesEdgeCross = (edge, center, box) =>
  doBoundsOverlap(edge.bounds, box) &&
  Math.abs(getLateralOffset(edge, center)) <
    Math.abs(edge.normal[0]) * (box.maxX - center[0]) +
      Math.abs(edge.normal[1]) * (box.maxY - center[1]);

/** Returns the coordinates of `origin`, and of the middle of each gap between a blocker and a side of `bounds`. */
const listCenterCoordinates = (origin, bounds, blockers) => {
  const xs = new Set([origin[0]]);
  const ys = new Set([origin[1]]);
  blockers.slice(0, MAX_GAP_SOURCE_COUNT).forEach(blocker => {
    xs.add((bounds.minX + blocker.minX) / 2);
    xs.add((bounds.maxX + blocker.maxX) / 2);
    ys.add((bounds.minY + blocker.minY) / 2);
    ys.add((bounds.maxY + blocker.maxY) / 2);
  });
  return { xs: Array.from(xs), ys: Array.from(ys) };
};

/**
 * Returns `findCenter(width, height)`. It gives the position nearest to the
 * middle of `room` where such a box touches no wall and none of
 * `obstacleOutlines`, or undefined.
 */
export const createLabelSpace = (room, obstacleOutlines) => {
  const toRoomFrame = ring =>
    ring.map(point => toFrame(point, room.widthDirection));
  const region = createRegion(
    toRoomFrame(room.polygon),
    room.holes.map(toRoomFrame),
  );
  const bounds = getBounds(region.outer);
  const edges = (room.isRectangular ? [] : getRegionEdges(region)).map(
    edge => ({ ...edge, bounds: getBounds([edge.start, edge.end]) }),
  );
  const isInside = box => doBoundsOverlap(box, bounds, -TOLERANCE);
  const obstacles = obstacleOutlines
    .map(outline => getBounds(toRoomFrame(outline)))
    .filter(isInside);
  const origin = toFrame(room.labelPoint, room.widthDirection);
  const { xs, ys } = listCenterCoordinates(origin, bounds, [
    ...obstacles,
    ...edges.map(edge => edge.bounds).filter(isInside),
  ]);

  return (width, height) => {
    const isFree = center => {
      const box = {
        minX: center[0] - width / 2,
        minY: center[1] - height / 2,
        maxX: center[0] + width / 2,
        maxY: center[1] + height / 2,
      };
      return (
        !obstacles.some(obstacle => doBoundsOverlap(obstacle, box)) &&
        !edges.some(edge => doesEdgeCross(edge, center, box)) &&
        (room.isRectangular || isPointInRegion(center, region))
      );
    };
    const fittingYs = ys.filter(
      y => y - height / 2 >= bounds.minY && y + height / 2 <= bounds.maxY,
    );
    return xs
      .filter(x => x - width / 2 >= bounds.minX && x + width / 2 <= bounds.maxX)
      .flatMap(x => fittingYs.map(y => [x, y]))
      .filter(isFree)
      .sort((a, b) => getDistance(a, origin) - getDistance(b, origin))[0];
  };
};
