/** Tells how a plan draws its walls, from the fragments traced in its solid and its filled mask. */
import { getBounds } from '../../geometry/bounds.js';
import { sumBy } from '../../geometry/collections.js';
import { toRadians } from '../../geometry/point.js';
import { clamp } from '../../geometry/segment.js';
import { getArea, samplePixel } from '../band.js';
import { mapInSlices } from '../slices.js';
import { getWeightedQuantile, listSteps, thinOut } from '../statistics.js';
import { refineFaces } from './faces.js';
import { getAxisDeviation } from './skew.js';

const MIN_PARTITION_THICKNESS = 0.048;
const MIN_PARTITION_PIXELS = 2.2;
// Longer than a door leaf.
const MIN_LONG_LENGTH = 1.1;
const MIN_CLUSTER_LENGTH = 2.5;
const CLUSTER_RATIO = 1.25;
const PARTITION_SHARE = 0.72;
const MAIN_WALL_SHARE = 0.6;
const LINE_Q = 0.35;
const LINE_K = 2.2;
const LINE_MAX = 0.06;
const SURE_THICKNESS = 0.09;

const MIN_STROKE_LENGTH = 0.5;
const MIN_STROKE_ELONGATION = 2;
const MIN_SOLID_SHARE = 0.5;

const MAX_LINE_THICKNESS = 0.13;
const MIN_BODY_RATIO = 1.8;
// Less than the outer walls of the smallest house.
const MAX_INCIDENTAL_BODY_LENGTH = 8;
const MAX_WINDOW_LENGTH = 1.9;
const MAX_BODY_SHARE = 0.22;
const MAX_WOBBLE = toRadians(5);
const MIN_PEN_WOBBLE = toRadians(0.3);

const getThickness = band => band.thickness;
const getLength = band => band.length;

/** Returns the thickness below which a solid stroke is a line: somewhat under that of the thinnest partitions. */
export const findMinSolidThickness = (fragments, floor) => {
  const long = fragments.filter(band => band.length >= MIN_LONG_LENGTH);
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
  const partitionThickness = Math.min(
    ...long
      .map(getThickness)
      .filter(
        thickness =>
          thickness >= floor && measureCluster(thickness) >= MIN_CLUSTER_LENGTH,
      ),
  );
  return Math.min(
    PARTITION_SHARE * partitionThickness,
    MAIN_WALL_SHARE * mainThickness,
    Math.max(floor, SURE_THICKNESS),
  );
};

const listStrokes = (fragments, minThickness = 0) =>
  fragments.filter(
    ({ length, thickness }) =>
      thickness >= minThickness &&
      length >= Math.max(MIN_STROKE_LENGTH, MIN_STROKE_ELONGATION * thickness),
  );

/** True if the drawing is all lines of about one width, with no cavity in them and nothing much thicker beside them. */
const hasOnlyLines = (strokes, lineThickness, lines) => {
  const bodies = strokes.filter(
    band =>
      band.thickness >=
        Math.max(SURE_THICKNESS, MIN_BODY_RATIO * lineThickness) ||
      (listSteps(0.2, 0.8, 0.15).some(
        share => !samplePixel(lines, band, share * band.length, 0),
      ) &&
        band.thickness > MIN_PARTITION_THICKNESS),
  );
  return (
    lineThickness <= MAX_LINE_THICKNESS &&
    sumBy(
      bodies.filter(({ length }) => length > MAX_WINDOW_LENGTH),
      getLength,
    ) <= MAX_INCIDENTAL_BODY_LENGTH &&
    sumBy(bodies, getLength) <= MAX_BODY_SHARE * sumBy(strokes, getLength)
  );
};

const isFreehand = (strokes, skew) => {
  const getDeviation = band => Math.abs(getAxisDeviation(band, skew));
  return (
    getWeightedQuantile(
      strokes.filter(band => getDeviation(band) <= MAX_WOBBLE),
      0.55,
      getDeviation,
      getArea,
    ) >= MIN_PEN_WOBBLE
  );
};

/** Returns `solid`, `outlined` (hollow or hatched) or `pen` (single lines). */
export const chooseStyle = (
  { solidFragments, filledFragments, minSolidThickness, skew },
  { lines, sourceMetresPerPixel },
) => {
  const strokes = listStrokes(filledFragments);
  const lineThickness =
    getWeightedQuantile(strokes, 0.6, getThickness, getLength) ?? 0;
  if (hasOnlyLines(strokes, lineThickness, lines)) {
    return lineThickness < MIN_PARTITION_THICKNESS || isFreehand(strokes, skew)
      ? 'pen'
      : 'solid';
  }
  const { minX, minY, maxX, maxY } =
    getBounds(
      listStrokes(filledFragments, SURE_THICKNESS).flatMap(({ start, end }) => [
        start,
        end,
      ]),
    ) ?? {};
  if (
    sumBy(listStrokes(solidFragments, 0.15), getLength) >=
    maxX - minX + maxY - minY
  )
    return 'solid';
  const solidArea = sumBy(
    listStrokes(solidFragments, Math.max(minSolidThickness, 0.04)),
    getArea,
  );
  // The filled mask takes in the anti-aliased rim of each stroke, one source pixel in all.
  const minFilledThickness =
    Math.max(MIN_PARTITION_THICKNESS, 2 * sourceMetresPerPixel) +
    sourceMetresPerPixel;
  const filledArea = sumBy(
    listStrokes(filledFragments, minFilledThickness),
    ({ length, thickness }) => length * (thickness - sourceMetresPerPixel),
  );
  return solidArea >= MIN_SOLID_SHARE * filledArea ? 'solid' : 'outlined';
};

/** Returns the thickness below which a stroke cannot be a wall, from the width of the plan's thin lines. */
export function* findLineLimit(fragments, { darkness, sourceMetresPerPixel }) {
  const thin = fragments.filter(
    ({ length, thickness }) =>
      length >= 0.2 && thickness < SURE_THICKNESS + sourceMetresPerPixel,
  );
  const lines = yield* mapInSlices(thinOut(thin, 60), line =>
    refineFaces(line, darkness),
  );
  const lineWidth =
    getWeightedQuantile(
      lines,
      LINE_Q,
      line => line.inkWidth,
      () => 1,
    ) ?? 0;
  return Math.max(
    clamp(LINE_K * lineWidth, 0.034, LINE_MAX),
    MIN_PARTITION_PIXELS * sourceMetresPerPixel,
  );
}
