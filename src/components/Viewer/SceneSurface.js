import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';

import { createTouchTracker } from '../../domain/scene/camera/createTouchTracker.js';
import { createTouchGesture } from './createTouchGesture.js';
import RendererBoundary from './Scene/RendererBoundary.js';
import SceneCanvas from './Scene/SceneCanvas.js';
import { useDesktopInput } from './useDesktopInput';

/** The 3D picture, under a layer that takes the camera's gestures. `gestureRef` gets that gesture. */
const SceneSurface = ({
  canvasRef,
  gestureRef,
  scene,
  controller,
  frame,
  onFirstFrame,
  onError,
}) => {
  const { t } = useTranslation();
  const surfaceRef = useRef(null);
  const gesture = useMemo(
    () =>
      createTouchGesture(createTouchTracker(controller)).withRef(gestureRef),
    [controller, gestureRef],
  );
  useDesktopInput(surfaceRef, controller);

  return (
    <View style={StyleSheet.absoluteFill}>
      <RendererBoundary onError={onError}>
        <SceneCanvas
          ref={canvasRef}
          scene={scene}
          controller={controller}
          frame={frame}
          onFirstFrame={onFirstFrame}
        />
      </RendererBoundary>
      <GestureDetector gesture={gesture}>
        <View
          ref={surfaceRef}
          accessible
          role="img"
          aria-label={t(`viewer:pictures.${scene.view}`)}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
};

export default SceneSurface;
