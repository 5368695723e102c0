/** Straight segments. An axis is a segment with its `direction`, `normal` and `length`. */
import {
  addScaled,
  cross,
  getDirection,
  getDistance,
  getNormal,
  interpolate,
  projectOnAxis,
  subtract,
  TOLERANCE,
} from './point.js';

const PARALLEL_SINE = 1e-9;

export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export const createAxis = (start, end) => {
  const direction = getDirection(start, end);
  return {
    start,
    end,
    direction,
    normal: getNormal(direction),
    length: getDistance(start, end),
  };
};

/** Returns the point `offset` along the axis and `lateralOffset` along its normal. */
export const getAxisPoint = (
  { start, direction, normal },
  offset,
  lateralOffset = 0,
) => [
  start[0] + direction[0] * offset + normal[0] * lateralOffset,
  start[1] + direction[1] * offset + normal[1] * lateralOffset,
];

export const getAxisOffset = (axis, point) =>
  projectOnAxis(point, axis.start, axis.direction);

export const getLateralOffset = (axis, point) =>
  projectOnAxis(point, axis.start, axis.normal);

/** Returns the rectangle of `width` centred on the axis between two offsets. */
export const getAxisRectangle = (axis, from, to, width) => [
  getAxisPoint(axis, from, -width / 2),
  getAxisPoint(axis, to, -width / 2),
  getAxisPoint(axis, to, width / 2),
  getAxisPoint(axis, from, width / 2),
];

/** Returns the interval `{ from, to }` of offsets that a segment covers when projected on `axis`. */
export const projectSegment = (axis, start, end) => {
  const startOffset = getAxisOffset(axis, start);
  const endOffset = getAxisOffset(axis, end);
  return startOffset < endOffset
    ? { from: startOffset, to: endOffset }
    : { from: endOffset, to: startOffset };
};

/** Returns the length common to two `{ from, to }` intervals; a gap between them is negative. */
export const getIntervalOverlap = (a, b) =>
  Math.min(a.to, b.to) - Math.max(a.from, b.from);

export const getClosestSegmentPoint = (point, start, end) => {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const fraction =
    ((point[0] - start[0]) * dx + (point[1] - start[1]) * dy) /
    (dx * dx + dy * dy || 1);
  return interpolate(start, end, clamp(fraction, 0, 1));
};

export const getSegmentDistance = (point, start, end) =>
  getDistance(point, getClosestSegmentPoint(point, start, end));

/** Returns the offset along `axis` at which the line of `otherAxis` crosses it, or null if they are parallel. */
export const getCrossingOffset = (axis, otherAxis) => {
  const sine = cross(axis.direction, otherAxis.direction);
  return Math.abs(sine) < PARALLEL_SINE
    ? null
    : cross(subtract(otherAxis.start, axis.start), otherAxis.direction) / sine;
};

/** Returns the point where the infinite lines of two axes cross, or null. */
export const intersectLines = (axis, otherAxis) => {
  const offset = getCrossingOffset(axis, otherAxis);
  return offset === null ? null : addScaled(axis.start, axis.direction, offset);
};

/** Returns the point where two axes cross or touch within their lengths, or null. */
export const intersectSegments = (axis, otherAxis) => {
  const point = intersectLines(axis, otherAxis);
  const isOnSegment = ({ start, end }) =>
    getSegmentDistance(point, start, end) <= TOLERANCE;
  return point && isOnSegment(axis) && isOnSegment(otherAxis) ? point : null;
};
