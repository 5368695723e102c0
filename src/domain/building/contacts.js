/** What each wall touches, and the clear span that this leaves. */
import { cross, dot, TOLERANCE } from '../geometry/point.js';
import {
  clamp,
  getCrossingOffset,
  getIntervalOverlap,
  getAxisPoint,
  getLateralOffset,
  projectSegment,
} from '../geometry/segment.js';
import { isDoubled, MIN_CROSSING_SINE } from './joins.js';

const isWithinBody = (body, offset, margin) =>
  offset >= body.startTip.offset - margin - TOLERANCE &&
  offset <= body.endTip.offset + margin + TOLERANCE;

/** Returns the stretch that `other` covers on each face of `body` from which it projects. */
const findJunctions = (body, other, sine) => {
  const offset = getCrossingOffset(body, other);
  const otherOffset = getCrossingOffset(other, body);
  if (
    !isWithinBody(body, offset, other.halfThickness) ||
    !isWithinBody(other, otherOffset, body.halfThickness)
  ) {
    return [];
  }
  const halfWidth = other.halfThickness / Math.abs(sine);
  const skew =
    (body.halfThickness * dot(body.direction, other.direction)) / sine;
  const minProjection = body.halfThickness + TOLERANCE;
  const sides = [];
  if (other.endTip.offset - otherOffset > minProjection) {
    sides.push(Math.sign(sine));
  }
  if (otherOffset - other.startTip.offset > minProjection) {
    sides.push(-Math.sign(sine));
  }
  return sides.map(side => ({
    wallId: other.wall.id,
    isOpen: other.isOpen,
    side,
    offset,
    from: offset + side * skew - halfWidth,
    to: offset + side * skew + halfWidth,
  }));
};

const isInline = (body, other) => {
  const extent = { from: body.startTip.offset, to: body.endTip.offset };
  const otherExtent = projectSegment(
    body,
    other.startTip.point,
    other.endTip.point,
  );
  const sharedOffset =
    (Math.max(extent.from, otherExtent.from) +
      Math.min(extent.to, otherExtent.to)) /
    2;
  return (
    getIntervalOverlap(extent, otherExtent) >= -TOLERANCE &&
    Math.abs(getLateralOffset(other, getAxisPoint(body, sharedOffset))) <=
      body.halfThickness + other.halfThickness + TOLERANCE
  );
};

const isAtTip = (junction, tip) =>
  Math.abs(junction.offset - tip.offset) <=
  (junction.to - junction.from) / 2 + TOLERANCE;

const describeJoin = (tip, tipJunctions) => {
  const wallIds = new Set(tipJunctions.map(junction => junction.wallId));
  tip.node.forEach(other => {
    if (!isDoubled(tip, other)) {
      wallIds.add(other.body.wall.id);
    }
  });
  if (tip.metBody) {
    wallIds.add(tip.metBody.wall.id);
  }
  return {
    point: tip.point,
    isFree: wallIds.size === 0,
    wallIds: Array.from(wallIds),
  };
};

export const findContacts = (body, nearbyBodies) => {
  const junctions = [];
  const inlineWallIds = [];
  nearbyBodies.forEach(other => {
    const sine = cross(body.direction, other.direction);
    if (Math.abs(sine) >= MIN_CROSSING_SINE) {
      junctions.push(...findJunctions(body, other, sine));
    } else if (other !== body && isInline(body, other)) {
      inlineWallIds.push(other.wall.id);
    }
  });
  junctions.sort((a, b) => a.offset - b.offset);

  const startJunctions = junctions.filter(junction =>
    isAtTip(junction, body.startTip),
  );
  const endJunctions = junctions.filter(junction =>
    isAtTip(junction, body.endTip),
  );
  const clearStart = startJunctions.reduce(
    (offset, { isOpen, to }) =>
      isOpen ? offset : clamp(to, offset, body.length),
    0,
  );
  const clearEnd = endJunctions.reduce(
    (offset, { isOpen, from }) =>
      isOpen ? offset : clamp(from, clearStart, offset),
    body.length,
  );
  return {
    startJoin: describeJoin(body.startTip, startJunctions),
    endJoin: describeJoin(body.endTip, endJunctions),
    junctions,
    inlineWallIds,
    clearStart,
    clearEnd,
    clearLength: clearEnd - clearStart,
  };
};
