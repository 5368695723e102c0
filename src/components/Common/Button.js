import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import { BUTTON_VARIANTS } from './buttonVariants.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}) => {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: palette[background] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText
        variant="subheading"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});

export default Button;
