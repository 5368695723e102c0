import {
  checkLineTotal,
  editLine,
  getCatalogUnit,
  ITEM_PRICE_RANGE,
  LINE_PRICE_RANGE,
  LINE_QUANTITY_RANGE,
  MAX_DESCRIPTION_LENGTH,
  presentLine,
  previewLineTotal,
  toStoredFigures,
} from '../domain/estimate/index.js';
import { useEstimate } from './useEstimate.js';
import { useForm } from './useForm.js';
import { useSubmitEdit } from './useSubmitEdit.js';

/** The form of one stored line. `onSaved` receives the new project and the changes that were applied. */
export const useLineForm = (line, onSaved) => {
  const { project, context, formatter } = useEstimate();
  const submitEdit = useSubmitEdit();
  const shownLine = presentLine(project, line, context);

  const getChanges = (values, { isPriceRight, ...changedValues }) => {
    const { quantity, unit, unitPrice } = values;
    // The measured quantity and the list price do not hold in another unit.
    const isOwnUnit = unit !== line.unit && unit !== getCatalogUnit(line);
    return toStoredFigures(
      {
        ...changedValues,
        ...(isOwnUnit && { quantity }),
        ...((isOwnUnit || isPriceRight) && { unitPrice }),
      },
      unit,
      formatter.unitSystem,
    );
  };

  const form = useForm({
    fields: {
      quantity: {
        type: 'number',
        value: shownLine.quantity,
        range: LINE_QUANTITY_RANGE,
      },
      unitPrice: {
        type: 'amount',
        value: shownLine.unitPrice,
        range: line.priceCode ? ITEM_PRICE_RANGE : LINE_PRICE_RANGE,
      },
      isPriceRight: { type: 'choice', value: false },
      includesMaterials: {
        type: 'choice',
        value: Boolean(line.overrides.includesMaterials),
      },
      description: {
        type: 'text',
        value: shownLine.description,
        isRequired: line.code === null,
        maxLength: MAX_DESCRIPTION_LENGTH,
      },
      unit: { type: 'choice', value: line.unit },
      lot: { type: 'choice', value: line.lot },
      kind: { type: 'choice', value: line.kind },
    },
    onSubmit: (values, changedValues) => {
      const changes = getChanges(values, changedValues);
      return submitEdit(
        current => checkLineTotal(editLine(current, line.id, changes), line.id),
        savedProject => onSaved(savedProject, changes),
      );
    },
  });

  const changes = getChanges(form.values, form.changedValues);
  return {
    ...form,
    isPriceTyped: 'unitPrice' in changes,
    total: form.isValid
      ? previewLineTotal(editLine(project, line.id, changes), line.id)
      : null,
  };
};
