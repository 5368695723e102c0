/** The estimate's public interface. docs/estimating.md describes the method. */
export { isWage } from './catalog/items.js';
export { hasMaterials } from './catalog/works.js';
export * from './edits/convertToPlan.js';
export * from './edits/lineEdits.js';
export * from './edits/lineInput.js';
export {
  calibratePrices,
  changeCurrency,
  copyPrices,
  countTypedPrices,
  getCalibrationFactor,
  getQuoteUnitPrice,
  rescalePrices,
  resetItemPrice,
  setItemPrice,
} from './edits/priceEdits.js';
export * from './edits/quickRoomEdits.js';
export * from './edits/settingsEdits.js';
export {
  findLine,
  FINISH_FACTORS,
  getCatalogUnit,
  getFinishFactor,
  hasOwnPrice,
  LINE_KINDS,
} from './lines.js';
export * from './materials.js';
export * from './present/describeMissingParts.js';
export {
  getItemName,
  getLineDescription,
  getUnitLabel,
} from './present/names.js';
export * from './present/presentBasis.js';
export * from './present/presentEstimate.js';
export * from './present/presentMaterials.js';
export * from './present/presentPrices.js';
export * from './present/presentWorking.js';
export {
  getPriceItem,
  isCalibrated,
  isUnusualPrice,
  shouldOfferRescale,
} from './prices.js';
export * from './refreshEstimate.js';
export { sumDecimals } from './rounding.js';
export * from './settings.js';
export {
  listPricesToCheck,
  previewGrandTotal,
  summarizeEstimate,
} from './summarizeEstimate.js';
