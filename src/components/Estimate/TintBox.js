import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../../constants/theme.js';

/** A pale blue box for the live result of a form. */
const TintBox = ({ children }) => (
  <View aria-live="polite" style={styles.box}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.brandTrack,
  },
});

export default TintBox;
