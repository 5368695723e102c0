/** Tells how a plan draws its walls: `solid`, `outlined` (hollow or hatched) or `pen` (single lines). */
import { getBounds } from '../../geometry/bounds.js';
import { sumBy } from '../../geometry/collections.js';
import { toRadians } from '../../geometry/point.js';
import { getArea, getLength, getThickness } from '../band.js';
import { getQuantile } from '../raster/raster.js';
import { getWeightedQuantile } from '../statistics.js';
import { isHollow } from './faces.js';
import { SURE_WALL_THICKNESS } from './lineWidths.js';
import { getAxisDeviation } from './skew.js';

const MIN_STROKE_LENGTH = 0.5;
const MIN_STROKE_ELONGATION = 2;
const MIN_BODY_THICKNESS = 0.04;
const MIN_FILLED_THICKNESS = 0.048;
const MIN_OUTER_WALL_THICKNESS = 0.15;
const MIN_SOLID_SHARE = 0.5;

// Longer than the windows that a sketch shows as double lines.
const MIN_WALL_LENGTH = 2;
const MAX_SKETCH_INK_SHARE = 0.2;
const MIN_HOUSE_LENGTH = 4;
const THICK_WALL_QUANTILE = 0.7;
const MAX_PEN_WIDTH = 0.13;
const WOBBLE_RANGE = { min: toRadians(0.25), max: toRadians(5) };
const WOBBLE_QUANTILE = 0.75;

const listStrokes = (fragments, minThickness) =>
  fragments.filter(
    ({ length, thickness }) =>
      thickness >= minThickness &&
      length >= Math.max(MIN_STROKE_LENGTH, MIN_STROKE_ELONGATION * thickness),
  );

/** True if the bands add up to half the perimeter of the thick strokes of the drawing. */
const canOutlineHouse = (bands, { filledFragments }) => {
  const bounds = getBounds(
    listStrokes(filledFragments, SURE_WALL_THICKNESS).flatMap(
      ({ start, end }) => [start, end],
    ),
  );
  const halfPerimeter = bounds
    ? bounds.maxX - bounds.minX + bounds.maxY - bounds.minY
    : 0;
  return sumBy(bands, getLength) > halfPerimeter;
};

const listWalls = pieces =>
  pieces.filter(({ length }) => length >= MIN_WALL_LENGTH);

/** False if the outlined pieces are only the windows and fittings of a plan in another style. */
export const hasEnoughWalls = (pieces, survey) =>
  canOutlineHouse(listWalls(pieces), survey);

/** True unless filling the outlines turns up much more wall than the solid ink holds. */
export const hasSolidWalls = (survey, { sourceMetresPerPixel }) => {
  const { solidFragments, filledFragments, minSolidThickness } = survey;
  const solidArea = sumBy(
    listStrokes(
      solidFragments,
      Math.max(minSolidThickness, MIN_BODY_THICKNESS),
    ),
    getArea,
  );
  // The filled mask takes in the anti-aliased rim of each stroke: one source pixel in all.
  const rim = sourceMetresPerPixel;
  const filledArea = sumBy(
    listStrokes(filledFragments, Math.max(MIN_FILLED_THICKNESS, 2 * rim) + rim),
    ({ length, thickness }) => length * (thickness - rim),
  );
  return (
    solidArea > MIN_SOLID_SHARE * filledArea ||
    canOutlineHouse(
      listStrokes(solidFragments, MIN_OUTER_WALL_THICKNESS),
      survey,
    )
  );
};

const isFreehand = (strokes, skew) => {
  const getWobble = band => Math.abs(getAxisDeviation(band, skew));
  const nearlySquare = strokes.filter(
    band => getWobble(band) <= WOBBLE_RANGE.max,
  );
  return (
    getWeightedQuantile(nearlySquare, WOBBLE_QUANTILE, getWobble, getArea) >=
    WOBBLE_RANGE.min
  );
};

/** True if the page is mostly blank, and the `pieces` of a printed style are too few for a house, or are only lines. */
export const isSketch = (pieces, skew, lines) => {
  if (getQuantile(lines, 1 - MAX_SKETCH_INK_SHARE) > 0) {
    return false;
  }
  const walls = listWalls(pieces);
  if (sumBy(walls, getLength) < MIN_HOUSE_LENGTH) {
    return true;
  }
  const thickness = getWeightedQuantile(
    walls,
    THICK_WALL_QUANTILE,
    getThickness,
    getLength,
  );
  const areHollow =
    sumBy(walls.filter(isHollow), getLength) > sumBy(walls, getLength) / 2;
  return (
    thickness < MIN_FILLED_THICKNESS ||
    (thickness <= MAX_PEN_WIDTH && !areHollow && isFreehand(pieces, skew))
  );
};
