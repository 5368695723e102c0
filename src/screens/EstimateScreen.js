import { Screen, ScreenHeader } from '../components/Common/index.js';

const EstimateScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default EstimateScreen;
