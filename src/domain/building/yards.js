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
const MAX_USUAL_ROOM_AREA = 80;
const MAX_UNDIVIDED_HOUSE_AREA = 250;
const MIN_HOUSE_AREA = 20;
const MIN_PATIO_AREA = 4;
// A narrower ring around a house is a veranda or a corridor.
const MIN_YARD_TO_HOUSE_RATIO = 1.5;

/** A low wall between two rooms is a partition. */
const isExposed = (wall, { spaces }) =>
  wall.faces.some(
    ({ spaceIndex }) =>
      spaceIndex === null || spaces[spaceIndex].area > MAX_USUAL_ROOM_AREA,
  );

/** Returns the `length` and `height` of each edge. A boundary is a wall lower than the house. */
const describeEdges = (space, layout) => {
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
    const isBoundary = !isHouseWall && !edge.isOpen;
    return {
      length: edge.length,
      height,
      isHouseWall,
      isBoundary,
      isExposed: isBoundary && isExposed(getWall(edge), layout),
    };
  });
};

const isMostOfPerimeter = (space, edges) =>
  sumLengths(edges) > space.perimeter / 2 + TOLERANCE;

const isDeeperThanVeranda = (space, edges) =>
  space.area >
  MAX_VERANDA_DEPTH * sumLengths(edges.filter(edge => edge.isHouseWall));

const isHouseSized = hole => getPolygonArea(hole) >= MIN_HOUSE_AREA;

const listInside = (hole, spaces) =>
  spaces.filter(({ polygon }) => isPointInPolygon(polygon[0], hole));

const holdsCourtyard = (hole, documentRooms) =>
  listInside(hole, documentRooms).some(room => room.isCourtyard);

const isBelowScreen = edge => edge.height < MIN_SCREEN_HEIGHT;

const isInsideBoundary = (space, edges) => {
  const boundaries = edges.filter(edge => edge.isBoundary);
  if (
    !isMostOfPerimeter(space, boundaries) ||
    !edges.some(edge => edge.isExposed)
  ) {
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
  const surroundsHouse =
    houseWalls.length > 0 && space.holes.some(isHouseSized);
  return (
    isTooLowForWing || surroundsHouse || space.area > MAX_UNDIVIDED_HOUSE_AREA
  );
};

const isVeranda = (space, edges) =>
  space.edges.some(edge => edge.isOpen) &&
  isMostOfPerimeter(space, edges.filter(isBelowScreen)) &&
  !isDeeperThanVeranda(space, edges);

const isAroundHouse = (space, layout, documentRooms) =>
  space.holes.some(
    hole =>
      isHouseSized(hole) &&
      space.area >= MIN_YARD_TO_HOUSE_RATIO * getPolygonArea(hole) &&
      !holdsCourtyard(hole, documentRooms) &&
      // One untyped space inside another can be a patio inside a house.
      (listInside(hole, layout.spaces).length > 1 ||
        listInside(hole, documentRooms).some(room => room.type !== 'other') ||
        space.area > MAX_UNDIVIDED_HOUSE_AREA),
  );

export const isYard = (space, layout, documentRooms) => {
  const edges = describeEdges(space, layout);
  return (
    isInsideBoundary(space, edges) ||
    (isAroundHouse(space, layout, documentRooms) && !isVeranda(space, edges))
  );
};

/** Whether a space that is not `isYard` is so like one that the user should be asked. */
export const resemblesYard = (space, { spaces, wallsById }, documentRooms) => {
  if (space.holes.some(hole => holdsCourtyard(hole, documentRooms))) {
    return false;
  }
  const isLowWall = edge =>
    !edge.isOpen && wallsById.get(edge.wallId).height <= MAX_SCREEN_HEIGHT;
  return (
    (spaces.length > 1 && space.area > MAX_USUAL_ROOM_AREA) ||
    space.holes.some(hole => getPolygonArea(hole) >= MIN_PATIO_AREA) ||
    space.edges.every(isLowWall)
  );
};
