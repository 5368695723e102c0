import { useEffect } from 'react';
import {
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  maxFontScales,
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import {
  AppText,
  FontScaleLimit,
  IconButton,
  useFocusReturn,
  useHeadingFocus,
} from '../Common/index.js';
import TotalChange from './TotalChange.js';

/** A panel under or beside the house. It is not modal, so that the house can be turned while it changes. */
const OptionsPanel = ({ title, isBeside, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const headingRef = useHeadingFocus(title);
  useFocusReturn();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  const placement = isBeside
    ? [
        styles.beside,
        {
          marginTop: insets.top + spacing.md,
          marginRight: insets.right + spacing.md,
          marginBottom: insets.bottom + spacing.md,
        },
      ]
    : [styles.below, { paddingBottom: insets.bottom }];

  return (
    <View role="region" aria-label={title} style={[styles.panel, placement]}>
      <View style={styles.header}>
        <AppText
          ref={headingRef}
          role="heading"
          aria-level={2}
          variant="heading"
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView persistentScrollbar contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      <FontScaleLimit max={maxFontScales.bar}>
        <TotalChange />
      </FontScaleLimit>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { ...shadows.bar, flexShrink: 1, backgroundColor: palette.surface },
  below: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  beside: { borderRadius: radii.xl },
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

export default OptionsPanel;
