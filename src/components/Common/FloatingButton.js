import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const FloatingButton = ({ label, onPress }) => {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom: spacing.xl + insets.bottom }]}
    >
      <Icon name="add" size={sizes.iconLarge} color="textInverse" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.xl,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.brand,
  },
});

export default FloatingButton;
