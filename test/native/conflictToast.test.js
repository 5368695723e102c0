import { act, screen } from '@testing-library/react-native';

import { createEmitter } from '../../src/utils/createEmitter.js';
import { pressButton, renderApp } from '../support/native/renderApp.js';
import { createFinalizedProject } from '../support/storedProjects.js';

test('the toast of a conflict opens the copy', async () => {
  const project = createFinalizedProject({ name: 'Earlier' });
  const { subscribe, emit } = createEmitter();
  const { projectRepository } = await renderApp({
    services: { tabChannel: { subscribe, publish: emit } },
    routeName: 'PlanEditor',
    project,
  });
  await screen.findByText('Earlier');
  await act(() => projectRepository.saveProject({ ...project, name: 'Later' }));

  await pressButton('Open');

  expect(await screen.findByText('Earlier (conflict copy)')).toBeOnTheScreen();
});
