import { memo } from 'react';

import { useEstimate } from '../../hooks/useEstimate.js';
import FirstPriceCard from '../Prices/FirstPriceCard.js';
import PriceChecks from '../Prices/PriceChecks.js';
import ToolLinks from './ToolLinks.js';
import TotalCard from './TotalCard.js';

/** The total, and the next price that would make it more reliable. */
const EstimateOverview = () => {
  const { isReferencePriced, priceWeights } = useEstimate().summary;
  const usesPriceList = priceWeights.length > 0;
  return (
    <>
      {usesPriceList && isReferencePriced && <FirstPriceCard />}
      <TotalCard />
      <ToolLinks />
      {usesPriceList && !isReferencePriced && <PriceChecks />}
    </>
  );
};

export default memo(EstimateOverview);
