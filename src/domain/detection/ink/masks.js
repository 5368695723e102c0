/** Separates ink from paper at two levels: every line, however faint, and full-strength ink only. */
import { forEachInSlices } from '../../../utils/slices.js';
import { dilateRaster, erodeRaster, reduceByMean } from '../raster/filters.js';
import { createRaster, forEachRow, thresholdRaster } from '../raster/raster.js';
import {
  fillRuns,
  findComponents,
  getComponentCenter,
} from '../raster/runs.js';

const SOLID_DARKNESS = 150;
const LINE_CONTRAST = 52;

// A tone that spans 7 blocks, about half a metre, is a floor or a worktop.
const TONE_BLOCK_METRES = 0.075;
const MIN_TONE_BLOCK_PIXELS = 4;
const TONE_RADIUS_BLOCKS = 3;

const HALO_RATIO = 0.5;
const MIN_LETTER_METRES = 0.07;
const MIN_PIER_METRES = 0.12;
const MIN_PIER_FILL = 0.85;
const MAX_GLYPH_METRES = 0.6;

/** True on the blurred flank of a darker line. A faint line that joins it is a ridge, and stays. */
const isHalo = (data, index, width) => {
  const value = data[index];
  const horizontal = Math.max(data[index - 2], data[index + 2]);
  const vertical = Math.max(data[index - 2 * width], data[index + 2 * width]);
  return (
    value < HALO_RATIO * Math.max(horizontal, vertical) &&
    value < Math.min(horizontal, vertical) + LINE_CONTRAST / 2
  );
};

function* findLines(darkness) {
  const blockSize = Math.max(
    MIN_TONE_BLOCK_PIXELS,
    Math.round(TONE_BLOCK_METRES / darkness.metresPerPixel),
  );
  const means = yield* reduceByMean(darkness, blockSize);
  const eroded = yield* erodeRaster(means, TONE_RADIUS_BLOCKS);
  const tones = yield* dilateRaster(eroded, TONE_RADIUS_BLOCKS + 1);
  const lines = createRaster(darkness);
  yield* forEachRow(darkness, (start, end, y) => {
    const source = darkness.data;
    const toneRow = tones.data.subarray(
      Math.floor(y / blockSize) * tones.width,
    );
    const contrast = LINE_CONTRAST;
    for (let index = start; index < end; index++) {
      const value = source[index];
      if (
        value >= contrast &&
        (value >= SOLID_DARKNESS ||
          (value >= contrast + toneRow[((index - start) / blockSize) | 0] &&
            !isHalo(source, index, darkness.width)))
      ) {
        lines.data[index] = 1;
      }
    }
  });
  return lines;
}

/**
 * Returns the masks `lines` and `solid`, without the small detached marks that letters and dashes are, and the
 * centres of the `letters` in metres.
 */
export function* createInkMasks(darkness) {
  const { metresPerPixel } = darkness;
  const lines = yield* findLines(darkness);
  const solid = yield* thresholdRaster(darkness, SOLID_DARKNESS);
  const letters = [];
  yield* forEachInSlices(yield* findComponents(lines, 1), mark => {
    const width = mark.right - mark.left;
    const height = mark.bottom - mark.top;
    const shortSide = Math.min(width, height) * metresPerPixel;
    const isPier =
      mark.area >= MIN_PIER_FILL * width * height &&
      shortSide >= MIN_PIER_METRES;
    if (
      Math.max(width, height) * metresPerPixel <= MAX_GLYPH_METRES &&
      !isPier
    ) {
      fillRuns(lines, mark.runs, 0);
      fillRuns(solid, mark.runs, 0);
      if (shortSide >= MIN_LETTER_METRES) {
        letters.push(getComponentCenter(mark, metresPerPixel));
      }
    }
  });
  return { lines, solid, letters };
}
