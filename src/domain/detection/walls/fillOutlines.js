/** Makes hollow and hatched walls solid, by filling the enclosed cells of paper that are too narrow to be rooms. */
import { forEachInSlices } from '../../../utils/slices.js';
import { getDistance } from '../../geometry/point.js';
import { paintBand } from '../band.js';
import {
  computeDistances,
  DISTANCE_UNITS_PER_PIXEL,
} from '../raster/distanceTransform.js';
import {
  fillRuns,
  findComponents,
  getComponentCenter,
} from '../raster/runs.js';
import { isCavityCell, isCavityChannel } from './cavities.js';
import { traceBands } from './traceBands.js';

const MAX_HATCH_CELL_METRES = 0.2;
const MAX_CAVITY_METRES = 0.48;
const MAX_TIGHT_CELL_METRES = 0.1;
// Longer than a floor tile that a wall cuts.
const MIN_LONG_CELL_METRES = 0.7;
// More than this is the page's margin, and less may be a wall that the crop cuts.
const MAX_BORDER_CONTACT_METRES = 0.9;
const CHANNEL_MARGIN_PIXELS = 1.5;

const MAX_TREAD_LENGTH = 1.8;
const TREAD_WIDTH_TOLERANCE = 0.05;
const MAX_TREAD_SPACING = 0.13;

/** Returns the diameter of the largest circle in the cell, or any value over `MAX_CAVITY_METRES`. */
const measureWidth = ({ runs }, { data, width, height, metresPerPixel }) => {
  const toMetres = units =>
    ((2 * units) / DISTANCE_UNITS_PER_PIXEL - 0.5) * metresPerPixel;
  let maximum = 0;
  for (const { y, start, end } of runs) {
    if (y > 0 && y < height - 1) {
      const last = y * width + Math.min(end, width - 1);
      for (let index = y * width + Math.max(1, start); index < last; index++) {
        if (data[index] > maximum) {
          maximum = data[index];
        }
      }
    }
    if (toMetres(maximum) > MAX_CAVITY_METRES) {
      break;
    }
  }
  return toMetres(maximum);
};

const measureBorderContact = ({ runs }, { width, height, metresPerPixel }) => {
  let count = 0;
  for (const { y, start, end } of runs) {
    count +=
      y === 0 || y === height - 1
        ? end - start
        : (start === 0) + (end === width);
  }
  return count * metresPerPixel;
};

const isStairTread = (cell, wideCells) =>
  cell.length < MAX_TREAD_LENGTH &&
  wideCells.some(
    other =>
      other !== cell &&
      Math.abs(other.width - cell.width) < TREAD_WIDTH_TOLERANCE &&
      getDistance(other.center, cell.center) < cell.width + MAX_TREAD_SPACING,
  );

/** Narrow cavities come first, since a wider one is judged by what is already filled behind it. */
function* fillCavities(wideCells, rasters) {
  const { filled } = rasters;
  for (const cell of wideCells.sort((a, b) => a.width - b.width)) {
    if (
      !isStairTread(cell, wideCells) &&
      (yield* isCavityCell(cell, rasters))
    ) {
      fillRuns(filled, cell.runs, 1);
    }
    yield;
  }
  yield* forEachInSlices(yield* traceBands(filled, 0), channel => {
    if (isCavityChannel(channel, rasters)) {
      paintBand(
        filled,
        channel,
        1,
        CHANNEL_MARGIN_PIXELS * filled.metresPerPixel,
      );
    }
  });
}

/** Returns the line mask with every wall cavity `filled`, and a `tight` one with only the narrowest cells filled. */
export function* fillOutlines(ink) {
  const { lines } = ink;
  const { metresPerPixel } = lines;
  const distances = yield* computeDistances(lines);
  const filled = { ...lines, data: lines.data.slice() };
  const tight = { ...lines, data: lines.data.slice() };
  const wideCells = [];
  yield* forEachInSlices(yield* findComponents(lines, 0), cell => {
    const width = measureWidth(cell, distances);
    if (
      width > MAX_CAVITY_METRES ||
      measureBorderContact(cell, lines) > MAX_BORDER_CONTACT_METRES
    ) {
      return;
    }
    const length = (cell.area * metresPerPixel ** 2) / width;
    if (
      width <=
      (length >= MIN_LONG_CELL_METRES
        ? MAX_HATCH_CELL_METRES
        : MAX_TIGHT_CELL_METRES)
    ) {
      fillRuns(tight, cell.runs, 1);
    }
    if (width <= MAX_HATCH_CELL_METRES) {
      fillRuns(filled, cell.runs, 1);
    } else {
      const center = getComponentCenter(cell, metresPerPixel);
      wideCells.push({ ...cell, width, length, center });
    }
  });
  yield* fillCavities(wideCells, { ...ink, filled });
  return { filled, tight };
}
