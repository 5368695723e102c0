/** Steps of the plan import. Points are `[x, y]` in pixels of the image as the app shows it. */
import { TABLES } from '../../../src/services/storage/tables.js';
import { toCanvasPoint } from '../importFixtures.js';
import { createFinalizedProject } from '../storedProjects.js';
import { pressButton } from './actions.js';
import { dragOnPlan, tapPlan } from './planActions.js';

export const openImport = (
  webApp,
  { project = createFinalizedProject(), ...options } = {},
) =>
  webApp.openPage({
    path: `/projects/${project.id}/import`,
    projects: [project],
    ...options,
  });

export const waitForStep = (page, title) =>
  page.getByRole('heading', { name: title, level: 1 }).waitFor();

export const chooseImportFile = async (
  page,
  bytes,
  buttonName = 'Choose an image or a PDF',
) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'plan',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
  return chooser;
};

/** Goes from the first step to the scale step. `cropCorners` are two opposite corners. */
export const chooseAndCrop = async (page, bytes, cropCorners) => {
  await chooseImportFile(page, bytes);
  await waitForStep(page, 'Crop and turn');
  if (cropCorners) {
    await dragOnPlan(page, ...cropCorners.map(toCanvasPoint));
  }
  await pressButton(page, 'Continue');
  await waitForStep(page, 'Set the scale');
};

export const submitScale = async (page, points, length) => {
  for (const point of points) {
    await tapPlan(page, toCanvasPoint(point));
  }
  await page.getByLabel('Real length').fill(length);
  await pressButton(page, /^(Detect walls|Continue)$/);
};

/** Goes from the first step to the review. */
export const importUntilReview = async (
  page,
  { bytes, cropCorners, points, length },
) => {
  await chooseAndCrop(page, bytes, cropCorners);
  await submitScale(page, points, length);
  await waitForStep(page, 'Check the draft');
};

/** Returns the review's `[width, depth]` in metres. */
export const readOverallSize = async page =>
  (await page.getByTestId('overall-size').innerText())
    .split('×')
    .map(parseFloat);

/** Goes from the review of several rooms to the editor, with every default. */
export const confirmDraft = async page => {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept all');
  await pressButton(page, 'Confirm and open the plan');
  await page.waitForURL(/\/plan/);
};

const readStoredValue = (page, table, keyPrefix) =>
  page.evaluate(
    ([tableName, key]) =>
      new Promise(resolve => {
        indexedDB.open('lintel').onsuccess = ({
          target: { result: database },
        }) => {
          const request = database
            .transaction(tableName)
            .objectStore(tableName)
            .get(key);
          request.onsuccess = () => resolve(request.result);
          database.close();
        };
      }),
    [table, keyPrefix + /projects\/([^/]+)/.exec(page.url())[1]],
  );

export const readStoredJob = page =>
  readStoredValue(page, TABLES.values, 'importJob:');

export const readImportedProject = page =>
  readStoredValue(page, TABLES.documents, '');
