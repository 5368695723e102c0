/** The rules that an edited plan must meet. A fault that was there before the edit does not block it. */
import {
  MAX_WALLS_PER_LEVEL,
  WALL_LENGTH_RANGE,
} from '../../../constants/limits.js';
import { isRefusal } from '../../../utils/refusal.js';
import { getLevelPlan } from '../../building/index.js';
import { indexById, sumBy } from '../../geometry/collections.js';
import { MAX_COORDINATE } from '../ranges.js';
import { getWallAxis, roundMetres } from '../wallGeometry.js';
import { createRefusal } from './document.js';

const findWallRefusal = (previousLevel, level) => {
  if (level.walls.length > MAX_WALLS_PER_LEVEL) {
    return createRefusal('tooManyWalls', { limit: MAX_WALLS_PER_LEVEL });
  }
  const previousWalls = new Set(previousLevel.walls);
  const lengths = level.walls
    .filter(wall => !previousWalls.has(wall))
    .map(wall => roundMetres(getWallAxis(wall).length));
  const { min, max } = WALL_LENGTH_RANGE;
  if (lengths.some(length => length < min)) {
    return createRefusal('wallTooShort', { limit: min });
  }
  return lengths.some(length => length > max)
    ? createRefusal('wallTooLong', { limit: max })
    : null;
};

const findPositionRefusal = ({ walls, stairs }) => {
  const isOnSheet = (...coordinates) =>
    coordinates.every(value => Math.abs(value) <= MAX_COORDINATE);
  return walls.every(({ x1, y1, x2, y2 }) => isOnSheet(x1, y1, x2, y2)) &&
    stairs.every(({ x, y }) => isOnSheet(x, y))
    ? null
    : createRefusal('outsideSheet', { limit: MAX_COORDINATE });
};

const findOpeningRefusal = (previousLevel, level) => {
  const previousById = indexById(getLevelPlan(previousLevel).openings);
  const isKnownProblem = ({ id, width, height }) => {
    const previous = previousById.get(id);
    return (
      previous?.problem && width <= previous.width && height <= previous.height
    );
  };
  const { openings, wallsById } = getLevelPlan(level);
  const opening = openings.find(
    other => other.problem && !isKnownProblem(other),
  );
  if (!opening) {
    return null;
  }
  const wall = wallsById.get(opening.wallId);
  return createRefusal(`opening.${opening.problem}`, {
    width: opening.width,
    top: opening.sillHeight + opening.height,
    wallLength: wall.clearLength,
    wallHeight: wall.height,
  });
};

/** Returns `project`, or the Refusal that forbids saving it. Until then it can be shown as a preview. */
export const checkEdit = (previousProject, project) => {
  if (isRefusal(project)) {
    return project;
  }
  const previousLevelsById = indexById(previousProject.levels);
  const findLevelRefusal = level => {
    const previousLevel = previousLevelsById.get(level.id) ?? level;
    return previousLevel === level
      ? null
      : (findWallRefusal(previousLevel, level) ??
          findPositionRefusal(level) ??
          findOpeningRefusal(previousLevel, level));
  };
  return project.levels.map(findLevelRefusal).find(Boolean) ?? project;
};

const doesPassThrough = (wall, otherId) =>
  wall.junctions.filter(({ wallId }) => wallId === otherId).length === 2;

const countCrossings = level => {
  const { walls, wallsById } = getLevelPlan(level);
  return sumBy(
    walls,
    wall =>
      wall.junctions.filter(
        ({ wallId }) =>
          doesPassThrough(wall, wallId) &&
          doesPassThrough(wallsById.get(wallId), wall.id),
      ).length,
  );
};

export const hasNewCrossing = (previousLevel, level) =>
  countCrossings(level) > countCrossings(previousLevel);

/** Returns `level`, or a Refusal if reshaping `previousLevel` made a room cross itself or disappear. */
export const checkRoomsKept = (previousLevel, level) => {
  if (hasNewCrossing(previousLevel, level)) {
    return createRefusal('selfCrossing');
  }
  const isLost = ({ id }) =>
    getLevelPlan(previousLevel).roomsById.has(id) &&
    !getLevelPlan(level).roomsById.has(id);
  return previousLevel.rooms.some(isLost) ? createRefusal('roomLost') : level;
};
