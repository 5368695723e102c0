/** Plan outlines of the bodies that joins.js returns. */
import { OVERLAP_MARGIN } from '../geometry/clipping.js';
import { cross, dot } from '../geometry/point.js';
import { STRAIGHT_SINE } from './joins.js';

const getHalfAngleCotangent = ({ direction, partner }) =>
  cross(direction, partner.direction) / (1 - dot(direction, partner.direction));

const ownsBevel = (body, otherBody) =>
  (body.halfThickness - otherBody.halfThickness ||
    otherBody.index - body.index) > 0;

/** Returns the corner of a tip on `side` (1 or -1) of its direction, grown by `margin`. */
const getCorner = (tip, side, margin) => {
  const { body, point, direction, skew } = tip;
  const along = tip.isMitred
    ? side * (skew + margin * getHalfAngleCotangent(tip))
    : side * skew - margin;
  const across = side * (body.halfThickness + margin);
  return [
    point[0] + direction[0] * along - direction[1] * across,
    point[1] + direction[1] * along + direction[0] * across,
  ];
};

/** Returns the points across a tip, from side 1 to side -1. A corner too sharp to mitre is bevelled. */
const getCap = (tip, margin) => {
  const { partner, point } = tip;
  const first = getCorner(tip, 1, margin);
  const last = getCorner(tip, -1, margin);
  if (!partner || tip.isMitred || !ownsBevel(tip.body, partner.body)) {
    return [first, last];
  }
  const sine = cross(tip.direction, partner.direction);
  if (Math.abs(sine) < STRAIGHT_SINE) {
    return [first, last];
  }
  return sine > 0
    ? [first, point, getCorner(partner, 1, 0), last]
    : [first, getCorner(partner, -1, 0), point, last];
};

export const getBodyOutline = body => [
  ...getCap(body.startTip, 0),
  ...getCap(body.endTip, 0),
];

const getOppositeTip = tip =>
  tip === tip.body.startTip ? tip.body.endTip : tip.body.startTip;

/** Returns the first tip of the chain of mitred bodies that holds `body`. */
const findChainStart = body => {
  let tip = body.startTip;
  while (tip.isMitred && tip.partner.body !== body) {
    tip = getOppositeTip(tip.partner);
  }
  return tip;
};

const traceChain = (firstTip, visitedBodies) => {
  const margin = firstTip.body.isOpen ? 2 * OVERLAP_MARGIN : OVERLAP_MARGIN;
  const forwardSide = [];
  const returnSide = [];
  let entryTip = firstTip;
  let exitTip;
  do {
    visitedBodies.add(entryTip.body);
    exitTip = getOppositeTip(entryTip);
    if (
      exitTip.isMitred &&
      (exitTip.skew !== 0 || exitTip.partner.skew !== 0)
    ) {
      forwardSide.push(getCorner(exitTip, 1, margin));
      returnSide.push(getCorner(exitTip, -1, margin));
    }
    entryTip = exitTip.partner;
  } while (exitTip.isMitred && entryTip !== firstTip);
  returnSide.reverse();
  return exitTip.isMitred
    ? [forwardSide, returnSide]
    : [
        [
          ...getCap(firstTip, margin),
          ...forwardSide,
          ...getCap(exitTip, margin),
          ...returnSide,
        ],
      ];
};

/**
 * Returns rings whose non-zero fill is the union of `bodies`. Each chain of
 * mitred walls is one outline, which Clipper unions several times faster than
 * the separate walls.
 */
export const getChainRings = bodies => {
  const visitedBodies = new Set();
  const rings = [];
  bodies.forEach(body => {
    if (!visitedBodies.has(body)) {
      rings.push(...traceChain(findChainStart(body), visitedBodies));
    }
  });
  return rings;
};
