/** A builder adapts the villa in feet, adds a margin and exports it for a client. */
import { test } from 'node:test';
import { expect } from 'expect';

import { createProjectInApp, pressButton } from '../support/browser/actions.js';
import {
  editLineInApp,
  fillField,
  findRow,
  giveCementPrice,
  readFigures,
  readRow,
  submitSheet,
  toggleLot,
} from '../support/browser/estimateActions.js';
import { downloadFile, downloadPdf } from '../support/browser/exportActions.js';
import {
  drawRoom,
  readFloorArea,
  readLiveTotal,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { DESKTOP, PHONE } from '../support/browser/webApp.js';
import {
  findCell,
  readSpreadsheet,
  recalculateCell,
} from '../support/documents/readSpreadsheet.js';

const webApp = await setUpWebApp();

const parseFigure = text => Number(/\d[\d,.]*/.exec(text)[0].replace(/,/g, ''));

const extendVilla = async page => {
  await createProjectInApp(page, {
    start: 'Template',
    template: /villa/i,
    name: 'Hill villa',
    currency: 'NGN',
    units: /^Imperial/,
  });
  const templateArea = await readFloorArea(page);
  await drawRoom(page, [-0.1, 1], [-1.3, 4]);
  const extendedArea = await readFloorArea(page);
  expect(extendedArea).toContain('ft²');
  expect(parseFigure(extendedArea)).toBeGreaterThan(parseFigure(templateArea));
};

const enterPrices = async page => {
  await pressButton(page, 'Estimate');
  await giveCementPrice(page, '9,500');
  await toggleLot(page, 'Masonry');
  await editLineInApp(page, 'Lay external', { 'Unit price': 350 });
  expect(await readRow(page, 'Lay external')).toContain('ft² × NGN 350.00');
  await pressButton(page, 'Add margin');
  await fillField(page, 'Margin', 15);
  await submitSheet(page);
};

const exportForClient = async page => {
  await pressButton(page, 'Export');
  await findRow(page, 'Prepared for and by').click();
  await fillField(page, 'Prepared for', 'The owner of plot 12');
  await submitSheet(page);
  const pdf = await downloadPdf(page);
  const { bytes } = await downloadFile(page, /^Spreadsheet/);
  return { pdf, sheets: (await readSpreadsheet(bytes)).worksheets };
};

for (const [deviceName, device] of Object.entries({ PHONE, DESKTOP })) {
  test(`a client's copy of the adapted villa has the app's total and no margin (${deviceName})`, async () => {
    const page = await webApp.openPage({ device });
    await extendVilla(page);
    await enterPrices(page);
    const totalText = await readFigures(page, 'Grand total');
    const total = parseFigure(totalText);
    const { pdf, sheets } = await exportForClient(page);

    expect(pdf.text).toContain('The owner of plot 12');
    expect(pdf.text).toContain(`Grand total ${totalText.replace(/\s/g, ' ')}`);
    expect(pdf.text).toContain('ft² NGN 402.50');
    expect(pdf.text).not.toMatch(/margin/i);
    expect(
      recalculateCell(findCell(sheets[0], 'Grand total', 'Amount')),
    ).toBeCloseTo(total, 2);
    expect(
      JSON.stringify(sheets.map(sheet => sheet.getSheetValues())),
    ).not.toMatch(/margin/i);

    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    expect(parseFigure(await readLiveTotal(page))).toBe(total);
    await pressButton(page, 'Back');
    expect(await findRow(page, 'Hill villa').innerText()).toContain(totalText);
  });
}
