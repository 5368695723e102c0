/**
 * Decides where each wall ends and which ends are mitred together.
 *
 * A body is a wall's axis with its `halfThickness` and two tips. A tip has the
 * `point` and axis `offset` at which the joined wall ends, and the `direction`
 * from there into the wall.
 */
import { createBoundsSearch, getBounds } from '../geometry/bounds.js';
import { groupBy, maxBy } from '../geometry/collections.js';
import { addScaled, cross, dot, scale, TOLERANCE } from '../geometry/point.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getCrossingOffset,
  getLateralOffset,
} from '../geometry/segment.js';

/** An end within this distance of another wall is extended to it. */
export const MAX_JOIN_GAP = 0.02;

/** Walls at less than about 6° count as parallel. */
export const MIN_CROSSING_SINE = 0.1;

export const STRAIGHT_SINE = 1e-6;

const SAME_DIRECTION_COSINE = 0.9999;
const MITRE_LIMIT_IN_HALF_THICKNESSES = 4;
const MAX_TRIMMED_FRACTION = 1 / 3;

// The phase keeps round coordinates away from cell borders, where float noise would split a node.
const NODE_GRID_PHASE = 0.3719;
const NODE_GRID_ROW_SIZE = 2 ** 26;

const getNodeKey = ({ point }) =>
  Math.floor(point[0] / TOLERANCE + NODE_GRID_PHASE) * NODE_GRID_ROW_SIZE +
  Math.floor(point[1] / TOLERANCE + NODE_GRID_PHASE);

const NO_TIPS = [];

const createTip = (body, point, offset, direction) => ({
  body,
  point,
  offset,
  direction,
  node: NO_TIPS,
  metBody: null,
  partner: null,
  isMitred: false,
  skew: 0,
});

const createBody = (wall, index) => {
  const { start, end, direction, normal, length } = createAxis(
    [wall.x1, wall.y1],
    [wall.x2, wall.y2],
  );
  const isOpen = wall.material === 'open';
  const body = {
    wall,
    index,
    start,
    end,
    direction,
    normal,
    length,
    isOpen,
    halfThickness: isOpen ? 0 : wall.thickness / 2,
    bounds: getBounds([start, end]),
    startTip: null,
    endTip: null,
  };
  body.startTip = createTip(body, start, 0, direction);
  body.endTip = createTip(body, end, length, scale(direction, -1));
  return body;
};

const groupIntoNodes = tips => {
  const nodes = groupBy(tips, getNodeKey);
  nodes.forEach(node =>
    node.forEach(tip => {
      tip.node = node;
    }),
  );
  return nodes;
};

/** True when two tips leave their node in the same direction, as a tip does with itself. */
export const isDoubled = (tip, otherTip) =>
  dot(tip.direction, otherTip.direction) > SAME_DIRECTION_COSINE;

const isAnchored = tip =>
  tip.node.some(
    other =>
      other !== tip &&
      (tip.body.isOpen || !other.body.isOpen) &&
      !isDoubled(tip, other),
  );

/** Returns how far the corner at `tip` extends beyond the tip's point. */
const getCornerExtent = tip =>
  Math.max(
    ...tip.node.map(other =>
      isDoubled(tip, other) ? 0 : other.body.halfThickness,
    ),
  );

const findCrossingContact = (tip, other, sine) => {
  const { body } = tip;
  const offset = getCrossingOffset(body, other);
  const extension = tip === body.startTip ? -offset : offset - body.length;
  // The corner of an oblique end touches the other wall before its centre line does.
  const cornerLead =
    extension > 0 && !other.isOpen
      ? body.halfThickness * Math.abs(dot(body.direction, other.direction))
      : 0;
  const gap = Math.abs(extension) * sine - other.halfThickness - cornerLead;
  if (
    gap > MAX_JOIN_GAP + TOLERANCE ||
    extension < -body.length * MAX_TRIMMED_FRACTION
  ) {
    return null;
  }
  const otherOffset = getCrossingOffset(other, body);
  const reach = body.halfThickness + MAX_JOIN_GAP + TOLERANCE;
  const isAlongside =
    otherOffset >= -reach - getCornerExtent(other.startTip) &&
    otherOffset <= other.length + reach + getCornerExtent(other.endTip);
  return isAlongside ? { other, offset, isCrossing: true } : null;
};

const findInlineContact = (tip, other) => {
  const { body, point, direction } = tip;
  const probeOffset = getAxisOffset(
    other,
    addScaled(point, direction, -MAX_JOIN_GAP - TOLERANCE),
  );
  const lateralGap =
    Math.abs(getLateralOffset(other, point)) -
    body.halfThickness -
    other.halfThickness;
  if (lateralGap > TOLERANCE || probeOffset < 0 || probeOffset > other.length) {
    return null;
  }
  const otherOffset = getAxisOffset(other, point);
  const gap = Math.max(0, -otherOffset, otherOffset - other.length);
  return {
    other,
    offset: tip === body.startTip ? 0 - gap : body.length + gap,
    isCrossing: false,
  };
};

const isWithinMitreLimit = (skew, body, otherBody) => {
  const halfThickness = Math.max(body.halfThickness, otherBody.halfThickness);
  return (
    Math.abs(skew) <=
    Math.min(
      MITRE_LIMIT_IN_HALF_THICKNESSES * halfThickness,
      body.length + halfThickness,
    )
  );
};

/** Moves a tip along its own axis to the wall that it touches or nearly touches. */
const attachTip = (tip, findNearbyBodies) => {
  const contacts = findNearbyBodies(getBounds([tip.point]))
    .filter(other => other !== tip.body)
    .map(other => {
      const sine = Math.abs(cross(tip.direction, other.direction));
      return sine < MIN_CROSSING_SINE
        ? findInlineContact(tip, other)
        : findCrossingContact(tip, other, sine);
    })
    .filter(Boolean);
  const solidCrossings = contacts.filter(
    ({ other, isCrossing }) => isCrossing && !other.isOpen,
  );
  const contact = maxBy(
    solidCrossings.length > 0 ? solidCrossings : contacts,
    ({ offset }) => -Math.abs(offset - tip.offset),
  );
  if (!contact) {
    return;
  }
  tip.metBody = contact.other;
  tip.offset = contact.offset;
  tip.point = getAxisPoint(tip.body, contact.offset);
  if (solidCrossings.length > 0) {
    // Cutting along the met wall's centre line keeps an oblique end from piercing its far face.
    const { direction } = contact.other;
    const skew =
      (tip.body.halfThickness * dot(tip.direction, direction)) /
      cross(tip.direction, direction);
    tip.skew = isWithinMitreLimit(skew, tip.body, contact.other) ? skew : 0;
  }
};

/** Returns the distance along `tip.direction` at which its normal-side face meets the partner's, or null. */
const getMitreSkew = (tip, partner) => {
  const sine = cross(tip.direction, partner.direction);
  if (Math.abs(sine) < STRAIGHT_SINE) {
    return tip.body.halfThickness === partner.body.halfThickness ? 0 : null;
  }
  const skew =
    (partner.body.halfThickness +
      tip.body.halfThickness * dot(tip.direction, partner.direction)) /
    sine;
  return isWithinMitreLimit(skew, tip.body, partner.body) ? skew : null;
};

const pairTips = (first, second) => {
  const firstSkew = getMitreSkew(first, second);
  const secondSkew = getMitreSkew(second, first);
  const isMitred = firstSkew !== null && secondSkew !== null;
  first.partner = second;
  second.partner = first;
  first.isMitred = isMitred;
  second.isMitred = isMitred;
  first.skew = isMitred ? firstSkew : 0;
  second.skew = isMitred ? secondSkew : 0;
};

/** Pairs the thickest, then straightest, two unpaired tips whose cosine is at most `maxCosine`. */
const pairBestTips = (tips, maxCosine) => {
  let best = null;
  for (let firstIndex = 0; firstIndex < tips.length; firstIndex++) {
    for (
      let secondIndex = firstIndex + 1;
      secondIndex < tips.length;
      secondIndex++
    ) {
      const first = tips[firstIndex];
      const second = tips[secondIndex];
      if (!first.partner && !second.partner) {
        const cosine = dot(first.direction, second.direction);
        const score =
          (first.body.halfThickness + second.body.halfThickness) / TOLERANCE -
          cosine;
        if (cosine <= maxCosine && (!best || score > best.score)) {
          best = { first, second, score };
        }
      }
    }
  }
  if (best) {
    pairTips(best.first, best.second);
  }
};

const mitreNode = node => {
  const solidTips = node.filter(tip => !tip.body.isOpen);
  pairBestTips(solidTips, SAME_DIRECTION_COSINE);
  if (solidTips.length >= 4) {
    // The second straight run of a crossing.
    pairBestTips(solidTips, -SAME_DIRECTION_COSINE);
  }
};

/**
 * Returns `allBodies`, one for each wall; `bodies`, those with a length; and
 * `findNearbyBodies(bounds)`, which lists the bodies that may touch `bounds`.
 */
export const joinWalls = walls => {
  const allBodies = walls.map(createBody);
  const bodies = allBodies.filter(body => body.length > 2 * TOLERANCE);
  const searchMargin =
    2 *
    ((maxBy(bodies, body => body.halfThickness)?.halfThickness ?? 0) +
      MAX_JOIN_GAP);
  let searchBodies = null;
  const findNearbyBodies = bounds => {
    searchBodies ??= createBoundsSearch(bodies);
    return searchBodies(bounds, searchMargin);
  };

  const tips = bodies
    .map(body => body.startTip)
    .concat(bodies.map(body => body.endTip));
  const drawnNodes = groupIntoNodes(tips);
  const looseTips = tips.filter(tip => !isAnchored(tip));
  looseTips.forEach(tip => attachTip(tip, findNearbyBodies));
  const nodes = looseTips.length > 0 ? groupIntoNodes(tips) : drawnNodes;
  nodes.forEach(mitreNode);
  return { allBodies, bodies, findNearbyBodies };
};
