/** Where a door, window or passage can go in a building wall, and how it is hung. */
import { maxBy } from '../../geometry/collections.js';
import { TOLERANCE } from '../../geometry/point.js';
import { getIntervalOverlap } from '../../geometry/segment.js';
import {
  createOpening,
  DEFAULT_OPENING_SIZES,
} from '../../project/entities.js';
import { roundMetres, subtractSpans } from '../wallGeometry.js';

const getClearSpan = wall => ({ from: wall.clearStart, to: wall.clearEnd });

const findNearestSpan = (spans, offset) =>
  maxBy(spans, ({ from, to }) => Math.min(offset - from, to - offset));

/** Returns the stretch of `wall` at `offset` that no other wall meets. */
export const findBay = (wall, offset) =>
  findNearestSpan(subtractSpans(getClearSpan(wall), wall.junctions), offset) ??
  getClearSpan(wall);

const listFreeSpans = (wall, span, { id, sillHeight, height }) => {
  const heights = { from: sillHeight, to: sillHeight + height };
  const blockingCuts = wall.cuts.filter(
    ({ openingId, bottom, top }) =>
      openingId !== id &&
      getIntervalOverlap(heights, { from: bottom, to: top }) > TOLERANCE,
  );
  return subtractSpans(span, [...wall.junctions, ...blockingCuts]);
};

/** Returns the free parts of `span`, by default the whole wall, that are wide enough for `opening`. */
export const listWideSpans = (wall, opening, span = getClearSpan(wall)) =>
  listFreeSpans(wall, span, opening).filter(
    ({ from, to }) => to - from >= opening.width - TOLERANCE,
  );

/** Returns the id of the room on one `side` of `wall` at `offset`, or null. */
export const findRoomIdBeside = (wall, offset, side) =>
  wall.faces.find(
    face => face.side === side && face.from <= offset && offset <= face.to,
  )?.roomId ?? null;

/** Returns the free part of the bay at `offset` that is wide enough for `opening`, or else the whole bay. */
export const findFreeSpan = (wall, opening, offset) => {
  const bay = findBay(wall, offset);
  return findNearestSpan(listWideSpans(wall, opening, bay), offset) ?? bay;
};

/** A door opens indoors, out of a corridor, and into the smaller room. */
const getSwingSide = (level, wall, offset) =>
  maxBy([1, -1], side => {
    const room = level.roomsById.get(findRoomIdBeside(wall, offset, side));
    if (!room || room.isOutdoor) {
      return -1;
    }
    return room.type === 'corridor' ? 0 : 1 / room.area;
  });

/** Returns a document opening of `fields` at `offset`, hinged beside the nearer corner. */
export const createHungOpening = (level, wall, fields, offset) => {
  const centerOffset = offset + fields.width / 2;
  const bay = findBay(wall, centerOffset);
  return createOpening({
    ...fields,
    wallId: wall.id,
    offset: roundMetres(offset),
    hinge: centerOffset <= (bay.from + bay.to) / 2 ? 'start' : 'end',
    swingSide: getSwingSide(level, wall, centerOffset),
  });
};

/** Returns a document opening of `fields` in the middle of the wall's widest free span. */
export const createCenteredOpening = (level, wall, fields) => {
  const { from, to } =
    maxBy(
      listFreeSpans(wall, getClearSpan(wall), fields),
      span => span.to - span.from,
    ) ?? getClearSpan(wall);
  return createHungOpening(level, wall, fields, (from + to - fields.width) / 2);
};

/** Returns the fields that give `opening` a new `type`. It keeps its width, and a doorway keeps its height. */
export const getOpeningTypeFields = (opening, type) => {
  const { height, sillHeight } = DEFAULT_OPENING_SIZES[type];
  return (opening.type === 'window') === (type === 'window')
    ? { type }
    : { type, height, sillHeight };
};
