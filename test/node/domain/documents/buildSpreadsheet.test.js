import { test } from 'node:test';
import { expect } from 'expect';

import { buildSpreadsheet } from '../../../../src/domain/documents/spreadsheet/buildSpreadsheet.js';
import {
  listMaterials,
  summarizeEstimate,
} from '../../../../src/domain/estimate/index.js';
import { sumBy } from '../../../../src/domain/geometry/collections.js';
import {
  addCustomLine,
  applyBuilderPrices,
  createDocumentOptions,
  createQuickProject,
} from '../../../support/documents/documentOptions.js';
import {
  findCell,
  readSpreadsheet,
  recalculateCell,
} from '../../../support/documents/readSpreadsheet.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const house = applyBuilderPrices(createFinalizedTemplate('bedroom3'));

const exportSheets = async (project, options) =>
  (
    await readSpreadsheet(
      await buildSpreadsheet(createDocumentOptions(project, options)),
    )
  ).worksheets;

const TOTAL_CASES = {
  'with a margin and tax': [house, { isMarginFolded: false }],
  'in imperial units': [{ ...house, unitSystem: 'imperial' }],
  'with the margin folded in': [house, { isMarginFolded: true }],
  'with finish factors and no minor unit': [
    applyBuilderPrices(createQuickProject({ currency: 'XOF' })),
    { isMarginFolded: true },
  ],
  'with a half cent': [
    addCustomLine(createFinalizedProject({ unitSystem: 'imperial' }), {
      quantity: 2.31,
      unit: 'm',
      unitPrice: 0.5,
    }),
  ],
};

for (const [name, [project, settings]] of Object.entries(TOTAL_CASES)) {
  test(`the stored and the recalculated total equal the app’s, ${name}`, async () => {
    const [sheet] = await exportSheets(project, { settings });
    const totalCell = findCell(sheet, 'Grand total', 'Amount');
    const { grandTotal } = summarizeEstimate(project);
    expect(totalCell.result).toBe(grandTotal);
    expect(recalculateCell(totalCell)).toBeCloseTo(grandTotal, 5);
  });
}

test('the total follows a changed quantity and contingency', async () => {
  const [sheet] = await exportSheets(addCustomLine(createFinalizedProject()));
  findCell(sheet, 'Gate', 'Quantity').value = 3;
  findCell(sheet, 'Contingency', 'Unit price').value = 0.2;
  expect(recalculateCell(findCell(sheet, 'Grand total', 'Amount'))).toBe(3600);
});

test('the materials sheet adds up to the materials list', async () => {
  const [, sheet] = await exportSheets(house);
  expect(
    recalculateCell(findCell(sheet, 'Materials total', 'Amount')),
  ).toBeCloseTo(
    sumBy(listMaterials(house, { isMarginFolded: true }), row => row.cost),
    5,
  );
});

for (const description of ['=1+1', '@SUM(A1)', '<b>&amp; "厨房" 🏠']) {
  test(`the description ${description} stays text`, async () => {
    const [sheet] = await exportSheets(
      addCustomLine(createFinalizedProject(), { description }),
    );
    const { value, formula } = findCell(sheet, '1.1', 'Description');
    expect({ value, formula }).toEqual({
      value: description,
      formula: undefined,
    });
  });
}

test('a version without prices holds no number but the quantities', async () => {
  const sheets = await exportSheets(house, { settings: { hasPrices: false } });
  const numericColumnTitles = new Set();
  for (const sheet of sheets) {
    sheet.eachRow(row =>
      row.eachCell(cell => {
        if (typeof (cell.result ?? cell.value) === 'number') {
          numericColumnTitles.add(sheet.getCell(3, cell.col).value);
        }
      }),
    );
  }
  expect([...numericColumnTitles]).toEqual(['Quantity']);
});

test('a version without prices totals the prices that a contractor types', async () => {
  const project = addCustomLine(createFinalizedProject(), { quantity: 2 });
  const [sheet] = await exportSheets(project, {
    settings: { hasPrices: false },
  });
  findCell(sheet, 'Gate', 'Unit price').value = 450;
  expect(recalculateCell(findCell(sheet, 'Total quoted', 'Amount'))).toBe(900);
});

test('a materials export has only that sheet, named in the app’s language', async () => {
  const sheets = await exportSheets(house, {
    scope: { lot: null },
    language: 'fr',
  });
  expect(sheets.map(sheet => sheet.name)).toEqual(['Matériaux']);
});

test('a rate shows the decimals with which its line multiplies out', async () => {
  const [sheet] = await exportSheets(
    addCustomLine(createFinalizedProject(), {
      quantity: 1581,
      unitPrice: 0.1235,
    }),
  );
  expect(findCell(sheet, 'Gate', 'Unit price').numFmt).toBe('#,##0.0000');
});
