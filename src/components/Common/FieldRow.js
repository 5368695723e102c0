import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import { useFontScale } from '../../hooks/useFontScale.js';

const MIN_FIELD_WIDTH = 2 * sizes.touchTarget;

/** Fields of equal width, side by side. They stack when large text leaves too little room. */
const FieldRow = ({ children }) => {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});

export default FieldRow;
