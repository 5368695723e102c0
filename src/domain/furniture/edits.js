/** The user's furniture edits. Each returns a project or a Refusal. */
import { createId } from '../../utils/createId.js';
import { isRefusal, Refusal } from '../../utils/refusal.js';
import { findRoomAt, getBuilding } from '../building/index.js';
import { indexById } from '../geometry/collections.js';
import { add, addScaled, rotatePoint, subtract } from '../geometry/point.js';
import { getLateralOffset } from '../geometry/segment.js';
import {
  doBoxesOverlap,
  getAxisBox,
  getBoxCorners,
  getPieceBox,
  growBox,
} from './boxes.js';
import { WALL_GAP } from './candidates.js';
import { FURNITURE_MODELS } from './catalog.js';
import { findPieceProblem } from './constraints.js';
import { furnishRoom, getRoomSite } from './furnishRoom.js';
import { createPose, isVisiblePiece } from './pieces.js';

const WALL_SNAP_DISTANCE = 0.08;
const COMPANION_DISTANCE = 0.15;

// Where a turned piece may shift to if it does not fit in place, nearest first.
const TURN_SHIFTS = [0.15, 0.3, 0.5, 0.75, 1].flatMap(distance =>
  [0, 90, 180, 270, 45, 135, 225, 315].map(degrees =>
    rotatePoint([distance, 0], degrees),
  ),
);

const createRefusal = problem =>
  new Refusal(`viewer:furniture.refusals.${problem}`);

const getCenter = ({ x, y }) => [x, y];

const findLevelOfRoom = (project, roomId) =>
  getBuilding(project).levels.find(level => level.roomsById.has(roomId));

const listRoomPieces = (project, roomId) =>
  project.furniture.filter(
    piece => piece.roomId === roomId && isVisiblePiece(piece),
  );

/** Sets `piece` against each wall that it crosses or nearly touches. */
const snapToWalls = (piece, { wallRuns }) =>
  wallRuns.reduce((current, run) => {
    const box = getPieceBox(current);
    if (
      getLateralOffset(run, box.center) < 0 ||
      !doBoxesOverlap(box, getAxisBox(run, run.length, 0, WALL_SNAP_DISTANCE))
    ) {
      return current;
    }
    const gap = Math.min(
      ...getBoxCorners(box).map(corner => getLateralOffset(run, corner)),
    );
    const center = addScaled(box.center, run.normal, WALL_GAP - gap);
    return { ...current, ...createPose(center, current.rotation) };
  }, piece);

/** Returns the chairs of a table or the nightstands of a bed, moved as `piece` was. */
const moveCompanions = (project, piece, movedPiece) => {
  const reach = growBox(getPieceBox(piece), COMPANION_DISTANCE);
  const turn = movedPiece.rotation - piece.rotation;
  return listRoomPieces(project, piece.roomId)
    .filter(
      other =>
        other.model === FURNITURE_MODELS[piece.model].companionModel &&
        doBoxesOverlap(reach, getPieceBox(other)),
    )
    .map(companion => {
      const offset = subtract(getCenter(companion), getCenter(piece));
      return {
        ...companion,
        ...createPose(
          add(getCenter(movedPiece), rotatePoint(offset, turn)),
          companion.rotation + turn,
        ),
      };
    });
};

const findMoveProblem = (project, site, movedPieces) => {
  const movedById = indexById(movedPieces);
  const otherBoxes = listRoomPieces(project, site.room.id)
    .filter(piece => !movedById.has(piece.id))
    .map(getPieceBox);
  return movedPieces
    .map(piece => findPieceProblem(piece, site, otherBoxes))
    .find(Boolean);
};

/** A piece that leaves its room counts as removed there, so that the room does not get another. */
const storeMove = (project, roomId, movedPieces) => {
  const movedById = indexById(movedPieces);
  return {
    ...project,
    furniture: project.furniture.flatMap(piece => {
      if (!movedById.has(piece.id)) {
        return [piece];
      }
      const movedPiece = { ...movedById.get(piece.id), placement: 'manual' };
      if (piece.roomId === roomId || !piece.slot) {
        return [{ ...movedPiece, roomId }];
      }
      return [
        { ...movedPiece, roomId, slot: null },
        { ...piece, id: createId(), placement: 'removed' },
      ];
    }),
  };
};

const placePiece = (project, piece, center, rotation) => {
  const level = findLevelOfRoom(project, piece.roomId);
  const room = level && findRoomAt(level, center);
  if (!room || room.isCourtyard) {
    return createRefusal('outsideRoom');
  }
  const site = getRoomSite(getBuilding(project), level, room);
  const movedPiece = snapToWalls(
    { ...piece, ...createPose(center, rotation) },
    site,
  );
  const group = [movedPiece, ...moveCompanions(project, piece, movedPiece)];
  if (!findMoveProblem(project, site, group)) {
    return storeMove(project, room.id, group);
  }
  const problem = findMoveProblem(project, site, [movedPiece]);
  return problem
    ? createRefusal(problem)
    : storeMove(project, room.id, [movedPiece]);
};

const editPiece = (project, pieceId, edit) => {
  const piece = project.furniture.find(({ id }) => id === pieceId);
  return piece && isVisiblePiece(piece)
    ? edit(piece)
    : createRefusal('missing');
};

/** Moves a piece's centre to `center`, in any room of its level. */
export const moveFurniture = (project, pieceId, center) =>
  editPiece(project, pieceId, piece =>
    placePiece(project, piece, center, piece.rotation),
  );

/** Turns a piece clockwise by `degrees`, and shifts it by up to a metre if it needs the space. */
export const turnFurniture = (project, pieceId, degrees = 90) =>
  editPiece(project, pieceId, piece => {
    const level = findLevelOfRoom(project, piece.roomId);
    const centers = [[0, 0], ...TURN_SHIFTS]
      .map(shift => add(getCenter(piece), shift))
      .filter(
        center => level && findRoomAt(level, center)?.id === piece.roomId,
      );
    for (const center of centers) {
      const result = placePiece(
        project,
        piece,
        center,
        piece.rotation + degrees,
      );
      if (!isRefusal(result)) {
        return result;
      }
    }
    return createRefusal('cannotTurn');
  });

export const removeFurniture = (project, pieceId) =>
  editPiece(project, pieceId, piece => ({
    ...project,
    furniture: [
      ...project.furniture.filter(other => other !== piece),
      ...(piece.slot ? [{ ...piece, placement: 'removed' }] : []),
    ],
  }));

/** Discards the user's furniture edits in a room, and places its pieces again. */
export const autoPlaceFurniture = (project, roomId) => {
  const level = findLevelOfRoom(project, roomId);
  const room = level?.roomsById.get(roomId);
  if (!room || room.isCourtyard) {
    return createRefusal('outsideRoom');
  }
  return {
    ...project,
    furniture: [
      ...project.furniture.filter(piece => piece.roomId !== roomId),
      ...furnishRoom(getRoomSite(getBuilding(project), level, room)),
    ],
  };
};
