import { test } from 'node:test';
import AxeBuilder from '@axe-core/playwright';
import { expect } from 'expect';
import { PNG } from 'pngjs';

import { reconcileLevelRooms } from '../../src/domain/building/index.js';
import { setRoof } from '../../src/domain/building/roof/setRoof.js';
import { previewGrandTotal } from '../../src/domain/estimate/index.js';
import {
  createLevel,
  createOpening,
  createRoom,
} from '../../src/domain/project/entities.js';
import { createFormatter } from '../../src/utils/format.js';
import {
  findText,
  pressButton,
  waitForText,
} from '../support/browser/actions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { createTouchscreen } from '../support/browser/touch.js';
import {
  getViewerPath,
  holdKeyUntil,
  openViewer,
  readSnapshot,
  readWebGlCounts,
  showView,
  takeSnapshot,
  waitForScene,
  watchWebGl,
} from '../support/browser/viewerActions.js';
import {
  createRectangle,
  createWallBetween,
  createWallLoop,
} from '../support/plans.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

// WebGL runs in software here, so a small window is much quicker.
const SMALL_DESKTOP = { viewport: { width: 640, height: 480 } };

const webApp = await setUpWebApp();
const { formatMoney } = createFormatter({ language: 'en', currency: 'USD' });

/** Two rooms, with both doors in line with the far wall. */
const createTwoRoomHouse = () => {
  const walls = [
    ...createWallLoop(createRectangle(0, 0, 4, 5)),
    createWallBetween([0, 2.5], [4, 2.5]),
  ];
  const level = createLevel({
    walls,
    openings: [walls[2], walls[4]].map(wall =>
      createOpening({ wallId: wall.id, type: 'door', offset: 1.55 }),
    ),
    rooms: [
      createRoom({ name: 'Back room', polygon: createRectangle(0, 0, 4, 2.5) }),
      createRoom({
        name: 'Front room',
        polygon: createRectangle(0, 2.5, 4, 5),
      }),
    ],
  });
  return createFinalizedProject({ levels: [reconcileLevelRooms(level)] });
};

const getPixelShare = ({ data }, isMatch) => {
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    matchCount += isMatch(data[offset], data[offset + 1], data[offset + 2])
      ? 1
      : 0;
  }
  return (4 * matchCount) / data.length;
};

const isRoofRed = (red, green, blue) => red > 1.8 * green && red > 1.8 * blue;
const isLawnGreen = (red, green, blue) =>
  green > 1.15 * red && green > 1.3 * blue;
const isSkyBlue = (red, green, blue) => blue > 200 && blue > red + 30;

const captureScreen = async page => {
  await waitForScene(page);
  return PNG.sync.read(await page.screenshot());
};

const getRoofShare = async page =>
  getPixelShare(await captureScreen(page), isRoofRed);

const chooseOption = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

test('the keys walk through a door, and a wall stops the walk', async () => {
  const page = await openViewer(webApp, createTwoRoomHouse(), {
    device: SMALL_DESKTOP,
  });
  await showView(page, 'Eye level');
  await waitForText(page, 'Front room');

  await holdKeyUntil(page, 'ArrowUp', 'No way through');

  expect(await findText(page, 'Back room').isVisible()).toBe(true);
});

test('the joystick keeps walking while a second finger is on the scene', async () => {
  const page = await openViewer(webApp, createTwoRoomHouse());
  const touchscreen = await createTouchscreen(page);
  await showView(page, 'Eye level');
  const { x, y, width } = await page.getByLabel(/^Joystick/).boundingBox();
  const thumb = [x + width / 2, y + 10];

  await touchscreen.press([thumb[0], y + 50]);
  await touchscreen.move(thumb);
  await touchscreen.press(thumb, [300, 400]);
  await touchscreen.move(thumb, [300, 440]);

  await waitForText(page, 'Back room');
});

test('a snapshot is a small landscape picture of the house, kept after a reload', async () => {
  const page = await openViewer(webApp, createFinalizedTemplate('bedroom3'));
  await takeSnapshot(page);
  await page.reload();
  await pressButton(page, 'Snapshots');

  const snapshot = await readSnapshot(page, 1);

  expect([snapshot.width, snapshot.height]).toEqual([1200, 800]);
  expect(snapshot.byteCount).toBeLessThan(110_000);
  [isRoofRed, isLawnGreen, isSkyBlue].forEach(isMatch =>
    expect(getPixelShare(snapshot, isMatch)).toBeGreaterThan(0.04),
  );
});

test('a pinch enlarges the house, and the reset button restores it', async () => {
  const page = await openViewer(webApp, createFinalizedTemplate('studio'));
  const touchscreen = await createTouchscreen(page);
  const initialShare = await getRoofShare(page);

  await touchscreen.dragFingers(
    [
      [
        [165, 400],
        [145, 400],
      ],
      [
        [225, 400],
        [245, 400],
      ],
    ],
    2,
  );
  expect(await getRoofShare(page)).toBeGreaterThan(1.4 * initialShare);

  await pressButton(page, 'Reset the view');
  expect(await getRoofShare(page)).toBeCloseTo(initialShare, 3);
});

test('the wheel zooms out', async () => {
  const page = await openViewer(webApp, createFinalizedTemplate('studio'), {
    device: SMALL_DESKTOP,
  });
  const initialShare = await getRoofShare(page);

  await page.mouse.move(320, 200);
  await page.mouse.wheel(0, 500);

  expect(await getRoofShare(page)).toBeLessThan(0.6 * initialShare);
});

test('a roof change shows in the picture and the total, and can be undone', async () => {
  const project = createFinalizedTemplate('bedroom3');
  const flatTotal = previewGrandTotal(setRoof(project, { type: 'flat' }));
  const page = await openViewer(webApp, project);
  await pressButton(page, 'Roof');

  await chooseOption(page, 'Flat');
  await waitForText(page, formatMoney(flatTotal));
  await waitForText(
    page,
    formatMoney(Math.abs(flatTotal - previewGrandTotal(project))),
  );
  expect(await getRoofShare(page)).toBeLessThan(0.004);

  await pressButton(page, 'Undo');
  await waitForText(page, formatMoney(previewGrandTotal(project)));
  expect(await getRoofShare(page)).toBeGreaterThan(0.015);
});

test('a drag of the pitch slider is one undo step', async () => {
  const page = await openViewer(webApp, createFinalizedTemplate('bedroom3'));
  const touchscreen = await createTouchscreen(page);
  await pressButton(page, 'Roof');
  const { x, y } = await page.getByLabel('Pitch: increase').boundingBox();

  await touchscreen.drag([180, y + 22], [x - 16, y + 22], 4);
  await waitForText(page, '60°');
  await pressButton(page, 'Undo');

  await waitForText(page, '25°');
});

test('a still scene draws nothing', async () => {
  const page = await openViewer(webApp, createFinalizedTemplate('studio'), {
    device: SMALL_DESKTOP,
  });
  await watchWebGl(page);
  await showView(page, 'Open model');
  await waitForScene(page);
  const { drawCallCount } = await readWebGlCounts(page);

  await waitForScene(page);

  expect(drawCallCount).toBeGreaterThan(0);
  expect((await readWebGlCounts(page)).drawCallCount).toBe(drawCallCount);
});

test('a browser with no WebGL gets an explanation', async () => {
  const project = createFinalizedTemplate('studio');
  const page = await webApp.openPage({ projects: [project] });
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await page.goto(getViewerPath(project));

  await waitForText(page, '3D is not available on this device');
});

test('the viewer and its panels have no accessibility violations', async () => {
  const page = await openViewer(webApp, createFinalizedTemplate('studio'));
  const listViolations = async () =>
    (await new AxeBuilder({ page }).analyze()).violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html}`,
    );

  await showView(page, 'Eye level');
  expect(await listViolations()).toEqual([]);
  for (const panelName of ['Finishes', 'Roof']) {
    await pressButton(page, panelName);
    expect(await listViolations()).toEqual([]);
    await pressButton(page, 'Close');
  }
});

test('a tap just after a flick still reaches its control', async () => {
  const page = await openViewer(webApp, createFinalizedTemplate('studio'));
  const touchscreen = await createTouchscreen(page);
  const furnitureSwitch = page.getByRole('switch', { name: 'Furniture' });
  const { x, y, width, height } = await furnitureSwitch.boundingBox();

  await touchscreen.flick([60, 400], [260, 400]);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await waitForScene(page);

  expect(await furnitureSwitch.isChecked()).toBe(false);
});
