import { memo, useMemo } from 'react';
import {
  CustomBlending,
  DoubleSide,
  LinearFilter,
  LinearMipmapLinearFilter,
  NoBlending,
  NormalBlending,
  OneFactor,
  RepeatWrapping,
} from 'three';

import {
  createTexturePixels,
  TEXTURES,
} from '../../../domain/scene/mesh/textures.js';

const ANISOTROPY = 4;
const PLAIN_PATTERN = { resolution: 1, getBrightness: () => 1 };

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

/** Every lit surface shares one shader: three would compile another for no texture, and for opaque normal blending. */
export const LitMaterial = ({ name, canFade = false }) => (
  <meshLambertMaterial
    vertexColors
    transparent={canFade}
    blending={canFade ? NormalBlending : NoBlending}
    // Walls and roofs are single faces, so both sides have to cast shadows.
    shadowSide={DoubleSide}
  >
    <PatternTexture pattern={TEXTURES[name] ?? PLAIN_PATTERN} />
  </meshLambertMaterial>
);

const SurfaceMaterial = ({ name }) =>
  UNLIT_PROPS[name] ? (
    <meshBasicMaterial
      vertexColors
      depthWrite={false}
      toneMapped={false}
      {...UNLIT_PROPS[name]}
    />
  ) : (
    <LitMaterial name={name} />
  );

export default memo(SurfaceMaterial);
