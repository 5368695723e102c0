import { textStyles } from '../../../constants/documentTheme.js';
import { palette, spacing } from '../../../constants/theme.js';
import { createSpacer, stackBlocks } from '../layout/items.js';
import { keepWithNext, repeatHeader } from '../layout/paginate.js';
import { createTable } from '../layout/table.js';
import { createBasisBlocks } from './basisBlocks.js';
import {
  CONTENT_WIDTH,
  createHeading,
  createSectionTitle,
  flowBlocks,
} from './pageFrame.js';
import {
  createAmountCell,
  createAmountColumn,
  createGroupRow,
  createQuantityColumns,
  createSumRow,
  createTotalRows,
} from './tableParts.js';

const REFERENCE_COLUMN = {
  width: 30,
  style: { ...textStyles.figure, color: palette.textHint },
};
const MARK_COLUMN = {
  width: 20,
  style: {
    ...textStyles.smallLabel,
    lineHeight: textStyles.body.lineHeight,
    color: palette.warning,
  },
};

const createLineTable = context => {
  const { fonts, t, estimate } = context;
  const lines = estimate.lots.flatMap(lot => lot.lines);
  return createTable({
    fonts,
    width: CONTENT_WIDTH,
    columns: [
      { ...REFERENCE_COLUMN, title: t('documents:columns.reference') },
      { title: t('documents:columns.description') },
      ...createQuantityColumns(context, lines),
      createAmountColumn(
        context,
        t('documents:columns.unitPrice'),
        lines.map(line => line.unitPriceText),
      ),
      MARK_COLUMN,
      createAmountColumn(context, t('documents:columns.amount'), [
        estimate.totals.at(-1).text,
      ]),
    ],
  });
};

const createLineRow = (context, table, line) => {
  const { hasPrices } = context.settings;
  return table.createRow([
    line.reference,
    line.description,
    line.quantityText,
    line.unit,
    {
      ...createAmountCell(context, line.unitPriceText),
      note: hasPrices && line.finishFactorText,
    },
    hasPrices && line.estimated ? context.t('documents:estimatedMark') : '',
    createAmountCell(context, line.totalText),
  ]);
};

/** `closingRows` stay on the page of the lot's subtotal. */
const createLotBlocks = (context, table, lot, closingRows) => {
  const { t } = context;
  const { title } = lot;
  const createHeader = text =>
    stackBlocks([createHeading(context, text), table.createHeaderRow()]);
  const rows = lot.groups.flatMap(group => [
    createGroupRow(table, group.name),
    ...group.lines.map(line => createLineRow(context, table, line)),
  ]);
  const subtotalRow = createSumRow(context, table, {
    label: t('documents:lotSubtotal', { name: lot.name }),
    text: lot.subtotalText,
    isStrong: true,
  });
  return [
    keepWithNext(createHeader(title)),
    ...repeatHeader(createHeader(t('documents:continued', { title })), [
      ...rows.slice(0, -1),
      keepWithNext(rows.at(-1)),
      stackBlocks([subtotalRow, createSpacer(spacing.sm), ...closingRows]),
    ]),
  ];
};

const describePrices = ({ t, settings, estimate }) => {
  if (!settings.hasPrices) {
    return t('documents:quote.linesNote');
  }
  const lines = estimate.lots.flatMap(lot => lot.lines);
  return [
    lines.some(line => line.estimated) && t('documents:estimatedNote'),
    lines.some(line => line.finishFactorText) && t('documents:factorNote'),
    estimate.summary.isReferencePriced && t('documents:referenceNote'),
  ]
    .filter(Boolean)
    .join(' ');
};

export const createEstimatePages = context => {
  const { t, content, settings, estimate } = context;
  if (!content.hasEstimate) {
    return [];
  }
  const table = createLineTable(context);
  const totalRows = settings.hasPrices ? createTotalRows(context, table) : [];
  return flowBlocks(context, [
    createSectionTitle(
      context,
      t(`documents:sections.${settings.hasPrices ? 'lots' : 'quantities'}`),
      describePrices(context),
    ),
    ...estimate.lots.flatMap(lot =>
      createLotBlocks(
        context,
        table,
        lot,
        lot === estimate.lots.at(-1) ? totalRows : [],
      ),
    ),
    createSpacer(spacing.xxxl),
    ...createBasisBlocks(context),
  ]);
};
