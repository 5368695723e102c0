import { getNearestXAxis } from '../../geometry/frame.js';
import {
  dot,
  getMidpoint,
  isSamePoint,
  rotatePoint,
} from '../../geometry/point.js';
import { roundMetres } from '../wallGeometry.js';
import { snapPlacedRectangle } from './snapRectangle.js';

/** Returns the `x` and `y` of `stair` near `point`: over the flight below, or against the walls. */
export const snapStairPosition = (stair, point, context) => {
  const { level, levelBelow, tolerances } = context;
  const direction = rotatePoint([0, -1], stair.rotation);
  const xAxis = getNearestXAxis(direction);
  const sizes =
    Math.abs(dot(direction, xAxis)) > 0.5
      ? [stair.length, stair.width]
      : [stair.width, stair.length];
  const { corners } = snapPlacedRectangle(point, sizes, {
    walls: level.walls,
    xAxis,
    tolerances,
  });
  const stairBelow = levelBelow?.stairs.find(({ center }) =>
    isSamePoint(center, point, tolerances.join),
  );
  const [x, y] = (
    stairBelow?.center ?? getMidpoint(corners[0], corners[2])
  ).map(roundMetres);
  return { x, y };
};
