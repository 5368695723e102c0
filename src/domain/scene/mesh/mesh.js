/**
 * Collects triangles in one batch for each material, which is one draw call.
 * Input is `[x, y, elevation]`; output is three's `[x, elevation, y]`.
 */
import { Color } from 'three';

import { TEXTURES } from './textures.js';

const linearColorsByHex = new Map();

export const toLinearColor = hex => {
  if (!linearColorsByHex.has(hex)) {
    linearColorsByHex.set(hex, [...new Color(hex).toArray(), 1]);
  }
  return linearColorsByHex.get(hex);
};

export const scaleColor = (color, factor) => [
  color[0] * factor,
  color[1] * factor,
  color[2] * factor,
  color[3],
];

export const toTranslucentColor = (hex, alpha) => [
  ...toLinearColor(hex).slice(0, 3),
  alpha,
];

/** `material` is `matte`, `glass`, `shade`, `sky` or a key of TEXTURES. */
export const createSurface = (hex, material = 'matte', alpha = 1) => ({
  material,
  color: toTranslucentColor(hex, alpha),
});

export const createMatteSurfaces = hexColorsByName =>
  Object.fromEntries(
    Object.entries(hexColorsByName).map(([name, hex]) => [
      name,
      createSurface(hex),
    ]),
  );

const INITIAL_VERTEX_CAPACITY = 1024;

const growArray = array => {
  const grownArray = new Float32Array(2 * array.length);
  grownArray.set(array);
  return grownArray;
};

export const getBatch = (mesh, material) => {
  if (!mesh.has(material)) {
    mesh.set(material, {
      material,
      textureSize: TEXTURES[material]?.size,
      vertexCount: 0,
      positions: new Float32Array(3 * INITIAL_VERTEX_CAPACITY),
      normals: new Float32Array(3 * INITIAL_VERTEX_CAPACITY),
      colors: new Float32Array(4 * INITIAL_VERTEX_CAPACITY),
      uvs: [],
      indices: [],
    });
  }
  return mesh.get(material);
};

/** Textures are projected in metres: u runs level along the face and v up its slope. */
const addUv = ({ uvs, textureSize }, x, y, z, normal) => {
  const sine = Math.hypot(normal[0], normal[1]);
  if (sine < 1e-6) {
    uvs.push(x / textureSize[0], y / textureSize[1]);
    return;
  }
  const along = (x * normal[1] - y * normal[0]) / sine;
  const outwards = (x * normal[0] + y * normal[1]) / sine;
  uvs.push(
    along / textureSize[0],
    (z * sine - outwards * normal[2]) / textureSize[1],
  );
};

export const addVertex = (batch, x, y, z, normal, color) => {
  const offset = 3 * batch.vertexCount;
  const colorOffset = 4 * batch.vertexCount;
  if (offset === batch.positions.length) {
    batch.positions = growArray(batch.positions);
    batch.normals = growArray(batch.normals);
    batch.colors = growArray(batch.colors);
  }
  const { positions, normals, colors } = batch;
  positions[offset] = x;
  positions[offset + 1] = z;
  positions[offset + 2] = y;
  normals[offset] = normal[0];
  normals[offset + 1] = normal[2];
  normals[offset + 2] = normal[1];
  colors[colorOffset] = color[0];
  colors[colorOffset + 1] = color[1];
  colors[colorOffset + 2] = color[2];
  colors[colorOffset + 3] = color[3];
  if (batch.textureSize) {
    addUv(batch, x, y, z, normal);
  }
  batch.vertexCount += 1;
};

/** True when the triangle, once in three's axes, is anticlockwise as seen from `normal`. */
export const isFrontFacing = (a, b, c, normal) => {
  const ux = b[0] - a[0];
  const uy = b[1] - a[1];
  const uz = b[2] - a[2];
  const vx = c[0] - a[0];
  const vy = c[1] - a[1];
  const vz = c[2] - a[2];
  return (
    (uy * vz - uz * vy) * normal[0] +
      (uz * vx - ux * vz) * normal[1] +
      (ux * vy - uy * vx) * normal[2] <
    0
  );
};

export const createMesh = () => new Map();

/** Returns the batches of a finished `mesh`, with typed arrays. */
export const listBatches = mesh =>
  Array.from(mesh.values(), batch => ({
    material: batch.material,
    positions: batch.positions.slice(0, 3 * batch.vertexCount),
    normals: batch.normals.slice(0, 3 * batch.vertexCount),
    colors: batch.colors.slice(0, 4 * batch.vertexCount),
    uvs: new Float32Array(batch.uvs),
    indices: new Uint32Array(batch.indices),
  }));
