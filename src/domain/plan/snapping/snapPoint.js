/** Snaps a point to corners, segments, 45° angles, alignments and the step. */
import {
  add,
  getDistance,
  isSamePoint,
  rotatePoint,
  TOLERANCE,
} from '../../geometry/point.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getLateralOffset,
  getSegmentDistance,
  intersectLines,
} from '../../geometry/segment.js';
import { isOnLine, isParallel } from '../wallGeometry.js';
import { findNearest, roundToStep } from './tolerances.js';

const RAY_ANGLES = [0, 90, 180, 270, 45, 135, 225, 315];
const X_AXIS = [1, 0];
const Y_AXIS = [0, 1];

// A corner this close to a right angle is the centre of the wall whose face the ray follows.
const MAX_FACE_DISTANCE = 0.16;

/** A line that attracts a point from `reach` away. */
const createSnapLine = (kind, start, direction, reach) => ({
  ...createAxis(start, add(start, direction)),
  kind,
  reach,
});

const getLineDistance = (point, line) =>
  Math.abs(getLateralOffset(line, point));

/** Angles count from the sheet's axes, and from each segment at the anchor. */
const findRay = (point, { anchor, segments, tolerances }) => {
  const baseDirections = segments
    .filter(
      ({ start, end }) => getSegmentDistance(anchor, start, end) <= TOLERANCE,
    )
    .map(segment => segment.direction);
  const rays = [X_AXIS, ...baseDirections]
    .flatMap(base => RAY_ANGLES.map(angle => rotatePoint(base, angle)))
    .map(direction => createSnapLine('ray', anchor, direction, tolerances.join))
    .filter(ray => getAxisOffset(ray, point) > 0);
  return findNearest(rays, ray => getLineDistance(point, ray), tolerances.join);
};

const findSegmentLines = (point, { segments, anchor, tolerances }) =>
  segments
    .map(segment => ({
      segment,
      distance: getSegmentDistance(point, segment.start, segment.end),
      reach: Math.max(tolerances.join, (segment.thickness ?? 0) / 2),
    }))
    // The wall that a stroke starts on must not hold back a short wall that leaves it.
    .filter(
      ({ segment, distance, reach }) =>
        distance <= reach && !(anchor && isOnLine(anchor, segment)),
    )
    .sort((a, b) => a.distance - b.distance)
    .map(({ segment, reach }) =>
      createSnapLine('segment', segment.start, segment.direction, reach),
    );

const findAlignmentLines = (point, { corners, tolerances }) =>
  [Y_AXIS, X_AXIS].flatMap((direction, coordinateIndex) => {
    const getGap = corner =>
      Math.abs(corner[coordinateIndex] - point[coordinateIndex]);
    const corner = findNearest(corners, getGap, tolerances.align);
    return corner
      ? createSnapLine('alignment', corner, direction, tolerances.align)
      : [];
  });

const createSnap = (point, lines) => ({
  point,
  isAttached: lines.some(line => line.kind === 'segment'),
  guides: lines
    .filter(line => line.kind !== 'segment')
    .map(line => [line.start, point]),
});

const snapToLines = (point, [line, ...otherLines], options) => {
  const { tolerances, getStartInset = () => 0 } = options;
  const offset = getAxisOffset(line, point);
  const crossLine = otherLines.find(
    other =>
      !isParallel(line, other) &&
      Math.abs(getAxisOffset(line, intersectLines(line, other)) - offset) <=
        Math.SQRT2 * other.reach,
  );
  if (crossLine) {
    return createSnap(intersectLines(line, crossLine), [line, crossLine]);
  }
  const inset = line.kind === 'ray' ? getStartInset(line) : 0;
  const roundedOffset = inset + roundToStep(offset - inset, tolerances.step);
  return createSnap(getAxisPoint(line, roundedOffset), [line]);
};

/**
 * Returns the snapped `point`, whether it `isAttached` to one of `corners` or
 * `segments`, and the `guides` that explain it. With an `anchor`, it is the end
 * of a line from there, whose length is rounded from `getStartInset(axis)`.
 */
export const snapPoint = (point, options) => {
  const { anchor, tolerances } = options;
  const corners = options.corners.filter(
    corner => !anchor || !isSamePoint(corner, anchor),
  );
  const ray = anchor && findRay(point, options);
  const corner = findNearest(
    corners,
    candidate => getDistance(point, candidate),
    tolerances.join,
  );
  const segmentLines = findSegmentLines(point, options);
  const isRayBesideCorner =
    corner &&
    ray &&
    !isOnLine(corner, ray) &&
    isOnLine(corner, ray, MAX_FACE_DISTANCE) &&
    segmentLines.some(line => !isParallel(line, ray));
  if (corner && !isRayBesideCorner) {
    return { point: corner, isAttached: true, guides: [] };
  }
  const lines = [
    ...(ray ? [ray] : []),
    ...segmentLines,
    ...findAlignmentLines(point, { corners, tolerances }),
  ];
  return lines.length > 0
    ? snapToLines(point, lines, options)
    : createSnap(
        point.map(value => roundToStep(value, tolerances.step)),
        [],
      );
};
