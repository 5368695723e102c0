import { useEffect, useMemo } from 'react';
import { BufferAttribute, BufferGeometry, Sphere } from 'three';

const createGeometry = ({ positions, normals, colors, uvs, indices }) => {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute('color', new BufferAttribute(colors, 4))
    .setIndex(new BufferAttribute(indices, 1));
  if (uvs.length > 0) {
    geometry.setAttribute('uv', new BufferAttribute(uvs, 2));
  }
  // A batch spans the house and is never culled, so three need not scan its vertices for bounds.
  geometry.boundingSphere = new Sphere(undefined, Infinity);
  return geometry;
};

/** Returns the geometry of a batch, and frees its GPU buffers when the batch goes. */
export const useBatchGeometry = batch => {
  const geometry = useMemo(() => createGeometry(batch), [batch]);
  useEffect(() => () => geometry.dispose(), [geometry]);
  return geometry;
};
