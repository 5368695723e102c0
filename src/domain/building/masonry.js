/** Wall quantities, with the masonry where walls meet or overlap counted once. */
import { createBoundsSearch } from '../geometry/bounds.js';
import { intersectRegions, subtractRegions } from '../geometry/clipping.js';
import { indexById, sumBy } from '../geometry/collections.js';
import { createRegion, getTotalArea } from '../geometry/region.js';
import {
  clamp,
  getAxisRectangle,
  getIntervalOverlap,
} from '../geometry/segment.js';
import { getBackToBackLength } from './spurs.js';
import { memoizeByObject } from './memoize.js';
import { listSolidWalls } from './walls.js';

const endsOn = (wall, other) =>
  wall.startJoin.wallIds.includes(other.id) ||
  wall.endJoin.wallIds.includes(other.id);

/** Shared masonry belongs to the taller wall, then to the one that runs through, then to the thicker. */
const hasPrecedence = (wall, other) =>
  (wall.height - other.height ||
    endsOn(other, wall) - endsOn(wall, other) ||
    wall.thickness - other.thickness ||
    wall.isExternal - other.isExternal ||
    // Ids are random, so equal plans would measure differently if they broke the tie first.
    wall.x1 - other.x1 ||
    wall.y1 - other.y1 ||
    wall.x2 - other.x2 ||
    wall.y2 - other.y2 ||
    (wall.id < other.id ? 1 : -1)) > 0;

/** Returns the elevation area that `cut` removes from the wall's own `regions`. */
const getCutArea = (wall, regions, { from, to, bottom, top }) => {
  if (wall.inlineWallIds.length === 0) {
    return (to - from) * (top - bottom);
  }
  const cutRegion = createRegion(
    getAxisRectangle(wall, from, to, 2 * wall.thickness),
  );
  return (
    (getTotalArea(intersectRegions(regions, [cutRegion])) / wall.thickness) *
    (top - bottom)
  );
};

/** One wall can be a facade for part of its length and a partition for the rest. */
const getExternalFraction = wall => {
  if (!wall.isExternal) {
    return 0;
  }
  const indoorFaces = wall.faces.filter(face => !face.isOutdoor);
  const internalLength = getBackToBackLength(indoorFaces, indoorFaces);
  return internalLength > 0
    ? 1 - internalLength / getBackToBackLength(wall.faces, wall.faces)
    : 1;
};

const getFaceArea = (wall, face) =>
  (face.to - face.from) * wall.height -
  sumBy(
    wall.cuts,
    cut => Math.max(0, getIntervalOverlap(cut, face)) * (cut.top - cut.bottom),
  );

/** Returns the part of a wall's outline that no wall with precedence covers. */
const findOwnPart = (wall, nearbyWalls) => {
  const body = [createRegion(wall.outline)];
  const otherBodies = nearbyWalls
    .filter(other => other !== wall && hasPrecedence(other, wall))
    .map(other => createRegion(other.outline));
  const regions = subtractRegions(body, otherBodies);
  // Clipping rounds coordinates, so only the small shared part is measured from its result.
  const planArea =
    getTotalArea(body) - getTotalArea(intersectRegions(body, otherBodies));
  return {
    regions,
    netLength: regions.length > 0 ? Math.max(0, planArea) / wall.thickness : 0,
  };
};

const measureWall = (wall, nearbyWalls, openingsById) => {
  const { regions, netLength } = findOwnPart(wall, nearbyWalls);
  const grossArea = netLength * wall.height;
  const sumCutAreas = cuts =>
    sumBy(cuts, cut => getCutArea(wall, regions, cut));
  const netArea = Math.max(0, grossArea - sumCutAreas(wall.cuts));

  const externalFraction = getExternalFraction(wall);
  const isMixed = externalFraction > 0 && externalFraction < 1;
  const externalCuts = wall.cuts.filter(
    cut => openingsById.get(cut.openingId).isExternal,
  );
  const externalArea = isMixed
    ? clamp(
        grossArea * externalFraction - sumCutAreas(externalCuts),
        0,
        netArea,
      )
    : netArea * externalFraction;
  return {
    wall,
    regions,
    netLength,
    externalLength: netLength * externalFraction,
    grossArea,
    netArea,
    externalArea,
    internalArea: netArea - externalArea,
    volume: netArea * wall.thickness,
    facadeArea: sumBy(
      wall.faces.filter(face => face.isOutdoor),
      face => getFaceArea(wall, face),
    ),
  };
};

const getLevelIndex = memoizeByObject(level => ({
  searchWalls: createBoundsSearch(listSolidWalls(level)),
  openingsById: indexById(level.openings),
}));

/** Returns the quantities of a solid `wall` of a building `level`. */
export const getWallMasonry = (level, wall) => {
  const { searchWalls, openingsById } = getLevelIndex(level);
  return measureWall(wall, searchWalls(wall.bounds), openingsById);
};

export const getMasonry = level =>
  listSolidWalls(level).map(wall => getWallMasonry(level, wall));

/** Returns the area of a room's wall faces from the floor up to `maxHeight`, less its openings. */
export const getRoomWallArea = (level, room, maxHeight = Infinity) => {
  const getHeight = ({ wallId }) => {
    const wall = level.wallsById.get(wallId);
    return wall.isOpen ? 0 : Math.min(wall.height, maxHeight);
  };
  const grossArea = sumBy(room.edges, edge => edge.length * getHeight(edge));
  const openingArea = sumBy(
    room.openings,
    opening =>
      opening.width *
      clamp(getHeight(opening) - opening.sillHeight, 0, opening.height),
  );
  return Math.max(0, grossArea - openingArea);
};
