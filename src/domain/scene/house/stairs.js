import { getPolygonEdges } from '../../geometry/polygon.js';
import { FLOOR_THICKNESS } from '../dimensions.js';
import { addBeam } from '../mesh/faces.js';
import { createFrame, getSpan } from '../mesh/solids.js';
import { addRailing, isBesideFloor } from './railings.js';
import { HOUSE_SURFACES } from './surfaces.js';

const TREAD_THICKNESS = 0.04;
const NOSING = 0.025;
const WAIST_DEPTH = 0.16;
const RAILING_INSET = 0.08;

export const addStair = ({ mesh, level }, stair) => {
  const { trim, tread } = HOUSE_SURFACES;
  const { width, length, height, rise, going } = stair;
  const { addBox, getPoint } = createFrame(
    mesh,
    stair,
    level.elevation + FLOOR_THICKNESS,
  );
  for (let step = 0; step < stair.steps; step++) {
    const front = step * going;
    const top = (step + 1) * rise;
    addBox(trim, [front, front + going], getSpan(width - 0.02), [
      top - rise,
      top - TREAD_THICKNESS,
    ]);
    addBox(tread, [front - NOSING, front + going], getSpan(width), [
      top - TREAD_THICKNESS,
      top,
    ]);
  }
  addBeam(
    mesh,
    trim,
    [getPoint(0, 0, 0), getPoint(length, 0, height)],
    width - 0.02,
    [-WAIST_DEPTH, 0],
  );

  const [leftSide, , rightSide] = getPolygonEdges(stair.outline);
  [
    [leftSide, -1],
    [rightSide, 1],
  ]
    .filter(([edge]) => isBesideFloor(level, edge))
    .forEach(([, side]) => {
      const y = side * (width / 2 - RAILING_INSET);
      addRailing(mesh, [
        getPoint(going / 4, y, rise),
        getPoint(length - going / 2, y, height),
      ]);
    });
};
