/** Removes what fittings and lettering leave once the walls are assembled: spaces too small for a room, and short dead ends. */
import { filterInSlices } from '../../../utils/slices.js';
import { doBoundsOverlap, getBounds } from '../../geometry/bounds.js';
import { sumBy } from '../../geometry/collections.js';
import { getBoundaryDistance } from '../../geometry/polygon.js';
import { containsPoint, getCenter } from '../band.js';
import { getSideAreas, mapRegions } from '../regions.js';
import { findWallSpaces } from '../wallEntities.js';

const MIN_ROOM_AREA = 0.75;
const MAX_FITTING_AREA = 2.2;
const MAX_FITTING_LENGTH = 2.3;
const MAX_SPUR_LENGTH = 0.95;
const MIN_HOUSE_WALL_LENGTH = 3;
const HOUSE_MARGIN = 0.5;
const TOUCH_MARGIN = 0.02;
const OPENING_MARGIN = 0.1;
const END_MARGIN = 0.05;

const FULL_CONFIDENCE_THICKNESS = 0.1;
const NEUTRAL_SWING_SCORE = 0.85;
const SWING_CONFIDENCE_FACTOR = 8;

/** A long, thick wall with a clear door symbol is the last to go. */
const getConfidence = ({ length, thickness, gaps }) =>
  length * Math.min(1, thickness / FULL_CONFIDENCE_THICKNESS) +
  sumBy(
    gaps,
    ({ swing }) =>
      SWING_CONFIDENCE_FACTOR * (swing.score - NEUTRAL_SWING_SCORE),
  );

/** Returns the enclosed spaces with `isRoom`. An outlined bath or cupboard encloses a space too, but has no opening. */
const classifySpaces = (walls, style) => {
  const gaps = walls.flatMap(wall => wall.gaps);
  const hasOpening = ({ outer }) =>
    gaps.some(
      gap =>
        getBoundaryDistance(getCenter(gap), outer) <=
        gap.thickness / 2 + OPENING_MARGIN,
    );
  return findWallSpaces(walls).map(space => ({
    ...space,
    isRoom:
      space.area >= MIN_ROOM_AREA &&
      (style !== 'outlined' ||
        space.area > MAX_FITTING_AREA ||
        hasOpening(space)),
  }));
};

const countRooms = spaces => spaces.filter(({ isRoom }) => isRoom).length;

const bordersSmallSpace = (wall, spaces) =>
  spaces.some(
    space =>
      !space.isRoom &&
      space.outer.filter(point => containsPoint(wall, point, TOUCH_MARGIN))
        .length >= 2,
  );

/** Opens each small space by removing one of its walls, unless that would also open a room. */
function* openSmallSpaces(assembled, style) {
  let walls = assembled;
  let spaces = classifySpaces(walls, style);
  const candidates = assembled
    .filter(({ length }) => length <= MAX_FITTING_LENGTH)
    .sort((a, b) => getConfidence(a) - getConfidence(b));
  for (const wall of candidates) {
    yield;
    if (bordersSmallSpace(wall, spaces)) {
      const others = walls.filter(other => other !== wall);
      const remaining = classifySpaces(others, style);
      if (
        remaining.length < spaces.length &&
        countRooms(remaining) >= countRooms(spaces)
      ) {
        walls = others;
        spaces = remaining;
      }
    }
  }
  return walls;
}

function* removeSpurs(walls) {
  const isDeadEnd = wall =>
    [wall.start, wall.end].some(
      point =>
        !walls.some(
          other => other !== wall && containsPoint(other, point, END_MARGIN),
        ),
    );
  return yield* filterInSlices(
    walls,
    wall =>
      wall.gaps.length > 0 || wall.length > MAX_SPUR_LENGTH || !isDeadEnd(wall),
  );
}

/** The letters of a title leave short walls that lie beyond all the long ones and bound no room. */
function* removeOutliers(walls, darkness) {
  const bounds = getBounds(
    walls
      .filter(({ length }) => length >= MIN_HOUSE_WALL_LENGTH)
      .flatMap(({ start, end }) => [start, end]),
  );
  const regions = yield* mapRegions(walls, darkness);
  const boundsRoom = wall =>
    getSideAreas(regions, wall).some(
      area => area >= MIN_ROOM_AREA && area < Infinity,
    );
  return walls.filter(
    wall =>
      !bounds ||
      doBoundsOverlap(
        bounds,
        getBounds([wall.start, wall.end]),
        HOUSE_MARGIN,
      ) ||
      boundsRoom(wall),
  );
}

export function* pruneWalls(assembled, { style, darkness }) {
  const walls = yield* openSmallSpaces(
    yield* removeOutliers(assembled, darkness),
    style,
  );
  // A fitting leaves an L, whose second leg is a spur once the first is gone.
  return style === 'outlined'
    ? yield* removeSpurs(yield* removeSpurs(walls))
    : walls;
}
