import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Canvas } from '@react-three/fiber';

import CameraDriver from './CameraDriver.js';
import FirstFrameReporter from './FirstFrameReporter.js';
import Layer from './Layer.js';
import Lighting from './Lighting.js';
import Surroundings from './Surroundings.js';

const CAMERA_PROPS = { manual: true };
// In browsers, the first frame would otherwise wait 50 ms for the canvas's size.
const RESIZE_OPTIONS = { debounce: 0 };

// The driver then links the shaders in parallel, instead of one for each draw call of the first frame.
const compileShaders = ({ gl, scene, camera }) => gl.compile(scene, camera);

/** The one scene of phones and browsers. It takes no touches: gestures drive `controller` instead. */
const SceneCanvas = ({ ref, scene, controller, frame, onFirstFrame }) => {
  const viewRef = useRef(null);
  return (
    <View ref={viewRef} collapsable={false} style={styles.canvas}>
      {/* With no tone mapping, a chosen paint stays close to its swatch. */}
      <Canvas
        flat
        frameloop="demand"
        shadows="percentage"
        camera={CAMERA_PROPS}
        resize={RESIZE_OPTIONS}
        onCreated={compileShaders}
      >
        <CameraDriver
          ref={ref}
          viewRef={viewRef}
          controller={controller}
          frame={frame}
        />
        <FirstFrameReporter onFirstFrame={onFirstFrame} />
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
