import { useSyncExternalStore } from 'react';

const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;

const subscribeToClock = onTick => {
  const interval = setInterval(onTick, SECOND_MS);
  return () => clearInterval(interval);
};

// Read from the clock, because timers stop while the app is in the background.
const getSecondsUntil = deadline =>
  Math.max(0, Math.ceil((deadline - Date.now()) / SECOND_MS));

/** Returns the time left until the epoch time `deadline` as "m:ss", or null once it has passed. */
export const useCountdown = (deadline = 0) => {
  const secondsLeft = useSyncExternalStore(subscribeToClock, () =>
    getSecondsUntil(deadline),
  );
  const minutes = Math.floor(secondsLeft / SECONDS_PER_MINUTE);
  const seconds = String(secondsLeft % SECONDS_PER_MINUTE).padStart(2, '0');
  return secondsLeft > 0 ? `${minutes}:${seconds}` : null;
};
