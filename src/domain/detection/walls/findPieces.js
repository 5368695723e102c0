import { mapInSlices } from '../../../utils/slices.js';
import { refineFaces } from './faces.js';
import { growPieces } from './growPieces.js';
import { findLineLimit, findMinSolidThickness } from './lineWidths.js';
import { findOutlinedPieces } from './outlinedPieces.js';
import { findPenPieces } from './penPieces.js';
import { selectPieces } from './selectPieces.js';
import { estimateSkew } from './skew.js';
import { hasEnoughWalls, hasSolidWalls, isSketch } from './style.js';
import { traceBands } from './traceBands.js';

function* findSolidPieces({ solidFragments, minSolidThickness, skew }, ink) {
  const grown = yield* growPieces(solidFragments, ink.solid, {
    minThickness: minSolidThickness,
    skew,
  });
  return {
    style: 'solid',
    mask: ink.solid,
    pieces: yield* mapInSlices(grown, piece =>
      refineFaces(piece, ink.darkness),
    ),
  };
}

function* findPrintedPieces(survey, ink) {
  const outlined =
    !hasSolidWalls(survey, ink) && (yield* findOutlinedPieces(survey, ink));
  return outlined && hasEnoughWalls(outlined.pieces, survey)
    ? outlined
    : yield* findSolidPieces(survey, ink);
}

/** Returns the plan's `style`, its `skew` in radians, its wall `pieces`, and the `mask` in which they were traced. */
export function* findPieces({ filled, tight }, ink) {
  const solidFragments = yield* traceBands(ink.solid);
  const filledFragments = yield* traceBands(filled);
  const skew = estimateSkew(filledFragments);
  const lineLimit = yield* findLineLimit(filledFragments, ink);
  const minSolidThickness = findMinSolidThickness(solidFragments, lineLimit);
  const survey = {
    filled,
    tight,
    solidFragments,
    filledFragments,
    lineLimit,
    minSolidThickness,
    skew,
  };
  yield;
  const printed = yield* findPrintedPieces(survey, ink);
  const { style, mask, pieces } = isSketch(printed.pieces, skew, ink.lines)
    ? yield* findPenPieces(survey, ink)
    : printed;
  return { style, skew, mask, pieces: yield* selectPieces(pieces) };
}
