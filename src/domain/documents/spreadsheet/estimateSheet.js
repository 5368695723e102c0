import { palette } from '../../../constants/theme.js';
import { removeFloatError } from '../../estimate/rounding.js';
import {
  arrangeCells,
  BAND,
  createFullWidthRow,
  createHeadRows,
  createMoneyCell,
  createNumberCell,
  createProductFormula,
  createQuantityCell,
  createSheet,
  createTextCell,
  createUnitPriceCell,
  getAddress,
  MUTED,
  STRONG,
} from './cells.js';

const FACTOR_KEYS = ['quantity', 'unitPrice', 'finishFactor'];

const listColumns = ({ settings: { hasPrices }, estimate }) => {
  const hasFinishFactors = estimate.lots.some(lot =>
    lot.lines.some(line => line.finishFactor !== 1),
  );
  return [
    { key: 'reference', width: 6 },
    { key: 'description', width: 46 },
    { key: 'quantity', width: 11, isFigure: true },
    { key: 'unit', width: 8 },
    { key: 'unitPrice', width: 18, isMoney: true },
    hasPrices &&
      hasFinishFactors && { key: 'finishFactor', width: 9, isFigure: true },
    { key: 'amount', width: 18, isMoney: true },
    hasPrices && { key: 'priceStatus', width: 11 },
  ].filter(Boolean);
};

const createLineRow = (context, columns, line, rowNumber) => {
  const { t } = context;
  const factorAddresses = columns
    .filter(({ key }) => FACTOR_KEYS.includes(key))
    .map(({ key }) => getAddress(columns, key, rowNumber));
  return arrangeCells(columns, {
    reference: createTextCell(line.reference, MUTED),
    description: createTextCell(line.description),
    quantity: createQuantityCell(line.exactQuantity),
    unit: createTextCell(line.unit),
    unitPrice: createUnitPriceCell(context, line),
    finishFactor: createNumberCell(line.finishFactor, '0.0'),
    amount: createMoneyCell(context, line.total, {
      formula: createProductFormula(context, factorAddresses),
    }),
    priceStatus: line.estimated
      ? createTextCell(t('estimate:badges.estimated'), {
          textColor: palette.warning,
        })
      : createTextCell(t('documents:confirmed'), {
          textColor: palette.success,
        }),
  });
};

/** Appends the lot's rows to `rows`; its subtotal is the last. */
const appendLot = (context, columns, rows, lot) => {
  const getAmountAddress = rowNumber =>
    getAddress(columns, 'amount', rowNumber);
  rows.push(createFullWidthRow(columns, lot.title, BAND));
  const firstRowNumber = rows.length + 1;
  for (const group of lot.groups) {
    const description = createTextCell(group.name, { ...STRONG, ...MUTED });
    rows.push(arrangeCells(columns, { description }));
    for (const line of group.lines) {
      rows.push(createLineRow(context, columns, line, rows.length + 1));
    }
  }
  const formula = `SUM(${getAmountAddress(firstRowNumber)}:${getAmountAddress(rows.length)})`;
  rows.push(
    arrangeCells(columns, {
      description: createTextCell(
        context.t('documents:lotSubtotal', { name: lot.name }),
        STRONG,
      ),
      amount: createMoneyCell(context, lot.subtotal, { ...STRONG, formula }),
    }),
  );
};

const createTotalRows = (
  context,
  columns,
  subtotalAddresses,
  firstRowNumber,
) => {
  const { t, settings, estimate, markTotal } = context;
  const totals = settings.hasPrices
    ? estimate.totals
    : [{ label: t('documents:quote.total'), pct: null }];

  return totals.map(({ key, label, pct, amount }, index) => {
    const rowNumber = firstRowNumber + index;
    const sumAbove =
      index === 0
        ? `SUM(${subtotalAddresses.join(',')})`
        : `SUM(${getAddress(columns, 'amount', firstRowNumber)}:${getAddress(columns, 'amount', rowNumber - 1)})`;
    if (pct === null) {
      const isLast = index === totals.length - 1;
      const style = isLast ? BAND : STRONG;
      return arrangeCells(columns, {
        description: createTextCell(isLast ? markTotal(label) : label, style),
        amount: createMoneyCell(context, amount, {
          ...style,
          formula: sumAbove,
        }),
      }).map(cell => cell ?? createTextCell('', style));
    }
    // The rate has its own cell, so the label must not repeat it.
    const rateAddress = getAddress(columns, 'unitPrice', rowNumber);
    return arrangeCells(columns, {
      description: createTextCell(t(`documents:markups.${key}`)),
      unitPrice: createNumberCell(removeFloatError(pct / 100), '0.00%'),
      amount: createMoneyCell(context, amount, {
        formula: createProductFormula(context, [sumAbove, rateAddress]),
      }),
    });
  });
};

export const createEstimateSheet = context => {
  const { t, settings, estimate, basis } = context;
  const columns = listColumns(context);
  const rows = createHeadRows(context, columns, estimate.title);
  const subtotalAddresses = [];
  for (const lot of estimate.lots) {
    appendLot(context, columns, rows, lot);
    subtotalAddresses.push(getAddress(columns, 'amount', rows.length));
    rows.push([]);
  }
  rows.push(
    ...createTotalRows(context, columns, subtotalAddresses, rows.length + 1),
  );
  return createSheet(context, {
    name: t(
      `documents:sheetNames.${settings.hasPrices ? 'estimate' : 'quantities'}`,
    ),
    columns,
    rows,
    notes: settings.hasPrices ? basis.notes : [t('documents:quote.cellsNote')],
  });
};
