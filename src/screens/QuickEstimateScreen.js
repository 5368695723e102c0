import { Screen, ScreenHeader } from '../components/Common/index.js';

const QuickEstimateScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default QuickEstimateScreen;
