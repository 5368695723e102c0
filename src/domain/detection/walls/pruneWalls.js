/** Removes what furniture and fittings leave once the walls are assembled. */
import { findEnclosedSpaces } from '../../building/index.js';
import { sumBy } from '../../geometry/collections.js';
import { containsPoint } from '../band.js';
import { toWallEntity } from '../createEntities.js';

const MIN_ROOM_AREA = 0.75;
const MAX_SPUR_LENGTH = 0.95;
const MAX_FITTING_LENGTH = 1.9;
const hasFreeEnd = (wall, walls) =>
  [wall.start, wall.end].some(
    point =>
      !walls.some(other => other !== wall && containsPoint(other, point, 0.05)),
  );

const isSpur = (wall, walls) =>
  wall.gaps.length === 0 &&
  wall.length <= MAX_SPUR_LENGTH &&
  hasFreeEnd(wall, walls);

const countRooms = spaces =>
  spaces.filter(({ area }) => area >= MIN_ROOM_AREA).length;

export function* pruneWalls(allWalls, style) {
  let walls = allWalls;
  let spaces = findEnclosedSpaces(walls.map(toWallEntity));
  const getConfidence = wall =>
    wall.length * Math.min(0.1, wall.thickness) * 10 +
    sumBy(wall.gaps, gap => 3 * (gap.swing.score - 0.85));
  for (const wall of allWalls
    .filter(({ length }) => length <= MAX_FITTING_LENGTH)
    .sort((a, b) => getConfidence(a) - getConfidence(b))) {
    if (
      !spaces.some(
        ({ area, outer }) =>
          area < MIN_ROOM_AREA &&
          outer.filter(point => containsPoint(wall, point, 0.02)).length >= 2,
      )
    )
      continue;
    const others = walls.filter(other => other !== wall);
    const remaining = findEnclosedSpaces(others.map(toWallEntity));
    if (
      remaining.length < spaces.length &&
      countRooms(remaining) >= countRooms(spaces)
    ) {
      walls = others;
      spaces = remaining;
    }
    yield;
  }
  for (let pass = 0; pass < 2 && style === 'outlined'; pass++) {
    walls = walls.filter((wall, index, all) => !isSpur(wall, all));
  }
  return walls;
}
