/** The project's price list. */
import { memoizeByObject } from '../building/memoize.js';
import { ITEM_CODES, ITEMS } from './catalog/items.js';
import { removeFloatError } from './rounding.js';
import { getEstimateSettings, REFERENCE_BAG_KG } from './settings.js';

const MAX_USUAL_PRICE_RATIO = 5;

const indexByCode = memoizeByObject(
  priceItems => new Map(priceItems.map(item => [item.code, item])),
);

export const getPriceItem = (project, code) =>
  indexByCode(project.priceItems).get(code);

export const getBasePrice = (code, { cementBagKg }) =>
  code === 'cement'
    ? (ITEMS.cement.basePrice * cementBagKg) / REFERENCE_BAG_KG
    : ITEMS[code].basePrice;

/** Whether the list has been scaled to a local price in the project's currency. */
export const isCalibrated = project =>
  getEstimateSettings(project).priceFactor !== null &&
  project.priceItems.every(item => item.source !== 'default');

/** Whether a typed price's `calibration` should be offered for the whole list: it is the first price, or corrects the one that scaled the list. */
export const shouldOfferRescale = (project, { factor, referenceCode }) => {
  const settings = getEstimateSettings(project);
  return (
    !isCalibrated(project) ||
    (referenceCode !== null &&
      referenceCode === settings.referenceCode &&
      removeFloatError(factor) !== removeFloatError(settings.priceFactor))
  );
};

/** Whether a typed price is so far from a scaled one that its unit or a digit is probably wrong. */
export const isUnusualPrice = (item, price) =>
  item.source === 'scaled' &&
  price > 0 &&
  Math.max(price / item.price, item.price / price) > MAX_USUAL_PRICE_RATIO;

/** Returns the item as it is while the user has typed no price for it. */
export const createEstimatedItem = (project, code) => {
  const settings = getEstimateSettings(project);
  const basePrice = getBasePrice(code, settings);
  return {
    code,
    unit: ITEMS[code].unit,
    basePrice,
    price: removeFloatError(basePrice * (settings.priceFactor ?? 1)),
    source: isCalibrated(project) ? 'scaled' : 'default',
    pack: null,
  };
};

/** Returns `project` with every catalog item in its price list. */
export const completePriceList = project =>
  ITEM_CODES.every(code => getPriceItem(project, code))
    ? project
    : {
        ...project,
        priceItems: ITEM_CODES.map(
          code =>
            getPriceItem(project, code) ?? createEstimatedItem(project, code),
        ),
      };
