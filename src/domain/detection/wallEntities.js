/** Shows detected walls to the building, which decides what they enclose. */
import {
  WALL_LENGTH_RANGE,
  WALL_THICKNESS_RANGE,
} from '../../constants/limits.js';
import { findEnclosedSpaces, getBuilding } from '../building/index.js';
import { clamp } from '../geometry/segment.js';
import { createLevel, createWall } from '../project/entities.js';

const CENTIMETRES_PER_METRE = 100;

export const roundToCentimetres = (metres, round = Math.round) =>
  round(metres * CENTIMETRES_PER_METRE) / CENTIMETRES_PER_METRE;

export const hasValidLength = ({ length }) =>
  length >= WALL_LENGTH_RANGE.min && length <= WALL_LENGTH_RANGE.max;

const toWallEntity = ({ start, end, thickness }) =>
  createWall({
    x1: start[0],
    y1: start[1],
    x2: end[0],
    y2: end[1],
    thickness: clamp(
      roundToCentimetres(thickness),
      WALL_THICKNESS_RANGE.min,
      WALL_THICKNESS_RANGE.max,
    ),
  });

export const findWallSpaces = bands =>
  findEnclosedSpaces(bands.map(toWallEntity));

/** Returns the building level of the bands. Its `source.walls` are their entities, in the same order. */
export function* buildWallLevel(bands) {
  const walls = bands.map(toWallEntity);
  // The building caches the spaces, so finding them first splits its work over two slices.
  findEnclosedSpaces(walls);
  yield;
  const [level] = getBuilding({ levels: [createLevel({ walls })] }).levels;
  yield;
  return level;
}
