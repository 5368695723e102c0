import { StyleSheet, View } from 'react-native';

import { lotPalette, sizes, spacing } from '../../constants/theme.js';
import { presentSummary } from '../../domain/estimate/index.js';
import { maxBy } from '../../domain/geometry/collections.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { AppText, Card, ProgressBar, SectionTitle } from '../Common/index.js';
import AmountRow from './AmountRow.js';
import AreaTiles from './AreaTiles.js';
import LotLegend from './LotLegend.js';
import Note from './Note.js';
import RingChart from './RingChart.js';

/** "Where the money goes": the share of each lot, and labour against materials. */
const Breakdown = () => {
  const { summary, context, t } = useEstimate();
  const { lots, costSplit } = presentSummary(summary, context);
  const largestLot = maxBy(lots, lot => lot.subtotal);
  if (summary.subtotal === 0) {
    return <Note align="center">{t('estimate:empty.title')}</Note>;
  }
  return (
    <>
      <Card style={styles.chartCard}>
        <RingChart
          label={t('estimate:breakdown.chart')}
          segments={lots.map(({ lot, subtotal }) => ({
            color: lotPalette[lot],
            fraction: subtotal / summary.subtotal,
          }))}
        >
          <Note>{t('estimate:breakdown.largest')}</Note>
          <AppText variant="display">{largestLot.shareText}</AppText>
          <AppText variant="label" align="center">
            {largestLot.name}
          </AppText>
        </RingChart>
        <View style={styles.legend}>
          <LotLegend />
        </View>
      </Card>
      <Card>
        <SectionTitle>{t('estimate:breakdown.split')}</SectionTitle>
        {costSplit.map(({ kind, name, text, sharePct, shareText }) => (
          <View key={kind} style={styles.costKind}>
            <AmountRow label={name} detail={shareText} text={text} />
            <ProgressBar label={name} fraction={sharePct / 100} />
          </View>
        ))}
      </Card>
      <AreaTiles />
    </>
  );
};

const styles = StyleSheet.create({
  chartCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  legend: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: sizes.chipWidth,
    gap: spacing.md,
  },
  costKind: { gap: spacing.xs },
});

export default Breakdown;
