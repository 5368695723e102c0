export class StorageFullError extends Error {}

/** An in-memory database adapter. Setting `isFull` makes every write fail. */
export const createMemoryDatabase = () => {
  let committedEntries = new Map();
  let lastTransaction = Promise.resolve();

  const runTransaction = async callback => {
    const entries = new Map(committedEntries);
    const result = await callback({
      get: async (table, key) => {
        const json = entries.get(`${table}/${key}`);
        return json && JSON.parse(json);
      },
      getAll: async table =>
        [...entries]
          .filter(([path]) => path.startsWith(`${table}/`))
          .map(([, json]) => JSON.parse(json)),
      put: async (table, key, value) => {
        if (database.isFull) {
          throw new StorageFullError();
        }
        entries.set(`${table}/${key}`, JSON.stringify(value));
      },
      remove: async (table, key) => entries.delete(`${table}/${key}`),
    });
    committedEntries = entries;
    return result;
  };

  const database = {
    isFull: false,
    isQuotaError: error => error instanceof StorageFullError,
    read: callback => database.transact(callback),
    transact: callback => {
      const transaction = lastTransaction.then(() => runTransaction(callback));
      lastTransaction = transaction.catch(() => {});
      return transaction;
    },
  };
  return database;
};
