import { StyleSheet } from 'react-native';

import { palette, radii, sizes } from '../../constants/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'textLabel' },
  inverse: { background: 'transparent', foreground: 'textInverse' },
  surface: { background: 'surface', foreground: 'textLabel' },
  tint: { background: 'brandTint', foreground: 'brandOnTint' },
  primary: { background: 'brand', foreground: 'textInverse' },
  header: { background: 'headerButton', foreground: 'textInverse' },
  overlay: { background: 'overlayButton', foreground: 'textInverse' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};

/** A round button. `label` is its accessible name. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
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
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default IconButton;
