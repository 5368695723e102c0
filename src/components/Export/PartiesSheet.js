import { useTranslation } from 'react-i18next';

import {
  MAX_PARTY_LENGTH,
  PARTY_KEYS,
} from '../../domain/documents/exportSettings.js';
import { useExportSettings } from '../../hooks/useExportSettings.js';
import { useForm } from '../../hooks/useForm.js';
import { FormSheet, TextField } from '../Common/index.js';

const PartiesSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { settings, updateSettings } = useExportSettings();
  const form = useForm({
    fields: Object.fromEntries(
      PARTY_KEYS.map(key => [
        key,
        { type: 'text', value: settings[key], maxLength: MAX_PARTY_LENGTH },
      ]),
    ),
    onSubmit: values => {
      updateSettings(values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('documents:screen.parties')}
      onClose={onClose}
    >
      {PARTY_KEYS.map(key => (
        <TextField
          key={key}
          label={t(`documents:parties.${key}`)}
          hint={t(`documents:screen.${key}Hint`)}
          autoCapitalize="words"
          {...form.getFieldProps(key)}
        />
      ))}
    </FormSheet>
  );
};

export default PartiesSheet;
