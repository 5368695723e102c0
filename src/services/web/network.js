export const network = {
  isOnline: async () => navigator.onLine,

  isForeground: () => !document.hidden,

  /** Calls `listener` when the connection changes, and when the tab is shown or hidden. */
  subscribe: listener => {
    const controller = new AbortController();
    // visibilitychange bubbles from the document.
    for (const type of ['online', 'offline', 'visibilitychange']) {
      window.addEventListener(type, () => listener(), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};
