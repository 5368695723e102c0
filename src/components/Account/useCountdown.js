import { useEffect, useReducer } from 'react';

const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;

/** Returns the time left until the epoch time `deadline` as "m:ss", or null once it has passed. */
export const useCountdown = (deadline = 0) => {
  const [, rerender] = useReducer(count => count + 1, 0);
  // Read from the clock, because timers stop while the app is in the background.
  const secondsLeft = Math.ceil((deadline - Date.now()) / SECOND_MS);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(rerender, SECOND_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  const minutes = Math.floor(secondsLeft / SECONDS_PER_MINUTE);
  const seconds = String(secondsLeft % SECONDS_PER_MINUTE).padStart(2, '0');
  return isRunning ? `${minutes}:${seconds}` : null;
};
