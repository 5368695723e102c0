/** The plan symbols of doors, windows and passages. */
import { MAX_LEAF_WIDTH } from '../building/index.js';
import { addScaled, cross, scale } from '../geometry/point.js';
import { getAxisPoint } from '../geometry/segment.js';
import { createArc, createArea, createLine, getAngleDeg } from './shapes.js';

const GLAZING_DEPTH_FRACTION = 0.25;

/** Returns `{ hinge, closedDirection, openDirection, width }` for each leaf of a door. */
const getDoorLeaves = door => {
  const isDouble = door.width > MAX_LEAF_WIDTH;
  const openDirection = scale(door.normal, door.swingSide);
  return (isDouble ? ['start', 'end'] : [door.hinge]).map(edge => ({
    hinge: addScaled(
      edge === 'end' ? door.end : door.start,
      openDirection,
      door.thickness / 2,
    ),
    closedDirection: scale(door.direction, edge === 'end' ? -1 : 1),
    openDirection,
    width: isDouble ? door.width / 2 : door.width,
  }));
};

/** Returns the square that holds the swing of a leaf. */
const getSwingOutline = leaf => {
  const closedTip = addScaled(leaf.hinge, leaf.closedDirection, leaf.width);
  return [
    leaf.hinge,
    closedTip,
    addScaled(closedTip, leaf.openDirection, leaf.width),
    addScaled(leaf.hinge, leaf.openDirection, leaf.width),
  ];
};

export const getSwingOutlines = openings =>
  openings
    .filter(({ type }) => type === 'door')
    .flatMap(getDoorLeaves)
    .map(getSwingOutline);

const drawLeaf = ({ hinge, closedDirection, openDirection, width }) => {
  const startDeg = getAngleDeg(
    cross(closedDirection, openDirection) > 0 ? closedDirection : openDirection,
  );
  return [
    createArc('doorSwing', hinge, width, startDeg, startDeg + 90),
    createLine('doorLeaf', [hinge, addScaled(hinge, openDirection, width)]),
  ];
};

const drawLinePair = (style, opening, gap) =>
  [-gap / 2, gap / 2].map(lateralOffset =>
    createLine(style, [
      getAxisPoint(opening, 0, lateralOffset),
      getAxisPoint(opening, opening.width, lateralOffset),
    ]),
  );

const SYMBOL_DRAWERS = {
  door: door => [
    createArea('threshold', door.outline),
    ...getDoorLeaves(door).flatMap(drawLeaf),
  ],
  window: window => [
    createArea('windowFrame', window.outline),
    ...drawLinePair(
      'glazing',
      window,
      window.thickness * GLAZING_DEPTH_FRACTION,
    ),
  ],
  passage: passage => [
    createArea('threshold', passage.outline),
    ...drawLinePair('passage', passage, passage.thickness),
  ],
};

export const drawOpening = opening => {
  const shapes = SYMBOL_DRAWERS[opening.type](opening);
  return opening.problem
    ? shapes.map(shape => ({
        ...shape,
        style: shape.type === 'area' ? 'invalidArea' : 'invalidLine',
      }))
    : shapes;
};
