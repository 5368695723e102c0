import { lineWidths, textStyles } from '../../../constants/documentTheme.js';
import { palette } from '../../../constants/theme.js';
import { createPath, createRectangle, stackBlocks } from '../layout/items.js';
import { keepWithNext, repeatHeader } from '../layout/paginate.js';
import { createTable } from '../layout/table.js';
import {
  CONTENT_WIDTH,
  createHeading,
  createPartyBlock,
  createSectionTitle,
  flowBlocks,
} from './pageFrame.js';
import {
  BLANK_CELL,
  createAmountColumn,
  createGroupRow,
  createQuantityColumns,
  createSumRow,
} from './tableParts.js';

const CHECKBOX_COLUMN = { width: 18 };
const CHECKBOX = { y: 1.5, width: 9, height: 9, radius: 2 };
const TICK_PATH = 'M2.2 6.2L3.9 7.9L6.9 4.1';

const drawCheckbox = isChecked =>
  isChecked
    ? [
        createRectangle(CHECKBOX, { fill: palette.brand }),
        createPath(TICK_PATH, {
          stroke: palette.surface,
          strokeWidth: 2 * lineWidths.thin,
        }),
      ]
    : [
        createRectangle(CHECKBOX, {
          stroke: palette.controlBorder,
          strokeWidth: lineWidths.medium,
        }),
      ];

/** The columns after the unit, each with its `getCell(row)`: the cost, or blanks for a supplier. */
const listPriceColumns = (context, totalText) => {
  const { t, settings } = context;
  const createColumn = (key, getCell) => ({
    ...createAmountColumn(context, t(`documents:columns.${key}`), [totalText]),
    getCell,
  });
  if (!settings.hasPrices) {
    return ['unitPrice', 'amount'].map(key =>
      createColumn(key, () => BLANK_CELL),
    );
  }
  return [createColumn('amount', row => row.costText)];
};

export const createMaterialPages = context => {
  const { fonts, t, formatter, content, materials, markTotal } = context;
  if (!content.hasMaterials) {
    return [];
  }
  const totalText = formatter.formatMoney(materials.total);
  const priceColumns = listPriceColumns(context, totalText);
  const table = createTable({
    fonts,
    width: CONTENT_WIDTH,
    columns: [
      CHECKBOX_COLUMN,
      { title: t('documents:columns.material') },
      ...createQuantityColumns(context, materials.rows),
      ...priceColumns,
    ],
  });
  const createMaterialRow = row =>
    table.createRow([
      { draw: () => drawCheckbox(row.purchased) },
      { text: row.name, note: row.note },
      { text: row.quantityText, style: textStyles.strongFigure },
      row.unit,
      ...priceColumns.map(column => column.getCell(row)),
    ]);
  const rows = materials.groups.flatMap(([name, groupRows]) => [
    createGroupRow(table, name),
    ...groupRows.map(createMaterialRow),
  ]);
  const header = table.createHeaderRow();
  const continuedHeader = stackBlocks([
    createHeading(
      context,
      t('documents:continued', { title: materials.title }),
    ),
    header,
  ]);

  return flowBlocks(context, [
    createSectionTitle(context, materials.title, materials.note),
    // The summary names the parties when there is one.
    ...(content.hasEstimate ? [] : [createPartyBlock(context)]),
    keepWithNext(header),
    ...repeatHeader(continuedHeader, [
      ...rows.slice(0, -1),
      keepWithNext(rows.at(-1)),
    ]),
    createSumRow(context, table, {
      label: markTotal(t('documents:materialsTotal')),
      text: totalText,
      isStrong: true,
      fill: palette.brandTint,
    }),
  ]);
};
