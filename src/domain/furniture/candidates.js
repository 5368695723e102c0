/** The positions at which a group of pieces is tried. */
import {
  dot,
  getDistance,
  getNormal,
  isSamePoint,
  toDegrees,
  TOLERANCE,
} from '../geometry/point.js';
import { getOrientedBox } from '../geometry/polygon.js';
import {
  createAxis,
  getAxisOffset,
  getAxisPoint,
  getLateralOffset,
} from '../geometry/segment.js';
import { getBoxPoint } from './boxes.js';

// Leaves room for the skirting.
export const WALL_GAP = 0.02;

const GRID_STEP = 0.25;
const MAX_GRID_STEP_COUNT = 5;

/** Returns the solid sides of a room, with consecutive collinear edges merged. */
export const getWallRuns = room => {
  const runs = [];
  room.edges
    .filter(edge => !edge.isOpen)
    .forEach(edge => {
      const lastRun = runs[runs.length - 1];
      if (
        lastRun &&
        isSamePoint(lastRun.end, edge.start) &&
        isSamePoint(lastRun.direction, edge.direction)
      ) {
        runs[runs.length - 1] = createAxis(lastRun.start, edge.end);
      } else {
        runs.push(edge);
      }
    });
  return runs;
};

const createCandidate = ({ width, depth }, center, xAxis, distances) => ({
  box: { center, xAxis, width, depth },
  rotation: toDegrees(Math.atan2(xAxis[1], xAxis[0])),
  ...distances,
});

const getHalfExtent = (box, direction) =>
  (Math.abs(dot(box.xAxis, direction)) * box.width +
    Math.abs(dot(getNormal(box.xAxis), direction)) * box.depth) /
  2;

/** The best position along a wall is at an end, in the middle, beside an obstacle or opposite a piece. */
const listRunCandidates = (group, run, layout) => {
  const reach = group.width / 2 + group.margin;
  const minOffset = reach + WALL_GAP;
  const maxOffset = run.length - minOffset;
  if (maxOffset < minOffset) {
    return [];
  }
  const offsets = [minOffset, maxOffset, run.length / 2];
  [
    ...layout.doorBoxes,
    ...layout.windowBoxes,
    ...layout.pieceBoxes,
    ...layout.accessBoxes,
  ].forEach(box => {
    const distance =
      getLateralOffset(run, box.center) - getHalfExtent(box, run.normal);
    if (distance < group.depth + WALL_GAP) {
      const offset = getAxisOffset(run, box.center);
      const spacing = getHalfExtent(box, run.direction) + reach;
      offsets.push(offset - spacing, offset + spacing);
    }
  });
  if (layout.pieceBoxes.length > 0) {
    offsets.push(getAxisOffset(run, layout.pieceBoxes[0].center));
  }
  return offsets
    .filter(
      (offset, index) =>
        offset > minOffset - TOLERANCE &&
        offset < maxOffset + TOLERANCE &&
        offsets.indexOf(offset) === index,
    )
    .map(offset =>
      createCandidate(
        group,
        getAxisPoint(run, offset, group.depth / 2 + WALL_GAP),
        run.direction,
        {
          cornerDistance: Math.min(offset - minOffset, maxOffset - offset),
          centerDistance: Math.abs(offset - run.length / 2),
        },
      ),
    );
};

const listGridOffsets = freeLength => {
  if (freeLength < 0) {
    return [];
  }
  const stepCount = Math.min(
    MAX_GRID_STEP_COUNT,
    Math.ceil(freeLength / 2 / GRID_STEP),
  );
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => ((index - stepCount) * freeLength) / (2 * stepCount || 1),
  );
};

const listFloorCandidates = (group, { room }) => {
  const { center, xAxis, yAxis, width, depth } = getOrientedBox(room.polygon);
  const frames = [
    { center, xAxis, width, depth },
    { center, xAxis: yAxis, width: depth, depth: width },
  ].sort((a, b) => b.width - a.width);
  return frames.flatMap(frame =>
    listGridOffsets(frame.width - group.width - 2 * group.margin).flatMap(x =>
      listGridOffsets(frame.depth - group.depth - 2 * group.margin).map(y => {
        const point = getBoxPoint(frame, [x, y]);
        return createCandidate(group, point, frame.xAxis, {
          cornerDistance: Infinity,
          centerDistance: getDistance(point, room.labelPoint),
        });
      }),
    ),
  );
};

export const listCandidates = (group, layout) =>
  group.isFreeStanding
    ? listFloorCandidates(group, layout)
    : layout.wallRuns.flatMap(run => listRunCandidates(group, run, layout));
