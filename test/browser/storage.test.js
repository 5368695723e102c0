import { test } from 'node:test';
import { expect } from 'expect';

import { pressButton } from '../support/browser/actions.js';
import { drawRoom, readFloorArea } from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

const webApp = await setUpWebApp();

/** Runs in the page. Chromium caches an origin's free space, so lowering its quota has no prompt effect. */
const rejectWrites = () => {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = () => {
    throw new DOMException(
      'The quota has been exceeded.',
      'QuotaExceededError',
    );
  };
  window.allowWrites = () => {
    IDBObjectStore.prototype.put = put;
  };
};

const drawWithFullStorage = async () => {
  const project = createFinalizedProject();
  const page = await webApp.openPage({
    path: `/projects/${project.id}/plan`,
    projects: [
      project,
      createFinalizedTemplate('bedroom3', { name: 'Earlier house' }),
    ],
  });
  await readFloorArea(page);
  await page.evaluate(rejectWrites);
  await drawRoom(page, [0, 0], [5, 4]);
  return page;
};

test('a save to a full storage shows its cause', async () => {
  const page = await drawWithFullStorage();
  expect(await page.getByRole('alert').innerText()).toContain(
    'Storage on this device is full',
  );
});

test('an earlier project opens while storage is full', async () => {
  const page = await drawWithFullStorage();
  await pressButton(page, 'Back');
  await pressButton(page, /^Earlier house/);
  expect(await readFloorArea(page)).toBe('110.19 m²');
});

test('closing the tab with an unsaved edit asks first', async () => {
  const page = await drawWithFullStorage();
  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  await dialog.dismiss();
  expect(dialog.type()).toBe('beforeunload');
});

test('a retry stores the edit once there is space', async () => {
  const page = await drawWithFullStorage();
  await page.evaluate(() => window.allowWrites());
  await pressButton(page, 'Try again');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await page.reload();
  expect(await readFloorArea(page)).toBe('20.00 m²');
});
