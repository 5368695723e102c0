// The editor loads together with the 3D viewer.
import '../support/native/phoneGraphicsModules.js';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { describeMissingParts } from '../../src/domain/estimate/present/describeMissingParts.js';
import { refreshEstimate } from '../../src/domain/estimate/refreshEstimate.js';
import { layOutCanvas, moveWall } from '../support/native/planActions.js';
import { finishFrame, renderApp } from '../support/native/renderApp.js';
import { openEditorWithRooms } from '../support/planEditor.js';

// The Estimate screen passes it every project that it renders.
jest.mock('../../src/domain/estimate/present/describeMissingParts.js');

/** Unlike `pressButton`, it does not wait for the estimate. */
const pressWithoutWaiting = name =>
  fireEvent.press(screen.getByRole('button', { name }));

/** Leaves the editor with an Undo whose estimate is pending. */
const startUndo = async () => {
  const project = openEditorWithRooms().getProject();
  const app = await renderApp({
    project,
    routeName: 'PlanEditor',
    preloadedRouteNames: ['PlanEditor', 'Estimate'],
  });
  await layOutCanvas();
  await moveWall([5.1, 2], [4.1, 2]);
  pressWithoutWaiting('Undo');
  return { ...app, project };
};

test('leaving the editor stores a pending edit', async () => {
  const { project, readProject } = await startUndo();

  pressWithoutWaiting('Back');

  expect(await act(readProject)).toEqual(project);
});

test('the Estimate screen renders no stale lines when it opens right after an Undo', async () => {
  await startUndo();

  pressWithoutWaiting('Estimate');
  await finishFrame();

  const [[firstProject]] = describeMissingParts.mock.calls;
  expect(firstProject).toEqual(refreshEstimate(firstProject));
});
