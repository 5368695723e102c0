import { ROUTES } from '../src/navigation/routes.js';

// Long enough for the projects list to render first.
const START_DELAY_MS = 1000;

const waitMilliseconds = duration =>
  new Promise(resolve => setTimeout(resolve, duration));

/** Loads each lazy screen in its own task. One that fails is loaded again when it is opened. */
export const preloadScreens = async () => {
  await waitMilliseconds(START_DELAY_MS);
  for (const { loadScreen } of ROUTES) {
    await Promise.allSettled([loadScreen?.()]);
    await waitMilliseconds(0);
  }
};
