import { useState } from 'react';

import {
  Button,
  ChipGroup,
  MessageState,
  PinnedBar,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../components/Common/index.js';
import MaterialList from '../components/Materials/MaterialList.js';
import { listLotsWithMaterials } from '../domain/estimate/index.js';
import { useEstimate } from '../hooks/useEstimate.js';
import { useIsWide } from '../hooks/useIsWide.js';

const WHOLE_HOUSE = 'wholeHouse';

const MaterialsScreen = ({ navigation }) => {
  const { project, t } = useEstimate();
  const isWide = useIsWide();
  const [stage, setStage] = useState(WHOLE_HOUSE);
  const lots = listLotsWithMaterials(project);
  const lot = lots.find(candidate => candidate === stage);
  const header = (
    <ScreenHeader
      title={t('estimate:materials.title')}
      subtitle={project.name}
    />
  );

  const openExport = () =>
    navigation.navigate('Export', {
      projectId: project.id,
      content: 'materials',
      ...(lot && { lot }),
    });

  if (lots.length === 0) {
    return (
      <Screen header={header}>
        <MessageState
          icon="cart-outline"
          title={t('estimate:materials.empty.title')}
          message={t('estimate:materials.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenScroll>
        <ChipGroup
          isLabelHidden
          isScrollable={!isWide}
          label={t('estimate:materials.stage')}
          options={[
            { value: WHOLE_HOUSE, label: t('estimate:materials.wholeHouse') },
            ...lots.map(value => ({ value, label: t(`common:lots.${value}`) })),
          ]}
          value={lot ?? WHOLE_HOUSE}
          onChange={setStage}
        />
        <MaterialList lot={lot} />
      </ScreenScroll>
      <PinnedBar>
        <Button
          icon="share-outline"
          label={t('estimate:export')}
          onPress={openExport}
        />
      </PinnedBar>
    </Screen>
  );
};

export default MaterialsScreen;
