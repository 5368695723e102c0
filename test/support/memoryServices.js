import { createHash, randomUUID } from 'node:crypto';

import { createMemoryAccountServices } from './memoryAccountServices.js';
import { createMemoryDatabase } from './memoryDatabase.js';

const createMemoryMediaFiles = () => {
  const files = new Map();
  return {
    has: async mediaId => files.has(mediaId),
    read: async mediaId => files.get(mediaId),
    write: async (mediaId, bytes) => files.set(mediaId, bytes),
    remove: async mediaId => files.delete(mediaId),
    list: async () => [...files.keys()],
    getUri: async mediaId => `file:///media/${mediaId}.jpg`,
  };
};

/** The services of one device, in memory. A test passes the others that it needs in `overrides`. */
export const createMemoryServices = (overrides = {}) => ({
  database: createMemoryDatabase(),
  mediaFiles: createMemoryMediaFiles(),
  createUuid: randomUUID,
  hashBytes: async bytes => createHash('sha256').update(bytes).digest('hex'),
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
  ...createMemoryAccountServices(),
  ...overrides,
});
