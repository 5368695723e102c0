/** The store's accounts, sessions, sign-in attempts and rate counters. Times are epoch milliseconds. */
export const createAuthQueries = ({ queryRow, transact }) => ({
  /** Counts one event in a fixed window. Resolves to `{ count, expiresAt }`. */
  incrementCounter: async (key, { now, windowMs }) => {
    const row = await queryRow(
      `INSERT INTO rate_counters AS counter (key, count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         count = CASE WHEN counter.expires_at > $2 THEN counter.count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
       RETURNING count, expires_at`,
      [key, new Date(now), new Date(now + windowMs)],
    );
    return { count: row.count, expiresAt: row.expires_at.getTime() };
  },

  /** Atomically replaces an attempt, which is null at first, with the result of `update`. Resolves to that result. */
  updateSignInAttempt: (emailHash, now, update) =>
    transact(async transaction => {
      // The upsert locks the row even when it is new, which SELECT FOR UPDATE cannot.
      const row = await transaction.queryRow(
        `INSERT INTO sign_in_attempts (email_hash, updated_at) VALUES ($1, $2)
         ON CONFLICT (email_hash) DO UPDATE SET updated_at = $2
         RETURNING attempt`,
        [emailHash, new Date(now)],
      );
      const attempt = await update(row.attempt);
      await transaction.queryRow(
        'UPDATE sign_in_attempts SET attempt = $2 WHERE email_hash = $1',
        [emailHash, attempt],
      );
      return attempt;
    }),

  /** Resolves to the id of the user, who is created if `email` is new. */
  createSession: async ({ email, tokenHash, now }) => {
    const row = await queryRow(
      `WITH account AS (
         INSERT INTO users (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id
       )
       INSERT INTO sessions (token_hash, user_id, last_used_at)
       SELECT $2, id, $3 FROM account RETURNING user_id`,
      [email, tokenHash, new Date(now)],
    );
    return row.user_id;
  },

  findSession: async tokenHash => {
    const row = await queryRow(
      `SELECT user_id, email, last_used_at
       FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1`,
      [tokenHash],
    );
    return (
      row && {
        userId: row.user_id,
        email: row.email,
        lastUsedAt: row.last_used_at.getTime(),
      }
    );
  },

  touchSession: (tokenHash, now) =>
    queryRow('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
      tokenHash,
      new Date(now),
    ]),

  deleteSession: tokenHash =>
    queryRow('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]),

  deleteAccount: (userId, emailHash) =>
    queryRow(
      `WITH attempts AS (DELETE FROM sign_in_attempts WHERE email_hash = $2),
            counters AS (DELETE FROM rate_counters WHERE key = $2)
       DELETE FROM users WHERE id = $1`,
      [userId, emailHash],
    ),
});
