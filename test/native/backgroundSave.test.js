import { AppState } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPriceItem } from '../../src/domain/estimate/index.js';
import { typeInField } from '../support/native/estimateActions.js';
import { pressButton, renderApp } from '../support/native/renderApp.js';
import { createFinalizedTemplate } from '../support/storedProjects.js';

const enterBackground = () =>
  act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('background')),
  );

test('an edit whose save failed is stored on going to the background', async () => {
  const { services, readProject } = await renderApp({
    project: createFinalizedTemplate('studio'),
    routeName: 'Estimate',
  });
  const readCementPrice = async () =>
    getPriceItem(await readProject(), 'cement').price;
  await typeInField('Price of one bag', '12');
  const transact = jest
    .spyOn(services.database, 'transact')
    .mockRejectedValue(new Error('I/O error'));
  await pressButton('Use this price');
  await screen.findByText(/not saved/i);
  transact.mockRestore();
  expect(await readCementPrice()).toBe(10);

  await enterBackground();

  expect(await readCementPrice()).toBe(12);
});

test('a choice that still waits for its frame is stored on going to the background', async () => {
  const { readProject } = await renderApp({
    project: createFinalizedTemplate('studio'),
    routeName: 'BuildingMethod',
  });
  const option = await screen.findByRole('radio', { name: 'Flat' });
  const requestFrame = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation(() => 0);
  fireEvent.press(option);

  await enterBackground();

  requestFrame.mockRestore();
  expect((await readProject()).roof.type).toBe('flat');
});
