import { Screen, ScreenHeader } from '../components/Common/index.js';

const CalibrationScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default CalibrationScreen;
