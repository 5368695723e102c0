import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';

const TileRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default TileRow;
