/** A raster is `{ width, height, metresPerPixel, data }` with one byte a pixel. A mask holds only 0 and 1. */

export const MAX_VALUE = 255;

// About 10 ms of the costliest pass without a JIT.
const PIXELS_PER_SLICE = 50_000;

export const createRaster = ({ width, height, metresPerPixel }) => ({
  width,
  height,
  metresPerPixel,
  data: new Uint8Array(width * height),
});

/** Calls `processRow(startIndex, endIndex, y)` for each row, and yields between slices of rows. */
export function* forEachRow({ width, height }, processRow) {
  const rowsPerSlice = Math.ceil(PIXELS_PER_SLICE / width);
  for (let y = 0; y < height; y++) {
    processRow(y * width, (y + 1) * width, y);
    if ((y + 1) % rowsPerSlice === 0) {
      yield;
    }
  }
  yield;
}

/** Returns the value of the pixel under a position in metres, or 0 outside the raster. */
export const getPixel = ({ width, height, metresPerPixel, data }, x, y) => {
  const column = x / metresPerPixel;
  const row = y / metresPerPixel;
  return column >= 0 && column < width && row >= 0 && row < height
    ? data[(row | 0) * width + (column | 0)]
    : 0;
};

const MAX_QUANTILE_SAMPLES = 100_000;

/** Returns the `share` quantile of the values of at least `minValue`, from evenly spread samples. */
export const getQuantile = ({ data }, share, minValue = 0) => {
  const histogram = new Uint32Array(MAX_VALUE + 1);
  const step = Math.max(1, data.length / MAX_QUANTILE_SAMPLES);
  for (let position = 0; position < data.length; position += step) {
    histogram[data[position | 0]]++;
  }
  histogram.fill(0, 0, minValue);
  let remainingCount = share * histogram.reduce((sum, count) => sum + count);
  return histogram.findIndex(count => (remainingCount -= count) <= 0);
};

export function* thresholdRaster(raster, threshold) {
  const mask = createRaster(raster);
  yield* forEachRow(raster, (start, end) => {
    const source = raster.data;
    const target = mask.data;
    for (let index = start; index < end; index++) {
      if (source[index] >= threshold) {
        target[index] = 1;
      }
    }
  });
  return mask;
}

/** Returns, for each target pixel on one axis, its two source pixels and the weight of the second in 1/256. */
const createInterpolationTable = (targetSize, sourceSize, ratio) => {
  const lower = new Int32Array(targetSize);
  const upper = new Int32Array(targetSize);
  const weights = new Int32Array(targetSize);
  for (let index = 0; index < targetSize; index++) {
    const position = Math.max(0, (index + 0.5) * ratio - 0.5);
    lower[index] = Math.min(sourceSize - 1, Math.floor(position));
    upper[index] = Math.min(sourceSize - 1, lower[index] + 1);
    weights[index] = (position % 1) * 256;
  }
  return { lower, upper, weights };
};

/** Enlarges `source` bilinearly to `{ width, height, metresPerPixel }`. */
export function* enlargeRaster(source, size) {
  const ratio = size.metresPerPixel / source.metresPerPixel;
  const columns = createInterpolationTable(size.width, source.width, ratio);
  const rows = createInterpolationTable(size.height, source.height, ratio);
  const widened = createRaster({ ...size, height: source.height });
  yield* forEachRow(widened, (start, end, y) => {
    const { lower, upper, weights } = columns;
    const row = source.data.subarray(y * source.width);
    const { data, width } = widened;
    for (let x = 0; x < width; x++) {
      const left = row[lower[x]];
      data[start + x] = left + (((row[upper[x]] - left) * weights[x]) >> 8);
    }
  });
  const enlarged = createRaster(size);
  yield* forEachRow(enlarged, (start, end, y) => {
    const { data, width } = enlarged;
    const above = widened.data.subarray(rows.lower[y] * width);
    const below = widened.data.subarray(rows.upper[y] * width);
    const weight = rows.weights[y];
    for (let x = 0; x < width; x++) {
      const top = above[x];
      data[start + x] = top + (((below[x] - top) * weight) >> 8);
    }
  });
  return enlarged;
}
