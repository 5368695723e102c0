import { StyleSheet, View } from 'react-native';

import { palette, sizes } from '../../constants/theme.js';
import Logo from './Logo.js';

/** Continues the system's splash screen while storage and fonts load. */
const LaunchView = () => (
  <View style={styles.container}>
    <Logo size={sizes.launchLogo} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surface,
  },
});

export default LaunchView;
