import { test } from 'node:test';
import { expect } from 'expect';

import { getBuilding } from '../../src/domain/building/index.js';
import { validateProject } from '../../src/domain/project/validateProject.js';
import {
  createProjectInApp,
  findText,
  pressButton,
  pressControl,
} from '../support/browser/actions.js';
import {
  chooseAndCrop,
  chooseImportFile,
  confirmDraft,
  importUntilReview,
  openImport,
  readImportedProject,
  readOverallSize,
  readStoredJob,
  submitScale,
} from '../support/browser/importActions.js';
import {
  closePanel,
  dragOnPlan,
  drawWalls,
  findPanel,
  moveWall,
  readViewport,
  selectOnPlan,
  tapPlan,
  toPagePixels,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { createTouchscreen } from '../support/browser/touch.js';
import {
  createHouseLevel,
  drawHouseImage,
  toCanvasPoint,
  turnImage,
} from '../support/importFixtures.js';
import { degradeAsPhoto, encodeJpeg, encodePng } from '../support/planImage.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const webApp = await setUpWebApp();

const houseImage = drawHouseImage();
const HOUSE = {
  bytes: encodePng(houseImage),
  points: [
    [100, 100],
    [340, 420],
  ],
  length: '4',
};
// In the review, the house's outer top-left corner is the origin.
const PARTITION_POINT = [3.9, 3];
const WINDOW_POINT = [1.9, 0.1];

const expectSize = (size, width, depth) =>
  expect(size).toEqual([expect.closeTo(width, 1), expect.closeTo(depth, 1)]);

const openReview = async () => {
  const page = await openImport(webApp);
  await importUntilReview(page, HOUSE);
  return page;
};

const confirmAndBuild = async page => {
  await confirmDraft(page);
  return getBuilding(await readImportedProject(page)).levels;
};

const deletePartition = async page => {
  await selectOnPlan(page, PARTITION_POINT);
  await findPanel(page).getByRole('button', { name: 'Delete' }).click();
};

const readRoomCount = async page =>
  parseInt(await findText(page, /^\d+ rooms? ·/).innerText(), 10);

test('acceptance 8: a photo marked with 4 m is rebuilt within 3%, and asks for room names', async () => {
  const photo = degradeAsPhoto(
    drawHouseImage({ metresPerPixel: 0.006, rotationDeg: 3 }),
  );
  const page = await webApp.openPage();
  await createProjectInApp(page, { start: 'I already have a plan' });
  await importUntilReview(page, {
    bytes: encodeJpeg(photo),
    points: [
      [0, 0],
      [0, 4],
    ].map(photo.toPixel),
    length: '4',
  });
  await pressButton(page, 'Continue');

  expect(await page.getByRole('heading', { level: 2 }).innerText()).toBe(
    'What is this room?',
  );
  const { level } = (await readStoredJob(page)).draft;
  const lengths = getBuilding({ levels: [level] })
    .levels[0].walls.map(wall => wall.length)
    .sort();
  expect(lengths).toHaveLength(5);
  [4, 4, 4, 6.5, 6.5].forEach((expectedLength, index) =>
    expect(Math.abs(lengths[index] / expectedLength - 1)).toBeLessThan(0.03),
  );
});

test('a 650 px wall is 6.50 m when 400 px are marked as 4 m', async () => {
  const [level] = await confirmAndBuild(await openReview());
  expect(Math.max(...level.walls.map(wall => wall.length))).toBeCloseTo(6.5, 1);
});

test('the scale is the same after a crop and a zoom', async () => {
  const page = await openImport(webApp);
  await chooseAndCrop(page, HOUSE.bytes, [
    [90, 85],
    [840, 590],
  ]);
  const [pivot] = await toPagePixels(page, toCanvasPoint([150, 260]));
  await (
    await createTouchscreen(page)
  ).dragFingers(
    [-1, 1].map(side => [
      [pivot[0], pivot[1] + 40 * side],
      [pivot[0], pivot[1] + 80 * side],
    ]),
  );
  await submitScale(page, HOUSE.points, '4');
  expectSize(await readOverallSize(page), 6.7, 4.2);
  expect((await readStoredJob(page)).draft.level.underlay.width).toBeCloseTo(
    7.5,
    1,
  );
});

test('a sideways image is read as it was turned', async () => {
  const page = await openImport(webApp);
  await chooseImportFile(page, encodePng(turnImage(houseImage)));
  for (let turnCount = 0; turnCount < 3; turnCount++) {
    await pressButton(page, 'Turn');
  }
  await pressButton(page, 'Continue');
  await submitScale(page, HOUSE.points, '4');
  expectSize(await readOverallSize(page), 6.7, 4.2);
});

test('the camera button asks the browser for the rear camera', async () => {
  const page = await openImport(webApp);
  const chooser = await chooseImportFile(page, HOUSE.bytes, 'Take a photo');
  expect(await chooser.element().getAttribute('capture')).toBe('environment');
});

test('a finger on the image shows the magnifier', async () => {
  const page = await openImport(webApp);
  await chooseAndCrop(page, HOUSE.bytes);
  await (
    await createTouchscreen(page)
  ).press(...(await toPagePixels(page, toCanvasPoint([120, 120]))));
  await readViewport(page);
  expect(
    await page
      .getByTestId('magnifier')
      .evaluate(lens => getComputedStyle(lens).opacity),
  ).toBe('1');
});

test('a scale point can be dragged', async () => {
  const page = await openImport(webApp);
  await chooseAndCrop(page, HOUSE.bytes);
  await tapPlan(page, toCanvasPoint([100, 100]));
  await dragOnPlan(page, toCanvasPoint([100, 100]), toCanvasPoint([500, 100]));
  const { scalePoints } = await readStoredJob(page);
  // The point trails the finger by the drag threshold, which is 23 px of this image.
  expect(scalePoints).toEqual([
    [expect.closeTo(477, -1), expect.closeTo(100, -1)],
  ]);
});

test('points under 50 px apart are refused', async () => {
  const page = await openImport(webApp);
  await chooseAndCrop(
    page,
    encodePng(drawHouseImage({ metresPerPixel: 0.04 })),
  );
  await submitScale(
    page,
    [
      [100, 100],
      [145, 100],
    ],
    '4',
  );
  expect(await findText(page, 'must be at least 50 px apart').isVisible()).toBe(
    true,
  );
});

test('a confirmed import stores its room names, wall height, roof and underlay', async () => {
  const page = await openReview();
  await pressButton(page, 'Continue');
  await page.getByLabel('Name (optional)').fill('Parlour');
  await pressButton(page, 'Next room');
  await pressControl(page.getByRole('radio', { name: 'Kitchen' }));
  await pressButton(page, 'Continue');
  await page.getByLabel('Wall height').fill('2,7');
  await pressControl(page.getByRole('radio', { name: 'Gable' }));
  await pressButton(page, 'Confirm and open the plan');
  await page.waitForURL(/\/plan/);
  await page.getByTestId('plan-underlay').waitFor();

  expect(validateProject(await readImportedProject(page))).toMatchObject({
    roof: { type: 'gable' },
    levels: [
      {
        floorHeight: 2.7,
        rooms: expect.arrayContaining([
          expect.objectContaining({ name: 'Parlour', type: 'living' }),
          expect.objectContaining({ name: '', type: 'kitchen' }),
        ]),
      },
    ],
  });
});

test('Back from the editor skips the finished import', async () => {
  const page = await openReview();
  await confirmDraft(page);
  await pressButton(page, 'Back');
  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(
    'Lintel',
  );
});

test('a window can be switched to a door in the review', async () => {
  const page = await openReview();
  await selectOnPlan(page, WINDOW_POINT);
  await pressControl(
    findPanel(page).getByRole('radio', { name: 'Door', exact: true }),
  );
  await closePanel(page);
  const [level] = await confirmAndBuild(page);
  expect(level.openings.map(({ type }) => type).sort()).toEqual([
    'door',
    'door',
    'door',
    'window',
  ]);
});

test('a wall can be moved in the review', async () => {
  const page = await openReview();
  await moveWall(page, PARTITION_POINT, [4.9, 3]);
  const [level] = await confirmAndBuild(page);
  expect(Math.max(...level.rooms.map(room => room.area))).toBeCloseTo(
    4.6 * 3.8,
    0,
  );
});

test('a wall can be added in the review', async () => {
  const page = await openReview();
  await drawWalls(page, [
    [0.1, 2.5],
    [3.9, 2.5],
  ]);
  expect(await readRoomCount(page)).toBe(3);
});

test('a reopened project leads back to the corrected draft', async () => {
  const page = await openReview();
  await deletePartition(page);
  await readStoredJob(page);
  await page.goto('/');
  await pressButton(page, /^Test house/);
  await pressButton(page, 'Resume');
  expect(await readRoomCount(page)).toBe(1);
});

test('a new scale resizes the draft and keeps its corrections', async () => {
  const page = await openReview();
  await deletePartition(page);
  await pressButton(page, 'Set scale again');
  await submitScale(page, [], '5');
  await pressButton(page, /^Keep my corrections/);
  expectSize(await readOverallSize(page), 8.375, 5.25);
  expect(await readRoomCount(page)).toBe(1);
});

test('a second import becomes the next level, on the walls of the first', async () => {
  const project = createFinalizedProject({ levels: [createHouseLevel()] });
  const page = await webApp.openPage({
    path: `/projects/${project.id}/plan`,
    projects: [project],
  });
  await pressButton(page, 'Add a level');
  await pressButton(page, /^From an image/);
  await importUntilReview(page, HOUSE);
  const [ground, upper] = await confirmAndBuild(page);
  expectSize(
    [upper.bounds.minX, upper.bounds.minY],
    ground.bounds.minX,
    ground.bounds.minY,
  );
});

test('a photo with no walls can be drawn over at its scale', async () => {
  const page = await openImport(webApp);
  await chooseAndCrop(
    page,
    encodeJpeg(degradeAsPhoto(drawHouseImage({ inkColor: [255, 255, 255] }))),
  );
  await submitScale(page, HOUSE.points, '4');
  expect(await page.getByRole('alert').innerText()).toContain(
    'No walls detected — try a flatter, sharper photo',
  );

  await pressButton(page, 'Draw over the image');
  await page.waitForURL(/\/plan/);
  expect(
    (await readImportedProject(page)).levels[0].underlay.width,
  ).toBeCloseTo(9.3, 1);
});
