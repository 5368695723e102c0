import { lazy } from 'react';

import ProjectsScreen from '../screens/ProjectsScreen.js';

// iOS would take a stroke on a canvas for its swipe-back gesture.
const CANVAS_OPTIONS = { gestureEnabled: false };

const createLazyRoute = (name, path, loadScreen, options) => ({
  name,
  path,
  options,
  loadScreen,
  component: lazy(loadScreen),
});

const createProjectRoute = (name, pathSegment, loadScreen, options) =>
  createLazyRoute(
    name,
    `projects/:projectId/${pathSegment}`,
    loadScreen,
    options,
  );

/** Every screen with its URL. On the web, each lazy screen is a chunk outside the first load. */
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
  createProjectRoute(
    'PlanEditor',
    'plan',
    () => import('../screens/PlanEditorScreen.js'),
    CANVAS_OPTIONS,
  ),
  createProjectRoute(
    'PlanImport',
    'import',
    () => import('../screens/PlanImportScreen.js'),
    CANVAS_OPTIONS,
  ),
  createProjectRoute(
    'Viewer',
    '3d',
    () => import('../screens/ViewerScreen.js'),
    CANVAS_OPTIONS,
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
