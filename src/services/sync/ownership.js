/** Changes of a project's account. Each function runs inside a transaction of the project repository. */
import {
  DELETED_OWNER_ID,
  markSynced,
  markUnsynced,
  NEW_ROW,
} from './projectRows.js';
import { removeSyncState, rewindCursor } from './syncState.js';

const assignOwner = (row, ownerId) => {
  const ownedRow = markUnsynced({
    ...row,
    ...NEW_ROW,
    deleted: row.deleted,
    ownerId,
  });
  // The account never had the project, so it needs no tombstone.
  return row.deleted ? markSynced(ownedRow) : ownedRow;
};

const reassignProjects = async (
  { listRows, putRow },
  oldOwnerId,
  newOwnerId,
) => {
  for (const row of await listRows()) {
    if (row.ownerId === oldOwnerId) {
      await putRow(assignOwner(row, newOwnerId));
    }
  }
};

/** Gives `userId` the projects that have never belonged to an account. */
export const claimLocalProjects = (operations, userId) =>
  reassignProjects(operations, null, userId);

/** Keeps the projects of a deleted account as local ones. */
export const releaseProjects = async (operations, userId) => {
  await reassignProjects(operations, userId, DELETED_OWNER_ID);
  await removeSyncState(operations, userId);
};

/** Replaces the project of `row` with an identical new project `id` of `ownerId`. */
export const moveProject = async (operations, row, { id, ownerId }) => {
  await operations.putDocument({
    ...(await operations.getDocument(row.id)),
    id,
  });
  await operations.putRow(assignOwner({ ...row, id }, ownerId));
  await operations.removeProject(row.id);
};

/** Moves another account's project to `userId`. That account downloads its own version again at its next sign-in. */
export const adoptProject = async (
  operations,
  projectId,
  { newId, userId },
) => {
  const row = await operations.getRow(projectId);
  if (row && row.ownerId !== userId) {
    await moveProject(operations, row, { id: newId, ownerId: userId });
    await rewindCursor(operations, row.ownerId);
  }
};
