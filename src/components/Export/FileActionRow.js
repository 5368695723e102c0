import { ActivityIndicator } from 'react-native';

import { palette } from '../../constants/theme.js';
import { ListRow } from '../Common/index.js';

const FileActionRow = ({ isBusy, ...rowProps }) => (
  <ListRow
    aria-busy={isBusy}
    trailing={
      isBusy ? (
        <ActivityIndicator color={palette.brand} aria-hidden />
      ) : undefined
    }
    {...rowProps}
  />
);

export default FileActionRow;
