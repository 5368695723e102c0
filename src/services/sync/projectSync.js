/** Exchanges project versions with the server. docs/hosting.md describes the protocol. */
import { isBodyRefused, throwUnreachable } from '../api/apiError.js';
import { applyChange } from './changes.js';
import { acknowledgePush, collectPushes, requeueProjects } from './pushes.js';

const mergeIds = (...lists) => [...new Set(lists.flat())];

const isSameCursor = (first, second) =>
  first?.revision === second?.revision &&
  first?.checkpointId === second?.checkpointId;

// Building the project schema would slow the launch, and most syncs bring nothing to validate.
const summarizeIncomingChange = async change => {
  const { summarizeChange } = await import('./summarizeChange.js').catch(
    throwUnreachable,
  );
  return summarizeChange(change);
};

export const createProjectSync = ({
  services: { backend, createUuid },
  session: { token, userId },
  transact,
  pushQueue,
  onSpaceFreed,
}) => {
  /** Validation is slow, so it runs outside the write transaction, and each row read lets the interface respond. */
  const summarizeChanges = async changes => {
    const summaries = new Map();
    for (const change of changes.filter(({ document }) => document)) {
      const row = await transact(({ getRow }) => getRow(change.id));
      const isOnDevice =
        row?.ownerId === userId && row.versionId === change.versionId;
      summaries.set(
        change.id,
        isOnDevice ? row.summary : await summarizeIncomingChange(change),
      );
    }
    return summaries;
  };

  const applyResponse = async (
    operations,
    { pushes, response, summaries, isDownloadOnly },
  ) => {
    const { state, updateState } = operations;
    const storedVersions = [];
    const invalidProjects = [];

    for (const [index, push] of pushes.entries()) {
      const { status } = response.results[index];
      if (status === 'stored') {
        await acknowledgePush(operations, push, userId);
        storedVersions.push(push);
      } else {
        pushQueue.addRefusal(push.versionId, status);
      }
    }
    for (const change of response.changes) {
      const summary = summaries.get(change.id);
      if (summary === null) {
        invalidProjects.push({ id: change.id, name: change.document.name });
      } else {
        await applyChange(operations, {
          change,
          summary,
          userId,
          createUuid,
          isDownloadOnly,
        });
        storedVersions.push(change);
      }
    }
    if (storedVersions.some(({ document }) => !document)) {
      onSpaceFreed();
    }

    const seenIds = [...storedVersions, ...invalidProjects].map(({ id }) => id);
    await updateState({
      cursor: response.cursor,
      uploadMediaIds: mergeIds(state.uploadMediaIds, response.missingMediaIds),
      downloadMediaIds: mergeIds(
        state.downloadMediaIds,
        ...storedVersions.map(({ mediaIds }) => mediaIds),
      ),
      invalidProjects: [
        ...state.invalidProjects.filter(({ id }) => !seenIds.includes(id)),
        ...invalidProjects,
      ],
    });
  };

  /** Sends one request and stores its response atomically. Resolves to `{ hasMore, mustRestart }`. */
  const exchangePage = async ({ cursor, pushes, isDownloadOnly }) => {
    const response = await backend.sync(token, { cursor, pushes });
    const summaries = await summarizeChanges(response.changes ?? []);
    return transact(async operations => {
      // Another tab stored its response first, and that one may be the newer.
      if (!isSameCursor(operations.state.cursor, cursor)) {
        return { mustRestart: true };
      }
      if (response.isCursorUnknown) {
        await requeueProjects(operations, userId);
        await operations.updateState({ cursor: null, invalidProjects: [] });
        return { mustRestart: true };
      }
      await applyResponse(operations, {
        pushes,
        response,
        summaries,
        isDownloadOnly,
      });
      return { hasMore: response.hasMore };
    });
  };

  /** Sends the first batch of `projectIds`. Resolves to `{ remainingIds, hasMore, mustRestart }`. */
  const sendBatch = async ({ projectIds, maxCount, isDownloadOnly }) => {
    const { cursor, pushes, remainingIds } = await transact(
      async operations => ({
        cursor: operations.state.cursor,
        ...(await collectPushes(operations, {
          projectIds,
          userId,
          pushQueue,
          maxCount,
        })),
      }),
    );
    try {
      return {
        remainingIds,
        ...(await exchangePage({ cursor, pushes, isDownloadOnly })),
      };
    } catch (error) {
      if (!isBodyRefused(error) || pushes.length === 0) {
        throw error;
      }
      // The whole request was refused. Sending projects singly finds the cause, so that it cannot block the others.
      if (pushes.length > 1) {
        return sendBatch({ projectIds, maxCount: 1 });
      }
      pushQueue.addRefusal(pushes[0].versionId, 'refused');
      return { remainingIds, hasMore: true };
    }
  };

  /** Pushes each pending project once, and pulls every page. An edit made meanwhile waits for the next call. */
  return async ({ isDownloadOnly = false } = {}) => {
    const listProjectIds = () =>
      isDownloadOnly ? [] : pushQueue.listSendableIds();
    let projectIds = listProjectIds();
    let isComplete = false;
    while (!isComplete) {
      const { remainingIds, hasMore, mustRestart } = await sendBatch({
        projectIds,
        isDownloadOnly,
      });
      projectIds = mustRestart ? listProjectIds() : remainingIds;
      isComplete = !mustRestart && !hasMore && projectIds.length === 0;
    }
  };
};
