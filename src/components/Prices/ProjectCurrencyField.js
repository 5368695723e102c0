import { memo, useState } from 'react';

import {
  changeCurrency,
  countTypedPrices,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { Banner, CurrencyField, Dialog, Segments } from '../Common/index.js';

const CurrencyDialog = ({ currency, onClose }) => {
  const { project, t } = useEstimate();
  const runEdit = useRunEdit();
  const [keepsTypedPrices, setKeepsTypedPrices] = useState(false);
  const count = countTypedPrices(project);
  return (
    <Dialog
      title={t('estimate:currency.title', { currency })}
      confirmLabel={t('estimate:currency.confirm')}
      onCancel={onClose}
      onConfirm={() =>
        runEdit(
          current => changeCurrency(current, { currency, keepsTypedPrices }),
          onClose,
        )
      }
    >
      <Banner message={t('estimate:currency.warning')} />
      {count > 0 && (
        <Segments
          label={t('estimate:currency.question', { count, currency })}
          options={[
            { value: false, label: t('estimate:currency.reset') },
            { value: true, label: t('estimate:currency.keep') },
          ]}
          value={keepsTypedPrices}
          onChange={setKeepsTypedPrices}
        />
      )}
    </Dialog>
  );
};

/** The open project's currency. A new one applies after its warning. */
const ProjectCurrencyField = () => {
  const { project } = useEstimate();
  const [newCurrency, setNewCurrency] = useState(null);
  return (
    <>
      <CurrencyField
        value={newCurrency ?? project.currency}
        onChange={currency =>
          setNewCurrency(currency === project.currency ? null : currency)
        }
      />
      {newCurrency && (
        <CurrencyDialog
          currency={newCurrency}
          onClose={() => setNewCurrency(null)}
        />
      )}
    </>
  );
};

export default memo(ProjectCurrencyField);
