/** The Select tool. A tap selects, and a drag moves what is under it or else pans. */
import { getDistance, isSamePoint } from '../../geometry/point.js';
import { listElementsAt } from '../elements.js';
import { findNearest } from '../snapping/tolerances.js';
import { listCorners } from '../wallGeometry.js';
import { dragCorner, dragElement, isDraggable } from './dragElement.js';

/** The selected wall's handles are full targets. Any other corner needs a close hit, so that dragging a wall does not skew it. */
const findCornerAt = ({ level, selection, tolerances }, point) => {
  const findAmong = (walls, reach) =>
    findNearest(
      listCorners(walls),
      corner => getDistance(corner, point),
      reach,
    );
  const wall = level.wallsById.get(selection?.id);
  return (
    (wall && findAmong([wall], Math.min(tolerances.pick, wall.length / 3))) ??
    findAmong(level.walls, tolerances.align)
  );
};

/** A second tap on the same spot selects the next element there, such as the wall behind a window. */
const trackTap = (point, context) => {
  const { selection, tolerances } = context;
  const targets = listElementsAt(context, point);
  const isRepeated =
    selection?.point && isSamePoint(selection.point, point, tolerances.join);
  const selectedIndex = isRepeated
    ? targets.findIndex(({ id }) => id === selection.id)
    : -1;
  const target = targets[(selectedIndex + 1) % targets.length] ?? null;
  return { selection: target, overlay: { hovered: targets[0] } };
};

const trackDrag = (stroke, context) => {
  const corner = findCornerAt(context, stroke.origin);
  if (corner) {
    return dragCorner(corner, stroke, context);
  }
  const targets = listElementsAt(context, stroke.origin).filter(isDraggable);
  const target =
    targets.find(({ id }) => id === context.selection?.id) ?? targets[0];
  return target ? dragElement(target, stroke, context) : { isPan: true };
};

export const selectTool = {
  initialState: { phase: 'idle' },
  track: (state, stroke, context) =>
    stroke.isDrag
      ? trackDrag(stroke, context)
      : trackTap(stroke.point, context),
};
