import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing } from '../../constants/theme.js';
import DrawingShapes from './DrawingShapes.js';

// Thumbnails are stored to the centimetre.
const UNITS_PER_METRE = 100;

/** Fits `drawing` inside its parent view. */
const Thumbnail = ({ drawing }) => {
  const { minX, minY, maxX, maxY } = drawing.bounds;
  const viewBox = [minX, minY, maxX - minX, maxY - minY]
    .map(metres => metres * UNITS_PER_METRE)
    .join(' ');
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <DrawingShapes shapes={drawing.shapes} scale={UNITS_PER_METRE} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
  },
});

export default memo(Thumbnail);
