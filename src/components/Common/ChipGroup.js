import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import Chip from './Chip.js';
import FieldLabel from './FieldLabel.js';

/** One choice among `options` (`{ value, label, icon? }`). The chips wrap unless `isScrollable`. */
const ChipGroup = ({
  label,
  isLabelHidden = false,
  isScrollable = false,
  options,
  value,
  onChange,
}) => {
  const [shownValue, choose] = useOptimisticChoice(value, onChange);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, !isScrollable && styles.wrapped]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === shownValue}
          label={option.label}
          icon={option.icon}
          numberOfLines={isScrollable ? 1 : 2}
          isSelected={option.value === shownValue}
          onPress={() => choose(option.value)}
        />
      ))}
    </View>
  );
  return (
    <View>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
});

export default ChipGroup;
