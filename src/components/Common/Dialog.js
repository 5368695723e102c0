import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import FontScaleLimit from './FontScaleLimit.js';
import ModalLayer from './ModalLayer.js';
import { useFocusReturn } from './useFocusReturn';
import { useHeadingFocus } from './useHeadingFocus';

/** A question with a cancel and a confirm button. It shows while it is mounted. */
const Dialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  const headingRef = useHeadingFocus(title);
  useFocusReturn();
  return (
    <ModalLayer label={title} onRequestClose={onCancel} style={styles.layer}>
      <View style={styles.dialog}>
        <FontScaleLimit>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText
              ref={headingRef}
              role="heading"
              aria-level={2}
              variant="heading"
            >
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color="textSecondary">{message}</AppText>
            )}
            {children}
            <ButtonRow>
              <Button
                variant="neutral"
                label={cancelLabel ?? t('common:actions.cancel')}
                onPress={onCancel}
              />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isBusy={isBusy}
                onPress={onConfirm}
              />
            </ButtonRow>
          </ScrollView>
        </FontScaleLimit>
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '100%',
    borderRadius: radii.md,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
});

export default Dialog;
