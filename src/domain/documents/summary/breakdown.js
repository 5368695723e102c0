/** The summary's table of lots: shares and totals, or blanks for a contractor's quote. */
import { textStyles } from '../../../constants/documentTheme.js';
import { lotPalette, palette, spacing } from '../../../constants/theme.js';
import { createRectangle, createSpacer, stackBlocks } from '../layout/items.js';
import { createFigureColumn, createTable } from '../layout/table.js';
import { CONTENT_WIDTH, createHeading } from '../pages/pageFrame.js';
import {
  BLANK_CELL,
  createAmountColumn,
  createSumRow,
  createTotalRows,
} from '../pages/tableParts.js';

const CELL_PADDING = 4.5;
const BAR_HEIGHT = 6;
const NAME_COLUMN = { width: 130, isWrapped: true };
const SHARE_COLUMN = { ...createFigureColumn(), width: 40 };
const QUOTE_COLUMN = { width: 170 };
const QUOTE_FIELDS = ['contractor', 'validUntil', 'signature'];

const createBarCell = (lot, maxSubtotal) => ({
  draw: maxWidth => {
    const width = (maxWidth * lot.subtotal) / maxSubtotal || 0;
    const box = {
      y: (textStyles.body.lineHeight - BAR_HEIGHT) / 2,
      width,
      height: BAR_HEIGHT,
      radius: Math.min(width, BAR_HEIGHT) / 2,
    };
    return [createRectangle(box, { fill: lotPalette[lot.lot] })];
  },
});

export const createBreakdown = context => {
  const { fonts, t, estimate } = context;
  const table = createTable({
    fonts,
    width: CONTENT_WIDTH,
    padding: CELL_PADDING,
    columns: [
      NAME_COLUMN,
      {},
      SHARE_COLUMN,
      createAmountColumn(context, '', [estimate.totals.at(-1).text]),
    ],
  });
  const maxSubtotal = Math.max(...estimate.lots.map(lot => lot.subtotal));
  return stackBlocks([
    createHeading(context, t('estimate:tabs.breakdown')),
    ...estimate.lots.map(lot =>
      table.createRow([
        lot.title,
        createBarCell(lot, maxSubtotal),
        lot.shareText,
        lot.subtotalText,
      ]),
    ),
    ...createTotalRows(context, table),
  ]);
};

export const createQuoteForm = context => {
  const { fonts, t, estimate } = context;
  const table = createTable({
    fonts,
    width: CONTENT_WIDTH,
    padding: CELL_PADDING,
    columns: [{}, QUOTE_COLUMN],
  });
  const createFieldRow = (key, options) =>
    createSumRow(context, table, {
      label: t(`documents:quote.${key}`),
      ...options,
    });
  return stackBlocks([
    createHeading(
      context,
      t('documents:quote.title', { currency: context.project.currency }),
    ),
    ...estimate.lots.map(lot => table.createRow([lot.title, BLANK_CELL])),
    createFieldRow('tax'),
    createFieldRow('total', { isStrong: true, fill: palette.brandTint }),
    createSpacer(spacing.xs),
    ...QUOTE_FIELDS.map(key => createFieldRow(key)),
  ]);
};
