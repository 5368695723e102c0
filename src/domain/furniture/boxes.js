/** Oriented rectangles, as `{ center, xAxis, width, depth }`. */
import {
  addScaled,
  getMidpoint,
  getNormal,
  TOLERANCE,
  toRadians,
} from '../geometry/point.js';
import { FURNITURE_MODELS } from './catalog.js';

/** Converts a point in the box's own frame to the plan. */
export const getBoxPoint = ({ center, xAxis }, [x, y]) => [
  center[0] + xAxis[0] * x - xAxis[1] * y,
  center[1] + xAxis[1] * x + xAxis[0] * y,
];

export const getBoxCorners = box =>
  [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
  ].map(([x, y]) => getBoxPoint(box, [x * box.width, y * box.depth]));

export const growBox = (box, sideMargin, endMargin = sideMargin) => ({
  ...box,
  width: box.width + 2 * sideMargin,
  depth: box.depth + 2 * endMargin,
});

/** Returns the box along `axis` between two offsets on its normal. */
export const getAxisBox = (axis, length, nearOffset, farOffset) => ({
  center: addScaled(
    getMidpoint(axis.start, axis.end),
    axis.normal,
    (nearOffset + farOffset) / 2,
  ),
  xAxis: axis.direction,
  width: length,
  depth: Math.abs(farOffset - nearOffset),
});

export const getPieceBox = ({ model, x, y, rotation }) => ({
  center: [x, y],
  xAxis: [Math.cos(toRadians(rotation)), Math.sin(toRadians(rotation))],
  width: FURNITURE_MODELS[model].width,
  depth: FURNITURE_MODELS[model].depth,
});

export const getFrontBox = (box, depth) => ({
  center: addScaled(box.center, getNormal(box.xAxis), (box.depth + depth) / 2),
  xAxis: box.xAxis,
  width: box.width,
  depth,
});

/** Separating axis test. Boxes that only touch do not overlap. */
export const doBoxesOverlap = (a, b) => {
  const dx = 2 * (b.center[0] - a.center[0]);
  const dy = 2 * (b.center[1] - a.center[1]);
  const ax = a.xAxis[0];
  const ay = a.xAxis[1];
  const bx = b.xAxis[0];
  const by = b.xAxis[1];
  const cosine = Math.abs(ax * bx + ay * by);
  const sine = Math.abs(ax * by - ay * bx);
  const margin = 4 * TOLERANCE;
  return (
    Math.abs(dy * bx - dx * by) + margin <
      b.depth + a.width * sine + a.depth * cosine &&
    Math.abs(dx * bx + dy * by) + margin <
      b.width + a.width * cosine + a.depth * sine &&
    Math.abs(dx * ax + dy * ay) + margin <
      a.width + b.width * cosine + b.depth * sine &&
    Math.abs(dy * ax - dx * ay) + margin <
      a.depth + b.width * sine + b.depth * cosine
  );
};
