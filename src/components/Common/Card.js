import { StyleSheet, View } from 'react-native';

import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';

/** `isFlush` removes the padding and gap, for rows that bring their own. */
const Card = ({ isFlush = false, style, ...viewProps }) => (
  <View
    style={[styles.card, isFlush ? styles.flush : styles.padded, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    borderWidth: sizes.border,
    borderColor: palette.border,
    borderRadius: radii.md,
    backgroundColor: palette.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  flush: { overflow: 'hidden' },
});

export default Card;
