/** Finds the translation that stands a level's walls on those of the level below. */
import { groupBy, maxBy, sumBy } from '../geometry/collections.js';
import {
  add,
  cross,
  getDistance,
  getMidpoint,
  subtract,
} from '../geometry/point.js';
import {
  getIntervalOverlap,
  getLateralOffset,
  projectSegment,
} from '../geometry/segment.js';

const MAX_WALL_COUNT = 40;
const MAX_CANDIDATE_COUNT = 40;
const VOTE_CELL_SIZE = 0.3;
const MAX_LATERAL_DISTANCE = 0.3;
const MAX_PARALLEL_SINE = 0.05;
const EXTERNAL_PAIR_WEIGHT = 2;

const listLongestWalls = level =>
  [...level.walls].sort((a, b) => b.length - a.length).slice(0, MAX_WALL_COUNT);

const listEnds = walls => walls.flatMap(({ start, end }) => [start, end]);

/** Unlike the mean, the medoid ignores the few unrelated votes in a cell. */
const findCentralOffset = offsets =>
  maxBy(
    offsets,
    offset => -sumBy(offsets, other => getDistance(offset, other)),
  );

/** Each pair of wall ends votes for the offset that would join them. */
const listCandidateOffsets = (walls, wallsBelow) => {
  const endsBelow = listEnds(wallsBelow);
  const offsets = listEnds(walls).flatMap(end =>
    endsBelow.map(endBelow => subtract(endBelow, end)),
  );
  const cells = groupBy(offsets, offset =>
    offset.map(value => Math.round(value / VOTE_CELL_SIZE)).join(),
  );
  return [...cells.values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(findCentralOffset);
};

const getSupportedLength = (wall, offset, wallBelow) => {
  if (
    Math.abs(cross(wall.direction, wallBelow.direction)) > MAX_PARALLEL_SINE
  ) {
    return 0;
  }
  const start = add(wall.start, offset);
  const end = add(wall.end, offset);
  const closeness =
    1 -
    Math.abs(getLateralOffset(wallBelow, getMidpoint(start, end))) /
      MAX_LATERAL_DISTANCE;
  const overlap = getIntervalOverlap(projectSegment(wallBelow, start, end), {
    from: 0,
    to: wallBelow.length,
  });
  const weight =
    wall.isExternal && wallBelow.isExternal ? EXTERNAL_PAIR_WEIGHT : 1;
  return Math.max(0, closeness) * Math.max(0, overlap) * weight;
};

/** `level` and `levelBelow` are building levels with at least one wall each. */
export const findAlignment = (level, levelBelow) => {
  const walls = listLongestWalls(level);
  const wallsBelow = listLongestWalls(levelBelow);
  return maxBy(listCandidateOffsets(walls, wallsBelow), offset =>
    sumBy(walls, wall =>
      sumBy(wallsBelow, wallBelow =>
        getSupportedLength(wall, offset, wallBelow),
      ),
    ),
  );
};
