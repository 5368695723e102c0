import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme.js';
import { FieldLabel } from '../../Common/index.js';

/** A wrapping row of chips that each do something. */
const ChipRow = ({ label, children }) => (
  <View>
    {Boolean(label) && <FieldLabel>{label}</FieldLabel>}
    <View style={styles.row}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default ChipRow;
