import { appendFile, cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { expect } from 'expect';

import {
  createProjectInApp,
  pressButton,
  waitForText,
} from '../support/browser/actions.js';
import {
  giveCementPrice,
  readRow,
} from '../support/browser/estimateActions.js';
import { downloadPdf } from '../support/browser/exportActions.js';
import { drawRoom, readFloorArea } from '../support/browser/planActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import {
  DIST_DIRECTORY,
  startStaticServer,
} from '../support/browser/staticServer.js';
import { takeSnapshot } from '../support/browser/viewerActions.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

const MAX_FIRST_LOAD_BYTES = 700_000;

const webApp = await setUpWebApp();

/** Opens `url` and waits until the service worker has cached the app. */
const installApp = async url => {
  const page = await webApp.openPage({ baseURL: url, hasServiceWorker: true });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
};

test('acceptance 7: the main job works with no network', async () => {
  const server = await startStaticServer();
  const page = await installApp(server.url).finally(server.close);
  await page.context().setOffline(true);
  await page.reload();

  await createProjectInApp(page, { start: 'Blank plan', name: 'Site hut' });
  await drawRoom(page, [0, 0], [5, 4]);
  await pressButton(page, '3D');
  await takeSnapshot(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Estimate');
  await giveCementPrice(page, 12);
  await pressButton(page, 'Export');
  const { text } = await downloadPdf(page);
  await page.goto('/');

  expect(text).toContain('20.00 m²');
  expect(await readRow(page, 'Site hut')).toContain('local');
});

test('an accepted update reopens the same screen with its edits', async testContext => {
  const releaseDirectory = createTemporaryDirectory();
  await cp(DIST_DIRECTORY, releaseDirectory, { recursive: true });
  const server = await startStaticServer(releaseDirectory);
  testContext.after(server.close);
  const page = await installApp(server.url);

  const pagePath = join(releaseDirectory, 'index.html');
  const workerPath = join(releaseDirectory, 'service-worker.js');
  await appendFile(pagePath, '<template id="next-release"></template>');
  await writeFile(
    workerPath,
    (await readFile(workerPath, 'utf8')).replace(
      '"index.html",revision:"',
      '$&next',
    ),
  );
  await page.reload();
  await waitForText(page, 'A new version of Lintel is ready.');

  await createProjectInApp(page, { start: 'Blank plan' });
  await drawRoom(page, [0, 0], [5, 4]);
  await pressButton(page, 'Update');
  await page.locator('#next-release').waitFor({ state: 'attached' });

  expect(await readFloorArea(page)).toBe('20.00 m²');
});

test('the manifest has no errors', async () => {
  const page = await installApp(webApp.url);
  const session = await page.context().newCDPSession(page);
  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Lintel' },
  });
});

test('the first load is under 700 kB of gzipped script', async () => {
  const html = await readFile(join(DIST_DIRECTORY, 'index.html'), 'utf8');
  const scripts = await Promise.all(
    [...html.matchAll(/<script src="(.*?)"/g)].map(([, path]) =>
      readFile(join(DIST_DIRECTORY, path)),
    ),
  );
  const byteCount = scripts
    .map(script => gzipSync(script).length)
    .reduce((sum, length) => sum + length);
  expect(byteCount).toBeLessThan(MAX_FIRST_LOAD_BYTES);
});
