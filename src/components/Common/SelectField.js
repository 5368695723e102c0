import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import FieldLabel from './FieldLabel.js';
import { fieldStyles } from './fieldStyles.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

// iOS draws the picker as a tall wheel, so there it unfolds from a row.
const IS_WHEEL = Platform.OS === 'ios';

/** One choice among many `options` (`{ value, label }`, with string values). */
const SelectField = ({ label, options, value, onChange, style }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  return (
    <View style={[fieldStyles.field, style]}>
      <FieldLabel>{label}</FieldLabel>
      <View style={fieldStyles.frame}>
        {IS_WHEEL && (
          <Touchable
            aria-label={`${label}, ${selectedLabel}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={[fieldStyles.row, styles.wheelToggle]}
          >
            <AppText variant="bodyLarge" style={styles.selectedLabel}>
              {selectedLabel}
            </AppText>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textHint"
            />
          </Touchable>
        )}
        {(!IS_WHEEL || isExpanded) && (
          <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={selectedValue => onChange(selectedValue)}
            dropdownIconColor={palette.textHint}
            itemStyle={fieldStyles.text}
            style={[fieldStyles.text, styles.picker]}
          >
            {options.map(option => (
              <Picker.Item
                key={option.value}
                label={option.label}
                value={option.value}
              />
            ))}
          </Picker>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  wheelToggle: { minHeight: sizes.control },
  selectedLabel: { flex: 1 },
  picker: {
    minHeight: sizes.control - 2 * sizes.border,
    marginRight: spacing.sm,
    paddingLeft: spacing.sm,
    borderWidth: 0,
    borderRadius: radii.sm,
    backgroundColor: palette.transparent,
  },
});

export default SelectField;
