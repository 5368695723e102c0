import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { drawingStyles } from '../../constants/drawingTheme.js';
import { spacing } from '../../constants/theme.js';

/** Fits `drawing` inside its parent view. */
const Thumbnail = ({ drawing }) => {
  const { minX, minY, maxX, maxY } = drawing.bounds;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${minX} ${minY} ${maxX - minX} ${maxY - minY}`}
      >
        {drawing.shapes.map(({ style, rings }, index) => (
          <Path
            key={index}
            d={rings.map(ring => `M${ring.join('L')}Z`).join('')}
            fillRule="evenodd"
            {...drawingStyles[style]}
          />
        ))}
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
