import { Screen, ScreenHeader } from '../components/Common/index.js';

const MaterialsScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default MaterialsScreen;
