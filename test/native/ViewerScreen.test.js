import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import jpeg from 'jpeg-js';

import { summarizeEstimate } from '../../src/domain/estimate/index.js';
import { flushAfterPaintTasks } from '../../src/utils/afterPaint.js';
import { createFormatter } from '../../src/utils/format.js';
import {
  captureRef,
  glCallCounts,
  waitForFirstFrame,
} from '../support/native/phoneGraphicsModules.js';
import { files, liveImages } from '../support/native/phoneImageModules.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

const { formatMoney } = createFormatter({ language: 'en', currency: 'USD' });

const openViewer = async (templateId = 'studio', params = {}) => {
  const project = createFinalizedTemplate(templateId);
  const app = await renderApp({ project, routeName: 'Viewer', params });
  await waitForFirstFrame();
  return { project, ...app };
};

const getTotal = project => summarizeEstimate(project).grandTotal;

test('an empty plan says what to do next', async () => {
  await renderApp({ project: createFinalizedProject(), routeName: 'Viewer' });

  expect(await screen.findByText('Nothing to show in 3D yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Go to the plan' })).toBeVisible();
});

test('until its first frame the viewer says that it is building, and takes no snapshot', async () => {
  await renderApp({
    project: createFinalizedTemplate('studio'),
    routeName: 'Viewer',
  });

  expect(await screen.findByText('Building your house…')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Take a snapshot' }),
  ).toBeDisabled();
});

test('no snapshot can be taken until the chosen view is built', async () => {
  await openViewer();

  fireEvent.press(screen.getByRole('tab', { name: 'Open model' }));
  act(flushAfterPaintTasks);

  expect(
    screen.getByRole('button', { name: 'Take a snapshot' }),
  ).toBeDisabled();
});

test('the house is drawn with the calls that expo-gl implements', async () => {
  await openViewer('villa');

  expect(glCallCounts.get('drawElements')).toBeGreaterThan(10);
});

test('leaving frees every buffer that the viewer made', async () => {
  await openViewer();

  await pressButton('Back');

  expect(glCallCounts.get('createBuffer')).toBeGreaterThan(0);
  await waitFor(() =>
    expect(glCallCounts.get('deleteBuffer')).toBe(
      glCallCounts.get('createBuffer'),
    ),
  );
});

test('the open model offers each level', async () => {
  await openViewer('villa');

  await pressControl('tab', 'Open model');
  await pressControl('radio', 'Floor 1');

  expect(screen.getByRole('radio', { name: 'Floor 1' })).toBeChecked();
});

test('eye level starts in the entrance hall, with a joystick', async () => {
  await openViewer('villa');

  await pressControl('tab', 'Eye level');

  expect(screen.getByText('Hall · Ground floor')).toBeVisible();
  expect(screen.getByLabelText(/^Joystick/)).toBeVisible();
});

test('switching furniture off removes its geometry', async () => {
  await openViewer();

  await pressControl('switch', 'Furniture');

  await waitFor(() =>
    expect(glCallCounts.get('deleteBuffer')).toBeGreaterThan(0),
  );
});

test('a steeper roof is saved and shows what it adds', async () => {
  const { project, readProject } = await openViewer();
  await pressButton('Roof');

  await pressButton('Pitch: increase');

  const saved = await readProject();
  expect(saved.roof.pitchDeg).toBe(project.roof.pitchDeg + 1);
  expect(
    screen.getByText(
      `${formatMoney(getTotal(saved) - getTotal(project))} more`,
    ),
  ).toBeVisible();
  expect(screen.getByText('reference prices')).toBeVisible();
});

test('a room gets its own finish', async () => {
  const { project, readProject } = await openViewer();
  const [room] = project.levels[0].rooms;
  await pressButton('Finishes');
  await pressControl('tab', 'Walls');

  await act(async () =>
    fireEvent(
      screen.UNSAFE_getByProps({ label: 'Apply to', value: 'house' }),
      'change',
      room.id,
    ),
  );
  await pressControl('radio', 'Sage');

  expect((await readProject()).finishes).toMatchObject([
    { targetId: room.id, surface: 'wall', kind: 'paint', color: 'sage' },
  ]);
});

test('a snapshot is cropped to landscape and leaves no temporary image', async () => {
  const { services, readProject } = await openViewer();

  await pressButton('Take a snapshot');
  await screen.findByText('Snapshot saved for the PDF');

  const [snapshot] = (await readProject()).snapshots;
  const { width, height } = jpeg.decode(
    await services.mediaFiles.read(snapshot.mediaId),
  );
  expect(snapshot).toMatchObject({ width, height });
  expect(width / height).toBe(1.5);
  expect([files.size, liveImages.size]).toEqual([0, 0]);
});

test('undoing a roof change keeps the snapshot taken of it', async () => {
  const { project, readProject } = await openViewer();
  await pressButton('Roof');
  await pressControl('radio', 'Flat');
  await pressButton('Close');
  await pressButton('Take a snapshot');
  await screen.findByText('Snapshot saved for the PDF');

  await pressButton('Undo');

  expect(await readProject()).toMatchObject({
    roof: project.roof,
    snapshots: [{}],
  });
});

test('a snapshot can be deleted', async () => {
  const { readProject } = await openViewer();
  await pressButton('Take a snapshot');
  await screen.findByText('Snapshot saved for the PDF');

  await pressButton('Snapshots');
  await pressButton('Delete snapshot 1');
  await pressButton('Delete');

  expect((await readProject()).snapshots).toEqual([]);
});

test('a failed capture is reported', async () => {
  await openViewer();
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await pressButton('Take a snapshot');

  expect(await screen.findByText(/could not be taken/)).toBeVisible();
});

test('a requested snapshot returns to the previous screen once it is saved', async () => {
  const { readProject } = await openViewer('studio', {
    returnAfterSnapshot: true,
  });
  expect(screen.getByText('Take a snapshot for your PDF')).toBeVisible();

  await pressButton('Take a snapshot');

  await screen.findByRole('button', { name: 'New project' });
  expect((await readProject()).snapshots).toHaveLength(1);
});
