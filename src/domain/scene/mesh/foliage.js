import { IcosahedronGeometry } from 'three';

import { normalizeVector } from './faces.js';
import { addVertex, getBatch, scaleColor, toLinearColor } from './mesh.js';
import { hashToUnit } from './noise.js';

/** Returns the facets of a lumpy unit sphere. */
const createFacets = () => {
  const { position } = new IcosahedronGeometry(1, 1).attributes;
  const readPoint = index => {
    const point = [
      position.getX(index),
      position.getZ(index),
      position.getY(index),
    ];
    const [x, y, z] = point.map(value => Math.round(20 * value));
    const radius = 0.88 + 0.12 * hashToUnit(x + 50 * y, z);
    return point.map(value => value * radius);
  };
  return Array.from({ length: position.count / 3 }, (_, index) => {
    const [a, b, c] = [0, 1, 2].map(offset => readPoint(3 * index + offset));
    return {
      points: [a, b, c],
      normal: normalizeVector(
        a.map((value, axis) => value + b[axis] + c[axis]),
      ),
    };
  });
};

const FACETS = createFacets();

/** Adds a clump of leaves around a 3D `center`. It is darker underneath. */
export const addFoliage = (mesh, hex, center, radius, heightScale = 0.85) => {
  const batch = getBatch(mesh, 'matte');
  const [x, y, z] = center;
  const leafColor = toLinearColor(hex);
  FACETS.forEach(({ points, normal }) => {
    const base = batch.vertexCount;
    const color = scaleColor(
      leafColor,
      0.75 + 0.25 * normal[2] + 0.2 * hashToUnit(base),
    );
    for (let index = 0; index < points.length; index++) {
      const point = points[index];
      addVertex(
        batch,
        x + point[0] * radius,
        y + point[1] * radius,
        z + point[2] * radius * heightScale,
        normal,
        color,
      );
    }
    batch.indices.push(base, base + 1, base + 2);
  });
};
