/** Tests for the two strokes of a door symbol around a pivot: the leaf, and the arc that its tip draws. */
import { addScaled, rotatePoint, toRadians } from '../../geometry/point.js';
import { getDirectionBit } from '../ink/edgeDirections.js';
import { listSteps } from '../statistics.js';

const ANGLES_DEG = listSteps(10, 94, 4);
// The rays up to 82 degrees. Beyond them the arc merges with the leaf.
const ARC_RAY_COUNT = 19;
// Shares of the leaf's length, in an order that rejects a miss early.
const LEAF_SAMPLES = [0.55, 0.88, 0.28, 0.72, 0.4, 0.8, 0.64, 0.48];
const CLUTTER_PENALTY = 0.8;
const NORMAL_CLUTTER_SHARE = 0.2;
const MAX_STROKE_LENGTH = 2.7;
const TIP_CLEARANCE = 0.12;
const TIP_ANGLES_DEG = listSteps(-90, 90, 20);

export const RADIUS_STEP = 0.035;

/** Returns, for each opening angle, the leaf's direction `x, y` and the direction bits of the leaf and of its arc. */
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
  CLUTTER_PENALTY * Math.max(0, share - NORMAL_CLUTTER_SHARE);

/** Returns the share of the first `rayCount` rays that meet an arc of `radius`, or 0 if that is under `minShare`. */
export const scoreArc = (
  edges,
  pivot,
  rays,
  radius,
  minShare,
  rayCount = ARC_RAY_COUNT,
) => {
  const maxMissCount = rayCount * (1 - minShare);
  let missCount = 0;
  let clutterCount = 0;
  for (let index = 0; index < rayCount; index++) {
    const ray = rays[index];
    const bits = readBits(edges, pivot, ray, radius);
    if (!(bits & ray.arcBit) && ++missCount > maxMissCount) {
      return 0;
    }
    clutterCount += bits & ray.leafBit ? 1 : 0;
  }
  return 1 - missCount / rayCount - getClutterPenalty(clutterCount / rayCount);
};

/** Returns up to 1 for an unbroken line from the pivot to `radius`, and otherwise 0. */
export const scoreLeaf = (edges, pivot, ray, radius) => {
  let clutterCount = 0;
  for (let index = 0; index < LEAF_SAMPLES.length; index++) {
    const bits = readBits(edges, pivot, ray, LEAF_SAMPLES[index] * radius);
    if (!(bits & ray.leafBit)) {
      return 0;
    }
    clutterCount += bits & ray.arcBit ? 1 : 0;
  }
  return 1 - getClutterPenalty(clutterCount / LEAF_SAMPLES.length);
};

/** Returns the radius at which a line along the ray ends, searching from `minRadius`. One sample may be missing. */
export const measureStroke = (edges, pivot, ray, minRadius) => {
  const hasLineAt = radius => readBits(edges, pivot, ray, radius) & ray.leafBit;
  let length = minRadius;
  while (
    length <= MAX_STROKE_LENGTH &&
    (hasLineAt(length + RADIUS_STEP) || hasLineAt(length + 2 * RADIUS_STEP))
  ) {
    length += RADIUS_STEP;
  }
  return length;
};

/** A leaf ends in open floor, whereas the side of a fitting or of a floor tile runs into other lines. */
export const hasFreeTip = (edges, pivot, ray, length) => {
  const direction = [ray.x, ray.y];
  const tip = addScaled(pivot, direction, length);
  return !TIP_ANGLES_DEG.some(degrees => {
    const [x, y] = rotatePoint(direction, degrees);
    return (
      readBits(edges, tip, { x, y }, TIP_CLEARANCE) & getDirectionBit(x, y)
    );
  });
};
