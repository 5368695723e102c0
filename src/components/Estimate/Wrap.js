import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';

/** Chips or badges in a row that wraps. */
const Wrap = ({ style, children }) => (
  <View style={[styles.row, style]}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});

export default Wrap;
