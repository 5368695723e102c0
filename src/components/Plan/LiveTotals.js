import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { getBuilding } from '../../domain/building/index.js';
import { summarizeEstimate } from '../../domain/estimate/summarizeEstimate.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useEstimatedProject } from '../../hooks/useProject.js';
import { AppText } from '../Common/index.js';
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
  const estimatedProject = useEstimatedProject();
  const { grandTotal, isReferencePriced } = summarizeEstimate(estimatedProject);
  const isMarked = isReferencePriced && grandTotal > 0;
  const isNarrow = useIsNarrow();
  const figureVariant = isNarrow ? 'strong' : 'subheading';
  const costChange = useCostChange(estimatedProject);
  const changeText = `${costChange > 0 ? '+' : '−'}${formatMoney(Math.abs(costChange))}`;

  return (
    <View style={styles.totals}>
      <View accessible>
        <AppText variant="caption" color="textSecondary">
          {t('plan:live.floorArea')}
        </AppText>
        <AppText testID="live-floor-area" variant={figureVariant}>
          {formatArea(floorArea)}
        </AppText>
      </View>
      <View accessible aria-live="polite" style={styles.cost}>
        <View style={[styles.captions, isNarrow && styles.wrapped]}>
          <AppText
            variant="caption"
            color={isMarked ? 'warning' : 'textSecondary'}
            numberOfLines={1}
            style={styles.caption}
          >
            {t(isMarked ? 'plan:live.referenceTotal' : 'plan:live.total')}
          </AppText>
          {costChange !== 0 && (
            <AppText
              testID="live-change"
              variant="badge"
              color={costChange > 0 ? 'textLabel' : 'success'}
            >
              {changeText}
            </AppText>
          )}
        </View>
        <AppText
          adjustsFontSizeToFit
          testID="live-total"
          variant={figureVariant}
          color="brand"
          numberOfLines={1}
        >
          {formatMoney(grandTotal)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  totals: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  cost: { flexShrink: 1 },
  caption: { flexShrink: 1 },
  wrapped: { flexWrap: 'wrap' },
  captions: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});

export default LiveTotals;
