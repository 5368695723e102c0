import { sumBy } from '../../geometry/collections.js';
import { getArea } from '../band.js';
import { getWeightedQuantile } from '../statistics.js';
import { refineFaces, selectOutlinedPieces } from './faces.js';
import { fillOutlines } from './fillOutlines.js';
import { growPieces } from './growPieces.js';
import { selectPieces } from './selectPieces.js';
import { estimateSkew } from './skew.js';
import { traceBands } from './traceBands.js';

const MIN_PARTITION = 0.048;
const LONG_LENGTH = 1.1;
const MIN_CLUSTER_LENGTH = 2.5;
const PARTITION_SHARE = 0.72;
const MAX_MIN_THICKNESS = 0.09;
const MIN_TIGHT_SUPPORT = 0.5;
const SOLID_SHARE = 0.5;
const MIN_OUTLINED_THICKNESS = 0.052;
const MAX_OUTLINED_THICKNESS = 0.7;

const getThickness = band => band.thickness;
const getLength = band => band.length;

const findMinThickness = (fragments, sourceMetresPerPixel) => {
  const long = fragments.filter(band => band.length >= LONG_LENGTH);
  const main = getWeightedQuantile(long, 0.5, getThickness, getArea) ?? 0;
  const floor = Math.max(MIN_PARTITION, 2.2 * sourceMetresPerPixel);
  const partition = Math.min(
    ...long.map(getThickness).filter(
      thickness =>
        thickness >= floor &&
        sumBy(
          long.filter(
            band =>
              band.thickness >= thickness && band.thickness <= 1.25 * thickness,
          ),
          getLength,
        ) >= MIN_CLUSTER_LENGTH,
    ),
  );
  return Math.min(
    PARTITION_SHARE * partition,
    0.6 * main,
    Math.max(floor, MAX_MIN_THICKNESS),
  );
};

const measureWallArea = (fragments, minThickness) =>
  sumBy(
    fragments.filter(
      band =>
        band.thickness >= minThickness &&
        band.length >= Math.max(0.5, 2 * band.thickness),
    ),
    getArea,
  );

export function* findPieces(ink) {
  const { filled, tight } = yield* fillOutlines(ink);
  const solidFragments = yield* traceBands(ink.solid);
  const filledFragments = yield* traceBands(filled);
  const skew = estimateSkew(filledFragments);
  const minThickness = findMinThickness(
    solidFragments,
    ink.sourceMetresPerPixel,
  );
  const ratio =
    measureWallArea(solidFragments, Math.max(minThickness, 0.04)) /
    measureWallArea(
      filledFragments.map(band => ({
        ...band,
        thickness: band.thickness - ink.sourceMetresPerPixel,
      })),
      0.05,
    );
  if (ratio >= SOLID_SHARE) {
    const pieces = yield* growPieces(solidFragments, ink.solid, {
      minThickness,
      skew,
    });
    return {
      style: 'solid',
      skew,
      mask: ink.solid,
      pieces: selectPieces(
        pieces.map(piece => refineFaces(piece, ink.darkness)),
      ),
    };
  }
  const pieces = yield* growPieces(filledFragments, filled, {
    minThickness: MIN_OUTLINED_THICKNESS,
    maxThickness: MAX_OUTLINED_THICKNESS,
    skew,
  });
  const partitions = yield* growPieces(yield* traceBands(tight), tight, {
    minThickness: MIN_OUTLINED_THICKNESS,
    maxThickness: MAX_OUTLINED_THICKNESS,
    skew,
  });
  return {
    style: 'outlined',
    skew,
    mask: filled,
    pieces: selectPieces(
      yield* selectOutlinedPieces(
        [
          ...pieces,
          ...partitions
            .filter(piece => piece.support >= MIN_TIGHT_SUPPORT)
            .map(piece => ({ ...piece, isTight: true })),
        ],
        ink,
        skew,
      ),
    ),
  };
}
