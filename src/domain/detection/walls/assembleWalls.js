/** Builds long walls from pieces and bridges, and ends each on the centre line of the wall that it meets. */
import { mapInSlices } from '../../../utils/slices.js';
import { getCrossingOffset } from '../../geometry/segment.js';
import {
  areParallel,
  findCrossing,
  getSine,
  reverseBand,
  sliceBand,
} from '../band.js';
import { hasValidLength } from '../wallEntities.js';
import { joinLooseEnds } from './joinLooseEnds.js';
import { mergeCollinear } from './mergeCollinear.js';
import { removeDetachedGroups, removeStubs } from './removeStrays.js';

const JOIN_REACH = 0.1;
const MIN_JOINT_SINE = 0.25;
const INLINE_OVERLAP = 0.01;

/** Returns the offset at which the wall's end meets the centre line of `other`, or null. */
const findJoint = (wall, other) => {
  const crossing =
    Math.abs(getSine(wall, other)) > MIN_JOINT_SINE &&
    findCrossing(wall, other, JOIN_REACH);
  if (
    !crossing ||
    crossing.from > wall.length + JOIN_REACH ||
    crossing.to < wall.length - JOIN_REACH
  ) {
    return null;
  }
  const offset = getCrossingOffset(wall, other);
  const isNearEnd =
    offset > wall.length / 2 - JOIN_REACH &&
    Math.abs(offset - wall.length) <
      other.thickness + wall.thickness + JOIN_REACH;
  return isNearEnd ? offset : null;
};

/** Returns the offset at which the wall's end just enters `other`, if that continues it with another thickness, or null. */
const findContinuation = (wall, other) => {
  const crossing = areParallel(wall, other) && findCrossing(wall, other);
  const spacing = crossing ? crossing.from - wall.length : Infinity;
  return spacing > -2 * INLINE_OVERLAP && spacing < JOIN_REACH
    ? crossing.from + INLINE_OVERLAP
    : null;
};

const findEndOffset = (wall, others) => {
  const listOffsets = findOffset =>
    others
      .map(other => findOffset(wall, other))
      .filter(offset => offset !== null);
  const joints = listOffsets(findJoint);
  return joints.length > 0
    ? Math.max(...joints)
    : (listOffsets(findContinuation)[0] ?? wall.length);
};

export function* assembleWalls(parts, { mask, style }) {
  const joined = yield* joinLooseEnds(
    yield* mergeCollinear(parts, style),
    mask,
  );
  const walls = yield* removeStubs(yield* removeDetachedGroups(joined));
  const trimmed = yield* mapInSlices(walls, wall => {
    const others = walls.filter(other => other !== wall);
    return sliceBand(
      wall,
      wall.length - findEndOffset(reverseBand(wall), others),
      findEndOffset(wall, others),
    );
  });
  return trimmed.filter(hasValidLength);
}
