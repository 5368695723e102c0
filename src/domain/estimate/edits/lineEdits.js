/** Edits of estimate lines. Each writes a line's `overrides`; `refreshEstimate` derives the rest. */
import { createId } from '../../../utils/createId.js';
import { sumBy } from '../../geometry/collections.js';
import { listWorkMaterials, listWorkWages } from '../catalog/works.js';
import { findLine, getCatalogUnit } from '../lines.js';
import { getPriceItem } from '../prices.js';
import { getEstimateSettings } from '../settings.js';
import { PRICE_KEYS } from '../sharedOverrides.js';
import { resetItemPrice, updateItem } from './priceEdits.js';

/** The overrides that resetting a field removes. A quantity and a price mean nothing without their unit. */
const RESET_KEYS = {
  description: ['description'],
  quantity: ['quantity'],
  unit: ['unit', 'quantity', 'includesFinishFactor', ...PRICE_KEYS],
  unitPrice: PRICE_KEYS,
  lot: ['lot'],
};

const omitKeys = (object, keys) =>
  Object.fromEntries(
    Object.entries(object).filter(([key]) => !keys.includes(key)),
  );

const replaceLine = (project, lineId, changes) => ({
  ...project,
  estimateLines: project.estimateLines.map(line =>
    line.id === lineId ? { ...line, ...changes } : line,
  ),
});

const removeOverrides = (project, lineId, keys) =>
  replaceLine(project, lineId, {
    overrides: omitKeys(findLine(project, lineId).overrides, keys),
  });

const getResetKeys = (line, field) =>
  RESET_KEYS[field].filter(key => !line.isCustom || key !== 'quantity');

const mergeOverrides = (line, changes) => {
  const isCatalogUnit = changes.unit === getCatalogUnit(line);
  const keptOverrides =
    isCatalogUnit && line.overrides.unit
      ? omitKeys(line.overrides, getResetKeys(line, 'unit'))
      : line.overrides;
  // A price in another unit, such as a lump sum, is quoted for the line's own finish level.
  const includesFinishFactor =
    line.finishLevel && changes.unit && !isCatalogUnit;
  const overrides = {
    ...keptOverrides,
    ...changes,
    ...(includesFinishFactor && { includesFinishFactor: true }),
  };
  const includesMaterials =
    overrides.includesMaterials && 'unitPrice' in overrides;
  return omitKeys(overrides, [
    isCatalogUnit && 'unit',
    changes.description === '' && 'description',
    !includesMaterials && 'includesMaterials',
    'unitPrice' in changes && 'isPriceUnconfirmed',
  ]);
};

/**
 * `changes` may hold description, quantity, unit, unitPrice, includesMaterials and
 * lot, and `kind` for a custom line. A price typed on an item's line edits the item.
 */
export const editLine = (project, lineId, { kind, ...changes }) => {
  const line = findLine(project, lineId);
  const overrides = mergeOverrides(line, changes);
  const isItemPrice =
    line.kind === 'material' &&
    line.code !== null &&
    !overrides.unit &&
    'unitPrice' in overrides;
  if (!isItemPrice) {
    return replaceLine(project, lineId, { kind: kind ?? line.kind, overrides });
  }
  return updateItem(
    replaceLine(project, lineId, {
      overrides: omitKeys(overrides, PRICE_KEYS),
    }),
    line.code,
    { price: overrides.unitPrice, source: 'user' },
  );
};

/** `fields` holds kind, lot and quantity, and either an item's `code` or description, unit and unitPrice. */
export const addLine = (
  project,
  { id = createId(), code = null, ...fields },
) => {
  const line = {
    id,
    kind: fields.kind,
    isCustom: true,
    code,
    variant: null,
    finishLevel: null,
    overrides: {},
  };
  const estimateLines = [...project.estimateLines, line];
  return editLine({ ...project, estimateLines }, id, fields);
};

const hasTypedItemPrice = (project, line) =>
  getPriceItem(project, line.priceCode)?.source === 'user';

/** Returns the fields of a generated line that the user has changed. */
export const listResettableFields = (project, line) => {
  if (line.isCustom) {
    return [];
  }
  const fields = line.overrides.unit
    ? ['description', 'unit', 'lot']
    : Object.keys(RESET_KEYS);
  return fields.filter(
    field =>
      field in line.overrides ||
      (field === 'unitPrice' && hasTypedItemPrice(project, line)),
  );
};

export const resetLineField = (project, lineId, field) => {
  const { priceCode } = findLine(project, lineId);
  return field === 'unitPrice' && priceCode
    ? resetItemPrice(project, priceCode)
    : removeOverrides(project, lineId, RESET_KEYS[field]);
};

/** Takes the line out of the totals. It can be restored. */
export const deleteLine = (project, lineId) =>
  editLine(project, lineId, { isDeleted: true });

export const restoreLine = (project, lineId) =>
  removeOverrides(project, lineId, ['isDeleted']);

/** Forgets a custom or orphaned line. */
export const discardLine = (project, lineId) => ({
  ...project,
  estimateLines: project.estimateLines.filter(line => line.id !== lineId),
});

/** Turns an orphaned line into a custom one, which counts in the totals again and is priced as before. */
export const adoptLine = (project, lineId, description) => {
  const { overrides, lot, quantity } = findLine(project, lineId);
  return replaceLine(project, lineId, {
    id: createId(),
    isCustom: true,
    overrides: { ...overrides, lot, description, quantity },
  });
};

/**
 * Returns the argument of `rescalePrices` that a line's typed price implies, or
 * null when the line has no base price to compare it with.
 */
export const getLineCalibration = (project, lineId) => {
  const line = findLine(project, lineId);
  if (line.unit !== getCatalogUnit(line) || line.unitPrice === 0) {
    return null;
  }
  const listLabourParts = () => [
    ...listWorkWages(line),
    ...(line.overrides.includesMaterials
      ? listWorkMaterials(line, getEstimateSettings(project))
      : []),
  ];
  const basePrice = sumBy(
    line.priceCode ? [{ code: line.priceCode, amount: 1 }] : listLabourParts(),
    ({ code, amount }) => amount * getPriceItem(project, code).basePrice,
  );
  return { factor: line.unitPrice / basePrice, referenceCode: line.priceCode };
};
