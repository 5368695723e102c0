/** The web build on the release server, with PostgreSQL and SMTP. */
import { test } from 'node:test';
import { expect } from 'expect';

import {
  enterCode,
  requestCodeInApp,
  signInInApp,
  startRealServer,
} from '../support/browser/account.js';
import {
  findText,
  pressButton,
  waitForText,
} from '../support/browser/actions.js';
import { setUpWebApp } from '../support/browser/setUpWebApp.js';
import { DESKTOP } from '../support/browser/webApp.js';
import { createUniqueEmail, getWrongCode } from '../support/server/inbox.js';
import { createFinalizedTemplate } from '../support/storedProjects.js';

const server = await startRealServer();
const webApp = await setUpWebApp({ startServer: () => server });

/** Signs in with a new browser profile, and ends on its projects list. */
const openSignedInPage = async (email, options) => {
  const page = await webApp.openPage({ path: '/account', ...options });
  await signInInApp(page, server, email);
  await pressButton(page, 'Back');
  return page;
};

const openFirstDevice = async () => {
  const email = createUniqueEmail();
  const projects = [createFinalizedTemplate('bedroom3', { name: 'Our house' })];
  return { email, phone: await openSignedInPage(email, { projects }) };
};

const readCard = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).innerText();

const renameProject = async (page, name) => {
  await pressButton(page, 'Options for Our house');
  await pressButton(page, 'Rename');
  await page.getByLabel('Project name').fill(name);
  await pressButton(page, 'Save');
  await readCard(page, name);
};

const pressSyncNow = async page => {
  await pressButton(page, 'Account');
  const [response] = await Promise.all([
    page.waitForResponse('**/sync'),
    pressButton(page, 'Sync now'),
  ]);
  await pressButton(page, 'Back');
  return response;
};

test('acceptance 10: a project synced on one device appears on another', async () => {
  const { email, phone } = await openFirstDevice();
  const laptop = await openSignedInPage(email, { device: DESKTOP });
  const card = await readCard(laptop, 'Our house');
  expect(card).toContain('synced');
  expect(card).toBe(await readCard(phone, 'Our house'));
});

test('acceptance 11: five wrong codes show the time left, and the signed-in device keeps syncing', async () => {
  const { email, phone } = await openFirstDevice();
  const page = await webApp.openPage({ path: '/account' });
  const wrongCode = getWrongCode(await requestCodeInApp(page, server, email));
  for (const answer of [
    '4 tries',
    '3 tries',
    '2 tries',
    '1 try',
    'Too many wrong codes',
  ]) {
    await enterCode(page, wrongCode);
    await waitForText(page, answer);
  }
  expect(await findText(page, 'Try again in').innerText()).toMatch(
    /^Try again in (15:00|14:\d\d)$/,
  );
  expect((await pressSyncNow(phone)).status()).toBe(200);
});

test('an offline edit is pending, and syncs on reconnect', async () => {
  const { email, phone } = await openFirstDevice();
  await phone.context().setOffline(true);
  await renameProject(phone, 'Lake house');
  await waitForText(phone, 'pending');
  await phone.context().setOffline(false);
  await waitForText(phone, 'synced');
  expect(await readCard(await openSignedInPage(email), 'Lake house')).toContain(
    'synced',
  );
});

test('edits on two devices keep the earlier one as a conflict copy', async () => {
  const { email, phone } = await openFirstDevice();
  const laptop = await openSignedInPage(email);
  await phone.context().setOffline(true);
  await renameProject(phone, 'Earlier');
  await renameProject(laptop, 'Later');
  await waitForText(laptop, 'synced');
  await phone.context().setOffline(false);
  expect(await readCard(phone, 'Later')).toContain('synced');
  expect(await readCard(phone, 'Earlier \\(conflict copy\\)')).toMatch(
    /^conflict$/m,
  );
});

test('a second tab shares the session, and follows a sign-out', async () => {
  const { phone } = await openFirstDevice();
  const secondTab = await phone.context().newPage();
  await secondTab.goto('/account');
  await pressButton(secondTab, 'Sign out');
  await pressButton(secondTab.getByRole('dialog'), 'Sign out');
  await pressButton(phone, 'Account');
  expect(await phone.getByLabel('Email', { exact: true }).inputValue()).toBe(
    '',
  );
});

test('deleting the account asks the other device to sign in, and leaves the project on both', async () => {
  const { email, phone } = await openFirstDevice();
  const laptop = await openSignedInPage(email);
  await pressButton(laptop, 'Account');
  await pressButton(laptop, 'Delete account and cloud data');
  await pressButton(laptop, 'Delete account');
  await waitForText(laptop, 'Account deleted');
  await laptop.goto('/');
  await phone.reload();
  await waitForText(phone, 'Sign in again');
  expect(await readCard(laptop, 'Our house')).toContain('local');
  expect(await readCard(phone, 'Our house')).toContain('local');
});
