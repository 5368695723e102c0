import { useRef } from 'react';
import { useFrame } from '@react-three/fiber';

import { dot, getDirection } from '../../../domain/geometry/point.js';
import { clamp } from '../../../domain/geometry/segment.js';
import Layer from './Layer.js';
import { LitMaterial } from './SurfaceMaterial.js';
import { useBatchGeometry } from './useBatchGeometry.js';

// Cosines of the angle at the house between a tree and the camera.
const FADE_START = 0.25;
const FADE_END = 0.5;

const Sky = ({ batches }) => {
  const domeRef = useRef(null);
  useFrame(({ camera }) => {
    domeRef.current.position.copy(camera.position);
    domeRef.current.scale.setScalar(camera.far / 2);
  });
  return (
    <group ref={domeRef}>
      <Layer batches={batches} />
    </group>
  );
};

/** Fades out as the orbiting camera passes behind it. */
const Tree = ({ tree, center, canFade }) => {
  const meshRef = useRef(null);
  useFrame(({ camera: { position } }) => {
    const cosine = dot(
      tree.direction,
      getDirection(center, [position.x, position.z]),
    );
    const { material } = meshRef.current;
    material.opacity = canFade
      ? clamp((FADE_END - cosine) / (FADE_END - FADE_START), 0, 1)
      : 1;
    material.depthWrite = material.opacity > 0;
  });
  return (
    <mesh ref={meshRef} geometry={useBatchGeometry(tree.batches[0])} castShadow>
      <LitMaterial canFade name="matte" />
    </mesh>
  );
};

const Surroundings = ({ scene }) => (
  <>
    <Sky batches={scene.sky} />
    <Layer batches={scene.garden} />
    {scene.trees.map((tree, index) => (
      <Tree
        key={index}
        tree={tree}
        center={scene.site.center}
        canFade={scene.view !== 'eyeLevel'}
      />
    ))}
  </>
);

export default Surroundings;
