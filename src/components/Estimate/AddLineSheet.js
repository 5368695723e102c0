import { useState } from 'react';

import {
  addLine,
  checkLineTotal,
  getItemName,
  getPriceItem,
  LINE_PRICE_RANGE,
  LINE_QUANTITY_RANGE,
  MAX_DESCRIPTION_LENGTH,
  previewLineTotal,
  toStoredFigures,
} from '../../domain/estimate/index.js';
import { LOTS } from '../../domain/project/enums.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useForm } from '../../hooks/useForm.js';
import { useSubmitEdit } from '../../hooks/useSubmitEdit.js';
import { createId } from '../../utils/createId.js';
import { FormSheet, TextField } from '../Common/index.js';
import ItemField, { NO_ITEM } from '../Prices/ItemField.js';
import {
  FigureFields,
  KindField,
  LineTotal,
  UnitAndLotFields,
} from './LineFields.js';

/** A line with a price of its own, or more of an item of the price list. */
const AddLineSheet = ({ lot = LOTS[0], onAdded, onClose }) => {
  const { project, context, t, formatter } = useEstimate();
  const submitEdit = useSubmitEdit();
  const [id] = useState(createId);
  const [code, setCode] = useState(NO_ITEM);
  const item = getPriceItem(project, code);

  const addTypedLine = (current, values) => {
    const fields = item
      ? { ...values, code, kind: 'material', unit: item.unit }
      : values;
    return addLine(current, {
      id,
      ...toStoredFigures(fields, fields.unit, formatter.unitSystem),
    });
  };

  const form = useForm({
    fields: {
      description: {
        type: 'text',
        value: '',
        isRequired: !item,
        maxLength: MAX_DESCRIPTION_LENGTH,
      },
      quantity: { type: 'number', value: 1, range: LINE_QUANTITY_RANGE },
      ...(!item && {
        unitPrice: { type: 'amount', value: null, range: LINE_PRICE_RANGE },
      }),
      unit: { type: 'choice', value: 'unit' },
      lot: { type: 'choice', value: lot },
      kind: { type: 'choice', value: 'material' },
    },
    onSubmit: values =>
      submitEdit(
        current => checkLineTotal(addTypedLine(current, values), id),
        () => {
          onAdded?.(values.lot);
          onClose();
        },
      ),
  });

  return (
    <FormSheet
      form={form}
      title={t('estimate:line.add')}
      submitLabel={t('common:actions.add')}
      onClose={onClose}
    >
      <TextField
        label={t('estimate:line.description')}
        placeholder={item && getItemName(project, code, context)}
        {...form.getFieldProps('description')}
      />
      <ItemField
        label={t('estimate:line.item')}
        hasWages={false}
        noItemLabel={t('estimate:line.ownPrice')}
        value={code}
        onChange={setCode}
      />
      <FigureFields
        form={form}
        unit={item?.unit ?? form.values.unit}
        priceCode={item?.code}
        hasPrice={!item}
      />
      <UnitAndLotFields form={form} hasUnit={!item} />
      {!item && <KindField form={form} />}
      <LineTotal
        total={
          form.isValid
            ? previewLineTotal(addTypedLine(project, form.values), id)
            : null
        }
      />
    </FormSheet>
  );
};

export default AddLineSheet;
