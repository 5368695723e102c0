/** The server's routes inside the test process, on either store. */
import { after, before, describe } from 'node:test';

import { createMemoryStore } from '../../../dev/backend/memoryStore.js';
import { createServer } from '../../../server/createServer.js';
import { migrateDatabase } from '../../../server/postgres/migrateDatabase.js';
import { createPostgresStore } from '../../../server/postgres/postgresStore.js';
import { createApiClient } from './apiClient.js';
import { createServerContext } from './serverContext.js';
import { createTestDatabase } from './testDatabase.js';

/** Defines a suite for each store. `defineTests` gets a function that returns the store. */
export const describeEachStore = defineTests => {
  describe('in memory', () => defineTests(createMemoryStore));

  describe('on PostgreSQL', () => {
    let database;
    let store;
    before(async () => {
      database = await createTestDatabase();
      await migrateDatabase(database.url);
      store = createPostgresStore(database.url);
    });
    after(async () => {
      await store?.close();
      await database?.drop();
    });
    defineTests(() => store);
  });
};

/** Listens on loopback until the test `t` ends. `extendServer` may add plugins. */
export const startTestServer = async (
  t,
  { fastifyOptions, extendServer, ...contextOptions } = {},
) => {
  const context = createServerContext(contextOptions);
  const server = await createServer(context, {
    forceCloseConnections: true,
    ...fastifyOptions,
  });
  await extendServer?.(server);
  const url = await server.listen({ port: 0, host: '127.0.0.1' });
  t.after(() => server.close());
  return {
    url,
    context,
    inbox: context.mailer,
    ...createApiClient({ url, inbox: context.mailer }),
  };
};
