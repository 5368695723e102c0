import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';

/** Buttons side by side; they stack when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;
