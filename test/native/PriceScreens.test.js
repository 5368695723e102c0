import { screen } from '@testing-library/react-native';

import { getPriceItem } from '../../src/domain/estimate/index.js';
import { createProjectRepository } from '../../src/services/storage/projectRepository.js';
import { createCalibratedHouse } from '../support/estimates.js';
import { createMemoryServices } from '../support/memoryServices.js';
import { pickOption, typeInField } from '../support/native/estimateActions.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';
import { createFinalizedTemplate } from '../support/storedProjects.js';

const renderPriceList = (project = createCalibratedHouse()) =>
  renderApp({ project, routeName: 'PriceList' });
const renderCalibration = () =>
  renderApp({ project: createCalibratedHouse(), routeName: 'Calibration' });

const openGravelPrice = async project => {
  const app = await renderPriceList(project);
  await typeInField('Search prices', 'gravel');
  await pressButton(/^Crushed stone/);
  return async code => getPriceItem(await app.readProject(), code);
};

test('search ignores case and accents', async () => {
  await renderPriceList();
  await typeInField('Search prices', 'CÉMENT');
  expect(screen.getByText('Cement, 50 kg bag')).toBeOnTheScreen();
  expect(screen.queryByText('Sand')).toBeNull();
});

test('a price can be typed by the lorry load', async () => {
  const readItem = await openGravelPrice();
  await pressControl('radio', 'lorry load');
  await typeInField('Price per lorry load', '420');
  await typeInField('Size of one lorry load', '7');
  await pressButton('Save');
  expect(await readItem('gravel')).toMatchObject({ price: 60, source: 'user' });
  expect(screen.getByText('$420.00')).toBeOnTheScreen();
});

test('a price far from its estimate is pointed out', async () => {
  await openGravelPrice();
  await typeInField('Price per m³', '500');
  expect(screen.getByText(/Check the amount and the unit/)).toBeOnTheScreen();
});

test('correcting the price that scaled the list offers to rescale it', async () => {
  const app = await renderPriceList();
  await typeInField('Search prices', 'cement');
  await pressButton(/^Cement, 50 kg/);
  await typeInField('Price per bag', '100');
  await pressButton('Save');
  await pressButton('Rescale');
  expect(getPriceItem(await app.readProject(), 'sand').price).toBe(260);
});

test('a first price offers to rescale the others', async () => {
  const readItem = await openGravelPrice(createFinalizedTemplate('studio'));
  await typeInField('Price per m³', '84');
  await pressButton('Save');
  await pressButton('Rescale');
  expect(await readItem('cement')).toMatchObject({
    price: 20,
    source: 'scaled',
  });
});

test("another project's prices can be taken", async () => {
  const sourceProject = createCalibratedHouse(5000, {
    name: 'Dakar',
    currency: 'XOF',
  });
  const services = createMemoryServices();
  await createProjectRepository(services).saveProject(sourceProject);
  const app = await renderApp({
    project: createFinalizedTemplate('studio'),
    routeName: 'PriceList',
    services,
  });
  await pressButton(/Take another project/);
  await pressButton(/^Dakar/);
  await pressButton('Take prices');
  await screen.findByText('Prices taken from “Dakar”.');
  expect(await app.readProject()).toMatchObject({
    currency: 'XOF',
    priceItems: sourceProject.priceItems,
  });
});

test('an older source of prices is found by searching', async () => {
  const services = createMemoryServices();
  const sourceProject = createCalibratedHouse();
  for (const name of ['Dakar', ...Array(9).fill('Later')]) {
    await createProjectRepository(services).saveProject({
      ...sourceProject,
      id: services.createUuid(),
      name,
    });
  }
  await renderApp({
    project: createFinalizedTemplate('studio'),
    routeName: 'PriceList',
    services,
  });
  await pressButton(/Take another project/);

  await typeInField('Search projects', 'dak');

  expect(screen.getByText('Dakar')).toBeOnTheScreen();
  expect(screen.queryByText('Later')).toBeNull();
});

test('a new currency applies only after its warning', async () => {
  const app = await renderCalibration();
  await pickOption('Currency', 'EUR');
  expect(
    screen.getByText('Prices are not converted; recalibrate.'),
  ).toBeOnTheScreen();
  expect((await app.readProject()).currency).toBe('USD');
  await pressButton('Change currency');
  expect((await app.readProject()).currency).toBe('EUR');
});

test('calibration previews the factor of any item', async () => {
  await renderCalibration();
  await pickOption('Reference item', 'labourer');
  await typeInField('Price per day', '35');
  expect(screen.getByLabelText('Factor, × 2.5')).toBeOnTheScreen();
});

test('calibration refuses a price of zero', async () => {
  await renderCalibration();
  await typeInField('Price per bag', '0');
  await pressButton('Apply');
  expect(screen.getByText('Enter at least $0.01.')).toBeOnTheScreen();
});

test('leaving calibration with a typed price asks first', async () => {
  await renderCalibration();
  await typeInField('Price per bag', '15');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressButton('Discard');
  expect(screen.queryByText('Price calibration')).toBeNull();
});
