/**
 * Projects on the device. Each has a document and a row:
 * `{ id, summary, saveId, updatedAt, deleted, syncState, isConflictCopy }` with the
 * fields of ../sync/projectRows.js. `saveId` changes whenever the stored document does.
 */
import { summarizeProject } from '../../domain/editing/summarizeProject.js';
import {
  CONFLICT_COPY_SUFFIX,
  copyProject,
} from '../../domain/project/copyProject.js';
import { createEmitter } from '../../utils/createEmitter.js';
import { createId } from '../../utils/createId.js';
import { ACCOUNT_KEY, markUnsynced, NEW_ROW } from '../sync/projectRows.js';
import { migrateRow } from './migrateRows.js';
import { TABLES } from './tables.js';
import { toStorageError } from './toStorageError.js';

const markEdited = (row, updatedAt = new Date().toISOString()) =>
  markUnsynced({ ...row, updatedAt, isConflictCopy: false });

/** Stores `document` as a new project `id`, with the owner, summary and date of `row`. */
export const storeConflictCopy = async (
  { putDocument, putRow },
  { id, row: { ownerId, summary, updatedAt }, document },
) => {
  const copy = copyProject(document, { id, suffix: CONFLICT_COPY_SUFFIX });
  await putDocument(copy);
  await putRow(
    markUnsynced({
      ...NEW_ROW,
      id,
      ownerId,
      updatedAt,
      isConflictCopy: true,
      saveId: createId(),
      summary: { ...summary, name: copy.name },
    }),
  );
};

export const isSameDocument = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

export const createProjectRepository = ({
  database,
  tabChannel,
  createUuid,
}) => {
  const changeEmitter = createEmitter();
  const editEmitter = createEmitter();
  // Only browsers have other tabs.
  tabChannel?.subscribe(
    ({ projectChanges }) =>
      projectChanges && changeEmitter.emit(projectChanges),
  );

  const throwStorageError = error => {
    throw toStorageError(database, error);
  };

  const read = callback => database.read(callback).catch(throwStorageError);

  /** Runs `callback` in one transaction, then reports the rows that it changed. */
  const transact = async callback => {
    const changes = [];
    const createOperations = ({ get, getAll, put, remove }) => ({
      listRows: () => getAll(TABLES.rows),
      getRow: id => get(TABLES.rows, id),
      getDocument: id => get(TABLES.documents, id),
      getValue: key => get(TABLES.values, key),
      setValue: (key, value) => put(TABLES.values, key, value),
      removeValue: key => remove(TABLES.values, key),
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
      .catch(throwStorageError);
    if (changes.length > 0) {
      changeEmitter.emit(changes);
      tabChannel?.publish({ projectChanges: changes });
    }
    return result;
  };

  const transactEdit = async callback => {
    const result = await transact(callback);
    editEmitter.emit();
    return result;
  };

  const keepReplacedVersion = async (operations, row, newDocument) => {
    const document = await operations.getDocument(row.id);
    if (!isSameDocument(document, newDocument)) {
      await storeConflictCopy(operations, { id: createUuid(), row, document });
    }
  };

  return {
    transact,

    /** `listener` receives `[{ id, row }]`, with a null row for a removed project. */
    subscribe: changeEmitter.subscribe,

    /** `listener` is called after each save, deletion or restoration made in this tab. */
    subscribeToEdits: editEmitter.subscribe,

    listRows: () =>
      read(async ({ getAll }) => (await getAll(TABLES.rows)).map(migrateRow)),

    /** Resolves to `{ row, document }`, or null for an unknown `id`. */
    loadProject: id =>
      read(async ({ get }) => {
        const [row, document] = await Promise.all([
          get(TABLES.rows, id),
          get(TABLES.documents, id),
        ]);
        return row ? { row, document } : null;
      }),

    /**
     * `baseSaveId` is the `saveId` that the edit started from. A version stored
     * since then, by sync or by another tab, is kept as a conflict copy.
     * `ownerId` applies to a new project only, and defaults to the device's account.
     * `keepsDate` leaves `updatedAt` unchanged, so that the save wins no conflict.
     */
    saveProject: async (
      document,
      { baseSaveId, ownerId = null, keepsDate = false } = {},
    ) => {
      const summary = summarizeProject(document);
      return transactEdit(async operations => {
        const [account, storedRow] = await Promise.all([
          operations.getValue(ACCOUNT_KEY),
          operations.getRow(document.id),
        ]);
        if (storedRow && storedRow.saveId !== baseSaveId) {
          await keepReplacedVersion(operations, storedRow, document);
        }
        const row = markEdited(
          {
            ...NEW_ROW,
            ownerId: ownerId ?? account?.userId ?? null,
            ...storedRow,
            id: document.id,
            summary,
            saveId: createId(),
            deleted: false,
          },
          keepsDate ? storedRow?.updatedAt : undefined,
        );
        await Promise.all([
          operations.putDocument(document),
          operations.putRow(row),
        ]);
        return row;
      });
    },

    setDeleted: (id, deleted) =>
      transactEdit(async ({ getRow, putRow }) =>
        putRow(markEdited({ ...(await getRow(id)), deleted })),
      ),
  };
};
