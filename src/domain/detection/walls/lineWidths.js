/** Finds the width that separates a plan's lines from its thinnest walls. */
import { mapInSlices } from '../../../utils/slices.js';
import { sumBy } from '../../geometry/collections.js';
import { clamp } from '../../geometry/segment.js';
import { getArea, getLength, getThickness } from '../band.js';
import { getWeightedQuantile, sampleEvenly } from '../statistics.js';
import { refineFaces } from './faces.js';

// A stroke this thick is a wall, unless the image is too coarse to tell.
export const SURE_WALL_THICKNESS = 0.09;

const MIN_LINE_LENGTH = 0.2;
const MAX_SAMPLED_LINE_COUNT = 60;
const THIN_LINE_QUANTILE = 0.35;
const LIMIT_IN_LINES = 2.5;
const LIMIT_RANGE = { min: 0.034, max: 0.06 };
const MIN_LIMIT_PIXELS = 2.2;

// Longer than a door leaf.
const MIN_WALL_LENGTH = 1.1;
const CLUSTER_RATIO = 1.25;
const MIN_CLUSTER_LENGTH = 2.5;
const PARTITION_SHARE = 0.72;
const MAIN_WALL_SHARE = 0.6;

/** Returns the thickness up to which a stroke may be a line, from the width of the plan's thin lines. */
export function* findLineLimit(fragments, { darkness, sourceMetresPerPixel }) {
  const thin = fragments.filter(
    ({ length, thickness }) =>
      length >= MIN_LINE_LENGTH &&
      thickness < SURE_WALL_THICKNESS + sourceMetresPerPixel,
  );
  const lines = yield* mapInSlices(
    sampleEvenly(thin, MAX_SAMPLED_LINE_COUNT),
    line => refineFaces(line, darkness),
  );
  const lineWidth =
    getWeightedQuantile(lines, THIN_LINE_QUANTILE, line => line.inkWidth) ?? 0;
  return Math.max(
    clamp(LIMIT_IN_LINES * lineWidth, LIMIT_RANGE.min, LIMIT_RANGE.max),
    MIN_LIMIT_PIXELS * sourceMetresPerPixel,
  );
}

/** Returns the least thickness of a solid wall: somewhat under that of the thinnest partitions that are common. */
export const findMinSolidThickness = (fragments, lineLimit) => {
  const long = fragments.filter(band => band.length >= MIN_WALL_LENGTH);
  const mainThickness =
    getWeightedQuantile(long, 0.5, getThickness, getArea) ?? 0;
  const measureCluster = thickness =>
    sumBy(
      long.filter(
        band =>
          band.thickness >= thickness &&
          band.thickness <= CLUSTER_RATIO * thickness,
      ),
      getLength,
    );
  const partitionThickness =
    long
      .map(getThickness)
      .sort((a, b) => a - b)
      .find(
        thickness =>
          thickness >= lineLimit &&
          measureCluster(thickness) >= MIN_CLUSTER_LENGTH,
      ) ?? Infinity;
  return Math.min(
    PARTITION_SHARE * partitionThickness,
    MAIN_WALL_SHARE * mainThickness,
    Math.max(lineLimit, SURE_WALL_THICKNESS),
  );
};
