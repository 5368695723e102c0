import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { TONES } from './tones.js';

const Badge = ({ label, icon, tone = 'neutral', style }) => {
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: palette[background] }, style]}
    >
      {icon && <Icon name={icon} size={sizes.iconBadge} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});

export default Badge;
