import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  maxFontScales,
  palette,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { FontScaleLimit } from '../Common/index.js';

/** A `canvas` with a panel under it, or beside it in landscape. `footer` stays visible under the scrolling `children`. */
const StepLayout = ({ canvas, footer, children }) => {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // A browser's keyboard can make a portrait window wider than it is tall.
  const isLandscape = width > Math.max(height, sizes.dialogWidth);

  return (
    <View style={[styles.layout, isLandscape && styles.row]}>
      <View style={styles.canvas}>{canvas}</View>
      <View
        style={[
          styles.panel,
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          { paddingBottom: spacing.md + insets.bottom },
        ]}
      >
        <FontScaleLimit max={maxFontScales.bar}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </FontScaleLimit>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1 },
  row: { flexDirection: 'row' },
  canvas: { flex: 1 },
  panel: { borderColor: palette.border, backgroundColor: palette.surface },
  bottomPanel: { maxHeight: '62%', borderTopWidth: sizes.border },
  sidePanel: {
    width: sizes.sidePanelWidth,
    maxWidth: '50%',
    borderLeftWidth: sizes.border,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});

export default StepLayout;
