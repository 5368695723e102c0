/** The contents of a level that is made from another. */
import { createId } from '../../../utils/createId.js';
import { getLevelPlan } from '../../building/index.js';
import { getAxisOffset, getAxisPoint } from '../../geometry/segment.js';
import { listJoins, toWallEnds } from '../wallGeometry.js';
import { getOpeningTypeFields } from './openings.js';

// A shorter break in a facade is where another wall meets it.
const MAX_FACADE_BREAK = 0.3;
const MIN_FACADE_LENGTH = 0.1;

const copyItem = item => ({ ...item, id: createId() });

/** Returns the stretches of a building `wall`, from junction to junction, that have the outdoors on one side only. */
const findFacadeSpans = wall => {
  const stops = [
    ...listJoins(wall).map(({ point }) => getAxisOffset(wall, point)),
    ...wall.junctions.map(junction => junction.offset),
  ].sort((a, b) => a - b);
  const isFacadeAt = offset =>
    wall.faces.filter(
      ({ isOutdoor, from, to }) => isOutdoor && from <= offset && offset < to,
    ).length === 1;
  const spans = [];
  stops.slice(1).forEach((to, index) => {
    const from = stops[index];
    if (!isFacadeAt((from + to) / 2)) {
      return;
    }
    if (from - spans.at(-1)?.to < MAX_FACADE_BREAK) {
      spans.at(-1).to = to;
    } else {
      spans.push({ from, to });
    }
  });
  return spans.filter(({ from, to }) => to - from >= MIN_FACADE_LENGTH);
};

const isOuterFreeStandingWall = wall =>
  wall.isFreeStanding && wall.faces.some(face => face.roomId === null);

/** A full-height wall that bounds no yard may be part of an unfinished room. */
const isBoundaryWall = (wall, floorHeight) =>
  wall.isFreeStanding &&
  (wall.height < floorHeight || wall.faces.some(face => face.roomId !== null));

/** Returns the document rooms of `level`, without the yards that a boundary wall encloses. */
const listHouseRooms = level => {
  const { roomsById, wallsById } = getLevelPlan(level);
  const isInsideHouse = ({ edges }) =>
    edges.every(
      ({ wallId }) => !isOuterFreeStandingWall(wallsById.get(wallId)),
    );
  return level.rooms.filter(
    ({ id }) => roomsById.has(id) && isInsideHouse(roomsById.get(id)),
  );
};

/** Verandas and yards stay behind. Inner courtyards are carried up, so that the new level does not roof them. */
export const copyOuterWalls = level => {
  const { wallsById } = getLevelPlan(level);
  const copyFacades = documentWall => {
    const wall = wallsById.get(documentWall.id);
    return findFacadeSpans(wall).map(({ from, to }) => ({
      ...copyItem(documentWall),
      ...toWallEnds(getAxisPoint(wall, from), getAxisPoint(wall, to)),
    }));
  };
  return {
    walls: level.walls.flatMap(copyFacades),
    rooms: listHouseRooms(level)
      .filter(room => room.isCourtyard)
      .map(copyItem),
  };
};

/**
 * Returns the level `fields` of a copy with no stairs or boundary walls, and the `furniture`
 * and `finishes` of its rooms. A doorway that would open onto the drop becomes a window.
 */
export const copyWholeLevel = (project, level) => {
  const plan = getLevelPlan(level);
  const rooms = listHouseRooms(level);
  const walls = level.walls.filter(
    ({ id }) =>
      plan.rooms.length === 0 ||
      !isBoundaryWall(plan.wallsById.get(id), level.floorHeight),
  );
  const newIds = new Map(
    [...walls, ...rooms].map(({ id }) => [id, createId()]),
  );
  const assignNewId = item => ({ ...item, id: newIds.get(item.id) });
  const copyChildren = (items, parentField) =>
    items
      .filter(item => newIds.has(item[parentField]))
      .map(item => ({
        ...copyItem(item),
        [parentField]: newIds.get(item[parentField]),
      }));
  const isOpenAir = roomId => !roomId || plan.roomsById.get(roomId).isCourtyard;
  const outsideIds = plan.openings
    .filter(({ frontRoomId, backRoomId }) =>
      [frontRoomId, backRoomId].some(isOpenAir),
    )
    .map(opening => opening.id);
  const openings = level.openings.map(opening =>
    outsideIds.includes(opening.id)
      ? { ...opening, ...getOpeningTypeFields(opening, 'window') }
      : opening,
  );
  return {
    fields: {
      walls: walls.map(assignNewId),
      rooms: rooms.map(assignNewId),
      openings: copyChildren(openings, 'wallId'),
    },
    furniture: copyChildren(project.furniture, 'roomId'),
    finishes: copyChildren(project.finishes, 'targetId'),
  };
};
