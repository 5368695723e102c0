import { openDB } from 'idb';

const STORE_NAME = 'files';

export const createMediaFiles = databaseName => {
  const objectUrls = new Map();
  let connection = null;

  const getConnection = async () => {
    connection ??= await openDB(databaseName, 1, {
      upgrade: database => database.createObjectStore(STORE_NAME),
      terminated: () => {
        connection = null;
      },
    });
    return connection;
  };

  const read = async mediaId =>
    (await getConnection()).get(STORE_NAME, mediaId);

  return {
    read,
    has: async mediaId =>
      (await (await getConnection()).count(STORE_NAME, mediaId)) > 0,
    write: async (mediaId, bytes) =>
      (await getConnection()).put(STORE_NAME, bytes, mediaId),
    remove: async mediaId =>
      (await getConnection()).delete(STORE_NAME, mediaId),
    list: async () => (await getConnection()).getAllKeys(STORE_NAME),

    getUri: async mediaId => {
      if (!objectUrls.has(mediaId)) {
        const blob = new Blob([await read(mediaId)], { type: 'image/jpeg' });
        objectUrls.set(mediaId, URL.createObjectURL(blob));
      }
      return objectUrls.get(mediaId);
    },
  };
};
