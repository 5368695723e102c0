export const hasUnsentWork = sync =>
  sync.pendingProjectCount + sync.pendingUploadCount > 0;

/** Returns the key of account:states that sums up the account store's `sync`. */
export const getSyncSummaryKey = ({ account, sync }) => {
  if (!account?.isSyncEnabled) {
    return 'off';
  }
  if (sync.isSyncing) {
    return 'syncing';
  }
  if (sync.isOffline) {
    return 'offline';
  }
  if (sync.error) {
    return 'failed';
  }
  if (sync.problems.length > 0) {
    return 'incomplete';
  }
  return hasUnsentWork(sync) ||
    sync.pendingDownloadCount > 0 ||
    !sync.lastSyncAt
    ? 'waiting'
    : 'current';
};
