/** The features that need blob images, WebGL or a worker, under the server's content security policy. */
import { test } from 'node:test';
import { expect } from 'expect';

import { signInInApp, startRealServer } from '../support/browser/account.js';
import { pressButton, waitForText } from '../support/browser/actions.js';
import { downloadFile, downloadPdf } from '../support/browser/exportActions.js';
import {
  chooseAndCrop,
  confirmDraft,
  readStoredJob,
  submitScale,
} from '../support/browser/importActions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import {
  getViewerPath,
  readSnapshot,
  takeSnapshot,
} from '../support/browser/viewerActions.js';
import { createScannedPdf } from '../support/scannedPdf.js';
import { createUniqueEmail } from '../support/server/inbox.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../support/storedProjects.js';

const server = await startRealServer();
const webApp = await setUpWebApp({ startServer: () => server });

/** A policy violation becomes an uncaught error, which fails the test. */
const openCheckedPage = async (path, options) => {
  const page = await webApp.openPage({ path: '/privacy', ...options });
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', event => {
      throw new Error(
        `${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      );
    }),
  );
  await page.goto(path);
  return page;
};

/** Signs `page` and a new profile in to one account. Resolves to the new one, at the URL that `page` had. */
const openOnOtherDevice = async page => {
  const url = page.url();
  const email = createUniqueEmail();
  // Navigating `page` itself could abort a save that is still in progress.
  const accountTab = await page.context().newPage();
  await accountTab.goto('/account');
  await signInInApp(accountTab, server, email);
  const otherPage = await openCheckedPage('/account');
  await signInInApp(otherPage, server, email);
  await otherPage.goto(url);
  return otherPage;
};

test('a 3D snapshot appears on the other device', async () => {
  const project = createFinalizedTemplate('studio');
  const page = await openCheckedPage(getViewerPath(project), {
    projects: [project],
  });
  await takeSnapshot(page);
  const otherPage = await openOnOtherDevice(page);
  await pressButton(otherPage, /^Snapshots/);
  expect((await readSnapshot(otherPage, 1)).byteCount).toBeGreaterThan(10_000);
});

test('the image of a plan imported from a scanned PDF appears on the other device', async () => {
  const project = createFinalizedProject();
  const page = await openCheckedPage(`/projects/${project.id}/import`, {
    projects: [project],
  });
  await chooseAndCrop(page, await createScannedPdf('JPXDecode'));
  const { width, height } = (await readStoredJob(page)).image;
  await submitScale(
    page,
    [0.25, 0.75].map(fraction => [width * fraction, height / 2]),
    '4.65',
  );
  await confirmDraft(page);
  const otherPage = await openOnOtherDevice(page);
  const underlayWidth = await otherPage
    .locator('img[src^="blob:"]')
    .evaluate(image => image.decode().then(() => image.naturalWidth));
  expect(underlayWidth).toBeGreaterThan(500);
});

test('the app reloads and exports offline', async () => {
  const project = createFinalizedTemplate('studio', { name: 'Annex' });
  const page = await openCheckedPage(`/projects/${project.id}/export`, {
    projects: [project],
    hasServiceWorker: true,
  });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  expect((await downloadFile(page, /^Spreadsheet/)).name).toMatch(/\.xlsx$/);
  expect((await downloadPdf(page)).text).toContain('Annex');
});

test('the privacy link opens its page past the service worker', async () => {
  const page = await openCheckedPage('/account', { hasServiceWorker: true });
  await page.evaluate(() => navigator.serviceWorker.ready);
  const [privacyPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Privacy policy'),
  ]);
  await waitForText(privacyPage, 'Without an account');
  expect(await privacyPage.title()).toBe('Privacy policy · Lintel');
});
