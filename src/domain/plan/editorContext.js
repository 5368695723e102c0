import { getBuilding } from '../building/index.js';
import { getLevelFurniture } from '../furniture/index.js';
import { groupBy, maxBy } from '../geometry/collections.js';
import {
  DEFAULT_OPENING_SIZES,
  DEFAULT_WALL_THICKNESS,
} from '../project/entities.js';
import { findElement } from './elements.js';

/** What new elements are made of. A wall's null size follows the plan. */
export const DEFAULT_SETTINGS = {
  wall: { thickness: null, height: null, material: 'default' },
  door: { type: 'door', ...DEFAULT_OPENING_SIZES.door },
  window: { type: 'window', ...DEFAULT_OPENING_SIZES.window },
};

const NO_FURNITURE = [];

const getUsualThickness = ({ levels }) => {
  const wallsByThickness = groupBy(
    levels[0].walls.filter(wall => wall.material !== 'open'),
    wall => wall.thickness,
  );
  const [thickness] = maxBy(
    Array.from(wallsByThickness),
    ([, walls]) => walls.length,
  ) ?? [DEFAULT_WALL_THICKNESS];
  return thickness;
};

/**
 * Resolves the editor's state against `project`. Undo can remove the open level
 * or the selected element, so neither is assumed to exist.
 */
export const getEditorContext = (project, editorState) => {
  const { levelId, selection, settings, draftWallIds, isFurnitureShown } =
    editorState;
  const { levels, levelsById } = getBuilding(project);
  const level = levelsById.get(levelId) ?? levels.at(-1);
  const element = findElement({ project, level }, selection);
  return {
    project,
    level,
    levelBelow: levels[level.index - 1],
    furniture: isFurnitureShown
      ? getLevelFurniture(project, level)
      : NO_FURNITURE,
    selection: element ? selection : null,
    element,
    draftWallIds,
    settings: {
      ...settings,
      wall: {
        material: settings.wall.material,
        thickness: settings.wall.thickness ?? getUsualThickness(project),
        height: settings.wall.height ?? level.floorHeight,
      },
    },
  };
};
