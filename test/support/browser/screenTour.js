/**
 * Tours of every route and main sheet, in French, whose labels are the longest.
 * A tour awaits `inspect(page, viewName)` on each view.
 */
import { durations } from '../../../src/constants/theme.js';
import {
  calibratePrices,
  refreshEstimate,
} from '../../../src/domain/estimate/index.js';
import { createI18n } from '../../../src/locales/createI18n.js';
import { drawHouseImage, toCanvasPoint } from '../importFixtures.js';
import { encodePng } from '../planImage.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from '../storedProjects.js';
import { waitForText } from './actions.js';
import { chooseImportFile, waitForStep } from './importActions.js';
import { chooseTool, tapPlan } from './planActions.js';
import { showView, waitForScene } from './viewerActions.js';

const { t } = createI18n('fr');

const PROJECT_FIELDS = {
  name: 'Villa de la famille Ouédraogo à Bobo-Dioulasso',
  currency: 'XOF',
};
// At local prices its total has eight digits.
const VILLA = refreshEstimate(
  calibratePrices(createFinalizedTemplate('villa', PROJECT_FIELDS), 'cement', {
    price: 5500,
  }),
);
const STUDIO = createFinalizedTemplate('studio', PROJECT_FIELDS);
const BLANK = createFinalizedProject(PROJECT_FIELDS);
const QUICK = createFinalizedProject({ ...PROJECT_FIELDS, kind: 'quick' });

export const waitForAnimations = page =>
  page.evaluate(async pressOutMs => {
    // A released control stays dim for this long before it starts to fade.
    await new Promise(resolve => setTimeout(resolve, pressOutMs));
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 2000 }),
    );
    await new Promise(requestAnimationFrame);
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(animation => animation.finished),
    );
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, durations.pressOut);

const startTour = async ({ webApp, inspect }, path, projects = []) => {
  const page = await webApp.openPage({ path, projects, locale: 'fr-FR' });
  const press = (key, parameters) =>
    page
      .getByRole('button', { name: t(key, parameters) })
      .last()
      .click();
  const visit = async viewName => {
    await page.getByRole('heading').first().waitFor();
    await waitForAnimations(page);
    await inspect(page, viewName);
  };
  const visitSheet = async (viewName, key, parameters) => {
    await press(key, parameters);
    await visit(viewName);
    await press('common:actions.close');
  };
  const visitScreen = async (viewName, screenPath, titleKey) => {
    await page.goto(screenPath);
    await waitForStep(page, t(titleKey));
    await visit(viewName);
  };
  return { page, press, visit, visitSheet, visitScreen };
};

const startProjectTour = (context, project, segment) =>
  startTour(context, `/projects/${project.id}/${segment}`, [project]);

const tourProjects = async context => {
  const emptyTour = await startTour(context, '/');
  await waitForText(emptyTour.page, t('projects:empty.title'));
  await emptyTour.visit('no projects');

  const tour = await startTour(context, '/', [VILLA, QUICK]);
  await waitForText(tour.page, VILLA.name);
  await tour.visit('projects');
  await tour.visitSheet('project menu', 'projects:menu', VILLA);
  await tour.press('projects:newProject');
  await tour.visit('new project');
  await tour.visitSheet('templates', 'projects:starts.template.hint');
  await tour.visitScreen('settings', '/settings', 'settings:title');
  await tour.page.goto('/projects/unknown/plan');
  await waitForText(tour.page, t('projects:open.missing.title'));
  await tour.visit('missing project');
};

const tourAccount = async context => {
  const email = 'famille.ouedraogo.bobo@example.com';
  const { page, press, visit } = await startTour(context, '/account');
  await page.getByRole('textbox').fill(email);
  await visit('sign-in');
  await press('account:signIn.sendCode');
  await waitForText(page, t('account:code.title'));
  await visit('code');
  await page
    .getByLabel(t('account:code.label'))
    .fill(await context.server.inbox.readCode(email));
  await waitForText(page, t('account:states.current'));
  await visit('signed in');
  await press('account:delete.action');
  await visit('account deletion');
};

const tourEditor = async context => {
  const villaTour = await startProjectTour(context, VILLA, 'plan');
  await waitForStep(villaTour.page, VILLA.name);
  await villaTour.visit('villa plan');

  const tour = await startProjectTour(context, BLANK, 'plan');
  const { page, press, visit, visitSheet } = tour;
  await chooseTool(page, t('plan:tools.room'));
  await visit('blank plan');
  await page.getByLabel(t('plan:newRoom.width')).fill('5');
  await page.getByLabel(t('plan:newRoom.depth')).fill('4');
  await press('plan:newRoom.add');
  await visit('room panel');
  await press('plan:room.walls.top');
  await visit('wall panel');
  await visitSheet('door panel', 'plan:wall.add.door');
  await chooseTool(page, t('plan:tools.wall'));
  await visit('wall tool');
  await visitSheet('wall settings', 'plan:settings.wall');
  await visitSheet('level options', 'plan:levels.options');
  await visitSheet('new level', 'plan:levels.add');
  await visitSheet('plan checks', 'checks:title');
};

const tourImport = async context => {
  const tour = await startProjectTour(context, BLANK, 'import');
  const { page, press } = tour;
  const visitStep = async step => {
    await waitForStep(page, t(`planImport:steps.${step}`));
    await tour.visit(`import ${step}`);
  };
  await visitStep('source');
  const bytes = encodePng(drawHouseImage());
  await chooseImportFile(page, bytes, t('planImport:source.choose'));
  await visitStep('crop');
  await press('common:actions.continue');
  await tapPlan(page, toCanvasPoint([100, 100]));
  await tapPlan(page, toCanvasPoint([500, 100]));
  await page.getByLabel(t('planImport:scale.length')).fill('4');
  await visitStep('scale');
  await press('planImport:scale.detect');
  await visitStep('review');
  await press('common:actions.continue');
  await visitStep('rooms');
  await press('planImport:rooms.acceptRest');
  await visitStep('details');
};

const tourViewer = async context => {
  const tour = await startProjectTour(context, STUDIO, '3d');
  await waitForScene(tour.page);
  await tour.visit('overview');
  await tour.visitSheet('roof', 'viewer:roof.title');
  await tour.visitSheet('finishes', 'viewer:finishes.title');
  await tour.visitSheet('snapshots', 'viewer:snapshots.title');
  await showView(tour.page, t('viewer:views.eyeLevel'));
  await tour.visit('eye level');
};

const ESTIMATE_TITLE_KEYS = {
  estimate: 'estimate:title',
  calibration: 'estimate:calibration.title',
  prices: 'estimate:prices.title',
  method: 'estimate:method.title',
  materials: 'estimate:materials.title',
  export: 'documents:screen.title',
};

const tourEstimate = async context => {
  const tour = await startTour(context, '/', [STUDIO, QUICK]);
  for (const [segment, key] of Object.entries(ESTIMATE_TITLE_KEYS)) {
    await tour.visitScreen(segment, `/projects/${STUDIO.id}/${segment}`, key);
    if (segment === 'estimate') {
      await tour.visitSheet('new line', 'estimate:line.add');
    }
  }
  const quickPath = `/projects/${QUICK.id}/quick`;
  await tour.visitScreen('quick estimate', quickPath, 'estimate:quick.title');
  await tour.press('estimate:quick.addRoom');
  await tour.visit('new quick room');
};

/** Each takes `{ webApp, server, inspect }`, where `server` is from `startRealServer`. */
export const TOURS = {
  'the projects list and Settings': tourProjects,
  'the account': tourAccount,
  'the plan editor': tourEditor,
  'the plan import': tourImport,
  'the 3D viewer': tourViewer,
  'the estimate and Export': tourEstimate,
};
