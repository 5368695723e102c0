import { getAxisPoint } from '../geometry/segment.js';
import { createArea, createCircle, createLine } from './shapes.js';

const ARROW_HEAD_FRACTION = 0.16;

/** Draws the treads, and an arrow from the foot to the top. */
export const drawStair = stair => {
  const { width, length, going, steps } = stair;
  const headSize = Math.min(width, length) * ARROW_HEAD_FRACTION;
  const foot = getAxisPoint(stair, going / 2);
  const tipOffset = length - going / 2;
  return [
    createArea('stair', stair.outline),
    ...Array.from({ length: steps - 1 }, (_, index) =>
      createLine('stairTread', [
        getAxisPoint(stair, (index + 1) * going, -width / 2),
        getAxisPoint(stair, (index + 1) * going, width / 2),
      ]),
    ),
    createLine('stairArrow', [foot, getAxisPoint(stair, tipOffset - headSize)]),
    createCircle('stairArrowHead', foot, headSize / 2),
    createArea('stairArrowHead', [
      getAxisPoint(stair, tipOffset - 2 * headSize, -headSize),
      getAxisPoint(stair, tipOffset),
      getAxisPoint(stair, tipOffset - 2 * headSize, headSize),
    ]),
  ];
};

/** Draws the crossed rectangle that marks a hole in a slab. */
export const drawStairVoid = outline => [
  createArea('stairVoid', outline),
  createLine('stairVoidCross', [outline[0], outline[2]]),
  createLine('stairVoidCross', [outline[1], outline[3]]),
];
