import { StyleSheet } from 'react-native';

import {
  maxFontScales,
  palette,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme.js';
import { BUTTON_VARIANTS } from '../../Common/buttonVariants.js';
import { AppText, Icon, Touchable } from '../../Common/index.js';

/** An icon over its name. */
const CaptionedButton = ({
  icon,
  label,
  variant,
  style,
  ...touchableProps
}) => {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: palette[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={foreground} />
      <AppText
        variant="badge"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.caption}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxs,
    borderRadius: radii.md,
  },
});

export default CaptionedButton;
