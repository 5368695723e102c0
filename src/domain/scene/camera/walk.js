/** Walking at eye level. A walker is `{ point, elevation, heading, pitch }`, with its feet at `elevation`. */
import { findRoomAt, getBuilding, getSlab } from '../../building/index.js';
import { getLevelFurniture } from '../../furniture/index.js';
import {
  createBoundsSearch,
  doBoundsOverlap,
  getBounds,
} from '../../geometry/bounds.js';
import { maxBy } from '../../geometry/collections.js';
import {
  add,
  addScaled,
  getDirection,
  getDistance,
  rotatePoint,
  scale,
  toRadians,
} from '../../geometry/point.js';
import { isPointInPolygon } from '../../geometry/polygon.js';
import { isPointInRegions } from '../../geometry/region.js';
import {
  clamp,
  getAxisOffset,
  getAxisPoint,
  getLateralOffset,
} from '../../geometry/segment.js';
import { GROUND_ELEVATION } from '../dimensions.js';
import { findEntrance } from '../house/entrances.js';
import { listObstacles } from './obstacles.js';
import { getHalfTangents, getHeading, getViewAxes } from './viewAxes.js';

export const BODY_RADIUS = 0.22;

const EYE_HEIGHT = 1.55;
const BODY_HEIGHT = 1.75;
const MAX_STEP_HEIGHT = 0.45;
const MAX_STRIDE = 0.06;
const ROAMING_DISTANCE = 20;
const FIELD_OF_VIEW_DEG = 60;
const RESTING_PITCH_DEG = -8;
const DOORWAY_STANDOFF = 0.45;

// A refused stride is tried again at these angles, which slides along a stair or a drop.
const SLIDE_ANGLES_DEG = [0, 35, -35, 70, -70];

export const createWalkSpace = (project, hasFurniture) => {
  const building = getBuilding(project);
  return {
    building,
    searchObstacles: createBoundsSearch(
      building.levels.flatMap(level =>
        listObstacles(
          level,
          hasFurniture ? getLevelFurniture(project, level) : [],
        ),
      ),
    ),
  };
};

const createWalker = (point, elevation, direction) => ({
  point,
  elevation,
  heading: getHeading(direction),
  pitch: RESTING_PITCH_DEG,
});

/** Stands just inside a doorway of `room`, looking at its middle. */
export const enterRoom = (
  level,
  room,
  doorway = room.openings.find(({ type }) => type !== 'window'),
) => {
  if (!doorway) {
    return createWalker(
      room.labelPoint,
      level.elevation,
      getDirection(room.labelPoint, room.polygon[0]),
    );
  }
  const side = doorway.frontRoomId === room.id ? 1 : -1;
  const point = addScaled(
    doorway.center,
    doorway.normal,
    side * (doorway.thickness / 2 + DOORWAY_STANDOFF),
  );
  return createWalker(
    point,
    level.elevation,
    getDirection(doorway.center, room.labelPoint),
  );
};

/** Starts at the front door; else in the largest room; else outside, facing the walls. */
export const startWalk = ({ levels, bounds }) => {
  const level = levels.find(({ rooms }) => rooms.length > 0);
  if (!level) {
    return createWalker(
      [(bounds.minX + bounds.maxX) / 2, bounds.maxY + 5],
      GROUND_ELEVATION,
      [0, -1],
    );
  }
  const entrance = findEntrance(level);
  return entrance
    ? enterRoom(level, entrance.innerRoom, entrance.opening)
    : enterRoom(
        level,
        maxBy(level.rooms, room => room.area),
      );
};

/** Returns the elevation that a walker at `elevation` would have at `point`, or null if it cannot stand there. */
const findFooting = ({ levels }, point, elevation) => {
  const stairElevations = levels.flatMap(level =>
    level.stairs
      .filter(stair => isPointInPolygon(point, stair.outline))
      .map(
        stair =>
          level.elevation +
          (stair.toLevelId
            ? (stair.height * getAxisOffset(stair, point)) / stair.length
            : EYE_HEIGHT),
      ),
  );
  const isReachable = value => Math.abs(value - elevation) <= MAX_STEP_HEIGHT;
  if (
    stairElevations.some(
      value =>
        value > elevation + MAX_STEP_HEIGHT &&
        value < elevation + BODY_HEIGHT + MAX_STEP_HEIGHT,
    )
  ) {
    return null;
  }
  const footings = [
    GROUND_ELEVATION,
    ...stairElevations,
    ...levels
      .filter(
        level =>
          isReachable(level.elevation) &&
          isPointInRegions(point, getSlab(level).regions),
      )
      .map(level => level.elevation),
  ].filter(isReachable);
  return footings.length > 0 ? Math.max(...footings) : null;
};

const getNearestPoint = ({ axis, thickness }, point) =>
  getAxisPoint(
    axis,
    clamp(getAxisOffset(axis, point), 0, axis.length),
    clamp(getLateralOffset(axis, point), -thickness / 2, thickness / 2),
  );

const pushOutOfObstacle = (point, obstacle) => {
  const nearest = getNearestPoint(obstacle, point);
  const distance = getDistance(nearest, point);
  // A walker that starts within an obstacle, as when furniture is switched on, may walk out of it.
  return distance > 1e-9 && distance < BODY_RADIUS
    ? addScaled(nearest, getDirection(nearest, point), BODY_RADIUS)
    : point;
};

const getClearance = (point, obstacles) =>
  Math.min(
    ...obstacles.map(obstacle =>
      getDistance(point, getNearestPoint(obstacle, point)),
    ),
  );

const tryStride = ({ building, searchObstacles }, walker, stride) => {
  const target = add(walker.point, stride);
  const obstacles = searchObstacles(
    getBounds([target]),
    2 * BODY_RADIUS,
  ).filter(
    ({ bottom, top }) =>
      top > walker.elevation + MAX_STEP_HEIGHT &&
      bottom < walker.elevation + BODY_HEIGHT,
  );
  const point = obstacles.reduce(pushOutOfObstacle, target);
  // In a sharp corner, one wall pushes the walker into the other.
  const isWedged =
    getClearance(point, obstacles) <
    Math.min(0.9 * BODY_RADIUS, getClearance(walker.point, obstacles));
  if (
    isWedged ||
    !doBoundsOverlap(getBounds([point]), building.bounds, ROAMING_DISTANCE)
  ) {
    return null;
  }
  const elevation = findFooting(building, point, walker.elevation);
  return elevation === null ? null : { ...walker, point, elevation };
};

const takeStride = (space, walker, stride) => {
  for (const angle of SLIDE_ANGLES_DEG) {
    const moved = tryStride(
      space,
      walker,
      scale(rotatePoint(stride, angle), Math.cos(toRadians(angle))),
    );
    if (moved) {
      return moved;
    }
  }
  return walker;
};

/** Moves by a plan `displacement`, in strides too short to cross a wall. */
export const moveWalker = (space, walker, displacement) => {
  const strideCount = Math.ceil(Math.hypot(...displacement) / MAX_STRIDE);
  let moved = walker;
  for (let index = 0; index < strideCount; index++) {
    moved = takeStride(space, moved, scale(displacement, 1 / strideCount));
  }
  return moved;
};

export const turnWalker = (walker, headingChange, pitchChange) => ({
  ...walker,
  heading: walker.heading + headingChange,
  pitch: clamp(walker.pitch + pitchChange, -70, 70),
});

/** Returns the `levelIndex` and `roomId` (null outside) of the walker. */
export const locateWalker = ({ levels }, walker) => {
  const level = maxBy(
    levels,
    ({ elevation }) => -Math.abs(elevation - walker.elevation),
  );
  const doorway = level.openings.find(({ outline }) =>
    isPointInPolygon(walker.point, outline),
  );
  return {
    levelIndex: level.index,
    roomId:
      findRoomAt(level, walker.point)?.id ??
      doorway?.frontRoomId ??
      doorway?.backRoomId ??
      null,
  };
};

export const getWalkerPose = (walker, site, aspect) => ({
  position: [...walker.point, walker.elevation + EYE_HEIGHT],
  forward: getViewAxes(walker).forward,
  verticalTangent: getHalfTangents(FIELD_OF_VIEW_DEG, aspect).vertical,
  near: 0.1,
  clearDistance: 2 * site.radius + ROAMING_DISTANCE,
});
