import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';

/** Fields of equal width, side by side. */
const FieldRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});

export default FieldRow;
