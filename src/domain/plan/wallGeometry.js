/** Measurements of walls that edits, tools and snapping share. */
import { MIN_CROSSING_SINE } from '../building/index.js';
import { cross, dot, TOLERANCE } from '../geometry/point.js';
import {
  createAxis,
  getAxisPoint,
  getLateralOffset,
  projectSegment,
} from '../geometry/segment.js';

const MICROMETRES_PER_METRE = 1e6;

/** Removes float noise. Adding zero turns a negative zero, which JSON does not preserve, into zero. */
export const roundMetres = metres =>
  Math.round(metres * MICROMETRES_PER_METRE) / MICROMETRES_PER_METRE + 0;

export const getWallAxis = ({ x1, y1, x2, y2 }) =>
  createAxis([x1, y1], [x2, y2]);

export const toWallEnds = (start, end) => {
  const [x1, y1, x2, y2] = [...start, ...end].map(roundMetres);
  return { x1, y1, x2, y2 };
};

export const getHalfThickness = ({ material, thickness }) =>
  material === 'open' ? 0 : thickness / 2;

export const getSine = (axis, otherAxis) =>
  Math.abs(cross(axis.direction, otherAxis.direction));

export const getCosine = (axis, otherAxis) =>
  Math.abs(dot(axis.direction, otherAxis.direction));

export const isParallel = (axis, otherAxis) =>
  getSine(axis, otherAxis) < MIN_CROSSING_SINE;

/** True when `point` is on the infinite line of `axis`. */
export const isOnLine = (point, axis, tolerance = TOLERANCE) =>
  Math.abs(getLateralOffset(axis, point)) <= tolerance;

export const listJoins = wall => [wall.startJoin, wall.endJoin];

export const listCorners = walls =>
  walls.flatMap(wall => [wall.startJoin.point, wall.endJoin.point]);

/** Returns what remains of the interval `span` without the `covers`. */
export const subtractSpans = (span, covers) => {
  const remainder = [];
  let { from } = span;
  [...covers, { from: span.to, to: Infinity }]
    .sort((a, b) => a.from - b.from)
    .forEach(cover => {
      if (cover.from - from > TOLERANCE) {
        remainder.push({ from, to: cover.from });
      }
      from = Math.max(from, cover.to);
    });
  return remainder;
};

/** Returns the intervals of `axis` along which a wall of `halfThickness` would double none of the document `walls`. */
export const findUncoveredSpans = (walls, axis, halfThickness) => {
  const covers = walls.flatMap(wall => {
    const wallAxis = getWallAxis(wall);
    if (!isParallel(axis, wallAxis)) {
      return [];
    }
    const cover = projectSegment(axis, wallAxis.start, wallAxis.end);
    const reach = Math.max(halfThickness, getHalfThickness(wall)) + TOLERANCE;
    const isDoubled = [
      Math.max(cover.from, 0),
      Math.min(cover.to, axis.length),
    ].every(offset => isOnLine(getAxisPoint(axis, offset), wallAxis, reach));
    return isDoubled ? cover : [];
  });
  return subtractSpans({ from: 0, to: axis.length }, covers);
};

/** Returns the side of the sheet that `direction` points away from: 'left', 'right', 'top' or 'bottom'. */
export const getStartSideName = ([x, y]) => {
  if (Math.abs(x) >= Math.abs(y)) {
    return x > 0 ? 'left' : 'right';
  }
  return y > 0 ? 'top' : 'bottom';
};
