/** Edits of the price list. `refreshEstimate` then carries them to the lines. */
import { hasOwnPrice } from '../lines.js';
import { createEstimatedItem, getPriceItem } from '../prices.js';
import { removeFloatError } from '../rounding.js';
import { getEstimateSettings } from '../settings.js';

export const mergeSettings = (project, changes) => ({
  ...project,
  estimateSettings: { ...project.estimateSettings, ...changes },
});

export const updateItem = (project, code, changes) => ({
  ...project,
  priceItems: project.priceItems.map(item =>
    item.code === code ? { ...item, ...changes } : item,
  ),
});

const updateOverrides = (lines, isAffected, getChanges) =>
  lines.map(line =>
    isAffected(line)
      ? { ...line, overrides: { ...line.overrides, ...getChanges(line) } }
      : line,
  );

/** Returns the price of one unit of the item. `pack` is `{ name, size }`, or null for a unit price. */
export const getQuoteUnitPrice = ({ price, pack }) => price / (pack?.size ?? 1);

/** `quote` is `{ price, pack? }`. */
export const setItemPrice = (project, code, quote) =>
  updateItem(project, code, {
    price: getQuoteUnitPrice(quote),
    source: 'user',
    pack: quote.pack ? { name: quote.pack.name, size: quote.pack.size } : null,
  });

export const resetItemPrice = (project, code) =>
  updateItem(project, code, createEstimatedItem(project, code));

export const getCalibrationFactor = (project, code, quote) =>
  getQuoteUnitPrice(quote) / getPriceItem(project, code).basePrice;

/** Sets every price that is not the user's to its base price times `factor`. */
export const rescalePrices = (project, { factor, referenceCode = null }) => {
  const previousFactor = getEstimateSettings(project).priceFactor ?? factor;
  return {
    ...mergeSettings(project, { priceFactor: factor, referenceCode }),
    priceItems: project.priceItems.map(item =>
      item.source === 'user'
        ? item
        : {
            ...item,
            price: removeFloatError(item.basePrice * factor),
            source: 'scaled',
          },
    ),
    // These were typed in a previous currency, and the user said that they no longer hold.
    estimateLines: updateOverrides(
      project.estimateLines,
      line => line.overrides.isPriceUnconfirmed,
      ({ overrides }) => ({
        unitPrice: removeFloatError(
          (overrides.unitPrice * factor) / previousFactor,
        ),
      }),
    ),
  };
};

export const calibratePrices = (project, code, quote) =>
  rescalePrices(setItemPrice(project, code, quote), {
    factor: getCalibrationFactor(project, code, quote),
    referenceCode: code,
  });

export const countTypedPrices = project =>
  project.priceItems.filter(item => item.source === 'user').length +
  project.estimateLines.filter(
    line => hasOwnPrice(line) && !line.overrides.isPriceUnconfirmed,
  ).length;

/** Alters no amount. Unless `keepsTypedPrices`, every price is estimated until the next calibration. */
export const changeCurrency = (project, { currency, keepsTypedPrices }) =>
  keepsTypedPrices
    ? { ...project, currency }
    : {
        ...project,
        currency,
        priceItems: project.priceItems.map(item => ({
          ...item,
          source: 'default',
        })),
        estimateLines: updateOverrides(
          project.estimateLines,
          hasOwnPrice,
          () => ({ isPriceUnconfirmed: true }),
        ),
      };

/**
 * Takes the currency, bag weight and price list of `sourceProject`. In the same
 * currency, a typed price stays unless the source has a typed one too.
 */
export const copyPrices = (project, sourceProject) => {
  const { currency } = sourceProject;
  const { priceFactor, referenceCode, cementBagKg } =
    getEstimateSettings(sourceProject);
  const projectInCurrency = changeCurrency(project, {
    currency,
    keepsTypedPrices: currency === project.currency,
  });
  const scaledProject =
    priceFactor === null
      ? projectInCurrency
      : rescalePrices(projectInCurrency, { factor: priceFactor });
  return {
    ...mergeSettings(scaledProject, {
      priceFactor,
      referenceCode,
      cementBagKg,
    }),
    priceItems: scaledProject.priceItems.map(item => {
      const sourceItem = getPriceItem(sourceProject, item.code) ?? item;
      const keepsOwnPrice =
        item.source === 'user' &&
        sourceItem.source !== 'user' &&
        item.basePrice === sourceItem.basePrice;
      return keepsOwnPrice ? item : sourceItem;
    }),
  };
};
