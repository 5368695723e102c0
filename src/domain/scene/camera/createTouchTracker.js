import { getDistance, getMidpoint, subtract } from '../../geometry/point.js';

const MIN_PINCH_DISTANCE = 10;

/**
 * Turns `{ id, point }` touches into camera moves: one finger drags, two pinch
 * and pan. Working from absolute positions loses nothing to a gesture's activation threshold.
 */
export const createTouchTracker = camera => {
  const pointsById = new Map();
  const listPoints = () => Array.from(pointsById.values());
  const press = touches =>
    touches.forEach(({ id, point }) => pointsById.set(id, point));

  return {
    press,
    move: touches => {
      const before = listPoints();
      press(touches.filter(({ id }) => pointsById.has(id)));
      const after = listPoints();
      if (after.length === 1) {
        camera.drag(subtract(after[0], before[0]));
      } else if (after.length > 1) {
        const getSpread = ([a, b]) =>
          Math.max(getDistance(a, b), MIN_PINCH_DISTANCE);
        camera.zoom(getSpread(after) / getSpread(before));
        camera.pan(
          subtract(
            getMidpoint(after[0], after[1]),
            getMidpoint(before[0], before[1]),
          ),
        );
      }
    },
    release: touches => touches.forEach(({ id }) => pointsById.delete(id)),
    clear: () => pointsById.clear(),
  };
};
