/** Tells the cavity of a hollow wall from other narrow strips of paper. */
import { forEachInSlices } from '../../../utils/slices.js';
import { getAxisPoint } from '../../geometry/segment.js';
import { containsPoint, samplePixel } from '../band.js';
import { listSteps } from '../statistics.js';

const MAX_OUTLINE_METRES = 0.06;
const MIN_BODY_METRES = 0.11;
const MIN_WEIGHT_RATIO = 0.6;
// Aliasing alone makes one hairline this much heavier than another, in darkness x pixels.
const ALIASING_WEIGHT = 200;
// A cavity and the layers behind it are one wall up to this thickness.
const MAX_COMPOSITE_METRES = 0.44;
const ONE_SIDE_SHARE_RANGE = { min: 0.3, max: 0.7 };

const MIN_CELL_ELONGATION = 3;
const SURE_ELONGATION = 20;
const MIN_CELL_EVENNESS = 0.55;

const MAX_CHANNEL_METRES = 0.4;
const MIN_CHANNEL_LENGTH = 1.2;
const MIN_CHANNEL_ELONGATION = 7;
const CHANNEL_SAMPLE_SHARES = listSteps(0.05, 0.95, 0.1);
const OUTLINE_PROBE_PIXELS = [0.5, 1.5];

/** Reads outwards from the paper pixel `index`: the `weight` of the outline, and whether a wall lies behind it. */
const readOutline = ({ lines, darkness, filled }, index, step, cavityWidth) => {
  const { data, metresPerPixel } = lines;
  const bodyDepth =
    Math.max(MIN_BODY_METRES, MAX_COMPOSITE_METRES - cavityWidth) /
    metresPerPixel;
  let weight = 0;
  for (
    let count = 1;
    count * metresPerPixel <= MAX_OUTLINE_METRES + metresPerPixel &&
    data[index + count * step];
    count++
  ) {
    weight += darkness.data[index + count * step];
  }
  let depth = 1;
  while (depth < bodyDepth && filled.data[index + depth * step]) {
    depth++;
  }
  return { weight, isBacked: depth >= bodyDepth };
};

/**
 * Both faces of a wall are drawn with one pen. The strip between a wall and its eaves or a dimension line has a
 * light line on one side and the wall on the other.
 */
const hasWallOutline = (readings, { width, length }) => {
  const backedShare =
    readings.filter(({ isBacked }) => isBacked).length / readings.length;
  if (
    backedShare > ONE_SIDE_SHARE_RANGE.max &&
    length > MIN_CHANNEL_ELONGATION * width
  ) {
    return true;
  }
  if (backedShare >= ONE_SIDE_SHARE_RANGE.min) {
    return false;
  }
  const weights = Uint16Array.from(readings, ({ weight }) => weight).sort();
  const light = weights[Math.floor(weights.length / 4)];
  const heavy = weights[Math.floor((3 * weights.length) / 4)];
  return (
    light >= MIN_WEIGHT_RATIO * heavy ||
    heavy - light < ALIASING_WEIGHT ||
    length > SURE_ELONGATION * width
  );
};

/** Two dimension lines have figures between them, and a cavity has none. */
const holdsLetter = ({ runs, left, top, right, bottom }, { letters, lines }) =>
  letters.some(letter => {
    const x = Math.floor(letter[0] / lines.metresPerPixel);
    const y = Math.floor(letter[1] / lines.metresPerPixel);
    const isInBounds = x >= left && x < right && y >= top && y < bottom;
    return (
      isInBounds &&
      runs.some(run => run.y === y && x >= run.start && x < run.end)
    );
  });

/** `cell` is a component of paper with its `width` and `length`. `rasters` is the ink with its `filled` mask. */
export function* isCavityCell(cell, rasters) {
  if (
    cell.length < MIN_CELL_ELONGATION * cell.width ||
    holdsLetter(cell, rasters)
  ) {
    return false;
  }
  const { data, width, metresPerPixel } = rasters.lines;

  const readings = [];
  yield* forEachInSlices(cell.runs, ({ y, start, end }) => {
    for (let x = start, index = y * width + start; x < end; x++, index++) {
      const step =
        (data[index - width] && -width) ||
        (data[index + width] && width) ||
        (x === start && -1) ||
        (x === end - 1 && 1);
      if (step) {
        readings.push(readOutline(rasters, index, step, cell.width));
      }
    }
  });
  // A cell of even width is as long by its area as by its perimeter.
  const lengthByPerimeter = (readings.length * metresPerPixel) / 2 - cell.width;
  return (
    cell.length >= MIN_CELL_EVENNESS * lengthByPerimeter &&
    hasWallOutline(readings, cell)
  );
}

/** A cavity whose outline is broken, or cut by the crop, is no closed cell, but still a long band of paper. */
export const isCavityChannel = (channel, rasters) => {
  const { length, thickness, normal } = channel;
  if (
    thickness > MAX_CHANNEL_METRES ||
    length < Math.max(MIN_CHANNEL_LENGTH, MIN_CHANNEL_ELONGATION * thickness)
  ) {
    return false;
  }
  const { data, width, metresPerPixel } = rasters.lines;
  // The image's border also bounds a band of paper.
  const isOutlined = [-1, 1].every(side =>
    OUTLINE_PROBE_PIXELS.some(pixels =>
      samplePixel(
        rasters.filled,
        channel,
        length / 2,
        side * (thickness / 2 + pixels * metresPerPixel),
      ),
    ),
  );
  const crossStep = Math.abs(normal[0]) > Math.abs(normal[1]) ? 1 : width;
  const readings = CHANNEL_SAMPLE_SHARES.flatMap(share => {
    const [x, y] = getAxisPoint(channel, share * length);
    return [crossStep, -crossStep].map(step => {
      let index =
        Math.floor(y / metresPerPixel) * width + Math.floor(x / metresPerPixel);
      while (data[index + step] === 0) {
        index += step;
      }
      return readOutline(rasters, index, step, thickness);
    });
  });
  return (
    isOutlined &&
    !rasters.letters.some(letter => containsPoint(channel, letter)) &&
    hasWallOutline(readings, { width: thickness, length })
  );
};
