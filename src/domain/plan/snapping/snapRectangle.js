/**
 * Snaps a rectangle's sides to wall faces and to the lines of other walls.
 *
 * The work is done in the frame of the nearby walls, one coordinate at a time.
 * A `line` is a wall across that coordinate: its centre `position`, its `half`
 * thickness, and the interval `from`, `to` that it covers on the other one.
 */
import { getWallDistance } from '../../building/index.js';
import { getMainDirection } from '../../drawing/getMainDirection.js';
import { getBoundsCorners } from '../../geometry/bounds.js';
import { maxBy } from '../../geometry/collections.js';
import { fromFrame, toFrame } from '../../geometry/frame.js';
import { TOLERANCE } from '../../geometry/point.js';
import { getIntervalOverlap } from '../../geometry/segment.js';
import { findNearest, roundToStep } from './tolerances.js';

const COORDINATE_INDEXES = [0, 1];

/** Returns the x axis of the walls within `reach` of `point`, or else the sheet's. */
export const findLocalXAxis = (walls, point, reach) => {
  const nearbyWalls = walls.filter(
    wall => getWallDistance(point, wall) <= reach,
  );
  return nearbyWalls.length > 0 ? getMainDirection(nearbyWalls) : [1, 0];
};

const createSpan = (a, b) => ({ from: Math.min(a, b), to: Math.max(a, b) });

const listLines = (walls, { xAxis, halfThickness = 0 }, index) =>
  walls.flatMap(wall => {
    const start = toFrame(wall.startJoin.point, xAxis);
    const end = toFrame(wall.endJoin.point, xAxis);
    return Math.abs(start[index] - end[index]) <= TOLERANCE
      ? {
          ...createSpan(start[1 - index], end[1 - index]),
          position: start[index],
          // The rectangle's own wall is built on an open side.
          half: wall.isOpen ? halfThickness : wall.thickness / 2,
          outerSign: Math.sign(
            wall.outerSide * toFrame(wall.normal, xAxis)[index],
          ),
        }
      : [];
  });

/** A side can rest against one of `faces`, or continue one of `alignments`. */
const getTargets = (options, index) => {
  const { walls, wallsBelow = [] } = options;
  const faces = listLines(walls, options, index);
  return {
    faces,
    alignments: [...faces, ...listLines(wallsBelow, options, index)],
  };
};

/** `inwardSign` points from the side into the rectangle. Returns its `value`, with the `guideLine` that it continues. */
const snapSide = (value, inwardSign, crossSpan, targets, options) => {
  const { tolerances, halfThickness } = options;
  const getGap = line => Math.abs(value - line.position) - line.half;
  const face = findNearest(
    targets.faces.filter(
      line => getIntervalOverlap(line, crossSpan) > TOLERANCE,
    ),
    getGap,
    tolerances.join,
  );
  if (face) {
    return { value: face.position + inwardSign * face.half };
  }
  const guideLine = findNearest(targets.alignments, getGap, tolerances.align);
  return (
    guideLine && {
      value: guideLine.position + inwardSign * halfThickness,
      guideLine,
    }
  );
};

const createRectangle = (spans, xAxis) => {
  const [x, y] = spans;
  const guides = spans.flatMap(({ guideLines }, index) =>
    guideLines.filter(Boolean).map(line => {
      const crossSpan = spans[1 - index];
      return [
        Math.min(line.from, crossSpan.from),
        Math.max(line.to, crossSpan.to),
      ].map(value =>
        fromFrame(
          index === 0 ? [line.position, value] : [value, line.position],
          xAxis,
        ),
      );
    }),
  );
  const bounds = { minX: x.from, minY: y.from, maxX: x.to, maxY: y.to };
  return {
    corners: getBoundsCorners(bounds).map(corner => fromFrame(corner, xAxis)),
    guides,
  };
};

/**
 * Returns the `corners`, clockwise from the top left, and the `guides` of the
 * rectangle between two points. `options` are `{ walls, wallsBelow, xAxis,
 * halfThickness, tolerances }`, where `halfThickness` is that of its own walls.
 */
export const snapDraggedRectangle = (origin, point, options) => {
  const { step } = options.tolerances;
  const first = toFrame(origin, options.xAxis);
  const second = toFrame(point, options.xAxis);
  const targets = COORDINATE_INDEXES.map(index => getTargets(options, index));

  const snapSpans = roughSpans =>
    COORDINATE_INDEXES.map(index => {
      const sign = second[index] < first[index] ? -1 : 1;
      const snapEdgeValue = (value, inwardSign) =>
        snapSide(
          value,
          inwardSign,
          roughSpans[1 - index],
          targets[index],
          options,
        );
      const near = snapEdgeValue(first[index], sign) ?? {
        value: roundToStep(first[index], step),
      };
      const far = snapEdgeValue(second[index], -sign) ?? {
        value: near.value + roundToStep(second[index] - near.value, step),
      };
      return {
        ...createSpan(near.value, far.value),
        guideLines: [near.guideLine, far.guideLine],
      };
    });

  // Whether a side touches a wall depends on where the other two sides end up.
  const drawnSpans = COORDINATE_INDEXES.map(index =>
    createSpan(first[index], second[index]),
  );
  return createRectangle(snapSpans(snapSpans(drawnSpans)), options.xAxis);
};

/** Returns where a span of `size` starts when it rests on the nearest face, and the `gap` that it crosses to get there. */
const findRestingPosition = (center, index, size, faces, tolerances) => {
  const getDistance = line =>
    Math.abs(center[index] - line.position) - line.half;
  const crossValue = center[1 - index];
  const face = findNearest(
    faces.filter(({ from, to }) => from <= crossValue && crossValue <= to),
    getDistance,
    Infinity,
  );
  if (!face) {
    return { gap: Infinity };
  }
  // A tap on an outer wall means its outside.
  const sign =
    (getDistance(face) <= tolerances.align && face.outerSign) ||
    (center[index] < face.position ? -1 : 1);
  const facePosition = face.position + sign * face.half;
  return {
    from: sign > 0 ? facePosition : facePosition - size,
    gap: getDistance(face) - size / 2,
  };
};

const listAlignedPositions = (freeFrom, size, alignments, halfThickness) =>
  alignments.flatMap(guideLine =>
    [
      guideLine.position + halfThickness,
      guideLine.position - halfThickness - size,
    ].map(from => ({ from, gap: Math.abs(from - freeFrom), guideLine })),
  );

/**
 * Like `snapDraggedRectangle`, for a rectangle of `sizes` centred near `point`.
 * It is pushed out of a wall that it overlaps, and drawn to a wall or to its
 * line from `options.reachFraction` of its size away.
 */
export const snapPlacedRectangle = (point, sizes, options) => {
  const { xAxis, tolerances, halfThickness, reachFraction = 0 } = options;
  const center = toFrame(point, xAxis);
  const targets = COORDINATE_INDEXES.map(index => getTargets(options, index));
  const restingPositions = sizes.map((size, index) =>
    findRestingPosition(center, index, size, targets[index].faces, tolerances),
  );
  const mainPosition = maxBy(restingPositions, ({ gap }) => -gap);

  const spans = sizes.map((size, index) => {
    const reach = Math.max(tolerances.align, reachFraction * size);
    const freeFrom = center[index] - size / 2;
    const restingPosition = restingPositions[index];
    const canAlign =
      reachFraction > 0 &&
      (restingPosition !== mainPosition || mainPosition.gap > reach);
    const alignedPositions = canAlign
      ? listAlignedPositions(
          freeFrom,
          size,
          targets[index].alignments,
          halfThickness,
        )
      : [];
    const { from, guideLine } = findNearest(
      [restingPosition, ...alignedPositions],
      ({ gap }) => gap,
      reach,
    ) ?? { from: roundToStep(freeFrom, tolerances.step) };
    return { from, to: from + size, guideLines: [guideLine] };
  });
  return createRectangle(spans, xAxis);
};
