/**
 * Projects on the device. Each has a document and a row:
 * `{ id, summary, saveId, updatedAt, deleted, syncState, ownerId, baseRevision }`.
 * `saveId` changes whenever the stored document does.
 */
import { summarizeProject } from '../../domain/editing/summarizeProject.js';
import {
  CONFLICT_COPY_SUFFIX,
  copyProject,
} from '../../domain/project/copyProject.js';
import { createEmitter } from '../../utils/createEmitter.js';
import { createId } from '../../utils/createId.js';
import { Refusal } from '../../utils/refusal.js';
import { TABLES } from './tables.js';

const NEW_ROW = { deleted: false, baseRevision: 0 };

const markEdited = row => ({
  ...row,
  updatedAt: new Date().toISOString(),
  syncState: row.ownerId ? 'pending' : 'local',
});

export const createProjectRepository = ({
  database,
  tabChannel,
  createUuid,
}) => {
  const changeEmitter = createEmitter();
  // Only browsers have other tabs.
  tabChannel?.subscribe(changeEmitter.emit);

  /** Runs `callback` in one transaction, then reports the rows that it changed. */
  const transact = async callback => {
    const changes = [];
    const createOperations = ({ get, getAll, put, remove }) => ({
      listRows: () => getAll(TABLES.rows),
      getRow: id => get(TABLES.rows, id),
      getDocument: id => get(TABLES.documents, id),
      getValue: key => get(TABLES.values, key),
      setValue: (key, value) => put(TABLES.values, key, value),
      putDocument: document => put(TABLES.documents, document.id, document),
      putRow: row => {
        changes.push({ id: row.id, row });
        return put(TABLES.rows, row.id, row);
      },
      removeProject: async id => {
        changes.push({ id, row: null });
        await remove(TABLES.rows, id);
        await remove(TABLES.documents, id);
      },
    });

    const result = await database
      .transact(tables => callback(createOperations(tables)))
      .catch(error => {
        throw database.isQuotaError(error)
          ? new Refusal('common:refusals.storageFull', {}, { cause: error })
          : error;
      });
    if (changes.length > 0) {
      changeEmitter.emit(changes);
      tabChannel?.publish(changes);
    }
    return result;
  };

  const storeConflictCopy = async (
    { getDocument, putDocument, putRow },
    row,
  ) => {
    const copy = copyProject(await getDocument(row.id), {
      id: createUuid(),
      suffix: CONFLICT_COPY_SUFFIX,
    });
    await putDocument(copy);
    await putRow(
      markEdited({
        ...NEW_ROW,
        id: copy.id,
        ownerId: row.ownerId,
        saveId: createId(),
        summary: { ...row.summary, name: copy.name },
      }),
    );
  };

  return {
    transact,

    /** `listener` receives `[{ id, row }]`, with a null row for a removed project. */
    subscribe: changeEmitter.subscribe,

    listRows: () => transact(({ listRows }) => listRows()),

    /** Resolves to `{ row, document }`, or null for an unknown `id`. */
    loadProject: id =>
      transact(async ({ getRow, getDocument }) => {
        const row = await getRow(id);
        return row ? { row, document: await getDocument(id) } : null;
      }),

    /**
     * `baseSaveId` is the `saveId` that the edit started from. A version stored
     * since then, by sync or by another tab, is kept as a conflict copy.
     * `ownerId` applies to a new project only.
     */
    saveProject: async (document, { baseSaveId, ownerId = null } = {}) => {
      const summary = summarizeProject(document);
      return transact(async operations => {
        const storedRow = await operations.getRow(document.id);
        if (storedRow && storedRow.saveId !== baseSaveId) {
          await storeConflictCopy(operations, storedRow);
        }
        const row = markEdited({
          ...NEW_ROW,
          ownerId,
          ...storedRow,
          id: document.id,
          summary,
          saveId: createId(),
          deleted: false,
        });
        await Promise.all([
          operations.putDocument(document),
          operations.putRow(row),
        ]);
        return row;
      });
    },

    setDeleted: (id, deleted) =>
      transact(async ({ getRow, putRow }) =>
        putRow(markEdited({ ...(await getRow(id)), deleted })),
      ),
  };
};
