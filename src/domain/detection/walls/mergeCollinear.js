/** Merges the pieces and bridges of one line into a wall. A wall is a band whose `gaps` are its openings. */
import { sumBy } from '../../geometry/collections.js';
import { getLateralOffset } from '../../geometry/segment.js';
import { areParallel, getLength, projectBand, spanBands } from '../band.js';
import { fitBands } from './fitBands.js';

const FACE_TOLERANCE = 0.04;
const PEN_FACE_TOLERANCE = 0.2;
const FACE_TOLERANCE_SHARE = 0.15;
const MAX_SPACING = 0.1;
const MAX_ABSORBED_OVERHANG = 0.15;
const MIN_FITTED_LENGTH = 0.5;

/** A band that is thinner than the wall merges only if it is a bridge, or adds next to nothing to its length. */
const continuesWall = (wall, band, faceTolerance) => {
  if (!areParallel(wall, band)) {
    return false;
  }
  const { from, to } = projectBand(wall, band);
  if (from > wall.length + MAX_SPACING || to < -MAX_SPACING) {
    return false;
  }
  const misalignment = Math.max(
    Math.abs(getLateralOffset(wall, band.start)),
    Math.abs(getLateralOffset(wall, band.end)),
  );
  const widening = (band.thickness - wall.thickness) / 2;
  const overhang = Math.max(0, -from) + Math.max(0, to - wall.length);
  const mayBeThinner = band.isBridge || overhang < MAX_ABSORBED_OVERHANG;
  return (
    misalignment + (mayBeThinner ? widening : Math.abs(widening)) <=
    Math.max(faceTolerance, FACE_TOLERANCE_SHARE * wall.thickness)
  );
};

/** Bridges only extend a piece, so the axis is fitted to the pieces wherever they are long enough. */
const fitWall = (axis, members) => {
  const pieces = members.filter(({ isBridge }) => !isBridge);
  return spanBands(
    fitBands(
      axis,
      sumBy(pieces, getLength) > MIN_FITTED_LENGTH ? pieces : members,
    ),
    members,
  );
};

export function* mergeCollinear({ pieces, bridges }, style) {
  const faceTolerance = style === 'pen' ? PEN_FACE_TOLERANCE : FACE_TOLERANCE;
  const unused = [...pieces]
    .sort((a, b) => b.length - a.length)
    .concat(bridges);
  const walls = [];
  const findNextIndex = wall =>
    unused.findIndex(band => continuesWall(wall, band, faceTolerance));
  while (unused.length > 0) {
    const members = [];
    let wall = unused[0];
    for (let index = 0; index >= 0; index = findNextIndex(wall)) {
      members.push(...unused.splice(index, 1));
      wall = fitWall(wall, members);
      yield;
    }
    walls.push({ ...wall, gaps: members.flatMap(({ gaps }) => gaps ?? []) });
  }
  return walls;
}
