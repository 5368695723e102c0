import { screen } from '@testing-library/react-native';

import {
  createCalibratedHouse,
  getMaterialQuantity,
} from '../support/estimates.js';
import { typeInField } from '../support/native/estimateActions.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';

const renderMethod = () =>
  renderApp({ project: createCalibratedHouse(), routeName: 'BuildingMethod' });

const saveTrenchDepth = async text => {
  await pressButton(/^Trench depth/);
  await typeInField('Trench depth', text);
  await pressButton('Save');
};

test('a wall system applies at once', async () => {
  const app = await renderMethod();
  await pressControl('radio', 'Clay brick');
  expect(getMaterialQuantity(await app.readProject(), 'brick')).toBeGreaterThan(
    10_000,
  );
});

test('a size can be typed with its unit', async () => {
  const app = await renderMethod();
  await saveTrenchDepth('90 cm');
  expect((await app.readProject()).estimateSettings.trenchDepth).toBe(0.9);
});

test('an absurd size is refused beside its field', async () => {
  await renderMethod();
  await saveTrenchDepth('90');
  expect(screen.getByText('Enter no more than 3.00 m.')).toBeOnTheScreen();
});
