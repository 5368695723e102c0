import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { expect } from 'expect';

import { createSqliteDatabase } from '../../../../src/services/phone/sqliteDatabase.js';
import { createProjectRepository } from '../../../../src/services/storage/projectRepository.js';
import { TABLES } from '../../../../src/services/storage/tables.js';
import { createValueRepository } from '../../../../src/services/storage/valueRepository.js';
import { createIndexedDatabase } from '../../../../src/services/web/indexedDatabase.js';
import { createMemoryDatabase } from '../../../support/memoryDatabase.js';
import { openSqliteConnection } from '../../../support/sqliteConnection.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../../../support/storedProjects.js';

const DATABASE_FACTORIES = {
  SQLite: () => createSqliteDatabase(openSqliteConnection),
  IndexedDB: () => createIndexedDatabase(randomUUID()),
  memory: createMemoryDatabase,
};

const createRepository = database =>
  createProjectRepository({ database, createUuid: randomUUID });

for (const [adapterName, createDatabase] of Object.entries(
  DATABASE_FACTORIES,
)) {
  describe(`storage on ${adapterName}`, () => {
    test('returns a saved project unchanged', async () => {
      const repository = createRepository(createDatabase());
      const project = createFinalizedTemplate('villa', {
        name: "Кухня'); DROP TABLE 🏠",
      });
      await repository.saveProject(project);
      expect((await repository.loadProject(project.id)).document).toEqual(
        JSON.parse(JSON.stringify(project)),
      );
    });

    test('a read sees a write that was started before it', async () => {
      const repository = createRepository(createDatabase());
      const project = createFinalizedProject();
      const [, rows] = await Promise.all([
        repository.saveProject(project),
        repository.listRows(),
      ]);
      expect(rows).toMatchObject([{ id: project.id }]);
    });

    test('returns null for an unknown project', async () => {
      expect(
        await createRepository(createDatabase()).loadProject('unknown'),
      ).toBeNull();
    });

    test('lists one summary per project', async () => {
      const repository = createRepository(createDatabase());
      const project = createFinalizedProject();
      const { saveId } = await repository.saveProject(project);
      await repository.saveProject(
        { ...project, name: 'Renamed' },
        { baseSaveId: saveId },
      );
      expect(await repository.listRows()).toMatchObject([
        { id: project.id, syncState: 'local', summary: { name: 'Renamed' } },
      ]);
    });

    test('keeps the document of a soft-deleted project', async () => {
      const repository = createRepository(createDatabase());
      const project = createFinalizedProject();
      await repository.saveProject(project);
      await repository.setDeleted(project.id, true);
      expect(await repository.loadProject(project.id)).toMatchObject({
        row: { deleted: true },
        document: project,
      });
    });

    test('keeps a version that a stale save overwrites', async () => {
      const repository = createRepository(createDatabase());
      const project = createFinalizedProject();
      const { saveId } = await repository.saveProject(project);
      await repository.saveProject(
        { ...project, name: 'First tab' },
        { baseSaveId: saveId },
      );
      await repository.saveProject(
        { ...project, name: 'Second tab' },
        { baseSaveId: saveId },
      );
      const names = (await repository.listRows()).map(row => row.summary.name);
      expect(names.sort()).toEqual(['First tab (conflict copy)', 'Second tab']);
    });

    test('rolls back a transaction that throws', async () => {
      const database = createDatabase();
      const transaction = database.transact(async ({ put }) => {
        await put(TABLES.values, 'key', 1);
        throw new Error('interrupted');
      });
      await expect(transaction).rejects.toThrow('interrupted');
      expect(
        await createValueRepository({ database }).getValue('key'),
      ).toBeUndefined();
    });

    test('isolates concurrent transactions', async () => {
      const database = createDatabase();
      const incrementCount = () =>
        database.transact(async ({ get, put }) =>
          put(
            TABLES.values,
            'count',
            ((await get(TABLES.values, 'count')) ?? 0) + 1,
          ),
        );
      await Promise.all(Array.from({ length: 20 }, incrementCount));
      expect(await createValueRepository({ database }).getValue('count')).toBe(
        20,
      );
    });

    test('removes a value', async () => {
      const values = createValueRepository({ database: createDatabase() });
      await values.setValue('key', 1);
      await values.removeValue('key');
      expect(await values.getValue('key')).toBeUndefined();
    });
  });
}

test('a full SQLite database refuses the save and keeps earlier projects', async () => {
  const connection = await openSqliteConnection();
  const repository = createRepository(
    createSqliteDatabase(async () => connection),
  );
  const earlierProject = createFinalizedProject();
  await repository.saveProject(earlierProject);
  await connection.execAsync('PRAGMA max_page_count = 1');

  await expect(
    repository.saveProject(createFinalizedTemplate('villa')),
  ).rejects.toMatchObject({ messageKey: 'common:refusals.storageFull' });
  expect((await repository.loadProject(earlierProject.id)).document).toEqual(
    earlierProject,
  );
});
