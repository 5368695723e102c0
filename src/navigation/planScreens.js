// The bundler moves whatever two lazy chunks share into the first load, so these two screens are one chunk.
export { default as PlanEditorScreen } from '../screens/PlanEditorScreen.js';
export { default as PlanImportScreen } from '../screens/PlanImportScreen.js';
