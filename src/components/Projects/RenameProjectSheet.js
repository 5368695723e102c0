import { useTranslation } from 'react-i18next';

import { useProjectsStore } from '../../hooks/useAppContext.js';
import { useForm } from '../../hooks/useForm.js';
import { FormSheet, TextField } from '../Common/index.js';
import { createNameField } from './nameField.js';

const RenameProjectSheet = ({ row, onClose }) => {
  const { t } = useTranslation();
  const updateProject = useProjectsStore(state => state.updateProject);
  const form = useForm({
    fields: { name: createNameField(row.summary.name) },
    onSubmit: async values => {
      await updateProject(row.id, values);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('projects:renameTitle')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('projects:name')}
        {...form.getFieldProps('name')}
      />
    </FormSheet>
  );
};

export default RenameProjectSheet;
