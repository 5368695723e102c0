import ProjectsScreen from '../screens/ProjectsScreen.js';
import { createLazyScreen } from './createLazyScreen.js';

// iOS would take a stroke on a canvas for its swipe-back gesture.
const CANVAS_OPTIONS = { gestureEnabled: false };

const createLazyRoute = (
  name,
  path,
  importModule,
  { exportName = 'default', options } = {},
) => ({
  name,
  path,
  options,
  ...createLazyScreen(async () => (await importModule())[exportName]),
});

const createProjectRoute = (name, pathSegment, importModule, settings) =>
  createLazyRoute(
    name,
    `projects/:projectId/${pathSegment}`,
    importModule,
    settings,
  );

const importPlanScreens = () => import('./planScreens.js');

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
  createProjectRoute('PlanEditor', 'plan', importPlanScreens, {
    exportName: 'PlanEditorScreen',
    options: CANVAS_OPTIONS,
  }),
  createProjectRoute('PlanImport', 'import', importPlanScreens, {
    exportName: 'PlanImportScreen',
    options: CANVAS_OPTIONS,
  }),
  createProjectRoute(
    'Viewer',
    '3d',
    () => import('../screens/ViewerScreen.js'),
    { options: CANVAS_OPTIONS },
  ),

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
