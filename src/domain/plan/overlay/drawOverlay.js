/** What the editor draws over the plan: the selection, guides, markers and measures. */
import { canvasSizes } from '../../../constants/drawingTheme.js';
import { createArea, createCircle, createLine } from '../../drawing/shapes.js';
import { getFurnitureOutline } from '../../furniture/index.js';
import { getAxisRectangle } from '../../geometry/segment.js';
import { findElement } from '../elements.js';
import { measureElement } from '../measures.js';
import { listCorners, subtractSpans } from '../wallGeometry.js';
import { drawMeasures } from './drawMeasures.js';

const HIGHLIGHTERS = {
  // Openings stay uncovered, so that one that stops fitting is seen in red.
  wall: (wall, style, margin) =>
    subtractSpans({ from: 0, to: wall.length }, wall.cuts).map(({ from, to }) =>
      createArea(
        style,
        getAxisRectangle(wall, from, to, wall.thickness + margin),
      ),
    ),
  opening: (opening, style, margin) => [
    createArea(
      `${style}Area`,
      getAxisRectangle(
        opening,
        -margin,
        opening.width + margin,
        opening.thickness + 4 * margin,
      ),
    ),
  ],
  room: (room, style) => [createArea(`${style}Area`, room.polygon, room.holes)],
  stair: (stair, style) => [createArea(`${style}Area`, stair.outline)],
  furniture: (piece, style) => [
    createArea(`${style}Area`, getFurnitureOutline(piece)),
  ],
};

export const drawHighlight = (scene, selection, style, margin = 0) => {
  const element = findElement(scene, selection);
  return element ? HIGHLIGHTERS[selection.type](element, style, margin) : [];
};

/**
 * Returns `{ shapes, tags }` as `drawMeasures` does.
 *
 * `scene` is `{ project, level, selection, overlay, isRefused }`. A tool's
 * `overlay` holds any of `highlight` and `hovered` (selections), `outline`,
 * `guides`, `markers`, `measures` and `hasOnlyClearances`.
 */
export const drawOverlay = (scene, view) => {
  const { level, overlay, isRefused } = scene;
  const {
    hovered,
    outline,
    guides = [],
    markers = [],
    measures = [],
  } = overlay;
  const toMetres = pixels => pixels * view.metresPerPixel;
  const margin = toMetres(canvasSizes.highlightMargin);
  const style = isRefused ? 'refusal' : 'selection';
  const selection = outline ? null : (overlay.highlight ?? scene.selection);
  const element = findElement(scene, selection);
  const handles =
    element && selection.type === 'wall' ? listCorners([element]) : [];
  const drawHandles = (points, pixels) =>
    points.map(point => createCircle('handle', point, toMetres(pixels)));

  const elementMeasures = (
    element ? measureElement(level, selection, element) : []
  ).filter(({ side }) => side === 0 || !overlay.hasOnlyClearances);
  const { shapes, tags } = drawMeasures(
    [...measures, ...elementMeasures],
    view,
  );
  return {
    tags,
    shapes: [
      ...drawHighlight(scene, hovered, 'hover', margin),
      ...drawHighlight(scene, selection, style, margin),
      ...(outline ? [createArea(`${style}Area`, outline)] : []),
      ...guides.map(points => createLine('guide', points)),
      ...drawHandles(handles, canvasSizes.handleRadius),
      ...drawHandles(markers, canvasSizes.markerRadius),
      ...shapes,
    ],
  };
};
