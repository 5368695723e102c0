/**
 * Reads the door symbol of a gap. A swing is `{ score, hinge, swingSide, leafCount }`, and with a score above 0 also
 * `{ pivot, radius, angleDeg, hasArc, center }`.
 */
import { maxBy } from '../../geometry/collections.js';
import { addScaled, getDistance, toDegrees } from '../../geometry/point.js';
import { getAxisPoint } from '../../geometry/segment.js';
import { listSteps } from '../statistics.js';
import {
  hasFreeTip,
  listLeafRays,
  measureStroke,
  RADIUS_STEP,
  scoreArc,
  scoreLeaf,
} from './doorStrokes.js';

/** A swing of this score is a door symbol. A whole arc scores 1. */
const MIN_SYMBOL_SCORE = 0.72;
export const OPEN_ANGLE_DEG = 90;

const OPEN_LEAF_BONUS = 0.15;
const AJAR_SCORE = 0.9;
const BARE_LEAF_SCORE = 0.78;
const SYMMETRY_BONUS = 0.15;

const SPAN_RANGE = { min: 0.22, max: 1.35 };
const MAX_DOUBLE_DOOR_WIDTH = 2.3;
const MIN_HALF_SCORE = 0.5;
const MAX_ASYMMETRY_DEG = 16;

// The frame puts the hinge a little inside the gap, and makes the leaf shorter than it.
const HINGE_INSETS = [-0.02, 0.03, 0.08, 0.13];
const MAX_INSET_SHARE = 0.16;
const HINGE_PROJECTION = 0.02;
const MIN_DEPTH_STEP = 0.045;
const MAX_DEPTH_COUNT = 5;
const MIN_RADIUS_SHARE = 0.8;
const MAX_RADIUS_EXCESS = 0.06;
const LEAF_LENGTH_SHARE = 0.9;
const MAX_LEAF_LENGTH_SHARE = 1.33;

const MIN_ARC_SHARE = 0.6;
const MIN_AJAR_ARC_SHARE = 0.75;
const MIN_AJAR_RAY_COUNT = 4;
const MAX_AJAR_ANGLE_DEG = 72;
// A tip that is nearer to the wall cannot be told from a line along the wall.
const MIN_TIP_TRAVEL = 0.16;

const CENTER_RADIUS_SHARE = 0.7;
const MAX_SAME_CENTER_SHARE = 0.55;
const MAX_SAME_PIVOT_DISTANCE = 0.45;

const NO_SYMBOL = { score: 0 };

const getScore = ({ score }) => score;

/** Returns the reading of a leaf that is drawn part open along `rays[index]`. */
const readAjarLeaf = (edges, { pivot, rays, span, radii }, index) => {
  const ray = rays[index];
  const length = measureStroke(edges, pivot, ray, MIN_RADIUS_SHARE * span);
  if (length > MAX_LEAF_LENGTH_SHARE * span) {
    return NO_SYMBOL;
  }
  const hasArc =
    index >= MIN_AJAR_RAY_COUNT &&
    radii.some(
      radius =>
        scoreArc(edges, pivot, rays, radius, MIN_AJAR_ARC_SHARE, index) >
        MIN_ARC_SHARE,
    );
  return hasArc || hasFreeTip(edges, pivot, ray, length)
    ? {
        score: hasArc ? AJAR_SCORE : BARE_LEAF_SCORE,
        angleDeg: ray.degrees,
        hasArc,
      }
    : NO_SYMBOL;
};

const readSymbolAt = (edges, pivot, rays, span) => {
  const radii = listSteps(
    MIN_RADIUS_SHARE * span,
    span + MAX_RADIUS_EXCESS,
    RADIUS_STEP,
  );
  const arcScore = Math.max(
    ...radii.map(radius => scoreArc(edges, pivot, rays, radius, MIN_ARC_SHARE)),
  );
  const open = {
    score: arcScore,
    angleDeg: OPEN_ANGLE_DEG,
    hasArc: arcScore > 0,
  };
  const readings = [open];
  const minDegrees = toDegrees(MIN_TIP_TRAVEL / span);
  for (let index = 0; index < rays.length; index++) {
    const ray = rays[index];
    const leafScore =
      ray.degrees >= minDegrees &&
      scoreLeaf(edges, pivot, ray, LEAF_LENGTH_SHARE * span);
    if (leafScore && ray.degrees > MAX_AJAR_ANGLE_DEG) {
      readings.push({ ...open, score: arcScore + OPEN_LEAF_BONUS * leafScore });
    } else if (leafScore) {
      const ajar = readAjarLeaf(edges, { pivot, rays, span, radii }, index);
      readings.push({ ...ajar, score: ajar.score * leafScore });
    }
  }
  const best = maxBy(readings, getScore);
  return best.score > 0 ? { ...best, pivot, radius: span } : NO_SYMBOL;
};

/** Returns the best symbol of one leaf, of about `span`, that is hinged near one end of the gap. */
const readSymbol = (edges, gap, { hinge, swingSide, span }) => {
  if (span < SPAN_RANGE.min || span > SPAN_RANGE.max) {
    return NO_SYMBOL;
  }
  const rays = listLeafRays(gap, hinge === 'start' ? 1 : -1, swingSide);
  const depthStep = Math.max(MIN_DEPTH_STEP, gap.thickness / MAX_DEPTH_COUNT);
  const insets = HINGE_INSETS.filter(inset => inset <= MAX_INSET_SHARE * span);
  const symbols = listSteps(
    -HINGE_PROJECTION,
    gap.thickness + HINGE_PROJECTION,
    depthStep,
  ).flatMap(depth =>
    insets.map(inset => {
      const pivot = getAxisPoint(
        gap,
        hinge === 'start' ? inset : gap.length - inset,
        swingSide * (gap.thickness / 2 - depth),
      );
      return readSymbolAt(edges, pivot, rays, span - inset);
    }),
  );
  const best = maxBy(symbols, getScore);
  if (best === NO_SYMBOL) {
    return best;
  }
  const { x, y } = rays.find(({ degrees }) => degrees >= best.angleDeg / 2);
  return {
    ...best,
    center: addScaled(best.pivot, [x, y], CENTER_RADIUS_SHARE * best.radius),
  };
};

/** Two slanted leaves that mirror each other are more certain than either alone. */
const scoreLeafPair = (first, second) => {
  const score = Math.min(first.score, second.score);
  if (
    second.score === 0 ||
    Math.abs(first.angleDeg - second.angleDeg) > MAX_ASYMMETRY_DEG
  ) {
    return score - SYMMETRY_BONUS;
  }
  return first.angleDeg < OPEN_ANGLE_DEG ? score + SYMMETRY_BONUS : score;
};

export const findSwing = (edges, gap) => {
  const swings = [];
  for (const swingSide of [1, -1]) {
    const readLeaf = (hinge, span) => ({
      ...readSymbol(edges, gap, { hinge, swingSide, span }),
      hinge,
      swingSide,
      leafCount: 1,
    });
    swings.push(readLeaf('start', gap.length), readLeaf('end', gap.length));
    const half =
      gap.length <= MAX_DOUBLE_DOOR_WIDTH
        ? readLeaf('start', gap.length / 2)
        : NO_SYMBOL;
    if (half.score > MIN_HALF_SCORE) {
      swings.push({
        ...half,
        score: scoreLeafPair(half, readLeaf('end', gap.length / 2)),
        leafCount: 2,
      });
    }
  }
  return maxBy(swings, getScore);
};

export const hasDoorSymbol = gap => gap.swing.score >= MIN_SYMBOL_SCORE;

/** True if the swing of `gap` is another reading of the symbol of `door`. Two arcs with distinct pivots may cross. */
export const reusesSymbol = ({ swing }, door) => {
  if (swing.score <= 0 || !hasDoorSymbol(door)) {
    return false;
  }
  const { center, radius, pivot, hasArc, leafCount } = door.swing;
  const areDistinctArcs =
    swing.hasArc &&
    hasArc &&
    swing.leafCount === leafCount &&
    getDistance(swing.pivot, pivot) > MAX_SAME_PIVOT_DISTANCE;
  return (
    !areDistinctArcs &&
    getDistance(swing.center, center) <
      MAX_SAME_CENTER_SHARE * Math.max(swing.radius, radius)
  );
};
