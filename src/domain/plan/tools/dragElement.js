/** What dragging each kind of element does. Every step starts from the document as it was before the stroke. */
import { maxBy } from '../../geometry/collections.js';
import {
  add,
  addScaled,
  dot,
  getDistance,
  scale,
  subtract,
  TOLERANCE,
} from '../../geometry/point.js';
import { getLateralOffset } from '../../geometry/segment.js';
import { replaceLevel, updateItem } from '../edits/document.js';
import { listCornerWalls, moveCorner } from '../edits/moveCorner.js';
import { findElement, moveElement } from '../elements.js';
import { measureElement } from '../measures.js';
import { snapOpeningOffset } from '../snapping/snapOpening.js';
import { snapPoint } from '../snapping/snapPoint.js';
import { snapStairPosition } from '../snapping/snapStair.js';
import { findNearest, roundToStep } from '../snapping/tolerances.js';
import { getSine, listCorners } from '../wallGeometry.js';

const listSnapWalls = ({ level, levelBelow }) => [
  ...level.walls,
  ...(levelBelow?.walls ?? []),
];

/** Snaps in line with a parallel wall, or else so that the room beside the wall gets a round size. */
const dragWall = (wall, vector, context, selection) => {
  const { level, tolerances } = context;
  const freeDistance = dot(vector, wall.normal);
  const alignedWall = findNearest(
    listSnapWalls(context).filter(
      other => other !== wall && getSine(wall, other) < TOLERANCE,
    ),
    other => Math.abs(getLateralOffset(wall, other.start) - freeDistance),
    tolerances.align,
  );
  const [, clearance] = measureElement(level, selection, wall);
  const clearanceOffset = clearance
    ? dot(subtract(clearance.end, clearance.start), wall.normal)
    : 0;
  const distance = alignedWall
    ? getLateralOffset(wall, alignedWall.start)
    : clearanceOffset +
      roundToStep(freeDistance - clearanceOffset, tolerances.step);
  const isBackAtStart = Math.abs(freeDistance) < tolerances.step / 2;
  return {
    project: moveElement(
      context,
      selection,
      scale(wall.normal, isBackAtStart ? 0 : distance),
    ),
    guides: alignedWall
      ? [[alignedWall.start, addScaled(wall.start, wall.normal, distance)]]
      : [],
  };
};

const editItem = ({ project, level }, listName, id, changes) => ({
  project: replaceLevel(
    project,
    updateItem(level.source, listName, id, changes),
  ),
});

const dragOpening = (opening, vector, context) => {
  const wall = context.level.wallsById.get(opening.wallId);
  const centerOffset =
    opening.offset + opening.width / 2 + dot(vector, wall.direction);
  return editItem(context, 'openings', opening.id, {
    offset: snapOpeningOffset(wall, opening, centerOffset, context.tolerances),
  });
};

const dragStair = (stair, vector, context) =>
  editItem(
    context,
    'stairs',
    stair.id,
    snapStairPosition(stair, add(stair.center, vector), context),
  );

const dragFurniture = (piece, vector, context, selection) => ({
  project: moveElement(context, selection, vector),
});

const DRAGGERS = {
  wall: dragWall,
  opening: dragOpening,
  stair: dragStair,
  furniture: dragFurniture,
};

export const isDraggable = selection => selection.type in DRAGGERS;

/** A drag opens no panel, but one that is open follows it. */
const getSelectionAfterDrag = (selection, context) =>
  context.selection ? selection : null;

export const dragElement = (selection, { origin, point }, context) => {
  const { project, guides } = DRAGGERS[selection.type](
    findElement(context, selection),
    subtract(point, origin),
    context,
    selection,
  );
  return {
    project,
    selection: getSelectionAfterDrag(selection, context),
    overlay: {
      highlight: selection,
      guides,
      hasOnlyClearances: selection.type === 'wall',
    },
  };
};

export const dragCorner = (corner, { origin, point }, context) => {
  const { project, level, tolerances } = context;
  const cornerWalls = listCornerWalls(level.walls, corner);
  const wall =
    cornerWalls.find(({ id }) => id === context.selection?.id) ??
    cornerWalls[0];
  const getFarEnd = other =>
    maxBy(listCorners([other]), end => getDistance(end, corner));
  const otherWalls = listSnapWalls(context).filter(
    other => !cornerWalls.includes(other),
  );
  const snap = snapPoint(add(corner, subtract(point, origin)), {
    anchor: getFarEnd(wall),
    corners: [...listCorners(otherWalls), ...cornerWalls.map(getFarEnd)],
    segments: otherWalls,
    tolerances,
  });
  const selection = { type: 'wall', id: wall.id };
  return {
    project: replaceLevel(
      project,
      moveCorner(level.source, corner, snap.point),
    ),
    selection: getSelectionAfterDrag(selection, context),
    overlay: { highlight: selection, guides: snap.guides },
  };
};
