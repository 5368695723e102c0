/** How a line's quantity came about, and what it uses. */
import { getDisplayUnit } from '../../../utils/units.js';
import { ITEMS } from '../catalog/items.js';
import { listWorkWages } from '../catalog/works.js';
import { hasOwnPrice } from '../lines.js';
import {
  listMaterialUses,
  roundItemQuantity,
  sumMaterialUses,
} from '../materialUses.js';
import { roundQuantity, roundToSignificant } from '../rounding.js';
import { getWorks } from '../takeoff/getWorks.js';
import { MEASURE_UNITS } from '../takeoff/measures.js';
import { evaluateTerm } from '../takeoff/work.js';
import {
  formatQuantity,
  getItemName,
  getUnitLabel,
  getWorkName,
} from './names.js';

const RATE_DIGIT_COUNT = 4;
const MAX_RATE_DECIMALS = 6;
const MIN_SHOWN_TERM = 0.005;

const isShown = term => evaluateTerm(term) >= MIN_SHOWN_TERM;

/** Formats `amount` of `entry.unit` for each `perUnit`: "40 kg/m³". */
const formatRatio = (amount, entry, perUnit, context) => {
  const { unitSystem, formatNumber } = context.formatter;
  const value = roundToSignificant(
    (amount * getDisplayUnit(perUnit, unitSystem).metricPerUnit) /
      getDisplayUnit(entry.unit, unitSystem).metricPerUnit,
    RATE_DIGIT_COUNT,
  );
  const amountText = `${formatNumber(value, MAX_RATE_DECIMALS)} ${getUnitLabel(entry, value, context)}`;
  return perUnit === 'unit'
    ? amountText
    : `${amountText}/${getUnitLabel({ unit: perUnit }, 1, context)}`;
};

const formatMeasureValue = (value, measureUnit, context) => {
  const { unitSystem, formatNumber } = context.formatter;
  if (measureUnit === 'count' || measureUnit === 'factor') {
    return formatNumber(value);
  }
  const [metricUnit, perUnit] = measureUnit.split('/');
  if (perUnit) {
    return formatRatio(value, { unit: metricUnit }, perUnit, context);
  }
  const { unit, metricPerUnit } = getDisplayUnit(metricUnit, unitSystem);
  return `${formatNumber(value / metricPerUnit, value < 1 ? 3 : 2, 2)} ${unit}`;
};

const describeTerm = (term, context) =>
  Object.entries(term)
    .map(([name, value]) =>
      context.t(`catalog:measures.${name}`, {
        count: value,
        amount: formatMeasureValue(value, MEASURE_UNITS[name], context),
      }),
    )
    .join(' × ');

/** Returns "42.00 m of wall × 3.00 m high, less 16.40 m² of openings". */
const describeWork = ({ terms, deductions }, context) => {
  const [firstTerm, ...otherTerms] = terms;
  const describeWith = key => term =>
    context.t(key, { term: describeTerm(term, context) });
  return [
    describeTerm(firstTerm, context),
    ...otherTerms.filter(isShown).map(describeWith('estimate:working.plus')),
    ...deductions.filter(isShown).map(describeWith('estimate:working.less')),
  ].join(', ');
};

const formatItemQuantity = ({ code, quantity }, context) =>
  formatQuantity(
    {
      quantity: roundItemQuantity(quantity, code),
      unit: ITEMS[code].unit,
      priceCode: code,
    },
    context,
  );

const presentLabourWorking = (project, line, context) => {
  const work = getWorks(project).find(({ id }) => id === line.id);
  if (!work) {
    return null;
  }
  const wages = hasOwnPrice(line) ? [] : listWorkWages(work);
  const uses = [
    ...wages.map(({ code, amount }) => ({
      code,
      quantity: amount * line.quantity,
    })),
    ...listMaterialUses(project).filter(use => use.work === work),
  ];
  return {
    formula: describeWork(work, context),
    measuredText: formatQuantity(
      { quantity: roundQuantity(work.quantity, work.unit), unit: work.unit },
      context,
    ),
    note:
      work.materialFraction < 1
        ? context.t('estimate:working.frameShare', {
            pct: context.formatter.formatPercent(
              100 * (1 - work.materialFraction),
            ),
          })
        : null,
    rows: uses.map(use => ({
      name: getItemName(project, use.code, context),
      detail: null,
      quantityText: formatItemQuantity(use, context),
    })),
  };
};

const describeUse = ({ code, work, workQuantity, amount }, context) => {
  // A work with no labour has no line of its own on which to show its working.
  if (amount === 1 || listWorkWages(work).length === 0) {
    const isMeasured = workQuantity === roundQuantity(work.quantity, work.unit);
    if (isMeasured) {
      return describeWork(work, context);
    }
  }
  const item = { unit: ITEMS[code].unit, priceCode: code };
  const quantity = roundQuantity(workQuantity, work.unit);
  return `${formatQuantity({ quantity, unit: work.unit }, context)} × ${formatRatio(amount, item, work.unit, context)}`;
};

const presentMaterialWorking = (project, line, context) => {
  const measured = sumMaterialUses(project).find(({ id }) => id === line.id);
  if (!measured) {
    return null;
  }
  return {
    formula: null,
    measuredText: formatItemQuantity(measured, context),
    note: null,
    rows: listMaterialUses(project)
      .filter(use => use.lineId === line.id)
      .map(use => ({
        name: getWorkName(use.work, context),
        detail: describeUse(use, context),
        quantityText: formatItemQuantity(use, context),
      })),
  };
};

/**
 * Returns `{ formula, measuredText, note, rows }`, or null for a line that is not
 * measured. `rows` are what a work uses, or the works that use a material.
 */
export const presentWorking = (project, line, context) =>
  (line.kind === 'labour' ? presentLabourWorking : presentMaterialWorking)(
    project,
    line,
    context,
  );
