/** What stops a walker. An obstacle is a box on an `axis`, between two elevations. */
import { listSolidWalls } from '../../building/index.js';
import { getBoxPoint, getPieceBox } from '../../furniture/boxes.js';
import { FURNITURE_MODELS } from '../../furniture/index.js';
import { getBounds } from '../../geometry/bounds.js';
import { createAxis, getAxisRectangle } from '../../geometry/segment.js';
import { POST_SIZE, RAILING_HEIGHT } from '../dimensions.js';
import { getPostAxes, getRailings } from '../house/railings.js';
import { getSubAxis, subtractIntervals } from '../../geometry/intervals.js';

const MAX_THRESHOLD_HEIGHT = 0.35;
const MIN_DOORWAY_HEIGHT = 1.5;
const RAILING_THICKNESS = 0.06;

// Lower pieces pass under the eye, and stopping at them would make small rooms a maze.
const MIN_BLOCKING_FURNITURE_HEIGHT = 1.4;

const createObstacle = (level, axis, thickness, height) => ({
  axis,
  thickness,
  bottom: level.elevation,
  top: level.elevation + height,
  bounds: getBounds(getAxisRectangle(axis, 0, axis.length, thickness)),
});

const listWallObstacles = level => {
  const windowIds = new Set(
    level.openings.filter(({ type }) => type === 'window').map(({ id }) => id),
  );
  return listSolidWalls(level).flatMap(wall =>
    subtractIntervals(
      { from: -wall.thickness / 2, to: wall.length + wall.thickness / 2 },
      wall.cuts.filter(
        ({ openingId, bottom, top }) =>
          !windowIds.has(openingId) &&
          bottom <= MAX_THRESHOLD_HEIGHT &&
          top >= Math.min(MIN_DOORWAY_HEIGHT, wall.height),
      ),
    ).map(part =>
      createObstacle(
        level,
        getSubAxis(wall, part),
        wall.thickness,
        wall.height,
      ),
    ),
  );
};

const createPieceObstacle = (level, piece) => {
  const box = getPieceBox(piece);
  const axis = createAxis(
    getBoxPoint(box, [-box.width / 2, 0]),
    getBoxPoint(box, [box.width / 2, 0]),
  );
  return createObstacle(
    level,
    axis,
    box.depth,
    FURNITURE_MODELS[piece.model].height,
  );
};

export const listObstacles = (level, pieces) => [
  ...listWallObstacles(level),
  ...getRailings(level).map(axis =>
    createObstacle(level, axis, RAILING_THICKNESS, RAILING_HEIGHT),
  ),
  ...getPostAxes(level).map(axis =>
    createObstacle(
      level,
      getSubAxis(axis, { from: -POST_SIZE / 2, to: POST_SIZE / 2 }),
      POST_SIZE,
      level.floorHeight,
    ),
  ),
  ...pieces
    .filter(
      ({ model }) =>
        FURNITURE_MODELS[model].height >= MIN_BLOCKING_FURNITURE_HEIGHT,
    )
    .map(piece => createPieceObstacle(level, piece)),
];
