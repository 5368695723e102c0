import { setTimeout as sleep } from 'node:timers/promises';

/** Gives Node a `requestAnimationFrame`, and returns `paintFrame()`, without which no frame comes. */
export const installAnimationFrames = () => {
  const callbacks = [];
  globalThis.requestAnimationFrame = callback => callbacks.push(callback);
  return async () => {
    callbacks.splice(0).forEach(callback => callback());
    await sleep(0);
  };
};
