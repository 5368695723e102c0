import { toDegrees } from '../geometry/point.js';
import { createEntities } from './createEntities.js';
import { measureDarkness } from './ink/darkness.js';
import { findSymbolEdges } from './ink/edgeDirections.js';
import { createInkMasks } from './ink/masks.js';
import { classifyGaps } from './openings/classifyGaps.js';
import { findGaps } from './openings/findGaps.js';
import { findInlineOpenings } from './openings/inlineOpenings.js';
import { selectGaps } from './openings/selectGaps.js';
import { assembleWalls } from './walls/assembleWalls.js';
import { findPieces } from './walls/findPieces.js';
import { pruneWalls } from './walls/pruneWalls.js';
import { sealJoints } from './walls/sealJoints.js';
import { squareWalls } from './walls/squareWalls.js';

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

function* findWalls(masonry, ink) {
  const edges = yield* findSymbolEdges(ink.darkness, masonry.pieces);
  const plan = { ...ink, ...masonry, edges };
  const { gaps, pieces } = yield* selectGaps(
    yield* findGaps(plan.pieces, plan.style),
    plan.pieces,
    plan,
    plan.style,
  );
  const assembled = yield* assembleWalls(pieces, gaps, plan);
  const walls = yield* pruneWalls(assembled, plan.style);
  return yield* classifyGaps(
    yield* findInlineOpenings(walls, plan, plan.style),
    plan,
  );
}

function* finishWalls(walls, masonry) {
  return yield* createEntities(yield* sealJoints(squareWalls(walls, masonry)));
}

/**
 * Finds the walls and openings in an RGBA image `{ width, height, data }`. Yields its progress, from 0 to 1, between
 * short slices of work. Returns `{ walls, openings, skewDeg }`: entities in metres from the image's top-left corner,
 * and the clockwise turn of the page.
 */
export function* detectPlan(image, { metresPerPixel }) {
  const ink = yield* reportProgress(readInk(image, metresPerPixel), 0, 0.3);
  const masonry = yield* reportProgress(findPieces(ink), 0.3, 0.6);
  const walls = yield* reportProgress(findWalls(masonry, ink), 0.6, 0.95);
  const entities = yield* reportProgress(finishWalls(walls, masonry), 0.95, 1);
  return { ...entities, skewDeg: toDegrees(masonry.skew) };
}
