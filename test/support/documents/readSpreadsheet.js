/** Reads a spreadsheet with ExcelJS, and recalculates it. */
import { createContext, runInContext } from 'node:vm';
import ExcelJS from 'exceljs';

export const readSpreadsheet = bytes =>
  new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));

const HEADER_ROW_NUMBER = 3;

const FUNCTIONS = createContext({
  SUM: (...values) => values.flat().reduce((sum, value) => sum + value, 0),
  // Shifting the decimal text avoids the binary error of a multiplication.
  ROUND: (value, decimals) =>
    Math.round(Number(`${value.toPrecision(15)}e${decimals}`)) / 10 ** decimals,
});

/** Computes a cell from its formula, ignoring every stored result. */
export const recalculateCell = ({ worksheet, formula, value }) => {
  if (!formula) {
    return typeof value === 'number' ? value : 0;
  }
  const expression = formula.replace(
    /([A-Z])(\d+)(?::[A-Z](\d+))?/g,
    (_, column, firstRow, lastRow = firstRow) =>
      JSON.stringify(
        Array.from({ length: lastRow - firstRow + 1 }, (__, index) =>
          recalculateCell(
            worksheet.getCell(`${column}${Number(firstRow) + index}`),
          ),
        ),
      ),
  );
  return runInContext(expression, FUNCTIONS);
};

const startsWith = prefix => value =>
  typeof value === 'string' && value.startsWith(prefix);

/** Returns the cell under `columnTitle`, in the first row that has a cell starting with `rowText`. */
export const findCell = (sheet, rowText, columnTitle) =>
  sheet
    .getRows(1, sheet.rowCount)
    .find(row => row.values.some(startsWith(rowText)))
    .getCell(
      sheet.getRow(HEADER_ROW_NUMBER).values.findIndex(startsWith(columnTitle)),
    );
