import { test } from 'node:test';
import { expect } from 'expect';

import { createJpegBytes } from '../../../support/server/apiClient.js';
import {
  dropRequest,
  startSyncedDevices,
} from '../../../support/syncDevice.js';

const startWithSnapshot = async (
  t,
  { bytes = createJpegBytes(), policy } = {},
) => {
  const devices = await startSyncedDevices(t, { policy });
  const mediaId = await devices.phone.addSnapshot(devices.projectId, bytes);
  return {
    ...devices,
    bytes,
    readOnLaptop: () =>
      devices.laptop.services.mediaRepository.readJpeg(mediaId),
  };
};

test('an image appears on the other device', async t => {
  const { syncBoth, bytes, readOnLaptop } = await startWithSnapshot(t);
  await syncBoth();
  expect(await readOnLaptop()).toEqual(bytes);
});

test('an image that is a view of a larger buffer is sent alone', async t => {
  const { syncBoth, bytes, readOnLaptop } = await startWithSnapshot(t, {
    bytes: createJpegBytes(200).subarray(0, 100),
  });
  await syncBoth();
  expect(await readOnLaptop()).toEqual(bytes);
});

test('a failed upload does not hold back its project', async t => {
  const { phone, laptop, syncBoth } = await startWithSnapshot(t);
  phone.interceptRequests('uploadMedia', dropRequest);
  await syncBoth();
  expect(laptop.getAccount().sync).toMatchObject({
    error: null,
    pendingDownloadCount: 1,
  });
});

test('a failed upload is retried after a restart', async t => {
  const { phone, laptop, syncBoth, bytes, readOnLaptop } =
    await startWithSnapshot(t);
  const restore = phone.interceptRequests('uploadMedia', dropRequest);
  await syncBoth();
  restore();
  await (await phone.restart()).sync();
  await laptop.sync();
  expect(await readOnLaptop()).toEqual(bytes);
});

test('a corrupted download is retried', async t => {
  const { laptop, syncBoth, bytes, readOnLaptop } = await startWithSnapshot(t);
  const restore = laptop.interceptRequests('downloadMedia', async send =>
    (await send()).slice(1),
  );
  await syncBoth();
  restore();
  await laptop.sync();
  expect(await readOnLaptop()).toEqual(bytes);
});

test('a later edit does not transfer the image again', async t => {
  const { phone, laptop, projectId, syncBoth } = await startWithSnapshot(t);
  await syncBoth();
  const transfer = t.mock.fn(send => send());
  phone.interceptRequests('uploadMedia', transfer);
  laptop.interceptRequests('downloadMedia', transfer);
  await phone.editProject(projectId, { name: 'Edited' });
  await syncBoth();
  expect(transfer.mock.callCount()).toBe(0);
});

test('an image is uploaded again to a server restored from a backup', async t => {
  const { server, phone, syncBoth, bytes, readOnLaptop } =
    await startWithSnapshot(t);
  const restoreBackup = server.context.store.createBackup();
  await phone.sync();
  restoreBackup();
  await syncBoth();
  expect(await readOnLaptop()).toEqual(bytes);
});

test('an image beyond the quota is reported and stays queued', async t => {
  const { phone } = await startWithSnapshot(t, {
    bytes: createJpegBytes(500_000),
    policy: { maxAccountBytes: 500_000 },
  });
  await phone.sync();
  expect(phone.getAccount().sync).toMatchObject({
    error: null,
    pendingUploadCount: 1,
    problems: [{ reason: 'imageAccountFull' }],
  });
});
