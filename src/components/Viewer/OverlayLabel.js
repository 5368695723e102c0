import { StyleSheet, View } from 'react-native';

import {
  maxFontScales,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { AppText, Icon } from '../Common/index.js';

/** Text on a dark pill, which stays readable over any part of the scene. */
const OverlayLabel = ({ icon, variant = 'captionStrong', ...textProps }) => (
  <View style={styles.pill}>
    {icon && <Icon name={icon} size={sizes.iconSmall} color="textInverse" />}
    <AppText
      variant={variant}
      color="textInverse"
      align="center"
      maxFontSizeMultiplier={maxFontScales.bar}
      style={styles.text}
      {...textProps}
    />
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.xl,
    backgroundColor: palette.overlayButton,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});

export default OverlayLabel;
