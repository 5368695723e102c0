/**
 * A band is an axis with a `thickness`, in metres: a stroke, a wall or a gap.
 * In its own frame, `along` runs from `start` and `across` runs along its normal.
 */
import { cross, rotatePoint, toDegrees, toRadians } from '../geometry/point.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getAxisRectangle,
  getLateralOffset,
  projectSegment,
} from '../geometry/segment.js';
import { getSubAxis } from '../geometry/intervals.js';
import { getPixel } from './raster/raster.js';

const MAX_PARALLEL_SINE = Math.sin(toRadians(8));

export const createBand = (start, end, thickness) => {
  const band = createAxis(start, end);
  band.thickness = thickness;
  return band;
};

export const getCenter = band => getAxisPoint(band, band.length / 2);

export const getLength = band => band.length;

export const getThickness = band => band.thickness;

export const getArea = band => band.length * band.thickness;

/** Returns the part of the band's axis between `from` and `to`, which may lie past its ends. Other fields are kept. */
export const sliceBand = (band, from, to, across = 0) => ({
  ...band,
  ...getSubAxis(band, { from, to }, across),
});

/** Returns a plain band over an interval of the band's axis. */
export const createSpanBand = (band, span) => ({
  ...getSubAxis(band, span),
  thickness: band.thickness,
});

export const reverseBand = band => sliceBand(band, band.length, 0);

/** Returns the band turned clockwise about its centre by `angle`, in radians. */
export const turnBand = (band, angle) => {
  const turnPoint = point =>
    rotatePoint(point, toDegrees(angle), getCenter(band));
  return { ...band, ...createAxis(turnPoint(band.start), turnPoint(band.end)) };
};

/** Returns the `count` longest bands, longest first. */
export const keepLongest = (bands, count) =>
  [...bands].sort((a, b) => b.length - a.length).slice(0, count);

export const getSine = (first, second) =>
  cross(first.direction, second.direction);

export const areParallel = (first, second) =>
  Math.abs(getSine(first, second)) <= MAX_PARALLEL_SINE;

export const containsPoint = (band, point, margin = 0) => {
  if (Math.abs(getLateralOffset(band, point)) > band.thickness / 2 + margin) {
    return false;
  }
  const along = getAxisOffset(band, point);
  return along >= -margin && along <= band.length + margin;
};

/** Returns the interval `{ from, to }` of `band`'s axis onto which `other` projects. */
export const projectBand = (band, other) =>
  projectSegment(band, other.start, other.end);

/** Returns the interval `{ from, to }` of `band`'s endless strip, widened by `margin`, that `other` occupies, or null. */
export const findCrossing = (band, other, margin = 0) => {
  const limit = band.thickness / 2 + margin;
  const half = other.thickness / 2;
  const startAcross = getLateralOffset(band, other.start);
  const endAcross = getLateralOffset(band, other.end);
  if (
    (startAcross > limit + half && endAcross > limit + half) ||
    (startAcross < -limit - half && endAcross < -limit - half)
  ) {
    return null;
  }
  const corners = getAxisRectangle(other, 0, other.length, other.thickness);
  const positions = [];
  let previousAlong = getAxisOffset(band, corners[3]);
  let previousAcross = getLateralOffset(band, corners[3]);
  for (const corner of corners) {
    const along = getAxisOffset(band, corner);
    const across = getLateralOffset(band, corner);
    if (Math.abs(across) <= limit) {
      positions.push(along);
    }
    for (let side = -1; side <= 1; side += 2) {
      const share = (side * limit - previousAcross) / (across - previousAcross);
      if (share > 0 && share < 1) {
        positions.push(previousAlong + share * (along - previousAlong));
      }
    }
    previousAlong = along;
    previousAcross = across;
  }
  return positions.length
    ? { from: Math.min(...positions), to: Math.max(...positions) }
    : null;
};

export const areTouching = (band, other, margin) => {
  const crossing = findCrossing(band, other, margin);
  return (
    crossing !== null &&
    crossing.from <= band.length + margin &&
    crossing.to >= -margin
  );
};

export const samplePixel = (raster, { start, direction }, along, across) =>
  getPixel(
    raster,
    start[0] + along * direction[0] - across * direction[1],
    start[1] + along * direction[1] + across * direction[0],
  );

/** Sets every pixel whose centre lies within `margin` of the band. */
export const paintBand = (raster, band, value, margin = 0) => {
  const { width, height, metresPerPixel, data } = raster;
  const corners = getAxisRectangle(
    band,
    -margin,
    band.length + margin,
    band.thickness + 2 * margin,
  );
  const xs = corners.map(([x]) => x / metresPerPixel);
  const ys = corners.map(([, y]) => y / metresPerPixel);
  const bottom = Math.min(height, Math.round(Math.max(...ys)));
  for (let y = Math.max(0, Math.round(Math.min(...ys))); y < bottom; y++) {
    let left = width;
    let right = 0;
    for (let index = 0, previous = 3; index < 4; previous = index++) {
      const share = (y + 0.5 - ys[previous]) / (ys[index] - ys[previous]);
      if (share >= 0 && share <= 1) {
        const x = Math.round(xs[previous] + share * (xs[index] - xs[previous]));
        left = Math.min(left, x);
        right = Math.max(right, x);
      }
    }
    data.fill(
      value,
      y * width + Math.max(0, left),
      y * width + Math.min(width, right),
    );
  }
};

/** Returns the stretch of `axis` that spans all of `bands`. */
export const spanBands = (axis, bands) => {
  const intervals = bands.map(band => projectBand(axis, band));
  return sliceBand(
    axis,
    Math.min(...intervals.map(({ from }) => from)),
    Math.max(...intervals.map(({ to }) => to)),
  );
};
