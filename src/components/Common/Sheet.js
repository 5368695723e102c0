import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import AppText from './AppText.js';
import BottomPanel from './BottomPanel';
import DiscardDialog from './DiscardDialog.js';
import FontScaleLimit from './FontScaleLimit.js';
import IconButton from './IconButton.js';
import ModalLayer from './ModalLayer.js';
import { useFocusReturn } from './useFocusReturn';
import { useHeadingFocus } from './useHeadingFocus';

const TOP_GAP = spacing.xxl;

/**
 * A modal sheet, centred on wide screens. It shows while it is mounted.
 * `footer` stays visible under the scrolling `children`. With `isDirty`,
 * dismissing it asks first.
 *
 * The scrim is painted before the panel renders, except with `hasAutoFocus`:
 * Safari opens the keyboard only for a field that is focused during the tap.
 */
const Sheet = ({
  title,
  footer,
  isDirty = false,
  hasAutoFocus = false,
  onBack,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isPanelShown = useValueAfterPaint(true, false) || hasAutoFocus;
  const headingRef = useHeadingFocus(title, isPanelShown);
  useFocusReturn();
  const [availableHeight, setAvailableHeight] = useState(
    useWindowDimensions().height,
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = () =>
    isDirty ? setIsConfirmingDiscard(true) : onClose();

  const content = (
    <View
      style={{
        maxHeight: availableHeight - sizes.panelHandle - TOP_GAP,
        paddingBottom: insets.bottom,
      }}
    >
      <View style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common:actions.back')}
            onPress={onBack}
          />
        )}
        <AppText
          ref={headingRef}
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          onPress={requestClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );

  return (
    <ModalLayer
      label={title}
      onRequestClose={requestClose}
      onBack={onBack}
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.layer}
    >
      {isPanelShown && (
        <FontScaleLimit>
          {isWide ? (
            <View style={styles.centeredPanel}>{content}</View>
          ) : (
            <BottomPanel isDismissible={!isDirty} onClose={onClose}>
              {content}
            </BottomPanel>
          )}
        </FontScaleLimit>
      )}
      {isConfirmingDiscard && (
        <DiscardDialog
          onCancel={() => setIsConfirmingDiscard(false)}
          onConfirm={onClose}
        />
      )}
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  layer: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  centeredPanel: {
    paddingTop: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  title: { flex: 1 },
  body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
  },
});

export default Sheet;
