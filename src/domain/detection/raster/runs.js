/** Run-length views of a mask. A run `{ y, start, end }` covers the columns from `start` to before `end`. */
import { createRaster, forEachRow } from './raster.js';

/** Returns the runs of `value` in row `y`. `indexOf` is native, so it outruns a loop on Hermes. */
export const findRuns = ({ width, data }, y, value) => {
  const row = data.subarray(y * width, (y + 1) * width);
  const runs = [];
  for (let start = row.indexOf(value); start >= 0;) {
    const next = row.indexOf(1 - value, start);
    const end = next < 0 ? width : next;
    runs.push({ y, start, end });
    start = row.indexOf(value, end);
  }
  return runs;
};

export const fillRuns = ({ width, data }, runs, value) => {
  for (const { y, start, end } of runs) {
    data.fill(value, y * width + start, y * width + end);
  }
};

export function* transposeMask(mask) {
  const { width, height } = mask;
  const transposed = createRaster({ ...mask, width: height, height: width });
  yield* forEachRow(mask, (rowStart, rowEnd, y) => {
    const { data } = transposed;
    for (const { start, end } of findRuns(mask, y, 1)) {
      for (let x = start; x < end; x++) {
        data[x * height + y] = 1;
      }
    }
  });
  return transposed;
}

const findRoot = (parents, label) => {
  let root = label;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]];
    root = parents[root];
  }
  return root;
};

const addRun = (component, run) => {
  component.runs.push(run);
  component.area += run.end - run.start;
  component.left = Math.min(component.left, run.start);
  component.right = Math.max(component.right, run.end);
  component.bottom = run.y + 1;
};

/**
 * Returns the connected components of `value`, as `{ runs, area, left, top, right, bottom }` in pixels.
 * Foreground is 8-connected and background 4-connected, so a diagonal line separates what lies on its two sides.
 */
export function* findComponents(mask, value) {
  const diagonalReach = value;
  const runs = [];
  const parents = [];
  let aboveIndex = 0;
  yield* forEachRow(mask, (rowStart, rowEnd, y) => {
    const rowIndex = runs.length;
    for (const run of findRuns(mask, y, value)) {
      const label = runs.length;
      runs.push(run);
      parents.push(label);
      while (
        aboveIndex < rowIndex &&
        runs[aboveIndex].end + diagonalReach <= run.start
      ) {
        aboveIndex++;
      }
      for (
        let index = aboveIndex;
        index < rowIndex && runs[index].start < run.end + diagonalReach;
        index++
      ) {
        parents[findRoot(parents, label)] = findRoot(parents, index);
      }
    }
    aboveIndex = rowIndex;
  });

  const components = new Map();
  let label = 0;
  yield* forEachRow(mask, (rowStart, rowEnd, y) => {
    for (; runs[label]?.y === y; label++) {
      const root = findRoot(parents, label);
      if (!components.has(root)) {
        const bounds = { left: mask.width, top: y, right: 0, bottom: y };
        components.set(root, { runs: [], area: 0, ...bounds });
      }
      addRun(components.get(root), runs[label]);
    }
  });
  return [...components.values()];
}

export const getComponentCenter = (
  { left, top, right, bottom },
  metresPerPixel,
) => [
  ((left + right) / 2) * metresPerPixel,
  ((top + bottom) / 2) * metresPerPixel,
];
