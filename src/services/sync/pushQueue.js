import { DELETE_UNDO_MS } from '../../constants/limits.js';

/** Returns the time until a tombstone's Undo ends. A clock that was set back ends it at once. */
export const getUndoDelayMs = ({ deleted, updatedAt }) => {
  const ageMs = Date.now() - Date.parse(updatedAt);
  return deleted && ageMs >= 0 ? Math.max(0, DELETE_UNDO_MS - ageMs) : 0;
};

export const isPendingFor = (row, userId) =>
  row?.ownerId === userId && row.syncState === 'pending';

/**
 * An index of the account's pending rows, so that an idle sync reads no row.
 * The rows themselves are the queue that survives a restart.
 */
export const createPushQueue = ({ projectRepository, userId, onChange }) => {
  const rowsById = new Map();
  const refusalsByVersionId = new Map();

  const indexRow = ({ id, row }) =>
    isPendingFor(row, userId) ? rowsById.set(id, row) : rowsById.delete(id);

  const unsubscribe = projectRepository.subscribe(changes => {
    changes.forEach(indexRow);
    onChange();
  });

  const listSendableRows = () =>
    [...rowsById.values()].filter(
      row => !refusalsByVersionId.has(row.versionId),
    );

  return {
    indexRow,
    close: unsubscribe,

    loadRows: async () => {
      const rows = await projectRepository.listRows();
      rowsById.clear();
      rows.forEach(row => indexRow({ id: row.id, row }));
    },

    countRows: () => rowsById.size,

    // Tombstones go first, because they free space for the others.
    listSendableIds: () =>
      listSendableRows()
        .sort((first, second) => second.deleted - first.deleted)
        .map(row => row.id),

    /** Returns the time until the next tombstone can be sent, or Infinity. */
    getTombstoneDelayMs: () =>
      Math.min(
        ...listSendableRows()
          .filter(row => row.deleted)
          .map(getUndoDelayMs),
      ),

    /** A refused version is not sent again until `clearRefusals`, to spare a metered connection. */
    addRefusal: (versionId, reason) =>
      refusalsByVersionId.set(versionId, reason),
    clearRefusals: () => refusalsByVersionId.clear(),

    listProblems: () =>
      [...rowsById.values()]
        .filter(row => !row.deleted && refusalsByVersionId.has(row.versionId))
        .map(row => ({
          id: row.id,
          name: row.summary.name,
          reason: refusalsByVersionId.get(row.versionId),
        })),
  };
};
