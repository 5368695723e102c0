import { memo, useMemo } from 'react';
import {
  CustomBlending,
  DoubleSide,
  LinearFilter,
  LinearMipmapLinearFilter,
  OneFactor,
  RepeatWrapping,
} from 'three';

import {
  createTexturePixels,
  TEXTURES,
} from '../../../domain/scene/mesh/textures.js';

const ANISOTROPY = 4;

const UNLIT_PROPS = {
  glass: { transparent: true },
  shade: {
    transparent: true,
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -2,
  },
  // The sky is drawn first, in the opaque pass, where only custom blending applies.
  sky: {
    depthTest: false,
    fog: false,
    side: DoubleSide,
    blending: CustomBlending,
    blendSrcAlpha: OneFactor,
  },
};

const PatternTexture = ({ pattern }) => {
  const pixels = useMemo(() => createTexturePixels(pattern), [pattern]);
  return (
    <dataTexture
      attach="map"
      args={[pixels, pattern.resolution, pattern.resolution]}
      wrapS={RepeatWrapping}
      wrapT={RepeatWrapping}
      magFilter={LinearFilter}
      minFilter={LinearMipmapLinearFilter}
      anisotropy={ANISOTROPY}
      generateMipmaps
      needsUpdate
    />
  );
};

const SurfaceMaterial = ({ name }) =>
  UNLIT_PROPS[name] ? (
    <meshBasicMaterial
      vertexColors
      depthWrite={false}
      toneMapped={false}
      {...UNLIT_PROPS[name]}
    />
  ) : (
    // Walls and roofs are single faces, so both sides have to cast shadows.
    <meshLambertMaterial vertexColors shadowSide={DoubleSide}>
      {TEXTURES[name] && <PatternTexture pattern={TEXTURES[name]} />}
    </meshLambertMaterial>
  );

export default memo(SurfaceMaterial);
