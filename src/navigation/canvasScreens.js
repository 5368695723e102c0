// These screens share the gesture libraries. They are one chunk, because the
// bundler moves whatever two lazy chunks share into the first load.
// `require` evaluates each on its own, so that the editor does not wait for three.
export const SCREEN_LOADERS = {
  PlanEditor: () => require('../screens/PlanEditorScreen.js'),
  PlanImport: () => require('../screens/PlanImportScreen.js'),
  Viewer: () => require('../screens/ViewerScreen.js'),
};
