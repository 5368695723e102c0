/** The totals of a project's stored lines. */
import { getBuilding } from '../building/index.js';
import { createDependencyCache, memoizeByObject } from '../building/memoize.js';
import { groupBy, sumBy } from '../geometry/collections.js';
import { LOTS } from '../project/enums.js';
import {
  getLineTotal,
  hasOwnPrice,
  listActiveLines,
  listPriceParts,
} from './lines.js';
import { getPriceItem, isCalibrated } from './prices.js';
import { refreshEstimate } from './refreshEstimate.js';
import {
  apportion,
  multiplyMoney,
  roundToSignificant,
  sumDecimals,
} from './rounding.js';
import { getEstimateSettings } from './settings.js';

/** `combined` is a work whose typed price includes its materials. */
const COST_KINDS = ['labour', 'material', 'combined'];

// The range with no price confirmed, and with all: the quantities remain allowances.
const WIDEST_RANGE_PCT = 30;
const NARROWEST_RANGE_PCT = 10;
const RANGE_DIGIT_COUNT = 3;

// A smaller house still needs its site hut, drains and power.
const FIXED_COST_LOTS = ['sitePrep', 'plumbing', 'electrical'];

const sumTotals = lines => sumDecimals(lines.map(line => line.total));

/** Groups `lines` in the order of `keys`, with whole percentages that add up to 100. */
const splitLines = (lines, keys, getKey) => {
  const linesByKey = groupBy(lines, getKey);
  const presentKeys = keys.filter(key => linesByKey.has(key));
  const amounts = presentKeys.map(key => sumTotals(linesByKey.get(key)));
  const shares = apportion(100, amounts);
  return presentKeys.map((key, index) => ({
    key,
    lines: linesByKey.get(key),
    amount: amounts[index],
    sharePct: shares[index],
  }));
};

/** Returns `lots` and `costSplit` for lines that have their `total`. */
export const breakDownLines = pricedLines => ({
  lots: splitLines(pricedLines, LOTS, line => line.lot).map(
    ({ key, lines, amount, sharePct }) => ({
      lot: key,
      lines,
      subtotal: amount,
      sharePct,
    }),
  ),
  costSplit: splitLines(pricedLines, COST_KINDS, line =>
    line.overrides.includesMaterials ? 'combined' : line.kind,
  ).map(({ key, amount, sharePct }) => ({ kind: key, amount, sharePct })),
});

/** Returns `{ item, amount, fraction }` for each price item in use, the costliest first. */
const listPriceWeights = (project, lines, subtotal) => {
  const parts = lines.flatMap(line =>
    listPriceParts(line).map(({ code, amount }) => {
      const item = getPriceItem(project, code);
      const fraction = (amount * item.price) / line.unitPrice || 0;
      return { item, amount: line.total * fraction };
    }),
  );
  return Array.from(
    groupBy(parts, part => part.item),
    ([item, itemParts]) => {
      const amount = sumBy(itemParts, part => part.amount);
      return { item, amount, fraction: amount / subtotal || 0 };
    },
  ).sort((a, b) => b.amount - a.amount);
};

const getConfirmedPct = (lines, priceWeights, subtotal) => {
  const confirmedAmount =
    sumTotals(lines.filter(line => hasOwnPrice(line) && !line.estimated)) +
    sumBy(priceWeights, ({ item, amount }) =>
      item.source === 'user' ? amount : 0,
    );
  const maxPct = lines.some(line => line.estimated) ? 99 : 100;
  return Math.min(maxPct, Math.round((100 * confirmedAmount) / subtotal) || 0);
};

const getRange = (grandTotal, confirmedPct) => {
  const pct = Math.round(
    WIDEST_RANGE_PCT -
      ((WIDEST_RANGE_PCT - NARROWEST_RANGE_PCT) * confirmedPct) / 100,
  );
  const getBound = sign =>
    roundToSignificant(
      grandTotal * (1 + (sign * pct) / 100),
      RANGE_DIGIT_COUNT,
    );
  return { pct, low: getBound(-1), high: getBound(1) };
};

/** Margin, contingency and tax each apply to the sum of what comes before. */
const addMarkups = (subtotal, project) => {
  const { contingencyPct, currency } = project;
  const { marginPct, taxPct } = getEstimateSettings(project);
  const getMarkup = (amounts, pct) =>
    multiplyMoney([sumDecimals(amounts), pct ?? 0, 0.01], currency);
  const margin = getMarkup([subtotal], marginPct);
  const contingency = getMarkup([subtotal, margin], contingencyPct);
  const tax = getMarkup([subtotal, margin, contingency], taxPct);
  return {
    subtotal,
    marginPct,
    margin,
    contingencyPct,
    contingency,
    taxPct,
    tax,
    grandTotal: sumDecimals([subtotal, margin, contingency, tax]),
  };
};

/** Returns the share of the floor area that `budgetRatio` times the total buys. */
const getAffordableRatio = (budgetRatio, lines) => {
  if (budgetRatio >= 1) {
    return budgetRatio;
  }
  const fixedRatio =
    sumTotals(lines.filter(line => FIXED_COST_LOTS.includes(line.lot))) /
    sumTotals(lines);
  return Math.max(0, (budgetRatio - fixedRatio) / (1 - fixedRatio));
};

const getFloorArea = project =>
  project.kind === 'quick'
    ? sumBy(project.quickRooms, room => room.area)
    : getBuilding(project).floorArea;

const getCachedLine = createDependencyCache();

/** An unchanged line gives the same object, so that its row is not rendered again. */
const addLineTotal = (line, currency) =>
  getCachedLine(line, [currency], () => ({
    ...line,
    total: getLineTotal(line, currency),
  }));

const computeSummary = (project, floorArea) => {
  const lines = listActiveLines(project).map(line =>
    addLineTotal(line, project.currency),
  );
  const totals = addMarkups(sumTotals(lines), project);
  const { subtotal, grandTotal } = totals;
  const priceWeights = listPriceWeights(project, lines, subtotal);
  const confirmedPct = getConfirmedPct(lines, priceWeights, subtotal);
  const isReferencePriced =
    lines.length > 0
      ? priceWeights.some(({ item }) => item.source === 'default')
      : !isCalibrated(project);
  const isRealMoney = !isReferencePriced && grandTotal > 0;
  const { budget } = getEstimateSettings(project);
  return {
    ...totals,
    ...breakDownLines(lines),
    lines,
    floorArea,
    costPerArea: floorArea > 0 ? grandTotal / floorArea : null,
    isReferencePriced,
    priceWeights,
    confirmedPct,
    range: isRealMoney ? getRange(grandTotal, confirmedPct) : null,
    budget:
      isRealMoney && budget !== null
        ? {
            amount: budget,
            remainder: sumDecimals([budget, -grandTotal]),
            affordableArea:
              floorArea * getAffordableRatio(budget / grandTotal, lines),
          }
        : null,
  };
};

const getCachedSummary = createDependencyCache();

export const summarizeEstimate = memoizeByObject(project => {
  const { priceItems, estimateSettings, currency, contingencyPct } = project;
  const floorArea = getFloorArea(project);
  return getCachedSummary(
    project.estimateLines,
    [priceItems, estimateSettings, currency, contingencyPct, floorArea],
    () => computeSummary(project, floorArea),
  );
});

/** Returns the grand total that `editedProject` will have once it is refreshed. */
export const previewGrandTotal = editedProject =>
  summarizeEstimate(refreshEstimate(editedProject)).grandTotal;

/** Returns the weights of the prices that the user has not confirmed, the costliest first. */
export const listPricesToCheck = project =>
  summarizeEstimate(project).priceWeights.filter(
    ({ item }) => item.source !== 'user',
  );
