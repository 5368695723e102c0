import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const Chip = ({
  label,
  icon,
  isSelected = false,
  numberOfLines = 1,
  ...touchableProps
}) => {
  const color = isSelected ? 'textInverse' : 'textLabel';
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: sizes.chipWidth,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: palette.surfaceMuted,
  },
  selected: { backgroundColor: palette.brand },
  label: { flexShrink: 1 },
});

export default Chip;
