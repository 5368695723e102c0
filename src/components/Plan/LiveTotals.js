import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { getBuilding } from '../../domain/building/index.js';
import { summarizeEstimate } from '../../domain/estimate/summarizeEstimate.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { AppText, Badge } from '../Common/index.js';
import { useEditorContext, useEditorState } from './usePlanEditor.js';

const getTotal = project => summarizeEstimate(project).grandTotal;

/** Returns what the last change of the plan added to the total. A change of prices is not one. */
const useCostChange = project => {
  const [last, setLast] = useState({ project, change: 0 });
  if (last.project !== project) {
    const isPlanEdit = last.project.levels !== project.levels;
    setLast({
      project,
      change: isPlanEdit ? getTotal(project) - getTotal(last.project) : 0,
    });
  }
  return last.change;
};

/** The floor area, which follows a drag, and the total, which follows each finished edit. */
const LiveTotals = () => {
  const { t } = useTranslation();
  const { formatArea, formatMoney } = useFormatter();
  const { project } = useEditorContext();
  const floorArea = useEditorState(
    ({ preview }) => getBuilding(preview?.project ?? project).floorArea,
  );
  const { grandTotal, isReferencePriced } = summarizeEstimate(project);
  const isMarked = isReferencePriced && grandTotal > 0;
  const costChange = useCostChange(project);
  const changeText = `${costChange > 0 ? '+' : '−'}${formatMoney(Math.abs(costChange))}`;

  return (
    <View style={styles.totals}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {t('plan:live.floorArea')}
        </AppText>
        <AppText testID="live-floor-area" variant="subheading">
          {formatArea(floorArea)}
        </AppText>
      </View>
      <View accessible aria-live="polite" style={styles.cost}>
        <AppText
          variant="caption"
          color={isMarked ? 'warning' : 'textSecondary'}
        >
          {t(isMarked ? 'plan:live.referenceTotal' : 'plan:live.total')}
        </AppText>
        <View style={styles.amounts}>
          <AppText testID="live-total" variant="subheading" color="brand">
            {formatMoney(grandTotal)}
          </AppText>
          {costChange !== 0 && (
            <View testID="live-change">
              <Badge
                label={changeText}
                tone={costChange > 0 ? 'neutral' : 'success'}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  totals: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingLeft: spacing.md,
  },
  cost: { flexShrink: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});

export default LiveTotals;
