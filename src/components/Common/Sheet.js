import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  durations,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import AppText from './AppText.js';
import Dialog from './Dialog.js';
import IconButton from './IconButton.js';
import ModalLayer from './ModalLayer.js';

const HANDLE_HEIGHT = spacing.xl;
const TOP_GAP = spacing.xxl;

const SheetHandle = () => (
  <View style={styles.handleArea}>
    <View style={styles.handle} />
  </View>
);

const SheetBackground = ({ style }) => (
  <View style={[style, styles.background]} />
);

/** The look of a `BottomSheet`. Its defaults would announce it as one slider and hide its fields from screen readers. */
export const BOTTOM_SHEET_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  animationConfigs: { duration: durations.sheet },
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  enableContentPanningGesture: false,
  enableOverDrag: false,
  // An attached sheet is clipped by a container that browsers scroll when a field takes focus.
  detached: true,
};

/**
 * A modal sheet, centred on wide screens. It shows while it is mounted.
 * `footer` stays visible under the scrolling `children`. With `isDirty`,
 * dismissing it asks first.
 */
const Sheet = ({
  title,
  footer,
  isDirty = false,
  onBack,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [availableHeight, setAvailableHeight] = useState(
    useWindowDimensions().height,
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = () =>
    isDirty ? setIsConfirmingDiscard(true) : onClose();

  const content = (
    <View
      style={{
        maxHeight: availableHeight - HANDLE_HEIGHT - TOP_GAP,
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
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.layer}
    >
      {isWide ? (
        <View style={styles.centeredPanel}>{content}</View>
      ) : (
        <BottomSheet
          {...BOTTOM_SHEET_PROPS}
          enablePanDownToClose={!isDirty}
          onClose={onClose}
        >
          <BottomSheetView>{content}</BottomSheetView>
        </BottomSheet>
      )}
      {isConfirmingDiscard && (
        <Dialog
          isDestructive
          title={t('common:discard.title')}
          message={t('common:discard.message')}
          cancelLabel={t('common:actions.keepEditing')}
          confirmLabel={t('common:actions.discard')}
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
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surface,
  },
  handleArea: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: sizes.touchTarget,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: palette.border,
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
