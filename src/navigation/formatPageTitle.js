const TITLE_KEYS = {
  Account: 'account:title',
  Settings: 'settings:title',
  PlanEditor: 'projects:kinds.plan',
  PlanImport: 'planImport:steps.source',
  Viewer: 'viewer:title',
  Estimate: 'estimate:title',
  QuickEstimate: 'estimate:quick.title',
  Calibration: 'estimate:calibration.title',
  PriceList: 'estimate:prices.title',
  BuildingMethod: 'estimate:method.title',
  Materials: 'estimate:materials.title',
  Export: 'documents:screen.title',
};

/** Returns the title of the browser's tab. */
export const formatPageTitle = (route, t) =>
  [TITLE_KEYS[route?.name], 'common:appName']
    .filter(Boolean)
    .map(key => t(key))
    .join(' · ');
