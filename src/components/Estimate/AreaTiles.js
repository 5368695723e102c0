import { useEstimate } from '../../hooks/useEstimate.js';
import { getDisplayUnit } from '../../utils/units.js';
import { StatTile } from '../Common/index.js';
import TileRow from './TileRow.js';

const AreaTiles = () => {
  const { summary, t, formatter } = useEstimate();
  const { unit, metricPerUnit } = getDisplayUnit('m²', formatter.unitSystem);
  if (summary.costPerArea === null) {
    return null;
  }
  return (
    <TileRow>
      <StatTile
        label={t('estimate:summary.floorArea')}
        value={formatter.formatArea(summary.floorArea)}
      />
      <StatTile
        label={t('estimate:summary.costPerArea')}
        value={`${formatter.formatMoney(summary.costPerArea * metricPerUnit)}/${unit}`}
      />
    </TileRow>
  );
};

export default AreaTiles;
