import { getBounds } from '../../geometry/bounds.js';
import { add, subtract } from '../../geometry/point.js';

const ELEMENT_TYPES_BY_CODE = {
  wallNotClosed: 'wall',
  openingDoesNotFit: 'opening',
  stairCrossesWall: 'stair',
  stairWithoutLanding: 'stair',
  roomMayBeYard: 'room',
  roomUnreachable: 'room',
  bedroomWithoutWindow: 'room',
};

const SURROUNDINGS = [3, 3];

/** Returns what the editor selects and brings into view for a finding of `checkPlan`. */
export const getCheckView = ({ code, levelId, elementId, point }) =>
  elementId
    ? {
        levelId,
        selection: { type: ELEMENT_TYPES_BY_CODE[code], id: elementId, point },
        bounds: getBounds([
          subtract(point, SURROUNDINGS),
          add(point, SURROUNDINGS),
        ]),
      }
    : { levelId, selection: null };
