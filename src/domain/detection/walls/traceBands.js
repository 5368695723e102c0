/** Finds the straight strips of even width in a mask, by following its runs from row to row. */
import { forEachInSlices } from '../../../utils/slices.js';
import { createBand } from '../band.js';
import { forEachRow } from '../raster/raster.js';
import { findRuns, transposeMask } from '../raster/runs.js';

const MAX_RUN_METRES = 1.3;
const MIN_CHAIN_RUNS = 3;
const MAX_EDGE_STEP_PIXELS = 2;
const MAX_EDGE_DEVIATION_PIXELS = 1.6;
// Just over 45 degrees. Steeper strips are found in the transposed mask.
const MAX_SLOPE = 1.15;
const MAX_TAPER = 0.25;
const TAPER_NOISE_PIXELS = 1.5;
/** Returns lists of runs, one run a row, whose two edges continue without a step. */
function* findChains(mask, value) {
  const maxRunLength = MAX_RUN_METRES / mask.metresPerPixel;
  const chains = [];
  let openChains = [];
  yield* forEachRow(mask, (rowStart, rowEnd, y) => {
    const continuedChains = [];
    let index = 0;
    for (const run of findRuns(mask, y, value)) {
      if (run.end - run.start > maxRunLength) {
        continue;
      }
      while (openChains[index]?.last.end < run.start) {
        index++;
      }
      const last = openChains[index]?.last;
      const isContinued =
        last &&
        Math.abs(last.start - run.start) <= MAX_EDGE_STEP_PIXELS &&
        Math.abs(last.end - run.end) <= MAX_EDGE_STEP_PIXELS;
      const chain = isContinued ? openChains[index++] : { runs: [], last: run };
      chain.last = run;
      if (chain.runs.push(run) === MIN_CHAIN_RUNS) {
        chains.push(chain.runs);
      }
      continuedChains.push(chain);
    }
    openChains = continuedChains;
  });
  return chains;
}

/** Douglas-Peucker on both edges at once. */
const splitAtBends = runs => {
  const first = runs[0];
  const lastIndex = runs.length - 1;
  const startSlope = (runs[lastIndex].start - first.start) / lastIndex;
  const endSlope = (runs[lastIndex].end - first.end) / lastIndex;
  let bendIndex = 0;
  let maxDeviation = MAX_EDGE_DEVIATION_PIXELS;
  for (let index = 1; index < lastIndex; index++) {
    const deviation = Math.max(
      Math.abs(runs[index].start - first.start - index * startSlope),
      Math.abs(runs[index].end - first.end - index * endSlope),
    );
    if (deviation > maxDeviation) {
      maxDeviation = deviation;
      bendIndex = index;
    }
  }
  return bendIndex === 0
    ? [runs]
    : [
        ...splitAtBends(runs.slice(0, bendIndex + 1)),
        ...splitAtBends(runs.slice(bendIndex)),
      ];
};

/** Returns the least-squares band through the runs, or null if they are too few, too steep or tapered. */
const fitBand = (runs, toMetres, metresPerPixel) => {
  const count = runs.length;
  let startSum = 0;
  let endSum = 0;
  let startMoment = 0;
  let endMoment = 0;
  for (let index = 0; index < count; index++) {
    const { start, end } = runs[index];
    const lever = index - (count - 1) / 2;
    startSum += start;
    endSum += end;
    startMoment += start * lever;
    endMoment += end * lever;
  }
  const leverSquares = (count * (count * count - 1)) / 12;
  const slope = (startMoment + endMoment) / 2 / leverSquares;
  const taper = Math.abs(endMoment - startMoment) / leverSquares;
  if (
    count < MIN_CHAIN_RUNS ||
    Math.abs(slope) > MAX_SLOPE ||
    taper > MAX_TAPER + TAPER_NOISE_PIXELS / count
  ) {
    return null;
  }
  const centre = (startSum + endSum) / 2 / count;
  return createBand(
    toMetres(centre - (slope * count) / 2, runs[0].y),
    toMetres(centre + (slope * count) / 2, runs[0].y + count),
    ((endSum - startSum) / count / Math.hypot(1, slope)) * metresPerPixel,
  );
};

function* traceRows(mask, value, toMetres) {
  const bands = [];
  yield* forEachInSlices(yield* findChains(mask, value), chain => {
    const fitted = splitAtBends(chain).map(runs =>
      fitBand(runs, toMetres, mask.metresPerPixel),
    );
    bands.push(...fitted.filter(Boolean));
  });
  return bands;
}

/** Returns the bands of the pixels that hold `value`. */
export function* traceBands(mask, value = 1) {
  const scale = mask.metresPerPixel;
  const transposed = yield* transposeMask(mask);
  return [
    ...(yield* traceRows(mask, value, (x, y) => [x * scale, y * scale])),
    ...(yield* traceRows(transposed, value, (y, x) => [x * scale, y * scale])),
  ];
}
