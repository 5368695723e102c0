/** Every later release must still read this dump of the first database format. Do not regenerate it. */
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { expect } from 'expect';

import { createDeployment } from '../../support/server/serverProcess.js';
import { startDevice } from '../../support/syncDevice.js';

const DUMP_URL = new URL(
  '../../fixtures/server-database-v1.sql',
  import.meta.url,
);

test('a version 1 database is migrated, and its projects and image reach a new device', async t => {
  const { database, startServer, close } = await createDeployment();
  t.after(close);
  await database.queryRows(await readFile(DUMP_URL, 'utf8'));
  const device = await startDevice(t, await startServer());
  await device.signIn('owner@example.com');

  const [{ summary }] = device.getProjects().rows;
  expect(device.listCards()).toEqual([
    'Maison à Thiès (conflict copy): conflict',
    'Maison à Thiès: synced',
  ]);
  expect(summary.grandTotal).toBe(45553);
  expect(
    await device.services.mediaRepository.hasJpeg(summary.mediaIds[0]),
  ).toBe(true);
});
