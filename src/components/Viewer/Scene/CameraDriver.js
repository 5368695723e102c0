import { useEffect, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useFrame, useThree } from '@react-three/fiber';

import { siteColors } from '../../../constants/sceneTheme.js';
import {
  getSnapshotFrame,
  SNAPSHOT_ASPECT,
} from '../../../domain/scene/snapshots.js';
import { captureSnapshot } from './captureSnapshot';

const HAZE_DEPTH = 260;
const RESIZE_REDRAW_DELAY_MS = 250;

/** Centres the view on `frame`, a rectangle of the surface, and lets the scene run on beyond it. */
const aimCamera = (camera, pose, frame, surface) => {
  const [x, y, elevation] = pose.position;
  const { forward } = pose;
  camera.position.set(x, elevation, y);
  camera.lookAt(x + forward[0], elevation + forward[2], y + forward[1]);
  camera.fov = (Math.atan(pose.verticalTangent) * 360) / Math.PI;
  camera.near = pose.near;
  camera.far = pose.clearDistance + HAZE_DEPTH;
  camera.setViewOffset(
    frame.width,
    frame.height,
    -frame.x,
    -frame.y,
    surface.width,
    surface.height,
  );
};

/** Renders a frame whenever `controller` changes. `ref` gets `takeSnapshot()`. */
const CameraDriver = ({ ref, viewRef, controller, frame }) => {
  const getState = useThree(state => state.get);
  const surfaceWidth = useThree(state => state.size.width);
  const surfaceHeight = useThree(state => state.size.height);
  const snapshotSurfaceRef = useRef(null);

  useLayoutEffect(() => {
    const { invalidate } = getState();
    invalidate();
    return controller.subscribe(() => invalidate());
  }, [controller, frame, getState]);

  // expo-gl resizes its buffers some time after layout, which discards the frame drawn for the new size.
  useEffect(() => {
    if (Platform.OS === 'web') {
      return undefined;
    }
    const timer = setTimeout(
      () => getState().invalidate(2),
      RESIZE_REDRAW_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [getState, surfaceWidth, surfaceHeight]);

  useFrame(({ camera, scene, size }, elapsedSeconds) => {
    const snapshotSurface = snapshotSurfaceRef.current;
    if (snapshotSurface) {
      aimCamera(
        camera,
        controller.getSnapshotPose(SNAPSHOT_ASPECT),
        getSnapshotFrame(snapshotSurface),
        snapshotSurface,
      );
    } else {
      controller.advance(elapsedSeconds);
      aimCamera(camera, controller.getPose(), frame, size);
    }
    scene.fog.near = camera.far - HAZE_DEPTH;
    scene.fog.far = camera.far;
  });

  // Android replaces the GL surface after a pause, and the old scene unmounts last: it must not clear `ref`.
  useLayoutEffect(() => {
    ref.current = {
      takeSnapshot: async () => {
        const { gl, size, advance, invalidate } = getState();
        const renderSnapshot = surface => {
          snapshotSurfaceRef.current = surface;
          advance(performance.now());
        };
        try {
          return await captureSnapshot({ gl, size, viewRef, renderSnapshot });
        } finally {
          snapshotSurfaceRef.current = null;
          invalidate();
        }
      },
    };
  });

  return <fog attach="fog" args={[siteColors.haze]} />;
};

export default CameraDriver;
