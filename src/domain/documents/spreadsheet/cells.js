/** Cells and rows in write-excel-file's format. */
import { palette } from '../../../constants/theme.js';
import { getCurrencyDecimals } from '../../../utils/currencyDecimals.js';
import { sumBy } from '../../geometry/collections.js';

const LINE_HEIGHT = 15;
const TITLE_FONT_SIZE = 16;
export const FONT_SIZE = 11;
// Rounding here first makes a binary 1.1549999… round up, as the decimal 1.155 does.
const GUARD_DECIMALS = 6;

export const STRONG = { fontWeight: 'bold' };
export const MUTED = { textColor: palette.textSecondary };
export const BAND = { ...STRONG, backgroundColor: palette.brandTint };
const INPUT = { backgroundColor: palette.warningTint };

/** The explicit type and format keep text such as "=1+1" from becoming a formula, also when it is edited. */
export const createTextCell = (value, style) => ({
  type: String,
  format: '@',
  value,
  wrap: true,
  alignVertical: 'top',
  ...style,
});

/** With a `formula` in `fields`, `value` is the result that previews show. */
export const createNumberCell = (value, format, fields) => ({
  type: Number,
  value,
  format,
  alignVertical: 'top',
  ...fields,
});

export const createQuantityCell = quantity =>
  createNumberCell(quantity, '#,##0.00');

const createMoneyFormat = decimalCount => `#,##${(0).toFixed(decimalCount)}`;

export const createMoneyCell = ({ project, settings }, amount, fields) =>
  createNumberCell(
    settings.hasPrices ? amount : undefined,
    createMoneyFormat(getCurrencyDecimals(project.currency)),
    fields,
  );

export const createProductFormula = ({ project }, addresses) =>
  `ROUND(ROUND(${addresses.join('*')},${GUARD_DECIMALS}),${getCurrencyDecimals(project.currency)})`;

export const createPriceInputCell = context =>
  createMoneyCell(context, undefined, INPUT);

export const createUnitPriceCell = (context, line) =>
  context.settings.hasPrices
    ? createNumberCell(line.unitPrice, createMoneyFormat(line.rateDecimalCount))
    : createPriceInputCell(context);

/** A column is `{ key, width, isFigure?, isMoney? }`, with its width in characters. */
export const getAddress = (columns, key, rowNumber) =>
  `${String.fromCharCode(65 + columns.findIndex(column => column.key === key))}${rowNumber}`;

/** Orders `cellsByKey` as `columns`, leaving out the cells that have no column. */
export const arrangeCells = (columns, cellsByKey) =>
  columns.map(({ key }) => cellsByKey[key] ?? null);

/** Spreadsheets do not fit a merged cell's height to its text, so it is estimated. */
export const createFullWidthRow = (columns, text, style) => {
  const fontScale = (style?.fontSize ?? FONT_SIZE) / FONT_SIZE;
  const lineCount = Math.ceil(
    (text.length * fontScale) / sumBy(columns, column => column.width),
  );
  const height = Math.ceil(lineCount * LINE_HEIGHT * fontScale);
  const cell = createTextCell(text, {
    ...style,
    height,
    columnSpan: columns.length,
  });
  return arrangeCells(columns, { [columns[0].key]: cell });
};

/** The rows above a sheet's data, of which the last is the table header. */
export const createHeadRows = (context, columns, title) => {
  const { project, parties, t, formatter, date } = context;
  const details = [
    title,
    formatter.formatDate(date),
    ...parties.map(({ label, text }) => `${label} ${text}`),
  ];
  const createHeaderCell = ({ key, isFigure, isMoney }) =>
    createTextCell(
      t(`documents:columns.${key}`) + (isMoney ? ` (${project.currency})` : ''),
      {
        ...STRONG,
        align: isFigure || isMoney ? 'right' : 'left',
        textColor: palette.textInverse,
        backgroundColor: palette.brand,
      },
    );
  return [
    createFullWidthRow(columns, project.name, {
      ...STRONG,
      fontSize: TITLE_FONT_SIZE,
      textColor: palette.brand,
    }),
    createFullWidthRow(columns, details.join(' · '), MUTED),
    columns.map(createHeaderCell),
  ];
};

/** Adds `notes` and the disclaimer under `rows`, which start with `createHeadRows`. */
export const createSheet = ({ t }, { name, columns, rows, notes = [] }) => ({
  sheet: name,
  columns: columns.map(({ width }) => ({ width })),
  orientation: 'landscape',
  stickyRowsCount: 3,
  data: [
    ...rows,
    [],
    ...[...notes, t('common:disclaimer'), t('documents:madeWith')].map(note =>
      createFullWidthRow(columns, note, MUTED),
    ),
  ],
});
