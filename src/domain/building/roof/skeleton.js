/**
 * Straight skeleton by wavefront propagation. Every edge moves inwards at unit
 * speed and sweeps one roof face.
 *
 * House outlines make many events simultaneous, so events are not handled one
 * by one. After each advance the wavefront is rebuilt as a planar graph: close
 * vertices merge, edges split at the vertices on them, opposite edges cancel,
 * and the remainder is linked again by angle.
 */
import { groupBy, maxBy, sumBy } from '../../geometry/collections.js';
import {
  add,
  addScaled,
  cross,
  dot,
  isSamePoint,
  projectOnAxis,
  scale,
  subtract,
} from '../../geometry/point.js';
import { getPolygonArea, simplifyPolygon } from '../../geometry/polygon.js';
import { getRegionArea, getRegionEdges } from '../../geometry/region.js';
import { getLateralOffset } from '../../geometry/segment.js';

// Merge distances in metres, tried in order until the result verifies.
const MERGE_DISTANCES = [5e-4, 1e-6, 2e-3, 1e-8];
const MAX_STEPS_PER_EDGE = 4;
const MAX_HEIGHT_ERROR = 0.005;
const MAX_AREA_ERROR = 1e-4;
const MIN_CLOSING_SPEED = 1e-9;

/** Links each front to the one that turns most sharply inwards from its end. Returns false if the graph is inconsistent. */
const linkFronts = fronts => {
  const frontsByStart = groupBy(fronts, front => front.start);
  return fronts.every(front => {
    const { direction, normal } = front.eave;
    const next = maxBy(frontsByStart.get(front.end) ?? [], ({ eave }) =>
      Math.atan2(
        cross(direction, eave.direction),
        dot(direction, eave.direction),
      ),
    );
    if (!next || next.startVelocity) {
      return false;
    }
    const bisector = add(normal, next.eave.normal);
    front.endVelocity = scale(bisector, 2 / dot(bisector, bisector));
    front.isEndReflex = cross(direction, next.eave.direction) < 0;
    next.startVelocity = front.endVelocity;
    return Number.isFinite(front.endVelocity[0]);
  });
};

const getCollapseTime = ({ start, end, startVelocity, endVelocity, eave }) => {
  const closingSpeed = dot(
    subtract(startVelocity, endVelocity),
    eave.direction,
  );
  return closingSpeed > MIN_CLOSING_SPEED
    ? Math.max(0, projectOnAxis(end, start, eave.direction)) / closingSpeed
    : Infinity;
};

const getImpactTime = (point, velocity, front, mergeDistance) => {
  const { direction, normal } = front.eave;
  const closingSpeed = 1 - dot(velocity, normal);
  const distance = projectOnAxis(point, front.start, normal);
  if (
    point === front.start ||
    point === front.end ||
    closingSpeed < MIN_CLOSING_SPEED ||
    distance <= 0
  ) {
    return Infinity;
  }
  const time = distance / closingSpeed;
  const impact = addScaled(point, velocity, time);
  const isOnFront =
    projectOnAxis(
      impact,
      addScaled(front.start, front.startVelocity, time),
      direction,
    ) >=
      -mergeDistance / 2 &&
    projectOnAxis(
      impact,
      addScaled(front.end, front.endVelocity, time),
      direction,
    ) <=
      mergeDistance / 2;
  return isOnFront ? time : Infinity;
};

const findNextEventTime = (fronts, mergeDistance) => {
  let time = Math.min(...fronts.map(getCollapseTime));
  fronts
    .filter(front => front.isEndReflex)
    .forEach(({ end, endVelocity }) =>
      fronts.forEach(front => {
        time = Math.min(
          time,
          getImpactTime(end, endVelocity, front, mergeDistance),
        );
      }),
    );
  return time;
};

const splitFront = ({ eave, start, end }, vertices, mergeDistance) => {
  const getOffset = point => projectOnAxis(point, start, eave.direction);
  const length = getOffset(end);
  const innerVertices = vertices
    .filter(
      point =>
        Math.abs(projectOnAxis(point, start, eave.normal)) <= mergeDistance &&
        getOffset(point) > 0 &&
        getOffset(point) < length,
    )
    .sort((a, b) => getOffset(a) - getOffset(b));
  return [start, ...innerVertices].map((point, index) => ({
    eave,
    start: point,
    end: innerVertices[index] ?? end,
  }));
};

/** Moves the fronts by `time`, appends the face borders that they trace to `borders`, and returns the new fronts. */
const advanceFronts = (fronts, time, borders, mergeDistance) => {
  const vertices = [];
  const moveVertex = (point, velocity) => {
    const target = addScaled(point, velocity, time);
    const existingVertex = vertices.find(vertex =>
      isSamePoint(vertex, target, mergeDistance),
    );
    if (!existingVertex) {
      vertices.push(target);
    }
    return existingVertex ?? target;
  };
  const movedFronts = fronts
    .map(front => {
      const { eave } = front;
      const start = moveVertex(front.start, front.startVelocity);
      const end = moveVertex(front.end, front.endVelocity);
      borders.push(
        { eave, start: front.end, end },
        { eave, start, end: front.start },
      );
      return { eave, start, end };
    })
    .filter(({ start, end }) => start !== end)
    .flatMap(front => splitFront(front, vertices, mergeDistance));

  const frontsByStart = groupBy(movedFronts, front => front.start);
  const isRidge = ({ start, end }) =>
    frontsByStart.get(end)?.some(other => other.end === start);
  movedFronts
    .filter(isRidge)
    .forEach(({ eave, start, end }) =>
      borders.push({ eave, start: end, end: start }),
    );
  return movedFronts.filter(front => !isRidge(front));
};

const traceFace = (eave, borders) => {
  const bordersByStart = groupBy(borders, border => border.start);
  const polygon = [eave.start];
  let point = eave.end;
  while (point && point !== eave.start) {
    polygon.push(point);
    point = bordersByStart.get(point)?.pop()?.end;
  }
  return polygon;
};

const propagateWavefront = (region, mergeDistance) => {
  const eaves = getRegionEdges(region);
  const borders = [];
  let fronts = eaves.map(eave => ({ eave, start: eave.start, end: eave.end }));
  let elapsedTime = 0;
  const hasDrifted = ({ eave, start, end }) =>
    [start, end].some(
      point =>
        Math.abs(getLateralOffset(eave, point) - elapsedTime) >
        MAX_HEIGHT_ERROR,
    );

  for (let step = 0; fronts.length > 0; step++) {
    if (
      step > MAX_STEPS_PER_EDGE * eaves.length ||
      fronts.some(hasDrifted) ||
      !linkFronts(fronts)
    ) {
      return null;
    }
    const time = findNextEventTime(fronts, mergeDistance);
    if (!Number.isFinite(time)) {
      return null;
    }
    elapsedTime += time;
    fronts = advanceFronts(fronts, time, borders, mergeDistance);
  }

  const bordersByEave = groupBy(borders, border => border.eave);
  const polygons = eaves.map(eave => traceFace(eave, bordersByEave.get(eave)));
  const areaRatio = sumBy(polygons, getPolygonArea) / getRegionArea(region);
  return Math.abs(areaRatio - 1) <= MAX_AREA_ERROR
    ? eaves.map((eave, index) => ({
        eave,
        polygon: simplifyPolygon(polygons[index]),
      }))
    : null;
};

/** Returns one `{ eave, polygon }` slope for each edge of `region`, or null if no attempt adds up to its area. */
export const computeSkeletonSlopes = region => {
  for (const mergeDistance of MERGE_DISTANCES) {
    const slopes = propagateWavefront(region, mergeDistance);
    if (slopes) {
      return slopes;
    }
  }
  return null;
};
