import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Canvas } from '@react-three/fiber';

import CameraDriver from './CameraDriver.js';
import Layer from './Layer.js';
import Lighting from './Lighting.js';
import Surroundings from './Surroundings.js';

const CAMERA_PROPS = { manual: true };

/** The one scene of phones and browsers. It takes no touches: gestures drive `controller` instead. */
const SceneCanvas = ({ ref, scene, controller, frame }) => {
  const viewRef = useRef(null);
  return (
    <View ref={viewRef} collapsable={false} style={styles.canvas}>
      {/* With no tone mapping, a chosen paint stays close to its swatch. */}
      <Canvas
        flat
        frameloop="demand"
        shadows="percentage"
        camera={CAMERA_PROPS}
      >
        <CameraDriver
          ref={ref}
          viewRef={viewRef}
          controller={controller}
          frame={frame}
        />
        <Lighting scene={scene} />
        <Surroundings scene={scene} />
        <Layer batches={scene.house} />
        <Layer batches={scene.roof} />
        <Layer batches={scene.furniture} />
      </Canvas>
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});

export default memo(SceneCanvas);
