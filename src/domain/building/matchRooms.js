/** Matches a level's document rooms to the spaces that its walls enclose. */
import { createBoundsSearch, getBounds } from '../geometry/bounds.js';
import { intersectRegions } from '../geometry/clipping.js';
import { groupBy } from '../geometry/collections.js';
import { getPolygonArea } from '../geometry/polygon.js';
import { createRegion, getTotalArea } from '../geometry/region.js';

const MIN_OVERLAP_AREA = 0.01;

// An unenclosed room must not return in an unrelated space that only grazes its old polygon.
const MIN_RETURN_OVERLAP_FRACTION = 0.25;

export const isSamePolygon = (a, b) =>
  a === b ||
  (a.length === b.length &&
    a.every(
      (point, index) => point[0] === b[index][0] && point[1] === b[index][1],
    ));

const findOverlaps = (room, searchSpaces) => {
  const roomArea = getPolygonArea(room.polygon);
  return searchSpaces(getBounds(room.polygon))
    .map(space => ({
      room,
      roomArea,
      space,
      area: getTotalArea(
        intersectRegions([createRegion(room.polygon)], [space.region]),
      ),
    }))
    .filter(
      ({ space, area }) =>
        area >=
        (room.isEnclosed
          ? MIN_OVERLAP_AREA
          : MIN_RETURN_OVERLAP_FRACTION * Math.min(roomArea, space.area)),
    );
};

const getOverlapPercent = ({ area, roomArea }) =>
  Math.round((100 * area) / roomArea);

// Overlap is a share of the room's own area, so that a large room that shrinks does not take its small neighbour's space.
const compareOverlaps = (a, b) =>
  b.room.isEnclosed - a.room.isEnclosed ||
  getOverlapPercent(b) - getOverlapPercent(a) ||
  b.area - a.area;

/** Returns a one-to-one Map from space to room: unchanged polygons first, then the greatest overlap. */
export const matchRooms = (rooms, spaces) => {
  const roomsBySpace = new Map();
  const matchedRooms = new Set();
  const addMatch = ({ room, space }) => {
    if (!roomsBySpace.has(space) && !matchedRooms.has(room)) {
      roomsBySpace.set(space, room);
      matchedRooms.add(room);
    }
  };

  const getFirstX = ({ polygon }) => polygon[0][0];
  const spacesByFirstX = groupBy(spaces, getFirstX);
  rooms.forEach(room => {
    const space = spacesByFirstX
      .get(getFirstX(room))
      ?.find(({ polygon }) => isSamePolygon(polygon, room.polygon));
    if (space && room.isEnclosed) {
      addMatch({ room, space });
    }
  });

  const searchSpaces = createBoundsSearch(
    spaces.filter(space => !roomsBySpace.has(space)),
  );
  rooms
    .filter(room => !matchedRooms.has(room))
    .flatMap(room => findOverlaps(room, searchSpaces))
    .sort(compareOverlaps)
    .forEach(addMatch);
  return roomsBySpace;
};
