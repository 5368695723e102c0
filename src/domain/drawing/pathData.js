/** SVG path data of the shapes that are not text. */
import { getArcPoint } from './shapes.js';

const formatNumber = value => Math.round(value * 100) / 100;

const formatPoint = (point, scale) =>
  `${formatNumber(point[0] * scale)} ${formatNumber(point[1] * scale)}`;

const tracePoints = (points, scale) =>
  `M${points.map(point => formatPoint(point, scale)).join('L')}`;

// Two halves, since one SVG arc cannot make a full turn.
const traceArc = (arc, scale) => {
  const { startDeg = 0, endDeg = 360 } = arc;
  const radius = formatNumber(arc.radius * scale);
  return `M${[startDeg, (startDeg + endDeg) / 2, endDeg]
    .map(angle => formatPoint(getArcPoint(arc, angle), scale))
    .join(`A${radius} ${radius} 0 0 1 `)}`;
};

const TRACERS = {
  area: ({ rings }, scale) =>
    rings.map(ring => `${tracePoints(ring, scale)}Z`).join(''),
  line: ({ points }, scale) => tracePoints(points, scale),
  arc: traceArc,
  circle: (circle, scale) => `${traceArc(circle, scale)}Z`,
};

/** `scale` is in output units, such as pixels or points, per metre. */
export const getPathData = (shape, scale) => TRACERS[shape.type](shape, scale);
