import { test } from 'node:test';
import { expect } from 'expect';

import {
  createProjectInApp,
  pressButton,
  pressControl,
  waitForText,
} from '../support/browser/actions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { createTouchscreen } from '../support/browser/touch.js';
import { createFinalizedProject } from '../support/storedProjects.js';

const webApp = await setUpWebApp();

const openProjectMenu = async () => {
  const page = await webApp.openPage({
    projects: [createFinalizedProject({ name: 'Our house' })],
  });
  await pressButton(page, 'Options for Our house');
  return page;
};

const readCard = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).innerText();

test('acceptance 1: a fresh install shows "No projects yet"', async () => {
  const page = await webApp.openPage();
  expect(await page.getByRole('heading', { level: 2 }).innerText()).toBe(
    'No projects yet',
  );
});

test('acceptance 12: Undo restores a deleted project', async () => {
  const page = await openProjectMenu();
  await pressButton(page, 'Delete');
  await waitForText(page, 'No projects yet');
  await pressButton(page, 'Undo');
  expect(await readCard(page, 'Our house')).toContain('local');
});

test('Undo is withdrawn after 10 seconds', async () => {
  const page = await openProjectMenu();
  await page.clock.install();
  await pressButton(page, 'Delete');
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await undoButton.waitFor();
  await page.clock.runFor(11_000);
  await undoButton.waitFor({ state: 'detached', timeout: 5000 });
  expect(await page.getByRole('heading', { level: 2 }).innerText()).toBe(
    'No projects yet',
  );
});

test('a duplicate is listed beside its original', async () => {
  const page = await openProjectMenu();
  await pressButton(page, 'Duplicate');
  await waitForText(page, '2 projects');
  expect(await readCard(page, 'Our house \\(copy\\)')).toContain('Plan');
});

test('a new project is listed with its template and currency after a reload', async () => {
  const page = await webApp.openPage();
  await createProjectInApp(page, {
    start: 'Template',
    name: 'Annex',
    currency: 'EUR',
    template: /^Studio/,
  });
  await page.goto('/');
  expect(await readCard(page, 'Annex')).toMatch(/Studio.*€/s);
});

test('the device locale sets the currency of a new project', async () => {
  const page = await webApp.openPage({ locale: 'en-NG' });
  await pressButton(page, 'New project');
  await pressButton(page, /^Blank plan/);
  expect(await page.getByRole('combobox').inputValue()).toBe('NGN');
});

test('closing a sheet with typed text asks first', async () => {
  const page = await openProjectMenu();
  await pressButton(page, 'Rename');
  await page.getByLabel('Project name').fill('Lake house');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Keep editing');
  expect(await page.getByLabel('Project name').inputValue()).toBe('Lake house');
});

test('a second tab shows a change made in the first', async () => {
  const page = await openProjectMenu();
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await waitForText(secondTab, '1 project');
  await pressButton(page, 'Duplicate');
  expect(await readCard(secondTab, 'Our house \\(copy\\)')).toContain('local');
});

test('the chosen language survives a reload', async () => {
  const page = await webApp.openPage({ path: '/settings' });
  await pressControl(page.getByRole('radio', { name: 'Français' }));
  await pressButton(page, 'Retour');
  await waitForText(page, 'Aucun projet');
  await page.goto('/settings');
  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(
    'Réglages',
  );
});

test('the URL of an unknown project explains itself', async () => {
  const page = await webApp.openPage({ path: '/projects/unknown/plan' });
  expect(await page.getByRole('alert').innerText()).toContain(
    'This project is not here',
  );
});

test('dragging its handle down closes a sheet', async () => {
  const page = await openProjectMenu();
  const handle = page.getByTestId('panel-handle');
  await handle.hover();
  const { y } = await handle.boundingBox();
  await (await createTouchscreen(page)).drag([200, y + 10], [200, y + 150]);
  expect(await page.getByRole('dialog').count()).toBe(0);
});
