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
import { fillOutlines } from './walls/fillOutlines.js';
import { findPieces } from './walls/findPieces.js';
import { groupThicknesses } from './walls/groupThicknesses.js';
import { pruneWalls } from './walls/pruneWalls.js';
import { sealJoints } from './walls/sealJoints.js';
import { squareWalls } from './walls/squareWalls.js';

// The number of slices after which a stage reports half of its share.
const HALFWAY_SLICE_COUNT = 120;

/** Returns `runStage(stage, endProgress)`, which runs a generator and yields a progress that rises towards `endProgress`. */
const createStageRunner = () => {
  let startProgress = 0;
  return function* runStage(stage, endProgress) {
    for (let sliceCount = 1; ; sliceCount++) {
      const { done, value } = stage.next();
      if (done) {
        startProgress = endProgress;
        yield endProgress;
        return value;
      }
      // A stage's slice count is not known in advance.
      const share = sliceCount / (sliceCount + HALFWAY_SLICE_COUNT);
      yield startProgress + (endProgress - startProgress) * share;
    }
  };
};

/**
 * Finds the walls and openings in an RGBA image `{ width, height, data }`. Yields its progress, from 0 to 1, between
 * short slices of work. Returns `{ walls, openings, skewDeg }`: entities in metres from the image's top-left corner,
 * and the clockwise turn of the page. docs/detection.md describes the stages.
 */
export function* detectPlan(image, { metresPerPixel }) {
  if (!(metresPerPixel > 0 && Number.isFinite(metresPerPixel))) {
    throw new RangeError(
      `metresPerPixel must be a positive number: ${metresPerPixel}`,
    );
  }
  const runStage = createStageRunner();

  const darkness = yield* runStage(
    measureDarkness(image, metresPerPixel),
    0.15,
  );
  const masks = yield* runStage(createInkMasks(darkness), 0.27);
  const ink = { ...masks, darkness, sourceMetresPerPixel: metresPerPixel };
  const fills = yield* runStage(fillOutlines(ink), 0.42);
  const masonry = yield* runStage(findPieces(fills, ink), 0.5);

  const edges = yield* runStage(
    findSymbolEdges(darkness, masonry.pieces),
    0.58,
  );
  const plan = { ...masonry, darkness, edges };
  const gaps = yield* runStage(findGaps(plan), 0.6);
  const parts = yield* runStage(selectGaps(gaps, plan), 0.78);

  const assembled = yield* runStage(assembleWalls(parts, plan), 0.8);
  const opened = yield* runStage(findInlineOpenings(assembled, plan), 0.93);
  const pruned = yield* runStage(pruneWalls(opened, plan), 0.95);
  const classified = yield* runStage(classifyGaps(pruned, plan), 0.96);
  const squared = yield* runStage(squareWalls(classified, plan), 0.97);
  const sealed = yield* runStage(sealJoints(groupThicknesses(squared)), 0.99);
  const entities = yield* runStage(createEntities(sealed), 1);
  return { ...entities, skewDeg: toDegrees(plan.skew) };
}
