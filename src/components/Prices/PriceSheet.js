import { useState } from 'react';

import {
  getCalibrationFactor,
  getPriceItem,
  ITEM_PRICE_RANGE,
  presentPriceItem,
  resetItemPrice,
  setItemPrice,
  shouldOfferRescale,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useQuoteForm } from '../../hooks/useQuoteForm.js';
import { useRunEdit, useSubmitEdit } from '../../hooks/useSubmitEdit.js';
import { useTotalToast } from '../../hooks/useTotalToast.js';
import { AppText, Button, FormSheet } from '../Common/index.js';
import QuoteFields from './QuoteFields.js';
import RescaleDialog from './RescaleDialog.js';

/** Edits or resets the price of one item. */
const PriceSheet = ({ code, onSaved, onClose }) => {
  const { project, context, t } = useEstimate();
  const submitEdit = useSubmitEdit();
  const runEdit = useRunEdit();
  const showTotal = useTotalToast('estimate:prices.saved');
  const [calibration, setCalibration] = useState(null);
  const item = getPriceItem(project, code);
  const { name, priceText, unit } = presentPriceItem(project, item, context);

  const handleSaved = (savedProject, quote) => {
    onSaved?.();
    const offer = {
      factor: getCalibrationFactor(savedProject, code, quote),
      referenceCode: code,
    };
    if (quote.price > 0 && shouldOfferRescale(savedProject, offer)) {
      setCalibration(offer);
    } else {
      showTotal(savedProject);
      onClose();
    }
  };

  const form = useQuoteForm({
    item,
    range: ITEM_PRICE_RANGE,
    onSubmit: quote =>
      submitEdit(
        current => setItemPrice(current, code, quote),
        savedProject => handleSaved(savedProject, quote),
      ),
  });

  return (
    <FormSheet
      hasAutoFocus
      form={form}
      title={name}
      onClose={onClose}
      secondaryAction={
        item.source === 'user' && (
          <Button
            variant="neutral"
            label={t('common:actions.reset')}
            onPress={() =>
              runEdit(current => resetItemPrice(current, code), onClose)
            }
          />
        )
      }
    >
      <AppText color="textSecondary">
        {t(`estimate:prices.sourceHints.${item.source}`, {
          price: priceText,
          unit,
        })}
      </AppText>
      <QuoteFields autoFocus form={form} />
      {calibration && (
        <RescaleDialog calibration={calibration} onClose={onClose} />
      )}
    </FormSheet>
  );
};

export default PriceSheet;
