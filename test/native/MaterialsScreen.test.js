import { screen } from '@testing-library/react-native';

import { createCalibratedHouse } from '../support/estimates.js';
import { pressControl, renderApp } from '../support/native/renderApp.js';
import { createFinalizedProject } from '../support/storedProjects.js';

test('cement ticked for one stage leaves the rest of the house to buy', async () => {
  const app = await renderApp({
    project: createCalibratedHouse(),
    routeName: 'Materials',
  });
  await pressControl('radio', 'Foundations');
  await pressControl('checkbox', /Cement/);
  await pressControl('radio', 'Whole house');
  expect(screen.getByText(/^\d+ bags more needed$/)).toBeOnTheScreen();
  expect((await app.readProject()).materialRows).toMatchObject([
    { priceCode: 'cement', lot: 'foundations' },
  ]);
});

test('an empty plan has nothing to buy', async () => {
  await renderApp({
    project: createFinalizedProject(),
    routeName: 'Materials',
  });
  expect(await screen.findByText('Nothing to buy yet')).toBeOnTheScreen();
});
