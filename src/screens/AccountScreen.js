import { Screen, ScreenHeader } from '../components/Common/index.js';

const AccountScreen = ({ route }) => (
  <Screen header={<ScreenHeader title={route.name} />} />
);

export default AccountScreen;
