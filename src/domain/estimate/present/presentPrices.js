/** Price items as they are read and quoted. */
import { getDisplayUnit } from '../../../utils/units.js';
import { ITEMS, listPacks } from '../catalog/items.js';
import { removeFloatError } from '../rounding.js';
import { getEstimateSettings } from '../settings.js';
import { summarizeEstimate } from '../summarizeEstimate.js';
import {
  getFixedPackSize,
  getItemName,
  getPackLabel,
  getUnitLabel,
} from './names.js';

/**
 * Returns the ways in which `item` can be quoted, its own unit first. Each is
 * `{ name, label, size, isPack, isAdjustable? }`, with `size` in the item's stored unit.
 */
export const listQuoteUnits = (project, item, context) => [
  {
    name: 'own',
    label: getUnitLabel({ unit: item.unit, priceCode: item.code }, 1, context),
    size: getDisplayUnit(item.unit, context.formatter.unitSystem).metricPerUnit,
    isPack: false,
  },
  ...listPacks(item.code, getEstimateSettings(project)).map(pack => ({
    ...pack,
    ...(item.pack?.name === pack.name && item.pack),
    label: [getPackLabel(pack, 1, context), getFixedPackSize(pack, context)]
      .filter(Boolean)
      .join(' '),
    isPack: true,
  })),
];

/** Shows the price as it was quoted. */
export const presentPriceItem = (project, item, context) => {
  const quoteUnits = listQuoteUnits(project, item, context);
  const { size, label } =
    quoteUnits.find(({ name }) => name === item.pack?.name) ?? quoteUnits[0];
  const weight = summarizeEstimate(project).priceWeights.find(
    entry => entry.item === item,
  );
  const weightPct = Math.round(100 * (weight?.fraction ?? 0));
  return {
    code: item.code,
    source: item.source,
    name: getItemName(project, item.code, context),
    groupName: context.t(`catalog:groups.${ITEMS[item.code].group}`),
    priceText: context.formatter.formatUnitPrice(
      removeFloatError(item.price * size),
    ),
    unit: label,
    weightText:
      weightPct > 0
        ? context.t('estimate:checks.weight', {
            pct: context.formatter.formatPercent(weightPct),
          })
        : null,
  };
};
