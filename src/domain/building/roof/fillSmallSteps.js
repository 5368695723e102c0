import { cross, dot, getDistance } from '../../geometry/point.js';
import { getPolygonEdges } from '../../geometry/polygon.js';
import { createRegion } from '../../geometry/region.js';
import { getLateralOffset, intersectLines } from '../../geometry/segment.js';

const MAX_STEP_LENGTH = 0.16;
const MAX_PARALLEL_SINE = 0.001;

/** Returns `ring` with the inner side of the step at edge `index` moved out to the outer side, or null. */
const fillStep = (ring, edges, index) => {
  const getEdge = shift => edges[(index + shift + edges.length) % edges.length];
  const [before, step, after] = [-1, 0, 1].map(getEdge);
  if (
    step.length > MAX_STEP_LENGTH ||
    dot(before.direction, after.direction) < 0 ||
    Math.abs(cross(before.direction, after.direction)) > MAX_PARALLEL_SINE
  ) {
    return null;
  }
  const [oldCorner, corner] =
    getLateralOffset(before, after.start) > 0
      ? [after.end, intersectLines(before, getEdge(2))]
      : [before.start, intersectLines(after, getEdge(-2))];
  if (!corner || getDistance(corner, oldCorner) > 2 * MAX_STEP_LENGTH) {
    return null;
  }
  return ring
    .filter(point => point !== step.start && point !== step.end)
    .map(point => (point === oldCorner ? corner : point));
};

const fillRingSteps = ring => {
  const edges = getPolygonEdges(ring);
  for (let index = 0; index < edges.length; index++) {
    const filledRing = fillStep(ring, edges, index);
    if (filledRing) {
      return fillRingSteps(filledRing);
    }
  }
  return ring;
};

/**
 * Straightens the steps that a change of wall thickness or an open wall leaves
 * in a facade. An eave runs past such a step; following it would add a hip and a valley.
 */
export const fillSmallSteps = ({ outer, holes }) =>
  createRegion(fillRingSteps(outer), holes.map(fillRingSteps));
