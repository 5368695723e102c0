import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes } from '../../constants/theme.js';
import { Icon } from '../Common/index.js';

const IconDisc = ({ icon }) => (
  <View style={styles.disc}>
    <Icon name={icon} size={sizes.iconLarge} color="brandOnTint" />
  </View>
);

const styles = StyleSheet.create({
  disc: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.brandTint,
  },
});

export default IconDisc;
