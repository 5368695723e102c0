import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, sizes, spacing } from '../../constants/theme.js';
import FontScaleLimit from './FontScaleLimit.js';
import { panelStyles } from './panelStyles.js';

/** The bar under a screen's content that holds its total or main action. */
const PinnedBar = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        panelStyles.surface,
        styles.bar,
        { paddingBottom: spacing.md + insets.bottom },
      ]}
    >
      <FontScaleLimit max={maxFontScales.bar}>{children}</FontScaleLimit>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});

export default PinnedBar;
