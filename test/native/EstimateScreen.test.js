import { screen } from '@testing-library/react-native';

import { findLine, getPriceItem } from '../../src/domain/estimate/index.js';
import {
  addCustomLine,
  createCalibratedHouse,
  SLAB_LINE_ID,
} from '../support/estimates.js';
import { pickOption, typeInField } from '../support/native/estimateActions.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

const renderEstimate = (project = createCalibratedHouse()) =>
  renderApp({ project, routeName: 'Estimate' });

const openSlabLine = async project => {
  const app = await renderEstimate(project);
  await pressButton(/^Foundations/);
  await pressButton(/^Cast ground slab/);
  return async () => findLine(await app.readProject(), SLAB_LINE_ID);
};

test('the price of cement replaces the reference prices', async () => {
  const app = await renderEstimate(createFinalizedTemplate('studio'));
  await typeInField('Price of one bag', '20');
  await pressButton('Use this price');
  expect(screen.getByText('Prices to check next')).toBeOnTheScreen();
  expect(getPriceItem(await app.readProject(), 'sand').price).toBe(52);
});

test('a line shows its working', async () => {
  await openSlabLine();
  expect(
    screen.getByText(/m² of ground floor × 0.10 m thick/),
  ).toBeOnTheScreen();
});

test.each([
  ['-3', 'This cannot be negative.'],
  ['', 'This is required.'],
  ['99999999', 'Enter no more than 1,000,000.'],
])('a quantity of "%s" is refused beside its field', async (text, message) => {
  const readLine = await openSlabLine();
  await typeInField('Quantity', text);
  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect((await readLine()).quantityOverridden).toBe(false);
});

test("a work's typed price asks whether it includes materials", async () => {
  const readLine = await openSlabLine();
  await typeInField('Unit price', '180');
  await pressControl('radio', 'Labour and materials');
  await pressButton('Save');
  expect((await readLine()).overrides).toEqual({
    unitPrice: 180,
    includesMaterials: true,
  });
});

test('a line becomes a lump sum in another unit', async () => {
  const readLine = await openSlabLine();
  await pickOption('Unit', 'unit');
  await typeInField('Quantity', '1');
  await typeInField('Unit price', '600');
  await pressButton('Save');
  expect(await readLine()).toMatchObject({
    quantity: 1,
    unit: 'unit',
    unitPrice: 600,
  });
});

test('another unit is refused until it has a price', async () => {
  const readLine = await openSlabLine();
  await pickOption('Unit', 'kg');
  await pressButton('Save');
  expect(
    screen.getByText(/Changing the unit converts nothing/),
  ).toBeOnTheScreen();
  expect((await readLine()).unit).toBe('m³');
});

test('a deleted line can be restored', async () => {
  const readLine = await openSlabLine();
  await pressButton('Delete');
  expect((await readLine()).status).toBe('deleted');
  await pressButton(/^Restore/);
  expect((await readLine()).status).toBe('active');
});

test('contingency stops at 30%', async () => {
  await renderEstimate(addCustomLine(createFinalizedProject()));
  await pressButton(/^Contingency/);
  await typeInField('Contingency', '31');
  await pressButton('Save');
  expect(screen.getByText('Enter no more than 30.')).toBeOnTheScreen();
});

test('a margin is added on request', async () => {
  await renderEstimate(addCustomLine(createFinalizedProject()));
  await pressButton('Add margin');
  await typeInField('Margin', '20');
  await pressButton('Save');
  expect(screen.getByLabelText('Grand total, $132.00')).toBeOnTheScreen();
});

test('a budget says how far over it the total is, and what it buys', async () => {
  await renderEstimate();
  await pressButton('Set a budget');
  await typeInField('Budget', '30000');
  await pressButton('Save');
  expect(
    screen.getByText(/over your budget. The budget buys about \d+ m²/),
  ).toBeOnTheScreen();
});

test('the breakdown tab draws the chart', async () => {
  await renderEstimate();
  await pressControl('tab', 'Where the money goes');
  expect(
    screen.getByLabelText('Share of the cost in each lot'),
  ).toBeOnTheScreen();
});
