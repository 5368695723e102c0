import { useDeferredValue, useState } from 'react';

import {
  ChipGroup,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SearchBar,
} from '../components/Common/index.js';
import PriceGroups, {
  PRICE_FILTERS,
} from '../components/Prices/PriceGroups.js';
import PriceListActions from '../components/Prices/PriceListActions.js';
import { useEstimate } from '../hooks/useEstimate.js';

const PriceListScreen = () => {
  const { project, t } = useEstimate();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(PRICE_FILTERS[0]);
  // Rendering the long list must not block typing or the next tap.
  const listQuery = useDeferredValue(query);
  const listFilter = useDeferredValue(filter);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('estimate:prices.title')}
          subtitle={project.name}
        >
          <SearchBar
            label={t('estimate:prices.search')}
            value={query}
            onChange={setQuery}
          />
        </ScreenHeader>
      }
    >
      <ScreenScroll>
        {listQuery === '' && <PriceListActions />}
        <ChipGroup
          isLabelHidden
          label={t('estimate:prices.filter')}
          options={PRICE_FILTERS.map(value => ({
            value,
            label: t(`estimate:prices.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
        <PriceGroups filter={listFilter} query={listQuery} />
      </ScreenScroll>
    </Screen>
  );
};

export default PriceListScreen;
