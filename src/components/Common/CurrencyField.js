import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../utils/currencies.js';
import SelectField from './SelectField.js';

const CurrencyField = ({ label, value, ...selectProps }) => {
  const { t } = useTranslation();
  const options = useMemo(
    () =>
      // A stored project may use a currency that has since been withdrawn.
      [...new Set([...CURRENCIES, value])].map(code => ({
        value: code,
        label: `${code} · ${t(`currencies:${code}`, { defaultValue: code })}`,
      })),
    [t, value],
  );
  return (
    <SelectField
      label={label ?? t('common:fields.currency')}
      options={options}
      value={value}
      {...selectProps}
    />
  );
};

export default CurrencyField;
