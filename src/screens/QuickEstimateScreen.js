import { useState } from 'react';

import {
  Button,
  MessageState,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../components/Common/index.js';
import AreaTiles from '../components/Estimate/AreaTiles.js';
import EstimateLayout from '../components/Estimate/EstimateLayout.js';
import EstimateOverview from '../components/Estimate/EstimateOverview.js';
import LotLegend from '../components/Estimate/LotLegend.js';
import TotalsCard from '../components/Estimate/TotalsCard.js';
import QuickLinks from '../components/Quick/QuickLinks.js';
import RoomList from '../components/Quick/RoomList.js';
import RoomSheet from '../components/Quick/RoomSheet.js';
import { sizes } from '../constants/theme.js';
import { useEstimate } from '../hooks/useEstimate.js';

const QuickEstimateScreen = ({ navigation }) => {
  const { project, t } = useEstimate();
  const [isAdding, setIsAdding] = useState(false);
  const hasRooms = project.quickRooms.length > 0;
  const exportAction = {
    icon: 'share-outline',
    label: t('estimate:export'),
    onPress: () => navigation.navigate('Export', { projectId: project.id }),
  };
  const addAction = {
    icon: 'add',
    label: t('estimate:quick.addRoom'),
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('estimate:quick.title')}
          subtitle={project.name}
          maxWidth={sizes.wideContentWidth}
          actions={hasRooms ? [exportAction] : []}
        />
      }
    >
      {hasRooms ? (
        <EstimateLayout
          input={
            <>
              <RoomList />
              <AreaTiles />
            </>
          }
          overview={<EstimateOverview />}
          action={addAction}
        >
          <TotalsCard>
            <SectionTitle>{t('estimate:quick.byLot')}</SectionTitle>
            <LotLegend />
          </TotalsCard>
          <QuickLinks />
        </EstimateLayout>
      ) : (
        <MessageState
          icon="calculator-outline"
          title={t('estimate:quick.empty.title')}
          message={t('estimate:quick.empty.message')}
        >
          <Button {...addAction} />
        </MessageState>
      )}
      {isAdding && <RoomSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
};

export default QuickEstimateScreen;
