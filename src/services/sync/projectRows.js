/**
 * The sync fields of a project's row.
 *
 * - `ownerId`: the only account that the project may be sent to, or null before any sign-in.
 * - `versionId`: changes with every edit, deletion and restoration.
 * - `baseVersionIds`: the versions, oldest first, that it descends from and that the server has confirmed.
 * - `sentVersionIds`: the later versions that were sent with no answer, which the server may have.
 */
import { createId } from '../../utils/createId.js';
import { MAX_ANCESTOR_COUNT } from '../api/protocol.js';

/** The stored value `{ userId, email, isSyncEnabled }` of the account on this device. */
export const ACCOUNT_KEY = 'account';

/** The `ownerId` of a deleted account's projects. They are local, but the next account does not take them unasked. */
export const DELETED_OWNER_ID = 'deleted';

export const NEW_ROW = {
  deleted: false,
  isConflictCopy: false,
  baseVersionIds: [],
  sentVersionIds: [],
};

/** Trims one of the two lists, so that both together fit in a push. */
export const trimVersionIds = versionIds =>
  versionIds.slice(-MAX_ANCESTOR_COUNT / 2);

export const markUnsynced = row => ({
  ...row,
  versionId: createId(),
  syncState:
    row.ownerId && row.ownerId !== DELETED_OWNER_ID ? 'pending' : 'local',
});

export const markSynced = row => ({
  ...row,
  syncState: row.isConflictCopy ? 'conflict' : 'synced',
});

/** Records that the server has `version`, a push or a change, and that `row` descends from it. */
export const setBaseVersion = (row, { ancestorIds, versionId }) => {
  const confirmedIds = [...ancestorIds, versionId];
  return {
    ...row,
    baseVersionIds: trimVersionIds(confirmedIds),
    sentVersionIds: row.sentVersionIds.filter(id => !confirmedIds.includes(id)),
  };
};

export const listKnownVersionIds = row => [
  ...row.baseVersionIds,
  ...row.sentVersionIds,
];
