/** Rows and cells that several tables share. */
import { lineWidths, textStyles } from '../../../constants/documentTheme.js';
import { palette } from '../../../constants/theme.js';
import { createPath } from '../layout/items.js';
import { keepWithNext } from '../layout/paginate.js';
import { createFigureColumn, fitColumn } from '../layout/table.js';

const BLANK_COLUMN_WIDTH = 82;

/** A dotted line for a handwritten entry. */
export const BLANK_CELL = {
  draw: width => [
    createPath(`M0 ${textStyles.body.lineHeight - 1}H${width}`, {
      stroke: palette.controlBorder,
      strokeWidth: lineWidths.thin,
      dash: [lineWidths.thin, 2],
    }),
  ],
};

export const createQuantityColumns = ({ fonts, t }, rows) => [
  fitColumn(
    fonts,
    createFigureColumn(t('documents:columns.quantity')),
    rows.map(row => row.quantityText),
  ),
  fitColumn(
    fonts,
    { title: t('documents:columns.unit'), style: textStyles.body },
    rows.map(row => row.unit),
  ),
];

/** A subheading that starts in the table's second column. */
export const createGroupRow = (table, name) =>
  keepWithNext(
    table.createRow(['', { text: name, span: table.columnCount - 1 }], {
      style: { ...textStyles.label, color: palette.brandOnTint },
    }),
  );

/** Without prices, the column is wide enough to write in. */
export const createAmountColumn = ({ fonts, settings }, title, texts) =>
  settings.hasPrices
    ? fitColumn(fonts, createFigureColumn(title), texts)
    : { ...createFigureColumn(title), width: BLANK_COLUMN_WIDTH };

export const createAmountCell = ({ settings }, text, style) =>
  settings.hasPrices ? { text, style } : BLANK_CELL;

/** A row with `label` across every column but the last. */
export const createSumRow = (context, table, { label, text, isStrong, fill }) =>
  table.createRow(
    [
      {
        text: label,
        span: table.columnCount - 1,
        align: 'right',
        style: isStrong ? textStyles.strong : textStyles.body,
      },
      createAmountCell(
        context,
        text,
        isStrong ? textStyles.strongFigure : textStyles.figure,
      ),
    ],
    { fill, rule: null },
  );

export const createTotalRows = (context, table) =>
  context.estimate.totals.map(({ key, label, text }) =>
    createSumRow(
      context,
      table,
      key === 'grandTotal'
        ? {
            label: context.markTotal(label),
            text,
            isStrong: true,
            fill: palette.brandTint,
          }
        : { label, text },
    ),
  );
