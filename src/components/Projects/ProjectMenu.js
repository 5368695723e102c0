import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DELETE_UNDO_MS } from '../../constants/limits.js';
import { useProjectsStore } from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import { FormSheet, ListRow, RowGroup, TextField } from '../Common/index.js';
import { useRenameForm } from './useRenameForm.js';

const ProjectMenu = ({ row, onExport, onClose }) => {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { deleteProject, duplicateProject, restoreProject, updateProject } =
    useProjectsStore();
  const [isRenaming, setIsRenaming] = useState(false);
  const form = useRenameForm(row, onClose);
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

  // Both steps share one modal: closing a first one would take the focus from the name field.
  if (isRenaming) {
    return (
      <FormSheet
        form={form}
        title={t('projects:renameTitle')}
        onClose={onClose}
      >
        <TextField
          autoFocus
          label={t('projects:name')}
          {...form.getFieldProps('name')}
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet form={form} title={name} footer={null} onClose={onClose}>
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
    </FormSheet>
  );
};

export default ProjectMenu;
