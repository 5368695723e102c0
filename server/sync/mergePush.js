/**
 * The conflict rule. A stored project is its current version,
 * `{ id, versionId, ancestorIds, updatedAt, isConflictCopy, mediaIds, documentJson, contentHash }`,
 * plus `history`: a `[versionId, contentHash]` pair for each version seen.
 * A tombstone has a null `documentJson`.
 */
import { randomUUID } from 'node:crypto';

import {
  CONFLICT_COPY_SUFFIX,
  copyProject,
} from '../../src/domain/project/copyProject.js';
import { hashSha256 } from '../hash.js';

// A version older than this is treated as unknown, which costs at most a conflict copy.
const MAX_HISTORY_LENGTH = 1000;
const CONTENT_HASH_LENGTH = 32;

const createVersion = ({
  id,
  versionId,
  ancestorIds = [],
  updatedAt,
  isConflictCopy = false,
  mediaIds = [],
  document,
}) => {
  // JSON text escapes NUL and lone surrogates, which PostgreSQL's jsonb refuses.
  const documentJson = document && JSON.stringify(document);
  return {
    id,
    versionId,
    ancestorIds,
    updatedAt,
    isConflictCopy,
    mediaIds: document ? mediaIds : [],
    documentJson,
    contentHash: hashSha256(documentJson ?? '').slice(0, CONTENT_HASH_LENGTH),
  };
};

const createStoredProject = (version, history) => ({
  ...version,
  history,
  byteCount:
    Buffer.byteLength(version.documentJson ?? '') +
    JSON.stringify([history, version.ancestorIds, version.mediaIds]).length,
});

const createConflictCopy = loser => {
  const id = randomUUID();
  const copy = createVersion({
    ...loser,
    id,
    ancestorIds: [],
    isConflictCopy: true,
    document: copyProject(JSON.parse(loser.documentJson), {
      id,
      suffix: CONFLICT_COPY_SUFFIX,
    }),
  });
  return createStoredProject(copy, [[copy.versionId, copy.contentHash]]);
};

const isLater = (first, second) => {
  const difference = Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  return difference ? difference > 0 : first.versionId > second.versionId;
};

/** Compares both sides with the content that the push started from. */
const resolveVersions = (current, pushed, baseHash) => {
  if (!current || current.contentHash === baseHash) {
    return { winner: pushed };
  }
  if ([baseHash, current.contentHash].includes(pushed.contentHash)) {
    return { winner: current };
  }
  return isLater(pushed, current)
    ? { winner: pushed, loser: current }
    : { winner: current, loser: pushed };
};

/**
 * Returns the projects to write for `push`; `current` is undefined for a new
 * project. A `current` that stays is written again, because the pushing device
 * skipped it while its own edit was pending, and needs it after its cursor.
 */
export const mergePush = (current, push) => {
  const hashesByVersionId = new Map(current?.history);
  if (push.versionId === current?.versionId) {
    return [];
  }
  if (hashesByVersionId.has(push.versionId)) {
    return [current];
  }

  const pushed = createVersion(push);
  const baseId = pushed.ancestorIds.findLast(id => hashesByVersionId.has(id));
  const { winner, loser } = resolveVersions(
    current,
    pushed,
    hashesByVersionId.get(baseId),
  );
  const history = [
    ...hashesByVersionId,
    // An ancestor that arrives after its descendant is then ignored.
    ...pushed.ancestorIds
      .filter(id => !hashesByVersionId.has(id))
      .map(id => [id, null]),
    [pushed.versionId, pushed.contentHash],
  ].slice(-MAX_HISTORY_LENGTH);

  const project = createStoredProject(winner, history);
  // The copy comes first, so that no page replaces a version before its copy has arrived.
  return loser?.documentJson ? [createConflictCopy(loser), project] : [project];
};
