/** Automatic placement in one room. */
import { createId } from '../../utils/createId.js';
import { sumBy } from '../geometry/collections.js';
import { getDistance, toRadians } from '../geometry/point.js';
import { createAxis } from '../geometry/segment.js';
import {
  doBoxesOverlap,
  getAxisBox,
  getBoxPoint,
  getFrontBox,
  getPieceBox,
  growBox,
} from './boxes.js';
import { getWallRuns, listCandidates } from './candidates.js';
import { FURNITURE_MODELS } from './catalog.js';
import { findPieceProblem, getRoomZones } from './constraints.js';
import { createPose, isUserEdited, isVisiblePiece } from './pieces.js';
import { PREFERENCES } from './preferences.js';
import { getRecipe } from './recipes.js';

const ROUTE_WIDTH = 0.6;
const MAX_ROUTED_DOOR_COUNT = 5;
const STABILITY_WEIGHT = 2;
const MAX_RETRY_COUNT = 3;

/** Returns everything that the furniture of a building `room` depends on. */
export const getRoomSite = (building, level, room) => ({
  room,
  recipe: getRecipe(level, room),
  zones: getRoomZones(building, level, room),
  wallRuns: getWallRuns(room),
});

/** Returns the straight walking routes between doors. */
const getRouteBoxes = doorBoxes =>
  doorBoxes.slice(0, MAX_ROUTED_DOOR_COUNT).flatMap((door, index) =>
    doorBoxes.slice(0, index).map(otherDoor => {
      const axis = createAxis(door.center, otherDoor.center);
      return getAxisBox(axis, axis.length, -ROUTE_WIDTH / 2, ROUTE_WIDTH / 2);
    }),
  );

const createLayout = site => {
  const getZoneBoxes = problem =>
    site.zones.filter(zone => zone.problem === problem).map(({ box }) => box);
  const doorBoxes = getZoneBoxes('blocksDoor');
  return {
    ...site,
    doorBoxes,
    windowBoxes: getZoneBoxes('blocksWindow'),
    boundaryBoxes: getZoneBoxes('outsideRoom'),
    routeBoxes: getRouteBoxes(doorBoxes),
    pieces: [],
    pieceBoxes: [],
    accessBoxes: [],
  };
};

const getAccessBoxes = piece => {
  const { access } = FURNITURE_MODELS[piece.model];
  return access > 0 ? [getFrontBox(getPieceBox(piece), access)] : [];
};

const addPiece = (layout, piece) => {
  layout.pieces.push(piece);
  layout.pieceBoxes.push(getPieceBox(piece));
  layout.accessBoxes.push(...getAccessBoxes(piece));
};

const isClearOf = (box, otherBoxes) =>
  !otherBoxes.some(otherBox => doBoxesOverlap(box, otherBox));

const isFreeFloor = (box, layout) =>
  isClearOf(box, layout.boundaryBoxes) && isClearOf(box, layout.pieceBoxes);

const canPlacePiece = (piece, layout) =>
  !findPieceProblem(piece, layout, layout.pieceBoxes) &&
  isClearOf(getPieceBox(piece), layout.accessBoxes) &&
  getAccessBoxes(piece).every(box => isFreeFloor(box, layout));

const placePart = ({ model, slot, x, y, rotation }, candidate) => ({
  model,
  slot,
  ...createPose(
    getBoxPoint(candidate.box, [x, y]),
    candidate.rotation + rotation,
  ),
});

/** Favours the wall and position that `part` had, so that a small plan edit does not rearrange the room. */
const getStability = (part, candidate, previousPiece) => {
  if (!previousPiece) {
    return 0;
  }
  const { x, y, rotation } = placePart(part, candidate);
  const alignment = Math.cos(toRadians(rotation - previousPiece.rotation));
  const distance = getDistance([x, y], [previousPiece.x, previousPiece.y]);
  return (STABILITY_WEIGHT * Math.max(0, alignment)) / (1 + distance / 4);
};

const placeGroup = (step, group, layout, { editedSlots, previousBySlot }) => {
  const parts = group.parts
    .map((part, index) => ({ ...part, slot: `${step.key}.${index}` }))
    .filter(part => !editedSlots.has(part.slot));
  if (parts.length === 0) {
    return [];
  }
  // The user's own pieces of a group would always be within its margin.
  const hasMargin = ({ box }) =>
    parts.length < group.parts.length ||
    isFreeFloor(
      growBox(box, group.margin, group.isFreeStanding ? group.margin : 0),
      layout,
    );
  const best = listCandidates(group, layout)
    .map(candidate => ({
      candidate,
      score: sumBy(
        step.weights,
        ([name, weight]) => weight * PREFERENCES[name](candidate, layout),
      ),
      stability: getStability(
        parts[0],
        candidate,
        previousBySlot.get(parts[0].slot),
      ),
    }))
    .filter(({ score }) => score >= step.minScore)
    .sort((a, b) => b.score + b.stability - a.score - a.stability)
    .find(
      ({ candidate }) =>
        hasMargin(candidate) &&
        parts.every(part => canPlacePiece(placePart(part, candidate), layout)),
    );
  return best ? parts.map(part => placePart(part, best.candidate)) : null;
};

const placeStep = (step, layout, history) => {
  for (const group of step.groups) {
    const pieces =
      layout.room.area >= group.minRoomArea &&
      placeGroup(step, group, layout, history);
    if (pieces) {
      return pieces;
    }
  }
  return null;
};

/** A piece brought from another room has no slot, and belongs to any recipe. */
const belongsToRecipe = ({ slot }, recipe) =>
  !slot || recipe.some(({ key }) => String(slot).startsWith(`${key}.`));

/** If an essential step finds no space, tries again with that step first, and keeps the better result. */
const placeSteps = (site, steps, history, retryCount = MAX_RETRY_COUNT) => {
  const layout = createLayout(site);
  history.keptPieces.forEach(piece => addPiece(layout, piece));
  const failedSteps = [];
  steps.forEach(step => {
    const pieces = placeStep(step, layout, history);
    pieces?.forEach(piece => addPiece(layout, piece));
    if (!pieces && step.isEssential) {
      failedSteps.push(step);
    }
  });
  const result = {
    pieces: layout.pieces.slice(history.keptPieces.length),
    failureCount: failedSteps.length,
  };
  if (failedSteps.length === 0 || retryCount === 0) {
    return result;
  }
  const retry = placeSteps(
    site,
    [...new Set([failedSteps[0], ...steps])],
    history,
    retryCount - 1,
  );
  return retry.failureCount < result.failureCount ? retry : result;
};

/**
 * Returns the furniture of `site`. Of `previousPieces`, the removed stay
 * removed, the user's stay while they keep the rules, and the rest are placed again.
 */
export const furnishRoom = (site, previousPieces = []) => {
  const editedPieces = previousPieces.filter(
    piece => isUserEdited(piece) && belongsToRecipe(piece, site.recipe),
  );
  const removedPieces = editedPieces.filter(piece => !isVisiblePiece(piece));
  const keptPieces = editedPieces
    .filter(isVisiblePiece)
    .reduce(
      (kept, piece) =>
        findPieceProblem(piece, site, kept.map(getPieceBox))
          ? kept
          : [...kept, piece],
      [],
    );
  const previousBySlot = new Map(
    previousPieces.map(piece => [piece.slot, piece]),
  );
  const editedSlots = new Set(
    [...keptPieces, ...removedPieces].map(piece => piece.slot),
  );
  const { pieces } = placeSteps(site, site.recipe, {
    keptPieces,
    editedSlots,
    previousBySlot,
  });
  return [
    ...keptPieces,
    ...pieces.map(piece => ({
      id: previousBySlot.get(piece.slot)?.id ?? createId(),
      roomId: site.room.id,
      ...piece,
      placement: 'auto',
    })),
    ...removedPieces,
  ];
};
