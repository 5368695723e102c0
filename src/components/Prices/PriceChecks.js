import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';
import {
  listPricesToCheck,
  presentPriceItem,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import {
  AppText,
  ProgressBar,
  RowGroup,
  SectionTitle,
} from '../Common/index.js';
import PriceRow from './PriceRow.js';
import PriceSheet from './PriceSheet.js';

const SHOWN_PRICE_COUNT = { phone: 2, wide: 4 };

/** How much of the total the user has confirmed, and the costliest prices that remain. */
const PriceChecks = () => {
  const { project, summary, context, t, formatter } = useEstimate();
  const [editedCode, setEditedCode] = useState(null);
  const count = SHOWN_PRICE_COUNT[useIsWide() ? 'wide' : 'phone'];
  const weights = listPricesToCheck(project).slice(0, count);
  const progressText = t('estimate:checks.confirmed', {
    pct: formatter.formatPercent(summary.confirmedPct),
  });

  return (
    <>
      <RowGroup>
        <View style={styles.heading}>
          <SectionTitle>
            {t(
              weights.length > 0
                ? 'estimate:checks.title'
                : 'estimate:checks.doneTitle',
            )}
          </SectionTitle>
          <ProgressBar
            label={progressText}
            fraction={summary.confirmedPct / 100}
            color="success"
          />
          <AppText color="textSecondary">{progressText}</AppText>
        </View>
        {weights.map(({ item }) => (
          <PriceRow
            key={item.code}
            {...presentPriceItem(project, item, context)}
            t={t}
            onEdit={setEditedCode}
          />
        ))}
      </RowGroup>
      {editedCode && (
        <PriceSheet code={editedCode} onClose={() => setEditedCode(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

export default PriceChecks;
