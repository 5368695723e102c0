/** Older rows hold `summary.thumbnail` as nested arrays, which are slow to read for hundreds of rows. */

const needsMigration = row => 'thumbnail' in row.summary;

export const migrateRow = row => {
  if (!needsMigration(row)) {
    return row;
  }
  const { thumbnail, ...summary } = row.summary;
  const thumbnailJson = thumbnail && JSON.stringify(thumbnail);
  return { ...row, summary: { ...summary, thumbnailJson } };
};

/** Stores the migrated rows. It changes no document, date or sync state. */
export const migrateStoredRows = projectRepository =>
  projectRepository.transact(async ({ listRows, putRow }) => {
    const rows = (await listRows()).filter(needsMigration);
    await Promise.all(rows.map(row => putRow(migrateRow(row))));
  });
