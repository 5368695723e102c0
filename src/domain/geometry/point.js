/** Points and vectors, as `[x, y]` in metres. */

/** Distance in metres below which two positions count as one. */
export const TOLERANCE = 0.001;

export const add = (a, b) => [a[0] + b[0], a[1] + b[1]];

export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1]];

export const scale = (vector, factor) => [
  vector[0] * factor,
  vector[1] * factor,
];

/** Returns `point + vector * factor`. */
export const addScaled = (point, vector, factor) => [
  point[0] + vector[0] * factor,
  point[1] + vector[1] * factor,
];

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1];

export const cross = (a, b) => a[0] * b[1] - a[1] * b[0];

export const getDistance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Returns the unit vector from `start` to `end`, or +x if they coincide. */
export const getDirection = (start, end) => {
  const length = getDistance(start, end);
  return length > 0
    ? [(end[0] - start[0]) / length, (end[1] - start[1]) / length]
    : [1, 0];
};

/** Returns `[-dy, dx]`. Subtracting from zero avoids a negative zero. */
export const getNormal = direction => [0 - direction[1], direction[0]];

export const interpolate = (a, b, fraction) => [
  a[0] + (b[0] - a[0]) * fraction,
  a[1] + (b[1] - a[1]) * fraction,
];

export const getMidpoint = (a, b) => interpolate(a, b, 0.5);

/** Returns the signed distance from `origin` to `point` along the unit vector `axis`. */
export const projectOnAxis = (point, origin, axis) =>
  (point[0] - origin[0]) * axis[0] + (point[1] - origin[1]) * axis[1];

export const toRadians = degrees => (degrees * Math.PI) / 180;

export const toDegrees = radians => (radians * 180) / Math.PI;

/** A positive angle turns clockwise on the plan, where y runs down. */
export const rotatePoint = (point, degrees, pivot = [0, 0]) => {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  const [x, y] = subtract(point, pivot);
  return [pivot[0] + x * cosine - y * sine, pivot[1] + x * sine + y * cosine];
};

export const isSamePoint = (a, b, tolerance = TOLERANCE) =>
  getDistance(a, b) <= tolerance;
