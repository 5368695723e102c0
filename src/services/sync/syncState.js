/** What a device stores about its sync with one account, beside the projects and in their transactions. */
import { ACCOUNT_KEY } from './projectRows.js';

const INITIAL_STATE = {
  cursor: null,
  lastSyncAt: null,
  uploadMediaIds: [],
  downloadMediaIds: [],
  // `{ id, name }` of each project whose version on the server failed validation.
  invalidProjects: [],
};

const getStateKey = userId => `sync:${userId}`;

/** Makes the account's next sync list every project again. */
export const rewindCursor = async ({ getValue, setValue }, userId) => {
  const state = await getValue(getStateKey(userId));
  if (state?.cursor) {
    await setValue(getStateKey(userId), {
      ...state,
      cursor: { ...state.cursor, revision: 0 },
    });
  }
};

export const removeSyncState = ({ removeValue }, userId) =>
  removeValue(getStateKey(userId));

/**
 * Returns a `transact` whose callback also gets `state` and `updateState(changes)`.
 * It throws once `userId` has signed out, in any tab, so a late response changes nothing.
 */
export const createSyncTransactor = (projectRepository, userId) => callback =>
  projectRepository.transact(async operations => {
    if ((await operations.getValue(ACCOUNT_KEY))?.userId !== userId) {
      throw new Error(`User ${userId} is no longer signed in.`);
    }
    const state =
      (await operations.getValue(getStateKey(userId))) ?? INITIAL_STATE;
    return callback({
      ...operations,
      state,
      updateState: changes =>
        operations.setValue(getStateKey(userId), { ...state, ...changes }),
    });
  });
