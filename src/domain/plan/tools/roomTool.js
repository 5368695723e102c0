/**
 * The Room tool. It is 'idle'; 'sizing' once a first corner is tapped at
 * `origin`; or 'placing' a room whose `sizes` were typed.
 */
import { isRefusal } from '../../../utils/refusal.js';
import { findRoomAt, getLevelPlan } from '../../building/index.js';
import { maxBy } from '../../geometry/collections.js';
import { getMidpoint, isSamePoint } from '../../geometry/point.js';
import { replaceLevel, updateItem } from '../edits/document.js';
import { addRoom } from '../edits/rooms.js';
import { listElementsAt } from '../elements.js';
import { measureRectangle } from '../measures.js';
import {
  findLocalXAxis,
  snapDraggedRectangle,
  snapPlacedRectangle,
} from '../snapping/snapRectangle.js';
import { getHalfThickness } from '../wallGeometry.js';

const IDLE = { phase: 'idle' };

// A typed room is nearly always meant to touch the house, so it is drawn to it from far away.
const PLACING_REACH_FRACTION = 0.4;

const getSnapOptions = (context, point, reach) => ({
  walls: context.level.walls,
  wallsBelow: context.levelBelow?.walls,
  xAxis: findLocalXAxis(context.level.walls, point, reach),
  halfThickness: getHalfThickness(context.settings.wall),
  tolerances: context.tolerances,
});

const getOutdoorNameKey = level => (level.index === 0 ? 'veranda' : 'balcony');

const buildRoom = ({ corners, guides }, { project, level, settings }) => {
  const overlay = {
    guides,
    outline: corners,
    measures: measureRectangle(corners),
  };
  const editedLevel = addRoom(level.source, corners, settings.wall);
  if (isRefusal(editedLevel)) {
    return { project: editedLevel, overlay };
  }
  const room = findRoomAt(
    getLevelPlan(editedLevel),
    getMidpoint(corners[0], corners[2]),
  );
  const isNewOutdoorRoom = room?.isOutdoor && !level.roomsById.has(room.id);
  const namedLevel = isNewOutdoorRoom
    ? updateItem(editedLevel, 'rooms', room.id, {
        nameKey: getOutdoorNameKey(level),
      })
    : editedLevel;
  return {
    project: replaceLevel(project, namedLevel),
    state: IDLE,
    selection: room && { type: 'room', id: room.id },
    overlay,
  };
};

const sizeRoom = (origin, point, context) =>
  buildRoom(
    snapDraggedRectangle(
      origin,
      point,
      getSnapOptions(context, origin, context.tolerances.pick),
    ),
    context,
  );

const placeRoom = (sizes, point, context) =>
  buildRoom(
    snapPlacedRectangle(point, sizes, {
      ...getSnapOptions(context, point, Math.max(...sizes)),
      reachFraction: PLACING_REACH_FRACTION,
    }),
    context,
  );

const trackIdleTap = (point, context) => {
  const [target] = listElementsAt(context, point);
  if (target?.type === 'room') {
    return { selection: target };
  }
  return context.selection
    ? { selection: null }
    : { state: { phase: 'sizing', origin: point } };
};

const trackPointer = (state, { origin, point, isDrag }, context) => {
  if (state.phase === 'placing') {
    return placeRoom(state.sizes, point, context);
  }
  if (isDrag) {
    return sizeRoom(origin, point, context);
  }
  if (state.phase === 'idle') {
    return trackIdleTap(point, context);
  }
  return isSamePoint(point, state.origin, context.tolerances.join)
    ? { state: IDLE }
    : sizeRoom(state.origin, point, context);
};

/** Adds a room of `sizes` with no pointer: at the origin, or to the right of the rightmost room. */
const submit = (state, { sizes }, context) => {
  const { level } = context;
  const bounds = maxBy(level.rooms, room => room.bounds.maxX)?.bounds ??
    level.bounds ?? { maxX: 0, minY: 0 };
  const center = [bounds.maxX + sizes[0] / 2, bounds.minY + sizes[1] / 2];
  return placeRoom(sizes, center, context);
};

/** Returns the tool's state for the typed `[width, depth]`, or for null while either is missing. */
export const getTypedRoomState = sizes =>
  sizes ? { phase: 'placing', sizes } : IDLE;

export const roomTool = {
  initialState: IDLE,
  track: trackPointer,
  submit,
  getOverlay: ({ origin }) => ({ markers: origin ? [origin] : [] }),
};
