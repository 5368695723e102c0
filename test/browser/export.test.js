import { test } from 'node:test';
import { expect } from 'expect';

import {
  pressButton,
  pressControl,
  waitForText,
} from '../support/browser/actions.js';
import { readFigures } from '../support/browser/estimateActions.js';
import {
  downloadFile,
  downloadPdf,
  openProjectFile,
} from '../support/browser/exportActions.js';
import {
  drawRoom,
  moveWall,
  readFloorArea,
  savePanelFields,
  selectOnPlan,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { waitForScene } from '../support/browser/viewerActions.js';
import { DESKTOP } from '../support/browser/webApp.js';
import { applyBuilderPrices } from '../support/documents/documentOptions.js';
import {
  findCell,
  readSpreadsheet,
  recalculateCell,
} from '../support/documents/readSpreadsheet.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

const webApp = await setUpWebApp();

const house = applyBuilderPrices(
  createFinalizedTemplate('bedroom3', { name: 'Plot 4/5: our house' }),
);

const openScreen = (screenPath, options) =>
  webApp.openPage({
    projects: [house],
    path: `/projects/${house.id}/${screenPath}`,
    ...options,
  });

/** Gives the page a share sheet that records file names, or rejects with `errorName`. */
const openWithShareSheet = async errorName => {
  const page = await openScreen('export');
  await page.addInitScript(name => {
    window.sharedNames = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (name) {
        throw new DOMException('', name);
      }
      window.sharedNames.push(files[0].name);
    };
    Object.defineProperty(navigator, 'userActivation', {
      value: { isActive: true },
    });
  }, errorName);
  await page.reload();
  return page;
};

const readSharedNames = async page => {
  await page.waitForFunction(() => window.sharedNames.length > 0);
  return page.evaluate(() => window.sharedNames);
};

test('the totals on screen, in the PDF and in the spreadsheet are equal', async () => {
  const page = await openScreen('estimate');
  const shownTotal = await readFigures(page, 'Grand total');
  await page.goto(`/projects/${house.id}/export`);
  const pdf = await downloadPdf(page);
  const { bytes } = await downloadFile(page, /^Spreadsheet/);
  const [sheet] = (await readSpreadsheet(bytes)).worksheets;

  expect(pdf.text).toContain(`Grand total ${shownTotal}`);
  expect(recalculateCell(findCell(sheet, 'Grand total', 'Amount'))).toBeCloseTo(
    Number(shownTotal.replace(/[$,]/g, '')),
    5,
  );
});

test('a room keeps its name through a moved wall, a reload and the export', async () => {
  const project = createFinalizedProject();
  const page = await webApp.openPage({
    projects: [project],
    path: `/projects/${project.id}/plan`,
    device: DESKTOP,
  });
  await drawRoom(page, [0, 0], [5, 4]);
  await selectOnPlan(page, [2, 2]);
  await savePanelFields(page, { Name: 'Kitchen' });
  await moveWall(page, [5.1, 1], [6.1, 1]);
  expect(await readFloorArea(page)).toContain('24.00 m²');
  await page.reload();
  await pressButton(page, 'Export');
  expect((await downloadPdf(page)).text).toContain(
    'Kitchen 6.00 × 4.00 24.00 m²',
  );
});

test('a snapshot taken from the Export screen joins a PDF of under 1 MB', async () => {
  const page = await openScreen('export');
  await pressButton(page, /^Take a 3D snapshot/);
  await waitForScene(page);
  await pressButton(page, 'Take a snapshot');
  await page
    .getByRole('checkbox', { name: 'Snapshot 1', checked: true })
    .waitFor();
  const pdf = await downloadPdf(page);
  expect(pdf.text).toContain('3D view');
  expect(pdf.bytes.length).toBeLessThan(1_000_000);
});

test('the choice of content survives a reload', async () => {
  const page = await openScreen('export');
  await page.getByRole('checkbox', { name: 'Estimate' }).tap();
  await page.getByRole('checkbox', { name: 'Materials' }).tap();
  await page.getByRole('radio', { name: 'A3' }).tap();
  await downloadPdf(page);
  await page.reload();
  expect((await downloadPdf(page)).pages).toMatchObject([
    { text: expect.stringContaining(' on A3') },
  ]);
});

test('the preview on a wide screen follows the choices', async () => {
  const page = await openScreen('export', { device: DESKTOP });
  await pressControl(page.getByRole('switch', { name: 'Fold margin' }));
  await waitForText(page, 'Margin (15%)');
  await pressControl(page.getByRole('switch', { name: 'Show prices' }));
  await waitForText(page, 'Request for quotation');
  expect(await page.getByText('Margin (15%)').count()).toBe(0);
});

test('a copy that shows the margin is named apart', async () => {
  const page = await openScreen('export');
  await pressControl(page.getByRole('switch', { name: 'Fold margin' }));
  expect((await downloadFile(page, /^Spreadsheet/)).name).toBe(
    'Plot 4 5 our house - Cost prices.xlsx',
  );
});

test('a browser with a share sheet uses it', async () => {
  const page = await openWithShareSheet();
  await pressButton(page, 'Share PDF');
  expect(await readSharedNames(page)).toEqual(['Plot 4 5 our house.pdf']);
});

test('a build that outlasts the tap asks for another', async () => {
  const page = await openWithShareSheet();
  const setTapActive = isActive =>
    page.evaluate(changes => Object.assign(navigator.userActivation, changes), {
      isActive,
    });
  await setTapActive(false);
  await pressButton(page, 'Share PDF');
  await waitForText(page, 'Your file is ready');
  await setTapActive(true);
  await pressButton(page, 'Share');
  expect(await readSharedNames(page)).toHaveLength(1);
});

test('a file type that the share sheet rejects is downloaded', async () => {
  const page = await openWithShareSheet('NotAllowedError');
  expect((await downloadFile(page, /^DXF/)).name).toBe(
    'Plot 4 5 our house - Ground floor.dxf',
  );
});

test('a backup restores into an empty install, which prints the same PDF', async () => {
  const page = await openScreen('export');
  const originalPdf = await downloadPdf(page);
  await page.goto('/settings');
  const backup = await downloadFile(page, /^Back up all projects/);

  const emptyPage = await webApp.openPage({ path: '/settings' });
  await openProjectFile(emptyPage, backup);
  await waitForText(emptyPage, 'added.');
  await pressButton(emptyPage, 'Back');
  await pressButton(emptyPage, `Options for ${house.name}`);
  await pressButton(emptyPage, 'Export');
  expect((await downloadPdf(emptyPage)).text).toBe(originalPdf.text);
});

test('a foreign file gets a message that names the cause', async () => {
  const page = await webApp.openPage({ path: '/settings' });
  await openProjectFile(page, { name: 'plan.pdf', bytes: '%PDF-1.7' });
  expect(await page.getByRole('alert').innerText()).toContain(
    'This is not a Lintel project file',
  );
});
