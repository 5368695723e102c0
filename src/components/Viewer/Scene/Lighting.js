import { useEffect, useLayoutEffect, useRef } from 'react';
import { useThree } from '@react-three/fiber';

import { sceneLights } from '../../../constants/sceneTheme.js';
import {
  getHeading,
  getViewAxes,
} from '../../../domain/scene/camera/viewAxes.js';

const SHADOW_MAP_SIZE = [2048, 2048];
const SHADOW_SOFTNESS = 1.6;

// The shadowed area reaches this far beyond the house, to take in the trees.
const GARDEN_WIDTH = 11;

// The sun is placed from the front of the house, so that the entrance is always lit.
const SUN_BEARING_DEG = 42;
const FILL_BEARING_DEG = -146;
const SUN_ALTITUDES_DEG = { overview: 34, openModel: 58, eyeLevel: 34 };

const getLightPosition = (site, bearing, altitude, distance) => {
  const { forward } = getViewAxes({
    heading: getHeading(site.front) + bearing,
    pitch: altitude,
  });
  return [forward[0], forward[2], forward[1]].map(value => value * distance);
};

const Lighting = ({ scene }) => {
  const { site, view, building } = scene;
  const gl = useThree(state => state.gl);
  const invalidate = useThree(state => state.invalidate);
  const sunRef = useRef(null);
  const lights = view === 'eyeLevel' ? sceneLights.indoor : sceneLights.outdoor;
  const reach = Math.max(
    site.radius + GARDEN_WIDTH,
    building.height + site.radius,
  );

  // The sun never moves, so shadows are rendered once for each scene and not for each frame.
  useLayoutEffect(() => {
    const { position, target, shadow } = sunRef.current;
    target.position.set(site.center[0], 0, site.center[1]);
    target.updateMatrixWorld();
    position
      .fromArray(
        getLightPosition(
          site,
          SUN_BEARING_DEG,
          SUN_ALTITUDES_DEG[view],
          2 * reach,
        ),
      )
      .add(target.position);
    Object.assign(shadow.camera, {
      left: -reach,
      right: reach,
      bottom: -reach,
      top: reach,
      far: 4 * reach,
    });
    shadow.camera.updateProjectionMatrix();
    shadow.normalBias = (3 * reach) / SHADOW_MAP_SIZE[0];
    shadow.bias = -0.015 / shadow.camera.far;
    shadow.needsUpdate = true;
    invalidate();
  }, [scene, site, view, reach, invalidate]);

  useEffect(() => {
    const redraw = () => {
      sunRef.current.shadow.needsUpdate = true;
      invalidate();
    };
    gl.domElement.addEventListener('webglcontextrestored', redraw);
    return () =>
      gl.domElement.removeEventListener('webglcontextrestored', redraw);
  }, [gl, invalidate]);

  return (
    <>
      <hemisphereLight
        color={lights.sky}
        groundColor={lights.ground}
        intensity={lights.ambientIntensity}
      />
      <directionalLight
        ref={sunRef}
        castShadow
        color={lights.sun}
        intensity={lights.sunIntensity}
        shadow-autoUpdate={false}
        shadow-mapSize={SHADOW_MAP_SIZE}
        shadow-radius={SHADOW_SOFTNESS}
      />
      <directionalLight
        position={getLightPosition(site, FILL_BEARING_DEG, 15, 1)}
        intensity={lights.fillIntensity}
      />
    </>
  );
};

export default Lighting;
