import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes } from '../../constants/theme.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

const CheckboxRow = ({ value, onChange, trailing = null, ...rowProps }) => (
  <ListRow
    role="checkbox"
    aria-checked={value}
    onPress={() => onChange(!value)}
    leading={
      <View style={[styles.box, value && styles.checked]}>
        {value && (
          <Icon name="checkmark" size={sizes.iconSmall} color="textInverse" />
        )}
      </View>
    }
    trailing={trailing}
    {...rowProps}
  />
);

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
