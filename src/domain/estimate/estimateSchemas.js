/** Schemas of the estimate's fields in a project document, for `validateProject`. */
import { array, boolean, number, object, string } from 'yup';

import {
  FINISH_LEVELS,
  LOTS,
  PRICE_SOURCES,
  PRICE_UNITS,
  WALL_SYSTEMS,
} from '../project/enums.js';
import { ITEM_CODES } from './catalog/items.js';
import { needsVariant, WORK_CODES } from './catalog/works.js';
import { LINE_KINDS, LINE_STATUSES, listPriceParts } from './lines.js';
import {
  CEMENT_BAG_WEIGHTS,
  DRAINAGE_TYPES,
  OPTIONAL_SETTINGS,
  ROOF_COVERINGS,
  SETTING_RANGES,
} from './settings.js';

// Far above the forms' limits, because calibration multiplies what they accept.
const MAX_STORED_AMOUNT = 1e30;

const amount = number().min(0).max(MAX_STORED_AMOUNT);
const unit = string().oneOf(PRICE_UNITS);
const lot = string().oneOf(LOTS);
const itemCode = string().oneOf(ITEM_CODES);

/** A line needs either a catalog entry or its own values for everything that one supplies. */
const isLineResolvable = ({ kind, code, variant, overrides }) => {
  if (code === null) {
    return ['description', 'unit', 'unitPrice'].every(
      key => overrides[key] !== undefined,
    );
  }
  return kind === 'labour'
    ? WORK_CODES.includes(code) && (!needsVariant(code) || Boolean(variant))
    : ITEM_CODES.includes(code);
};

const hasPrices = ({ priceItems }, line) =>
  Array.isArray(priceItems) &&
  listPriceParts(line).every(({ code }) =>
    priceItems.some(item => item?.code === code),
  );

const priceItem = object({
  code: itemCode.required(),
  unit: unit.required(),
  basePrice: amount.required().moreThan(0),
  price: amount.required(),
  source: string().required().oneOf(PRICE_SOURCES),
  pack: object({
    name: string().required(),
    size: amount.required().moreThan(0),
  }).nullable(),
});

const estimateLine = object({
  id: string().required(),
  kind: string().required().oneOf(LINE_KINDS),
  isCustom: boolean().required(),
  variant: object({
    material: string().required().oneOf(WALL_SYSTEMS),
    thicknessMm: amount.required().moreThan(0),
  }).nullable(),
  finishLevel: string().oneOf(FINISH_LEVELS).nullable(),
  overrides: object({
    description: string().min(1),
    quantity: amount,
    unit,
    unitPrice: amount,
    includesMaterials: boolean(),
    includesFinishFactor: boolean(),
    isPriceUnconfirmed: boolean(),
    lot,
    isDeleted: boolean(),
  }).required(),
  status: string().required().oneOf(LINE_STATUSES),
  lot: lot.required(),
  priceCode: itemCode.nullable(),
  description: string().defined(),
  quantity: amount.required(),
  unit: unit.required(),
  unitPrice: amount.required(),
  estimated: boolean().required(),
}).test(
  (line, { from }) =>
    Boolean(line?.overrides) &&
    isLineResolvable(line) &&
    hasPrices(from.at(-1).value, line),
);

const materialRow = object({
  rowId: string().required(),
  lot: lot.required(),
  quantity: amount.required(),
});

const numericSettings = Object.fromEntries(
  Object.entries(SETTING_RANGES).map(([name, { min, max }]) => {
    const schema = number().min(min).max(max);
    return [
      name,
      OPTIONAL_SETTINGS.includes(name) ? schema.nullable() : schema,
    ];
  }),
);

export const ESTIMATE_FIELD_SCHEMAS = {
  priceItems: array(priceItem.required()).required(),
  estimateLines: array(estimateLine.required()).required(),
  materialRows: array(materialRow.required()).required(),
  estimateSettings: object({
    ...numericSettings,
    dwellingCount: numericSettings.dwellingCount.integer(),
    wallSystem: string().oneOf(WALL_SYSTEMS),
    roofCovering: string().oneOf(ROOF_COVERINGS),
    cementBagKg: number().oneOf(CEMENT_BAG_WEIGHTS),
    drainage: string().oneOf(DRAINAGE_TYPES),
    priceFactor: amount.moreThan(0).nullable(),
    referenceCode: itemCode.nullable(),
  }).required(),
};
