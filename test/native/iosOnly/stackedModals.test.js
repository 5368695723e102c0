import { Modal } from 'react-native';
import { screen } from '@testing-library/react-native';

import { typeInField } from '../../support/native/estimateActions.js';
import { pressButton, renderApp } from '../../support/native/renderApp.js';

const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;

const openDialogOverSheet = async () => {
  await renderApp();
  await pressButton('New project');
  await pressButton(/Blank plan/);
  await typeInField('Project name', 'Lake house');
  await pressButton('Close');
  await screen.findByText('Discard your changes?');
};

test('a dialog over a sheet presents no second view controller', async () => {
  await openDialogOverSheet();
  expect(countModals()).toBe(1);
});

test('the next sheet is a Modal again, so that a picker can open over it', async () => {
  await openDialogOverSheet();
  await pressButton('Discard');
  await pressButton('New project');
  expect(countModals()).toBe(1);
});
