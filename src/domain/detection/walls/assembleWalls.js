import { sumBy } from '../../geometry/collections.js';
import { getLateralOffset } from '../../geometry/segment.js';
import {
  areParallel,
  areTouching,
  findCrossing,
  getArea,
  getSine,
  projectBand,
  reverseBand,
  sliceBand,
  spanBands,
} from '../band.js';
import { closeLeaks } from './closeLeaks.js';
import { fitBands } from './growPieces.js';

const FACE_TOLERANCE = 0.04;
const FACE_TOLERANCE_SHARE = 0.15;
const MERGE_REACH = 0.1;
const JOIN_REACH = 0.1;
const MAX_OVERSHOOT = 0.1;
const MIN_GROUP_SHARE = 0.15;
const MIN_STUB = 0.15;

const isCollinear = (wall, band, style) => {
  if (!areParallel(wall, band)) return false;
  const { from, to } = projectBand(wall, band);
  if (from > wall.length + MERGE_REACH || to < -MERGE_REACH) return false;
  const tolerance = Math.max(
    style === 'pen' ? 0.2 : FACE_TOLERANCE,
    FACE_TOLERANCE_SHARE * wall.thickness,
  );
  const offset = Math.max(
    Math.abs(getLateralOffset(wall, band.start)),
    Math.abs(getLateralOffset(wall, band.end)),
  );
  const growth = (band.thickness - wall.thickness) / 2;
  const isMinor =
    band.source || Math.max(0, -from) + Math.max(0, to - wall.length) < 0.15;
  return offset + (isMinor ? growth : Math.abs(growth)) <= tolerance;
};

function* mergeCollinear(pieces, gaps, style) {
  const byLength = (a, b) => b.length - a.length;
  const unused = new Set([...[...pieces].sort(byLength), ...gaps]);
  const walls = [];
  for (const seed of unused) {
    const members = [];
    let wall = seed;
    for (
      let next = seed;
      next;
      next = [...unused].find(band => isCollinear(wall, band, style))
    ) {
      unused.delete(next);
      members.push(next);
      const solid = members.filter(band => !band.source);
      const axis = fitBands(
        wall,
        sumBy(solid, band => band.length) > 0.5 ? solid : members,
      );
      wall = spanBands(axis, members);
    }
    walls.push({
      ...wall,
      gaps: members.filter(band => band.source && !band.isCrack),
    });
    yield;
  }
  return walls;
}

const keepMainGroups = walls => {
  const unvisited = new Set(walls);
  const groups = [];
  for (const seed of unvisited) {
    const group = [seed];
    unvisited.delete(seed);
    for (const wall of group) {
      for (const other of unvisited) {
        if (areTouching(wall, other, JOIN_REACH)) {
          unvisited.delete(other);
          group.push(other);
        }
      }
    }
    groups.push({ group, length: sumBy(group, wall => wall.length) });
  }
  const longest = Math.max(...groups.map(({ length }) => length));
  return groups
    .filter(
      ({ length, group }) =>
        length >= MIN_GROUP_SHARE * longest &&
        group.some(wall => wall.length > 1.5),
    )
    .flatMap(({ group }) => group);
};

const measureExposedLength = (wall, others) => {
  const crossings = others
    .map(other => findCrossing(wall, other, -0.49 * wall.thickness))
    .filter(Boolean)
    .sort((a, b) => a.from - b.from);
  let exposed = 0;
  let position = 0;
  for (const { from, to } of crossings) {
    exposed += Math.max(0, Math.min(from, wall.length) - position);
    position = Math.max(position, to);
  }
  return exposed + Math.max(0, wall.length - position);
};

const removeStubs = walls => {
  let kept = walls;
  for (const wall of [...walls].sort((a, b) => getArea(a) - getArea(b))) {
    const others = kept.filter(other => other !== wall);
    const neighbours = others.filter(other => areTouching(wall, other, 0.02));
    const isLink = neighbours.some(first =>
      neighbours.some(second => !areTouching(first, second, 0.02)),
    );
    if (
      wall.gaps.length === 0 &&
      !isLink &&
      measureExposedLength(
        wall,
        others.filter(
          other =>
            other.thickness > 0.7 * wall.thickness || !areParallel(wall, other),
        ),
      ) < MIN_STUB
    ) {
      kept = others;
    }
  }
  return kept;
};

/** Returns the position on the wall's axis at which its end meets the centre line of another wall. */
const findJoint = (wall, others) => {
  let joint = null;
  for (const other of others) {
    const sine = getSine(wall, other);
    const crossing =
      Math.abs(sine) > 0.25 && findCrossing(wall, other, JOIN_REACH);
    if (
      crossing &&
      crossing.from <= wall.length + JOIN_REACH &&
      crossing.to >= wall.length - MAX_OVERSHOOT
    ) {
      const position = getLateralOffset(other, wall.start) / sine;
      if (
        position > wall.length / 2 - 0.1 &&
        Math.abs(position - wall.length) <
          other.thickness + wall.thickness + JOIN_REACH
      )
        joint = Math.max(joint ?? -Infinity, position);
    }
  }
  const next = others
    .map(other => areParallel(wall, other) && findCrossing(wall, other))
    .find(
      crossing =>
        crossing &&
        crossing.to > wall.length + 0.05 &&
        crossing.from < wall.length + JOIN_REACH &&
        crossing.from > wall.length - 0.02,
    );
  return joint ?? (next ? next.from + 0.01 : wall.length);
};

export function* assembleWalls(pieces, gaps, { mask, style }) {
  const merged = yield* mergeCollinear(pieces, gaps, style);
  const walls = removeStubs(keepMainGroups(yield* closeLeaks(merged, mask)));
  return walls
    .map(wall => {
      const others = walls.filter(other => other !== wall);
      return sliceBand(
        wall,
        wall.length - findJoint(reverseBand(wall), others),
        findJoint(wall, others),
      );
    })
    .filter(wall => wall.length >= 0.1);
}
