/** Does under Node what the image manipulator does in the app. An image is `{ width, height, data }` in RGBA. */
import { readFileSync } from 'node:fs';
import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

const CHANNEL_COUNT = 4;

export const readImage = path => {
  const bytes = readFileSync(path);
  return path.endsWith('.png')
    ? PNG.sync.read(bytes)
    : jpeg.decode(bytes, { useTArray: true });
};

/** Returns, for each target pixel on one axis, the source pixels that it covers as `[index, weight]`. */
const listCoverage = (sourceStart, sourceLength, targetLength) => {
  const ratio = sourceLength / targetLength;
  return Array.from({ length: targetLength }, (_, targetIndex) => {
    const from = targetIndex * ratio;
    const to = Math.min(sourceLength, from + ratio);
    const coverage = [];
    for (let index = Math.floor(from); index < to; index++) {
      const overlap = Math.min(to, index + 1) - Math.max(from, index);
      coverage.push([sourceStart + index, overlap / ratio]);
    }
    return coverage;
  });
};

/** Cuts out `[x, y, width, height]` and resizes it to `size` by area averaging. */
export const cropAndResize = (image, [x, y, width, height], size) => {
  const columns = listCoverage(x, width, size.width);
  const rows = listCoverage(y, height, size.height);
  const sums = new Float32Array(size.width * size.height * CHANNEL_COUNT);
  let target = 0;
  for (const rowCoverage of rows) {
    for (const columnCoverage of columns) {
      for (const [row, rowWeight] of rowCoverage) {
        for (const [column, columnWeight] of columnCoverage) {
          const source = (row * image.width + column) * CHANNEL_COUNT;
          for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
            sums[target + channel] +=
              image.data[source + channel] * rowWeight * columnWeight;
          }
        }
      }
      target += CHANNEL_COUNT;
    }
  }
  return { ...size, data: new Uint8ClampedArray(sums) };
};
