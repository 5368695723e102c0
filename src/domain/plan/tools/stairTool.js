/** The Stair tool. Each stroke adds one flight, so it is always 'idle'. */
import { findRoomAt } from '../../building/index.js';
import { getAngleDeg } from '../../drawing/shapes.js';
import { maxBy } from '../../geometry/collections.js';
import { addScaled, dot, rotatePoint, subtract } from '../../geometry/point.js';
import { isPointInPolygon } from '../../geometry/polygon.js';
import { createStair } from '../../project/entities.js';
import { addItems, replaceLevel } from '../edits/document.js';
import { getFlightSize } from '../edits/stairs.js';
import { snapStairPosition } from '../snapping/snapStair.js';
import { roundToStep } from '../snapping/tolerances.js';
import { dragElement } from './dragElement.js';

const ROTATION_STEP_DEG = 0.0001;

/** A flight is square to its room: along the drag, or for a tap along the room's longer side. */
const getClimbDirection = (level, { origin, point, isDrag }) => {
  const room = findRoomAt(level, origin);
  const xAxis = room?.widthDirection ?? [1, 0];
  if (!isDrag) {
    return room?.width > room?.depth ? xAxis : rotatePoint(xAxis, -90);
  }
  return maxBy(
    [0, 90, 180, 270].map(angle => rotatePoint(xAxis, angle)),
    direction => dot(direction, subtract(point, origin)),
  );
};

const addStair = (stroke, context) => {
  const { project, level } = context;
  const direction = getClimbDirection(level, stroke);
  const flight = createStair({
    ...getFlightSize(level.floorHeight),
    rotation:
      roundToStep(getAngleDeg(direction) + 450, ROTATION_STEP_DEG) % 360,
    toLevelId: project.levels[level.index + 1]?.id ?? null,
  });
  const center = stroke.isDrag
    ? addScaled(stroke.origin, direction, flight.length / 2)
    : stroke.point;
  const stair = { ...flight, ...snapStairPosition(flight, center, context) };
  const selection = { type: 'stair', id: stair.id };
  return {
    project: replaceLevel(project, addItems(level.source, 'stairs', [stair])),
    selection,
    overlay: { highlight: selection },
  };
};

const trackPointer = (state, stroke, context) => {
  const existingStair = context.level.stairs.find(({ outline }) =>
    isPointInPolygon(stroke.origin, outline),
  );
  if (existingStair) {
    const selection = { type: 'stair', id: existingStair.id };
    return stroke.isDrag
      ? dragElement(selection, stroke, context)
      : { selection };
  }
  return context.selection && !stroke.isDrag
    ? { selection: null }
    : addStair(stroke, context);
};

export const stairTool = {
  initialState: { phase: 'idle' },
  track: trackPointer,
};
