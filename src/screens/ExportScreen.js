import { Screen, ScreenHeader } from '../components/Common/index.js';

const ExportScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default ExportScreen;
