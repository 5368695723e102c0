const EDIT_DEBOUNCE_MS = 3000;
const MAX_EDIT_DELAY_MS = 30_000;
const POLL_INTERVAL_MS = 60_000;
const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120_000;

// Jitter keeps devices from returning together after an outage.
const getBackoffMs = attemptCount =>
  Math.min(MIN_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS) *
  (1 - Math.random() / 4);

/**
 * Calls `sync` at once, after edits, on a network or foreground change, after a
 * failure and at intervals. `onStatus` receives some of `{ isSyncing, isOffline, error }`.
 */
export const startSyncScheduler = ({
  sync,
  network,
  subscribeToEdits,
  onStatus,
}) => {
  const timers = {};
  let activeRun = null;
  let isRerunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let mediaWaitCount = 0;

  const clearTimers = (names = Object.keys(timers)) =>
    names.forEach(name => {
      clearTimeout(timers[name]);
      delete timers[name];
    });

  const setTimer = (name, callback, delayMs) => {
    clearTimers([name]);
    if (!isStopped && delayMs < Infinity) {
      timers[name] = setTimeout(callback, delayMs);
    }
  };

  const getPollDelayMs = () => {
    if (!network.isForeground()) {
      return Infinity;
    }
    return mediaWaitCount > 0
      ? Math.min(getBackoffMs(mediaWaitCount), POLL_INTERVAL_MS)
      : POLL_INTERVAL_MS;
  };

  const runOnce = async () => {
    clearTimers();
    onStatus({ isSyncing: true });
    try {
      const { tombstoneDelayMs, isAwaitingMedia } = await sync();
      failureCount = 0;
      mediaWaitCount = isAwaitingMedia ? mediaWaitCount + 1 : 0;
      setTimer(
        'next',
        syncIfOnline,
        Math.min(tombstoneDelayMs, getPollDelayMs()),
      );
      onStatus({ isSyncing: false, isOffline: false, error: null });
    } catch (error) {
      failureCount += 1;
      setTimer(
        'next',
        syncIfOnline,
        Math.max(getBackoffMs(failureCount), error.retryAfterMs ?? 0),
      );
      onStatus({ isSyncing: false, error });
    }
  };

  const runUntilCurrent = async () => {
    while (isRerunRequested && !isStopped) {
      isRerunRequested = false;
      await runOnce();
    }
    activeRun = null;
  };

  const syncNow = () => {
    isRerunRequested = true;
    activeRun ??= runUntilCurrent();
    return activeRun;
  };

  const syncIfOnline = async () => {
    const isOnline = await network.isOnline();
    onStatus({ isOffline: !isOnline });
    if (isOnline) {
      await syncNow();
    }
  };

  const pushEdits = () => {
    clearTimers(['debounce', 'deadline']);
    // An edit does not shorten a backoff; the retry sends it.
    if (failureCount === 0 || activeRun) {
      syncIfOnline();
    }
  };

  const subscriptions = [
    network.subscribe(() => {
      failureCount = 0;
      syncIfOnline();
    }),
    subscribeToEdits(() => {
      setTimer('debounce', pushEdits, EDIT_DEBOUNCE_MS);
      if (!timers.deadline) {
        setTimer('deadline', pushEdits, MAX_EDIT_DELAY_MS);
      }
    }),
  ];
  syncIfOnline();

  return {
    /** Tries even when the system reports no connection. Resolves when the sync has succeeded or failed. */
    syncNow,

    stop: () => {
      isStopped = true;
      clearTimers();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
};
