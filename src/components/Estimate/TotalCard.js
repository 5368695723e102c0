import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import { describeMissingParts } from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { AppText, Badge, Banner, Card, SectionTitle } from '../Common/index.js';
import BasisSheet from './BasisSheet.js';
import Note from './Note.js';
import TextLink from './TextLink.js';
import Wrap from './Wrap.js';

// How many characters of the largest type fit the card on a narrow phone and on others.
const MAX_DISPLAY_LENGTH = { narrow: 14, regular: 17 };

const describeBudget = ({ remainder, affordableArea }, { t, formatter }) =>
  [
    t(
      remainder < 0
        ? 'estimate:summary.overBudget'
        : 'estimate:summary.underBudget',
      {
        amount: formatter.formatMoney(Math.abs(remainder)),
      },
    ),
    affordableArea > 0 &&
      t('estimate:summary.affordableArea', {
        area: formatter.formatArea(affordableArea, 0),
      }),
  ]
    .filter(Boolean)
    .join(' ');

/** A budget is safe only when it also covers the top of the range. */
const getBudgetTone = ({ budget, range }) => {
  if (budget.remainder < 0) {
    return 'warning';
  }
  return budget.amount >= range.high ? 'success' : 'info';
};

/** The grand total, with how far it can be trusted and what it leaves out. */
const TotalCard = () => {
  const { project, summary, context, t, formatter } = useEstimate();
  const [isBasisShown, setIsBasisShown] = useState(false);
  const isNarrow = useWindowDimensions().width < sizes.narrowBreakpoint;
  const { range, budget, isReferencePriced } = summary;
  const missingPartsText = describeMissingParts(project, context);
  const totalText = formatter.formatMoney(summary.grandTotal);
  const isLong =
    totalText.length > MAX_DISPLAY_LENGTH[isNarrow ? 'narrow' : 'regular'];

  return (
    <Card>
      <View style={styles.total}>
        <Wrap>
          <SectionTitle>{t('estimate:totals.grandTotal')}</SectionTitle>
          {isReferencePriced && (
            <Badge tone="warning" label={t('common:referencePrices')} />
          )}
        </Wrap>
        <AppText
          variant={isLong ? 'title' : 'display'}
          color={isReferencePriced ? 'textSecondary' : 'brand'}
        >
          {totalText}
        </AppText>
        {isReferencePriced && (
          <AppText variant="label" color="warning">
            {t('estimate:summary.referenceHint')}
          </AppText>
        )}
        {range && (
          <AppText variant="label">
            {t('estimate:summary.range', {
              low: formatter.formatRoundMoney(range.low),
              high: formatter.formatRoundMoney(range.high),
            })}
          </AppText>
        )}
      </View>
      {missingPartsText && <Banner message={missingPartsText} />}
      {budget && (
        <Banner
          tone={getBudgetTone(summary)}
          message={describeBudget(budget, context)}
        />
      )}
      <Note>
        {t(
          summary.marginPct
            ? 'estimate:summary.withMargin'
            : 'estimate:summary.directCost',
        )}
      </Note>
      <TextLink
        label={t('estimate:summary.showBasis')}
        onPress={() => setIsBasisShown(true)}
      />
      {isBasisShown && <BasisSheet onClose={() => setIsBasisShown(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  total: { gap: spacing.xxs },
});

export default TotalCard;
