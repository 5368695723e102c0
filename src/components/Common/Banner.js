import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { TONES } from './tones.js';
import Touchable from './Touchable.js';

const Banner = ({
  message,
  tone = 'warning',
  icon,
  actionLabel,
  onAction,
  style,
}) => {
  const { background, foreground, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: palette[background] }, style]}
    >
      <Icon name={icon ?? toneIcon} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText
            variant="strong"
            color={foreground}
            style={styles.actionLabel}
          >
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    maxWidth: '40%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Banner;
