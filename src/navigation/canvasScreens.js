// These screens share the gesture libraries. They are one chunk, because the
// bundler moves whatever two lazy chunks share into the first load.
export { default as PlanEditorScreen } from '../screens/PlanEditorScreen.js';
export { default as PlanImportScreen } from '../screens/PlanImportScreen.js';
export { default as ViewerScreen } from '../screens/ViewerScreen.js';
