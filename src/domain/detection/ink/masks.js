/** Separates ink from paper at two levels: every line, however faint, and full-strength ink only. */
import { dilateRaster, erodeRaster, reduceByMean } from '../raster/filters.js';
import { createRaster, forEachRow, thresholdRaster } from '../raster/raster.js';
import { fillRuns, findComponents } from '../raster/runs.js';

const SOLID_DARKNESS = 150;
const LINE_CONTRAST = 42;

// A tone that spans 7 blocks, about half a metre, is a floor or a worktop.
const TONE_BLOCK_METRES = 0.075;
const MIN_TONE_BLOCK_PIXELS = 4;
const TONE_RADIUS_BLOCKS = 3;

const HALO_RATIO = 0.5;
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

/** Returns the masks `{ lines, solid }`, without the small detached marks that letters, digits and dashes are. */
export function* createInkMasks(darkness) {
  const lines = yield* findLines(darkness);
  const solid = yield* thresholdRaster(darkness, SOLID_DARKNESS);
  const maxGlyphSize = MAX_GLYPH_METRES / darkness.metresPerPixel;
  for (const { runs, area, left, top, right, bottom } of yield* findComponents(
    lines,
    1,
  )) {
    const isPier =
      area >= 0.85 * (right - left) * (bottom - top) &&
      Math.min(right - left, bottom - top) * darkness.metresPerPixel >= 0.12;
    if (Math.max(right - left, bottom - top) <= maxGlyphSize && !isPier) {
      fillRuns(lines, runs, 0);
      fillRuns(solid, runs, 0);
    }
  }
  return { lines, solid };
}
