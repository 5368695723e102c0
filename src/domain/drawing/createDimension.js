import { add, addScaled, rotatePoint } from '../geometry/point.js';
import { createAxis, getAxisPoint } from '../geometry/segment.js';
import { createLabel, createLine, getReadingRotation } from './shapes.js';
import { estimateTextWidth } from './textMetrics.js';

// In text sizes.
const TICK_SIZE = 0.22;
const EXTENSION_LENGTH = 0.45;
const TEXT_OFFSET = 0.7;
const TEXT_MARGIN = 0.15;
const TEXT_SCALES = [0.9, 0.75];

const drawEnd = (axis, point, textSize) => {
  const drawStroke = (style, vector, size) =>
    createLine(style, [
      addScaled(point, vector, -size * textSize),
      addScaled(point, vector, size * textSize),
    ]);
  return [
    drawStroke('dimension', axis.normal, EXTENSION_LENGTH),
    drawStroke(
      'dimensionTick',
      addScaled(axis.direction, axis.normal, -1),
      TICK_SIZE,
    ),
  ];
};

/**
 * The distance from `start` to `end`, on a line `offset` along their normal.
 * Its `shapes` paint it; they have no label if the text is longer than the line.
 */
export const createDimension = (start, end, offset, options) => {
  const { textSize, formatter } = options;
  const axis = createAxis(start, end);
  const text = formatter.formatDimension(axis.length);
  const lineEnds = [0, axis.length].map(at => getAxisPoint(axis, at, offset));
  const rotation = getReadingRotation(axis.direction);
  const textWidth = estimateTextWidth(text, textSize);
  const textScale = TEXT_SCALES.find(
    factor => factor * textWidth + 2 * TEXT_MARGIN * textSize <= axis.length,
  );
  const shapes = [
    createLine('dimension', lineEnds),
    ...lineEnds.flatMap(point => drawEnd(axis, point, textSize)),
  ];
  if (textScale) {
    const point = add(
      getAxisPoint(axis, axis.length / 2, offset),
      rotatePoint([0, -TEXT_OFFSET * textSize], rotation),
    );
    shapes.push(
      createLabel('dimensionText', text, point, textScale * textSize, rotation),
    );
  }
  return {
    type: 'dimension',
    style: 'dimension',
    start,
    end,
    offset,
    length: axis.length,
    text,
    shapes,
  };
};
