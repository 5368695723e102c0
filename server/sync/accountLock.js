import { createUnauthorizedError } from '../httpError.js';

/** Runs `callback(account)` in one transaction that excludes every other write to the account. */
export const writeToAccount = (store, userId, callback) =>
  store.lockAccount(userId, account => {
    // The account was deleted after this request was authenticated.
    if (!account) {
      throw createUnauthorizedError();
    }
    return callback(account);
  });

/** Resolves to whether `byteCount` more bytes fit, after dropping unused media early if that is needed. */
export const reserveBytes = async (account, byteCount, { maxAccountBytes }) => {
  const hasRoom = async () =>
    (await account.getUsedBytes()) + byteCount <= maxAccountBytes;
  if (byteCount <= 0 || (await hasRoom())) {
    return true;
  }
  await account.removeUnusedMedia();
  return hasRoom();
};
