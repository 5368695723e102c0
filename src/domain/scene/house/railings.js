/** Posts, beams and railings of verandas, balconies and stairwells. */
import { mapInSlices } from '../../../utils/slices.js';
import { findRoomAt, getOpenEdges } from '../../building/index.js';
import { memoizeByObject } from '../../building/memoize.js';
import {
  addScaled,
  add,
  interpolate,
  isSamePoint,
} from '../../geometry/point.js';
import { getPolygonEdges, isPointInPolygon } from '../../geometry/polygon.js';
import {
  createAxis,
  getAxisPoint,
  projectSegment,
} from '../../geometry/segment.js';
import { POST_SIZE, RAILING_HEIGHT } from '../dimensions.js';
import { getSubAxis, subtractIntervals } from '../../geometry/intervals.js';
import { addBeam, liftTo } from '../mesh/faces.js';
import { createFrame, getSpan } from '../mesh/solids.js';
import { getApproaches, getPosts, isOnEdge } from './entrances.js';
import { getRoomHeight } from './floors.js';
import { HOUSE_SURFACES } from './surfaces.js';

const BALUSTER_SPACING = 0.13;
const MAX_BALUSTER_COUNT = 200;
const MIN_RAILING_LENGTH = 0.25;
const BEAM_DEPTH = 0.26;
const PROBE_DISTANCE = 0.1;

/** True when there is floor, and no wall, just outside the middle of a stair outline's `edge`. */
export const isBesideFloor = (level, edge) =>
  Boolean(
    findRoomAt(level, getAxisPoint(edge, edge.length / 2, -PROBE_DISTANCE / 2)),
  );

const listEdgeRailings = level =>
  getOpenEdges(level).flatMap(edge =>
    subtractIntervals(
      { from: POST_SIZE / 4, to: edge.length - POST_SIZE / 4 },
      getApproaches(level)
        .filter(({ center }) => isOnEdge(center, edge))
        .map(({ start, end }) => projectSegment(edge, start, end)),
    )
      .filter(({ from, to }) => to - from > MIN_RAILING_LENGTH)
      .map(part => getSubAxis(edge, part, -POST_SIZE / 2)),
  );

/** A void is open at the stair's top, and wherever the next flight stands over it. */
const listVoidRailings = level =>
  level.stairVoids.flatMap(outline => {
    const [leftSide, , rightSide, footEnd] = getPolygonEdges(outline);
    return [leftSide, rightSide, footEnd].filter(
      edge =>
        isBesideFloor(level, edge) &&
        !(
          edge === footEnd &&
          level.stairs.some(stair =>
            isPointInPolygon(
              getAxisPoint(edge, edge.length / 2, PROBE_DISTANCE),
              stair.outline,
            ),
          )
        ),
    );
  });

/** Returns the axis of each level railing. */
export const getRailings = memoizeByObject(level => [
  ...listEdgeRailings(level),
  ...listVoidRailings(level),
]);

/** Returns an axis from the centre of each post, which stands just inside its open edges. */
export const getPostAxes = level =>
  getPosts(level).map(({ point, direction }) => {
    const center = getOpenEdges(level)
      .filter(edge => isOnEdge(point, edge))
      .filter(
        (edge, index, edges) =>
          index === 0 || !isSamePoint(edge.normal, edges[0].normal),
      )
      .reduce(
        (shifted, edge) => addScaled(shifted, edge.normal, -POST_SIZE / 2),
        point,
      );
    return createAxis(center, add(center, direction));
  });

/** Adds a railing that stands on the line between two 3D points. */
export const addRailing = (mesh, line) => {
  const { handrail, railing } = HOUSE_SURFACES;
  const [start, end] = line;
  const axis = createAxis(start, end);
  const { addBox } = createFrame(mesh, axis, 0);
  const gapCount = Math.min(
    Math.ceil(axis.length / BALUSTER_SPACING),
    MAX_BALUSTER_COUNT,
  );
  addBeam(mesh, handrail, line, 0.065, [
    RAILING_HEIGHT - 0.045,
    RAILING_HEIGHT,
  ]);
  addBeam(mesh, railing, line, 0.03, [0.1, 0.13]);
  for (let index = 0; index <= gapCount; index++) {
    const [offset, elevation] = interpolate(
      [0, start[2]],
      [axis.length, end[2]],
      index / gapCount,
    );
    const isEnd = index === 0 || index === gapCount;
    const size = isEnd ? 0.036 : 0.018;
    addBox(railing, getSpan(size, offset), getSpan(size), [
      elevation + (isEnd ? 0 : 0.11),
      elevation + RAILING_HEIGHT - 0.03,
    ]);
  }
};

const addPostsAndBeams = ({ mesh, building, level, cutHeight }) => {
  const { trim } = HOUSE_SURFACES;
  const edges = getOpenEdges(level).map(edge => {
    const room = findRoomAt(
      level,
      getAxisPoint(edge, edge.length / 3, -PROBE_DISTANCE),
    );
    return {
      ...edge,
      top: room ? getRoomHeight(building, level, room) : level.floorHeight,
    };
  });
  edges.forEach(edge =>
    createFrame(mesh, edge, level.elevation, cutHeight).addBox(
      trim,
      [0, edge.length],
      [-POST_SIZE, 0],
      [edge.top - BEAM_DEPTH, edge.top],
    ),
  );
  getPostAxes(level).forEach((axis, index) => {
    const { addBox } = createFrame(mesh, axis, level.elevation, cutHeight);
    const top =
      edges.find(edge => isOnEdge(getPosts(level)[index].point, edge)).top -
      BEAM_DEPTH;
    const shaft = getSpan(POST_SIZE - 0.02);
    const collar = getSpan(POST_SIZE + 0.05);
    addBox(trim, collar, collar, [0, 0.2]);
    addBox(trim, shaft, shaft, [0.2, top - 0.08]);
    addBox(trim, collar, collar, [top - 0.08, top]);
  });
};

export function* addRailingsAndPosts(context) {
  const { mesh, level } = context;
  yield* mapInSlices(getRailings(level), ({ start, end }) =>
    addRailing(mesh, [
      liftTo(start, level.elevation),
      liftTo(end, level.elevation),
    ]),
  );
  addPostsAndBeams(context);
}
