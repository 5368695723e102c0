import { WALL_LENGTH_RANGE } from '../../constants/limits.js';
import { createLevelEdit } from '../../domain/plan/edits/document.js';
import { useForm } from '../../hooks/useForm.js';
import { isRefusal } from '../../utils/refusal.js';
import { FormSheet, TextField } from '../Common/index.js';
import { useEditorActions } from './usePlanEditor.js';

const LENGTH_RANGE = { min: 0, max: WALL_LENGTH_RANGE.max };

/** Asks for one length, and applies `editLevel(level, length)`. */
const LengthSheet = ({
  title,
  label,
  submitLabel,
  length,
  editLevel,
  onClose,
}) => {
  const { submitEdit } = useEditorActions();
  const form = useForm({
    fields: { length: { type: 'length', value: length, range: LENGTH_RANGE } },
    onSubmit: values => {
      const result = submitEdit(
        createLevelEdit(level => editLevel(level, values.length)),
      );
      return isRefusal(result) ? result : onClose();
    },
  });

  return (
    <FormSheet
      hasAutoFocus
      form={form}
      title={title}
      submitLabel={submitLabel}
      onClose={onClose}
    >
      <TextField autoFocus label={label} {...form.getFieldProps('length')} />
    </FormSheet>
  );
};

export default LengthSheet;
