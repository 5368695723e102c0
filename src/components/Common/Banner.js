import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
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
  const isStacked = useIsNarrow() && Boolean(onAction);
  return (
    <View
      style={[styles.banner, { backgroundColor: palette[background] }, style]}
    >
      <Icon name={icon ?? toneIcon} color={foreground} />
      <View style={[styles.content, !isStacked && styles.row]}>
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="label"
          color={foreground}
          style={[
            styles.message,
            isStacked ? styles.messageAbove : styles.content,
          ]}
        >
          {message}
        </AppText>
        {onAction && (
          <Touchable
            onPress={onAction}
            style={[styles.action, !isStacked && styles.actionBeside]}
          >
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
  content: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { paddingVertical: spacing.md },
  messageAbove: { paddingBottom: 0 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionBeside: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Banner;
