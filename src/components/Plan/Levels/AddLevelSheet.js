import { useTranslation } from 'react-i18next';

import { addLevel } from '../../../domain/plan/edits/levels.js';
import { getLevelName } from '../../../domain/project/names.js';
import { isRefusal } from '../../../utils/refusal.js';
import { ListRow, RowGroup, Sheet } from '../../Common/index.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';

const CONTENT_ICONS = {
  outerWalls: 'square-outline',
  copy: 'copy-outline',
  empty: 'document-outline',
};

const AddLevelSheet = ({ onImport, onClose }) => {
  const { t } = useTranslation();
  const { level } = useEditorContext();
  const { runEdit, setLevel } = useEditorActions();
  const contents =
    level.walls.length > 0 ? Object.keys(CONTENT_ICONS) : ['empty'];
  const names = { level: getLevelName(level, level.index, t) };

  const add = content => {
    onClose();
    const result = runEdit(context =>
      addLevel(context.project, context.level.source, content),
    );
    if (!isRefusal(result)) {
      setLevel(result.levels.at(-1).id);
    }
  };

  return (
    <Sheet title={t('plan:levels.add')} onClose={onClose}>
      <RowGroup>
        {contents.map(content => (
          <ListRow
            key={content}
            icon={CONTENT_ICONS[content]}
            title={t(`plan:levels.contents.${content}.title`)}
            subtitle={t(`plan:levels.contents.${content}.hint`, names)}
            trailing={null}
            onPress={() => add(content)}
          />
        ))}
        {onImport && (
          <ListRow
            icon="image-outline"
            title={t('plan:levels.contents.image.title')}
            subtitle={t('plan:levels.contents.image.hint')}
            onPress={() => {
              onClose();
              onImport();
            }}
          />
        )}
      </RowGroup>
    </Sheet>
  );
};

export default AddLevelSheet;
