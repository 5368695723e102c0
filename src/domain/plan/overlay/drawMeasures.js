/** Measures as lines with a tag that holds the length. */
import { canvasSizes } from '../../../constants/drawingTheme.js';
import {
  createLabel,
  createLine,
  getLabelOutline,
} from '../../drawing/shapes.js';
import { estimateTextWidth } from '../../drawing/textMetrics.js';
import { doBoundsOverlap, getBounds } from '../../geometry/bounds.js';
import {
  add,
  addScaled,
  scale,
  subtract,
  TOLERANCE,
} from '../../geometry/point.js';
import { createAxis, getAxisPoint } from '../../geometry/segment.js';

const MAX_SHIFT_COUNT = 12;
const SHIFT_PIXELS = 8;

const getTagBounds = (center, halfSize) =>
  getBounds([subtract(center, halfSize), add(center, halfSize)]);

/** Shifts a tag sideways off the earlier ones, and lifts it above a finger that would hide it. */
const placeTag = (start, direction, halfSize, tags, view) => {
  const { fingerPoint, metresPerPixel } = view;
  const isCovered = center =>
    tags.some(({ bounds }) =>
      doBoundsOverlap(bounds, getTagBounds(center, halfSize), metresPerPixel),
    );
  const shiftUntilFree = (origin, shiftDirection) => {
    let center = origin;
    for (let count = 0; count < MAX_SHIFT_COUNT && isCovered(center); count++) {
      center = addScaled(center, shiftDirection, SHIFT_PIXELS * metresPerPixel);
    }
    return center;
  };
  const center = shiftUntilFree(start, direction);
  const radius = canvasSizes.fingerRadius * metresPerPixel;
  const isUnderFinger =
    fingerPoint &&
    doBoundsOverlap(
      getTagBounds(center, halfSize),
      getBounds([fingerPoint]),
      radius,
    );
  return isUnderFinger
    ? shiftUntilFree(
        [center[0], fingerPoint[1] - radius - halfSize[1]],
        [0, -1],
      )
    : center;
};

/**
 * Returns the `shapes`, and the `tags` as `{ measure, center, bounds }`. `view`
 * is `{ metresPerPixel, formatter, fingerPoint? }`.
 */
export const drawMeasures = (measures, view) => {
  const toMetres = pixels => pixels * view.metresPerPixel;
  const textSize = toMetres(canvasSizes.tagText);
  const radius = toMetres(canvasSizes.tagHeight / 2);
  const tick = toMetres(canvasSizes.measureTick);
  const lines = [];
  const tagShapes = [];
  const tags = [];

  measures
    .filter(({ length }) => length > TOLERANCE)
    .forEach(measure => {
      const axis = createAxis(measure.start, measure.end);
      const offset = toMetres(measure.side * canvasSizes.measureOffset);
      const ends = [0, axis.length].map(at => getAxisPoint(axis, at, offset));
      lines.push(
        createLine('measure', ends),
        ...ends.map(end =>
          createLine(
            'measure',
            [-tick, tick].map(at => addScaled(end, axis.normal, at)),
          ),
        ),
      );

      const text = view.formatter.formatDimension(measure.length);
      const halfLength = (estimateTextWidth(text, textSize) - radius) / 2;
      const halfSize = [halfLength + radius, radius];
      // Beside an upright line, a tag's width would reach back over the wall.
      const clearance = measure.side * halfLength * Math.abs(axis.normal[0]);
      const center = placeTag(
        getAxisPoint(axis, axis.length / 2, offset + clearance),
        scale(axis.normal, measure.side || 1),
        halfSize,
        tags,
        view,
      );
      tags.push({ measure, center, bounds: getTagBounds(center, halfSize) });
      tagShapes.push(
        createLine(
          measure.resize ? 'editableTag' : 'tag',
          [-halfLength, halfLength].map(x => add(center, [x, 0])),
        ),
        createLabel('tagText', text, center, textSize),
      );
    });
  return { shapes: [...lines, ...tagShapes], tags };
};

/** Returns `shapes` without the labels that one of `tags` would half cover. */
export const removeCoveredLabels = (shapes, tags) => {
  const isCovered = label => {
    const labelBounds = getBounds(getLabelOutline(label));
    return tags.some(({ bounds }) => doBoundsOverlap(bounds, labelBounds));
  };
  const keptShapes = shapes.filter(
    shape => tags.length === 0 || shape.type !== 'label' || !isCovered(shape),
  );
  return keptShapes.length === shapes.length ? shapes : keptShapes;
};
