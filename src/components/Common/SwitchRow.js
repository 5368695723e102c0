import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import ListRow from './ListRow.js';

/** The whole row is the switch, so that its target is larger than a thumb. */
const SwitchRow = ({ value, onChange, ...rowProps }) => {
  const [isOn, choose] = useOptimisticChoice(value, onChange);
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => choose(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: {
    width: sizes.control,
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: palette.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.brand },
  thumb: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
});

export default SwitchRow;
