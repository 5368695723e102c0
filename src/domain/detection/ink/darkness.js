/** Turns an RGBA image into ink darkness: 0 is paper and 255 is the darkest ink, whatever the lighting. */
import {
  closeRaster,
  dilateRaster,
  reduceByMaximum,
} from '../raster/filters.js';
import {
  createRaster,
  enlargeRaster,
  forEachRow,
  getQuantile,
  MAX_VALUE,
} from '../raster/raster.js';
import { getWorkingScale, scaleSize } from '../workingSize.js';

const MIN_ENLARGEMENT = 1.2;
const MAX_ENLARGEMENT = 2.5;

const SAMPLE_LENGTH = 128;
const MAX_SAMPLE_COUNT = 1500;

const PAPER_BLOCK_METRES = 0.15;
const MIN_PAPER_BLOCK_PIXELS = 6;
// The window is 9 blocks, 1.35 m: wider than any wall.
const PAPER_RADIUS_BLOCKS = 4;
// An area darker than this share of the paper near it is a mass of ink, not a shadow.
const MIN_SHADOW_RATIO = 0.35;

const MIN_INK_DARKNESS = 30;
const FULL_INK_QUANTILE = 0.9;
const DARKEST_QUANTILE = 0.99;
const MIN_FULL_INK_DARKNESS = 60;

const RULING_BLOCKS_PER_SIDE = 20;
const RULING_QUANTILE = 0.08;
const MAX_RULING_SHARE = 0.5;
const RULING_MARGIN = 1.1;

/** Returns the luminance, with transparent pixels over white. */
function* readLuminance({ width, height, data: pixels }, metresPerPixel) {
  const luminance = createRaster({ width, height, metresPerPixel });
  yield* forEachRow(luminance, (start, end) => {
    const rgba = pixels;
    const { data } = luminance;
    for (let index = start, at = start * 4; index < end; index++, at += 4) {
      const grey =
        (77 * rgba[at] + 150 * rgba[at + 1] + 29 * rgba[at + 2]) >> 8;
      const alpha = rgba[at + 3];
      data[index] = alpha === 255 ? grey : 255 - ((255 - grey) * alpha) / 255;
    }
  });
  return luminance;
}

/** Most of any short stretch is paper, so the ink is on the side where the values lie further from their median. */
const hasLightInk = ({ data }) => {
  const step = Math.max(
    SAMPLE_LENGTH,
    Math.floor(data.length / MAX_SAMPLE_COUNT),
  );
  let skewness = 0;
  for (let start = 0; start + SAMPLE_LENGTH <= data.length; start += step) {
    const sample = data.slice(start, start + SAMPLE_LENGTH).sort();
    skewness +=
      sample[0] + sample[SAMPLE_LENGTH - 1] - 2 * sample[SAMPLE_LENGTH / 2];
  }
  return skewness > 0;
};

function* mapValues(raster, mapValue) {
  const lookup = Uint8ClampedArray.from({ length: MAX_VALUE + 1 }, (_, value) =>
    mapValue(value),
  );
  yield* forEachRow(raster, (start, end) => {
    const { data } = raster;
    for (let index = start; index < end; index++) {
      data[index] = lookup[data[index]];
    }
  });
}

/** Returns the luminance that the page would have without its ink: shadows and room fills included. */
function* estimatePaper(luminance) {
  const blockSize = Math.max(
    MIN_PAPER_BLOCK_PIXELS,
    Math.round(PAPER_BLOCK_METRES / luminance.metresPerPixel),
  );
  const blocks = yield* reduceByMaximum(luminance, blockSize);
  const paper = yield* closeRaster(blocks, PAPER_RADIUS_BLOCKS);
  const brightest = yield* dilateRaster(blocks, 2 * PAPER_RADIUS_BLOCKS);
  brightest.data.forEach((value, index) => {
    if (paper.data[index] < MIN_SHADOW_RATIO * value) {
      paper.data[index] = value;
    }
  });
  return yield* enlargeRaster(paper, luminance);
}

function* divideByPaper(luminance) {
  const darkness = yield* estimatePaper(luminance);
  yield* forEachRow(darkness, (start, end) => {
    const source = luminance.data;
    const { data } = darkness;
    for (let index = start; index < end; index++) {
      const paper = data[index];
      const difference = paper - source[index];
      data[index] = difference > 0 ? (difference * 255) / paper : 0;
    }
  });
  return darkness;
}

/** Returns the darkness that nearly every part of the page reaches: that of the lines of ruled or squared paper. */
function* measureRuling(darkness) {
  const blockSize = Math.ceil(
    Math.max(darkness.width, darkness.height) / RULING_BLOCKS_PER_SIDE,
  );
  return getQuantile(
    yield* reduceByMaximum(darkness, blockSize),
    RULING_QUANTILE,
  );
}

function* stretchContrast(darkness) {
  const fullInk = Math.max(
    MIN_FULL_INK_DARKNESS,
    getQuantile(darkness, FULL_INK_QUANTILE, MIN_INK_DARKNESS),
    getQuantile(darkness, DARKEST_QUANTILE),
  );
  const ruling = yield* measureRuling(darkness);
  const isRuled =
    ruling >= MIN_INK_DARKNESS && ruling <= MAX_RULING_SHARE * fullInk;
  const paper = isRuled ? RULING_MARGIN * ruling : 0;
  yield* mapValues(
    darkness,
    value => ((value - paper) * MAX_VALUE) / (fullInk - paper),
  );
}

export function* measureDarkness(image, metresPerPixel) {
  const luminance = yield* readLuminance(image, metresPerPixel);
  if (hasLightInk(luminance)) {
    yield* mapValues(luminance, value => MAX_VALUE - value);
  }
  const darkness = yield* divideByPaper(luminance);
  yield* stretchContrast(darkness);

  // Enlarging a coarse image turns its anti-aliasing into positions that a mask can hold.
  const scale = Math.min(MAX_ENLARGEMENT, getWorkingScale(darkness));
  return scale < MIN_ENLARGEMENT
    ? darkness
    : yield* enlargeRaster(darkness, {
        ...scaleSize(darkness, scale),
        metresPerPixel: metresPerPixel / scale,
      });
}
