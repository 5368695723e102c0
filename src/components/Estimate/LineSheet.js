import { useState } from 'react';

import {
  deleteLine,
  getLineCalibration,
  getLineDescription,
  listResettableFields,
  resetLineField,
  shouldOfferRescale,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useLineForm } from '../../hooks/useLineForm.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { useToast } from '../../hooks/useToast.js';
import { Button, Chip, FormSheet, TextField } from '../Common/index.js';
import RescaleDialog from '../Prices/RescaleDialog.js';
import AmountRow from './AmountRow.js';
import {
  FigureFields,
  KindField,
  LineTotal,
  UnitAndLotFields,
} from './LineFields.js';
import LinePriceOptions from './LinePriceOptions.js';
import LineWorking from './LineWorking.js';
import Note from './Note.js';
import Wrap from './Wrap.js';

/** Every field of one stored line, with its working. */
const LineSheet = ({ line, onClose }) => {
  const { project, context, t, formatter } = useEstimate();
  const runEdit = useRunEdit();
  const { showToast } = useToast();
  const [calibration, setCalibration] = useState(null);
  const resettableFields = listResettableFields(project, line);

  const form = useLineForm(line, (savedProject, changes) => {
    const offer =
      'unitPrice' in changes && getLineCalibration(savedProject, line.id);
    return offer && shouldOfferRescale(savedProject, offer)
      ? setCalibration(offer)
      : onClose();
  });

  const handleDelete = () =>
    runEdit(
      current => deleteLine(current, line.id),
      () => {
        showToast({ message: t('estimate:line.deleted') });
        onClose();
      },
    );

  const handleReset = field =>
    runEdit(
      current => resetLineField(current, line.id, field),
      () => form.setInput(field, undefined),
    );

  return (
    <FormSheet
      form={form}
      title={getLineDescription(project, line, context)}
      onClose={onClose}
      secondaryAction={
        <Button
          variant="dangerTint"
          label={t('common:actions.delete')}
          onPress={handleDelete}
        />
      }
    >
      <FigureFields
        form={form}
        unit={form.values.unit}
        priceCode={form.values.unit === line.unit ? line.priceCode : null}
      />
      <LinePriceOptions line={line} form={form} />
      <LineTotal total={form.total}>
        {form.finishFactor !== 1 && (
          <>
            <AmountRow
              label={t('estimate:line.finishFactor', {
                level: t(`common:finishLevels.${line.finishLevel}`),
              })}
              text={`× ${formatter.formatNumber(form.finishFactor)}`}
            />
            <Note>{t('estimate:line.finishHint')}</Note>
          </>
        )}
      </LineTotal>
      {resettableFields.length > 0 && (
        <Wrap>
          {resettableFields.map(field => (
            <Chip
              key={field}
              icon="refresh"
              label={t(`estimate:line.reset.${field}`)}
              onPress={() => handleReset(field)}
            />
          ))}
        </Wrap>
      )}
      <LineWorking line={line} />
      <TextField
        label={t('estimate:line.description')}
        {...form.getFieldProps('description')}
      />
      <UnitAndLotFields form={form} />
      {line.code === null && <KindField form={form} />}
      {calibration && (
        <RescaleDialog calibration={calibration} onClose={onClose} />
      )}
    </FormSheet>
  );
};

export default LineSheet;
