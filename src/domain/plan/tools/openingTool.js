/** The Door and Window tools. Each stroke adds one opening, so they are always 'idle'. */
import { getWallDistance, listSolidWalls } from '../../building/index.js';
import { getAxisOffset } from '../../geometry/segment.js';
import { addItems, createRefusal, replaceLevel } from '../edits/document.js';
import { createHungOpening } from '../edits/openings.js';
import { snapOpeningOffset } from '../snapping/snapOpening.js';
import { findNearest } from '../snapping/tolerances.js';
import { dragElement } from './dragElement.js';

const findWallAt = ({ level, tolerances }, point) =>
  findNearest(
    listSolidWalls(level),
    wall => getWallDistance(point, wall) - wall.thickness / 2,
    tolerances.pick,
  );

const findOpeningAt = (context, point) => {
  const wall = findWallAt(context, point);
  const offset = wall && getAxisOffset(wall, point);
  return wall?.openings.find(
    opening =>
      offset >= opening.offset && offset <= opening.offset + opening.width,
  );
};

const addOpeningAt = (fields, point, context) => {
  const { project, level, tolerances } = context;
  const wall = findWallAt(context, point);
  const opening = createHungOpening(
    level,
    wall,
    fields,
    snapOpeningOffset(wall, fields, getAxisOffset(wall, point), tolerances),
  );
  return {
    project: replaceLevel(
      project,
      addItems(level.source, 'openings', [opening]),
    ),
    selection: null,
    overlay: { highlight: { type: 'opening', id: opening.id } },
  };
};

/** `settingName` is the key of the new opening's type and size in the editor's settings. */
const createOpeningTool = settingName => ({
  initialState: { phase: 'idle' },
  track: (state, stroke, context) => {
    const existingOpening = findOpeningAt(context, stroke.origin);
    if (existingOpening) {
      const selection = { type: 'opening', id: existingOpening.id };
      return stroke.isDrag
        ? dragElement(selection, stroke, context)
        : { selection };
    }
    if (findWallAt(context, stroke.point)) {
      return addOpeningAt(context.settings[settingName], stroke.point, context);
    }
    return context.selection || stroke.isHover
      ? { selection: null }
      : { project: createRefusal('openingNeedsWall') };
  },
});

export const doorTool = createOpeningTool('door');
export const windowTool = createOpeningTool('window');
