/** Flat faces, in plan coordinates. */
import { ShapeUtils, Vector2 } from 'three';

import { houseColors } from '../../../constants/sceneTheme.js';
import { getPolygonEdges, orientPolygon } from '../../geometry/polygon.js';
import { getRings } from '../../geometry/region.js';
import { createAxis, getAxisPoint } from '../../geometry/segment.js';
import {
  addVertex,
  getBatch,
  isFrontFacing,
  toTranslucentColor,
} from './mesh.js';

export const UP = [0, 0, 1];
export const DOWN = [0, 0, -1];

export const liftTo = (point, elevation) => [point[0], point[1], elevation];

export const negateVector = vector => vector.map(value => -value);

export const normalizeVector = vector => {
  const length = Math.hypot(vector[0], vector[1], vector[2]) || 1;
  return [vector[0] / length, vector[1] / length, vector[2] / length];
};

/** A surface with `colors` has one for each point. */
const addTriangles = (mesh, surface, points, triangles, normal) => {
  const batch = getBatch(mesh, surface.material);
  const base = batch.vertexCount;
  points.forEach((point, index) =>
    addVertex(
      batch,
      point[0],
      point[1],
      point[2],
      normal,
      surface.colors?.[index] ?? surface.color,
    ),
  );
  triangles.forEach(triangle => {
    const a = triangle[0];
    const b = triangle[1];
    const c = triangle[2];
    if (isFrontFacing(points[a], points[b], points[c], normal)) {
      batch.indices.push(base + a, base + b, base + c);
    } else {
      batch.indices.push(base + a, base + c, base + b);
    }
  });
};

/** Adds a fan of triangles from the first of the 3D `points`, visible from `normal`. */
export const addPolygon = (mesh, surface, points, normal) =>
  addTriangles(
    mesh,
    surface,
    points,
    points.slice(2).map((_, index) => [0, index + 1, index + 2]),
    normal,
  );

/** Adds a plane face that is not vertical, from its 3D outer ring and holes. */
export const addRings = (mesh, surface, rings, normal) => {
  const [outer, ...holes] = rings.map(ring =>
    ring.map(point => new Vector2(point[0], point[1])),
  );
  addTriangles(
    mesh,
    surface,
    rings.flat(),
    ShapeUtils.triangulateShape(outer, holes),
    normal,
  );
};

export const addLevelFaces = (mesh, surface, regions, elevation, normal = UP) =>
  regions.forEach(region =>
    addRings(
      mesh,
      surface,
      getRings(region).map(ring => ring.map(point => liftTo(point, elevation))),
      normal,
    ),
  );

/** Adds the vertical rectangle over `axis`, visible from its normal. Its bottom corners come first. */
export const addUpright = (
  mesh,
  surface,
  { start, end, normal },
  bottom,
  top,
) =>
  addPolygon(
    mesh,
    surface,
    [
      liftTo(start, bottom),
      liftTo(end, bottom),
      liftTo(end, top),
      liftTo(start, top),
    ],
    liftTo(normal, 0),
  );

/** Returns the edges of `regions`, with normals that point out of them. */
export const getOutwardEdges = regions =>
  regions
    .flatMap(({ outer, holes }) => [
      orientPolygon(outer, -1),
      ...holes.map(hole => orientPolygon(hole)),
    ])
    .flatMap(getPolygonEdges);

export const addSides = (mesh, surface, regions, bottom, top) =>
  getOutwardEdges(regions).forEach(edge =>
    addUpright(mesh, surface, edge, bottom, top),
  );

export const addPrism = (mesh, surface, regions, bottom, top) => {
  addSides(mesh, surface, regions, bottom, top);
  addLevelFaces(mesh, surface, regions, top);
  addLevelFaces(mesh, surface, regions, bottom, DOWN);
};

/** Adds a beam with plumb sides and ends. `bottom` and `top` are heights above the line between two 3D points. */
export const addBeam = (mesh, surface, [start, end], width, [bottom, top]) => {
  const axis = createAxis(start, end);
  const getSection = (offset, elevation) =>
    [
      [-1, bottom],
      [1, bottom],
      [1, top],
      [-1, top],
    ].map(([side, height]) =>
      liftTo(
        getAxisPoint(axis, offset, (side * width) / 2),
        elevation + height,
      ),
    );
  const near = getSection(0, start[2]);
  const far = getSection(axis.length, end[2]);
  const fall = start[2] - end[2];
  const forwards = liftTo(axis.direction, 0);
  const sideways = liftTo(axis.normal, 0);
  const upwards = normalizeVector([
    forwards[0] * fall,
    forwards[1] * fall,
    axis.length,
  ]);
  [negateVector(upwards), sideways, upwards, negateVector(sideways)].forEach(
    (normal, index) => {
      const next = (index + 1) % 4;
      addPolygon(
        mesh,
        surface,
        [near[index], near[next], far[next], far[index]],
        normal,
      );
    },
  );
  addPolygon(mesh, surface, near, negateVector(forwards));
  addPolygon(mesh, surface, far, forwards);
};

/** Stands in for ambient occlusion: a translucent dark face with one of `alphas` at each point. */
export const createShadeSurface = alphas => ({
  material: 'shade',
  colors: alphas.map(alpha => toTranslucentColor(houseColors.shade, alpha)),
});

/** Adds a level strip that runs from `axis` to `width` along its normal. */
export const addStrip = (mesh, surface, axis, width, elevation, normal = UP) =>
  addPolygon(
    mesh,
    surface,
    [
      axis.start,
      axis.end,
      getAxisPoint(axis, axis.length, width),
      getAxisPoint(axis, 0, width),
    ].map(point => liftTo(point, elevation)),
    normal,
  );
