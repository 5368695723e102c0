/**
 * The Wall tool. It is 'idle', or 'drawing' a chain of `wallIds` from `origin`.
 * The chain ends when a wall lands on another.
 */
import { WALL_LENGTH_RANGE } from '../../../constants/limits.js';
import {
  getWallDistance,
  getLevelPlan,
  MAX_JOIN_GAP,
} from '../../building/index.js';
import { getBounds } from '../../geometry/bounds.js';
import { add, getNormal, isSamePoint } from '../../geometry/point.js';
import {
  createAxis,
  getAxisPoint,
  intersectLines,
  intersectSegments,
} from '../../geometry/segment.js';
import { addWalls, isLongEnough } from '../edits/addWalls.js';
import { createRefusal, replaceLevel } from '../edits/document.js';
import { moveCorner } from '../edits/moveCorner.js';
import { measureAlongWall } from '../measures.js';
import { snapPoint } from '../snapping/snapPoint.js';
import { isParallel, listCorners } from '../wallGeometry.js';
import {
  classifyWalls,
  getEndInset,
  getStartInset,
  isDrawnByCentre,
  isInLineWith,
  isOnRoomOutline,
  moveOutClosedWalls,
} from './draftWalls.js';

const IDLE = { phase: 'idle', origin: null, wallIds: [] };

/** The chain is read from the level, so that Undo steps it back. */
const getChain = (state, level) =>
  state.wallIds.map(id => level.wallsById.get(id)).filter(Boolean);

const getAnchor = (state, level) =>
  getChain(state, level).at(-1)?.end ?? state.origin;

const snapWallEnd = (point, anchor, context) => {
  const { draftWalls, fixedWalls } = classifyWalls(context);
  const walls = [...draftWalls, ...fixedWalls];
  return snapPoint(point, {
    anchor,
    corners: listCorners(walls),
    segments: walls,
    tolerances: context.tolerances,
    getStartInset: axis => getStartInset(axis, context),
  });
};

const findWallRefusal = (axis, chain) => {
  if (!isLongEnough(axis)) {
    return createRefusal('wallTooShort', { limit: WALL_LENGTH_RANGE.min });
  }
  const doesCrossChain = chain.some(wall => {
    const point = intersectSegments(axis, wall);
    return (
      point && !isSamePoint(point, axis.start) && !isSamePoint(point, axis.end)
    );
  });
  return doesCrossChain ? createRefusal('selfCrossing') : null;
};

/** After a typed length, the next corner is an inside corner even if it is on another wall's line by chance. */
const isDraftAxis = (state, axis, context) => {
  const { level, settings } = context;
  const previousWall = getChain(state, level).at(-1);
  const isCornerTyped =
    state.isLengthTyped && previousWall && !isParallel(axis, previousWall);
  return (
    !isDrawnByCentre(level, axis) &&
    !isOnRoomOutline({ ...axis, ...settings.wall }, level.source.rooms) &&
    (isCornerTyped || !isInLineWith(axis, classifyWalls(context).fixedWalls))
  );
};

const drawWall = (state, axis, context, isLengthTyped = false) => {
  const { project, level, settings, draftWallIds } = context;
  const refusal = findWallRefusal(axis, getChain(state, level));
  if (refusal) {
    return { project: refusal };
  }
  const walledLevel = addWalls(
    level.source,
    axis.start,
    axis.end,
    settings.wall,
  );
  const newWalls = getLevelPlan(walledLevel).walls.filter(
    ({ id, material }) =>
      !level.wallsById.has(id) && material === settings.wall.material,
  );
  if (newWalls.length === 0) {
    return { project: createRefusal('wallExists') };
  }
  const newIds = newWalls.map(wall => wall.id);
  const newDraftIds = isDraftAxis(state, axis, context) ? newIds : [];
  const draftIds = classifyWalls(context).draftWalls.map(wall => wall.id);
  return {
    project: replaceLevel(
      project,
      moveOutClosedWalls(walledLevel, [...draftIds, ...newDraftIds]),
    ),
    draftWallIds: [...draftWallIds, ...newDraftIds],
    state: newWalls.at(-1).endJoin.isFree
      ? {
          phase: 'drawing',
          origin: state.origin ?? axis.start,
          wallIds: [...state.wallIds, ...newIds],
          isLengthTyped,
        }
      : IDLE,
  };
};

const trackWall = (state, start, point, context) => {
  const snap = snapWallEnd(point, start, context);
  const axis = createAxis(start, snap.point);
  const measure = measureAlongWall(
    { ...axis, thickness: context.settings.wall.thickness },
    getStartInset(axis, context),
    axis.length - getEndInset(axis, context),
    -1,
  );
  return {
    ...drawWall(state, axis, context),
    direction: axis.direction,
    overlay: {
      guides: snap.guides,
      markers: [start, snap.point],
      measures: [measure],
    },
  };
};

const trackPointer = (state, { origin, point, isDrag }, context) => {
  const anchor = getAnchor(state, context.level);
  const isOnAnchor =
    anchor && isSamePoint(origin, anchor, context.tolerances.join);
  if (isDrag) {
    return isOnAnchor
      ? trackWall(state, anchor, point, context)
      : trackWall(
          IDLE,
          snapWallEnd(origin, null, context).point,
          point,
          context,
        );
  }
  if (isOnAnchor) {
    return { state: IDLE, overlay: { markers: [anchor] } };
  }
  if (anchor) {
    return trackWall(state, anchor, point, context);
  }
  const snap = snapWallEnd(point, null, context);
  return {
    state: { ...IDLE, phase: 'drawing', origin: snap.point },
    overlay: { guides: snap.guides, markers: [snap.point] },
  };
};

/** Shows the length of each wall of the chain. The last one can still be corrected. */
const getOverlay = (state, context) => {
  const chain = getChain(state, context.level);
  const measures = chain.map(wall => {
    const inset = getStartInset(wall, context);
    const resize = (source, length) =>
      moveCorner(source, wall.end, getAxisPoint(wall, inset + length));
    return measureAlongWall(
      wall,
      inset,
      wall.length,
      -1,
      wall === chain.at(-1) ? resize : undefined,
    );
  });
  const anchor = getAnchor(state, context.level);
  return { markers: anchor ? [anchor] : [], measures };
};

/** Returns a right turn from the last wall, so that four typed lengths close a room. */
export const getNextWallDirection = (state, level) => {
  const lastWall = getChain(state, level).at(-1);
  return lastWall ? getNormal(lastWall.direction) : [1, 0];
};

/** Draws a wall of the clear `length` from the chain's end, or else from the end of the level's last wall. */
const submit = (state, { length, direction }, context) => {
  const { level } = context;
  const start = getAnchor(state, level) ??
    level.walls.at(-1)?.endJoin.point ?? [0, 0];
  const ray = createAxis(start, add(start, direction));
  const typedEnd = getAxisPoint(ray, getStartInset(ray, context) + length);
  const isTouching = (point, wall) =>
    getWallDistance(point, wall) <= wall.thickness / 2 + MAX_JOIN_GAP;
  const metWall = level.walls.find(
    wall =>
      !isParallel(ray, wall) &&
      isTouching(typedEnd, wall) &&
      !isTouching(start, wall),
  );
  const end = metWall ? intersectLines(ray, metWall) : typedEnd;
  return {
    ...drawWall(state, createAxis(start, end), context, true),
    focusBounds: getBounds([start, end]),
  };
};

export const wallTool = {
  initialState: IDLE,
  track: trackPointer,
  submit,
  getOverlay,
};
