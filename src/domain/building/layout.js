/** Everything that depends only on a level's walls. It is the costly part of a level, cached by the walls array. */
import { getBounds } from '../geometry/bounds.js';
import { indexById } from '../geometry/collections.js';
import { TOLERANCE } from '../geometry/point.js';
import { getOrientedBox, orientPolygon } from '../geometry/polygon.js';
import {
  createRegion,
  findInteriorPoint,
  getRings,
} from '../geometry/region.js';
import { projectSegment } from '../geometry/segment.js';
import { findContacts } from './contacts.js';
import { findWallEdges } from './edges.js';
import { memoizeByObject } from './memoize.js';
import { getBodyOutline } from './outlines.js';
import { getEnclosure } from './spaces.js';
import { removeSpurs } from './spurs.js';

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

const findEnvelope = (components, walls) =>
  removeSpurs(
    components
      .filter(({ spaces }) => spaces.length > 0)
      .map(({ outline }) => createRegion(outline)),
    {
      walls,
      roomRegions: components.flatMap(({ spaces }) => spaces),
      isOpenAir: face => face.spaceIndex === null,
    },
  );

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
    wallsById,
    spaces,
    outsideEdges,
    envelope: findEnvelope(components, walls),
    bounds: getBounds(walls.flatMap(wall => wall.outline)),
  };
});
