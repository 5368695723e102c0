import {
  checkLineTotal,
  editLine,
  findLine,
  getCatalogUnit,
  getFinishFactor,
  hasOwnPrice,
  ITEM_PRICE_RANGE,
  LINE_PRICE_RANGE,
  LINE_QUANTITY_RANGE,
  MAX_DESCRIPTION_LENGTH,
  presentLine,
  previewLineTotal,
  toStoredFigures,
} from '../domain/estimate/index.js';
import { Refusal } from '../utils/refusal.js';
import { useEstimate } from './useEstimate.js';
import { useForm } from './useForm.js';
import { useSubmitEdit } from './useSubmitEdit.js';

/** The form of one stored line. `onSaved` receives the new project and the changes that were applied. */
export const useLineForm = (line, onSaved) => {
  const { project, context, formatter } = useEstimate();
  const submitEdit = useSubmitEdit();
  const shownLine = presentLine(project, line, context);

  // The measured quantity and the list price do not hold in another unit.
  const isOwnUnit = unit => unit !== line.unit && unit !== getCatalogUnit(line);

  const getChanges = (values, { isPriceRight, ...changedValues }) => {
    const { quantity, unit, unitPrice } = values;
    return toStoredFigures(
      {
        ...changedValues,
        ...(isOwnUnit(unit) && { quantity }),
        ...((isOwnUnit(unit) || isPriceRight) && { unitPrice }),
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
      const hasPrice =
        hasOwnPrice(line) ||
        'unitPrice' in changedValues ||
        values.isPriceRight;
      if (isOwnUnit(values.unit) && !hasPrice) {
        return new Refusal('estimate:line.unitNeedsPrice');
      }
      const changes = getChanges(values, changedValues);
      return submitEdit(
        current => checkLineTotal(editLine(current, line.id, changes), line.id),
        savedProject => onSaved(savedProject, changes),
      );
    },
  });

  const changes = getChanges(form.values, form.changedValues);
  const editedProject = form.isValid
    ? editLine(project, line.id, changes)
    : project;
  return {
    ...form,
    finishFactor: getFinishFactor(findLine(editedProject, line.id)),
    isPriceTyped: 'unitPrice' in changes,
    total: form.isValid ? previewLineTotal(editedProject, line.id) : null,
  };
};
