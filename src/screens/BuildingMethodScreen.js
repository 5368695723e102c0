import { Screen, ScreenHeader } from '../components/Common/index.js';

const BuildingMethodScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default BuildingMethodScreen;
