/** The materials list: material lines added up by item, then rounded up once to what a shop sells. */
import { groupBy } from '../geometry/collections.js';
import { LOTS } from '../project/enums.js';
import { isSoldInShops, ITEM_CODES, ITEMS } from './catalog/items.js';
import { getReaderSummary } from './foldMargin.js';
import { getPriceItem } from './prices.js';
import { roundUpToStep, sumDecimals } from './rounding.js';

const COUNTED_UNITS = ['bag', 'unit'];

// A line with no price item, or in a unit of its own, is a row by itself.
const getRowId = line => line.priceCode ?? line.id;

const isInScope = (entry, lot) => !lot || entry.lot === lot;

const sumQuantities = entries =>
  sumDecimals(entries.map(entry => entry.quantity));

const listShopLines = (project, { lot, isMarginFolded } = {}) =>
  getReaderSummary(project, isMarginFolded).lines.filter(
    line =>
      line.kind === 'material' &&
      line.quantity > 0 &&
      (line.code ? isSoldInShops(line.code) : line.unit !== 'day') &&
      isInScope(line, lot),
  );

/** Returns the pack in which the user was quoted the item, else the usual one, else null. */
const getShopPack = (project, code) => {
  const { packs } = ITEMS[code];
  const { pack: quotedPack } = getPriceItem(project, code);
  const isSoldAsQuoted = packs.some(
    ({ name, isQuoteOnly }) => name === quotedPack?.name && !isQuoteOnly,
  );
  return isSoldAsQuoted
    ? quotedPack
    : (packs.find(pack => pack.isShopDefault) ?? null);
};

const getShopStep = ({ priceCode, unit }) => {
  if (priceCode) {
    return ITEMS[priceCode].shopStep;
  }
  return COUNTED_UNITS.includes(unit) ? 1 : 0.01;
};

const createRow = (project, lines, purchases) => {
  const [line] = lines;
  const pack = line.priceCode && getShopPack(project, line.priceCode);
  const toShopQuantity = quantity =>
    pack
      ? roundUpToStep(quantity / pack.size, 1)
      : roundUpToStep(quantity, getShopStep(line));
  const quantity = sumQuantities(lines);
  const shopQuantity = toShopQuantity(quantity);
  const shortfall = Math.max(
    0,
    sumDecimals([shopQuantity, -toShopQuantity(sumQuantities(purchases))]),
  );
  return {
    id: getRowId(line),
    line,
    priceCode: line.priceCode,
    group: line.priceCode ? ITEMS[line.priceCode].group : 'other',
    quantity,
    unit: line.unit,
    pack,
    shopQuantity,
    cost: sumDecimals(lines.map(({ total }) => total)),
    purchased:
      shortfall === 0 ||
      lines.every(({ lot }) => purchases.some(entry => entry.lot === lot)),
    missingQuantity: purchases.length > 0 ? shortfall : 0,
  };
};

const getRowOrder = ({ priceCode }) =>
  priceCode ? ITEM_CODES.indexOf(priceCode) : ITEM_CODES.length;

/**
 * Returns the rows for `lot`, or for the whole house. `quantity` is in `unit`.
 * `shopQuantity` and `missingQuantity` are in packs when the row has a `pack`.
 */
export const listMaterials = (project, { lot, isMarginFolded } = {}) => {
  const purchasesByRowId = groupBy(
    project.materialRows.filter(entry => isInScope(entry, lot)),
    entry => entry.rowId,
  );
  return Array.from(
    groupBy(listShopLines(project, { lot, isMarginFolded }), getRowId),
    ([rowId, lines]) =>
      createRow(project, lines, purchasesByRowId.get(rowId) ?? []),
  ).sort((a, b) => getRowOrder(a) - getRowOrder(b));
};

export const listLotsWithMaterials = project => {
  const lines = listShopLines(project);
  return LOTS.filter(lot => lines.some(line => line.lot === lot));
};

/** A tick records the quantity that each lot needs now, so that later growth shows. */
export const setPurchased = (project, { rowId, lot = null, purchased }) => {
  const lines = purchased
    ? listShopLines(project, { lot }).filter(line => getRowId(line) === rowId)
    : [];
  return {
    ...project,
    materialRows: [
      ...project.materialRows.filter(
        entry => entry.rowId !== rowId || !isInScope(entry, lot),
      ),
      ...Array.from(groupBy(lines, line => line.lot).values(), lotLines => ({
        rowId,
        priceCode: lotLines[0].priceCode,
        lot: lotLines[0].lot,
        quantity: sumQuantities(lotLines),
        unit: lotLines[0].unit,
        purchased,
      })),
    ],
  };
};
