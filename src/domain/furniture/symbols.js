/** Plan symbols. Coordinates are fractions of a model's width and depth, from its back left corner. */
import { getBoxCorners, getBoxPoint, getPieceBox } from './boxes.js';

const ELLIPSE_POINT_COUNT = 16;

const line = (x1, y1, x2, y2) => ({
  points: [
    [x1, y1],
    [x2, y2],
  ],
  isClosed: false,
});

const rectangle = (minX, minY, maxX, maxY) => ({
  points: [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ],
  isClosed: true,
});

const ellipse = (x, y, radiusX, radiusY = radiusX) => ({
  points: Array.from({ length: ELLIPSE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  }),
  isClosed: true,
});

const BODY = rectangle(0, 0, 1, 1);
const ROUND_BODY = ellipse(0.5, 0.5, 0.5);
const CROSS = [line(0, 0, 1, 1), line(1, 0, 0, 1)];

const WARDROBE = [
  BODY,
  line(0, 0.5, 1, 0.5),
  ...[0.2, 0.4, 0.6, 0.8].map(x => line(x - 0.02, 0.2, x + 0.02, 0.8)),
];

const SYMBOLS = {
  doubleBed: [
    BODY,
    rectangle(0.08, 0.06, 0.46, 0.22),
    rectangle(0.54, 0.06, 0.92, 0.22),
    rectangle(0, 0.29, 1, 0.39),
  ],
  singleBed: [
    BODY,
    rectangle(0.17, 0.06, 0.83, 0.22),
    rectangle(0, 0.29, 1, 0.39),
  ],
  nightstand: [BODY, ellipse(0.5, 0.5, 0.24, 0.26)],
  wardrobe: WARDROBE,
  narrowWardrobe: WARDROBE,
  sofa: [BODY, rectangle(0.09, 0.26, 0.91, 1), line(0.5, 0.26, 0.5, 1)],
  armchair: [BODY, rectangle(0.2, 0.27, 0.8, 1)],
  coffeeTable: [BODY],
  sideTable: [ROUND_BODY],
  tvUnit: [BODY, rectangle(0.14, 0.35, 0.86, 0.5)],
  diningTable: [BODY],
  chair: [BODY, line(0, 0.18, 1, 0.18)],
  desk: [BODY, rectangle(0.36, 0.3, 0.64, 0.7)],
  bookcase: [BODY, line(0.33, 0, 0.33, 1), line(0.67, 0, 0.67, 1)],
  counter: [BODY],
  sinkUnit: [
    BODY,
    rectangle(0.1, 0.2, 0.54, 0.84),
    ...[0.34, 0.52, 0.7].map(y => line(0.62, y, 0.9, y)),
  ],
  cooker: [
    BODY,
    ...[0.29, 0.71].flatMap(x => [0.29, 0.71].map(y => ellipse(x, y, 0.14))),
  ],
  fridge: [BODY, line(0, 0.86, 1, 0.86), line(0, 0, 1, 0.86)],
  toilet: [ellipse(0.5, 0.62, 0.46, 0.38), rectangle(0, 0, 1, 0.27)],
  basin: [BODY, ellipse(0.5, 0.56, 0.36, 0.31), line(0.5, 0.08, 0.5, 0.38)],
  shower: [BODY, ...CROSS],
  bathtub: [BODY, ellipse(0.5, 0.5, 0.44, 0.38)],
  plant: [
    ROUND_BODY,
    ellipse(0.5, 0.5, 0.42, 0.12),
    ellipse(0.5, 0.5, 0.12, 0.42),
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
