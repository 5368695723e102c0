/** Divides a roof outline into slopes. A slope is a plan `polygon` that rises with the distance from its `eave` axis. */
import { maxBy } from '../../geometry/collections.js';
import {
  addScaled,
  cross,
  dot,
  interpolate,
  TOLERANCE,
} from '../../geometry/point.js';
import {
  getBoundaryDistance,
  getOrientedBox,
  getPolygonEdges,
} from '../../geometry/polygon.js';
import {
  createRegion,
  getRegionArea,
  getRings,
} from '../../geometry/region.js';
import {
  createAxis,
  getAxisPoint,
  getAxisRectangle,
  getLateralOffset,
} from '../../geometry/segment.js';
import { computeSkeletonSlopes } from './skeleton.js';

// The skeleton takes cubic time. Outlines with more corners get the roof of their bounding rectangle.
const MAX_SKELETON_VERTEX_COUNT = 120;

// An outline that fills this much of its bounding rectangle is gabled with a single ridge.
const SINGLE_RIDGE_FILL_RATIO = 0.88;

// A deeper notch, as in a U, would cut into that ridge.
const MAX_SETBACK_RATIO = 0.3;

// One ridge over a wider span, eave to eave, would tower over a house with wings.
const MAX_RIDGE_SPAN = 13;
const MIN_RIDGE_SPAN = 3.5;

// The two sides of a gabled wing are within about 30° of parallel.
const MAX_WING_SIDE_COSINE = -0.85;

/** Returns the bounding rectangle, whose first and third edges are parallel to the ridge. */
const getRidgeRectangle = (
  { center, xAxis, yAxis, width, depth },
  ridgeDirection,
) => {
  const isAlongX =
    width >= depth - TOLERANCE === (ridgeDirection !== 'crosswise');
  const [direction, length, span] = isAlongX
    ? [xAxis, width, depth]
    : [yAxis, depth, width];
  return getAxisRectangle(
    createAxis(center, addScaled(center, direction, 1)),
    -length / 2,
    length / 2,
    span,
  );
};

/** Splits a wide span at the corner nearest its middle, until each part is narrow enough. Returns the valley offsets. */
const findValleyOffsets = (from, to, cornerOffsets) => {
  const offset =
    to - from > MAX_RIDGE_SPAN &&
    maxBy(
      cornerOffsets.filter(
        each => each - from >= MIN_RIDGE_SPAN && to - each >= MIN_RIDGE_SPAN,
      ),
      each => -Math.abs(each - (from + to) / 2),
    );
  return offset
    ? [
        ...findValleyOffsets(from, offset, cornerOffsets),
        offset,
        ...findValleyOffsets(offset, to, cornerOffsets),
      ]
    : [];
};

/** Returns two slopes for each ridge. The ridges are parallel, and a valley between two lies at the wall top. */
const createParallelRidgeSlopes = (rectangle, corners, overhang) => {
  const [firstEave, verge] = getPolygonEdges(rectangle);
  const getLine = offset =>
    [0, firstEave.length].map(along => getAxisPoint(firstEave, along, offset));
  const createSlope = (eaveLine, from, to) => ({
    eave: createAxis(...eaveLine),
    polygon: [...getLine(from), ...getLine(to).reverse()],
  });
  const stops = [
    0,
    ...findValleyOffsets(
      0,
      verge.length,
      corners.map(corner => getLateralOffset(firstEave, corner)),
    ),
    verge.length,
  ];
  return stops.slice(1).flatMap((to, index) => {
    const from = stops[index];
    const nearEave = index === 0 ? from : from - overhang;
    const farEave = to === verge.length ? to : to + overhang;
    const ridge = (nearEave + farEave) / 2;
    return [
      createSlope(getLine(nearEave), from, ridge),
      createSlope(getLine(farEave).reverse(), ridge, to),
    ];
  });
};

/** Replaces the triangular hip at the end of each wing by extending the slopes on its two sides. */
const convertHipsToGables = hipSlopes => {
  const keptSlopes = new Set(hipSlopes);
  const extensions = [];
  hipSlopes
    .filter(({ polygon }) => polygon.length === 3)
    .sort((a, b) => a.eave.length - b.eave.length)
    .forEach(hip => {
      const { start, end } = hip.eave;
      const previous = hipSlopes.find(({ eave }) => eave.end === start);
      const next = hipSlopes.find(({ eave }) => eave.start === end);
      const previousRun = getLateralOffset(previous.eave, end);
      const nextRun = getLateralOffset(next.eave, start);
      const apex = maxBy(hip.polygon, point =>
        getLateralOffset(hip.eave, point),
      );
      const reachesApex = slope =>
        keptSlopes.has(slope) &&
        Math.abs(
          getLateralOffset(slope.eave, apex) - getLateralOffset(hip.eave, apex),
        ) <
          2 * TOLERANCE;
      const isWingEnd =
        reachesApex(previous) &&
        reachesApex(next) &&
        previousRun > 0 &&
        nextRun > 0 &&
        dot(previous.eave.normal, next.eave.normal) < MAX_WING_SIDE_COSINE;
      if (isWingEnd) {
        const ridgeEnd = interpolate(
          start,
          end,
          nextRun / (previousRun + nextRun),
        );
        keptSlopes.delete(hip);
        extensions.push(
          { eave: previous.eave, polygon: [start, ridgeEnd, apex] },
          { eave: next.eave, polygon: [ridgeEnd, end, apex] },
        );
      }
    });
  return [...keptSlopes, ...extensions];
};

const hasHip = slopes =>
  slopes.some(({ eave }) =>
    slopes.some(
      next =>
        next.eave.start === eave.end &&
        cross(eave.direction, next.eave.direction) > 0,
    ),
  );

const computeHipSlopes = outline =>
  getRings(outline).flat().length <= MAX_SKELETON_VERTEX_COUNT
    ? computeSkeletonSlopes(outline)
    : null;

/** Returns slopes with a ridge along each wing, or null where a single ridge suits the outline better. */
const computeCrossGableSlopes = (outline, box, rectangle) => {
  const maxSetback = MAX_SETBACK_RATIO * Math.min(box.width, box.depth);
  const isNearlyRectangular =
    outline.holes.length === 0 &&
    outline.outer.every(
      corner => getBoundaryDistance(corner, rectangle) <= maxSetback,
    ) &&
    getRegionArea(outline) >= SINGLE_RIDGE_FILL_RATIO * box.width * box.depth;
  const hipSlopes =
    isNearlyRectangular && outline.outer.length === 4
      ? null
      : computeHipSlopes(outline);
  const slopes = hipSlopes && convertHipsToGables(hipSlopes);
  return slopes && isNearlyRectangular && hasHip(slopes) ? null : slopes;
};

/** Returns slopes that cover `outline` once. They may extend beyond it. */
export const createSlopes = (outline, { type, ridgeDirection, overhang }) => {
  const box = getOrientedBox(outline.outer);
  const rectangle = getRidgeRectangle(box, ridgeDirection);
  if (type === 'hip') {
    return (
      computeHipSlopes(outline) ??
      computeSkeletonSlopes(createRegion(rectangle))
    );
  }
  const wingSlopes =
    ridgeDirection === 'crosswise'
      ? null
      : computeCrossGableSlopes(outline, box, rectangle);
  return (
    wingSlopes ??
    createParallelRidgeSlopes(rectangle, getRings(outline).flat(), overhang)
  );
};
