import { getBasePrice, getPriceItem, isCalibrated } from '../prices.js';
import { listPacks } from '../catalog/items.js';
import { getEstimateSettings } from '../settings.js';
import {
  calibratePrices,
  mergeSettings,
  resetItemPrice,
  setItemPrice,
  updateItem,
} from './priceEdits.js';

/** A typed price stays as it was quoted, by the bag or by the tonne; a calibration made from it is redone. */
const applyBagWeight = project => {
  const settings = getEstimateSettings(project);
  const { source, price, pack } = getPriceItem(project, 'cement');
  if (source !== 'user') {
    return resetItemPrice(project, 'cement');
  }
  const quote = pack
    ? { price: price * pack.size, pack: listPacks('cement', settings)[0] }
    : { price };
  const applyQuote =
    isCalibrated(project) && settings.referenceCode === 'cement'
      ? calibratePrices
      : setItemPrice;
  const basePrice = getBasePrice('cement', settings);
  return applyQuote(
    updateItem(project, 'cement', { basePrice }),
    'cement',
    quote,
  );
};

export const updateEstimateSettings = (project, changes) => {
  const editedProject = mergeSettings(project, changes);
  const hasNewBagWeight =
    getEstimateSettings(editedProject).cementBagKg !==
    getEstimateSettings(project).cementBagKg;
  return hasNewBagWeight ? applyBagWeight(editedProject) : editedProject;
};
