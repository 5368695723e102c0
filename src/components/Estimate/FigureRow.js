import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';

/** Text that wraps beside `trailing`, which moves below it when it needs most of the width. */
const FigureRow = ({ trailing, style, children }) => (
  <View style={[styles.row, style]}>
    <View style={styles.text}>{children}</View>
    <View style={styles.trailing}>{trailing}</View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  text: { flexGrow: 1, flexBasis: '40%' },
  trailing: { marginLeft: 'auto', alignItems: 'flex-end' },
});

export default FigureRow;
