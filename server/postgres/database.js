import pg from 'pg';

const TIMEOUT_MS = 30_000;

// A lost connection also fails its next query, which reports it. An 'error' event with no listener would end the process.
const ignoreConnectionError = () => {};

const createQueries = client => {
  const queryRows = async (sql, values) =>
    (await client.query(sql, values)).rows;
  return {
    queryRows,
    queryRow: async (sql, values) => (await queryRows(sql, values))[0],
  };
};

export const connectDatabase = connectionString => {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    keepAlive: true,
    // Releases the locks of a process that stopped answering.
    idle_in_transaction_session_timeout: TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  return {
    ...createQueries(pool),
    close: () => pool.end(),

    transact: async callback => {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await callback(createQueries(client));
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Releasing with an error discards the connection.
        await client
          .query('ROLLBACK')
          .then(() => client.release(), client.release);
        throw error;
      }
    },
  };
};
