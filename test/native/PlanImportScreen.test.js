import { act, fireEvent, screen } from '@testing-library/react-native';

import { getBuilding } from '../../src/domain/building/index.js';
import { startDetection } from '../../src/domain/planImport/job.js';
import {
  loadJob,
  saveJob,
} from '../../src/services/planImport/jobRepository.js';
import { createValueRepository } from '../../src/services/storage/valueRepository.js';
import {
  createDetectedJob,
  createHouseLevel,
  createScaledJob,
  drawHouseImage,
  MEDIA_ID,
  toCanvasPoint,
} from '../support/importFixtures.js';
import { createMemoryDatabase } from '../support/memoryDatabase.js';
import {
  addCachedFile,
  imageSource,
  launchCamera,
  launchImageLibrary,
  mediaFiles,
  openSettings,
  request,
} from '../support/native/phoneImageModules.js';
import {
  dragOnPlan,
  layOutCanvas,
  tapPlan,
} from '../support/native/planActions.js';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../support/native/renderApp.js';
import { encodeJpeg } from '../support/planImage.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const DETECTION_TIMEOUT = { timeout: 90_000 };

const houseImage = drawHouseImage({ metresPerPixel: 0.02 });
const houseBytes = encodeJpeg(houseImage);
const emptyProject = createFinalizedProject();
const size = { width: houseImage.width, height: houseImage.height };
const scaledJob = createScaledJob(emptyProject, {
  image: { mediaId: MEDIA_ID, ...size },
  crop: { x: 0, y: 0, ...size },
  scalePoints: [
    [0, 0],
    [0, 4],
  ].map(houseImage.toPixel),
});

const renderImport = async ({
  job,
  project = emptyProject,
  source = imageSource,
} = {}) => {
  const database = createMemoryDatabase();
  const valueRepository = createValueRepository({ database });
  if (job) {
    await mediaFiles.write(MEDIA_ID, houseBytes);
    await saveJob({ valueRepository }, job);
  }
  const app = await renderApp({
    project,
    routeName: 'PlanImport',
    preloadedRouteNames: ['PlanImport', 'PlanEditor'],
    services: { database, imageSource: source, mediaFiles },
  });
  return { ...app, readJob: () => loadJob({ valueRepository }, project.id) };
};

const layOutImage = async () =>
  fireEvent(await screen.findByTestId('plan-canvas-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });

const providePhoto = launch =>
  launch.mockResolvedValue({
    assets: [addCachedFile('photo.jpg', houseBytes)],
  });

test('a camera photo becomes a plan at the marked scale', async () => {
  providePhoto(launchCamera);
  const { readProject } = await renderImport();
  await pressButton('Take a photo');
  await pressButton('Continue');
  await layOutImage();
  await tapPlan(toCanvasPoint(scaledJob.scalePoints[0]));
  await tapPlan(toCanvasPoint(scaledJob.scalePoints[1]));
  fireEvent.changeText(screen.getByLabelText('Real length'), '4');
  await pressButton('Detect walls');
  await screen.findByText(
    'Draft — check every dimension. Curved walls and angled photos are not supported.',
    {},
    DETECTION_TIMEOUT,
  );
  await pressButton('Continue');
  await pressButton('Accept all');
  await pressButton('Confirm and open the plan');
  await screen.findByTestId('live-floor-area');

  expect(getBuilding(await readProject()).floorArea).toBeCloseTo(6.1 * 3.8, 0);
});

test('a denied camera offers the gallery', async () => {
  providePhoto(launchImageLibrary);
  request.mockResolvedValueOnce('blocked');
  await renderImport();
  await pressButton('Take a photo');
  await pressButton('Open gallery');
  expect(await screen.findByText('Crop and turn')).toBeOnTheScreen();
});

test('a denied gallery links to the settings', async () => {
  request.mockResolvedValue('blocked');
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await renderImport();
  await pressButton('Gallery');
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledWith('application');
});

test('dragging a corner crops the image', async () => {
  const { readJob } = await renderImport({
    job: { ...scaledJob, step: 'crop' },
  });
  await layOutImage();
  await dragOnPlan([0, 0], toCanvasPoint([50, 40]));
  expect((await readJob()).crop).toMatchObject({ x: 50, y: 40 });
});

test.each([
  ['0.29', 'Enter at least 0.30 m.'],
  ['100.1', 'Enter no more than 100.00 m.'],
])('a known length of %s m is refused', async (text, message) => {
  await renderImport({ job: scaledJob });
  fireEvent.changeText(await screen.findByLabelText('Real length'), text);
  await pressButton('Detect walls');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a known length can be given in feet in a metric project', async () => {
  const { readJob } = await renderImport({ job: scaledJob });
  await pressControl('radio', 'ft');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Real length'), '20'),
  );
  expect((await readJob()).knownLength).toBe(6.096);
});

test('a detection that was interrupted runs again on the next launch', async () => {
  await renderImport({ job: startDetection(scaledJob) });
  expect(
    await screen.findByText(/^2 rooms/, {}, DETECTION_TIMEOUT),
  ).toBeOnTheScreen();
});

test('Cancel stops a detection and keeps the scale', async () => {
  const { readJob } = await renderImport({
    job: startDetection(scaledJob),
    source: { ...imageSource, openImage: () => new Promise(() => {}) },
  });
  await screen.findByRole('progressbar');
  await pressButton('Cancel');
  expect(await readJob()).toMatchObject({ state: 'scaled', knownLength: 4 });
});

test('a failed detection can be tried with another image', async () => {
  await renderImport({
    job: createDetectedJob(emptyProject, { walls: [], openings: [] }),
  });
  await screen.findByText('No walls detected — try a flatter, sharper photo');
  await pressButton('Try another image');
  expect(
    screen.getByRole('button', { name: 'Take a photo' }),
  ).toBeOnTheScreen();
});

test('an edit in the review changes the draft and not the project', async () => {
  const { readJob, readProject } = await renderImport({
    job: createDetectedJob(emptyProject),
  });
  await layOutCanvas();
  await tapPlan([3.9, 3]);
  await pressButton('Delete');
  expect((await readJob()).draft.level.walls).toHaveLength(4);
  expect(await readProject()).toEqual(emptyProject);
});

const createUnclosedJob = () =>
  createDetectedJob(emptyProject, {
    walls: createHouseLevel().walls.filter((_, index) => index !== 1),
    openings: [],
  });

test('the review leads to a wall that does not close', async () => {
  await renderImport({ job: createUnclosedJob() });
  await layOutCanvas();
  await pressButton('2 walls do not close');
  expect(screen.getByLabelText('Thickness')).toBeOnTheScreen();
});

test('the last step warns of walls that do not close', async () => {
  await renderImport({ job: { ...createUnclosedJob(), step: 'details' } });
  expect(await screen.findByText(/^Some walls do not close/)).toBeOnTheScreen();
});

test('an upper level can be moved as a whole', async () => {
  const project = createFinalizedProject({ levels: [createHouseLevel()] });
  const { readJob } = await renderImport({
    project,
    job: createDetectedJob(project),
  });
  await pressButton('Adjust the draft');
  await pressButton(/Line up with the level below/);
  await pressButton('Move right');
  const { walls, underlay } = (await readJob()).draft.level;
  expect([walls[0].x1, underlay.x]).toEqual([1, 1]);
});

test('a discarded import leaves no job', async () => {
  const { readJob } = await renderImport({ job: scaledJob });
  await pressButton('Close the import');
  await pressButton(/Discard this import/);
  expect(await readJob()).toBeNull();
});
