/** Small solids, in the local coordinates of an axis: x along it, y along its normal, z up. */
import { getAxisPoint } from '../../geometry/segment.js';
import { normalizeVector } from './faces.js';
import { addVertex, getBatch, isFrontFacing } from './mesh.js';

const LATHE_SEGMENT_COUNT = 14;
const AXES = [0, 1, 2];
const CORNERS = [0, 1, 2, 3, 4, 5, 6, 7];

// A box has a vertex for each corner and axis. Bit `axis` of a corner is set on the axis's high side.
const getVertexIndex = (corner, axis) => 3 * corner + axis;

const getUnitVertex = index =>
  AXES.map(
    axis => ((index / 3) & (1 << axis) ? 1 : -1) * (axis === index % 3 ? 2 : 1),
  );

const triangulateBoxFace = vertices =>
  vertices.slice(2).flatMap((vertex, index) => {
    const triangle = [vertices[0], vertices[index + 1], vertex];
    const [a, b, c] = triangle.map(getUnitVertex);
    return isFrontFacing(a, b, c, a) ? triangle : triangle.reverse();
  });

/** `listVertices(corner, axis, u, v)` returns a face's vertices, or none; u and v are the other axes. */
const listBoxIndices = listVertices =>
  CORNERS.flatMap(corner =>
    AXES.flatMap(axis =>
      triangulateBoxFace(
        listVertices(corner, axis, (axis + 1) % 3, (axis + 2) % 3),
      ),
    ),
  );

const BOX_INDICES = listBoxIndices((corner, axis, u, v) =>
  corner & ~(1 << axis)
    ? []
    : [0, 1 << u, (1 << u) | (1 << v), 1 << v].map(bits =>
        getVertexIndex(corner | bits, axis),
      ),
);

// The bevels join the same vertices, whose normals then blend into a rounded look.
const BEVELLED_BOX_INDICES = [
  ...BOX_INDICES,
  ...listBoxIndices((corner, axis, u, v) => {
    const farCorner = corner | (1 << axis);
    return farCorner === corner
      ? []
      : [
          getVertexIndex(corner, u),
          getVertexIndex(corner, v),
          getVertexIndex(farCorner, v),
          getVertexIndex(farCorner, u),
        ];
  }),
  ...CORNERS.flatMap(corner =>
    triangulateBoxFace(AXES.map(axis => getVertexIndex(corner, axis))),
  ),
];

/** Returns functions that add solids on `axis` at `elevation`. Boxes are cut off at `maxHeight`. */
export const createFrame = (mesh, axis, elevation, maxHeight = Infinity) => {
  const [originX, originY] = axis.start;
  const [dx, dy] = axis.direction;
  const normals = [
    [-dx, -dy, 0],
    [dx, dy, 0],
    [dy, -dx, 0],
    [-dy, dx, 0],
    [0, 0, -1],
    [0, 0, 1],
  ];

  const addLocalVertex = (batch, x, y, z, normal, color) =>
    addVertex(
      batch,
      originX + dx * x - dy * y,
      originY + dy * x + dx * y,
      elevation + z,
      normal,
      color,
    );

  /** `xs`, `ys` and `zs` are ascending `[min, max]` pairs. */
  const addBox = ({ material, color }, xs, ys, zs, bevel = 0) => {
    if (zs[0] >= maxHeight) {
      return;
    }
    const batch = getBatch(mesh, material);
    const base = batch.vertexCount;
    const top = Math.min(zs[1], maxHeight);
    for (let corner = 0; corner < CORNERS.length; corner++) {
      const xSide = corner & 1;
      const ySide = (corner >> 1) & 1;
      const zSide = corner >> 2;
      const x = xs[xSide];
      const y = ys[ySide];
      const z = zSide ? top : zs[0];
      const insetX = xSide ? x - bevel : x + bevel;
      const insetY = ySide ? y - bevel : y + bevel;
      const insetZ = zSide ? z - bevel : z + bevel;
      addLocalVertex(batch, x, insetY, insetZ, normals[xSide], color);
      addLocalVertex(batch, insetX, y, insetZ, normals[2 + ySide], color);
      addLocalVertex(batch, insetX, insetY, z, normals[4 + zSide], color);
    }
    const indices = bevel > 0 ? BEVELLED_BOX_INDICES : BOX_INDICES;
    for (let index = 0; index < indices.length; index += 3) {
      batch.indices.push(
        base + indices[index],
        base + indices[index + 1],
        base + indices[index + 2],
      );
    }
  };

  /** Revolves a `profile` of `[radius, z]` points, listed from the bottom outside, about `[x, y]`. */
  const addLathe = ({ material, color }, [x, y], profile, yScale = 1) => {
    const batch = getBatch(mesh, material);
    profile.slice(1).forEach(([radius, z], index) => {
      const [lastRadius, lastZ] = profile[index];
      const [outwards, , upwards] = normalizeVector([
        z - lastZ,
        0,
        lastRadius - radius,
      ]);
      const base = batch.vertexCount;
      for (let segment = 0; segment < LATHE_SEGMENT_COUNT; segment++) {
        const angle = (2 * Math.PI * segment) / LATHE_SEGMENT_COUNT;
        const cosine = Math.cos(angle);
        const sine = Math.sin(angle);
        const normal = [
          (dx * cosine - dy * sine) * outwards,
          (dy * cosine + dx * sine) * outwards,
          upwards,
        ];
        addLocalVertex(
          batch,
          x + lastRadius * cosine,
          y + lastRadius * sine * yScale,
          lastZ,
          normal,
          color,
        );
        addLocalVertex(
          batch,
          x + radius * cosine,
          y + radius * sine * yScale,
          z,
          normal,
          color,
        );
        const first = base + 2 * segment;
        const next = base + 2 * ((segment + 1) % LATHE_SEGMENT_COUNT);
        batch.indices.push(first, first + 1, next, next, first + 1, next + 1);
      }
    });
  };

  const getPoint = (x, y, z) => [...getAxisPoint(axis, x, y), elevation + z];

  return { mesh, addBox, addLathe, getPoint };
};

/** Returns the `[min, max]` pair of `size` around `center`. */
export const getSpan = (size, center = 0) => [
  center - size / 2,
  center + size / 2,
];

/** Returns the pair from `near` to `far` on the positive or negative `side` of zero. */
export const getSideSpan = (side, near, far) =>
  side > 0 ? [near, far] : [-far, -near];
