import { toDegrees } from '../geometry/point.js';
import { paintBand } from './band.js';
import { createEntities } from './createEntities.js';
import { measureDarkness } from './ink/darkness.js';
import { findEdgeDirections } from './ink/edgeDirections.js';
import { createInkMasks } from './ink/masks.js';
import { classifyGaps } from './openings/classifyGaps.js';
import { findGaps } from './openings/findGaps.js';
import { findInlineOpenings } from './openings/inlineOpenings.js';
import { selectGaps } from './openings/selectGaps.js';
import { assembleWalls } from './walls/assembleWalls.js';
import { findPieces } from './walls/findPieces.js';
import { pruneWalls } from './walls/pruneWalls.js';

const HALFWAY_SLICE_COUNT = 80;

/** Runs a stage, whose slice count is not known in advance, and yields a progress that rises from `from` towards `to`. */
function* reportProgress(stage, from, to) {
  for (let sliceCount = 1; ; sliceCount++) {
    const { done, value } = stage.next();
    if (done) {
      return value;
    }
    yield to - (to - from) * 0.5 ** (sliceCount / HALFWAY_SLICE_COUNT);
  }
}

function* readInk(image, metresPerPixel) {
  const darkness = yield* measureDarkness(image, metresPerPixel);
  const masks = yield* createInkMasks(darkness);
  return { darkness, ...masks, sourceMetresPerPixel: metresPerPixel };
}

function* buildWalls(ink, { pieces: candidates, skew, style, mask }) {
  const edges = yield* findEdgeDirections(ink.darkness);
  candidates
    .filter(piece => piece.length > 1.3)
    .forEach(piece => paintBand(edges, piece, 0, 1.5 * edges.metresPerPixel));
  const { gaps, pieces } = yield* selectGaps(
    yield* findGaps(candidates, style),
    candidates,
    { ...ink, edges },
    style,
  );
  const walls = yield* assembleWalls(pieces, gaps, skew, mask);
  return yield* classifyGaps(
    yield* findInlineOpenings(
      yield* pruneWalls(walls, style),
      { ...ink, edges },
      style,
    ),
    ink,
  );
}

/**
 * Finds the walls and openings in an RGBA image `{ width, height, data }`. Yields its progress, from 0 to 1, between
 * short slices of work. Returns `{ walls, openings, skewDeg }`: entities in metres from the image's top-left corner,
 * and the clockwise turn of the page.
 */
export function* detectPlan(image, { metresPerPixel }) {
  const ink = yield* reportProgress(readInk(image, metresPerPixel), 0, 0.3);
  const masonry = yield* reportProgress(findPieces(ink), 0.3, 0.6);
  const walls = yield* reportProgress(buildWalls(ink, masonry), 0.6, 1);
  const entities = yield* reportProgress(createEntities(walls), 1, 1);
  return { ...entities, skewDeg: toDegrees(masonry.skew) };
}
