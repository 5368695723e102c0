import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { createCalibratedHouse } from '../../support/estimates.js';
import { typeInField } from '../../support/native/estimateActions.js';
import { pressButton, renderApp } from '../../support/native/renderApp.js';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

/** Android sends the key to the top Modal's window, or else to the activity. */
const pressBackButton = () =>
  act(async () => {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });

beforeEach(() => exitApp.mockClear());

test('leaves the app from the projects list', async () => {
  await renderApp();
  await pressBackButton();
  expect(exitApp).toHaveBeenCalled();
});

test('returns to the previous screen', async () => {
  await renderApp({ routeName: 'Settings' });
  await pressBackButton();
  expect(screen.getByText('No projects yet')).toBeVisible();
  expect(exitApp).not.toHaveBeenCalled();
});

test('closes a sheet', async () => {
  await renderApp();
  await pressButton('New project');
  await pressBackButton();
  expect(screen.queryByText('Blank plan')).toBeNull();
});

test('asks before closing a sheet with typed text', async () => {
  await renderApp({ project: createCalibratedHouse() });
  await pressButton(/^Options for/);
  await pressButton(/Rename/);
  await typeInField('Project name', 'Lake house');
  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('asks before leaving a screen with typed text', async () => {
  await renderApp({
    project: createCalibratedHouse(),
    routeName: 'Calibration',
  });
  await typeInField('Price per bag', '15');
  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
