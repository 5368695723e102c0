import { presentSummary } from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import AmountRow from './AmountRow.js';
import LotMarker from './LotMarker.js';

/** One row a lot, with its colour, share and subtotal. */
const LotLegend = () => {
  const { summary, context } = useEstimate();
  return presentSummary(summary, context).lots.map(lot => (
    <AmountRow
      key={lot.lot}
      leading={<LotMarker lot={lot.lot} />}
      label={lot.name}
      detail={lot.shareText}
      text={lot.subtotalText}
    />
  ));
};

export default LotLegend;
