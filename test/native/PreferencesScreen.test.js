import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/native/renderApp.js';

test('the device locale sets the language', async () => {
  await renderApp({
    routeName: 'Settings',
    services: { getLocales: () => [{ languageCode: 'fr', regionCode: 'CI' }] },
  });
  expect(await screen.findByText('Réglages')).toBeOnTheScreen();
});

test('choosing French translates the screen', async () => {
  await renderApp({ routeName: 'Settings' });
  await pressControl('radio', 'Français');
  expect(await screen.findByText('Devise par défaut')).toBeOnTheScreen();
});

test('the disclaimer is repeated', async () => {
  await renderApp({ routeName: 'Settings' });
  expect(
    await screen.findByText(/do not replace an architect/),
  ).toBeOnTheScreen();
});
