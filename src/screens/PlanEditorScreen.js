import { Screen, ScreenHeader } from '../components/Common/index.js';

const PlanEditorScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default PlanEditorScreen;
