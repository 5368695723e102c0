/** Makes hollow and hatched walls solid, by filling the enclosed cells of paper that are too narrow to be rooms. */
import { sumBy } from '../../geometry/collections.js';
import { paintBand } from '../band.js';
import { measureProfile } from '../profile.js';
import {
  computeDistances,
  DISTANCE_UNITS_PER_PIXEL,
} from '../raster/distanceTransform.js';
import { fillRuns, findComponents } from '../raster/runs.js';
import { traceBands } from './traceBands.js';

const MAX_HATCH_CELL_METRES = 0.2;
const MAX_CAVITY_METRES = 0.48;
const MIN_CAVITY_ELONGATION = 3;
const MIN_CAVITY_EVENNESS = 0.55;
const MAX_OUTLINE_METRES = 0.06;
const MIN_OUTLINE_WEIGHT_RATIO = 0.6;
const ALIASING_WEIGHT = 200;
const SURE_ELONGATION = 20;
const MAX_CHANNEL = 0.4;
const MIN_CHANNEL = 1.2;
const CHANNEL_ELONGATION = 7;
const CHANNEL_RATIO = 0.6;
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

/** Returns the ink, in darkness x pixels, met on leaving the cell at each of its boundary pixels, in rising order. */
const measureOutlineWeights = ({ runs }, { lines, darkness }) => {
  const { data, width, metresPerPixel } = lines;
  const depth = Math.ceil(MAX_OUTLINE_METRES / metresPerPixel);
  const weights = [];
  for (const { y, start, end } of runs) {
    for (let x = start, index = y * width + start; x < end; x++, index++) {
      const step =
        (data[index - width] && -width) ||
        (data[index + width] && width) ||
        (x === start && -1) ||
        (x === end - 1 && 1);
      if (step) {
        let weight = 0;
        for (
          let count = 1;
          count <= depth && data[index + count * step];
          count++
        ) {
          weight += darkness.data[index + count * step];
        }
        weights.push(weight);
      }
    }
  }
  return Uint16Array.from(weights).sort();
};

/** A wall's cavity is long, of even width, and drawn with one pen. The strip between a wall and a dimension line is not. */
const isCavity = (cell, ink) => {
  if (cell.length < MIN_CAVITY_ELONGATION * cell.width) {
    return false;
  }
  const weights = measureOutlineWeights(cell, ink);
  const light = weights[Math.floor(weights.length * 0.25)];
  const heavy = weights[Math.floor(weights.length * 0.75)];
  const halfPerimeter = (weights.length * ink.lines.metresPerPixel) / 2;
  return (
    (light >= MIN_OUTLINE_WEIGHT_RATIO * heavy ||
      heavy - light < ALIASING_WEIGHT ||
      cell.length > SURE_ELONGATION * cell.width) &&
    cell.length >= MIN_CAVITY_EVENNESS * (halfPerimeter - cell.width)
  );
};

/** A cavity whose outline is broken, or cut by the crop, is no closed cell but still a long, narrow channel. */
const isOpenCavity = (channel, darkness) => {
  if (
    channel.thickness > MAX_CHANNEL ||
    channel.length <
      Math.max(MIN_CHANNEL, CHANNEL_ELONGATION * channel.thickness)
  )
    return false;
  const { values } = measureProfile(darkness, channel, MAX_OUTLINE_METRES, 0.5);
  const weights = [
    values.slice(0, values.length / 2),
    values.slice(values.length / 2),
  ].map(half => sumBy(half, value => value));
  return Math.min(...weights) >= CHANNEL_RATIO * Math.max(...weights);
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
  for (const cell of wideCells) {
    if (isCavity(cell, ink) && !isStairTread(cell, wideCells)) {
      fillRuns(filled, cell.runs, 1);
    }
    yield;
  }
  for (const channel of yield* traceBands(filled, 0)) {
    if (isOpenCavity(channel, ink.darkness))
      paintBand(filled, channel, 1, 1.5 * scale);
  }
  return { filled, tight };
}
