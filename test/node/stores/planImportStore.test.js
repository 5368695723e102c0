import { test } from 'node:test';
import { expect } from 'expect';

import { clearLevel } from '../../../src/domain/planImport/draft.js';
import { finishJob } from '../../../src/domain/planImport/job.js';
import {
  collectGarbage,
  RETENTION_MS,
} from '../../../src/services/storage/collectGarbage.js';
import { createAppContext } from '../../../src/stores/createAppContext.js';
import { createPlanImportStore } from '../../../src/stores/planImportStore.js';
import { createDetectedJob, MEDIA_ID } from '../../support/importFixtures.js';
import { createMemoryServices } from '../../support/memoryServices.js';
import { createPlanProject } from '../../support/plans.js';

const project = createPlanProject([{}]);
const job = createDetectedJob(project);

const openStore = async services => {
  const store = createPlanImportStore(services, project.id);
  await store.getState().loadJob();
  return store.getState;
};

const startJob = async () => {
  const { services } = createAppContext(createMemoryServices());
  await services.projectRepository.saveProject(project);
  await services.mediaFiles.write(MEDIA_ID, new Uint8Array(1));
  const getState = await openStore(services);
  await getState().updateJob(() => job);
  return { services, getState };
};

const listRetainedMedia = async services => {
  await collectGarbage(services, 0);
  await collectGarbage(services, RETENTION_MS + 1);
  return services.mediaFiles.list();
};

test('a job is there after a restart', async () => {
  const { services } = await startJob();
  expect((await openStore(services))().job).toMatchObject({
    id: job.id,
    state: 'review',
  });
});

test('a finished job is not resumed', async () => {
  const { services, getState } = await startJob();
  await getState().updateJob(finishJob);
  expect((await openStore(services))().job).toBeNull();
});

test('garbage collection keeps the image of an unfinished job', async () => {
  const { services } = await startJob();
  expect(await listRetainedMedia(services)).toEqual([MEDIA_ID]);
});

test('garbage collection frees the image of a discarded job', async () => {
  const { services, getState } = await startJob();
  await getState().discardJob();
  expect(await listRetainedMedia(services)).toEqual([]);
});

test('undo restores the draft', async () => {
  const { getState } = await startJob();
  getState().editLevel(clearLevel(job.draft.level));
  getState().undo();
  expect(getState().job.draft.level).toEqual(job.draft.level);
});

test('a failed save is reported, and the change stays in memory', async () => {
  const { services, getState } = await startJob();
  const saveError = new Error('I/O error');
  services.valueRepository.setValue = () => Promise.reject(saveError);
  await getState().updateJob(() => ({ ...job, knownLength: 5 }));
  expect(getState()).toMatchObject({ saveError, job: { knownLength: 5 } });
});
