import { StyleSheet, TouchableOpacity } from 'react-native';

import { opacities } from '../../constants/theme.js';

/** The base of every pressable control. */
const Touchable = ({
  role = 'button',
  disabled,
  onPress,
  style,
  ...touchableProps
}) => {
  // react-native-web activates only the button role with the space bar.
  const handleKeyDown = event => {
    if (role !== 'button' && event.key === ' ' && !disabled) {
      event.preventDefault();
      onPress();
    }
  };

  return (
    <TouchableOpacity
      // On phones TouchableOpacity does not forward `role`.
      accessibilityRole={role}
      activeOpacity={opacities.pressed}
      // As on phones. react-native-web would wait 50 ms, and then fade.
      delayPressIn={0}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDownCapture={handleKeyDown}
      style={[style, disabled && styles.disabled]}
      {...touchableProps}
    />
  );
};

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
