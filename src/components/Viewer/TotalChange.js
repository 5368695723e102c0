import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, sizes, spacing } from '../../constants/theme.js';
import { summarizeEstimate } from '../../domain/estimate/summarizeEstimate.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useEstimatedProject } from '../../hooks/useProject.js';
import { AppText, Badge } from '../Common/index.js';

const MESSAGES_BY_SIGN = { '-1': 'less', 0: 'same', 1: 'more' };

/** The grand total, and how far the changes made since it appeared have moved it. */
const TotalChange = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const project = useEstimatedProject();
  const { grandTotal, isReferencePriced } = summarizeEstimate(project);
  const [initial] = useState({ project, grandTotal });
  const change = grandTotal - initial.grandTotal;

  return (
    <View role="status" aria-live="polite" style={styles.footer}>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {t('viewer:total.label')}
        </AppText>
        {isReferencePriced && (
          <Badge tone="warning" label={t('common:referencePrices')} />
        )}
      </View>
      <View style={[styles.row, styles.amounts]}>
        <AppText variant="heading" color="brand">
          {formatMoney(grandTotal)}
        </AppText>
        {project !== initial.project && (
          <AppText variant="strong" color={change < 0 ? 'success' : 'text'}>
            {t(`viewer:total.${MESSAGES_BY_SIGN[Math.sign(change)]}`, {
              amount: formatMoney(Math.abs(change)),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  amounts: { justifyContent: 'space-between' },
});

export default TotalChange;
