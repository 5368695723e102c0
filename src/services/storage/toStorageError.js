import { Refusal } from '../../utils/refusal.js';

/** Returns a Refusal if `error` means that storage is full, and `error` itself otherwise. */
export const toStorageError = (database, error) =>
  database.isQuotaError(error)
    ? new Refusal('common:refusals.storageFull', {}, { cause: error })
    : error;
