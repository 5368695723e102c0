/** The store's projects, checkpoints and media. Every statement is scoped to one user. */

const VERSION_COLUMNS = `id, version_id AS "versionId", ancestor_ids AS "ancestorIds",
  updated_at AS "updatedAt", is_conflict_copy AS "isConflictCopy",
  media_ids AS "mediaIds", document_json AS "documentJson"`;

export const IS_MEDIA_USED_SQL = `EXISTS (
  SELECT FROM projects WHERE projects.user_id = media.user_id AND media.id = ANY (media_ids)
)`;

const createAccountWriter = ({ queryRow }, userId) => ({
  getProject: id =>
    queryRow(
      `SELECT ${VERSION_COLUMNS}, content_hash AS "contentHash", history, byte_count AS "byteCount"
       FROM projects WHERE user_id = $1 AND id = $2`,
      [userId, id],
    ),

  /** Writes `project` under the account's next revision. */
  putProject: project =>
    queryRow(
      `WITH account AS (
         UPDATE users SET last_revision = last_revision + 1 WHERE id = $1 RETURNING last_revision
       )
       INSERT INTO projects (user_id, id, revision, version_id, ancestor_ids, updated_at,
         is_conflict_copy, media_ids, document_json, content_hash, history, byte_count)
       SELECT $1, $2, last_revision, $3, $4, $5, $6, $7, $8, $9, $10, $11 FROM account
       ON CONFLICT (user_id, id) DO UPDATE SET
         revision = excluded.revision, version_id = $3, ancestor_ids = $4, updated_at = $5,
         is_conflict_copy = $6, media_ids = $7, document_json = $8, content_hash = $9,
         history = $10, byte_count = $11`,
      [
        userId,
        project.id,
        project.versionId,
        project.ancestorIds,
        project.updatedAt,
        project.isConflictCopy,
        project.mediaIds,
        project.documentJson,
        project.contentHash,
        JSON.stringify(project.history),
        project.byteCount,
      ],
    ),

  /** Adds a checkpoint at the current revision, and drops those `maxAge` revisions older. */
  addCheckpoint: (id, maxAge) =>
    queryRow(
      `WITH added AS (
         INSERT INTO checkpoints (user_id, id, revision)
         SELECT id, $2, last_revision FROM users WHERE id = $1 RETURNING revision
       )
       DELETE FROM checkpoints
       WHERE user_id = $1 AND revision <= (SELECT revision FROM added) - $3`,
      [userId, id, maxAge],
    ),

  getUsedBytes: async () => {
    const { total } = await queryRow(
      `SELECT (SELECT coalesce(sum(byte_count), 0) FROM projects WHERE user_id = $1)
            + (SELECT coalesce(sum(octet_length(bytes)), 0) FROM media WHERE user_id = $1) AS total`,
      [userId],
    );
    return Number(total);
  },

  hasMedia: async id =>
    Boolean(
      await queryRow('SELECT 1 FROM media WHERE user_id = $1 AND id = $2', [
        userId,
        id,
      ]),
    ),

  putMedia: (id, bytes) =>
    queryRow('INSERT INTO media (user_id, id, bytes) VALUES ($1, $2, $3)', [
      userId,
      id,
      bytes,
    ]),

  removeUnusedMedia: () =>
    queryRow(
      `DELETE FROM media WHERE user_id = $1 AND NOT ${IS_MEDIA_USED_SQL}`,
      [userId],
    ),
});

export const createSyncQueries = ({ queryRow, queryRows, transact }) => ({
  /** Runs `callback` in a transaction that holds the user's row lock. It gets null for an unknown user. */
  lockAccount: (userId, callback) =>
    transact(async transaction => {
      const user = await transaction.queryRow(
        'SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE',
        [userId],
      );
      return callback(user ? createAccountWriter(transaction, userId) : null);
    }),

  /** Lists projects by revision. A page ends with the project that reaches `maxCount` or `maxBytes`. */
  listChanges: async (userId, { afterRevision, maxCount, maxBytes }) => {
    const rows = await queryRows(
      `SELECT ${VERSION_COLUMNS}, revision, has_next AS "hasNext" FROM (
         SELECT *, sum(byte_count) OVER by_revision - byte_count AS preceding_bytes,
                lead(revision) OVER by_revision IS NOT NULL AS has_next
         FROM projects WHERE user_id = $1 AND revision > $2
         WINDOW by_revision AS (ORDER BY revision) ORDER BY revision LIMIT $3
       ) AS page WHERE preceding_bytes < $4 ORDER BY revision`,
      [userId, afterRevision, maxCount, maxBytes],
    );
    return {
      projects: rows.map(row => ({ ...row, revision: Number(row.revision) })),
      hasMore: rows.at(-1)?.hasNext ?? false,
    };
  },

  hasCheckpoint: async (userId, id) =>
    Boolean(
      await queryRow(
        'SELECT 1 FROM checkpoints WHERE user_id = $1 AND id = $2',
        [userId, id],
      ),
    ),

  getLatestCheckpointId: async userId => {
    const row = await queryRow(
      'SELECT id FROM checkpoints WHERE user_id = $1 ORDER BY revision DESC LIMIT 1',
      [userId],
    );
    return row?.id ?? null;
  },

  listMissingMedia: async (userId, ids) => {
    const rows = await queryRows(
      'SELECT id FROM media WHERE user_id = $1 AND id = ANY ($2)',
      [userId, ids],
    );
    const storedIds = new Set(rows.map(row => row.id));
    return ids.filter(id => !storedIds.has(id));
  },

  getMedia: async (userId, id) => {
    const row = await queryRow(
      'SELECT bytes FROM media WHERE user_id = $1 AND id = $2',
      [userId, id],
    );
    return row?.bytes;
  },
});
