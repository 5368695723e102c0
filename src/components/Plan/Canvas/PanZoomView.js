import { useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import MouseInput from './MouseInput';
import TouchRing from './TouchRing.js';
import { useCanvasGesture } from './useCanvasGesture.js';
import { getBaseScale } from './viewportMath.js';

const PanZoomSurface = ({ viewport, label, testID, handlers, children }) => {
  const { live, scale, controls } = viewport;
  const baseScale = getBaseScale(controls.scaleRange);
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  const emit = useCallback(
    (handlerName, pointer) => handlersRef.current[handlerName]?.(pointer),
    [],
  );
  const { gesture, touchState } = useCanvasGesture(viewport, emit, testID);

  const liveStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: live.get().x },
      { translateY: live.get().y },
      { scale: live.get().scale / baseScale },
    ],
  }));

  // The inner transform changes in the same commit as the content, so a new scale never flickers.
  return (
    <MouseInput viewport={viewport} emit={emit}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={label}
          testID={testID}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View
            testID={`${testID}-world`}
            style={[styles.layer, liveStyle]}
          >
            <View
              style={[
                styles.layer,
                { transform: [{ scale: baseScale / scale }] },
              ]}
            >
              {children}
            </View>
          </Animated.View>
          <TouchRing touchState={touchState} />
        </View>
      </GestureDetector>
    </MouseInput>
  );
};

/**
 * Fills its parent with `children` that pan and zoom. They are positioned
 * absolutely, at world coordinates times `viewport.scale`.
 *
 * `onPress`, `onDrag`, `onRelease` and `onHover` get `{ point, metresPerPixel,
 * isTouch }` in world units. `onPress` and `onDrag` may return true to pan with
 * that finger instead. `onCancel` follows a second finger, or a mouse that leaves.
 */
const PanZoomView = ({
  viewport,
  label,
  testID = 'canvas',
  style,
  children,
  ...handlers
}) => {
  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen under the top one has no size in browsers.
    if (layout.width > 0 && layout.height > 0) {
      viewport.controls.resize({ width: layout.width, height: layout.height });
    }
  };

  return (
    <View
      testID={`${testID}-frame`}
      onLayout={handleLayout}
      style={[styles.frame, style]}
    >
      {viewport.scale !== null && (
        <PanZoomSurface
          viewport={viewport}
          label={label}
          testID={testID}
          handlers={handlers}
        >
          {children}
        </PanZoomSurface>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});

export default PanZoomView;
