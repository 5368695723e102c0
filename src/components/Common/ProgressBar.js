import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/theme.js';

/** `fraction` runs from 0 to 1; `label` is the accessible name. */
const ProgressBar = ({ label, fraction, color = 'brand' }) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: palette[color] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
  fill: { flex: 1, borderRadius: radii.round },
});

export default ProgressBar;
