import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';

const PanelHandle = () => (
  <View style={styles.area}>
    <View style={styles.handle} />
  </View>
);

const styles = StyleSheet.create({
  area: {
    height: sizes.panelHandle,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: sizes.touchTarget,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
});

export default PanelHandle;
