/** The sending half of a sync. Each function runs inside a transaction of the project repository. */
import { checkDocumentSize } from '../../domain/project/checkDocumentSize.js';
import { isRefusal } from '../../utils/refusal.js';
import { MAX_PUSH_COUNT } from '../api/protocol.js';
import {
  listKnownVersionIds,
  markSynced,
  setBaseVersion,
  trimVersionIds,
} from './projectRows.js';
import { getUndoDelayMs, isPendingFor } from './pushQueue.js';

// Small enough, once compressed, to finish on a weak connection.
const MAX_BATCH_JSON_LENGTH = 512 * 1024;

const createPush = (row, document) => ({
  id: row.id,
  versionId: row.versionId,
  ancestorIds: listKnownVersionIds(row).filter(id => id !== row.versionId),
  updatedAt: row.updatedAt,
  isConflictCopy: row.isConflictCopy,
  mediaIds: document ? row.summary.mediaIds : [],
  document,
});

/** Recorded before the request, so that a later edit names this version as its ancestor even if the response is lost. */
const recordSentVersion = async ({ putRow }, row) => {
  if (!listKnownVersionIds(row).includes(row.versionId)) {
    await putRow({
      ...row,
      sentVersionIds: trimVersionIds([...row.sentVersionIds, row.versionId]),
    });
  }
};

/** Builds one request's pushes from the start of `projectIds`. Resolves to `{ pushes, remainingIds }`. */
export const collectPushes = async (
  operations,
  { projectIds, userId, pushQueue, maxCount = MAX_PUSH_COUNT },
) => {
  const pushes = [];
  const remainingIds = [...projectIds];
  let jsonLength = 0;
  while (
    remainingIds.length > 0 &&
    pushes.length < maxCount &&
    jsonLength < MAX_BATCH_JSON_LENGTH
  ) {
    const id = remainingIds.shift();
    const row = await operations.getRow(id);
    // A frozen tab can miss another tab's notification.
    pushQueue.indexRow({ id, row });
    if (!isPendingFor(row, userId) || getUndoDelayMs(row) > 0) {
      continue;
    }
    const document = row.deleted ? null : await operations.getDocument(row.id);
    if (isRefusal(checkDocumentSize(document))) {
      pushQueue.addRefusal(row.versionId, 'tooLarge');
      continue;
    }
    await recordSentVersion(operations, row);
    pushes.push(createPush(row, document));
    jsonLength += JSON.stringify(document).length;
  }
  return { pushes, remainingIds };
};

/** A row that was edited during the request stays pending. */
export const acknowledgePush = async ({ getRow, putRow }, push, userId) => {
  const row = await getRow(push.id);
  if (isPendingFor(row, userId)) {
    const confirmedRow = setBaseVersion(row, push);
    await putRow(
      row.versionId === push.versionId
        ? markSynced(confirmedRow)
        : confirmedRow,
    );
  }
};

/** Queues every project again under its current version, for a server that may have lost some. */
export const requeueProjects = async ({ listRows, putRow }, userId) => {
  for (const row of await listRows()) {
    if (row.ownerId === userId && row.baseVersionIds.length > 0) {
      await putRow({ ...row, syncState: 'pending' });
    }
  }
};
