import '../support/native/phoneGraphicsModules.js';

import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../src/navigation/routes.js';
import { createQuickProject } from '../support/documents/documentOptions.js';
import { imageSource } from '../support/native/phoneImageModules.js';
import { renderApp } from '../support/native/renderApp.js';
import { createFinalizedTemplate } from '../support/storedProjects.js';

const EXPECTED_TEXTS = {
  Projects: '1 project',
  Account: 'Account',
  Settings: 'Language',
  PlanEditor: 'Measure',
  PlanImport: /Take a photo/,
  Viewer: 'Open model',
  Estimate: 'Foundations',
  QuickEstimate: 'Add a room',
  Calibration: 'Reference item',
  PriceList: 'Cement, 50 kg bag',
  BuildingMethod: 'Way of building',
  Materials: /^Cement/,
  Export: 'Share PDF',
};

const studio = createFinalizedTemplate('studio');

test.each(ROUTES)('$name renders', async ({ name, path }) => {
  await renderApp({
    project: name === 'QuickEstimate' ? createQuickProject() : studio,
    routeName: name,
    params: path.includes(':projectId') ? {} : { projectId: undefined },
    services: { imageSource, sharing: { hasShareSheet: () => true } },
  });

  expect(await screen.findAllByText(EXPECTED_TEXTS[name])).not.toHaveLength(0);
});
