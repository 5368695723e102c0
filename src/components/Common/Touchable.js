import { StyleSheet, TouchableOpacity } from 'react-native';

import { durations, opacities } from '../../constants/theme.js';
import { flushAfterPaintTasks } from '../../utils/afterPaint.js';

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
      // The control stays dim while `onPress` runs, and the fade does not compete with it.
      delayPressOut={durations.pressOut}
      disabled={disabled}
      // The previous tap takes effect, and renders, before this one does.
      onPressIn={flushAfterPaintTasks}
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
