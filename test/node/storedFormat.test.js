/** Every later release must still open these fixtures of format 1. Do not regenerate them. */
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { expect } from 'expect';

import { readProjectFile } from '../../src/domain/documents/projectFile.js';
import { summarizeEstimate } from '../../src/domain/estimate/index.js';
import { migrateStoredRows } from '../../src/services/storage/migrateRows.js';
import { TABLES } from '../../src/services/storage/tables.js';
import { createAppContext } from '../../src/stores/createAppContext.js';
import { createMemoryServices } from '../support/memoryServices.js';

const EXPECTED_TOTALS = { 'Villa à Thiès': 43090381, Annex: 30530.46 };

const readFixture = name =>
  readFile(new URL(`../fixtures/${name}`, import.meta.url));

const mapNamesToTotals = projects =>
  Object.fromEntries(
    projects.map(project => [
      project.name,
      summarizeEstimate(project).grandTotal,
    ]),
  );

const startStoredDevice = async testContext => {
  const services = createMemoryServices();
  const tables = JSON.parse(await readFixture('device-storage-v1.json'));
  for (const [table, valuesByKey] of Object.entries(tables)) {
    for (const [key, value] of Object.entries(valuesByKey)) {
      await services.database.transact(({ put }) => put(table, key, value));
    }
  }
  const appContext = createAppContext(services);
  testContext.after(appContext.stop);
  await appContext.start();
  return appContext;
};

const readStoredFile = async () =>
  readProjectFile({
    bytes: new Uint8Array(await readFixture('projects-v1.lintel')),
    hashBytes: createMemoryServices().hashBytes,
  });

test('the projects on a version 1 device open with their totals', async testContext => {
  const { stores } = await startStoredDevice(testContext);
  const projects = [];
  for (const { id } of stores.projects.getState().rows) {
    await stores.openProject.getState().openProject(id);
    projects.push(stores.openProject.getState().project);
  }
  expect(mapNamesToTotals(projects)).toEqual(EXPECTED_TOTALS);
});

const readStoredRows = ({ database }) =>
  database.transact(({ getAll }) => getAll(TABLES.rows));

test('the cards of a version 1 device keep their pictures', async testContext => {
  const { services } = await startStoredDevice(testContext);
  const listedRows = await services.projectRepository.listRows();
  expect(listedRows.map(row => JSON.parse(row.summary.thumbnailJson))).toEqual(
    (await readStoredRows(services)).map(row => row.summary.thumbnail),
  );
});

test('migrating version 1 rows changes only the form of their pictures', async testContext => {
  const { services } = await startStoredDevice(testContext);
  const originalRows = await readStoredRows(services);

  await migrateStoredRows(services.projectRepository);

  const restoredRows = (await readStoredRows(services)).map(
    ({ summary: { thumbnailJson, ...summary }, ...row }) => ({
      ...row,
      summary: { ...summary, thumbnail: JSON.parse(thumbnailJson) },
    }),
  );
  expect(restoredRows).toEqual(originalRows);
});

test('a version 1 device keeps its settings', async testContext => {
  const { stores } = await startStoredDevice(testContext);
  expect(stores.settings.getState().language).toBe('fr');
});

test('the projects in a version 1 file open with their totals', async () => {
  expect(mapNamesToTotals((await readStoredFile()).projects)).toEqual(
    EXPECTED_TOTALS,
  );
});

test('a version 1 file keeps its image', async () => {
  expect((await readStoredFile()).images.size).toBe(1);
});
