import { memo, useMemo, useState } from 'react';

import {
  listPricesToCheck,
  presentPriceItem,
} from '../../domain/estimate/index.js';
import { groupBy } from '../../domain/geometry/collections.js';
import { useDeferredRows } from '../../hooks/useDeferredRows.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { matchesSearch } from '../../utils/matchesSearch.js';
import { AppText, RowGroup } from '../Common/index.js';
import PriceRow from './PriceRow.js';
import PriceSheet from './PriceSheet.js';

const ITEM_SELECTORS = {
  all: project => project.priceItems,
  toCheck: project => listPricesToCheck(project).map(({ item }) => item),
  user: project => project.priceItems.filter(item => item.source === 'user'),
};

export const PRICE_FILTERS = Object.keys(ITEM_SELECTORS);

/** The prices that pass `filter` and match `query`: by trade, or by weight when they are to be checked. */
const PriceGroups = ({ filter, query }) => {
  const { project, context, t } = useEstimate();
  const [editedCode, setEditedCode] = useState(null);
  const prices = useMemo(
    () =>
      ITEM_SELECTORS[filter](project).map(item =>
        presentPriceItem(project, item, context),
      ),
    [filter, project, context],
  );
  const groups = groupBy(
    useDeferredRows(prices.filter(price => matchesSearch(price.name, query))),
    price =>
      filter === 'toCheck' ? t('estimate:checks.title') : price.groupName,
  );

  return (
    <>
      {Array.from(groups, ([title, groupPrices]) => (
        <RowGroup key={title} title={title}>
          {groupPrices.map(price => (
            <PriceRow
              key={price.code}
              {...price}
              t={t}
              onEdit={setEditedCode}
            />
          ))}
        </RowGroup>
      ))}
      {groups.size === 0 && (
        <AppText color="textSecondary" align="center">
          {t('estimate:prices.noMatch')}
        </AppText>
      )}
      {editedCode && (
        <PriceSheet code={editedCode} onClose={() => setEditedCode(null)} />
      )}
    </>
  );
};

export default memo(PriceGroups);
