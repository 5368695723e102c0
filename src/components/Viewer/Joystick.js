import { useEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';

import { viewerSizes } from '../../constants/sceneTheme.js';
import { palette, radii, shadows } from '../../constants/theme.js';
import { scale, subtract } from '../../domain/geometry/point.js';
import { Icon } from '../Common/index.js';
import { createTouchGesture } from './createTouchGesture.js';

const RADIUS = viewerSizes.joystick / 2;
const TRAVEL = RADIUS - viewerSizes.joystickKnob / 2;
const DEAD_ZONE = 0.15 * TRAVEL;

/** Walks while one thumb holds it. It runs alongside `lookGestureRef`, so that the other thumb can look around. */
const Joystick = ({ controller, lookGestureRef }) => {
  const { t } = useTranslation();
  const [knobOffset] = useState(() => new Animated.ValueXY());

  const gesture = useMemo(() => {
    const moveKnob = offset => {
      const distance = Math.hypot(...offset);
      const [x, y] = scale(offset, TRAVEL / Math.max(distance, TRAVEL));
      knobOffset.setValue({ x, y });
      controller.setInput(
        distance < DEAD_ZONE
          ? {}
          : { forward: -y / TRAVEL, sideways: x / TRAVEL },
      );
    };
    const followTouch = ([{ point }]) =>
      moveKnob(subtract(point, [RADIUS, RADIUS]));
    return createTouchGesture({
      press: followTouch,
      move: followTouch,
      clear: () => moveKnob([0, 0]),
    }).simultaneousWithExternalGesture(lookGestureRef);
  }, [controller, knobOffset, lookGestureRef]);

  useEffect(() => () => controller.setInput({}), [controller]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="group"
        aria-label={t('viewer:walk.joystick')}
        collapsable={false}
        style={styles.base}
      >
        <Animated.View
          style={[
            styles.knob,
            { transform: knobOffset.getTranslateTransform() },
          ]}
        >
          <Icon name="walk" color="textLabel" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const createDiscStyle = (size, backgroundColor) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.round,
  backgroundColor,
});

const styles = StyleSheet.create({
  base: createDiscStyle(viewerSizes.joystick, palette.scrim),
  knob: {
    ...createDiscStyle(viewerSizes.joystickKnob, palette.surface),
    ...shadows.floating,
  },
});

export default Joystick;
