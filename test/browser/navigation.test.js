import { test } from 'node:test';
import { expect } from 'expect';

import {
  pressButton,
  pressControl,
  waitForText,
} from '../support/browser/actions.js';
import { waitForStep } from '../support/browser/importActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { DESKTOP } from '../support/browser/webApp.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const webApp = await setUpWebApp();

const PLAN = createFinalizedProject();
const QUICK = createFinalizedProject({ kind: 'quick', name: 'Sketch' });
const PLAN_PATH = `/projects/${PLAN.id}`;

const TITLES_BY_PATH = {
  '/account': 'Account',
  '/settings': 'Settings',
  [`${PLAN_PATH}/plan`]: 'Plan',
  [`${PLAN_PATH}/import`]: 'Import a plan',
  [`${PLAN_PATH}/3d`]: '3D view',
  [`${PLAN_PATH}/estimate`]: 'Estimate',
  [`${PLAN_PATH}/calibration`]: 'Price calibration',
  [`${PLAN_PATH}/prices`]: 'Price list',
  [`${PLAN_PATH}/method`]: 'Way of building',
  [`${PLAN_PATH}/materials`]: 'Materials list',
  [`${PLAN_PATH}/export`]: 'Export',
  [`/projects/${QUICK.id}/quick`]: 'Quick estimate',
};

const openPath = (path, options) =>
  webApp.openPage({ path, projects: [PLAN, QUICK], ...options });

const doubleClickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).dblclick();

/** Presses Back until the projects list, and returns the page title of each screen on the way. */
const listTitlesOnWayBack = async page => {
  const titles = [];
  while (new URL(page.url()).pathname !== '/') {
    const previousUrl = page.url();
    await pressButton(page, 'Back');
    await page.waitForURL(url => url.href !== previousUrl);
    titles.push(await page.title());
  }
  return titles;
};

test('every screen keeps its URL and title after a reload', async () => {
  const page = await openPath('/');

  for (const [path, title] of Object.entries(TITLES_BY_PATH)) {
    const heading = title === 'Plan' ? PLAN.name : title;
    await page.goto(path);
    await waitForStep(page, heading);

    await page.reload();
    await waitForStep(page, heading);

    expect(page.url()).toBe(webApp.url + path);
    expect(await page.title()).toBe(`${title} · Lintel`);
  }
});

for (const segment of ['3d', 'estimate', 'export']) {
  test(`Back from a reloaded /${segment} leads to the plan`, async () => {
    const page = await openPath(`${PLAN_PATH}/${segment}`);

    expect(await listTitlesOnWayBack(page)).toEqual([
      'Plan · Lintel',
      'Lintel',
    ]);
  });
}

test('Back from the reloaded price list of a quick estimate leads to its rooms', async () => {
  const page = await openPath(`/projects/${QUICK.id}/prices`);

  expect(await listTitlesOnWayBack(page)).toEqual([
    'Estimate · Lintel',
    'Quick estimate · Lintel',
    'Lintel',
  ]);
});

test("the browser's Back button works after a reload", async () => {
  const page = await openPath(`${PLAN_PATH}/plan`);
  await pressButton(page, 'Estimate');
  await page.waitForURL(/estimate/);
  await page.reload();
  await waitForStep(page, 'Estimate');

  await page.goBack();
  await waitForStep(page, PLAN.name);

  expect(await listTitlesOnWayBack(page)).toEqual(['Lintel']);
});

test("the page's language and title follow the app's language", async () => {
  const page = await openPath('/settings');

  await pressControl(page.getByRole('radio', { name: 'Français' }));
  await page.locator('html[lang="fr"]').waitFor();

  expect(await page.title()).toBe('Réglages · Lintel');
});

test('a double click on Create project creates one project', async () => {
  const page = await webApp.openPage();
  await pressButton(page, 'New project');
  await pressButton(page, /^Blank plan/);
  await page.getByLabel('Project name').fill('Annex');

  await doubleClickButton(page, 'Create project');
  await waitForStep(page, 'Annex');
  await pressButton(page, 'Back');
  await waitForStep(page, 'Lintel');

  expect(await page.getByRole('button', { name: /^Annex/ }).count()).toBe(1);
});

test('a double click on a button opens one screen', async () => {
  const page = await openPath(`${PLAN_PATH}/plan`);

  await doubleClickButton(page, 'Estimate');
  await page.waitForURL(/estimate/);

  expect(await listTitlesOnWayBack(page)).toEqual(['Plan · Lintel', 'Lintel']);
});

test('a double click does not close the sheet that it opened', async () => {
  const page = await openPath('/', { device: DESKTOP });

  await doubleClickButton(page, 'New project');
  await waitForText(page, 'Blank plan');

  expect(await page.getByRole('dialog').count()).toBe(1);
});
