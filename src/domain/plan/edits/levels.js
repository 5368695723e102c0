/** Edits of the list of levels. */
import { MAX_LEVEL_COUNT } from '../../../constants/limits.js';
import { TOLERANCE } from '../../geometry/point.js';
import { createLevel } from '../../project/entities.js';
import { linkStairs } from '../../project/linkStairs.js';
import { copyOuterWalls, copyWholeLevel } from './copyLevel.js';
import { createRefusal } from './document.js';
import { refitStair } from './stairs.js';

const CONTENT_GETTERS = {
  empty: () => ({}),
  outerWalls: (project, level) => ({ fields: copyOuterWalls(level) }),
  copy: copyWholeLevel,
};

/** Adds a top level from the document `sourceLevel`. `content` is 'empty', 'outerWalls' or 'copy'. */
export const addLevel = (project, sourceLevel, content) => {
  if (project.levels.length >= MAX_LEVEL_COUNT) {
    return createRefusal('tooManyLevels', { limit: MAX_LEVEL_COUNT });
  }
  const {
    fields,
    furniture = [],
    finishes = [],
  } = CONTENT_GETTERS[content](project, sourceLevel);
  const level = createLevel({
    floorHeight: sourceLevel.floorHeight,
    ...fields,
  });
  return {
    ...project,
    levels: linkStairs([...project.levels, level]),
    furniture: [...project.furniture, ...furniture],
    finishes: [...project.finishes, ...finishes],
  };
};

export const deleteLevel = (project, levelId) => {
  if (project.levels.length === 1) {
    return createRefusal('lastLevel');
  }
  const { rooms } = project.levels.find(({ id }) => id === levelId);
  return {
    ...project,
    levels: linkStairs(project.levels.filter(({ id }) => id !== levelId)),
    finishes: project.finishes.filter(
      ({ targetId }) => !rooms.some(room => room.id === targetId),
    ),
  };
};

/** Walls that reached the ceiling still do, and stairs get the steps for the new height. */
const setFloorHeight = (level, floorHeight) => {
  const minFullHeight = Math.min(level.floorHeight, floorHeight) - TOLERANCE;
  return {
    ...level,
    floorHeight,
    walls: level.walls.map(wall =>
      wall.height >= minFullHeight ? { ...wall, height: floorHeight } : wall,
    ),
    stairs: level.stairs.map(stair => refitStair(stair, floorHeight)),
  };
};

/** `changes` holds any of a level's `name`, `floorHeight` and `underlay`. */
export const updateLevel = (level, { floorHeight, ...fields }) => ({
  ...(floorHeight === undefined ? level : setFloorHeight(level, floorHeight)),
  ...fields,
});
