import { StyleSheet, View } from 'react-native';

import { importSizes, MARKER_COLOR } from '../../constants/importTheme.js';
import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import JobImage from './JobImage.js';

const RADIUS = importSizes.magnifier / 2;

/** Enlarges the image around `point`, in the top corner away from it. With no point it stays mounted, so its image stays decoded. */
const Magnifier = ({ job, point, viewport: { scale, paintedBounds } }) => {
  const [x, y] = point ?? [0, 0];
  const magnifiedScale = scale * importSizes.magnification;
  const isPointOnLeft = x < (paintedBounds.minX + paintedBounds.maxX) / 2;
  return (
    <View
      aria-hidden
      testID="magnifier"
      style={[
        styles.frame,
        isPointOnLeft ? styles.right : styles.left,
        !point && styles.hidden,
      ]}
    >
      <View style={styles.lens}>
        <JobImage
          image={job.image}
          quarterTurns={job.quarterTurns}
          scale={magnifiedScale}
          left={RADIUS - x * magnifiedScale}
          top={RADIUS - y * magnifiedScale}
        />
        <View style={[styles.crosshair, styles.horizontal]} />
        <View style={[styles.crosshair, styles.vertical]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    ...shadows.floating,
    position: 'absolute',
    top: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
  hidden: { opacity: 0 },
  lens: {
    width: importSizes.magnifier,
    height: importSizes.magnifier,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
  crosshair: { position: 'absolute', backgroundColor: MARKER_COLOR },
  horizontal: { width: '100%', height: sizes.border },
  vertical: { width: sizes.border, height: '100%' },
});

export default Magnifier;
