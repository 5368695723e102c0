import { StyleSheet, View } from 'react-native';

import { lotPalette, radii, spacing } from '../../constants/theme.js';

const LotMarker = ({ lot }) => (
  <View style={[styles.marker, { backgroundColor: lotPalette[lot] }]} />
);

const styles = StyleSheet.create({
  marker: { width: spacing.md, height: spacing.md, borderRadius: radii.round },
});

export default LotMarker;
