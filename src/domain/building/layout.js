/** Everything that depends only on a level's walls. It is the costly part of a level, cached by the walls array. */
import { getBounds } from '../geometry/bounds.js';
import { removeNarrowParts, unionRegions } from '../geometry/clipping.js';
import { indexById, sumBy } from '../geometry/collections.js';
import { TOLERANCE } from '../geometry/point.js';
import { getOrientedBox, orientPolygon } from '../geometry/polygon.js';
import {
  createRegion,
  findInteriorPoint,
  getRings,
} from '../geometry/region.js';
import { getIntervalOverlap, projectSegment } from '../geometry/segment.js';
import { findContacts } from './contacts.js';
import { findWallEdges } from './edges.js';
import { memoizeByObject } from './memoize.js';
import { getBodyOutline } from './outlines.js';
import { getEnclosure } from './spaces.js';

const SPUR_WIDTH_MARGIN = 0.01;

const measureSpace = (space, joins) => {
  const box = getOrientedBox(space.outer);
  const isRectangular =
    box.width * box.depth - space.area < space.perimeter * TOLERANCE;
  return {
    polygon: space.outer,
    holes: space.holes,
    region: space,
    area: space.area,
    perimeter: space.perimeter,
    bounds: getBounds(space.outer),
    labelPoint: isRectangular ? box.center : findInteriorPoint(space, box),
    width: box.width,
    depth: box.depth,
    widthDirection: box.xAxis,
    isRectangular,
    edges: findWallEdges(getRings(space), joins),
  };
};

const measureWall = (body, joins) => {
  const { id, x1, y1, x2, y2, height, material } = body.wall;
  const { start, end, direction, normal, length, isOpen } = body;
  const outline = getBodyOutline(body);
  return {
    id,
    x1,
    y1,
    x2,
    y2,
    height,
    material,
    start,
    end,
    direction,
    normal,
    length,
    isOpen,
    thickness: 2 * body.halfThickness,
    outline,
    bounds: getBounds(outline),
    faces: [],
    ...findContacts(body, joins.findNearbyBodies(body.bounds)),
  };
};

/** Returns the length over which a face in `faces` has a face in `otherFaces` on the wall's other side. */
export const getBackToBackLength = (faces, otherFaces) =>
  sumBy(faces, face =>
    sumBy(otherFaces, other =>
      other.side === face.side
        ? 0
        : Math.max(0, getIntervalOverlap(face, other)),
    ),
  );

/** A spur has the outside on both sides, like a garden wall. It carries no slab or roof. */
const isSpur = wall => {
  const outsideFaces = wall.faces.filter(face => face.spaceIndex === null);
  return getBackToBackLength(outsideFaces, outsideFaces) > TOLERANCE;
};

const findEnvelope = (components, walls) => {
  const regions = components
    .filter(({ spaces }) => spaces.length > 0)
    .map(({ outline }) => createRegion(outline));
  const spurThicknesses = walls.filter(isSpur).map(wall => wall.thickness);
  if (spurThicknesses.length === 0) {
    return regions;
  }
  // Removing a thick spur must not take the sharp corner of a room with it.
  return unionRegions([
    ...removeNarrowParts(
      regions,
      Math.max(...spurThicknesses) + SPUR_WIDTH_MARGIN,
    ),
    ...components.flatMap(({ spaces }) => spaces),
  ]);
};

export const getLayout = memoizeByObject(documentWalls => {
  const { joins, components, spaces: regions } = getEnclosure(documentWalls);
  const spaces = regions.map(space => measureSpace(space, joins));
  const walls = joins.allBodies.map(body => measureWall(body, joins));
  const outsideEdges = findWallEdges(
    components.map(({ outline }) => orientPolygon(outline, -1)),
    joins,
  );

  const wallsById = indexById(walls);
  const addFaces = (edges, spaceIndex) =>
    edges.forEach(({ wallId, side, start, end }) => {
      if (side !== 0) {
        const wall = wallsById.get(wallId);
        const { from, to } = projectSegment(wall, start, end);
        wall.faces.push({ side, from, to, spaceIndex });
      }
    });
  spaces.forEach((space, spaceIndex) => addFaces(space.edges, spaceIndex));
  addFaces(outsideEdges, null);

  return {
    walls,
    spaces,
    outsideEdges,
    envelope: findEnvelope(components, walls),
    bounds: getBounds(walls.flatMap(wall => wall.outline)),
  };
});
