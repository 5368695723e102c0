import { useState } from 'react';

import { Screen, ScreenHeader } from '../components/Common/index.js';
import CalibrationForm from '../components/Prices/CalibrationForm.js';
import { getEstimateSettings } from '../domain/estimate/index.js';
import { useEstimate } from '../hooks/useEstimate.js';
import { useTotalToast } from '../hooks/useTotalToast.js';

const CalibrationScreen = ({ navigation }) => {
  const { project, t } = useEstimate();
  const showTotal = useTotalToast('estimate:calibration.done');
  const [code, setCode] = useState(
    getEstimateSettings(project).referenceCode ?? 'cement',
  );

  const handleApplied = calibratedProject => {
    showTotal(calibratedProject);
    navigation.goBack();
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('estimate:calibration.title')}
          subtitle={project.name}
        />
      }
    >
      <CalibrationForm
        code={code}
        onSelectItem={setCode}
        onApplied={handleApplied}
      />
    </Screen>
  );
};

export default CalibrationScreen;
