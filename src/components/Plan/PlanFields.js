import { useTranslation } from 'react-i18next';

import { FieldRow, TextField } from '../Common/index.js';

/** The fields `names` of `form`, side by side. `labels` overrides a field's usual label. */
const PlanFields = ({ form, names, labels = {} }) => {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {names.map(name => (
        <TextField
          key={name}
          label={labels[name] ?? t(`plan:fields.${name}`)}
          {...form.getFieldProps(name)}
        />
      ))}
    </FieldRow>
  );
};

export default PlanFields;
