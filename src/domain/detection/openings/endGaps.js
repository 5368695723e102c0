/** Gaps between two piece ends that are not in line. An end is `{ source, ray, isFree, clearance }`. */
import { getDistance } from '../../geometry/point.js';
import {
  getAxisOffset,
  getAxisPoint,
  intersectLines,
} from '../../geometry/segment.js';
import { containsPoint, createBand, getSine } from '../band.js';

const MAX_CORNER_LEG = 2.5;
const MIN_CORNER_SINE = 0.5;
const DOOR_WIDTH_RANGE = { min: 0.55, max: 1.4 };
const JAMB_INSET = 0.04;
const MAX_SETBACK = 0.2;
const CLEAR_SHARES = [0.25, 0.5, 0.75];
const CLEARANCE = 0.05;

/** Returns the two legs of a corner that holds a window or a column instead of masonry. */
const listCornerGaps = (first, second) => {
  if (
    !first.isFree ||
    !second.isFree ||
    Math.abs(getSine(first.ray, second.ray)) < MIN_CORNER_SINE
  ) {
    return [];
  }
  const corner = intersectLines(first.ray, second.ray);
  const reachesCorner = ({ ray, clearance }) => {
    const distance = getAxisOffset(ray, corner) - ray.length;
    return distance > 0 && distance < Math.min(clearance, MAX_CORNER_LEG);
  };
  if (!reachesCorner(first) || !reachesCorner(second)) {
    return [];
  }
  const legs = [first, second].map(({ ray, source }) => ({
    ...createBand(ray.end, corner, ray.thickness),
    kind: 'corner',
    source,
    isSourceFree: true,
  }));
  return legs.map((leg, index) => ({ ...leg, otherLeg: legs[1 - index] }));
};

const getJambPoint = ({ ray }) =>
  getAxisPoint(ray, ray.length - Math.min(JAMB_INSET, ray.thickness / 2));

const isAhead = ({ ray }, point) =>
  getAxisOffset(ray, point) >= ray.length - MAX_SETBACK;

/** Returns the gap of a door that is set at an angle between two ends, if one fits there. */
const listObliqueGaps = (first, second, pieces) => {
  if (
    !(first.isFree || second.isFree) ||
    getDistance(first.ray.end, second.ray.end) > DOOR_WIDTH_RANGE.max
  ) {
    return [];
  }
  const gap = createBand(
    getJambPoint(first),
    getJambPoint(second),
    Math.min(first.ray.thickness, second.ray.thickness),
  );
  const isBlockedAt = share => {
    const point = getAxisPoint(gap, share * gap.length);
    return pieces.some(piece => containsPoint(piece, point, CLEARANCE));
  };
  return gap.length >= DOOR_WIDTH_RANGE.min &&
    isAhead(first, gap.end) &&
    isAhead(second, gap.start) &&
    !CLEAR_SHARES.some(isBlockedAt)
    ? [
        {
          ...gap,
          kind: 'oblique',
          source: first.source,
          target: second.source,
          isSourceFree: first.isFree,
          isTargetFree: second.isFree,
        },
      ]
    : [];
};

export function* findEndGaps(ends, pieces) {
  const gaps = [];
  for (const [index, first] of ends.entries()) {
    for (const second of ends.slice(index + 1)) {
      gaps.push(
        ...listCornerGaps(first, second),
        ...listObliqueGaps(first, second, pieces),
      );
    }
    yield;
  }
  return gaps;
}
