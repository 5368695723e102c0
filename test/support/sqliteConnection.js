import initSqlJs from 'sql.js';

/** A real SQLite engine behind the methods of expo-sqlite's `SQLiteDatabase` that the app calls. */
export const openSqliteConnection = async () => {
  const { Database } = await initSqlJs();
  const database = new Database();

  const getAllAsync = async (sql, params) => {
    const [{ columns, values } = { values: [] }] = database.exec(sql, params);
    return values.map(row =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
  };

  return {
    getAllAsync,
    getFirstAsync: async (sql, params) =>
      (await getAllAsync(sql, params))[0] ?? null,
    runAsync: getAllAsync,
    execAsync: async sql => database.exec(sql),
    isInTransactionAsync: async () => {
      try {
        database.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
  };
};
