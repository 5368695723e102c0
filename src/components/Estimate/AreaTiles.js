import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { getDisplayUnit } from '../../utils/units.js';
import { StatTile } from '../Common/index.js';

const AreaTiles = () => {
  const { summary, t, formatter } = useEstimate();
  const { unit, metricPerUnit } = getDisplayUnit('m²', formatter.unitSystem);
  if (summary.costPerArea === null) {
    return null;
  }
  return (
    <View style={styles.row}>
      <StatTile
        label={t('estimate:summary.floorArea')}
        value={formatter.formatArea(summary.floorArea)}
      />
      <StatTile
        label={t('estimate:summary.costPerArea')}
        value={`${formatter.formatMoney(summary.costPerArea * metricPerUnit)}/${unit}`}
        caption={summary.isReferencePriced && t('common:referencePrices')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default AreaTiles;
