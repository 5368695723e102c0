/** Makes hollow and hatched walls solid, by filling the enclosed cells of paper that are too narrow to be rooms. */
import { paintBand } from '../band.js';
import {
  computeDistances,
  DISTANCE_UNITS_PER_PIXEL,
} from '../raster/distanceTransform.js';
import { fillRuns, findComponents } from '../raster/runs.js';
import { isCavityCell, isCavityChannel } from './cavities.js';
import { traceBands } from './traceBands.js';

const MAX_HATCH_CELL_METRES = 0.2;
const MAX_CAVITY_METRES = 0.48;
const MAX_TIGHT = 0.1;
const MAX_TREAD_METRES = 1.8;
const MAX_BORDER_CONTACT_METRES = 0.9;

const measureWidth = ({ runs }, distances, maxWidth) => {
  const { data, width, height, metresPerPixel } = distances;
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
    if (toMetres(maximum) > maxWidth) {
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
  cell.length < MAX_TREAD_METRES &&
  wideCells.some(
    other =>
      other !== cell &&
      Math.abs(other.width - cell.width) < 0.05 &&
      Math.hypot(other.x - cell.x, other.y - cell.y) < cell.width * 1.2 + 0.08,
  );

export function* fillOutlines(ink) {
  const { lines } = ink;
  const scale = lines.metresPerPixel;
  const distances = yield* computeDistances(lines);
  const filled = { ...lines, data: lines.data.slice() };
  const tight = { ...lines, data: lines.data.slice() };
  const wideCells = [];
  for (const cell of yield* findComponents(lines, 0)) {
    const width = measureWidth(cell, distances, MAX_CAVITY_METRES);
    if (
      width > MAX_CAVITY_METRES ||
      measureBorderContact(cell, lines) > MAX_BORDER_CONTACT_METRES
    ) {
      continue;
    }
    if (width <= MAX_TIGHT) fillRuns(tight, cell.runs, 1);
    if (width <= MAX_HATCH_CELL_METRES) {
      fillRuns(filled, cell.runs, 1);
    } else {
      wideCells.push({
        ...cell,
        width,
        length: (cell.area * scale * scale) / width,
        x: ((cell.left + cell.right) / 2) * scale,
        y: ((cell.top + cell.bottom) / 2) * scale,
      });
    }
  }
  const rasters = { ...ink, filled };
  for (const cell of wideCells.sort((a, b) => a.width - b.width)) {
    if (
      !isStairTread(cell, wideCells) &&
      (yield* isCavityCell(cell, rasters))
    ) {
      fillRuns(filled, cell.runs, 1);
    }
    yield;
  }
  for (const channel of yield* traceBands(filled, 0)) {
    if (isCavityChannel(channel, rasters))
      paintBand(filled, channel, 1, 1.5 * scale);
  }
  return { filled, tight };
}
