/** The materials list as it is read, in what shops sell. */
import { getDisplayUnit } from '../../../utils/units.js';
import { createDependencyCache } from '../../building/memoize.js';
import { listMaterials } from '../materials.js';
import { roundUpToStep } from '../rounding.js';
import {
  formatQuantity,
  getFixedPackSize,
  getItemName,
  getLineDescription,
  getPackLabel,
  getUnitLabel,
  NO_BREAK_SPACE,
  presentQuantity,
} from './names.js';

/** `exactQuantity` is used for imperial units, so that a quantity is rounded up only once. */
const presentShopQuantity = (row, { shopQuantity, exactQuantity }, context) => {
  const { unitSystem, formatNumber } = context.formatter;
  const { metricPerUnit } = getDisplayUnit(row.unit, unitSystem);
  const quantity =
    row.pack || metricPerUnit === 1
      ? shopQuantity
      : roundUpToStep((exactQuantity ?? shopQuantity) / metricPerUnit, 1);
  return {
    quantity,
    quantityText: formatNumber(quantity),
    unit: row.pack
      ? getPackLabel(row.pack, quantity, context)
      : getUnitLabel(row, quantity, context),
  };
};

const describePack = (row, context) => {
  const { t, formatter } = context;
  const size = presentQuantity({ ...row, quantity: row.pack.size }, context);
  return t(
    row.priceCode === 'rebar'
      ? 'estimate:materials.barDetail'
      : 'estimate:materials.packDetail',
    {
      quantity: formatQuantity(row, context),
      size:
        getFixedPackSize(row.pack, context) ??
        `${formatter.formatNumber(size.quantity)}${NO_BREAK_SPACE}${size.unit}`,
    },
  );
};

const describeMissing = (row, context) => {
  const { quantityText, unit } = presentShopQuantity(
    row,
    { shopQuantity: row.missingQuantity },
    context,
  );
  return context.t('estimate:materials.missing', {
    quantity: `${quantityText} ${unit}`,
  });
};

const presentRow = (project, row, context) => ({
  id: row.id,
  groupName: context.t(`catalog:groups.${row.group}`),
  name: row.priceCode
    ? getItemName(project, row.priceCode, context)
    : getLineDescription(project, row.line, context),
  ...presentShopQuantity(
    row,
    { shopQuantity: row.shopQuantity, exactQuantity: row.quantity },
    context,
  ),
  detail: row.pack ? describePack(row, context) : '',
  cost: row.cost,
  costText: context.formatter.formatMoney(row.cost),
  purchased: row.purchased,
  missingText: row.missingQuantity > 0 ? describeMissing(row, context) : null,
});

const getCachedRow = createDependencyCache();

/** A tick changes one row, so the text of the others is reused. */
export const presentMaterials = (
  project,
  { lot, isMarginFolded, t, formatter },
) =>
  listMaterials(project, { lot, isMarginFolded }).map(row =>
    getCachedRow(
      row.line,
      [t, formatter, project.estimateSettings, ...Object.values(row)],
      () => presentRow(project, row, { t, formatter }),
    ),
  );
