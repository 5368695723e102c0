/** Reading the document's furniture. docs/format.md describes a piece. */
import { isKnownModel } from './catalog.js';

const POSITION_STEPS_PER_METRE = 10_000;
const ROTATION_STEPS_PER_DEGREE = 100;

// Adding zero turns a negative zero, which JSON does not preserve, into zero.
const roundTo = (value, stepCount) =>
  Math.round(value * stepCount) / stepCount + 0;

export const createPose = ([x, y], rotation) => ({
  x: roundTo(x, POSITION_STEPS_PER_METRE),
  y: roundTo(y, POSITION_STEPS_PER_METRE),
  rotation:
    roundTo(((rotation % 360) + 360) % 360, ROTATION_STEPS_PER_DEGREE) % 360,
});

/** A removed piece stays in the document, so that automatic placement leaves its slot empty. */
export const isVisiblePiece = piece =>
  piece.placement !== 'removed' && isKnownModel(piece.model);

/** Returns the pieces that stand on a building `level`. */
export const getLevelFurniture = (project, level) =>
  project.furniture.filter(piece => {
    const room = level.roomsById.get(piece.roomId);
    return room && !room.isCourtyard && isVisiblePiece(piece);
  });

export const isUserEdited = ({ placement }) =>
  placement === 'manual' || placement === 'removed';

/** True when the user has moved, turned or removed a piece of the room. */
export const hasEditedFurniture = (project, roomId) =>
  project.furniture.some(
    piece => piece.roomId === roomId && isUserEdited(piece),
  );
