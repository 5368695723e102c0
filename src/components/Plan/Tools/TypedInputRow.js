import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme.js';
import { AppText } from '../../Common/index.js';

/** A tool's fields and buttons side by side, under their `error`. */
const TypedInputRow = ({ error, children }) => (
  <View style={styles.block}>
    {Boolean(error) && (
      <AppText role="alert" variant="captionStrong" color="danger">
        {error}
      </AppText>
    )}
    <View style={styles.row}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  block: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default TypedInputRow;
