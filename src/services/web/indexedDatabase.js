import { openDB } from 'idb';

import { TABLES } from '../storage/tables.js';

const SCHEMA_VERSION = 1;

const createOperations = transaction => ({
  get: (table, key) => transaction.objectStore(table).get(key),
  getAll: table => transaction.objectStore(table).getAll(),
  // Waiting for each write would queue the commit behind rendering. A failed one rejects `done`.
  put: async (table, key, value) => {
    transaction
      .objectStore(table)
      .put(value, key)
      .catch(() => {});
  },
  remove: (table, key) => transaction.objectStore(table).delete(key),
});

const openConnection = async (databaseName, onTerminated) =>
  openDB(databaseName, SCHEMA_VERSION, {
    upgrade: database =>
      Object.values(TABLES).forEach(table => database.createObjectStore(table)),
    terminated: onTerminated,
  });

/** The browser's database adapter; tables.js describes the interface. */
export const createIndexedDatabase = databaseName => {
  let connection = null;

  const forgetConnection = () => {
    connection = null;
  };

  const getConnection = () => {
    if (!connection) {
      // Mobile Safari closes the connections of a background tab.
      connection = openConnection(databaseName, forgetConnection);
      connection.catch(forgetConnection);
    }
    return connection;
  };

  const startTransaction = async mode =>
    (await getConnection()).transaction(Object.values(TABLES), mode);

  getConnection();

  return {
    read: async callback => {
      const transaction = await startTransaction('readonly');
      // A failed read rejects its own request.
      transaction.done.catch(() => {});
      return callback(createOperations(transaction));
    },

    transact: async callback => {
      const transaction = await startTransaction('readwrite');
      const runCallback = async () => {
        try {
          const callbackResult = await callback(createOperations(transaction));
          transaction.commit();
          return callbackResult;
        } catch (error) {
          if (!transaction.error) {
            transaction.abort();
          }
          throw error;
        }
      };
      const [result] = await Promise.all([runCallback(), transaction.done]);
      return result;
    },

    isQuotaError: error => error?.name === 'QuotaExceededError',
  };
};
