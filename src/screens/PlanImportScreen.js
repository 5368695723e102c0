import { Screen, ScreenHeader } from '../components/Common/index.js';

const PlanImportScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default PlanImportScreen;
