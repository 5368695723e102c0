// These screens share the gesture libraries. They are one chunk, because the
// bundler moves whatever two lazy chunks share into the first load.
// `require` evaluates each on its own, so that the editor does not wait for three.
export const SCREEN_LOADERS = {
  PlanEditor: () => require('../screens/PlanEditorScreen.js'),
  PlanImport: () => require('../screens/PlanImportScreen.js'),
  Viewer: () => require('../screens/ViewerScreen.js'),
};

/** Evaluated together with a screen, these would hold up a tap for too long. */
export const LIBRARY_LOADERS = [
  () => require('react-native-reanimated'),
  () => require('react-native-gesture-handler'),
  () => require('three'),
];
