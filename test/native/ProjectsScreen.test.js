import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/native/renderApp.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const openProjectMenu = async () => {
  await renderApp({ project: createFinalizedProject({ name: 'Our house' }) });
  await pressButton('Options for Our house');
};

test('a fresh install has no projects', async () => {
  await renderApp();
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('a new project needs a name', async () => {
  await renderApp();
  await pressButton('New project');
  await pressButton(/Blank plan/);
  await pressButton('Create project');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('a renamed project shows its new name', async () => {
  await openProjectMenu();
  await pressButton(/Rename/);
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Lake house');
  await pressButton('Save');
  expect(await screen.findByText('Lake house')).toBeOnTheScreen();
});

test('Undo restores a deleted project', async () => {
  await openProjectMenu();
  await pressButton(/Delete/);
  await screen.findByText('No projects yet');
  await pressButton('Undo');
  expect(await screen.findByText('Our house')).toBeOnTheScreen();
});

test('a toast can be dismissed', async () => {
  await openProjectMenu();
  await pressButton(/Delete/);
  await pressButton('Dismiss');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a double tap on Create project creates one project', async () => {
  await renderApp({ preloadedRouteNames: ['QuickEstimate'] });
  await pressButton('New project');
  await pressButton(/Quick estimate/);
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Annex');
  const button = screen.getByRole('button', { name: 'Create project' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressButton('Back');
  expect(await screen.findByText('1 project')).toBeOnTheScreen();
});

test('unreadable storage shows an error instead of an empty list', async () => {
  const database = {
    read: () => Promise.reject(new Error('I/O error')),
    transact: () => Promise.reject(new Error('I/O error')),
    isQuotaError: () => false,
  };
  await renderApp({ services: { database } });
  expect(
    screen.getByText('Your projects could not be loaded'),
  ).toBeOnTheScreen();
});
