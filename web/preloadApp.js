import {
  NewProjectSheet,
  ProjectMenu,
} from '../src/components/Projects/lazySheets.js';
import { getTemplatePreview } from '../src/domain/editing/getTemplatePreview.js';
import { TEMPLATES } from '../src/domain/templates/index.js';
import { ROUTES } from '../src/navigation/routes.js';
import { waitForNextTask } from '../src/utils/slices.js';

// Long enough for the first screen to be painted.
const START_DELAY_MS = 200;

/** Lets taps in between the tasks. What fails to load is loaded again when it is needed. */
const runTasks = async tasks => {
  for (const runTask of tasks) {
    await Promise.allSettled([runTask()]);
    await waitForNextTask();
  }
};

const loadCanvasLibraries = async () =>
  runTasks(
    (await import('../src/navigation/canvasScreens.js')).LIBRARY_LOADERS,
  );

/** Prepares everything that the first screen leads to. */
export const preloadApp = async () => {
  await new Promise(resolve => setTimeout(resolve, START_DELAY_MS));
  await runTasks([
    NewProjectSheet.preload,
    ProjectMenu.preload,
    loadCanvasLibraries,
    ...ROUTES.map(route => route.component.preload).filter(Boolean),
    // Drawing the template picker's plans also warms the JIT for the first project that opens.
    ...TEMPLATES.map(template => () => getTemplatePreview(template.id)),
  ]);
};
