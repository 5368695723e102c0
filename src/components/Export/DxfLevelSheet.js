import { useTranslation } from 'react-i18next';

import { getLevelName } from '../../domain/project/names.js';
import { ListRow, RowGroup, Sheet } from '../Common/index.js';

const DxfLevelSheet = ({ levels, onSelect, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('documents:formats.dxf.title')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="layers-outline"
          title={t('documents:formats.dxf.allLevels')}
          subtitle={t('documents:formats.dxf.allLevelsHint')}
          onPress={() => onSelect(levels)}
        />
        {levels.map(level => (
          <ListRow
            key={level.id}
            icon="document-outline"
            title={getLevelName(level, level.index, t)}
            onPress={() => onSelect([level])}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default DxfLevelSheet;
