import { Workbox } from 'workbox-window';

/**
 * Caches the app for offline use and returns the `appUpdates` service. A new
 * version waits until the user accepts it, so no open form is reloaded.
 */
export const registerServiceWorker = () => {
  // Some private windows and in-app browsers have no service workers.
  if (!navigator.serviceWorker) {
    return undefined;
  }
  const workbox = new Workbox('/service-worker.js');
  const update = new Promise(resolve =>
    workbox.addEventListener('waiting', resolve),
  );
  const registration = workbox.register();

  return {
    waitForUpdate: () => update,

    installUpdate: async () => {
      // No worker is waiting if another tab has already accepted the update.
      if ((await registration).waiting) {
        await new Promise(resolve => {
          workbox.addEventListener('controlling', resolve);
          workbox.messageSkipWaiting();
        });
      }
      window.location.reload();
    },
  };
};
