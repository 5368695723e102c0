import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DELETE_UNDO_MS } from '../../constants/limits.js';
import { useProjectsStore } from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import { ListRow, RowGroup, Sheet } from '../Common/index.js';
import RenameProjectSheet from './RenameProjectSheet.js';

const ProjectMenu = ({ row, onExport, onClose }) => {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { deleteProject, duplicateProject, restoreProject, updateProject } =
    useProjectsStore();
  const [isRenaming, setIsRenaming] = useState(false);
  const { name, unitSystem } = row.summary;
  const otherUnitSystem = unitSystem === 'metric' ? 'imperial' : 'metric';

  const closeAndRun = action => () => {
    onClose();
    action().catch(showError);
  };

  const deleteWithUndo = async () => {
    await deleteProject(row.id);
    showToast({
      message: t('projects:deleted', { name }),
      actionLabel: t('common:actions.undo'),
      onAction: () => restoreProject(row.id).catch(showError),
      durationMs: DELETE_UNDO_MS,
    });
  };

  if (isRenaming) {
    return <RenameProjectSheet row={row} onClose={onClose} />;
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title={t('common:actions.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon="share-outline"
          title={t('projects:export')}
          onPress={onExport}
        />
        <ListRow
          icon="copy-outline"
          title={t('projects:duplicate')}
          trailing={null}
          onPress={closeAndRun(() =>
            duplicateProject(row.id, t('projects:copySuffix')),
          )}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t(`projects:showIn.${otherUnitSystem}`)}
          trailing={null}
          onPress={closeAndRun(() =>
            updateProject(row.id, { unitSystem: otherUnitSystem }),
          )}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('common:actions.delete')}
          trailing={null}
          onPress={closeAndRun(deleteWithUndo)}
        />
      </RowGroup>
    </Sheet>
  );
};

export default ProjectMenu;
