/**
 * Scores for a candidate position, from 0 to about 1. A candidate is
 * `{ box, rotation, cornerDistance, centerDistance }`, where `box` bounds its group.
 */
import { dot, getDistance, getNormal, subtract } from '../geometry/point.js';
import { doBoxesOverlap, getPieceBox, growBox } from './boxes.js';

const CONTACT_DISTANCE = 0.02;

const countOverlaps = (box, otherBoxes) =>
  otherBoxes.filter(otherBox => doBoxesOverlap(box, otherBox)).length;

const findSofaBox = ({ pieces }) => {
  const sofa = pieces.find(piece => piece.model === 'sofa');
  return sofa && getPieceBox(sofa);
};

export const PREFERENCES = {
  corner: ({ cornerDistance }) => 1 / (1 + 4 * cornerDistance),

  centered: ({ centerDistance }) => 1 / (1 + centerDistance),

  window: ({ box }, { windowBoxes }) =>
    Math.min(1, countOverlaps(box, windowBoxes)),

  route: ({ box }, { routeBoxes }) => countOverlaps(box, routeBoxes),

  adjacent: ({ box }, { pieceBoxes }) =>
    Math.min(1, countOverlaps(growBox(box, CONTACT_DISTANCE), pieceBoxes)),

  nearDoor: ({ box }, { doorBoxes }) =>
    2 /
    (1 +
      Math.min(...doorBoxes.map(door => getDistance(door.center, box.center)))),

  nearSofa: ({ box }, layout) => {
    const sofa = findSofaBox(layout);
    return sofa ? 2 / (1 + getDistance(sofa.center, box.center)) : 0;
  },

  facingSofa: ({ box }, layout) => {
    const sofa = findSofaBox(layout);
    if (!sofa) {
      return 0;
    }
    const offset = subtract(box.center, sofa.center);
    const alignment =
      dot(offset, getNormal(sofa.xAxis)) - dot(offset, getNormal(box.xAxis));
    return alignment / (2 * Math.hypot(...offset) || 1);
  },
};
