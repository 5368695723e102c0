import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '../../constants/theme.js';

/** The frame of every screen. Android draws edge to edge and does not resize for the keyboard, so both platforms pad. */
const Screen = ({ header, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View
        role="main"
        style={[
          styles.body,
          { marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
});

export default Screen;
