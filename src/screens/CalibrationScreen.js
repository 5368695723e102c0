import { Screen, ScreenHeader } from '../components/Common/index.js';
import CalibrationForm from '../components/Prices/CalibrationForm.js';
import { useEstimate } from '../hooks/useEstimate.js';

const CalibrationScreen = () => {
  const { project, t } = useEstimate();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('estimate:calibration.title')}
          subtitle={project.name}
        />
      }
    >
      <CalibrationForm />
    </Screen>
  );
};

export default CalibrationScreen;
