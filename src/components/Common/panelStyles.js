import { StyleSheet } from 'react-native';

import { palette, radii, shadows } from '../../constants/theme.js';

/** The surface of whatever rises from the bottom edge. */
export const panelStyles = StyleSheet.create({
  surface: {
    ...shadows.bar,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surface,
  },
});
