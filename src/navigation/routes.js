import { createLazyComponent } from '../components/App/createLazyComponent.js';
import LoadingState from '../components/Common/LoadingState.js';
import ProjectsScreen from '../screens/ProjectsScreen.js';

const createLazyRoute = (name, path, importModule) => ({
  name,
  path,
  component: createLazyComponent(importModule, <LoadingState />),
});

const createProjectRoute = (name, pathSegment, importModule) =>
  createLazyRoute(name, `projects/:projectId/${pathSegment}`, importModule);

const createCanvasRoute = (name, pathSegment) => ({
  ...createProjectRoute(name, pathSegment, async () =>
    (await import('./canvasScreens.js')).SCREEN_LOADERS[name](),
  ),
  showsPendingEdits: true,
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
  createCanvasRoute('PlanEditor', 'plan'),
  createCanvasRoute('PlanImport', 'import'),
  createCanvasRoute('Viewer', '3d'),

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
