/** The shapes of a drawing. docs/drawing.md describes each. */
import { getBounds } from '../geometry/bounds.js';
import { add, rotatePoint, toDegrees } from '../geometry/point.js';
import { orientPolygon } from '../geometry/polygon.js';
import { CAP_HEIGHT, estimateTextWidth } from './textMetrics.js';

// Keeps float noise from turning a vertical label upside down.
const ANGLE_TOLERANCE_DEG = 0.5;

/** Holes wind against the outline, so both fill rules paint an area alike. */
export const createArea = (style, outer, holes = []) => ({
  type: 'area',
  style,
  rings: [orientPolygon(outer), ...holes.map(hole => orientPolygon(hole, -1))],
});

export const createLine = (style, points) => ({ type: 'line', style, points });

/** Runs clockwise on the plan from `startDeg` to the greater `endDeg`. */
export const createArc = (style, center, radius, startDeg, endDeg) => ({
  type: 'arc',
  style,
  center,
  radius,
  startDeg,
  endDeg,
});

export const createCircle = (style, center, radius) => ({
  type: 'circle',
  style,
  center,
  radius,
});

/** One line of text, centred on `point`. `size` is the font size in metres. */
export const createLabel = (style, text, point, size, rotation = 0) => ({
  type: 'label',
  style,
  text,
  point,
  size,
  rotation,
});

export const getAngleDeg = ([x, y]) => toDegrees(Math.atan2(y, x));

/** Returns the rotation of text along `direction` that reads from the bottom or the right of the sheet. */
export const getReadingRotation = direction =>
  ((getAngleDeg(direction) + 450 + ANGLE_TOLERANCE_DEG) % 180) -
  90 -
  ANGLE_TOLERANCE_DEG;

/** Returns the middle of a label's baseline. */
export const getBaselinePoint = ({ point, size, rotation }) =>
  add(point, rotatePoint([0, (size * CAP_HEIGHT) / 2], rotation));

export const getLabelOutline = ({ text, point, size, rotation }) => {
  const x = estimateTextWidth(text, size) / 2;
  const y = size / 2;
  return [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ].map(corner => add(point, rotatePoint(corner, rotation)));
};

export const getArcPoint = ({ center, radius }, angleDeg) =>
  add(center, rotatePoint([radius, 0], angleDeg));

/** Replaces each dimension with the lines and the label that paint it. */
export const flattenShapes = shapes =>
  shapes.flatMap(shape => (shape.type === 'dimension' ? shape.shapes : shape));

const EXTENT_GETTERS = {
  area: ({ rings }) => rings[0],
  line: ({ points }) => points,
  arc: arc =>
    [0, 0.25, 0.5, 0.75, 1].map(fraction =>
      getArcPoint(arc, arc.startDeg + fraction * (arc.endDeg - arc.startDeg)),
    ),
  circle: circle => [0, 90, 180, 270].map(angle => getArcPoint(circle, angle)),
  label: getLabelOutline,
};

/** Returns points whose hull covers `shapes`. */
export const getExtentPoints = shapes =>
  flattenShapes(shapes).flatMap(shape => EXTENT_GETTERS[shape.type](shape));

export const createDrawing = shapes => ({
  bounds: getBounds(getExtentPoints(shapes)),
  shapes,
});
