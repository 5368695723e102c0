/** The estimate as it is read, on screen and in every export. */
import { getCurrencyDecimals } from '../../../utils/currencyDecimals.js';
import { getDisplayUnit } from '../../../utils/units.js';
import { createDependencyCache } from '../../building/memoize.js';
import { getReaderSummary } from '../foldMargin.js';
import { getFinishFactor, getLineTotal, LINE_KINDS } from '../lines.js';
import { multiplyMoney, removeFloatError, roundHalfUp } from '../rounding.js';
import { getEstimateSettings } from '../settings.js';
import { getLineDescription, presentQuantity } from './names.js';

const EXTRA_RATE_DECIMALS = [0, 1, 2];
// For a rate that cannot multiply out, as when an imperial quantity is rounded.
const MIN_RATE_DIGIT_COUNT = 5;

/** Prices are stored unrounded, so a rate shows the fewest decimals with which the line multiplies out. */
const getRateDecimalCount = (
  { quantity, unitPrice, finishFactor, total },
  currency,
) => {
  const minDecimals = getCurrencyDecimals(currency);
  const multipliesOut = decimalCount =>
    multiplyMoney(
      [quantity, roundHalfUp(unitPrice, decimalCount), finishFactor],
      currency,
    ) === total;
  const candidates = EXTRA_RATE_DECIMALS.map(count => minDecimals + count);
  const hasEnoughDigits = decimalCount =>
    unitPrice * 10 ** decimalCount >= 10 ** (MIN_RATE_DIGIT_COUNT - 1);
  return (
    candidates.find(multipliesOut) ??
    candidates.find(hasEnoughDigits) ??
    candidates.at(-1)
  );
};

const formatLine = (project, line, context) => {
  const { formatter } = context;
  const { metricPerUnit } = getDisplayUnit(line.unit, formatter.unitSystem);
  const figures = {
    ...presentQuantity(line, context),
    unitPrice: removeFloatError(line.unitPrice * metricPerUnit),
    finishFactor: getFinishFactor(line),
    total: line.total ?? getLineTotal(line, project.currency),
  };
  const rateDecimalCount = getRateDecimalCount(figures, formatter.currency);
  return {
    ...figures,
    rateDecimalCount,
    id: line.id,
    kind: line.kind,
    source: line,
    // Imperial quantities are rounded for display; this one gives the total.
    exactQuantity: line.quantity / metricPerUnit,
    description: getLineDescription(project, line, context),
    unitPriceText: formatter.formatCurrency(
      figures.unitPrice,
      rateDecimalCount,
    ),
    finishFactorText:
      figures.finishFactor === 1
        ? null
        : `× ${formatter.formatNumber(figures.finishFactor)}`,
    totalText: formatter.formatMoney(figures.total),
    estimated: line.estimated,
  };
};

const getCachedLine = createDependencyCache();

/** Numbers are in the formatter's unit system; `source` is the stored line. */
export const presentLine = (project, line, context) => {
  const { cementBagKg } = getEstimateSettings(project);
  return getCachedLine(line, [context, cementBagKg], () =>
    formatLine(project, line, context),
  );
};

/** Returns a lot's presented `lines` under their headings. */
export const groupLines = (lines, { t }) =>
  LINE_KINDS.map(kind => ({
    kind,
    name: t(`estimate:costKinds.${kind}`),
    lines: lines.filter(line => line.kind === kind),
  })).filter(group => group.lines.length > 0);

/** The lots, totals and cost split of `summary`, with the lines left as they are stored. */
export const presentSummary = (summary, { t, formatter }) => {
  const { formatMoney, formatPercent } = formatter;
  const createTotal = (key, pct = null) => ({
    key,
    pct,
    label: t(`estimate:totals.${key}`, { pct: formatPercent(pct ?? 0, 4) }),
    amount: summary[key],
    text: formatMoney(summary[key]),
  });
  return {
    summary,
    lots: summary.lots.map(lot => ({
      ...lot,
      name: t(`common:lots.${lot.lot}`),
      subtotalText: formatMoney(lot.subtotal),
      shareText: formatPercent(lot.sharePct),
    })),
    totals: [
      createTotal('subtotal'),
      summary.marginPct > 0 && createTotal('margin', summary.marginPct),
      createTotal('contingency', summary.contingencyPct),
      summary.taxPct > 0 && createTotal('tax', summary.taxPct),
      createTotal('grandTotal'),
    ].filter(Boolean),
    costSplit: summary.costSplit.map(part => ({
      ...part,
      name: t(`estimate:costKinds.${part.kind}`),
      text: formatMoney(part.amount),
      shareText: formatPercent(part.sharePct),
    })),
  };
};

/** With `isMarginFolded`, the rates include the margin and it has no row: a client's copy. */
export const presentEstimate = (project, { isMarginFolded, ...context }) => {
  const presentation = presentSummary(
    getReaderSummary(project, isMarginFolded),
    context,
  );
  return {
    ...presentation,
    lots: presentation.lots.map(lot => {
      const groups = groupLines(
        lot.lines.map(line => presentLine(project, line, context)),
        context,
      );
      return { ...lot, groups, lines: groups.flatMap(group => group.lines) };
    }),
  };
};
