import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 10_000;

const ignoreMessage = () => {};

/** Applies pending migrations. Processes that start together take turns. */
export const migrateDatabase = connectionString =>
  runner({
    databaseUrl: {
      connectionString,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: ignoreMessage,
  }).catch(error => {
    throw new Error(
      `The database at DATABASE_URL could not be migrated: ${error.message || error.code}`,
      { cause: error },
    );
  });
