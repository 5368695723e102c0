import { StyleSheet, View } from 'react-native';

import {
  maxFontScales,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import AppText from './AppText.js';
import FieldLabel from './FieldLabel.js';
import Touchable from './Touchable.js';

/** One choice among two to four `options` (`{ value, label }`). With `isTabs` it switches views and shows no label. */
const Segments = ({
  label,
  isTabs = false,
  isLabelHidden = isTabs,
  options,
  value,
  onChange,
  style,
}) => {
  const [shownValue, choose] = useOptimisticChoice(value, onChange);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        role={isTabs ? 'tablist' : 'radiogroup'}
        aria-label={label}
        style={styles.track}
      >
        {options.map(option => {
          const isSelected = option.value === shownValue;
          const roleProps = isTabs
            ? { role: 'tab', 'aria-selected': isSelected }
            : { role: 'radio', 'aria-checked': isSelected };
          return (
            <Touchable
              key={option.value}
              onPress={() => choose(option.value)}
              style={[
                styles.segment,
                option.label.includes(' ') && styles.shrinkable,
                isSelected && styles.selected,
              ]}
              {...roleProps}
            >
              <AppText
                variant="strong"
                align="center"
                maxFontSizeMultiplier={maxFontScales.bar}
                color={isSelected ? 'textInverse' : 'brandOnTint'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: palette.brandTrack,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - spacing.xxs,
  },
  // A label of one word cannot wrap, so only the others give up width.
  shrinkable: { flexShrink: 1 },
  selected: { backgroundColor: palette.brand },
});

export default Segments;
