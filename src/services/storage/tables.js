/**
 * A database adapter holds these key-value tables and offers:
 *
 * - `transact(callback)`: runs `callback({ get, getAll, put, remove })` atomically.
 *   The callback may await only those operations, or IndexedDB commits early.
 * - `read(callback)`: the same for `get` and `getAll` only. Reads may run side by side.
 * - `isQuotaError(error)`: whether `error` means that storage is full.
 */
export const TABLES = {
  rows: 'project_rows',
  documents: 'project_documents',
  values: 'app_values',
};
