import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme.js';
import { sumDecimals } from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { Badge, Card, ProgressBar } from '../Common/index.js';
import AmountRow from '../Estimate/AmountRow.js';
import Note from '../Estimate/Note.js';
import Wrap from '../Estimate/Wrap.js';

/** The cost of the presented `rows`, and how many of them are bought in full. */
const MaterialSummary = ({ rows }) => {
  const { summary, t, formatter } = useEstimate();
  const purchasedCount = rows.filter(
    row => row.purchased && !row.missingText,
  ).length;
  const progressText = t('estimate:materials.progress', {
    purchased: purchasedCount,
    total: rows.length,
  });
  return (
    <Card style={styles.card}>
      <AmountRow
        isStrong
        label={t('estimate:materials.cost')}
        text={formatter.formatMoney(sumDecimals(rows.map(row => row.cost)))}
      />
      <ProgressBar
        label={progressText}
        fraction={purchasedCount / rows.length}
        color="success"
      />
      <Wrap style={styles.notes}>
        <Note>{progressText}</Note>
        {summary.isReferencePriced && (
          <Badge tone="warning" label={t('common:referencePrices')} />
        )}
      </Wrap>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  notes: { justifyContent: 'space-between' },
});

export default MaterialSummary;
