/** Facts about one stored estimate line. docs/estimating.md describes its fields. */
import { FINISH_LEVELS } from '../project/enums.js';
import { ITEMS } from './catalog/items.js';
import { listWorkWages, WORKS } from './catalog/works.js';
import { multiplyMoney } from './rounding.js';

export const LINE_KINDS = ['labour', 'material'];
export const LINE_STATUSES = ['active', 'deleted', 'orphaned'];
export const FINISH_FACTORS = { basic: 0.8, standard: 1, premium: 1.3 };

/** The id of a generated line, by which the user's changes find it again. */
export const createLineId = (kind, lot, { code, variant, finishLevel }) =>
  [lot, kind, code, variant?.material, variant?.thicknessMm, finishLevel]
    .filter(Boolean)
    .join(':');

/** Returns a comparator by position in `codes`, then by finish level and id. */
export const createCatalogComparator = codes => {
  const indexesByCode = new Map(codes.map((code, index) => [code, index]));
  return (a, b) =>
    indexesByCode.get(a.code) - indexesByCode.get(b.code) ||
    FINISH_LEVELS.indexOf(a.finishLevel) -
      FINISH_LEVELS.indexOf(b.finishLevel) ||
    (a.id < b.id ? -1 : 1);
};

/** Returns the unit of the line's work or item, or null for a line that has neither. */
export const getCatalogUnit = ({ kind, code }) =>
  code && (kind === 'labour' ? WORKS : ITEMS)[code].unit;

export const hasOwnPrice = line => line.overrides.unitPrice !== undefined;

/** Returns `{ code, amount }` for each price item that the line's unit price is made of. */
export const listPriceParts = line => {
  if (hasOwnPrice(line)) {
    return [];
  }
  return line.kind === 'labour'
    ? listWorkWages(line)
    : [{ code: line.code, amount: 1 }];
};

export const getFinishFactor = line =>
  line.overrides.includesFinishFactor
    ? 1
    : (FINISH_FACTORS[line.finishLevel] ?? 1);

export const getLineTotal = (line, currency) =>
  multiplyMoney(
    [line.quantity, line.unitPrice, getFinishFactor(line)],
    currency,
  );

/** Returns the lines that count towards the totals. */
export const listActiveLines = project =>
  project.estimateLines.filter(line => line.status === 'active');

export const findLine = (project, lineId) =>
  project.estimateLines.find(line => line.id === lineId);
