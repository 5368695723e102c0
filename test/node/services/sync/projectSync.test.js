import { test } from 'node:test';
import { expect } from 'expect';

import { MAX_DOCUMENT_BYTES } from '../../../../src/constants/limits.js';
import { TEMPLATES } from '../../../../src/domain/templates/index.js';
import { ApiError } from '../../../../src/services/api/apiError.js';
import {
  collectGarbage,
  RETENTION_MS,
} from '../../../../src/services/storage/collectGarbage.js';
import { createChildPush } from '../../../support/server/apiClient.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';
import {
  dropRequest,
  dropResponse,
  startSyncedDevices,
} from '../../../support/syncDevice.js';
import { waitUntil } from '../../../support/waitUntil.js';

const createPadding = length => ({
  exportSettings: { padding: 'x'.repeat(length) },
});

const syncWithFault = async (device, handler) => {
  const restore = device.interceptRequests('sync', handler);
  await device.sync();
  restore();
};

const listProblems = device =>
  device
    .getAccount()
    .sync.problems.map(({ name, reason }) => `${name}: ${reason}`);

/** Replaces the account's one project as another client would. Resolves to that client's session. */
const pushForeignVersion = async ({ server, email }, changes) => {
  const session = await server.signIn(email);
  const [current] = (await session.sync()).changes;
  await session.push(
    createChildPush(
      { ...current, document: { ...current.document, ...changes } },
      'Foreign',
      -1e5,
    ),
  );
  return session;
};

test('every template arrives unchanged on the other device', async t => {
  const { phone, laptop, syncBoth } = await startSyncedDevices(t, {
    policy: { maxPageCount: 4 },
  });
  const documents = TEMPLATES.map(({ id }) =>
    createFinalizedTemplate(id, { name: `${id} \0 \ud83d 🏠` }),
  );
  for (const document of documents) {
    await phone.services.projectRepository.saveProject(document);
  }
  await syncBoth();
  for (const document of documents) {
    const received = await laptop.services.projectRepository.loadProject(
      document.id,
    );
    expect(JSON.stringify(received?.document)).toBe(JSON.stringify(document));
  }
});

test('a failed sync leaves the project pending', async t => {
  const { phone, projectId } = await startSyncedDevices(t);
  await phone.editProject(projectId, { name: 'Edited' });
  await syncWithFault(phone, dropRequest);
  expect(phone.listCards()).toEqual(['Edited: pending']);
});

test('a pending edit is sent after a restart', async t => {
  const { phone, laptop, projectId } = await startSyncedDevices(t);
  await phone.editProject(projectId, { name: 'Edited' });
  const restartedPhone = await phone.restart();
  await waitUntil(() => restartedPhone.listCards()[0].endsWith('synced'));
  await laptop.sync();
  expect(laptop.listCards()).toEqual(['Edited: synced']);
});

test('an edit after a lost response makes no conflict copy', async t => {
  const { phone, laptop, projectId, syncBoth } = await startSyncedDevices(t);
  await phone.editProject(projectId, { name: 'First' });
  await syncWithFault(phone, dropResponse);
  await phone.editProject(projectId, { name: 'Second' });
  await syncBoth();
  expect(laptop.listCards()).toEqual(['Second: synced']);
});

test('hundreds of failed pushes make no conflict copy', async t => {
  const { phone, projectId } = await startSyncedDevices(t);
  for (let number = 1; number <= 250; number += 1) {
    await phone.editProject(projectId, { name: `Edit ${number}` });
    await syncWithFault(phone, dropRequest);
  }
  await phone.sync();
  expect(phone.listCards()).toEqual(['Edit 250: synced']);
});

test('an edit made during a sync stays pending', async t => {
  const { phone, projectId } = await startSyncedDevices(t);
  await phone.editProject(projectId, { name: 'First' });
  await syncWithFault(phone, send =>
    send().finally(() => phone.editProject(projectId, { name: 'Second' })),
  );
  expect(phone.listCards()).toEqual(['Second: pending']);
});

const createConflict = async t => {
  const devices = await startSyncedDevices(t);
  await devices.phone.editProject(devices.projectId, { contingencyPct: 1 });
  await devices.laptop.editProject(devices.projectId, { contingencyPct: 2 });
  await devices.syncBoth();
  return devices;
};

test('a conflict copy is marked on both devices', async t => {
  const { phone, laptop } = await createConflict(t);
  const expectedCards = ['House (conflict copy): conflict', 'House: synced'];
  expect([phone.listCards(), laptop.listCards()]).toEqual([
    expectedCards,
    expectedCards,
  ]);
});

test('renaming a conflict copy clears its mark everywhere', async t => {
  const { phone, laptop, syncBoth } = await createConflict(t);
  const copy = phone.getProjects().rows.find(row => row.isConflictCopy);
  await phone.editProject(copy.id, { name: 'Variant' });
  await syncBoth();
  expect(laptop.listCards()).toEqual(['House: synced', 'Variant: synced']);
});

const editInOpenEditor = async (device, projectId) => {
  await device.getEditor().openProject(projectId);
  device.getEditor().applyEdit(project => ({ ...project, name: 'Local' }));
  await device.getEditor().flushSaves();
};

test("a push keeps the open editor's undo history", async t => {
  const { phone, projectId, syncBoth } = await startSyncedDevices(t);
  await editInOpenEditor(phone, projectId);
  await syncBoth();
  expect(phone.getEditor().undoStack).toHaveLength(1);
});

test('an idle editor shows a remote change', async t => {
  const { phone, laptop, projectId, syncBoth } = await startSyncedDevices(t);
  await laptop.getEditor().openProject(projectId);
  await phone.editProject(projectId, { name: 'Remote' });
  await syncBoth();
  expect(laptop.getEditor().project.name).toBe('Remote');
});

test('a remote change does not replace an edit made while it was downloading', async t => {
  const { phone, laptop, projectId } = await startSyncedDevices(t);
  await laptop.editProject(projectId, { name: 'Remote' });
  await laptop.sync();
  await syncWithFault(phone, send =>
    send().finally(() => editInOpenEditor(phone, projectId)),
  );
  expect([phone.getEditor().project.name, phone.listCards()]).toEqual([
    'Local',
    ['Local: pending'],
  ]);
});

test('a remote change and an edit that is not yet saved are both kept', async t => {
  const { phone, laptop, projectId, syncBoth } = await startSyncedDevices(t);
  phone.services.database.isFull = true;
  await editInOpenEditor(phone, projectId);
  phone.services.database.isFull = false;
  await laptop.editProject(projectId, { name: 'Remote' });
  await syncBoth();
  await phone.getEditor().flushSaves();
  await syncBoth();
  expect(laptop.listCards()).toEqual([
    'Local: synced',
    'Remote (conflict copy): conflict',
  ]);
});

test('a change that could not be stored arrives at the next sync', async t => {
  const { phone, laptop, projectId, syncBoth } = await startSyncedDevices(t);
  await phone.editProject(projectId, { name: 'Edited' });
  laptop.services.database.isFull = true;
  await syncBoth();
  laptop.services.database.isFull = false;
  await laptop.sync();
  expect(laptop.listCards()).toEqual(['Edited: synced']);
});

test('a deletion is not sent while it can be undone', async t => {
  const { phone, laptop, projectId, syncBoth } = await startSyncedDevices(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await phone.getProjects().deleteProject(projectId);
  await syncBoth();
  expect(laptop.listCards()).toEqual(['House: synced']);
});

test('a deletion reaches the other device after its Undo', async t => {
  const { phone, laptop, projectId, syncBoth } = await startSyncedDevices(t);
  await phone.deleteProjectPastUndo(projectId);
  await syncBoth();
  expect(laptop.listCards()).toEqual([]);
});

test('a later edit restores a project whose tombstone was purged', async t => {
  const { phone, laptop, projectId, syncBoth } = await startSyncedDevices(t);
  await phone.deleteProjectPastUndo(projectId);
  await phone.sync();
  await collectGarbage(phone.services, Date.now() + RETENTION_MS);
  expect(await phone.services.projectRepository.listRows()).toEqual([]);
  await laptop.editProject(projectId, { name: 'Edited' });
  await syncBoth();
  expect(phone.listCards()).toEqual(['Edited: synced']);
});

test('a server restored from a backup gets the newer work back', async t => {
  const { server, phone, laptop, projectId, syncBoth } =
    await startSyncedDevices(t);
  const restoreBackup = server.context.store.createBackup();
  await phone.editProject(projectId, { name: 'Edited' });
  await phone.sync();
  restoreBackup();
  // These reuse the revision that the phone's cursor has already passed.
  await laptop.addProject('Garage');
  await laptop.addProject('Shed');
  await laptop.sync();
  await syncBoth();
  const expectedCards = ['Edited: synced', 'Garage: synced', 'Shed: synced'];
  expect([phone.listCards(), laptop.listCards()]).toEqual([
    expectedCards,
    expectedCards,
  ]);
});

test('a document of a newer format is stored untouched and does not open', async t => {
  const { phone, projectId, ...account } = await startSyncedDevices(t);
  const session = await pushForeignVersion(account, {
    formatVersion: 2,
    levels: 'another shape',
  });
  await phone.sync();
  await phone.getEditor().openProject(projectId);
  const { document } =
    await phone.services.projectRepository.loadProject(projectId);
  expect(phone.getEditor().status).toBe('newerFormat');
  expect(document).toEqual((await session.sync()).changes[0].document);
});

test('an invalid document is reported and does not replace the valid one', async t => {
  const { phone, ...account } = await startSyncedDevices(t);
  await pushForeignVersion(account, { levels: [] });
  await phone.sync();
  expect([phone.listCards(), listProblems(phone)]).toEqual([
    ['House: synced'],
    ['Foreign: invalid'],
  ]);
});

test('an oversized project does not block the others', async t => {
  const { phone, projectId } = await startSyncedDevices(t);
  await phone.editProject(projectId, createPadding(3 * MAX_DOCUMENT_BYTES));
  await phone.addProject('Shed');
  await phone.sync();
  expect([phone.listCards(), listProblems(phone)]).toEqual([
    ['House: pending', 'Shed: synced'],
    ['House: tooLarge'],
  ]);
});

test('a project that a proxy refuses does not block the others', async t => {
  const { phone, projectId } = await startSyncedDevices(t);
  await phone.editProject(projectId, { contingencyPct: 1 });
  await phone.addProject('Shed');
  await syncWithFault(phone, (send, { pushes }) =>
    pushes.some(({ id }) => id === projectId)
      ? Promise.reject(new ApiError({ status: 413 }))
      : send(),
  );
  expect([phone.listCards(), listProblems(phone)]).toEqual([
    ['House: pending', 'Shed: synced'],
    ['House: refused'],
  ]);
});

test('a project refused by a full account syncs after another is deleted', async t => {
  const { phone, projectId } = await startSyncedDevices(t, {
    policy: { maxAccountBytes: 1_000_000 },
  });
  await phone.editProject(projectId, createPadding(600_000));
  await phone.editProject(
    await phone.addProject('Shed'),
    createPadding(600_000),
  );
  await phone.sync();
  expect(listProblems(phone)).toEqual(['Shed: accountFull']);
  await phone.deleteProjectPastUndo(projectId);
  // A scheduled sync, which unlike "Sync now" does not retry refusals by itself.
  phone.services.network.setState({ isOnline: true });
  await waitUntil(() => phone.getAccount().sync.pendingProjectCount === 0);
  expect(phone.listCards()).toEqual(['Shed: synced']);
});
