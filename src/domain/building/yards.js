/** Recognizes the spaces that are open to the sky: a walled plot or a back yard. */
import { sumLengths } from '../geometry/collections.js';
import { TOLERANCE } from '../geometry/point.js';
import { getPolygonArea, isPointInPolygon } from '../geometry/polygon.js';

// A lower wall can be a veranda's balustrade.
const MIN_SCREEN_HEIGHT = 1.5;
// No door fits in a wall of this height.
const MAX_SCREEN_HEIGHT = 2.1;
const MAX_BOUNDARY_HEIGHT = 2.5;
const MIN_STEP_TO_HOUSE_HEIGHT = 0.25;

const MAX_VERANDA_DEPTH = 5;
const MAX_OUTBUILDING_AREA = 50;
const MAX_USUAL_ROOM_AREA = 80;
const MAX_UNDIVIDED_HOUSE_AREA = 250;
const MIN_HOUSE_AREA = 20;
const MIN_PATIO_AREA = 4;
// A narrower ring around a house is a veranda or a corridor.
const MIN_YARD_TO_HOUSE_RATIO = 1.5;

/** Returns the `length` and `height` of each edge. A boundary is a wall lower than the house, with open air behind it. */
const describeEdges = (space, { layout, isOpenAir }) => {
  const getWall = edge => layout.wallsById.get(edge.wallId);
  const getHeight = edge => (edge.isOpen ? 0 : getWall(edge).height);
  const houseHeight = Math.max(...space.edges.map(getHeight));
  const maxLowHeight = Math.max(
    MAX_SCREEN_HEIGHT,
    Math.min(MAX_BOUNDARY_HEIGHT, houseHeight - MIN_STEP_TO_HOUSE_HEIGHT),
  );
  return space.edges.map(edge => {
    const height = getHeight(edge);
    const isHouseWall = height > maxLowHeight;
    return {
      length: edge.length,
      height,
      isHouseWall,
      isBoundary:
        !isHouseWall && !edge.isOpen && getWall(edge).faces.some(isOpenAir),
    };
  });
};

const isMostOfPerimeter = (space, edges) =>
  sumLengths(edges) > space.perimeter / 2 + TOLERANCE;

const isDeeperThanVeranda = (space, edges) =>
  space.area >
  MAX_VERANDA_DEPTH * sumLengths(edges.filter(edge => edge.isHouseWall));

const hasIsland = space =>
  space.holes.some(hole => getPolygonArea(hole) >= MIN_PATIO_AREA);

const isBelowScreen = edge => edge.height < MIN_SCREEN_HEIGHT;

const isInsideBoundary = (space, edges) => {
  const boundaries = edges.filter(edge => edge.isBoundary);
  if (!isMostOfPerimeter(space, boundaries)) {
    return false;
  }
  const screens = boundaries.filter(edge => !isBelowScreen(edge));
  const houseWalls = edges.filter(edge => edge.isHouseWall);
  if (!isMostOfPerimeter(space, screens)) {
    // An attic has low walls all round, or between two gables.
    const mayBeAttic =
      houseWalls.length === 0 ||
      sumLengths(boundaries) < 2 * sumLengths(houseWalls);
    return !mayBeAttic && isDeeperThanVeranda(space, edges);
  }
  const lowScreens = screens.filter(edge => edge.height <= MAX_SCREEN_HEIGHT);
  const isTooLowForWing =
    isMostOfPerimeter(space, lowScreens) && houseWalls.length > 0;
  const isTooLargeForOutbuilding =
    space.area > MAX_OUTBUILDING_AREA && isDeeperThanVeranda(space, edges);
  return isTooLowForWing || isTooLargeForOutbuilding || hasIsland(space);
};

const isVeranda = (space, edges) =>
  space.edges.some(edge => edge.isOpen) &&
  isMostOfPerimeter(space, edges.filter(isBelowScreen)) &&
  !isDeeperThanVeranda(space, edges);

const isAroundHouse = (space, { layout, documentRooms }) =>
  space.holes.some(hole => {
    const area = getPolygonArea(hole);
    if (area < MIN_HOUSE_AREA || space.area < MIN_YARD_TO_HOUSE_RATIO * area) {
      return false;
    }
    const isInHole = ({ polygon }) => isPointInPolygon(polygon[0], hole);
    const innerRooms = documentRooms.filter(isInHole);
    if (innerRooms.some(room => room.isCourtyard)) {
      return false;
    }
    // One unassigned space inside another can be a patio inside a house.
    return (
      layout.spaces.filter(isInHole).length > 1 ||
      innerRooms.some(room => room.type !== 'other') ||
      space.area > MAX_UNDIVIDED_HOUSE_AREA
    );
  });

/** `context` is `{ layout, documentRooms, isOpenAir(face) }`. */
export const isYard = (space, context) => {
  const edges = describeEdges(space, context);
  return (
    isInsideBoundary(space, edges) ||
    (isAroundHouse(space, context) && !isVeranda(space, edges))
  );
};

/** Whether a space that is not `isYard` is so like one that the user should be asked. */
export const resemblesYard = (space, { spaces, wallsById }) => {
  const isLowWall = edge =>
    !edge.isOpen && wallsById.get(edge.wallId).height <= MAX_SCREEN_HEIGHT;
  const isUnusuallyLarge =
    spaces.length > 1 && space.area > MAX_USUAL_ROOM_AREA;
  return isUnusuallyLarge || hasIsland(space) || space.edges.every(isLowWall);
};
