import { createRaster, forEachRow, MAX_VALUE } from './raster.js';

export const DISTANCE_UNITS_PER_PIXEL = 3;
const DIAGONAL_UNITS = 4;

/** One chamfer sweep: `step` 1 runs from the top left and -1 from the bottom right. */
function* sweepDistances(mask, distances, step) {
  const { width, height } = mask;
  yield* forEachRow(mask, (rowStart, rowEnd, rowIndex) => {
    if (rowIndex === 0) {
      return;
    }
    const source = mask.data;
    const { data } = distances;
    const rowStep = step * width;
    const first = step > 0 ? rowStart + 1 : (height - rowIndex) * width - 2;
    const end = first + step * Math.max(0, width - 2);
    let previous = MAX_VALUE;
    let behind = data[first - rowStep - step];
    let above = data[first - rowStep];
    for (let index = first; index !== end; index += step) {
      const ahead = data[index - rowStep + step];
      if (source[index]) {
        previous = 0;
      } else {
        const straight =
          (previous < above ? previous : above) + DISTANCE_UNITS_PER_PIXEL;
        const diagonal = (behind < ahead ? behind : ahead) + DIAGONAL_UNITS;
        const nearest = straight < diagonal ? straight : diagonal;
        previous = data[index];
        previous = nearest < previous ? nearest : previous;
      }
      data[index] = previous;
      behind = above;
      above = ahead;
    }
  });
}

/** Returns each pixel's chamfer distance to the foreground, saturated at 255. The outermost pixels are not computed. */
export function* computeDistances(mask) {
  const distances = createRaster(mask);
  distances.data.fill(MAX_VALUE);
  yield* sweepDistances(mask, distances, 1);
  yield* sweepDistances(mask, distances, -1);
  return distances;
}
