import { Screen, ScreenHeader } from '../components/Common/index.js';

const PriceListScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default PriceListScreen;
