/** Removes the walls that are no part of the house: detached groups, and stubs that barely leave another wall. */
import { maxBy, sumBy } from '../../geometry/collections.js';
import { TOLERANCE } from '../../geometry/point.js';
import { subtractIntervals } from '../../geometry/intervals.js';
import {
  areParallel,
  areTouching,
  findCrossing,
  getArea,
  getLength,
} from '../band.js';

const GROUP_MARGIN = 0.1;
const MIN_GROUP_SHARE = 0.15;
const MIN_GROUP_WALL_COUNT = 3;
const MIN_LONGEST_WALL = 1.5;

const MIN_STUB_LENGTH = 0.15;
const TOUCH_MARGIN = 0.02;
const MIN_COVERING_THICKNESS_SHARE = 0.7;

function* groupTouchingWalls(walls) {
  const unvisited = new Set(walls);
  const groups = [];
  for (const seed of unvisited) {
    const group = [seed];
    unvisited.delete(seed);
    for (const wall of group) {
      const neighbors = [...unvisited].filter(other =>
        areTouching(wall, other, GROUP_MARGIN),
      );
      neighbors.forEach(neighbor => unvisited.delete(neighbor));
      group.push(...neighbors);
      yield;
    }
    groups.push(group);
  }
  return groups;
}

/** Keeps the largest group, and others that are large enough for an outbuilding or another floor. */
export function* removeDetachedGroups(walls) {
  const groups = (yield* groupTouchingWalls(walls)).filter(group =>
    group.some(({ length }) => length > MIN_LONGEST_WALL),
  );
  const getTotalLength = group => sumBy(group, getLength);
  const largest = maxBy(groups, getTotalLength);
  return groups
    .filter(
      group =>
        group === largest ||
        (group.length >= MIN_GROUP_WALL_COUNT &&
          getTotalLength(group) >= MIN_GROUP_SHARE * getTotalLength(largest)),
    )
    .flat();
}

const measureExposedLength = (wall, neighbors) => {
  const centerLine = { ...wall, thickness: TOLERANCE };
  const covered = neighbors
    .filter(
      other =>
        other.thickness > MIN_COVERING_THICKNESS_SHARE * wall.thickness ||
        !areParallel(wall, other),
    )
    .map(other => findCrossing(centerLine, other))
    .filter(Boolean);
  return sumBy(
    subtractIntervals({ from: 0, to: wall.length }, covered),
    ({ from, to }) => to - from,
  );
};

const isStub = (wall, others) => {
  const neighbors = others.filter(other =>
    areTouching(wall, other, TOUCH_MARGIN),
  );
  const linksNeighbors = () =>
    neighbors.some(first =>
      neighbors.some(second => !areTouching(first, second, TOUCH_MARGIN)),
    );
  return (
    wall.gaps.length === 0 &&
    measureExposedLength(wall, neighbors) < MIN_STUB_LENGTH &&
    !linksNeighbors()
  );
};

export function* removeStubs(walls) {
  let kept = walls;
  for (const wall of [...walls].sort((a, b) => getArea(a) - getArea(b))) {
    const others = kept.filter(other => other !== wall);
    kept = isStub(wall, others) ? others : kept;
    yield;
  }
  return kept;
}
