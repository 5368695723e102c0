/** POST /sync. docs/hosting.md describes the protocol. */
import { randomUUID } from 'node:crypto';

import { MAX_DOCUMENT_BYTES } from '../../src/constants/limits.js';
import { HttpError } from '../httpError.js';
import { reserveBytes, writeToAccount } from './accountLock.js';
import { mergePush } from './mergePush.js';

/** Resolves to `{ status, isWritten }`. A refused push does not affect the others. */
const applyPush = async (account, push, policy) => {
  if (Buffer.byteLength(JSON.stringify(push.document)) > MAX_DOCUMENT_BYTES) {
    return { status: 'tooLarge' };
  }
  const current = await account.getProject(push.id);
  const projects = mergePush(current, push);
  const addedBytes =
    projects.reduce((sum, { byteCount }) => sum + byteCount, 0) -
    (current?.byteCount ?? 0);
  if (!(await reserveBytes(account, addedBytes, policy))) {
    return { status: 'accountFull' };
  }
  for (const project of projects) {
    await account.putProject(project);
  }
  return { status: 'stored', isWritten: projects.length > 0 };
};

const applyPushes = ({ store, policy }, userId, pushes) =>
  writeToAccount(store, userId, async account => {
    const results = [];
    let hasWritten = false;
    for (const push of pushes) {
      const { status, isWritten } = await applyPush(account, push, policy);
      results.push({ id: push.id, status });
      hasWritten ||= isWritten;
    }
    if (hasWritten) {
      await account.addCheckpoint(
        randomUUID(),
        policy.checkpointLifetimeRevisions,
      );
    }
    return results;
  });

const createChange = project => ({
  id: project.id,
  versionId: project.versionId,
  ancestorIds: project.ancestorIds,
  updatedAt: project.updatedAt,
  isConflictCopy: project.isConflictCopy,
  mediaIds: project.mediaIds,
  document: JSON.parse(project.documentJson),
});

const readPage = async ({ store, policy }, userId, { cursor, pushes }) => {
  const afterRevision = cursor?.revision ?? 0;
  const { projects, hasMore } = await store.listChanges(userId, {
    afterRevision,
    maxCount: policy.maxPageCount,
    maxBytes: policy.maxPageBytes,
  });
  const isJustPushed = ({ id, versionId }) =>
    pushes.some(push => push.id === id && push.versionId === versionId);
  return {
    changes: projects
      .filter(project => !isJustPushed(project))
      .map(createChange),
    hasMore,
    cursor: {
      revision: projects.at(-1)?.revision ?? afterRevision,
      // Read last, so that it is at least as new as everything in this response.
      checkpointId: await store.getLatestCheckpointId(userId),
    },
  };
};

export const syncProjects = async (
  context,
  userId,
  { cursor, pushes = [] },
) => {
  const { store } = context;
  if (pushes.some(({ id, document }) => document && document.id !== id)) {
    throw new HttpError(
      'invalidRequest',
      'document.id must equal the id of its push.',
    );
  }
  // The device has seen a write that this database lacks: it was restored from a backup.
  if (
    cursor?.checkpointId &&
    !(await store.hasCheckpoint(userId, cursor.checkpointId))
  ) {
    return { isCursorUnknown: true };
  }

  const results =
    pushes.length > 0 ? await applyPushes(context, userId, pushes) : [];
  const mediaIds = pushes
    .filter((push, index) => results[index].status === 'stored')
    .flatMap(push => push.mediaIds ?? []);
  return {
    results,
    missingMediaIds:
      mediaIds.length > 0
        ? await store.listMissingMedia(userId, [...new Set(mediaIds)])
        : [],
    ...(await readPage(context, userId, { cursor, pushes })),
  };
};
