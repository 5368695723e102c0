import { test } from 'node:test';
import { expect } from 'expect';

import {
  pressButton,
  waitForText,
  waitUntilIdle,
} from '../support/browser/actions.js';
import {
  chooseAndCrop,
  chooseImportFile,
  openImport,
  readStoredJob,
  submitScale,
  waitForStep,
} from '../support/browser/importActions.js';
import {
  chooseTool,
  findPanel,
  readPlanTexts,
  readViewport,
  tapPlan,
} from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { DESKTOP } from '../support/browser/webApp.js';
import { drawHouseImage } from '../support/importFixtures.js';
import { openEditorWithRooms } from '../support/planEditor.js';
import { encodePng } from '../support/planImage.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const webApp = await setUpWebApp();

const MAX_TAB_STOP_COUNT = 25;
const KEY_INTERVAL_MS = 100;
const MENU_NAME = 'Options for Test house';
// 930 x 680 px.
const IMAGE_BYTES = encodePng(drawHouseImage());

const openProjects = async () => {
  const page = await webApp.openPage({
    device: DESKTOP,
    projects: [createFinalizedProject()],
  });
  await waitForText(page, 'Test house');
  return page;
};

const readFocusedName = page =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const element = document.activeElement;
    return element === document.body
      ? ''
      : (element.ariaLabel ?? element.textContent);
  });

const tabTo = async (page, name) => {
  for (let count = 0; count < MAX_TAB_STOP_COUNT; count++) {
    await page.keyboard.press('Tab');
    if ((await readFocusedName(page)).includes(name)) {
      return;
    }
  }
  throw new Error(`No tab stop is named "${name}".`);
};

const pressKeysOn = async (page, name, ...keys) => {
  await tabTo(page, name);
  for (const key of keys) {
    await page.keyboard.press(key);
  }
  await waitUntilIdle(page);
};

const listTabStops = async page => {
  const names = [];
  while (names.length < MAX_TAB_STOP_COUNT) {
    await page.keyboard.press('Tab');
    names.push(await readFocusedName(page));
  }
  return names;
};

const openSettings = async () => {
  const page = await openProjects();
  await pressKeysOn(page, 'Settings', 'Enter');
  await waitForStep(page, 'Settings');
  return page;
};

/** The menu loads lazily, so it can open after the page is idle. */
const openProjectMenu = async (key = 'Enter') => {
  const page = await openProjects();
  await pressKeysOn(page, MENU_NAME, key);
  await waitForText(page, 'Rename');
  await waitUntilIdle(page);
  return page;
};

test('a card draws its focus ring inside its clipped frame', async () => {
  const page = await openProjects();

  await tabTo(page, 'Test house');

  const { outlineStyle, outlineOffset } = await page.evaluate(() => ({
    ...getComputedStyle(document.activeElement),
  }));
  expect([outlineStyle, outlineOffset]).toEqual(['solid', '-2px']);
});

test('a new screen focuses its title', async () => {
  expect(await readFocusedName(await openSettings())).toBe('Settings');
});

test('Tab skips the screens under the top one', async () => {
  const names = await listTabStops(await openSettings());

  expect(names).toContain('Back');
  expect(names).not.toContain('New project');
});

for (const key of ['Enter', 'Space']) {
  test(`${key} checks a radio button`, async () => {
    const page = await openSettings();

    await pressKeysOn(page, 'Metric', key);

    expect(await page.getByRole('radio', { name: 'Metric' }).isChecked()).toBe(
      true,
    );
  });
}

test('a sheet focuses its title', async () => {
  const page = await openProjectMenu('Space');

  expect(await readFocusedName(page)).toBe('Test house');
});

test('Tab stays inside a sheet', async () => {
  const page = await openProjectMenu();

  const names = await listTabStops(page);

  expect(names).toContain('Close');
  expect(names).not.toContain('Settings');
});

test('a closed sheet returns the focus to its button', async () => {
  const page = await openProjectMenu();

  await pressKeysOn(page, 'Close', 'Escape');

  expect(await readFocusedName(page)).toBe(MENU_NAME);
});

test('Rename focuses the name field', async () => {
  const page = await openProjectMenu();

  await pressKeysOn(page, 'Rename', 'Enter');

  expect(await readFocusedName(page)).toBe('Project name');
});

test('a length typed over the plan keeps its first digit', async () => {
  const page = await openProjects();
  await pressKeysOn(page, 'Test house', 'Enter');
  await chooseTool(page, 'Wall');

  await page.keyboard.type('12.5', { delay: KEY_INTERVAL_MS });

  expect(await page.getByLabel('Length').inputValue()).toBe('12.5');
});

/** Opens a 5 x 4 m room, with the tool of `toolKey`. */
const openRoomWithTool = async toolKey => {
  const project = openEditorWithRooms().getProject();
  const page = await webApp.openPage({
    device: DESKTOP,
    projects: [project],
    path: `/projects/${project.id}/plan`,
  });
  await readViewport(page);
  await page.keyboard.press(toolKey);
  return page;
};

test('Enter adds a stair at the cursor', async () => {
  const page = await openRoomWithTool('s');

  await pressKeysOn(page, 'Cursor', 'Enter');

  expect(await findPanel(page).getByRole('heading').first().innerText()).toBe(
    'Stair',
  );
});

test('the cursor measures the distance that the arrow keys move it', async () => {
  const page = await openRoomWithTool('m');

  await pressKeysOn(
    page,
    'Cursor',
    'Enter',
    'Shift+ArrowRight',
    'ArrowRight',
    'Enter',
  );

  expect(await readPlanTexts(page)).toContain('1.10');
});

test('a click on the plan takes the focus from the cursor', async () => {
  const page = await openRoomWithTool('v');
  await tabTo(page, 'Cursor');

  await tapPlan(page, [1, 1]);

  expect(await readFocusedName(page)).toBe('Room');
});

test('a panel that replaces another focuses its title', async () => {
  const page = await openRoomWithTool('v');
  await pressKeysOn(page, 'Cursor', 'Enter');

  await pressButton(page, 'Left wall');

  expect(await readFocusedName(page)).toBe('Outside wall');
});

test('a key does not overtake a choice made in the same frame', async () => {
  const page = await openRoomWithTool('v');
  const findTool = name => page.getByRole('radio', { name, exact: true });

  await findTool('Wall').evaluate(button => {
    button.click();
    button.dispatchEvent(new KeyboardEvent('keydown', { key: 'r' }));
  });
  await waitUntilIdle(page);

  expect(await findTool('Room').isChecked()).toBe(true);
});

test('the arrow keys move the corners of the crop', async () => {
  const page = await openImport(webApp, { device: DESKTOP });
  await chooseImportFile(page, IMAGE_BYTES);
  await waitForStep(page, 'Crop and turn');

  await pressKeysOn(page, 'Top left corner', 'Shift+ArrowRight', 'ArrowDown');
  await pressKeysOn(page, 'Bottom right corner', 'Shift+ArrowUp');
  await pressKeysOn(page, 'Continue', 'Enter');
  await submitScale(
    page,
    [
      [100, 100],
      [500, 100],
    ],
    '4',
  );
  await waitForStep(page, 'Check the draft');

  expect((await readStoredJob(page)).crop).toEqual({
    x: 50,
    y: 1,
    width: 880,
    height: 629,
  });
});

test('the arrow keys place the scale points', async () => {
  const page = await openImport(webApp, { device: DESKTOP });
  await chooseAndCrop(page, IMAGE_BYTES);

  await pressKeysOn(page, 'First point', 'Shift+ArrowLeft');
  await pressKeysOn(page, 'Second point', 'ArrowUp');
  await pressKeysOn(page, 'Real length', '5', 'Enter');
  await waitForStep(page, 'Check the draft');

  expect((await readStoredJob(page)).scalePoints).toEqual([
    [182.5, 340],
    [697.5, 339],
  ]);
});
