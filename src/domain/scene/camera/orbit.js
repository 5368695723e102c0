/**
 * The orbiting camera. An orbit is `{ heading, pitch, zoom, shift }`: where the
 * camera looks in degrees, its magnification of the fitted view, and the 3D
 * offset of its target from the middle of the house.
 */
import { getBounds } from '../../geometry/bounds.js';
import { clamp } from '../../geometry/segment.js';
import { getHalfTangents, getHeading, getViewAxes } from './viewAxes.js';

const FIELD_OF_VIEW_DEG = 38;
const FRAME_MARGINS = { horizontal: 1.1, vertical: 1.25 };
const SKY_BIAS = 0.3;
const PITCH_RANGE = [-89, -2];
const ZOOM_RANGE = [0.45, 6];
const MIN_CAMERA_ELEVATION = 0.6;

const HOME_ANGLES = {
  overview: { turn: -32, pitch: -9 },
  openModel: { turn: -9, pitch: -56 },
};

const dot3 = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const createOrbit = ({ view, site }) => ({
  heading: getHeading(site.front) + 180 + HOME_ANGLES[view].turn,
  pitch: HOME_ANGLES[view].pitch,
  zoom: 1,
  shift: [0, 0, 0],
});

/** Returns the `center`, `radius` and camera `distance` that fit `points` in a frame, seen at `angles`. */
export const fitPoints = (points, angles, aspect) => {
  const { minX, minY, maxX, maxY } = getBounds(points);
  const heights = getBounds(points.map(point => [point[2], 0]));
  const middle = [
    (minX + maxX) / 2,
    (minY + maxY) / 2,
    (heights.minX + heights.maxX) / 2,
  ];
  const { forward, right, up } = getViewAxes(angles);
  const tangents = getHalfTangents(FIELD_OF_VIEW_DEG, aspect);

  const offsets = points.map(point =>
    point.map((value, axis) => value - middle[axis]),
  );
  const findMax = getValue =>
    offsets.reduce((max, offset) => Math.max(max, getValue(offset)), -Infinity);
  // Perspective enlarges the near corner, so the target shifts until both sides need the same distance.
  const fitAlong = (direction, slope) => {
    const [low, high] = [-1, 1].map(side =>
      findMax(
        offset =>
          (side * dot3(offset, direction)) / slope - dot3(offset, forward),
      ),
    );
    return { distance: (low + high) / 2, shift: ((high - low) * slope) / 2 };
  };
  const across = fitAlong(
    right,
    tangents.horizontal / FRAME_MARGINS.horizontal,
  );
  const upwards = fitAlong(up, tangents.vertical / FRAME_MARGINS.vertical);
  const distance = Math.max(across.distance, upwards.distance);
  // A tall frame has height to spare, and sky is a better use of it than lawn.
  const spareHeight = (distance - upwards.distance) * tangents.vertical;
  const upwardShift =
    (upwards.shift * upwards.distance) / distance +
    SKY_BIAS * spareHeight * up[2] ** 2;
  return {
    center: middle.map(
      (value, axis) =>
        value + right[axis] * across.shift + up[axis] * upwardShift,
    ),
    radius: findMax(offset => Math.hypot(...offset)),
    distance,
  };
};

export const turnOrbit = (orbit, headingChange, pitchChange) => ({
  ...orbit,
  heading: orbit.heading + headingChange,
  pitch: clamp(orbit.pitch + pitchChange, ...PITCH_RANGE),
});

export const zoomOrbit = (orbit, factor) => ({
  ...orbit,
  zoom: clamp(orbit.zoom * factor, ...ZOOM_RANGE),
});

/** Moves the house with the fingers. `dx` and `dy` are fractions of the frame's shorter side. */
export const panOrbit = (orbit, fit, [dx, dy]) => {
  const { right, up } = getViewAxes(orbit);
  const span =
    (2 * getHalfTangents(FIELD_OF_VIEW_DEG, 1).vertical * fit.distance) /
    orbit.zoom;
  const shift = orbit.shift.map(
    (value, axis) => value + span * (dy * up[axis] - dx * right[axis]),
  );
  const excess = Math.max(1, Math.hypot(...shift) / fit.radius);
  return { ...orbit, shift: shift.map(value => value / excess) };
};

/** Once the camera is near the house, zooming narrows the lens, so that it never passes through a wall. */
export const getOrbitPose = (orbit, fit, aspect) => {
  const { forward } = getViewAxes(orbit);
  const zoomedDistance = fit.distance / orbit.zoom;
  const distance = Math.max(
    zoomedDistance,
    1.3 * fit.radius + Math.max(0, dot3(orbit.shift, forward)),
  );
  const [x, y, z] = fit.center.map(
    (value, axis) => value + orbit.shift[axis] - forward[axis] * distance,
  );
  const elevation = Math.max(z, MIN_CAMERA_ELEVATION);
  return {
    position: [x, y, elevation],
    forward,
    verticalTangent:
      (getHalfTangents(FIELD_OF_VIEW_DEG, aspect).vertical * zoomedDistance) /
      distance,
    // Android guarantees only 16 bits of depth, so the near plane is as far out as the ground allows.
    near: Math.min(elevation / 2, distance / 6),
    clearDistance: distance + 2 * fit.radius,
  };
};
