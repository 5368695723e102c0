import { test } from 'node:test';
import { expect } from 'expect';

import { drawingStyles } from '../../src/constants/drawingTheme.js';
import {
  findText,
  pressButton,
  waitForText,
} from '../support/browser/actions.js';
import {
  chooseTool,
  closePanel,
  dragOnPlan,
  drawRoom,
  drawWalls,
  findPanel,
  moveWall,
  readFloorArea,
  readPlanTexts,
  readViewport,
  savePanelFields,
  selectOnPlan,
  tapPlan,
  toPagePixels,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { createTouchscreen } from '../support/browser/touch.js';
import { DESKTOP, PHONE } from '../support/browser/webApp.js';
import { openEditorWithRooms } from '../support/planEditor.js';
import { parsePolygon } from '../support/plans.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const webApp = await setUpWebApp();

const openPlan = async (project = createFinalizedProject(), device = PHONE) => {
  const page = await webApp.openPage({
    projects: [project],
    path: `/projects/${project.id}/plan`,
    device,
  });
  await readViewport(page);
  return page;
};

const openRoom = device => openPlan(openEditorWithRooms().getProject(), device);

const typeWall = async (page, length, direction) => {
  await page.getByLabel('Length', { exact: true }).fill(length);
  await pressButton(page, `Draw ${direction}`);
};

const canUndo = page => page.getByRole('button', { name: 'Undo' }).isEnabled();

test('acceptance 3: a 5 x 4 m room drawn with the Room tool shows 20.00 m²', async () => {
  const page = await openPlan();
  await dragOnPlan(page, [0, 0], [5, 4]);
  expect(await findPanel(page).innerText()).toContain(
    '20.00 m² · Perimeter 18.00 m',
  );
  expect(await readPlanTexts(page)).toContain('20.00 m²');
});

test('acceptance 3: a 5 x 4 m room drawn with the Wall tool shows 20.00 m²', async () => {
  const page = await openPlan();
  await drawWalls(page, parsePolygon('0,0 5,0 5,4 0,4 0,0'));
  expect(await readFloorArea(page)).toBe('20.00 m²');
  expect(await readPlanTexts(page)).toContain('20.00 m²');
});

test('acceptance 9: a 1.2 m opening on a 1 m wall is red and cannot be saved', async () => {
  const page = await openPlan();
  await chooseTool(page, 'Wall');
  await typeWall(page, '1', 'right');
  await selectOnPlan(page, [0.5, 0]);
  await pressButton(page, 'Add a door');
  await savePanelFields(page, { Width: '1.2' });
  expect(await findPanel(page).getByRole('alert').innerText()).toBe(
    'An opening 1.20 m wide does not fit in a wall 1.00 m long.',
  );
  expect(
    await page
      .locator(`path[fill="${drawingStyles.invalidArea.fill}"]`)
      .count(),
  ).toBe(1);

  await page.reload();
  await selectOnPlan(page, [0.5, 0]);
  expect(await findPanel(page).getByLabel('Width').inputValue()).toBe('0.90');
});

test('a two-bedroom house drawn by touch alone has the right areas and passes the checks', async () => {
  const page = await openPlan();
  await drawRoom(page, [0, 0], [6, 4], 'Living room');
  await drawRoom(page, [6.1, 0.1], [9.2, 3.9], 'Kitchen');
  await drawRoom(page, [0.1, 4], [3.6, 7.4], 'Bedroom');
  await drawRoom(page, [3.6, 4.3], [5.6, 7.5], 'Bathroom');
  await drawRoom(page, [5.7, 4.1], [9.3, 7.3], 'Bedroom');
  for (const [toolName, points] of [
    ['Door', '1,-0.1 6.1,3 2.9,4.1 4.7,4.1 6.9,4.1'],
    ['Window', '4,-0.1 7.7,-0.1 1.8,7.5 7.5,7.5'],
  ]) {
    await chooseTool(page, toolName);
    for (const point of parsePolygon(points)) {
      await tapPlan(page, point);
    }
  }
  const areas = (await readPlanTexts(page)).filter(text => text.endsWith('m²'));
  expect(areas.sort()).toEqual([
    '10.88 m²',
    '11.52 m²',
    '12.00 m²',
    '24.00 m²',
    '5.76 m²',
  ]);
  expect(await readFloorArea(page)).toBe('64.16 m²');
  expect(await page.getByLabel('Plan checks: all passed').count()).toBe(1);
});

test('a room typed in feet and inches is shown in them', async () => {
  const page = await openPlan(
    createFinalizedProject({ unitSystem: 'imperial' }),
  );
  await page.getByLabel('Width of the new room').fill('12’ 6 1/2”');
  await page.getByLabel('Depth of the new room').fill("20'");
  await tapPlan(page, [3, 3]);
  expect(await findPanel(page).getByLabel('Width').inputValue()).toBe(
    '12\' 6 1/2"',
  );
  expect(await readFloorArea(page)).toBe('250.83 ft²');
});

test('a length of 3.657 m is shown as 12\' 0"', async () => {
  const page = await openPlan(
    createFinalizedProject({ unitSystem: 'imperial' }),
  );
  await chooseTool(page, 'Wall');
  await typeWall(page, '3.657 m', 'right');
  expect(await readPlanTexts(page)).toEqual(['12\' 0"']);
});

test('a bad length is refused with its reason, and changes nothing', async () => {
  const page = await openPlan();
  await chooseTool(page, 'Wall');
  for (const [text, reason] of [
    ['-3', 'This cannot be negative.'],
    ['abc', 'Enter a length, such as 3.50.'],
    ['0.05', 'Enter at least 0.10 m.'],
  ]) {
    await typeWall(page, text, 'right');
    await waitForText(page, reason);
  }
  expect(await canUndo(page)).toBe(false);
});

test('a decimal comma stays on screen while it is typed, and is read as a point', async () => {
  const page = await openRoom();
  await selectOnPlan(page, [2.5, 2]);
  const field = findPanel(page).getByLabel('Width');
  await field.fill('2,');
  expect(await readFloorArea(page)).toBe('8.00 m²');
  expect(await field.inputValue()).toBe('2,');
  await field.press('End');
  await field.pressSequentially('5');
  await field.press('Enter');
  await closePanel(page);
  expect(await readFloorArea(page)).toBe('10.00 m²');
});

test('a tapped dimension takes a new length', async () => {
  const page = await openRoom();
  await findText(page, /^5\.40$/).tap({ force: true });
  await page.getByLabel('New length').fill('6.4');
  await pressButton(page, 'Save');
  expect(await readFloorArea(page)).toBe('24.00 m²');
});

test('a second finger during a stroke zooms, and adds no wall', async () => {
  const page = await openPlan();
  await chooseTool(page, 'Wall');
  const { scale } = await readViewport(page);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press([60, 400]);
  await touchscreen.move([150, 400]);
  await touchscreen.press([150, 400], [250, 400]);
  await touchscreen.move([100, 400], [300, 400]);
  await touchscreen.release();
  expect((await readViewport(page)).scale).toBeCloseTo(2 * scale);
  expect(await canUndo(page)).toBe(false);
});

test('panning and zooming leave the plan’s elements untouched until the fingers lift', async () => {
  const page = await openRoom();
  const plan = page.locator('svg', { hasText: '20.00 m²' });
  const markup = await plan.innerHTML();
  const { width } = await plan.boundingBox();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press([150, 300], [250, 300]);
  await touchscreen.move([125, 480], [275, 480]);
  await readViewport(page);
  expect((await plan.boundingBox()).width).toBeCloseTo(1.5 * width, 0);
  expect(await plan.innerHTML()).toBe(markup);
});

test('an edit survives closing the app 50 ms later', async () => {
  const page = await openRoom();
  const url = page.url();
  await moveWall(page, [5.1, 2], [4.1, 2]);
  await waitForText(page, /^−\$/);
  await page.waitForTimeout(50);
  await page.close();
  const reopenedPage = await page.context().newPage();
  await reopenedPage.goto(url);
  expect(await readFloorArea(reopenedPage)).toBe('16.00 m²');
});

test('the wheel zooms about the pointer', async () => {
  const page = await openRoom(DESKTOP);
  const { scale } = await readViewport(page);
  const [pixel] = await toPagePixels(page, [1, 1]);
  await page.mouse.move(...pixel);
  await page.mouse.wheel(0, -200);
  expect((await readViewport(page)).scale).toBeGreaterThan(1.2 * scale);
  expect(await toPagePixels(page, [1, 1])).toEqual([
    pixel.map(value => expect.closeTo(value, 0)),
  ]);
});

test('Delete removes the selected wall, and Ctrl+Z brings it back', async () => {
  const page = await openRoom(DESKTOP);
  await selectOnPlan(page, [5.1, 2]);
  await page.keyboard.press('Delete');
  expect(await readFloorArea(page)).toBe('0.00 m²');
  await page.keyboard.press('Control+z');
  expect(await readFloorArea(page)).toBe('20.00 m²');
});

test('Esc abandons a drag', async () => {
  const page = await openRoom(DESKTOP);
  const [start, end] = await toPagePixels(page, [5.1, 2], [3, 2]);
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 4 });
  await page.keyboard.press('Escape');
  await page.mouse.up();
  expect(await readFloorArea(page)).toBe('20.00 m²');
});

test('a room can be drawn with the keyboard alone', async () => {
  const page = await openPlan(undefined, DESKTOP);
  await page.keyboard.press('w');
  for (const length of ['5', '4', '5', '4']) {
    await page.keyboard.press(length);
    await page.keyboard.press('Enter');
    await readViewport(page);
  }
  expect(await readFloorArea(page)).toBe('20.00 m²');
});

test('all seven tools are 44 px targets on a 320 px screen', async () => {
  const page = await openRoom({
    ...PHONE,
    viewport: { width: 320, height: 568 },
  });
  const tools = await page
    .getByRole('radiogroup', { name: 'Tools' })
    .getByRole('radio')
    .all();
  const boxes = await Promise.all(tools.map(tool => tool.boundingBox()));
  expect(
    boxes.filter(
      ({ x, width, height }) =>
        x >= 0 && x + width <= 320 && Math.min(width, height) >= 44,
    ),
  ).toHaveLength(7);
});

test('the first tap after a quick stroke is not lost', async () => {
  const page = await openPlan();
  await chooseTool(page, 'Room');
  await dragOnPlan(page, [0, 0], [5, 4]);
  await findPanel(page).getByRole('radio', { name: 'Kitchen' }).tap();
  expect(await readPlanTexts(page)).toContain('Kitchen');
});
