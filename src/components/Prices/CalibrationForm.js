import { useState } from 'react';

import {
  calibratePrices,
  CALIBRATION_PRICE_RANGE,
  getCalibrationFactor,
  getEstimateSettings,
  getPriceItem,
  previewGrandTotal,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useQuoteForm } from '../../hooks/useQuoteForm.js';
import { useSubmitEdit } from '../../hooks/useSubmitEdit.js';
import { useTotalToast } from '../../hooks/useTotalToast.js';
import {
  AppText,
  Banner,
  Button,
  Card,
  PinnedBar,
  ScreenScroll,
  SectionTitle,
} from '../Common/index.js';
import AmountRow from '../Estimate/AmountRow.js';
import { BagWeightField } from '../Estimate/MethodChoices.js';
import TintBox from '../Estimate/TintBox.js';
import ItemField from './ItemField.js';
import LeaveGuard from './LeaveGuard.js';
import ProjectCurrencyField from './ProjectCurrencyField.js';
import QuoteFields from './QuoteFields.js';

const CalibrationPreview = ({ form }) => {
  const { project, summary, t, formatter } = useEstimate();
  const { formatMoney, formatNumber } = formatter;
  const { item, quote, quoteUnit } = form;
  const basePrice = item.basePrice * (quote?.pack ?? quoteUnit).size;
  const factor = quote && getCalibrationFactor(project, item.code, quote);
  const newTotal =
    quote && previewGrandTotal(calibratePrices(project, item.code, quote));
  return (
    <TintBox>
      <SectionTitle>{t('estimate:calibration.preview')}</SectionTitle>
      <AmountRow
        label={t('estimate:calibration.basePrice')}
        text={formatNumber(basePrice, 4)}
      />
      <AmountRow
        label={t('estimate:calibration.factor')}
        text={quote ? `× ${formatNumber(factor, 4)}` : '–'}
      />
      <AmountRow
        label={t('estimate:calibration.currentTotal')}
        detail={summary.isReferencePriced && t('common:referencePrices')}
        text={formatMoney(summary.grandTotal)}
      />
      <AmountRow
        isStrong
        label={t('estimate:calibration.newTotal')}
        text={quote ? formatMoney(newTotal) : '–'}
      />
    </TintBox>
  );
};

const CalibrationForm = () => {
  const { project, t } = useEstimate();
  const submitEdit = useSubmitEdit();
  const showTotal = useTotalToast('estimate:calibration.done');
  const [code, setCode] = useState(
    getEstimateSettings(project).referenceCode ?? 'cement',
  );
  const [isApplied, setIsApplied] = useState(false);

  const handleApplied = calibratedProject => {
    showTotal(calibratedProject);
    setIsApplied(true);
  };

  const form = useQuoteForm({
    item: getPriceItem(project, code),
    range: CALIBRATION_PRICE_RANGE,
    onSubmit: quote =>
      submitEdit(
        current => calibratePrices(current, code, quote),
        handleApplied,
      ),
  });

  const handleSelectItem = newCode => {
    form.reset();
    form.selectQuoteUnit(getPriceItem(project, newCode).pack?.name);
    setCode(newCode);
  };

  return (
    <>
      <ScreenScroll>
        <AppText color="textSecondary">
          {t('estimate:calibration.intro')}
        </AppText>
        <Card>
          <ProjectCurrencyField />
          <ItemField
            label={t('estimate:calibration.item')}
            value={code}
            onChange={handleSelectItem}
          />
          {code === 'cement' && <BagWeightField />}
          <QuoteFields form={form} />
          <CalibrationPreview form={form} />
        </Card>
      </ScreenScroll>
      <PinnedBar>
        {form.submitError && (
          <Banner tone="danger" message={form.submitError} />
        )}
        <Button label={t('common:actions.apply')} onPress={form.submit} />
      </PinnedBar>
      <LeaveGuard isDirty={form.isDirty} isDone={isApplied} />
    </>
  );
};

export default CalibrationForm;
