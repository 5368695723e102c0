import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { canvasSizes } from '../../../constants/drawingTheme.js';
import { opacities, palette, radii, sizes } from '../../../constants/theme.js';

const RADIUS = canvasSizes.touchRingRadius;
const OPACITY = opacities.pressed;

/** The pressed state of a canvas: a ring around the finger, shown from the UI thread until it lifts or drags. */
const TouchRing = ({ touchState }) => {
  const animatedStyle = useAnimatedStyle(() => {
    const { phase, isTouch, grip } = touchState.get();
    const isShown = phase === 'press' && isTouch;
    const { x, y } = isShown ? grip : { x: 0, y: 0 };
    return {
      opacity: isShown ? OPACITY : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return (
    <Animated.View testID="touch-ring" style={[styles.ring, animatedStyle]} />
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: -RADIUS,
    left: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderWidth: sizes.borderStrong,
    borderColor: palette.brandAccent,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});

export default TouchRing;
