/** Reads walls that are drawn as single lines, which may wander and vary in width. */
import { forEachInSlices, mapInSlices } from '../../../utils/slices.js';
import { sumBy } from '../../geometry/collections.js';
import { getLength, paintBand, sliceBand } from '../band.js';
import { createRaster } from '../raster/raster.js';
import { getWeightedQuantile } from '../statistics.js';
import { refineFaces } from './faces.js';
import { growPieces } from './growPieces.js';

// A line says nothing of the wall's thickness, so it gets that of a common block.
const PEN_WALL_THICKNESS = 0.15;
const WOBBLE = 0.07;
const MIN_WEIGHT_SHARE = 0.58;
// The lines of a window, once filled, hold less ink than this.
const MIN_INK_SHARE = 0.35;
const MIN_HEAVY_SHARE = 0.72;
const MAX_PART_LENGTH = 0.16;
const MIN_FRAGMENT_LENGTH = 0.08;

/** A wall line and the window line that continues it may be traced as one fragment, so short parts are weighed. */
const splitFragment = fragment => {
  const partCount = Math.ceil(fragment.length / MAX_PART_LENGTH);
  const partLength = fragment.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    sliceBand(fragment, index * partLength, (index + 1) * partLength),
  );
};

export function* findPenPieces({ filledFragments, skew }, { darkness }) {
  const measured = yield* mapInSlices(
    filledFragments
      .filter(
        ({ length, thickness }) =>
          length >= Math.max(MIN_FRAGMENT_LENGTH, thickness),
      )
      .flatMap(splitFragment),
    fragment => refineFaces(fragment, darkness),
  );
  const penWidth = getWeightedQuantile(
    measured,
    0.5,
    ({ inkWidth }) => inkWidth,
    ({ length, inkWidth }) => length * inkWidth,
  );
  const heavy = measured.filter(
    ({ inkWidth, thickness }) =>
      inkWidth >= MIN_WEIGHT_SHARE * Math.max(penWidth, thickness),
  );
  // In a sketch of walls alone, a faint stroke is a wall drawn with a lighter hand.
  const hasFineDetail =
    sumBy(heavy, getLength) < MIN_HEAVY_SHARE * sumBy(measured, getLength);
  const strokes = (
    hasFineDetail
      ? heavy
      : measured.filter(
          ({ inkWidth, thickness }) => inkWidth >= MIN_INK_SHARE * thickness,
        )
  ).map(stroke => ({
    ...stroke,
    thickness: WOBBLE,
  }));
  const mask = createRaster(darkness);
  // Widening the strokes lets a straight piece follow a line that wanders.
  yield* forEachInSlices(strokes, stroke =>
    paintBand(
      mask,
      { ...stroke, thickness: 3 * WOBBLE },
      1,
      darkness.metresPerPixel,
    ),
  );
  const pieces = yield* growPieces(strokes, mask, {
    minThickness: 0,
    skew,
    tolerance: WOBBLE,
  });
  return {
    style: 'pen',
    mask,
    pieces: pieces.map(piece => ({ ...piece, thickness: PEN_WALL_THICKNESS })),
  };
}
