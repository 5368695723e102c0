/** Recognises door symbols: a leaf that starts at a jamb, and the arc that its tip draws. */
import { maxBy } from '../../geometry/collections.js';
import { addScaled, rotatePoint, toRadians } from '../../geometry/point.js';
import { getAxisPoint } from '../../geometry/segment.js';
import { getDirectionBit } from '../ink/edgeDirections.js';
import { listSteps } from '../statistics.js';

const ANGLES_DEG = listSteps(10, 94, 4);
const MIN_LEAF_TRAVEL = 0.16;
const MAX_AJAR_ANGLE_DEG = 72;
const ARC_RAY_COUNT = 19;
const MIN_AJAR_RAY_COUNT = 4;
const LEAF_SHARES = [0.55, 0.88, 0.28, 0.72, 0.4, 0.8, 0.64, 0.48];
const BEYOND_SHARES = [1.3, 1.4, 1.5];
const HINGE_INSETS = [-0.02, 0.03, 0.08, 0.13];
const RADIUS_STEP = 0.035;
const MAX_RADIUS = 1.35;
const MIN_RADIUS = 0.22;
const MIN_ARC_SHARE = 0.6;
const CLUTTER_PENALTY = 0.8;
const FREE_CLUTTER = 0.2;

const OPEN_LEAF_BONUS = 0.15;
const TIP_CLEARANCE = 0.12;
const TIP_COUNT = 0;
const OPEN_LEAF_SCORE = 0.48;
const AJAR_SCORE = 0.9;
const SLANTED_LEAF_SCORE = 0.78;

/** Returns, for each opening angle, the leaf's direction and the direction bits of the leaf and of its arc. */
export const listLeafRays = ({ direction, normal }, alongSign, side) =>
  ANGLES_DEG.map(degrees => {
    const along = alongSign * Math.cos(toRadians(degrees));
    const across = side * Math.sin(toRadians(degrees));
    const x = along * direction[0] + across * normal[0];
    const y = along * direction[1] + across * normal[1];
    return {
      degrees,
      x,
      y,
      leafBit: getDirectionBit(x, y),
      arcBit: getDirectionBit(-y, x),
    };
  });

/** Returns the direction bits of the four pixels around a point of the ray. */
const readBits = ({ data, width, metresPerPixel }, pivot, ray, radius) => {
  const index =
    (((pivot[1] + radius * ray.y) / metresPerPixel - 0.5) | 0) * width +
    (((pivot[0] + radius * ray.x) / metresPerPixel - 0.5) | 0);
  return (
    data[index] |
    data[index + 1] |
    data[index + width] |
    data[index + width + 1]
  );
};

// Text and hatching have edges in every direction, so edges across a stroke count against it.
const getClutterPenalty = share =>
  CLUTTER_PENALTY * Math.max(0, share - FREE_CLUTTER);

/** Returns the share of the first `count` rays that meet an arc of `radius`, or 0 if that is under `minShare`. */
export const scoreArc = (
  edges,
  pivot,
  rays,
  radius,
  minShare,
  count = ARC_RAY_COUNT,
) => {
  const maxMissCount = count * (1 - minShare);
  let missCount = 0;
  let clutterCount = 0;
  for (let index = 0; index < count; index++) {
    const ray = rays[index];
    const bits = readBits(edges, pivot, ray, radius);
    if (!(bits & ray.arcBit) && ++missCount > maxMissCount) {
      return 0;
    }
    clutterCount += bits & ray.leafBit ? 1 : 0;
  }
  return 1 - missCount / count - getClutterPenalty(clutterCount / count);
};

/** Returns up to 1 for a line that runs from the pivot to `radius` . */
export const scoreLeaf = (edges, pivot, ray, radius) => {
  let clutterCount = 0;
  for (let index = 0; index < LEAF_SHARES.length; index++) {
    const bits = readBits(edges, pivot, ray, LEAF_SHARES[index] * radius);
    if (!(bits & ray.leafBit)) {
      return 0;
    }
    clutterCount += bits & ray.arcBit ? 1 : 0;
  }
  return 1 - getClutterPenalty(clutterCount / LEAF_SHARES.length);
};

/** Returns the radius at which a line along the ray ends, searching from `minRadius`. */
export const measureStroke = (edges, pivot, ray, minRadius) => {
  let radius = minRadius;
  while (
    radius <= 2 * MAX_RADIUS &&
    (readBits(edges, pivot, ray, radius + RADIUS_STEP) |
      readBits(edges, pivot, ray, radius + 2 * RADIUS_STEP)) &
      ray.leafBit
  )
    radius += RADIUS_STEP;
  return radius;
};

/** A leaf ends in open floor, where the side of a fitting or a floor tile runs into other lines. */
const hasFreeTip = (edges, pivot, rays, index, span) => {
  const ray = rays[index];
  const tip = addScaled(
    pivot,
    [ray.x, ray.y],
    measureStroke(edges, pivot, ray, 0.8 * span),
  );
  const directions = listSteps(-90, 90, 20).map(degrees =>
    rotatePoint([ray.x, ray.y], degrees),
  );
  return (
    directions.filter(
      ([x, y]) =>
        readBits(edges, tip, { x, y }, TIP_CLEARANCE) & getDirectionBit(x, y),
    ).length <= TIP_COUNT
  );
};

const NO_SYMBOL = { score: 0 };

const readSymbolAt = (edges, pivot, rays, span) => {
  const radii = listSteps(0.82 * span - 0.02, span + 0.06, RADIUS_STEP);
  let arc = 0;
  for (const radius of radii) {
    arc = Math.max(
      arc,
      scoreArc(edges, pivot, rays, radius, Math.max(MIN_ARC_SHARE, arc)),
    );
  }
  let score = arc;
  let angleDeg = 90;
  let isArcDrawn = arc > 0;
  for (let index = 0; index < rays.length; index++) {
    const { degrees } = rays[index];
    const leaf =
      toRadians(degrees) * span >= MIN_LEAF_TRAVEL &&
      scoreLeaf(edges, pivot, rays[index], 0.9 * span);
    if (leaf && degrees > MAX_AJAR_ANGLE_DEG) {
      const openScore =
        arc > 0
          ? arc + OPEN_LEAF_BONUS * leaf
          : leaf *
            (measureStroke(edges, pivot, rays[index], 0.8 * span) < 1.15 * span
              ? OPEN_LEAF_SCORE
              : 0);
      if (openScore > score) {
        score = openScore;
        angleDeg = 90;
        isArcDrawn = arc > 0;
      }
    } else if (
      leaf &&
      !BEYOND_SHARES.every(
        share =>
          readBits(edges, pivot, rays[index], share * 0.9 * span) &
          rays[index].leafBit,
      )
    ) {
      const hasArc =
        index >= MIN_AJAR_RAY_COUNT &&
        radii.some(
          radius =>
            scoreArc(edges, pivot, rays, radius, 0.75, index) > MIN_ARC_SHARE,
        );
      const ajarScore =
        leaf *
        (hasArc
          ? AJAR_SCORE
          : hasFreeTip(edges, pivot, rays, index, span)
            ? SLANTED_LEAF_SCORE
            : 0);
      if (ajarScore > score) {
        score = ajarScore;
        angleDeg = degrees;
        isArcDrawn = hasArc;
      }
    }
  }
  return score > 0
    ? { score, angleDeg, hasArc: isArcDrawn, pivot, radius: span }
    : NO_SYMBOL;
};

/** Returns the best door symbol of about `span` whose hinge is near one end of the gap. */
const readSymbol = (edges, gap, hinge, side, span) => {
  let best = NO_SYMBOL;
  if (span > MAX_RADIUS || span < MIN_RADIUS) {
    return best;
  }
  const rays = listLeafRays(gap, hinge === 'start' ? 1 : -1, side);
  for (const depth of listSteps(
    -0.02,
    gap.thickness + 0.01,
    Math.max(0.045, gap.thickness / 5),
  )) {
    for (const inset of HINGE_INSETS) {
      if (inset > 0.16 * span) continue;
      const pivot = getAxisPoint(
        gap,
        hinge === 'start' ? inset : gap.length - inset,
        side * (gap.thickness / 2 - depth),
      );
      const symbol = readSymbolAt(edges, pivot, rays, span - inset);
      best = symbol.score > best.score ? symbol : best;
    }
  }
  if (best === NO_SYMBOL) return best;
  const middle = rays.find(({ degrees }) => degrees >= best.angleDeg / 2);
  return {
    ...best,
    centre: addScaled(best.pivot, [middle.x, middle.y], 0.7 * best.radius),
  };
};

/** Returns the best reading of a gap as a door: `{ score, hinge, swingSide, leafCount, angleDeg, centre }`. */
export const findSwing = (edges, gap) => {
  const readings = [];
  for (const swingSide of [1, -1]) {
    const read = (hinge, span) => ({
      ...readSymbol(edges, gap, hinge, swingSide, span),
      hinge,
      swingSide,
      leafCount: 1,
    });
    readings.push(read('start', gap.length), read('end', gap.length));
    const first = read('start', gap.length / 2);
    if (first.score > 0.5 && gap.length <= 2.3) {
      const second = read('end', gap.length / 2);
      const isSymmetric = Math.abs(first.angleDeg - second.angleDeg) <= 16;
      readings.push({
        ...first,
        score:
          Math.min(first.score, second.score) +
          (isSymmetric ? (first.angleDeg < 90 ? 0.15 : 0) : -0.15),
        leafCount: 2,
      });
    }
  }
  return maxBy(readings, reading => reading.score);
};
