import { METRES_PER_FOOT } from '../../../utils/units.js';
import { createLine } from '../../drawing/shapes.js';

const MIN_CELL_PIXELS = 14;

// A cell's size, and the number of cells from one stronger line to the next.
const GRIDS = {
  metric: [
    [0.1, 10],
    [0.5, 2],
    [1, 5],
    [5, 2],
    [10, 5],
  ],
  imperial: [
    [0.25, 4],
    [1, 5],
    [2, 5],
    [10, 5],
    [50, 2],
  ].map(([feet, cellCount]) => [feet * METRES_PER_FOOT, cellCount]),
};

const listLineIndexes = (min, max, cellSize) => {
  const firstIndex = Math.ceil(min / cellSize);
  return Array.from(
    { length: Math.floor(max / cellSize) - firstIndex + 1 },
    (_, index) => firstIndex + index,
  );
};

/** Returns the finest grid over `bounds` that is legible at `scale` pixels per metre. */
export const drawGrid = ({ minX, minY, maxX, maxY }, scale, unitSystem) => {
  const grids = GRIDS[unitSystem];
  const [cellSize, cellCount] =
    grids.find(([size]) => size * scale >= MIN_CELL_PIXELS) ?? grids.at(-1);
  const getStyle = index =>
    index % cellCount === 0 ? 'gridMajor' : 'gridMinor';
  return [
    ...listLineIndexes(minX, maxX, cellSize).map(index =>
      createLine(
        getStyle(index),
        [minY, maxY].map(y => [index * cellSize, y]),
      ),
    ),
    ...listLineIndexes(minY, maxY, cellSize).map(index =>
      createLine(
        getStyle(index),
        [minX, maxX].map(x => [x, index * cellSize]),
      ),
    ),
  ];
};
