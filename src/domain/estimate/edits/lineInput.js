/** Between a line's form and its stored values. */
import { Refusal } from '../../../utils/refusal.js';
import { getDisplayUnit } from '../../../utils/units.js';
import { getLineTotal } from '../lines.js';
import { previewLine } from '../refreshEstimate.js';
import { MAX_LINE_TOTAL } from '../settings.js';

/** Converts the `quantity` and `unitPrice` in `fields`, typed in `unitSystem`, to `unit`. */
export const toStoredFigures = (fields, unit, unitSystem) => {
  const { metricPerUnit } = getDisplayUnit(unit, unitSystem);
  return {
    ...fields,
    ...('quantity' in fields && { quantity: fields.quantity * metricPerUnit }),
    ...('unitPrice' in fields && {
      unitPrice: fields.unitPrice / metricPerUnit,
    }),
  };
};

/** Returns the total that a line will have once `editedProject` is refreshed. */
export const previewLineTotal = (editedProject, lineId) =>
  getLineTotal(previewLine(editedProject, lineId), editedProject.currency);

export const checkLineTotal = (editedProject, lineId) =>
  previewLineTotal(editedProject, lineId) > MAX_LINE_TOTAL
    ? new Refusal('estimate:refusals.lineTooLarge')
    : editedProject;
