/** Plan symbols. Coordinates are fractions of a model's width and depth, from its back left corner. */
import { getBoxCorners, getBoxPoint, getPieceBox } from './boxes.js';

const ELLIPSE_POINT_COUNT = 16;

const createLineSymbol = (x1, y1, x2, y2) => ({
  points: [
    [x1, y1],
    [x2, y2],
  ],
  isClosed: false,
});

const createRectangleSymbol = (minX, minY, maxX, maxY) => ({
  points: [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ],
  isClosed: true,
});

const createEllipseSymbol = (x, y, radiusX, radiusY = radiusX) => ({
  points: Array.from({ length: ELLIPSE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  }),
  isClosed: true,
});

const BODY = createRectangleSymbol(0, 0, 1, 1);
const ROUND_BODY = createEllipseSymbol(0.5, 0.5, 0.5);
const CROSS = [createLineSymbol(0, 0, 1, 1), createLineSymbol(1, 0, 0, 1)];

const WARDROBE = [
  BODY,
  createLineSymbol(0, 0.5, 1, 0.5),
  ...[0.2, 0.4, 0.6, 0.8].map(x =>
    createLineSymbol(x - 0.02, 0.2, x + 0.02, 0.8),
  ),
];

const SYMBOLS = {
  doubleBed: [
    BODY,
    createRectangleSymbol(0.08, 0.06, 0.46, 0.22),
    createRectangleSymbol(0.54, 0.06, 0.92, 0.22),
    createRectangleSymbol(0, 0.29, 1, 0.39),
  ],
  singleBed: [
    BODY,
    createRectangleSymbol(0.17, 0.06, 0.83, 0.22),
    createRectangleSymbol(0, 0.29, 1, 0.39),
  ],
  nightstand: [BODY, createEllipseSymbol(0.5, 0.5, 0.24, 0.26)],
  wardrobe: WARDROBE,
  narrowWardrobe: WARDROBE,
  sofa: [
    BODY,
    createRectangleSymbol(0.09, 0.26, 0.91, 1),
    createLineSymbol(0.5, 0.26, 0.5, 1),
  ],
  armchair: [BODY, createRectangleSymbol(0.2, 0.27, 0.8, 1)],
  coffeeTable: [BODY],
  sideTable: [ROUND_BODY],
  tvUnit: [BODY, createRectangleSymbol(0.14, 0.35, 0.86, 0.5)],
  diningTable: [BODY],
  chair: [BODY, createLineSymbol(0, 0.18, 1, 0.18)],
  desk: [BODY, createRectangleSymbol(0.36, 0.3, 0.64, 0.7)],
  bookcase: [
    BODY,
    createLineSymbol(0.33, 0, 0.33, 1),
    createLineSymbol(0.67, 0, 0.67, 1),
  ],
  counter: [BODY],
  sinkUnit: [
    BODY,
    createRectangleSymbol(0.1, 0.2, 0.54, 0.84),
    ...[0.34, 0.52, 0.7].map(y => createLineSymbol(0.62, y, 0.9, y)),
  ],
  cooker: [
    BODY,
    ...[0.29, 0.71].flatMap(x =>
      [0.29, 0.71].map(y => createEllipseSymbol(x, y, 0.14)),
    ),
  ],
  fridge: [
    BODY,
    createLineSymbol(0, 0.86, 1, 0.86),
    createLineSymbol(0, 0, 1, 0.86),
  ],
  toilet: [
    createEllipseSymbol(0.5, 0.62, 0.46, 0.38),
    createRectangleSymbol(0, 0, 1, 0.27),
  ],
  basin: [
    BODY,
    createEllipseSymbol(0.5, 0.56, 0.36, 0.31),
    createLineSymbol(0.5, 0.08, 0.5, 0.38),
  ],
  shower: [BODY, ...CROSS],
  bathtub: [BODY, createEllipseSymbol(0.5, 0.5, 0.44, 0.38)],
  plant: [
    ROUND_BODY,
    createEllipseSymbol(0.5, 0.5, 0.42, 0.12),
    createEllipseSymbol(0.5, 0.5, 0.12, 0.42),
  ],
};

/** Returns the four plan corners of `piece`. */
export const getFurnitureOutline = piece => getBoxCorners(getPieceBox(piece));

/** Returns `{ points, isClosed }` paths on the plan, in painting order. */
export const getFurnitureSymbol = piece => {
  const box = getPieceBox(piece);
  return SYMBOLS[piece.model].map(({ points, isClosed }) => ({
    points: points.map(([x, y]) =>
      getBoxPoint(box, [(x - 0.5) * box.width, (y - 0.5) * box.depth]),
    ),
    isClosed,
  }));
};
