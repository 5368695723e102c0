import { StyleSheet } from 'react-native';

import { palette, typography } from '../../constants/theme.js';

// In browsers a registered style becomes a CSS class, which is cheaper than an inline style.
export const variantStyles = StyleSheet.create(typography);

export const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [name, { color }]),
  ),
);
