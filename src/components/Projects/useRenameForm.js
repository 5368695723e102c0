import { useProjectsStore } from '../../hooks/useAppContext.js';
import { useForm } from '../../hooks/useForm.js';
import { createNameField } from './nameField.js';

export const useRenameForm = (row, onRenamed) => {
  const updateProject = useProjectsStore(state => state.updateProject);
  return useForm({
    fields: { name: createNameField(row.summary.name) },
    onSubmit: async values => {
      await updateProject(row.id, values);
      onRenamed();
    },
  });
};
