import {
  arrangeCells,
  BAND,
  createFullWidthRow,
  createHeadRows,
  createMoneyCell,
  createProductFormula,
  createQuantityCell,
  createSheet,
  createTextCell,
  createPriceInputCell,
  getAddress,
  MUTED,
  STRONG,
} from './cells.js';

/** A cost is that of the quantity before it is rounded up, so only a supplier's copy has unit prices. */
const listColumns = ({ hasPrices }) =>
  [
    { key: 'material', width: 36 },
    { key: 'detail', width: 30 },
    { key: 'quantity', width: 11, isFigure: true },
    { key: 'unit', width: 10 },
    !hasPrices && { key: 'unitPrice', width: 14, isMoney: true },
    { key: 'amount', width: 18, isMoney: true },
    { key: 'purchased', width: 11 },
  ].filter(Boolean);

const createMaterialRow = (context, columns, row, rowNumber) => {
  const formula = context.settings.hasPrices
    ? undefined
    : createProductFormula(
        context,
        ['quantity', 'unitPrice'].map(key =>
          getAddress(columns, key, rowNumber),
        ),
      );
  return arrangeCells(columns, {
    material: createTextCell(row.name),
    detail: createTextCell(row.note, MUTED),
    quantity: createQuantityCell(row.quantity),
    unit: createTextCell(row.unit),
    unitPrice: createPriceInputCell(context),
    amount: createMoneyCell(context, row.cost, { formula }),
    purchased: createTextCell(row.purchased ? context.t('documents:yes') : ''),
  });
};

export const createMaterialSheet = context => {
  const { t, materials, markTotal } = context;
  const columns = listColumns(context.settings);
  const rows = createHeadRows(context, columns, materials.title);
  const firstAddress = getAddress(columns, 'amount', rows.length + 1);
  for (const [name, groupRows] of materials.groups) {
    rows.push(createFullWidthRow(columns, name, BAND));
    for (const row of groupRows) {
      rows.push(createMaterialRow(context, columns, row, rows.length + 1));
    }
  }
  const formula = `SUM(${firstAddress}:${getAddress(columns, 'amount', rows.length)})`;
  rows.push(
    arrangeCells(columns, {
      material: createTextCell(
        markTotal(t('documents:materialsTotal')),
        STRONG,
      ),
      amount: createMoneyCell(context, materials.total, { ...STRONG, formula }),
    }),
  );
  return createSheet(context, {
    name: t('documents:sheetNames.materials'),
    columns,
    rows,
    notes: [materials.note],
  });
};
