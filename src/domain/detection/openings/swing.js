/** Recognises door symbols: a leaf that starts at a jamb, and the arc that its tip draws. */
import { toPoint } from '../band.js';
import { getDirectionBit } from '../ink/edgeDirections.js';
import { listSteps } from '../statistics.js';

const toRadians = degrees => (degrees * Math.PI) / 180;
const ANGLE_STEP = 4;
const ANGLES = listSteps(10, 94, ANGLE_STEP);
const ARC_ANGLE_COUNT = 19;
const LEAF_SHARES = listSteps(0.25, 0.9, 0.09);
const BEYOND_SHARES = [1.25, 1.35, 1.45];
const RADIUS_STEP = 0.03;
const MAX_RADIUS = 1.35;
const MIN_RADIUS = 0.22;

/** Returns, for each leaf angle, the leaf's direction and the direction bits of the leaf and of the arc. */
export const listRays = ({ direction: [dx, dy] }, alongSign, side) =>
  ANGLES.map(degrees => {
    const along = alongSign * Math.cos(toRadians(degrees));
    const across = side * Math.sin(toRadians(degrees));
    const x = along * dx - across * dy;
    const y = along * dy + across * dx;
    return {
      degrees,
      x,
      y,
      leafBit: getDirectionBit(x, y),
      arcBit: getDirectionBit(-y, x),
    };
  });

const hasEdge = ({ data, width, metresPerPixel }, pivot, ray, radius, bit) => {
  const index =
    (((pivot[1] + radius * ray.y) / metresPerPixel - 0.5) | 0) * width +
    (((pivot[0] + radius * ray.x) / metresPerPixel - 0.5) | 0);
  return (
    ((data[index] |
      data[index + 1] |
      data[index + width] |
      data[index + width + 1]) &
      bit) !==
    0
  );
};

/** Returns the share of the first `count` rays that meet an arc of `radius`, or 0 once it cannot reach `minShare`. */
export const measureArc = (
  edges,
  pivot,
  rays,
  radius,
  minShare,
  count = ARC_ANGLE_COUNT,
) => {
  let missCount = 0;
  for (let index = 0; index < count; index++) {
    const ray = rays[index];
    if (
      !hasEdge(edges, pivot, ray, radius, ray.arcBit) &&
      ++missCount > count * (1 - minShare)
    ) {
      return 0;
    }
  }
  return 1 - missCount / count;
};

export const hasLeaf = (edges, pivot, ray, radius) => {
  let missCount = 0;
  for (let index = 0; index < LEAF_SHARES.length; index++) {
    if (
      !hasEdge(edges, pivot, ray, LEAF_SHARES[index] * radius, ray.leafBit) &&
      ++missCount > 0
    ) {
      return false;
    }
  }
  return !BEYOND_SHARES.every(share =>
    hasEdge(edges, pivot, ray, share * radius, ray.leafBit),
  );
};

const measureLeaf = (edges, gap, hinge, side, span) => {
  const alongSign = hinge === 'start' ? 1 : -1;
  const best = { arc: 0, leaf: 0, ajar: 0, slanted: 0 };
  if (span > MAX_RADIUS || span < MIN_RADIUS) {
    return best;
  }
  const rays = listRays(gap, alongSign, side);
  const half = gap.thickness / 2;
  for (const inset of [-0.03, 0.02, 0.07, 0.12]) {
    for (const depth of listSteps(
      -0.02,
      gap.thickness + 0.01,
      Math.max(0.04, gap.thickness / 5),
    )) {
      const pivot = toPoint(
        gap,
        alongSign > 0 ? inset : gap.length - inset,
        side * (half - depth),
      );
      const radii = listSteps(
        0.8 * span - inset,
        span - inset + 0.06,
        RADIUS_STEP,
      );
      for (const radius of radii) {
        best.arc = Math.max(
          best.arc,
          measureArc(edges, pivot, rays, radius, Math.max(0.5, best.arc)),
        );
      }
      rays.forEach((ray, index) => {
        if (
          ray.degrees >= 18 &&
          hasLeaf(edges, pivot, ray, 0.9 * span - inset)
        ) {
          if (ray.degrees > 72) {
            best.leaf = 1;
          } else {
            best.slanted = 1;
            if (
              radii.some(radius =>
                measureArc(edges, pivot, rays, radius, 0.8, index),
              )
            ) {
              best.ajar = 1;
            }
          }
        }
      });
    }
  }
  return best;
};

const scoreLeaf = ({ arc, leaf, ajar, slanted }) =>
  Math.max(arc + 0.15 * leaf, 0.85 * ajar, 0.72 * slanted, 0.4 * leaf);

/** Returns the best reading of a gap as a door: `{ score, hinge, swingSide, leafCount }`. */
export const findSwing = (edges, gap) => {
  const readings = [];
  for (const swingSide of [1, -1]) {
    const measure = (hinge, span) =>
      scoreLeaf(measureLeaf(edges, gap, hinge, swingSide, span));
    for (const hinge of ['start', 'end']) {
      readings.push({
        score: measure(hinge, gap.length),
        hinge,
        swingSide,
        leafCount: 1,
      });
    }
    const first = measure('start', gap.length / 2);
    readings.push({
      score: first && Math.min(first, measure('end', gap.length / 2)),
      hinge: 'start',
      swingSide,
      leafCount: 2,
    });
  }
  return readings.reduce((best, reading) =>
    reading.score > best.score ? reading : best,
  );
};
