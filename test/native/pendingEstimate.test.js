// The editor loads together with the 3D viewer.
import '../support/native/phoneGraphicsModules.js';

import { fireEvent, screen } from '@testing-library/react-native';

import { describeMissingParts } from '../../src/domain/estimate/present/describeMissingParts.js';
import { refreshEstimate } from '../../src/domain/estimate/refreshEstimate.js';
import { layOutCanvas, moveWall } from '../support/native/planActions.js';
import { finishFrame, renderApp } from '../support/native/renderApp.js';
import { openEditorWithRooms } from '../support/planEditor.js';

// The Estimate screen passes it every project that it renders.
jest.mock('../../src/domain/estimate/present/describeMissingParts.js');

test('the Estimate screen renders no stale lines when it opens right after an Undo', async () => {
  await renderApp({
    project: openEditorWithRooms().getProject(),
    routeName: 'PlanEditor',
    preloadedRouteNames: ['PlanEditor', 'Estimate'],
  });
  await layOutCanvas();
  await moveWall([5.1, 2], [4.1, 2]);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Estimate' }));
  await finishFrame();

  const [[firstProject]] = describeMissingParts.mock.calls;
  expect(firstProject).toEqual(refreshEstimate(firstProject));
});
