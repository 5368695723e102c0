import { createMediaSync } from './mediaSync.js';
import { createProjectSync } from './projectSync.js';
import { createPushQueue } from './pushQueue.js';
import { createSyncTransactor, rewindCursor } from './syncState.js';

/**
 * Syncs one account when it is told to; it has no timers. `session` is `{ userId, token }`.
 * `onStatus` receives some of `{ lastSyncAt, pendingProjectCount, pendingUploadCount, pendingDownloadCount, problems }`.
 */
export const createSyncEngine = ({ services, session, onStatus }) => {
  const { projectRepository } = services;
  const { userId } = session;
  const transactAsUser = createSyncTransactor(projectRepository, userId);
  let isClosed = false;
  let isQueueLoaded = false;
  let isSpaceFreed = false;
  let lastRun = Promise.resolve();

  // Every step of a run starts or ends with a transaction, so this is where closing stops it.
  const transact = async callback => {
    if (isClosed) {
      throw new Error('The sync engine is closed.');
    }
    return transactAsUser(callback);
  };

  const pushQueue = createPushQueue({
    projectRepository,
    userId,
    onChange: () => onStatus({ pendingProjectCount: pushQueue.countRows() }),
  });
  const mediaSync = createMediaSync({ services, session, transact });
  const syncProjects = createProjectSync({
    services,
    session,
    transact,
    pushQueue,
    onSpaceFreed: () => {
      isSpaceFreed = true;
    },
  });

  const listRefusalProblems = () => [
    ...pushQueue.listProblems(),
    ...mediaSync.listProblems(),
  ];

  const clearRefusals = () => {
    pushQueue.clearRefusals();
    mediaSync.clearRefusals();
  };

  const reportStatus = async () => {
    const state = await transact(operations => operations.state);
    onStatus({
      lastSyncAt: state.lastSyncAt,
      pendingProjectCount: pushQueue.countRows(),
      pendingUploadCount: state.uploadMediaIds.length,
      pendingDownloadCount: state.downloadMediaIds.length,
      problems: [
        ...listRefusalProblems(),
        ...state.invalidProjects.map(project => ({
          ...project,
          reason: 'invalid',
        })),
      ],
    });
  };

  /** Runs tasks one at a time, and reports the status after each. */
  const runTask = task => {
    const run = lastRun.then(async () => {
      if (!isQueueLoaded) {
        await pushQueue.loadRows();
        isQueueLoaded = true;
      }
      return task().finally(reportStatus);
    });
    lastRun = run.catch(() => {});
    return run;
  };

  const syncAll = async () => {
    isSpaceFreed = false;
    await syncProjects();
    if (isSpaceFreed && listRefusalProblems().length > 0) {
      clearRefusals();
      await syncProjects();
    }
    await reportStatus();
    await mediaSync.downloadFiles().finally(mediaSync.uploadFiles);
    return transact(async ({ state, updateState }) => {
      await updateState({ lastSyncAt: new Date().toISOString() });
      return {
        tombstoneDelayMs: pushQueue.getTombstoneDelayMs(),
        isAwaitingMedia: state.downloadMediaIds.length > 0,
      };
    });
  };

  return {
    loadStatus: () => runTask(async () => {}),

    /** Resolves to `{ tombstoneDelayMs, isAwaitingMedia }`, which say when to sync again. */
    sync: () => runTask(syncAll),

    /** Makes the next sync try the refused and the invalid projects again. */
    resetProblems: () =>
      runTask(async () => {
        clearRefusals();
        await pushQueue.loadRows();
        await transact(
          operations =>
            operations.state.invalidProjects.length > 0 &&
            rewindCursor(operations, userId),
        );
      }),

    /** Stores every version and image that only the server has, and uploads nothing. */
    downloadAll: () =>
      runTask(async () => {
        await transact(operations => rewindCursor(operations, userId));
        await syncProjects({ isDownloadOnly: true });
        await mediaSync.downloadFiles();
      }),

    close: () => {
      isClosed = true;
      pushQueue.close();
    },
  };
};
