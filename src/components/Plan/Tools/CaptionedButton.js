import { StyleSheet } from 'react-native';

import { palette, radii, sizes, spacing } from '../../../constants/theme.js';
import { AppText, Icon, Touchable } from '../../Common/index.js';

// Seven captions share a phone's width, so they follow the system's text size only a little.
const MAX_FONT_SCALE = 1.15;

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
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
