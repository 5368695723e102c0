/** Polygons, as arrays of points with no repeated closing point. */
import { getBounds } from './bounds.js';
import { maxBy } from './collections.js';
import { fromFrame, getNearestXAxis, toFrame } from './frame.js';
import { getDistance, getNormal, TOLERANCE } from './point.js';
import { createAxis, getSegmentDistance } from './segment.js';

/** Shoelace formula. The area is positive when each edge's normal points inwards. */
export const getSignedArea = polygon => {
  let doubledArea = 0;
  for (let index = 0; index < polygon.length; index++) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    doubledArea += (start[0] - end[0]) * (start[1] + end[1]);
  }
  return doubledArea / 2;
};

export const getPolygonArea = polygon => Math.abs(getSignedArea(polygon));

export const getPolygonPerimeter = polygon =>
  polygon.reduce(
    (sum, point, index) =>
      sum + getDistance(point, polygon[(index + 1) % polygon.length]),
    0,
  );

/** Returns one axis for each edge. */
export const getPolygonEdges = polygon =>
  polygon.map((point, index) =>
    createAxis(point, polygon[(index + 1) % polygon.length]),
  );

/** Returns the polygon wound so that its signed area has the given `sign`. */
export const orientPolygon = (polygon, sign = 1) =>
  getSignedArea(polygon) * sign < 0 ? [...polygon].reverse() : polygon;

export const isPointInPolygon = (point, polygon) => {
  const x = point[0];
  const y = point[1];
  let isInside = false;
  for (let index = 0; index < polygon.length; index++) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    if (
      start[1] > y !== end[1] > y &&
      x <
        start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1])
    ) {
      isInside = !isInside;
    }
  }
  return isInside;
};

/** True when the triangle of three consecutive vertices is no higher than `tolerance`. */
const isRedundantVertex = (previous, point, next, tolerance) => {
  const ax = point[0] - previous[0];
  const ay = point[1] - previous[1];
  const bx = next[0] - point[0];
  const by = next[1] - point[1];
  const doubledArea = ax * by - ay * bx;
  const squaredBase = Math.max(
    ax * ax + ay * ay,
    bx * bx + by * by,
    (ax + bx) * (ax + bx) + (ay + by) * (ay + by),
  );
  return doubledArea * doubledArea <= tolerance * tolerance * squaredBase;
};

/** Removes repeated points, collinear points and spikes. A degenerate polygon becomes empty. */
export const simplifyPolygon = (polygon, tolerance = TOLERANCE) => {
  const keptPoints = [];
  for (let index = 0; index < polygon.length; index++) {
    const previous =
      keptPoints.length > 0
        ? keptPoints[keptPoints.length - 1]
        : polygon[polygon.length - 1];
    const next =
      index + 1 < polygon.length
        ? polygon[index + 1]
        : (keptPoints[0] ?? previous);
    if (!isRedundantVertex(previous, polygon[index], next, tolerance)) {
      keptPoints.push(polygon[index]);
    }
  }
  return keptPoints.length === polygon.length
    ? polygon
    : simplifyPolygon(keptPoints, tolerance);
};

export const getBoundaryDistance = (point, polygon) =>
  polygon.reduce(
    (distance, start, index) =>
      Math.min(
        distance,
        getSegmentDistance(point, start, polygon[(index + 1) % polygon.length]),
      ),
    Infinity,
  );

/**
 * Returns the bounding rectangle aligned with the longest edge. `width` runs
 * along `xAxis`, the rectangle's direction nearest to +x.
 */
export const getOrientedBox = polygon => {
  const longestEdge = maxBy(getPolygonEdges(polygon), edge => edge.length);
  const xAxis = getNearestXAxis(longestEdge.direction);
  const { minX, minY, maxX, maxY } = getBounds(
    polygon.map(point => toFrame(point, xAxis)),
  );
  return {
    center: fromFrame([(minX + maxX) / 2, (minY + maxY) / 2], xAxis),
    xAxis,
    yAxis: getNormal(xAxis),
    width: maxX - minX,
    depth: maxY - minY,
  };
};
