import { textStyles } from '../../../constants/documentTheme.js';
import { palette } from '../../../constants/theme.js';
import { sumBy } from '../../geometry/collections.js';
import {
  createGroup,
  createLine,
  createRectangle,
  stackBlocks,
} from './items.js';
import { createFittedLine, createParagraph } from './text.js';

const CELL_PADDING = 3;
const COLUMN_GAP = 8;
const MAX_FITTED_WIDTH = 100;
// Keeps any row shorter than a page.
const MAX_CELL_LINES = 20;

const sumWidths = columns => sumBy(columns, column => column.width ?? 0);

/** Returns `column` with the width that its title and `texts` need. */
export const fitColumn = (fonts, column, texts) => {
  const textWidth = [column.title ?? '', ...texts].reduce(
    (maxWidth, text) =>
      Math.max(
        maxWidth,
        fonts.measureText(fonts.toPrintable(text), column.style),
      ),
    0,
  );
  const width = textWidth + 2 * CELL_PADDING + COLUMN_GAP;
  return { ...column, width: Math.min(width, MAX_FITTED_WIDTH) };
};

export const createFigureColumn = (title, style = textStyles.figure) => ({
  title,
  style,
  align: 'right',
});

/**
 * Returns functions that make the rows of one table as blocks.
 *
 * A column is `{ title, width?, align?, style? }`. The one with no width takes
 * the rest and wraps; the others keep to one line. A cell is a string, or
 * `{ text, style?, align?, span?, note?, draw? }`, where `draw(width)` returns more items.
 */
export const createTable = ({
  fonts,
  columns,
  width,
  padding = CELL_PADDING,
}) => {
  const remainingWidth = width - sumWidths(columns);
  const sizedColumns = columns.map(column => ({
    style: textStyles.body,
    isWrapped: column.width === undefined,
    ...column,
    width: column.width ?? remainingWidth,
  }));

  const layOutCell = (cell, columnIndex, rowStyle) => {
    const spannedColumns = sizedColumns.slice(
      columnIndex,
      columnIndex + cell.span,
    );
    const [{ align, style: columnStyle }] = spannedColumns;
    const box = {
      width: sumWidths(spannedColumns) - 2 * padding,
      align: cell.align ?? align,
      maxLines: MAX_CELL_LINES,
    };
    const createContent = spannedColumns.some(column => column.isWrapped)
      ? createParagraph
      : createFittedLine;
    const style = cell.style ?? rowStyle ?? columnStyle;
    const { height, items } = stackBlocks([
      cell.text && createContent(fonts, cell.text, style, box),
      cell.note && createParagraph(fonts, cell.note, textStyles.caption, box),
    ]);
    const x = sumWidths(sizedColumns.slice(0, columnIndex)) + padding;
    const drawnItems = cell.draw?.(box.width) ?? [];
    return { height, item: createGroup(x, padding, [...drawnItems, ...items]) };
  };

  /** `rule` is the colour of the line under the row, or null for none. */
  const createRow = (cells, { style, fill, rule = palette.border } = {}) => {
    let columnIndex = 0;
    const laidOutCells = cells.map(value => {
      const cell = {
        span: 1,
        ...(typeof value === 'string' ? { text: value } : value),
      };
      columnIndex += cell.span;
      return layOutCell(cell, columnIndex - cell.span, style);
    });
    const height =
      Math.max(...laidOutCells.map(cell => cell.height)) + 2 * padding;
    return {
      height,
      items: [
        fill && createRectangle({ width, height }, { fill }),
        rule && createLine([0, height], [width, height], rule),
        ...laidOutCells.map(cell => cell.item),
      ].filter(Boolean),
    };
  };

  const createHeaderRow = (style = textStyles.label) =>
    createRow(
      columns.map(column => column.title ?? ''),
      { style, fill: palette.brandTrack, rule: null },
    );

  return { createRow, createHeaderRow, columnCount: columns.length };
};
