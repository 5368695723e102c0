import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';

/** The server's address, as psql would find it when no URL is set. */
const getServerUrl = () => {
  const { TEST_DATABASE_URL, DATABASE_URL, PGHOST, PGUSER, PGDATABASE } =
    process.env;
  const defaults = new URLSearchParams({
    host:
      PGHOST ??
      (!PGUSER && existsSync(SOCKET_DIRECTORY)
        ? SOCKET_DIRECTORY
        : 'localhost'),
    user: PGUSER ?? userInfo().username,
  });
  return (
    TEST_DATABASE_URL ||
    DATABASE_URL ||
    `postgres://localhost/${PGDATABASE ?? 'postgres'}?${defaults}`
  );
};

export const connectClient = async connectionString => {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 30_000,
  });
  await client.connect();
  return client;
};

const runQuery = async (connectionString, sql, values) => {
  const client = await connectClient(connectionString);
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

/** Creates an empty database with a random name. The database in the URL is never written to. */
export const createTestDatabase = async () => {
  const serverUrl = getServerUrl();
  const name = `lintel_test_${randomBytes(6).toString('hex')}`;
  await runQuery(serverUrl, `CREATE DATABASE ${name}`).catch(error => {
    throw new Error(
      'These tests need a running PostgreSQL server and a role with CREATEDB. ' +
        'Set TEST_DATABASE_URL, for example to postgres://user:password@localhost/postgres. ' +
        `The attempt failed with: ${error.message || error.code}`,
    );
  });
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;

  return {
    url,
    queryRows: (sql, values) => runQuery(url, sql, values),
    drop: async () => {
      // WITH (FORCE) would also signal autovacuum, which needs a superuser.
      await runQuery(
        serverUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
      await runQuery(serverUrl, `DROP DATABASE ${name}`);
    },
  };
};
