/** Names of items, works and units. `context` is `{ t, formatter }` throughout this directory. */
import { getDisplayUnit, METRES_PER_INCH } from '../../../utils/units.js';
import { ITEMS } from '../catalog/items.js';
import { GEOMETRIC_UNITS, roundHalfUp } from '../rounding.js';
import { getEstimateSettings } from '../settings.js';

const SYMBOL_UNITS = [...GEOMETRIC_UNITS, 'kg'];
const BAR_PACK = /^bar(\d+)x(\d+)$/;
const MAX_QUANTITY_DECIMALS = 4;

export const NO_BREAK_SPACE = '\u00a0';

export const getItemName = (project, code, { t, formatter }) =>
  t(`catalog:items.${code}`, {
    bagKg: formatter.formatNumber(getEstimateSettings(project).cementBagKg),
  });

const formatThickness = (thicknessMm, { unitSystem, formatNumber }) =>
  unitSystem === 'imperial'
    ? `${formatNumber(Math.round(thicknessMm / 500 / METRES_PER_INCH) / 2)}"`
    : `${thicknessMm} mm`;

export const getWorkName = ({ code, variant }, { t, formatter }) =>
  t(
    `catalog:works.${code}`,
    variant
      ? {
          material: t(`catalog:wallSystems.${variant.material}`),
          thickness: formatThickness(variant.thicknessMm, formatter),
        }
      : {},
  );

/** Returns the user's description, else the generated one in the app's language. */
export const getLineDescription = (project, line, context) => {
  if (line.description) {
    return line.description;
  }
  const name =
    line.kind === 'labour'
      ? getWorkName(line, context)
      : getItemName(project, line.code, context);
  return line.finishLevel && line.finishLevel !== 'standard'
    ? context.t(`catalog:finishLevels.${line.finishLevel}`, { name })
    : name;
};

/** Returns "m²", "ft²", "bags" or "blocks". `priceCode` names the item that is counted, if any. */
export const getUnitLabel = ({ unit, priceCode }, count, { t, formatter }) =>
  SYMBOL_UNITS.includes(unit)
    ? getDisplayUnit(unit, formatter.unitSystem).unit
    : t(`catalog:units.${ITEMS[priceCode]?.unitName ?? unit}`, { count });

export const getPackLabel = ({ name }, count, { t }) =>
  t(`catalog:units.${BAR_PACK.test(name) ? 'bar' : name}`, { count });

/** Returns the size of a pack that has a fixed one, such as "10 mm × 12 m", or null. */
export const getFixedPackSize = ({ name }, { t }) => {
  const [, diameter, length] = BAR_PACK.exec(name) ?? [];
  if (diameter) {
    return [diameter, 'mm', '×', length, 'm'].join(NO_BREAK_SPACE);
  }
  return ['plank', 'tin'].includes(name)
    ? t(`catalog:packSizes.${name}`)
    : null;
};

/** Converts a stored quantity to the unit system. Returns `{ quantity, quantityText, unit }`. */
export const presentQuantity = (entry, context) => {
  const { unitSystem, formatNumber } = context.formatter;
  const { metricPerUnit } = getDisplayUnit(entry.unit, unitSystem);
  const quantity =
    metricPerUnit === 1
      ? entry.quantity
      : roundHalfUp(entry.quantity / metricPerUnit, 2);
  const minDecimals = GEOMETRIC_UNITS.includes(entry.unit) ? 2 : 0;
  return {
    quantity,
    quantityText: formatNumber(quantity, MAX_QUANTITY_DECIMALS, minDecimals),
    unit: getUnitLabel(entry, quantity, context),
  };
};

/** `entry` is `{ quantity, unit, priceCode? }`. */
export const formatQuantity = (entry, context) => {
  const { quantityText, unit } = presentQuantity(entry, context);
  return `${quantityText} ${unit}`;
};
