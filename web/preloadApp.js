import { getTemplatePreview } from '../src/domain/editing/getTemplatePreview.js';
import { TEMPLATES } from '../src/domain/templates/index.js';
import { ROUTES } from '../src/navigation/routes.js';

// Long enough for the first screen to be painted.
const START_DELAY_MS = 200;

const PRELOAD_TASKS = [
  ...ROUTES.map(route => route.loadScreen).filter(Boolean),
  // Drawing the template picker's plans also warms the JIT for the first project that opens.
  ...TEMPLATES.map(template => () => getTemplatePreview(template.id)),
];

const waitMilliseconds = duration =>
  new Promise(resolve => setTimeout(resolve, duration));

/** Prepares the screens after the first, and lets taps in between. A screen that fails to load is loaded again when it is opened. */
export const preloadApp = async () => {
  await waitMilliseconds(START_DELAY_MS);
  for (const runTask of PRELOAD_TASKS) {
    await Promise.allSettled([runTask()]);
    await waitMilliseconds(0);
  }
};
