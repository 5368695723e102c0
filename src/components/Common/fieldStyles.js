import { StyleSheet } from 'react-native';

import {
  palette,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme.js';

/** The frame and text that text fields, selects and the search bar share. */
export const fieldStyles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    minHeight: sizes.control,
    borderWidth: sizes.border,
    borderColor: palette.controlBorder,
    borderRadius: radii.sm,
    backgroundColor: palette.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  focused: {
    borderColor: palette.brand,
    outlineColor: palette.brand,
    outlineStyle: 'solid',
    outlineWidth: sizes.border,
  },
  // A line height would misalign a TextInput's text on iOS.
  text: {
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: palette.text,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
