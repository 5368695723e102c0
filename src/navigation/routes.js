import ProjectsScreen from '../screens/ProjectsScreen.js';
import { createLazyScreen } from './createLazyScreen.js';

const createLazyRoute = (name, path, importModule, exportName = 'default') => ({
  name,
  path,
  ...createLazyScreen(async () => (await importModule())[exportName]),
});

const createProjectRoute = (name, pathSegment, importModule, exportName) =>
  createLazyRoute(
    name,
    `projects/:projectId/${pathSegment}`,
    importModule,
    exportName,
  );

const createCanvasRoute = (name, pathSegment, exportName) => ({
  ...createProjectRoute(
    name,
    pathSegment,
    () => import('./canvasScreens.js'),
    exportName,
  ),
  // iOS would take a stroke on the canvas for its swipe-back gesture.
  options: { gestureEnabled: false },
});

/** Every screen with its URL. On the web, lazy screens are outside the first load. */
export const ROUTES = [
  { name: 'Projects', path: '', component: ProjectsScreen },
  createLazyRoute(
    'Account',
    'account',
    () => import('../screens/AccountScreen.js'),
  ),
  createLazyRoute(
    'Settings',
    'settings',
    () => import('../screens/PreferencesScreen.js'),
  ),

  // The plan
  createCanvasRoute('PlanEditor', 'plan', 'PlanEditorScreen'),
  createCanvasRoute('PlanImport', 'import', 'PlanImportScreen'),
  createCanvasRoute('Viewer', '3d', 'ViewerScreen'),

  // The estimate
  createProjectRoute(
    'Estimate',
    'estimate',
    () => import('../screens/EstimateScreen.js'),
  ),
  createProjectRoute(
    'QuickEstimate',
    'quick',
    () => import('../screens/QuickEstimateScreen.js'),
  ),
  createProjectRoute(
    'Calibration',
    'calibration',
    () => import('../screens/CalibrationScreen.js'),
  ),
  createProjectRoute(
    'PriceList',
    'prices',
    () => import('../screens/PriceListScreen.js'),
  ),
  createProjectRoute(
    'BuildingMethod',
    'method',
    () => import('../screens/BuildingMethodScreen.js'),
  ),
  createProjectRoute(
    'Materials',
    'materials',
    () => import('../screens/MaterialsScreen.js'),
  ),
  createProjectRoute(
    'Export',
    'export',
    () => import('../screens/ExportScreen.js'),
  ),
];

/** Loads every lazy screen, one at a time. One that fails is loaded again when it is opened. */
export const preloadScreens = async () => {
  for (const { loadScreen } of ROUTES) {
    await Promise.allSettled([loadScreen?.()]);
  }
};
