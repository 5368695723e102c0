import { sumBy } from '../geometry/collections.js';
import { getPolygonArea, isPointInPolygon } from '../geometry/polygon.js';

const MIN_HOUSE_AREA = 20;
// A lower wall is a veranda's balustrade, and a higher one can carry a roof.
const BOUNDARY_WALL_HEIGHT_RANGE = { min: 1.5, max: 2.1 };
// A narrower ring around a house is a veranda or a corridor.
const MIN_YARD_TO_HOUSE_RATIO = 1.5;

const isAroundHouse = (space, rooms) => {
  const isHouse = hole => {
    const area = getPolygonArea(hole);
    return (
      area >= MIN_HOUSE_AREA &&
      space.area >= MIN_YARD_TO_HOUSE_RATIO * area &&
      !rooms.some(
        room => room.isCourtyard && isPointInPolygon(room.polygon[0], hole),
      )
    );
  };
  return space.holes.some(isHouse) && !space.edges.some(edge => edge.isOpen);
};

const isInsideBoundaryWall = ({ edges, perimeter }, wallsById) => {
  const { min, max } = BOUNDARY_WALL_HEIGHT_RANGE;
  const getHeight = edge =>
    edge.isOpen ? 0 : wallsById.get(edge.wallId).height;
  const boundaryEdges = edges.filter(
    edge => getHeight(edge) >= min && getHeight(edge) <= max,
  );
  return (
    sumBy(boundaryEdges, edge => edge.length) > perimeter / 2 &&
    edges.some(edge => getHeight(edge) > max)
  );
};

/** Whether `space` is the ground between a house and the wall of its plot. */
export const isYard = (space, wallsById, rooms) =>
  isAroundHouse(space, rooms) || isInsideBoundaryWall(space, wallsById);
