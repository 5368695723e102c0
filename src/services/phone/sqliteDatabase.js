import { TABLES } from '../storage/tables.js';

// The messages of SQLite, of Android's file system and of iOS's.
const QUOTA_ERROR_PATTERN = /database or disk is full|ENOSPC|out of space/i;

const CREATE_TABLES_SQL = Object.values(TABLES)
  .map(
    table =>
      `CREATE TABLE IF NOT EXISTS ${table} (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`,
  )
  .join('\n');

const createOperations = connection => ({
  get: async (table, key) => {
    const row = await connection.getFirstAsync(
      `SELECT value FROM ${table} WHERE key = ?`,
      [key],
    );
    return row ? JSON.parse(row.value) : undefined;
  },
  getAll: async table => {
    const rows = await connection.getAllAsync(
      `SELECT value FROM ${table} ORDER BY key`,
      [],
    );
    return rows.map(row => JSON.parse(row.value));
  },
  put: (table, key, value) =>
    connection.runAsync(
      `INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`,
      [key, JSON.stringify(value)],
    ),
  remove: (table, key) =>
    connection.runAsync(`DELETE FROM ${table} WHERE key = ?`, [key]),
});

/**
 * The phone's database adapter; tables.js describes the interface.
 * `openDatabase` resolves to an expo-sqlite connection.
 */
export const createSqliteDatabase = openDatabase => {
  let connection = null;
  let lastTransaction = Promise.resolve();

  const openConnection = async () => {
    const database = await openDatabase();
    await database.execAsync(
      `PRAGMA journal_mode = WAL;\n${CREATE_TABLES_SQL}`,
    );
    return database;
  };

  const runTransaction = async callback => {
    connection ??= await openConnection();
    await connection.execAsync('BEGIN');
    try {
      const result = await callback(createOperations(connection));
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk. withTransactionAsync would
      // then replace that error with the one from its own ROLLBACK.
      if (await connection.isInTransactionAsync()) {
        await connection.execAsync('ROLLBACK');
      }
      throw error;
    }
  };

  // One connection holds one transaction at a time, so they are queued.
  const transact = callback => {
    const transaction = lastTransaction.then(() => runTransaction(callback));
    lastTransaction = transaction.catch(() => {});
    return transaction;
  };

  return {
    read: transact,
    transact,
    isQuotaError: error => QUOTA_ERROR_PATTERN.test(error?.message),
  };
};
