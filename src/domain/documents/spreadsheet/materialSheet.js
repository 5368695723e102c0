import { removeFloatError } from '../../estimate/rounding.js';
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
  createUnitPriceCell,
  getAddress,
  MUTED,
  STRONG,
} from './cells.js';

const COLUMNS = [
  { key: 'material', width: 36 },
  { key: 'detail', width: 24 },
  { key: 'quantity', width: 11, isFigure: true },
  { key: 'unit', width: 10 },
  { key: 'unitPrice', width: 18, isMoney: true },
  { key: 'amount', width: 18, isMoney: true },
  { key: 'purchased', width: 11 },
];

const createMaterialRow = (context, row, rowNumber) =>
  arrangeCells(COLUMNS, {
    material: createTextCell(row.name),
    detail: createTextCell(row.note, MUTED),
    quantity: createQuantityCell(row.quantity),
    unit: createTextCell(row.unit),
    unitPrice: createUnitPriceCell(
      context,
      removeFloatError(row.cost / row.quantity || 0),
    ),
    amount: createMoneyCell(context, row.cost, {
      formula: createProductFormula(
        context,
        ['quantity', 'unitPrice'].map(key =>
          getAddress(COLUMNS, key, rowNumber),
        ),
      ),
    }),
    purchased: createTextCell(row.purchased ? context.t('documents:yes') : ''),
  });

export const createMaterialSheet = context => {
  const { t, materials, markTotal } = context;
  const rows = createHeadRows(context, COLUMNS, materials.title);
  const firstAddress = getAddress(COLUMNS, 'amount', rows.length + 1);
  for (const [name, groupRows] of materials.groups) {
    rows.push(createFullWidthRow(COLUMNS, name, BAND));
    for (const row of groupRows) {
      rows.push(createMaterialRow(context, row, rows.length + 1));
    }
  }
  const formula = `SUM(${firstAddress}:${getAddress(COLUMNS, 'amount', rows.length)})`;
  rows.push(
    arrangeCells(COLUMNS, {
      material: createTextCell(
        markTotal(t('documents:materialsTotal')),
        STRONG,
      ),
      amount: createMoneyCell(context, materials.total, { ...STRONG, formula }),
    }),
  );
  return createSheet(context, {
    name: t('documents:sheetNames.materials'),
    columns: COLUMNS,
    rows,
    notes: [materials.note],
  });
};
