import { useForm } from '../../hooks/useForm.js';
import { useRunEdit, useSubmitEdit } from '../../hooks/useSubmitEdit.js';
import { Button, FormSheet, TextField } from '../Common/index.js';

/**
 * Edits one number. `setValue(project, value)` is the edit, and `shortcut`
 * (`{ label, value }`) adds a button that applies a fixed value.
 */
const SettingSheet = ({
  label,
  field,
  setValue,
  shortcut,
  onClose,
  ...textFieldProps
}) => {
  const submitEdit = useSubmitEdit();
  const runEdit = useRunEdit();
  const createEdit = value => project => setValue(project, value);
  const form = useForm({
    fields: { value: field },
    onSubmit: ({ value }) => submitEdit(createEdit(value), onClose),
  });
  return (
    <FormSheet
      hasAutoFocus
      form={form}
      title={label}
      onClose={onClose}
      secondaryAction={
        shortcut && (
          <Button
            variant="neutral"
            label={shortcut.label}
            onPress={() => runEdit(createEdit(shortcut.value), onClose)}
          />
        )
      }
    >
      <TextField
        autoFocus
        label={label}
        {...form.getFieldProps('value')}
        {...textFieldProps}
      />
    </FormSheet>
  );
};

export default SettingSheet;
