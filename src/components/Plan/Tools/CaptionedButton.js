import { StyleSheet } from 'react-native';

import {
  maxFontScales,
  palette,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme.js';
import { AppText, Icon, Touchable } from '../../Common/index.js';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'textLabel' },
  tint: { background: 'brandTint', foreground: 'brandOnTint' },
  selected: { background: 'brand', foreground: 'textInverse' },
};

/** An icon over its name. */
const CaptionedButton = ({
  icon,
  label,
  variant,
  style,
  ...touchableProps
}) => {
  const { background, foreground } = VARIANTS[variant];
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
