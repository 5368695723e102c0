/** The server's store, in memory. server/postgres/ documents each method. */
import { randomUUID } from 'node:crypto';

const sumValues = (map, getValue) =>
  [...map.values()].reduce((sum, item) => sum + getValue(item), 0);

const removeWhere = (map, shouldRemove) =>
  map.forEach((value, key) => shouldRemove(value, key) && map.delete(key));

const isMediaUsed = (user, mediaId) =>
  [...user.projects.values()].some(({ mediaIds }) =>
    mediaIds.includes(mediaId),
  );

const createUser = email => ({
  id: randomUUID(),
  email,
  lastRevision: 0,
  projects: new Map(),
  checkpoints: new Map(),
  media: new Map(),
});

const createAccountWriter = user => ({
  getProject: async id => user.projects.get(id),
  putProject: async project => {
    user.lastRevision += 1;
    user.projects.set(project.id, { ...project, revision: user.lastRevision });
  },
  addCheckpoint: async (id, maxAge) => {
    user.checkpoints.set(id, user.lastRevision);
    removeWhere(
      user.checkpoints,
      revision => revision <= user.lastRevision - maxAge,
    );
  },
  getUsedBytes: async () =>
    sumValues(user.projects, project => project.byteCount) +
    sumValues(user.media, file => file.bytes.length),
  hasMedia: async id => user.media.has(id),
  putMedia: async (id, bytes) => user.media.set(id, { bytes }),
  removeUnusedMedia: async () =>
    removeWhere(user.media, (file, id) => !isMediaUsed(user, id)),
});

const copyUser = user => ({
  ...user,
  projects: new Map(user.projects),
  checkpoints: new Map(user.checkpoints),
  media: new Map(user.media),
});

export const createMemoryStore = () => {
  let users = new Map();
  const sessions = new Map();
  const attempts = new Map();
  const counters = new Map();
  let lastTransaction = Promise.resolve();

  const runExclusively = callback => {
    const transaction = lastTransaction.then(callback);
    lastTransaction = transaction.catch(() => {});
    return transaction;
  };

  const getUserOrEmpty = userId => users.get(userId) ?? createUser();

  return {
    checkConnection: async () => {},
    close: async () => {},

    /** Returns a function that puts the accounts back as they are now. */
    createBackup: () => {
      const backup = [...users.values()].map(copyUser);
      return () => {
        users = new Map(backup.map(user => [user.id, copyUser(user)]));
      };
    },

    incrementCounter: async (key, { now, windowMs }) => {
      const { count, expiresAt } =
        counters.get(key)?.expiresAt > now
          ? counters.get(key)
          : { count: 0, expiresAt: now + windowMs };
      counters.set(key, { count: count + 1, expiresAt });
      return counters.get(key);
    },

    updateSignInAttempt: (emailHash, now, update) =>
      runExclusively(async () => {
        const attempt = await update(attempts.get(emailHash)?.attempt ?? null);
        attempts.set(emailHash, { attempt, updatedAt: now });
        return attempt;
      }),

    createSession: async ({ email, tokenHash, now }) => {
      const user =
        [...users.values()].find(candidate => candidate.email === email) ??
        createUser(email);
      users.set(user.id, user);
      sessions.set(tokenHash, { userId: user.id, email, lastUsedAt: now });
      return user.id;
    },

    findSession: async tokenHash => sessions.get(tokenHash),
    touchSession: async (tokenHash, now) =>
      Object.assign(sessions.get(tokenHash) ?? {}, { lastUsedAt: now }),
    deleteSession: async tokenHash => sessions.delete(tokenHash),

    deleteAccount: (userId, emailHash) =>
      runExclusively(() => {
        users.delete(userId);
        attempts.delete(emailHash);
        counters.delete(emailHash);
        removeWhere(sessions, session => session.userId === userId);
      }),

    // The callback writes to a copy, so that readers see all of its writes or none.
    lockAccount: (userId, callback) =>
      runExclusively(async () => {
        if (!users.has(userId)) {
          return callback(null);
        }
        const user = copyUser(users.get(userId));
        const result = await callback(createAccountWriter(user));
        users.set(userId, user);
        return result;
      }),

    listChanges: async (userId, { afterRevision, maxCount, maxBytes }) => {
      const remaining = [...getUserOrEmpty(userId).projects.values()]
        .filter(project => project.revision > afterRevision)
        .sort((first, second) => first.revision - second.revision);
      const projects = [];
      let byteCount = 0;
      while (
        remaining.length > 0 &&
        projects.length < maxCount &&
        byteCount < maxBytes
      ) {
        byteCount += remaining[0].byteCount;
        projects.push(remaining.shift());
      }
      return { projects, hasMore: remaining.length > 0 };
    },

    hasCheckpoint: async (userId, id) =>
      getUserOrEmpty(userId).checkpoints.has(id),
    getLatestCheckpointId: async userId =>
      [...getUserOrEmpty(userId).checkpoints.keys()].at(-1) ?? null,
    listMissingMedia: async (userId, ids) =>
      ids.filter(id => !getUserOrEmpty(userId).media.has(id)),
    getMedia: async (userId, id) => getUserOrEmpty(userId).media.get(id)?.bytes,

    removeExpired: ({ now, sessionCutoff, signInCutoff, mediaCutoff }) =>
      runExclusively(() => {
        removeWhere(counters, ({ expiresAt }) => expiresAt < now);
        removeWhere(sessions, ({ lastUsedAt }) => lastUsedAt < sessionCutoff);
        removeWhere(attempts, ({ updatedAt }) => updatedAt < signInCutoff);
        for (const user of users.values()) {
          user.media.forEach(({ bytes, unusedSince = now }, id) =>
            user.media.set(
              id,
              isMediaUsed(user, id) ? { bytes } : { bytes, unusedSince },
            ),
          );
          removeWhere(
            user.media,
            ({ unusedSince }) => unusedSince < mediaCutoff,
          );
        }
      }),
  };
};
