/** Coordinates in a frame that is turned about the origin so that its x axis is the unit vector `xAxis`. */
import { cross, dot, getNormal, scale } from './point.js';

export const toFrame = (point, xAxis) => [
  dot(xAxis, point),
  cross(xAxis, point),
];

export const fromFrame = ([x, y], xAxis) => [
  xAxis[0] * x - xAxis[1] * y,
  xAxis[1] * x + xAxis[0] * y,
];

/** Returns the quarter turn of `direction` that is nearest to +x. */
export const getNearestXAxis = direction => {
  const axis =
    Math.abs(direction[0]) >= Math.abs(direction[1])
      ? direction
      : getNormal(direction);
  return scale(axis, Math.sign(axis[0]));
};
