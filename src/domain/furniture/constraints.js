/** The rules that every piece keeps, whether Lintel or the user placed it. */
import { doBoundsOverlap, getBounds } from '../geometry/bounds.js';
import { isPointInRegion } from '../geometry/region.js';
import { doBoxesOverlap, getAxisBox, getPieceBox } from './boxes.js';
import { FURNITURE_MODELS } from './catalog.js';

const DOORWAY_CLEARANCE = 0.65;
const MAX_SWING_CLEARANCE = 1.2;
const WINDOW_CLEARANCE = 0.45;
const STAIR_END_CLEARANCE = 0.9;

/** A zone excludes every piece taller than `maxHeight`. */
const createZone = (problem, box, maxHeight = 0) => ({
  problem,
  box,
  maxHeight,
});

const createOpeningZone = opening => {
  const { type, width, swingSide, sillHeight } = opening;
  if (type === 'window') {
    const reach = opening.thickness / 2 + WINDOW_CLEARANCE;
    return createZone(
      'blocksWindow',
      getAxisBox(opening, width, -reach, reach),
      sillHeight,
    );
  }
  const getReach = side =>
    opening.thickness / 2 +
    Math.max(
      DOORWAY_CLEARANCE,
      type === 'door' && side === swingSide
        ? Math.min(width, MAX_SWING_CLEARANCE)
        : 0,
    );
  return createZone(
    'blocksDoor',
    getAxisBox(opening, width, -getReach(-1), getReach(1)),
  );
};

const createStairZone = stair =>
  createZone(
    'blocksStair',
    getAxisBox(
      stair,
      stair.length + 2 * STAIR_END_CLEARANCE,
      -stair.width / 2,
      stair.width / 2,
    ),
  );

/** Returns the zones of a building `room`: its boundary, and the space that its openings and stairs need. */
export const getRoomZones = (building, level, room) => [
  ...room.edges.map(edge =>
    createZone('outsideRoom', getAxisBox(edge, edge.length, 0, 0)),
  ),
  ...room.openings.map(createOpeningZone),
  ...[...level.stairs, ...(building.levels[level.index - 1]?.stairs ?? [])]
    .filter(({ outline, footPoint, landingPoint }) =>
      doBoundsOverlap(
        getBounds([...outline, footPoint, landingPoint]),
        room.bounds,
      ),
    )
    .map(createStairZone),
];

/** Returns the rule that `piece` breaks among `otherBoxes`, or null. */
export const findPieceProblem = (piece, { room, zones }, otherBoxes) => {
  const box = getPieceBox(piece);
  const { height } = FURNITURE_MODELS[piece.model];
  if (!isPointInRegion(box.center, room.region)) {
    return 'outsideRoom';
  }
  const blockedZone = zones.find(
    zone => height > zone.maxHeight && doBoxesOverlap(box, zone.box),
  );
  if (blockedZone) {
    return blockedZone.problem;
  }
  return otherBoxes.some(otherBox => doBoxesOverlap(box, otherBox))
    ? 'overlapsPiece'
    : null;
};
