import { useState } from 'react';

import {
  Button,
  MessageState,
  Screen,
  ScreenHeader,
  Segments,
} from '../components/Common/index.js';
import AddLineSheet from '../components/Estimate/AddLineSheet.js';
import Breakdown from '../components/Estimate/Breakdown.js';
import EstimateLayout from '../components/Estimate/EstimateLayout.js';
import EstimateOverview from '../components/Estimate/EstimateOverview.js';
import LotList from '../components/Estimate/LotList.js';
import TotalsCard from '../components/Estimate/TotalsCard.js';
import { sizes } from '../constants/theme.js';
import { useEstimate } from '../hooks/useEstimate.js';
import { usePreloadTakeOff } from '../hooks/usePreloadTakeOff.js';

const TABS = ['lots', 'breakdown'];

const EstimateScreen = ({ navigation }) => {
  const { project, t } = useEstimate();
  const [tab, setTab] = useState(TABS[0]);
  const [isAddingFirstLine, setIsAddingFirstLine] = useState(false);
  usePreloadTakeOff(project);
  const openScreen = routeName =>
    navigation.navigate(routeName, { projectId: project.id });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('estimate:title')}
          subtitle={project.name}
          maxWidth={sizes.wideContentWidth}
        />
      }
    >
      {project.estimateLines.length === 0 ? (
        <MessageState
          icon="calculator-outline"
          title={t('estimate:empty.title')}
          message={t(`estimate:empty.${project.kind}`)}
        >
          <Button
            label={t('estimate:line.add')}
            onPress={() => setIsAddingFirstLine(true)}
          />
          <Button
            variant="text"
            label={t('estimate:links.PriceList')}
            onPress={() => openScreen('PriceList')}
          />
        </MessageState>
      ) : (
        <EstimateLayout
          overview={<EstimateOverview />}
          action={{
            icon: 'share-outline',
            label: t('estimate:export'),
            onPress: () => openScreen('Export'),
          }}
        >
          <Segments
            isTabs
            label={t('estimate:tabs.label')}
            options={TABS.map(value => ({
              value,
              label: t(`estimate:tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'lots' ? <LotList /> : <Breakdown />}
          <TotalsCard />
        </EstimateLayout>
      )}
      {isAddingFirstLine && (
        <AddLineSheet onClose={() => setIsAddingFirstLine(false)} />
      )}
    </Screen>
  );
};

export default EstimateScreen;
