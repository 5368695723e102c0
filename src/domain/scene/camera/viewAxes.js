/** A heading is a plan direction in degrees, clockwise from +x. A positive pitch looks up. */
import {
  getNormal,
  rotatePoint,
  scale,
  toDegrees,
  toRadians,
} from '../../geometry/point.js';

export const getHeading = ([x, y]) => toDegrees(Math.atan2(y, x));

/** Returns the camera's 3D unit vectors. */
export const getViewAxes = ({ heading, pitch }) => {
  const direction = rotatePoint([1, 0], heading);
  const [cosine, sine] = rotatePoint([1, 0], pitch);
  return {
    forward: [...scale(direction, cosine), sine],
    right: [...getNormal(direction), 0],
    up: [...scale(direction, -sine), cosine],
  };
};

/** Returns the tangents of half the view angles, when the frame's shorter side spans `fieldOfViewDeg`. */
export const getHalfTangents = (fieldOfViewDeg, aspect) => {
  const vertical =
    Math.tan(toRadians(fieldOfViewDeg / 2)) / Math.min(1, aspect);
  return { vertical, horizontal: vertical * aspect };
};
