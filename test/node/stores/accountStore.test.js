import { test } from 'node:test';
import { expect } from 'expect';

import { TABLES } from '../../../src/services/storage/tables.js';
import { createTabChannels } from '../../support/memoryAccountServices.js';
import { createJpegBytes, createPush } from '../../support/server/apiClient.js';
import { createUniqueEmail } from '../../support/server/inbox.js';
import { createFinalizedProject } from '../../support/storedProjects.js';
import {
  dropRequest,
  startDevice,
  startSyncedDevices,
} from '../../support/syncDevice.js';
import { waitUntil } from '../../support/waitUntil.js';

const readSession = async device =>
  JSON.parse(await device.services.secureStorage.getItem('session'));

const listServerNames = async (server, email) =>
  (await server.signIn(email)).listNames();

const switchAccount = async (device, email = createUniqueEmail()) => {
  await device.getAccount().signOut();
  await device.signIn(email);
  return email;
};

const openTwoTabs = (t, server, device) => {
  device.getAccount().stop();
  return Promise.all(
    createTabChannels(2).map(tabChannel =>
      startDevice(t, server, { ...device.platformServices, tabChannel }),
    ),
  );
};

test('a signed-out app starts no timer', async t => {
  const setTimeoutSpy = t.mock.method(globalThis, 'setTimeout');
  const device = await startDevice(t, { url: 'http://127.0.0.1:0' });
  await device.addProject('House');
  expect([device.listCards(), setTimeoutSpy.mock.callCount()]).toEqual([
    ['House: local'],
    0,
  ]);
});

test('the token is only in secure storage', async t => {
  const { phone } = await startSyncedDevices(t);
  const { token } = await readSession(phone);
  const values = await phone.services.database.transact(({ getAll }) =>
    getAll(TABLES.values),
  );
  expect(JSON.stringify([values, phone.getAccount()])).not.toContain(token);
});

test('nothing is sent while sync is off, also after a restart', async t => {
  const { server, email, phone, projectId } = await startSyncedDevices(t);
  await phone.getAccount().setSyncEnabled(false);
  await phone.editProject(projectId, { name: 'Edited' });
  await (await phone.restart()).sync();
  expect(await listServerNames(server, email)).toEqual(['House']);
});

const expireSession = async t => {
  const devices = await startSyncedDevices(t);
  const { server, phone, projectId } = devices;
  await server.createSession(await readSession(phone)).signOut();
  await phone.editProject(projectId, { name: 'Edited' });
  await phone.sync();
  return devices;
};

test('a 401 asks for a new sign-in, also after a restart', async t => {
  const { phone } = await expireSession(t);
  const statuses = [
    phone.getAccount().status,
    (await phone.restart()).getAccount().status,
  ];
  expect(statuses).toEqual(['expired', 'expired']);
});

test('signing in after a 401 sends the pending edit', async t => {
  const { server, email, phone } = await expireSession(t);
  await phone.signIn(email);
  expect(await listServerNames(server, email)).toEqual(['Edited']);
});

test('signing out revokes the token', async t => {
  const { server, phone } = await startSyncedDevices(t);
  const session = server.createSession(await readSession(phone));
  await phone.getAccount().signOut();
  await waitUntil(async () => (await session.sendSync({})).status === 401);
  expect(await readSession(phone)).toBeNull();
});

test('signing out works offline and keeps the projects', async t => {
  const { phone } = await startSyncedDevices(t);
  phone.interceptRequests('signOut', dropRequest);
  await phone.getAccount().signOut();
  expect([phone.getAccount().status, phone.listCards().length]).toEqual([
    'signedOut',
    1,
  ]);
});

test("a second account gets none of the first one's projects", async t => {
  const { server, phone, projectId } = await startSyncedDevices(t);
  await phone.getAccount().setSyncEnabled(false);
  await phone.addProject('Never synced');
  await phone.getAccount().signOut();
  await phone.editProject(projectId, { name: 'Edited' });
  await phone.addProject('Made while signed out');
  const otherEmail = await switchAccount(phone);
  await phone.getProjects().duplicateProject(projectId, '(copy)');
  await phone.sync();
  expect(await listServerNames(server, otherEmail)).toEqual([
    'Made while signed out',
  ]);
});

test("a second account does not upload the first one's queued image", async t => {
  const { server, phone, projectId } = await startSyncedDevices(t);
  const mediaId = await phone.addSnapshot(projectId, createJpegBytes());
  const restore = phone.interceptRequests('uploadMedia', dropRequest);
  await phone.sync();
  restore();
  const otherSession = await server.signIn(await switchAccount(phone));
  expect((await otherSession.downloadMedia(mediaId)).status).toBe(404);
});

test('an edit waits for its own account to sign in again', async t => {
  const { server, email, phone, projectId } = await startSyncedDevices(t);
  await switchAccount(phone);
  await phone.editProject(projectId, { name: 'Edited' });
  await switchAccount(phone, email);
  expect(await listServerNames(server, email)).toEqual(['Edited']);
});

test('a project that the user adds to a second account stays in the first too', async t => {
  const { server, email, phone, projectId } = await startSyncedDevices(t);
  const otherEmail = await switchAccount(phone);
  await phone.getAccount().adoptProjects([projectId]);
  await switchAccount(phone, email);
  expect(await listServerNames(server, otherEmail)).toEqual(['House']);
  expect(phone.getProjects().rows.map(row => row.id)).toContain(projectId);
});

test("a second account's project with the same id does not overwrite the first one's", async t => {
  const { server, phone, projectId } = await startSyncedDevices(t);
  const otherSession = await server.signIn();
  await otherSession.push(
    createPush({
      document: createFinalizedProject({ id: projectId, name: 'Theirs' }),
    }),
  );
  await switchAccount(phone, otherSession.email);
  expect([phone.listCards(), await otherSession.listNames()]).toEqual([
    ['House: pending', 'Theirs: synced'],
    ['Theirs'],
  ]);
});

test('a response that arrives after signing out is discarded', async t => {
  const { phone, laptop } = await startSyncedDevices(t);
  await laptop.addProject('Private');
  await laptop.sync();
  phone.interceptRequests('sync', send =>
    send().finally(phone.getAccount().signOut),
  );
  await phone.sync();
  expect(phone.listCards()).toEqual(['House: synced']);
});

test('a tab follows a change of account in another tab', async t => {
  const { server, laptop, projectId } = await startSyncedDevices(t);
  const [firstTab, secondTab] = await openTwoTabs(t, server, laptop);
  const otherEmail = await switchAccount(firstTab);
  await secondTab.editProject(projectId, { name: 'Edited' });
  await secondTab.sync();
  expect([
    secondTab.getAccount().account.email,
    await listServerNames(server, otherEmail),
  ]).toEqual([otherEmail, []]);
});

test('two tabs that sync at once make no conflict copy', async t => {
  const { server, email, laptop, projectId } = await startSyncedDevices(t);
  const tabs = await openTwoTabs(t, server, laptop);
  for (const [index, tab] of [...tabs, ...tabs].entries()) {
    await tab.editProject(projectId, { name: `Edit ${index}` });
    await Promise.all(tabs.map(({ sync }) => sync()));
  }
  expect(await listServerNames(server, email)).toEqual(['Edit 3']);
});

test('deleting the account first downloads the projects and images that are missing', async t => {
  const { server, email, phone, laptop } = await startSyncedDevices(t);
  await phone.getAccount().setSyncEnabled(false);
  const mediaId = await laptop.addSnapshot(
    await laptop.addProject('Shed'),
    createJpegBytes(),
  );
  await laptop.sync();
  await phone.getAccount().deleteAccount();
  expect(phone.listCards()).toEqual(['House: local', 'Shed: local']);
  expect(await phone.services.mediaRepository.hasJpeg(mediaId)).toBe(true);
  expect(await listServerNames(server, email)).toEqual([]);
});

test('deleting the account keeps both sides of a conflict', async t => {
  const { phone, laptop, projectId } = await startSyncedDevices(t);
  await phone.getAccount().setSyncEnabled(false);
  await phone.editProject(projectId, { name: 'Local' });
  await laptop.editProject(projectId, { name: 'Remote' });
  await laptop.sync();
  await phone.getAccount().deleteAccount();
  expect(phone.listCards()).toEqual([
    'Local: local',
    'Remote (conflict copy): local',
  ]);
});

test('deleting the account makes no copy of a project that only this device edited', async t => {
  const { phone, projectId } = await startSyncedDevices(t);
  await phone.editProject(projectId, { name: 'Local' });
  await phone.getAccount().deleteAccount();
  expect(phone.listCards()).toEqual(['Local: local']);
});

test('the account is not deleted when the download fails', async t => {
  const { server, email, phone } = await startSyncedDevices(t);
  phone.interceptRequests('sync', dropRequest);
  await expect(phone.getAccount().deleteAccount()).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(await listServerNames(server, email)).toEqual(['House']);
});

test('a project that cannot be downloaded makes the deletion ask again', async t => {
  const { server, email, phone } = await startSyncedDevices(t);
  await (await server.signIn(email)).push(createPush({ name: 'Invalid' }));
  await expect(phone.getAccount().deleteAccount()).rejects.toThrow(
    'account:delete.unreadable',
  );
  expect(await phone.getAccount().deleteAccount()).toBe(true);
});

test('the account is not deleted when the user cancels during the download', async t => {
  const { server, email, phone } = await startSyncedDevices(t);
  const controller = new AbortController();
  const deletion = phone.getAccount().deleteAccount(controller.signal);
  controller.abort();
  await deletion;
  expect(await listServerNames(server, email)).toEqual(['House']);
});

test("a deleted account's projects are not uploaded to the next account", async t => {
  const { server, phone, projectId } = await startSyncedDevices(t);
  await phone.getAccount().deleteAccount();
  await phone.editProject(projectId, { name: 'Edited' });
  expect(await listServerNames(server, await switchAccount(phone))).toEqual([]);
});

test('another device of a deleted account keeps its projects as local ones', async t => {
  const { email, phone, laptop } = await startSyncedDevices(t);
  await phone.getAccount().deleteAccount();
  await laptop.sync();
  await laptop.signIn(email);
  expect(laptop.listCards()).toEqual(['House: local']);
});
