import { test } from 'node:test';
import { setImmediate as flushTasks } from 'node:timers/promises';
import { expect } from 'expect';

import { MAX_DOCUMENT_BYTES } from '../../../src/constants/limits.js';
import {
  calibratePrices,
  getEstimateSettings,
  summarizeEstimate,
  updateEstimateSettings,
} from '../../../src/domain/estimate/index.js';
import { buildTemplateFields } from '../../../src/domain/templates/index.js';
import { Refusal } from '../../../src/utils/refusal.js';
import { installAnimationFrames } from '../../support/animationFrames.js';
import { createCalibratedHouse } from '../../support/estimates.js';
import { openNewProject, setPitch } from '../../support/openProject.js';

installAnimationFrames();

const setContingency = contingencyPct => project => ({
  ...project,
  contingencyPct,
});

const calibrateCement = project =>
  calibratePrices(project, 'cement', { price: 12 });

test('saves an edit without a timer', async () => {
  const { getEditor, readStoredProject } = await openNewProject();
  getEditor().applyEdit(setContingency(5));
  await flushTasks();
  expect((await readStoredProject()).contingencyPct).toBe(5);
});

test('saves the last of many rapid edits, with no conflict copy', async () => {
  const { services, getEditor, readStoredProject } = await openNewProject();
  [1, 2, 3].forEach(percent => getEditor().applyEdit(setContingency(percent)));
  await getEditor().flushSaves();
  expect((await readStoredProject()).contingencyPct).toBe(3);
  expect(await services.projectRepository.listRows()).toHaveLength(2);
});

test('undo restores and saves the previous document', async () => {
  const { getEditor, readStoredProject } = await openNewProject();
  const originalProject = getEditor().project;
  getEditor().applyEdit(setPitch(35));
  await getEditor().flushSaves();
  getEditor().undo();
  await getEditor().flushSaves();
  expect(await readStoredProject()).toEqual(originalProject);
});

test('redo applies an undone edit again', async () => {
  const { getEditor } = await openNewProject();
  getEditor().applyEdit(setPitch(35));
  getEditor().undo();
  getEditor().redo();
  expect(getEditor().project.roof.pitchDeg).toBe(35);
});

test('undo keeps a change made without history', async () => {
  const { getEditor } = await openNewProject();
  getEditor().applyEdit(setPitch(35));
  getEditor().updateWithoutHistory({ name: 'Renamed' });
  getEditor().undo();
  expect(getEditor().project).toMatchObject({
    name: 'Renamed',
    roof: { pitchDeg: 25 },
  });
});

test('a refused edit adds no undo step', async () => {
  const { getEditor } = await openNewProject();
  getEditor().applyEdit(() => new Refusal('common:refusals.required'));
  expect(getEditor().undoStack).toEqual([]);
});

test('refuses an edit that exceeds the document size limit', async () => {
  const { getEditor } = await openNewProject();
  const result = getEditor().applyEdit(project => ({
    ...project,
    exportSettings: { padding: 'é'.repeat(MAX_DOCUMENT_BYTES / 2) },
  }));
  expect(result.messageKey).toBe('common:refusals.projectTooLarge');
});

test('reports a full storage', async () => {
  const { services, getEditor } = await openNewProject();
  services.database.isFull = true;
  getEditor().applyEdit(setContingency(5));
  await getEditor().flushSaves();
  expect(getEditor().saveError.messageKey).toBe('common:refusals.storageFull');
});

test('an edit that failed to save survives opening another project', async () => {
  const { services, getEditor, otherProjectId, readStoredProject } =
    await openNewProject();
  services.database.isFull = true;
  getEditor().applyEdit(setContingency(5));
  await getEditor().flushSaves();
  await getEditor().openProject(otherProjectId);
  services.database.isFull = false;
  await getEditor().flushSaves();
  expect((await readStoredProject()).contingencyPct).toBe(5);
});

test('leaving during a load changes nothing in storage', async () => {
  const { services, getEditor, projectId, otherProjectId } =
    await openNewProject();
  const storedBefore =
    await services.projectRepository.loadProject(otherProjectId);
  await Promise.all([
    getEditor().openProject(otherProjectId),
    getEditor().openProject(projectId),
  ]);
  expect(getEditor().project.name).toBe('First');
  expect(await services.projectRepository.loadProject(otherProjectId)).toEqual(
    storedBefore,
  );
});

test('a version stored from elsewhere replaces the project and clears its history', async () => {
  const { projects, getEditor, projectId } = await openNewProject();
  getEditor().applyEdit(setPitch(35));
  await getEditor().flushSaves();
  await projects.updateProject(projectId, { name: 'Renamed' });
  await flushTasks();
  expect(getEditor()).toMatchObject({
    project: { name: 'Renamed', roof: { pitchDeg: 35 } },
    undoStack: [],
  });
});

test('does not open a document of a newer format', async () => {
  const { services, getEditor, otherProjectId } = await openNewProject();
  await services.projectRepository.transact(({ putDocument }) =>
    putDocument({ id: otherProjectId, formatVersion: 2 }),
  );
  await getEditor().openProject(otherProjectId);
  expect(getEditor()).toMatchObject({ status: 'newerFormat', project: null });
});

test('an edit can clear the history', async () => {
  const { getEditor } = await openNewProject();
  getEditor().applyEdit(setPitch(35));
  getEditor().applyEdit(setPitch(40), { clearsHistory: true });
  expect(getEditor().undoStack).toEqual([]);
});

test('undo reverts the house and keeps a price that was typed since', async () => {
  const { getEditor } = await openNewProject(buildTemplateFields('bedroom3'));
  getEditor().applyEdit(setPitch(35));
  getEditor().applyEdit(calibrateCement);
  getEditor().undo();
  await getEditor().flushSaves();
  expect(summarizeEstimate(getEditor().project).grandTotal).toBe(
    summarizeEstimate(createCalibratedHouse(12)).grandTotal,
  );
});

test('redo keeps an estimate edit that was made after the undo', async () => {
  const { getEditor } = await openNewProject();
  getEditor().applyEdit(setPitch(35));
  getEditor().undo();
  getEditor().applyEdit(setContingency(5));
  getEditor().redo();
  expect(getEditor().project).toMatchObject({
    roof: { pitchDeg: 35 },
    contingencyPct: 5,
  });
});

test('undo reverts a roof covering, but no other estimate setting', async () => {
  const { getEditor } = await openNewProject();
  for (const changes of [{ roofCovering: 'clayTile' }, { marginPct: 15 }]) {
    getEditor().applyEdit(project => updateEstimateSettings(project, changes));
  }
  getEditor().undo();
  expect(getEstimateSettings(getEditor().project)).toMatchObject({
    roofCovering: 'metalSheet',
    marginPct: 15,
  });
});

/** Opens a project, and sets the clock one day ahead. */
const openOlderProject = async testContext => {
  const { services, projectId, getEditor } = await openNewProject();
  const readUpdatedAt = async () => {
    await getEditor().flushSaves();
    return (await services.projectRepository.loadProject(projectId)).row
      .updatedAt;
  };
  const initialUpdatedAt = await readUpdatedAt();
  testContext.mock.timers.enable({
    apis: ['Date'],
    now: Date.now() + 86_400_000,
  });
  const choosePaperSize = () =>
    getEditor().updateWithoutHistory(
      { exportSettings: { paperSize: 'A3' } },
      { keepsDate: true },
    );
  return { getEditor, choosePaperSize, readUpdatedAt, initialUpdatedAt };
};

test('an export choice keeps the date that decides a conflict', async testContext => {
  const { choosePaperSize, readUpdatedAt, initialUpdatedAt } =
    await openOlderProject(testContext);
  choosePaperSize();
  expect(await readUpdatedAt()).toBe(initialUpdatedAt);
});

test('an edit that is saved together with an export choice gets a new date', async testContext => {
  const { getEditor, choosePaperSize, readUpdatedAt } =
    await openOlderProject(testContext);
  choosePaperSize();
  getEditor().applyEdit(setPitch(35));
  choosePaperSize();
  expect(await readUpdatedAt()).toBe(new Date().toISOString());
});
