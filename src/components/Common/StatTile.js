import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';

/** Tiles share a wrapping row; one with a long `value` takes a line of its own. */
const StatTile = ({ label, value, caption, valueColor = 'text', style }) => (
  <Card style={[styles.tile, style]}>
    <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="title" color={valueColor}>
      {value}
    </AppText>
    {Boolean(caption) && (
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    )}
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    gap: spacing.xxs,
    borderRadius: radii.lg,
  },
  label: { textTransform: 'uppercase' },
});

export default StatTile;
