import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme.js';

/** Props that make a ScrollView or a list the screen's centred content column. */
export const useContentColumnProps = () => {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.column,
      { paddingBottom: spacing.xxl + insets.bottom },
    ],
  };
};

const ScreenScroll = scrollProps => (
  <ScrollView {...useContentColumnProps()} {...scrollProps} />
);

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});

export default ScreenScroll;
