/** Edits of one wall. Each takes a document level, and returns a level or a Refusal. */
import { createId } from '../../../utils/createId.js';
import { getLevelPlan } from '../../building/index.js';
import { maxBy } from '../../geometry/collections.js';
import { add, dot, scale, TOLERANCE } from '../../geometry/point.js';
import { getAxisOffset, getAxisPoint } from '../../geometry/segment.js';
import {
  getHalfThickness,
  isParallel,
  listJoins,
  roundMetres,
  toWallEnds,
} from '../wallGeometry.js';
import { checkRoomsKept } from './checkEdit.js';
import { addItems, chainEdits, createRefusal, updateItem } from './document.js';
import { moveCorner } from './moveCorner.js';
import { offsetWalls } from './offsetWalls.js';
import { pushOpenings } from './pushOpenings.js';

const getWall = (level, wallId) => getLevelPlan(level).wallsById.get(wallId);

const translateWalls = (level, walls, vector) =>
  checkRoomsKept(
    level,
    offsetWalls(
      level,
      new Map(
        walls.map(({ id, normal }) => [id, roundMetres(dot(vector, normal))]),
      ),
    ),
  );

/** Moves building `walls` by the part of `vector` that is across each. They push aside the openings in their way. */
export const moveWalls = (level, walls, vector) =>
  chainEdits(translateWalls(level, walls, vector), movedLevel =>
    pushOpenings(level, movedLevel, Math.hypot(...vector)),
  );

/** Sets the clear length by moving a free end, or else the right or lower end with the wall across it. */
export const setWallLength = (level, wallId, length) => {
  const wall = getWall(level, wallId);
  const getOutwardDirection = join =>
    scale(wall.direction, join === wall.endJoin ? 1 : -1);
  const join =
    listJoins(wall).findLast(({ isFree }) => isFree) ??
    maxBy(listJoins(wall), ({ point }) => point[0] + point[1]);
  const vector = scale(getOutwardDirection(join), length - wall.clearLength);
  const crossWalls = join.wallIds
    .map(id => getWall(level, id))
    .filter(other => !isParallel(wall, other));
  return crossWalls.length > 0
    ? translateWalls(level, crossWalls, vector)
    : moveCorner(level, join.point, add(join.point, vector));
};

/** An outer wall keeps its inside face where it is; a partition stays centred. */
const setWallFields = (level, wallId, fields) => {
  const wall = level.walls.find(({ id }) => id === wallId);
  const growth =
    getHalfThickness({ ...wall, ...fields }) - getHalfThickness(wall);
  const distance = growth * getWall(level, wallId).outerSide;
  return updateItem(
    offsetWalls(level, new Map([[wallId, distance]])),
    'walls',
    wallId,
    fields,
  );
};

const setWallEnd = (level, join, [x, y]) =>
  x === undefined && y === undefined
    ? level
    : moveCorner(level, join.point, [x ?? join.point[0], y ?? join.point[1]]);

/** `changes` holds any of a wall's fields, and its clear `length`. */
export const updateWall = (level, wallId, changes) => {
  const { x1, y1, x2, y2, length, ...fields } = changes;
  // A step can merge the wall into another, which leaves the later steps nothing to change.
  const createStep = edit => current => {
    const wall = getWall(current, wallId);
    return wall ? edit(current, wall) : current;
  };
  return chainEdits(
    setWallFields(level, wallId, fields),
    createStep((current, wall) =>
      setWallEnd(current, wall.startJoin, [x1, y1]),
    ),
    createStep((current, wall) => setWallEnd(current, wall.endJoin, [x2, y2])),
    createStep(current =>
      length === undefined ? current : setWallLength(current, wallId, length),
    ),
  );
};

/** Cuts a wall in two at `offset` along its centre line. The first piece keeps its id. */
export const splitWall = (level, wallId, offset) => {
  const wall = getWall(level, wallId);
  if (offset <= wall.clearStart || offset >= wall.clearEnd) {
    return createRefusal('splitOutsideWall', { wallLength: wall.clearLength });
  }
  const isBeyondCut = opening =>
    opening.wallId === wallId &&
    opening.offset + opening.width > offset + TOLERANCE;
  if (
    level.openings.some(
      opening => isBeyondCut(opening) && opening.offset < offset - TOLERANCE,
    )
  ) {
    return createRefusal('splitInOpening');
  }
  const point = getAxisPoint(wall, offset);
  const secondPiece = {
    ...level.walls.find(({ id }) => id === wallId),
    ...toWallEnds(point, wall.end),
    id: createId(),
  };
  const shortenedLevel = updateItem(
    level,
    'walls',
    wallId,
    toWallEnds(wall.start, point),
  );
  return {
    ...addItems(shortenedLevel, 'walls', [secondPiece]),
    openings: level.openings.map(opening =>
      isBeyondCut(opening)
        ? {
            ...opening,
            wallId: secondPiece.id,
            offset: roundMetres(opening.offset - offset),
          }
        : opening,
    ),
  };
};

/** Proposes where to split a building `wall` that was picked at `point`: at the nearest wall that meets it, or else halfway. */
export const suggestSplitOffset = (wall, point = wall.start) => {
  const { clearStart, clearEnd, junctions } = wall;
  const junction = maxBy(
    junctions.filter(({ offset }) => offset > clearStart && offset < clearEnd),
    ({ offset }) => -Math.abs(offset - getAxisOffset(wall, point)),
  );
  return junction?.offset ?? (clearStart + clearEnd) / 2;
};
