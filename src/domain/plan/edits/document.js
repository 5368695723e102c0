/** Immutable updates that the edits are built from. */
import { isRefusal, Refusal } from '../../../utils/refusal.js';
import { isSamePoint } from '../../geometry/point.js';
import { createAxis, getAxisOffset } from '../../geometry/segment.js';
import { getWallAxis, roundMetres, toWallEnds } from '../wallGeometry.js';

export const createRefusal = (name, params) =>
  new Refusal(`plan:refusals.${name}`, params);

/** Passes `value` through `steps`, and stops at the first Refusal. */
export const chainEdits = (value, ...steps) =>
  steps.reduce(
    (result, step) => (isRefusal(result) ? result : step(result)),
    value,
  );

const hasFields = (item, fields) =>
  Object.keys(fields).every(name => item[name] === fields[name]);

/** Returns `parent` with `changes` made to one item of its list `listName`, or `parent` itself if they change nothing. */
export const updateItem = (parent, listName, id, changes) =>
  parent[listName].some(item => item.id === id && !hasFields(item, changes))
    ? {
        ...parent,
        [listName]: parent[listName].map(item =>
          item.id === id ? { ...item, ...changes } : item,
        ),
      }
    : parent;

export const addItems = (parent, listName, items) => ({
  ...parent,
  [listName]: [...parent[listName], ...items],
});

export const removeItem = (parent, listName, id) => ({
  ...parent,
  [listName]: parent[listName].filter(item => item.id !== id),
});

/** Puts an edited `level` in `project`. A Refusal passes through. */
export const replaceLevel = (project, level) => {
  if (isRefusal(level)) {
    return level;
  }
  return project.levels.includes(level)
    ? project
    : {
        ...project,
        levels: project.levels.map(other =>
          other.id === level.id ? level : other,
        ),
      };
};

/** Turns `editLevel(documentLevel)` into an edit of the editor's open level. */
export const createLevelEdit =
  editLevel =>
  ({ project, level }) =>
    replaceLevel(project, editLevel(level.source));

export const removeWalls = (level, wallIds) => ({
  ...level,
  walls: level.walls.filter(wall => !wallIds.includes(wall.id)),
  openings: level.openings.filter(({ wallId }) => !wallIds.includes(wallId)),
});

/** An opening keeps its distance from the end that did not move, or else its position along the wall. */
const getOpeningShift = (axis, newAxis) =>
  isSamePoint(axis.end, newAxis.end)
    ? newAxis.length - axis.length
    : getAxisOffset(newAxis, axis.start);

/** `endsByWallId` is a Map to `[start, end]`. */
export const setWallEnds = (level, endsByWallId) => {
  const shiftsByWallId = new Map();
  const walls = level.walls.map(wall => {
    const ends = endsByWallId.get(wall.id);
    if (!ends || hasFields(wall, toWallEnds(...ends))) {
      return wall;
    }
    shiftsByWallId.set(
      wall.id,
      getOpeningShift(getWallAxis(wall), createAxis(...ends)),
    );
    return { ...wall, ...toWallEnds(...ends) };
  });
  const openings = level.openings.map(opening => {
    const shift = shiftsByWallId.get(opening.wallId);
    return shift
      ? { ...opening, offset: roundMetres(opening.offset + shift) }
      : opening;
  });
  return shiftsByWallId.size > 0 ? { ...level, walls, openings } : level;
};
