/**
 * A band is a straight strip `{ start, end, direction, length, thickness }` in metres: a stroke, a wall or a gap.
 * In its own frame, `along` runs from `start` and `across` runs along its normal.
 */
import { getPixel } from './raster/raster.js';

const MAX_PARALLEL_SINE = Math.sin((8 * Math.PI) / 180);

export const createBand = (start, end, thickness) => {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const direction = length
    ? [(end[0] - start[0]) / length, (end[1] - start[1]) / length]
    : [1, 0];
  return { start, end, direction, length, thickness };
};

export const toPoint = ({ start, direction }, along, across = 0) => [
  start[0] + along * direction[0] - across * direction[1],
  start[1] + along * direction[1] + across * direction[0],
];

export const getAlong = ({ start, direction }, point) =>
  (point[0] - start[0]) * direction[0] + (point[1] - start[1]) * direction[1];

export const getAcross = ({ start, direction }, point) =>
  (point[1] - start[1]) * direction[0] - (point[0] - start[0]) * direction[1];

export const getCentre = band => toPoint(band, band.length / 2);

export const getArea = band => band.length * band.thickness;

/** Returns the part of the band's axis between `from` and `to`, which may lie past its ends. Other fields are kept. */
export const sliceBand = (band, from, to, across = 0) => ({
  ...band,
  ...createBand(
    toPoint(band, from, across),
    toPoint(band, to, across),
    band.thickness,
  ),
});

export const reverseBand = band => sliceBand(band, band.length, 0);

/** Returns the band turned about its centre to `angle`, in radians. */
export const turnBand = (band, angle) => {
  const axis = {
    ...band,
    start: getCentre(band),
    direction: [Math.cos(angle), Math.sin(angle)],
  };
  return sliceBand(axis, -band.length / 2, band.length / 2);
};

export const getSine = ({ direction: first }, { direction: second }) =>
  first[0] * second[1] - first[1] * second[0];

export const areParallel = (first, second) =>
  Math.abs(getSine(first, second)) <= MAX_PARALLEL_SINE;

export const containsPoint = (band, point, margin = 0) => {
  if (Math.abs(getAcross(band, point)) > band.thickness / 2 + margin) {
    return false;
  }
  const along = getAlong(band, point);
  return along >= -margin && along <= band.length + margin;
};

/** Returns `[from, to]`, the interval of `band`'s axis onto which `other` projects. */
export const projectBand = (band, other) => {
  const first = getAlong(band, other.start);
  const second = getAlong(band, other.end);
  return first < second ? [first, second] : [second, first];
};

/** Returns `[from, to]`, the interval of `band`'s endless strip, widened by `margin`, that `other` occupies, or null. */
export const findCrossing = (band, other, margin = 0) => {
  const limit = band.thickness / 2 + margin;
  const half = other.thickness / 2;
  const startAcross = getAcross(band, other.start);
  const endAcross = getAcross(band, other.end);
  if (
    (startAcross > limit + half && endAcross > limit + half) ||
    (startAcross < -limit - half && endAcross < -limit - half)
  ) {
    return null;
  }
  const corners = [
    toPoint(other, 0, -half),
    toPoint(other, other.length, -half),
    toPoint(other, other.length, half),
    toPoint(other, 0, half),
  ];
  const positions = [];
  let previousAlong = getAlong(band, corners[3]);
  let previousAcross = getAcross(band, corners[3]);
  for (const corner of corners) {
    const along = getAlong(band, corner);
    const across = getAcross(band, corner);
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
    ? [Math.min(...positions), Math.max(...positions)]
    : null;
};

export const areTouching = (band, other, margin) => {
  const crossing = findCrossing(band, other, margin);
  return (
    crossing !== null &&
    crossing[0] <= band.length + margin &&
    crossing[1] >= -margin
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
  const half = band.thickness / 2 + margin;
  const corners = [
    toPoint(band, -margin, -half),
    toPoint(band, band.length + margin, -half),
    toPoint(band, band.length + margin, half),
    toPoint(band, -margin, half),
  ];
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
