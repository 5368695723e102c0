import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  maxFontScales,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme.js';
import AppText from './AppText.js';
import FontScaleLimit from './FontScaleLimit.js';
import IconButton from './IconButton.js';
import { useFocusReturn } from './useFocusReturn';
import { useHeadingFocus } from './useHeadingFocus';

/**
 * The blue header, or with `isPlain` the white one of the working screens.
 * `actions` are props for icon buttons; `children` sit below the title row.
 */
const ScreenHeader = ({
  title,
  subtitle,
  isPlain = false,
  leading,
  trailing,
  actions = [],
  onBack,
  maxWidth = sizes.contentWidth,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const headingRef = useHeadingFocus(title, isFocused);
  useFocusReturn();
  const buttonVariant = isPlain ? 'plain' : 'header';

  return (
    <View
      role="banner"
      style={[
        isPlain ? styles.plain : styles.brand,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={isPlain ? 'dark-content' : 'light-content'} />
      )}
      <View
        style={
          isPlain ? styles.plainContent : [styles.brandContent, { maxWidth }]
        }
      >
        <FontScaleLimit max={maxFontScales.bar}>
          <View style={[styles.titleRow, !isPlain && styles.brandTitleRow]}>
            {leading ?? (
              <IconButton
                icon="arrow-back"
                label={t('common:actions.back')}
                variant={buttonVariant}
                onPress={onBack ?? navigation.goBack}
              />
            )}
            <View style={styles.titles}>
              <AppText
                ref={headingRef}
                role="heading"
                aria-level={1}
                variant={isPlain ? 'heading' : 'title'}
                color={isPlain ? 'text' : 'textInverse'}
                numberOfLines={isPlain ? 1 : 2}
              >
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText
                  variant="caption"
                  color={isPlain ? 'textSecondary' : 'textInverse'}
                  numberOfLines={1}
                >
                  {subtitle}
                </AppText>
              )}
            </View>
            {trailing}
            {actions.map(action => (
              <IconButton
                key={action.label}
                variant={buttonVariant}
                {...action}
              />
            ))}
          </View>
          {children}
        </FontScaleLimit>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  brand: {
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    backgroundColor: palette.brand,
  },
  brandContent: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  plain: {
    borderBottomWidth: sizes.border,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  plainContent: { padding: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  brandTitleRow: { gap: spacing.sm },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});

export default ScreenHeader;
