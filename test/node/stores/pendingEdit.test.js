/** The time between showing a plan edit and storing it with its estimate. */
import { test } from 'node:test';
import { setImmediate as flushTasks } from 'node:timers/promises';
import { expect } from 'expect';

import { MAX_DOCUMENT_BYTES } from '../../../src/constants/limits.js';
import { finalizeEdit } from '../../../src/domain/editing/finalizeEdit.js';
import { buildTemplateFields } from '../../../src/domain/templates/index.js';
import { installAnimationFrames } from '../../support/animationFrames.js';
import { openNewProject, setPitch } from '../../support/openProject.js';
import { waitUntil } from '../../support/waitUntil.js';

const paintFrame = installAnimationFrames();

const DEFERRED = { defersEstimate: true };
const steepenRoof = setPitch(45);

const waitForEstimate = async getEditor => {
  await paintFrame();
  await waitUntil(() => !getEditor().isEstimatePending);
};

const startEdit = async serviceOverrides => {
  const app = await openNewProject(
    buildTemplateFields('studio'),
    serviceOverrides,
  );
  const originalProject = app.getEditor().project;
  app.getEditor().applyEdit(steepenRoof, DEFERRED);
  return {
    ...app,
    originalProject,
    expectedProject: finalizeEdit(
      originalProject,
      steepenRoof(originalProject),
    ),
  };
};

test('the house changes before its estimate does', async () => {
  const { getEditor, originalProject } = await startEdit();
  expect(getEditor().project).toEqual(steepenRoof(originalProject));
});

test('after the frame the edit has its estimate, on screen and in storage', async () => {
  const { getEditor, readStoredProject, expectedProject } = await startEdit();
  await waitForEstimate(getEditor);
  expect(getEditor().project).toEqual(expectedProject);
  expect(await readStoredProject()).toEqual(expectedProject);
});

test('flushSaves stores the edit without a frame', async () => {
  const { getEditor, readStoredProject, expectedProject } = await startEdit();
  await getEditor().flushSaves();
  expect(await readStoredProject()).toEqual(expectedProject);
});

test('opening another project stores the edit', async () => {
  const app = await startEdit();
  await app.getEditor().openProject(app.otherProjectId);
  expect(await app.readStoredProject()).toEqual(app.expectedProject);
});

test('a change without history does not store the old estimate', async () => {
  const { getEditor, readStoredProject, expectedProject } = await startEdit();
  getEditor().updateWithoutHistory({ name: 'Renamed' });
  await flushTasks();
  expect(await readStoredProject()).toEqual({
    ...expectedProject,
    name: 'Renamed',
  });
});

test('a closing tab counts the edit as unsaved', async () => {
  let hasUnsavedEdits;
  await startEdit({
    guardUnload: callback => {
      hasUnsavedEdits = callback;
    },
  });
  expect(hasUnsavedEdits()).toBe(true);
});

test('a version stored from elsewhere during the frame becomes a conflict copy', async () => {
  const app = await startEdit();
  await app.projects.updateProject(app.projectId, { name: 'Elsewhere' });
  await waitForEstimate(app.getEditor);
  const rows = await app.services.projectRepository.listRows();
  expect(await app.readStoredProject()).toEqual(app.expectedProject);
  expect(rows.map(row => row.summary.name)).toContain(
    'Elsewhere (conflict copy)',
  );
});

test('an undo and a redo within the frame end on the edit with its estimate', async () => {
  const { getEditor, readStoredProject, expectedProject } = await startEdit();
  getEditor().undo();
  getEditor().redo();
  await waitForEstimate(getEditor);
  expect(await readStoredProject()).toEqual(expectedProject);
});

test('a pending estimate does not overwrite a later edit', async () => {
  const { getEditor } = await startEdit();
  const laterProject = getEditor().applyEdit(setPitch(20));
  await paintFrame();
  await getEditor().flushSaves();
  expect(getEditor().project).toBe(laterProject);
});

test('a run of quick edits is saved every few seconds', async t => {
  t.mock.timers.enable({ apis: ['Date'] });
  const { getEditor, readStoredProject, expectedProject } = await startEdit();
  t.mock.timers.tick(3000);
  getEditor().applyEdit(setPitch(20), DEFERRED);
  await flushTasks();
  expect(await readStoredProject()).toEqual(expectedProject);
});

test('an edit whose estimate throws is taken back and reported', async () => {
  const { getEditor } = await openNewProject(buildTemplateFields('studio'));
  const originalState = getEditor();
  getEditor().applyEdit(project => ({ ...project, roof: null }), DEFERRED);
  expect(getEditor().flushSaves).toThrow(TypeError);
  expect(getEditor()).toEqual({
    ...originalState,
    saveError: expect.any(TypeError),
  });
});

test('an edit over the size limit is refused at once', async () => {
  const { getEditor } = await openNewProject();
  const name = 'x'.repeat(MAX_DOCUMENT_BYTES);
  expect(
    getEditor().applyEdit(project => ({ ...project, name }), DEFERRED),
  ).toMatchObject({ messageKey: 'common:refusals.projectTooLarge' });
});
