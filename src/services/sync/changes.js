/** The receiving half of a sync. A change is the server's current version of one project. */
import { createId } from '../../utils/createId.js';
import {
  isSameDocument,
  storeConflictCopy,
} from '../storage/projectRepository.js';
import { moveProject } from './ownership.js';
import {
  listKnownVersionIds,
  markSynced,
  markUnsynced,
  NEW_ROW,
  setBaseVersion,
} from './projectRows.js';

const storeChange = async (operations, row, { change, summary, userId }) => {
  const { id, versionId, updatedAt, isConflictCopy, document } = change;
  // An unchanged saveId keeps an open editor's undo history.
  const isDocumentChanged =
    document && !isSameDocument(document, await operations.getDocument(id));
  if (isDocumentChanged) {
    await operations.putDocument(document);
  }
  const newRow = {
    ...NEW_ROW,
    id,
    versionId,
    updatedAt,
    isConflictCopy,
    ownerId: userId,
    deleted: !document,
    summary: summary ?? row.summary,
    saveId: isDocumentChanged ? createId() : row.saveId,
  };
  await operations.putRow(markSynced(setBaseVersion(newRow, change)));
};

/** Resolves a conflict on the device: the pending row stays, and the server's version becomes the copy. */
const storeChangeAsCopy = async (
  operations,
  row,
  { change, summary, createUuid },
) => {
  await storeConflictCopy(operations, {
    id: createUuid(),
    row: { ownerId: row.ownerId, summary, updatedAt: change.updatedAt },
    document: change.document,
  });
  await operations.putRow(
    markUnsynced(setBaseVersion({ ...row, sentVersionIds: [] }, change)),
  );
};

/**
 * Applies a valid change inside a transaction. A pending edit is never
 * overwritten: the server resolves the conflict when that edit is pushed.
 * With `isDownloadOnly` no push will follow, so both versions are kept here.
 */
export const applyChange = async (operations, options) => {
  const { change, userId, createUuid, isDownloadOnly } = options;
  let row = await operations.getRow(change.id);
  if (row?.ownerId !== userId && !change.document) {
    return;
  }
  // Two accounts hold one id when a device was cloned before either signed in.
  if (row && row.ownerId !== userId) {
    await moveProject(operations, row, {
      id: createUuid(),
      ownerId: row.ownerId,
    });
    row = undefined;
  }

  if (row?.syncState !== 'pending') {
    await storeChange(operations, row, options);
  } else if (
    isDownloadOnly &&
    change.document &&
    !listKnownVersionIds(row).includes(change.versionId)
  ) {
    const store = change.ancestorIds.includes(row.versionId)
      ? storeChange
      : storeChangeAsCopy;
    await store(operations, row, options);
  }
};
