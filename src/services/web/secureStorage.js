import { openDB } from 'idb';

const DATABASE_NAME = 'lintel-secrets';
const STORE_NAME = 'secrets';

const runOperation = async operation => {
  const connection = await openDB(DATABASE_NAME, 1, {
    upgrade: database => database.createObjectStore(STORE_NAME),
  });
  return operation(connection).finally(() => connection.close());
};

/** Browsers have no keychain. The server's content security policy keeps other scripts away from this database. */
export const secureStorage = {
  getItem: async key =>
    (await runOperation(database => database.get(STORE_NAME, key))) ?? null,
  setItem: (key, value) =>
    runOperation(database => database.put(STORE_NAME, value, key)),
  removeItem: key => runOperation(database => database.delete(STORE_NAME, key)),
};
