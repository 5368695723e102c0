import { createAuthQueries } from './authQueries.js';
import { connectDatabase } from './database.js';
import { createSyncQueries, IS_MEDIA_USED_SQL } from './syncQueries.js';

/** All of the server's state. */
export const createPostgresStore = connectionString => {
  const database = connectDatabase(connectionString);
  const runWithTime = (sql, time) => database.queryRow(sql, [new Date(time)]);

  return {
    ...createAuthQueries(database),
    ...createSyncQueries(database),
    checkConnection: () => database.queryRow('SELECT 1'),
    close: database.close,

    removeExpired: async ({
      now,
      sessionCutoff,
      signInCutoff,
      mediaCutoff,
    }) => {
      await runWithTime('DELETE FROM rate_counters WHERE expires_at < $1', now);
      await runWithTime(
        'DELETE FROM sessions WHERE last_used_at < $1',
        sessionCutoff,
      );
      await runWithTime(
        'DELETE FROM sign_in_attempts WHERE updated_at < $1',
        signInCutoff,
      );
      // Marks the files that became unused, and unmarks those that are used again.
      await runWithTime(
        `UPDATE media SET unused_since = CASE WHEN unused_since IS NULL THEN $1::timestamptz END
         WHERE (unused_since IS NULL) <> ${IS_MEDIA_USED_SQL}`,
        now,
      );
      await runWithTime(
        `DELETE FROM media WHERE unused_since < $1 AND NOT ${IS_MEDIA_USED_SQL}`,
        mediaCutoff,
      );
    },
  };
};
