/** Finds the wall behind each stretch of a boundary that follows wall faces. */
import { getBounds } from '../geometry/bounds.js';
import { maxBy } from '../geometry/collections.js';
import { dot, getMidpoint, TOLERANCE } from '../geometry/point.js';
import { getPolygonEdges } from '../geometry/polygon.js';
import {
  getAxisPoint,
  getLateralOffset,
  getSegmentDistance,
  projectSegment,
} from '../geometry/segment.js';

const MIN_PARALLEL_COSINE = 0.999;

const findFaceStretches = (edge, bodies) => {
  const stretches = [];
  bodies.forEach(body => {
    const cosine = dot(edge.direction, body.direction);
    if (Math.abs(cosine) < MIN_PARALLEL_COSINE) {
      return;
    }
    const side = Math.sign(cosine);
    const extent = projectSegment(edge, body.startTip.point, body.endTip.point);
    const from = Math.max(extent.from, 0);
    const to = Math.min(extent.to, edge.length);
    const faceDistance =
      getLateralOffset(body, getAxisPoint(edge, (from + to) / 2)) -
      side * body.halfThickness;
    if (to - from > TOLERANCE && Math.abs(faceDistance) <= TOLERANCE) {
      stretches.push({ body, side, from, to });
    }
  });
  return stretches.sort((a, b) => a.from - b.from);
};

const createEdge = (edge, from, to, body, side) => ({
  start: from === 0 ? edge.start : getAxisPoint(edge, from),
  end: to === edge.length ? edge.end : getAxisPoint(edge, to),
  direction: edge.direction,
  normal: edge.normal,
  length: to - from,
  wallId: body.wall.id,
  side,
  isOpen: body.isOpen,
});

/** An edge on no wall's side, such as a free end or a bevel, belongs to the nearest wall. */
const createCapEdge = (edge, bodies) => {
  const midpoint = getMidpoint(edge.start, edge.end);
  const nearestBody = maxBy(
    bodies,
    body =>
      body.halfThickness - getSegmentDistance(midpoint, body.start, body.end),
  );
  return createEdge(edge, 0, edge.length, nearestBody, 0);
};

const splitEdgeByWall = (edge, joins) => {
  const nearbyBodies = joins.findNearbyBodies(
    getBounds([edge.start, edge.end]),
  );
  const stretches = findFaceStretches(edge, nearbyBodies);
  if (stretches.length === 0) {
    return [
      createCapEdge(
        edge,
        nearbyBodies.length > 0 ? nearbyBodies : joins.bodies,
      ),
    ];
  }
  const edges = [];
  let from = 0;
  let current = stretches[0];
  stretches.forEach(next => {
    if (next.to > current.to + TOLERANCE) {
      edges.push(
        createEdge(edge, from, current.to, current.body, current.side),
      );
      from = current.to;
      current = next;
    }
  });
  edges.push(createEdge(edge, from, edge.length, current.body, current.side));
  return edges;
};

/** `rings` must be wound so that their normals point away from the walls. */
export const findWallEdges = (rings, joins) =>
  rings.flatMap(getPolygonEdges).flatMap(edge => splitEdgeByWall(edge, joins));
