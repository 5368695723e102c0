import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { AppText, Button, IconButton, PinnedBar } from '../Common/index.js';
import Note from './Note.js';

/** The grand total, pinned under the screen beside its main `action` (`{ icon, label, onPress }`). */
const TotalBar = ({ action }) => {
  const { summary, t, formatter } = useEstimate();
  const isNarrow = useWindowDimensions().width < sizes.narrowBreakpoint;
  return (
    <PinnedBar>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.total}>
          <Note>
            {t('estimate:totals.grandTotal')}
            {summary.isReferencePriced && (
              <Note color="warning">{` · ${t('common:referencePrices')}`}</Note>
            )}
          </Note>
          <AppText variant="heading" color="brand">
            {formatter.formatMoney(summary.grandTotal)}
          </AppText>
        </View>
        {action && isNarrow && <IconButton variant="primary" {...action} />}
        {action && !isNarrow && <Button {...action} style={styles.action} />}
      </View>
    </PinnedBar>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The total takes the spare width, unless the action has wrapped onto a line of its own.
  total: { flexGrow: 100 },
  action: { flexGrow: 1 },
});

export default TotalBar;
