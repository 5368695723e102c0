/** Greyscale morphology. Wide windows run on a reduced raster, where they are cheap. */
import { createRaster, forEachRow } from './raster.js';

const createReducedRaster = (raster, blockSize) =>
  createRaster({
    width: Math.ceil(raster.width / blockSize),
    height: Math.ceil(raster.height / blockSize),
    metresPerPixel: raster.metresPerPixel * blockSize,
  });

/** Returns the maximum of each block of `blockSize` x `blockSize` pixels. */
export function* reduceByMaximum(raster, blockSize) {
  const reduced = createReducedRaster(raster, blockSize);
  yield* forEachRow(raster, (start, end, y) => {
    const source = raster.data;
    const target = reduced.data;
    let blockIndex = Math.floor(y / blockSize) * reduced.width;
    for (let index = start; index < end; blockIndex++) {
      const blockEnd = index + blockSize < end ? index + blockSize : end;
      let maximum = target[blockIndex];
      for (; index < blockEnd; index++) {
        if (source[index] > maximum) {
          maximum = source[index];
        }
      }
      target[blockIndex] = maximum;
    }
  });
  return reduced;
}

/** Returns the mean of each block of `blockSize` x `blockSize` pixels. */
export function* reduceByMean(raster, blockSize) {
  const reduced = createReducedRaster(raster, blockSize);
  const sums = new Uint32Array(reduced.data.length);
  yield* forEachRow(raster, (start, end, y) => {
    const source = raster.data;
    let blockIndex = Math.floor(y / blockSize) * reduced.width;
    for (let index = start; index < end; blockIndex++) {
      const blockEnd = index + blockSize < end ? index + blockSize : end;
      let sum = 0;
      for (; index < blockEnd; index++) {
        sum += source[index];
      }
      sums[blockIndex] += sum;
    }
  });
  reduced.data.set(sums.map(sum => sum / blockSize ** 2));
  return reduced;
}

/** Filters the rows and transposes the result. `sign` is 1 for the maximum and -1 for the minimum. */
function* filterRows(raster, radius, sign) {
  const { width, height } = raster;
  const filtered = createRaster({ ...raster, width: height, height: width });
  yield* forEachRow(raster, (start, end, y) => {
    const source = raster.data;
    const target = filtered.data;
    for (let centre = start; centre < end; centre++) {
      const last = centre + radius < end ? centre + radius : end - 1;
      let index = centre - radius > start ? centre - radius : start;
      let extreme = source[last];
      for (; index < last; index++) {
        if ((source[index] - extreme) * sign > 0) {
          extreme = source[index];
        }
      }
      target[(centre - start) * height + y] = extreme;
    }
  });
  return filtered;
}

export function* dilateRaster(raster, radius) {
  return yield* filterRows(yield* filterRows(raster, radius, 1), radius, 1);
}

export function* erodeRaster(raster, radius) {
  return yield* filterRows(yield* filterRows(raster, radius, -1), radius, -1);
}

/** Removes dark features narrower than 2 x `radius` + 1 pixels, and keeps the edges of wider ones. */
export function* closeRaster(raster, radius) {
  return yield* erodeRaster(yield* dilateRaster(raster, radius), radius);
}
