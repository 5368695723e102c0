import { TABLES } from './tables.js';

// Longer than any undo history, in this tab or another, is likely to live.
export const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;
const UNUSED_MEDIA_KEY = 'unusedMediaSince';

const isExpired = (timestamp, now) => now - timestamp > RETENTION_MS;

/** A pending row is a tombstone that the server has not yet received. */
const purgeDeletedProjects = (projectRepository, now) =>
  projectRepository.transact(async ({ listRows, removeProject }) => {
    for (const row of await listRows()) {
      if (
        row.deleted &&
        row.syncState !== 'pending' &&
        isExpired(Date.parse(row.updatedAt), now)
      ) {
        await removeProject(row.id);
      }
    }
  });

/** Records when each of `mediaIds` was first found unused, and returns those entries. */
const markUnusedMedia = (database, mediaIds, now) =>
  database.transact(async ({ get, getAll, put }) => {
    const rows = await getAll(TABLES.rows);
    const summaries = rows.map(row => row.summary);
    const values = (await getAll(TABLES.values)).filter(
      value =>
        !value?.projectId || rows.some(row => row.id === value.projectId),
    );
    const usedIds = new Set(
      [...summaries, ...values].flatMap(owner => owner?.mediaIds ?? []),
    );
    const unusedSince = (await get(TABLES.values, UNUSED_MEDIA_KEY)) ?? {};
    const entries = mediaIds
      .filter(id => !usedIds.has(id))
      .map(id => [id, unusedSince[id] ?? now]);
    await put(TABLES.values, UNUSED_MEDIA_KEY, Object.fromEntries(entries));
    return entries;
  });

/**
 * Frees deleted projects and unused images after RETENTION_MS. An image is in
 * use while a project's summary or a stored value lists it in `mediaIds`.
 * A value with a `projectId` counts only while that project exists.
 */
export const collectGarbage = async (
  { database, mediaFiles, projectRepository },
  now = Date.now(),
) => {
  await purgeDeletedProjects(projectRepository, now);
  for (const [mediaId, since] of await markUnusedMedia(
    database,
    await mediaFiles.list(),
    now,
  )) {
    if (isExpired(since, now)) {
      await mediaFiles.remove(mediaId);
    }
  }
};
