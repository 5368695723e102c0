import { mapInSlices } from '../slices.js';
import { refineFaces } from './faces.js';
import { fillOutlines } from './fillOutlines.js';
import { growPieces } from './growPieces.js';
import { findOutlinedPieces } from './outlinedPieces.js';
import { findPenPieces } from './penPieces.js';
import { selectPieces } from './selectPieces.js';
import { estimateSkew } from './skew.js';
import { chooseStyle, findLineLimit, findMinSolidThickness } from './style.js';
import { traceBands } from './traceBands.js';

function* findSolidPieces({ solidFragments, minSolidThickness, skew }, ink) {
  const grown = yield* growPieces(solidFragments, ink.solid, {
    minThickness: minSolidThickness,
    skew,
  });
  return {
    mask: ink.solid,
    pieces: yield* mapInSlices(grown, piece =>
      refineFaces(piece, ink.darkness),
    ),
  };
}

const PIECE_FINDERS = {
  solid: findSolidPieces,
  outlined: findOutlinedPieces,
  pen: findPenPieces,
};

/** Returns the plan's `style`, its `skew` in radians, its wall `pieces`, and the `mask` in which they were traced. */
export function* findPieces(ink) {
  const { filled, tight } = yield* fillOutlines(ink);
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
  const style = chooseStyle(survey, ink);
  const { mask, pieces } = yield* PIECE_FINDERS[style](survey, ink);
  return { style, skew, mask, pieces: yield* selectPieces(pieces) };
}
