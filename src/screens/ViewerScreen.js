import { Screen, ScreenHeader } from '../components/Common/index.js';

const ViewerScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default ViewerScreen;
