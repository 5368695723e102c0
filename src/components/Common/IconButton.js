import { StyleSheet } from 'react-native';

import { palette, radii, sizes } from '../../constants/theme.js';
import { BUTTON_VARIANTS } from './buttonVariants.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A round button. `label` is its accessible name. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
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
