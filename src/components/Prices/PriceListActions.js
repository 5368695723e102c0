import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { spacing } from '../../constants/theme.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { ListRow, RowGroup } from '../Common/index.js';
import CopyPricesSheet from './CopyPricesSheet.js';
import ProjectCurrencyField from './ProjectCurrencyField.js';

/** What applies to the whole list: its currency, calibration and another project's prices. */
const PriceListActions = () => {
  const { project, t } = useEstimate();
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);
  return (
    <>
      <RowGroup>
        <View style={styles.currency}>
          <ProjectCurrencyField />
        </View>
        <ListRow
          icon="options-outline"
          title={t('estimate:prices.calibrate')}
          onPress={() =>
            navigation.navigate('Calibration', { projectId: project.id })
          }
        />
        <ListRow
          icon="copy-outline"
          title={t('estimate:prices.copy.title')}
          onPress={() => setIsCopying(true)}
        />
      </RowGroup>
      {isCopying && <CopyPricesSheet onClose={() => setIsCopying(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  currency: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default memo(PriceListActions);
