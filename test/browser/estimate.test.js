import { test } from 'node:test';
import { expect } from 'expect';

import {
  createProjectInApp,
  pressButton,
  pressControl,
} from '../support/browser/actions.js';
import {
  addLineInApp,
  addQuickRoomInApp,
  editLineInApp,
  fillField,
  findLines,
  findLot,
  findRow,
  giveCementPrice,
  openAllLots,
  readFigures,
  readRow,
  toggleLot,
} from '../support/browser/estimateActions.js';
import {
  drawRoom,
  moveWall,
  readFloorArea,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { PHONE } from '../support/browser/webApp.js';
import { createCalibratedHouse } from '../support/estimates.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

const LOT_NAMES = [
  'Site prep',
  'Foundations',
  'Structure',
  'Masonry',
  'Roofing',
  'Joinery',
  'Plumbing',
  'Electrical',
  'Finishes',
];

const webApp = await setUpWebApp();

const openProject = (project, pathSegment = 'estimate', options = {}) =>
  webApp.openPage({
    projects: [project],
    path: `/projects/${project.id}/${pathSegment}`,
    ...options,
  });

/** Returns the lines of the open lots in `scope`. */
const readLines = async scope => {
  const texts = await findLines(scope).allInnerTexts();
  return texts.map(text => {
    const [total, unitPrice] = text
      .match(/(?<=\$)[\d,.]+/g)
      .map(digits => Number(digits.replaceAll(',', '')));
    return {
      description: text.split('\n')[0],
      total,
      unitPrice,
      isEstimated: text.includes('estimated'),
    };
  });
};

test('acceptance 2: the 3-bedroom template has estimated lines in every lot', async () => {
  const page = await webApp.openPage();
  await createProjectInApp(page, { start: 'Template', template: /^3/ });
  await pressButton(page, 'Estimate');
  await openAllLots(page);
  for (const name of LOT_NAMES) {
    const lines = await readLines(findLot(page, name));
    expect(lines.length).toBeGreaterThan(0);
    expect(
      lines.filter(line => !line.isEstimated || !(line.total > 0)),
    ).toEqual([]);
  }
});

test('acceptance 4: calibrating cement at 12 multiplies every price by 1.2 and confirms only cement', async () => {
  const page = await openProject(createFinalizedTemplate('bedroom3'));
  await openAllLots(page);
  const linesBefore = await readLines(page);

  await pressButton(page, 'Calibrate');
  await fillField(page, 'Price per bag', 12);
  expect(await readFigures(page, 'Base price')).toBe('10');
  expect(await readFigures(page, 'Factor')).toBe('× 1.2');
  const previewedTotal = await readFigures(page, 'New total');
  await pressButton(page, 'Apply');
  await page.getByText('Prices to check next').waitFor();

  expect(await readFigures(page, 'Grand total')).toBe(previewedTotal);
  expect(linesBefore.length).toBeGreaterThan(100);
  expect(await readLines(page)).toMatchObject(
    linesBefore.map(({ description, unitPrice }) => ({
      description,
      unitPrice: expect.closeTo(unitPrice * 1.2, 2),
      isEstimated: !description.startsWith('Cement'),
    })),
  );
});

test('acceptance 5: an edited quantity stays when a wall moves, while the others update', async () => {
  const page = await openProject(createFinalizedProject(), 'plan');
  const showFoundations = async () => {
    await pressButton(page, 'Estimate');
    await toggleLot(page, 'Foundations');
  };
  await drawRoom(page, [0, 0], [5, 4]);
  await showFoundations();
  await editLineInApp(page, 'Dig trenches', { Quantity: 50 });
  expect(await readRow(page, 'Lay damp-proof sheet')).toContain('23.76 m²');

  await pressButton(page, 'Back');
  await moveWall(page, [2.5, 4], [2.5, 5]);
  expect(await readFloorArea(page)).toBe('25.00 m²');
  await showFoundations();

  expect(await readRow(page, 'Dig trenches')).toContain('50.00 m³');
  expect(await readRow(page, 'Lay damp-proof sheet')).toContain('29.16 m²');
});

test('acceptance 6: lots of 1000 and 3000 with 10% contingency total 4400, shared 25% and 75%', async () => {
  const page = await openProject(createFinalizedProject());
  await addLineInApp(page, {
    lot: 'Masonry',
    description: 'Walls',
    unitPrice: 1000,
  });
  await addLineInApp(page, {
    lot: 'Roofing',
    description: 'Roof',
    unitPrice: 3000,
  });
  await pressControl(page.getByRole('tab', { name: 'Where the money goes' }));
  expect(await readFigures(page, 'Grand total')).toBe('$4,400.00');
  expect(await readFigures(page, 'Masonry')).toBe('25%, $1,000.00');
  expect(await readFigures(page, 'Roofing')).toBe('75%, $3,000.00');
});

test('a price of 5.000 is read as five thousand, and survives a reload', async () => {
  const page = await openProject(
    createFinalizedTemplate('studio', { currency: 'NGN' }),
  );
  await giveCementPrice(page, '5.000');
  await pressButton(page, 'Price list');
  await findRow(page, 'Cement').waitFor();
  await page.reload();
  expect(await readRow(page, 'Cement')).toContain('NGN 5,000.00');
});

test('a total in the billions fits a 320 px screen', async () => {
  const project = createCalibratedHouse(2_500_000, { currency: 'IRR' });
  const page = await openProject(project, 'estimate', {
    device: { ...PHONE, viewport: { width: 320, height: 640 } },
  });
  await openAllLots(page);
  const brokenAmounts = await page
    .getByText(/^IRR\s[\d,.]+$/)
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const range = document.createRange();
          range.selectNodeContents(element);
          const [firstLine, secondLine] = range.getClientRects();
          return firstLine && (secondLine || firstLine.right > innerWidth - 16);
        })
        .map(element => element.textContent),
    );
  expect(await readFigures(page, 'Grand total')).toMatch(
    /^IRR\s\d+(,\d{3}){3}\.\d\d$/,
  );
  expect(brokenAmounts).toEqual([]);
});

test('a quick estimate converts to a plan with the same floor area', async () => {
  const page = await webApp.openPage();
  await createProjectInApp(page, { start: 'Quick estimate' });
  await addQuickRoomInApp(page, { type: 'Living room', area: 30 });
  await addQuickRoomInApp(page, {
    type: 'Bedroom',
    area: '12,5',
    finishLevel: 'Premium',
  });
  await findRow(page, 'Convert to plan').click();
  await pressButton(page, 'Convert');
  await page
    .getByText('Rooms laid out. Doors and windows are still to be added.')
    .waitFor();
  expect(await readFloorArea(page)).toBe('42.50 m²');
});
