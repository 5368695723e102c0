import { useEffect, useState } from 'react';

import { Screen } from '../components/Common/index.js';
import CurrentStep from '../components/Import/CurrentStep.js';
import ImportHeader from '../components/Import/ImportHeader.js';
import { PlanImportContext } from '../components/Import/usePlanImport.js';
import { useServices } from '../hooks/useAppContext.js';
import { createPlanImportStore } from '../stores/planImportStore.js';

const PlanImportScreen = ({ route }) => {
  const services = useServices();
  const [store] = useState(() =>
    createPlanImportStore(services, route.params.projectId),
  );

  useEffect(() => {
    store.getState().loadJob();
  }, [store]);

  return (
    <PlanImportContext value={store}>
      <Screen header={<ImportHeader />}>
        <CurrentStep />
      </Screen>
    </PlanImportContext>
  );
};

export default PlanImportScreen;
