import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { useToastStore } from '../../hooks/useAppContext.js';
import AppText from '../Common/AppText.js';
import Icon from '../Common/Icon.js';
import IconButton from '../Common/IconButton.js';
import Touchable from '../Common/Touchable.js';

const Toast = ({ toast }) => {
  const { t } = useTranslation();
  const dismissToast = useToastStore(state => state.dismissToast);
  const isDanger = toast.tone === 'danger';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(toast.id), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  const handleAction = () => {
    dismissToast(toast.id);
    toast.onAction();
  };

  return (
    <View
      role={isDanger ? 'alert' : 'status'}
      style={[
        styles.toast,
        isDanger && styles.danger,
        !toast.onAction && styles.passive,
      ]}
    >
      <View style={styles.content}>
        <Icon
          name={isDanger ? 'alert-circle' : 'checkmark-circle'}
          color="textInverse"
        />
        <AppText variant="label" color="textInverse" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
      {toast.onAction && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText
            variant="strong"
            color={isDanger ? 'textInverse' : 'toastAction'}
          >
            {toast.actionLabel}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        variant="inverse"
        label={t('common:actions.dismiss')}
        onPress={() => dismissToast(toast.id)}
      />
    </View>
  );
};

const ToastStack = ({ toasts, style }) => (
  <View role="log" style={[styles.host, style]}>
    {toasts.map(toast => (
      <Toast key={toast.id} toast={toast} />
    ))}
  </View>
);

/**
 * Messages sit under the header, clear of the keyboard and of the bars at the bottom. A toast with
 * an action blocks taps, so it sits above the floating button, clear of a list's first row.
 */
const ToastHost = () => {
  const toasts = useToastStore(state => state.toasts);
  const insets = useSafeAreaInsets();
  return (
    <>
      <ToastStack
        toasts={toasts.filter(toast => !toast.onAction)}
        style={{ top: insets.top + sizes.header + spacing.sm }}
      />
      <ToastStack
        toasts={toasts.filter(toast => toast.onAction)}
        style={{ bottom: insets.bottom + sizes.floatingButton + spacing.xxxl }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.bar,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: palette.text,
  },
  danger: { backgroundColor: palette.danger },
  passive: { pointerEvents: 'box-none' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default ToastHost;
