/** Converts a drawing to page items. */
import { POINTS_PER_MM } from '../../../constants/documentTheme.js';
import { drawingStyles } from '../../../constants/drawingTheme.js';
import { flattenShapes, getPathData } from '../../drawing/index.js';
import { groupBy } from '../../geometry/collections.js';
import { createGroup, createPath, createText } from '../layout/items.js';

const toPoints = millimetres => millimetres * POINTS_PER_MM;

const createShapePath = (shapes, pointsPerMetre) => {
  const { fill, stroke, penWidth, dash } = drawingStyles[shapes[0].style];
  return createPath(
    shapes.map(shape => getPathData(shape, pointsPerMetre)).join(''),
    {
      fill,
      stroke,
      strokeWidth: penWidth && toPoints(penWidth),
      dash: dash?.map(toPoints),
    },
  );
};

const createLabelText = (label, pointsPerMetre) => {
  const { fill, font } = drawingStyles[label.style];
  const [x, y] = label.point.map(metres => metres * pointsPerMetre);
  return createText(
    label.text,
    { weight: font, size: label.size * pointsPerMetre, color: fill },
    { x, y, align: 'center', angle: label.rotation },
  );
};

const isLabel = shape => shape.type === 'label';
const isDimensionLine = shape =>
  drawingStyles[shape.style].layer === 'dimensions';

export const getBoundsSize = ({ minX, minY, maxX, maxY }, factor = 1) => ({
  width: (maxX - minX) * factor,
  height: (maxY - minY) * factor,
});

/** Returns a group with the centre of the drawing's `bounds` at the centre of `box`. */
export const placeDrawing = ({ bounds, shapes }, pointsPerMetre, box) => {
  const flatShapes = flattenShapes(shapes);
  const outlines = flatShapes.filter(shape => !isLabel(shape));
  // Dimension lines are most of a plan's shapes, and their order does not matter.
  const batches = [
    ...outlines.filter(shape => !isDimensionLine(shape)).map(shape => [shape]),
    ...groupBy(outlines.filter(isDimensionLine), shape => shape.style).values(),
  ];
  return createGroup(
    (box.width - (bounds.minX + bounds.maxX) * pointsPerMetre) / 2,
    (box.height - (bounds.minY + bounds.maxY) * pointsPerMetre) / 2,
    [
      ...batches.map(batch => createShapePath(batch, pointsPerMetre)),
      ...flatShapes
        .filter(isLabel)
        .map(label => createLabelText(label, pointsPerMetre)),
    ],
  );
};
