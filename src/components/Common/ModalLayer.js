import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '../../constants/theme.js';
import GestureRoot from './GestureRoot';
import ModalWindow from './ModalWindow';

const ORIENTATIONS = ['portrait', 'landscape'];

/**
 * The scrim behind a sheet or dialog. `children` get the area between the status
 * bar and the keyboard. The scrim calls `onRequestClose`; Android's back button and Esc call `onBack`.
 */
const ModalLayer = ({
  label,
  onRequestClose,
  onBack = onRequestClose,
  onLayout,
  style,
  children,
}) => {
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onBack}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureRoot onAccessibilityEscape={onRequestClose} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={styles.dismissArea}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View
            onLayout={onLayout}
            style={[styles.passThrough, { marginTop: insets.top }, style]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureRoot>
    </ModalWindow>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  dismissArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});

export default ModalLayer;
