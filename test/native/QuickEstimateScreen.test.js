import { screen } from '@testing-library/react-native';

import { createQuickProject } from '../support/estimates.js';
import { typeInField } from '../support/native/estimateActions.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';

const renderQuickEstimate = rooms =>
  renderApp({ project: createQuickProject(rooms), routeName: 'QuickEstimate' });

test('rooms are added with the typical area of their type', async () => {
  const app = await renderQuickEstimate([]);
  await pressButton('Add a room');
  await pressControl('radio', 'Bedroom');
  await typeInField('How many', '2');
  await pressButton('Add');
  const expectedRoom = { type: 'bedroom', area: 12, finishLevel: 'standard' };
  expect((await app.readProject()).quickRooms).toMatchObject([
    expectedRoom,
    expectedRoom,
  ]);
  expect(screen.getByLabelText(/^Foundations, \d+%/)).toBeOnTheScreen();
});

test('an absurd area is refused beside its field', async () => {
  await renderQuickEstimate([['kitchen', 10]]);
  await pressButton(/Kitchen/);
  await typeInField('Area', '5000');
  await pressButton('Save');
  expect(screen.getByText('Enter no more than 500.00 m².')).toBeOnTheScreen();
});

test('deleting the last room shows the empty state', async () => {
  await renderQuickEstimate([['kitchen', 10]]);
  await pressButton(/Kitchen/);
  await pressButton('Delete');
  expect(screen.getByText('Start with your rooms')).toBeOnTheScreen();
});
