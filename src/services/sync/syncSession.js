import { createSyncEngine } from './syncEngine.js';
import { startSyncScheduler } from './syncScheduler.js';

export const INITIAL_SYNC_STATUS = {
  isSyncing: false,
  isOffline: false,
  error: null,
  lastSyncAt: null,
  pendingProjectCount: 0,
  pendingUploadCount: 0,
  pendingDownloadCount: 0,
  // `{ id, name?, reason }`, where `reason` is a key of account:problems.
  problems: [],
};

/** Runs the engine for one token, on a schedule if `isSyncEnabled`. After `stop` it reports nothing. */
export const startSyncSession = ({
  services,
  userId,
  token,
  isSyncEnabled,
  onStatus,
}) => {
  let isStopped = false;
  const reportStatus = changes => !isStopped && onStatus(changes);

  const engine = createSyncEngine({
    services,
    session: { userId, token },
    onStatus: reportStatus,
  });
  engine.loadStatus().catch(error => reportStatus({ error }));
  const scheduler = isSyncEnabled
    ? startSyncScheduler({
        sync: engine.sync,
        network: services.network,
        subscribeToEdits: services.projectRepository.subscribeToEdits,
        onStatus: reportStatus,
      })
    : null;

  return {
    userId,
    token,
    isSyncEnabled,
    downloadAll: engine.downloadAll,

    syncNow: async () => {
      await engine.resetProblems();
      await scheduler?.syncNow();
    },

    stop: () => {
      isStopped = true;
      scheduler?.stop();
      engine.close();
    },
  };
};
