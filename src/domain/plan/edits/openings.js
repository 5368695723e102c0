/** Where a door, window or passage can go in a building wall, and how it is hung. */
import { getLevelPlan } from '../../building/index.js';
import { maxBy } from '../../geometry/collections.js';
import { TOLERANCE } from '../../geometry/point.js';
import { clamp, getIntervalOverlap } from '../../geometry/segment.js';
import {
  createOpening,
  DEFAULT_OPENING_SIZES,
} from '../../project/entities.js';
import { roundMetres, subtractSpans } from '../wallGeometry.js';
import { updateItem } from './document.js';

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

/** A centred opening stays centred as its width changes. Any other moves only as far as it must to fit. */
const getResizedOffset = (wall, opening, width) => {
  const centerOffset = opening.offset + opening.width / 2;
  const bay = findBay(wall, centerOffset);
  const span = findFreeSpan(wall, opening, centerOffset);
  const isCentered =
    Math.abs(centerOffset - (bay.from + bay.to) / 2) <= TOLERANCE;
  const offset = isCentered ? centerOffset - width / 2 : opening.offset;
  return width <= span.to - span.from + TOLERANCE
    ? clamp(offset, span.from, span.to - width)
    : offset;
};

/** Returns the distance to `opening` from the face of the last wall that meets its building `wall` before it. */
export const getClearOffset = (wall, { offset, width }) =>
  roundMetres(offset - findBay(wall, offset + width / 2).from);

/** `changes` holds any of an opening's fields, and its `clearOffset`. */
export const updateOpening = (level, openingId, { clearOffset, ...fields }) => {
  const opening = level.openings.find(({ id }) => id === openingId);
  const wall = getLevelPlan(level).wallsById.get(opening.wallId);
  let { offset } = opening;
  if (clearOffset !== undefined) {
    offset += clearOffset - getClearOffset(wall, opening);
  } else if (fields.width !== undefined) {
    offset = getResizedOffset(wall, opening, fields.width);
  }
  return updateItem(level, 'openings', openingId, {
    ...fields,
    offset: roundMetres(offset),
  });
};
