/** Screen distances of picking and snapping, converted to metres at the current zoom. */
import { METRES_PER_INCH } from '../../../utils/units.js';
import { roundMetres } from '../wallGeometry.js';

// `pick` is the radius of a target. `join` attracts to a wall or a corner, and `align` to a guide.
const TOUCH_PIXELS = { pick: 22, join: 16, align: 7, step: 3 };
const MOUSE_PIXELS = { pick: 22, join: 10, align: 6, step: 1 };

const STEPS_BY_UNIT_SYSTEM = {
  metric: [0.01, 0.05, 0.1],
  imperial: [0.5, 1, 3].map(inches => inches * METRES_PER_INCH),
};

/** `step` is the finest of 1, 5 and 10 cm that the pointer can still aim at. */
export const getTolerances = ({ metresPerPixel, isTouch }, unitSystem) => {
  const pixels = isTouch ? TOUCH_PIXELS : MOUSE_PIXELS;
  const steps = STEPS_BY_UNIT_SYSTEM[unitSystem];
  return {
    pick: pixels.pick * metresPerPixel,
    join: pixels.join * metresPerPixel,
    align: pixels.align * metresPerPixel,
    step:
      steps.find(step => step >= pixels.step * metresPerPixel) ?? steps.at(-1),
  };
};

export const roundToStep = (value, step) =>
  roundMetres(Math.round(value / step) * step);

/** Returns the item with the least distance, if that is at most `maxDistance`. */
export const findNearest = (items, getDistance, maxDistance) => {
  let nearestItem;
  let nearestDistance = Infinity;
  items.forEach(item => {
    const distance = getDistance(item);
    if (distance <= maxDistance && distance < nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  });
  return nearestItem;
};
