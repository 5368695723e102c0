/** Decides which level an import becomes, and where it lies on the plan. */
import { getBuilding } from '../building/index.js';
import { getMidpoint, subtract } from '../geometry/point.js';
import { linkStairs } from '../project/linkStairs.js';
import { findAlignment } from './findAlignment.js';
import { translateLevel } from './transformLevel.js';

/** An import fills the lowest level with no walls, or else becomes a new top level. */
export const getTargetLevelIndex = ({ levels }) => {
  const index = levels.findIndex(level => level.walls.length === 0);
  return index >= 0 ? index : levels.length;
};

/** Returns `project` with `level` as its target level. A filled level keeps its id, name and stairs. */
export const placeLevel = (project, level) => {
  const index = getTargetLevelIndex(project);
  const levels = [...project.levels];
  const { id, name, stairs } = levels[index] ?? level;
  levels[index] = { ...level, id, name, stairs };
  return { ...project, levels: linkStairs(levels) };
};

const getCenter = ({ minX, minY, maxX, maxY }) =>
  getMidpoint([minX, minY], [maxX, maxY]);

const findOffset = (level, levelBelow) => {
  const [builtLevel] = getBuilding({ levels: [level] }).levels;
  if (level.walls.length === 0) {
    const { x, y, width, height } = level.underlay;
    return levelBelow
      ? subtract(getCenter(levelBelow.bounds), [x + width / 2, y + height / 2])
      : [-x, -y];
  }
  return levelBelow
    ? findAlignment(builtLevel, levelBelow)
    : [-builtLevel.bounds.minX, -builtLevel.bounds.minY];
};

/** Returns `level` lined up with the level below the target, or moved to the origin if there is none. */
export const positionLevel = (project, level) =>
  translateLevel(
    level,
    findOffset(
      level,
      getBuilding(project).levels[getTargetLevelIndex(project) - 1],
    ),
  );
