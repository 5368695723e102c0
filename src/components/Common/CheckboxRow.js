import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes } from '../../constants/theme.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

const CheckboxRow = ({ value, onChange, trailing = null, ...rowProps }) => {
  const [isChecked, choose] = useOptimisticChoice(value, onChange);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => choose(!isChecked)}
      leading={
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && (
            <Icon name="checkmark" size={sizes.iconSmall} color="textInverse" />
          )}
        </View>
      }
      trailing={trailing}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.borderStrong,
    borderColor: palette.controlBorder,
    borderRadius: radii.xs,
  },
  checked: { borderColor: palette.brand, backgroundColor: palette.brand },
});

export default CheckboxRow;
