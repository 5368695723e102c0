import { test } from 'node:test';
import { expect } from 'expect';

import {
  collectGarbage,
  RETENTION_MS,
} from '../../../../src/services/storage/collectGarbage.js';
import { createAppContext } from '../../../../src/stores/createAppContext.js';
import { createMemoryServices } from '../../../support/memoryServices.js';
import { createFinalizedProject } from '../../../support/storedProjects.js';

const createDeviceWithImage = async () => {
  const { services } = createAppContext(createMemoryServices());
  return {
    services,
    mediaId: await services.mediaRepository.saveJpeg(Uint8Array.of(1, 2, 3)),
  };
};

const collectAcrossRetentionPeriod = async services => {
  await collectGarbage(services);
  await collectGarbage(services, Date.now() + RETENTION_MS + 1);
};

test('keeps an unused image during the retention period', async () => {
  const { services, mediaId } = await createDeviceWithImage();
  await collectGarbage(services);
  expect(await services.mediaRepository.hasJpeg(mediaId)).toBe(true);
});

test('removes an unused image after the retention period', async () => {
  const { services, mediaId } = await createDeviceWithImage();
  await collectAcrossRetentionPeriod(services);
  expect(await services.mediaRepository.hasJpeg(mediaId)).toBe(false);
});

test('keeps an image that a project uses', async () => {
  const { services, mediaId } = await createDeviceWithImage();
  await services.projectRepository.saveProject(
    createFinalizedProject({ snapshots: [{ id: 'snapshot', mediaId }] }),
  );
  await collectAcrossRetentionPeriod(services);
  expect(await services.mediaRepository.hasJpeg(mediaId)).toBe(true);
});

test('keeps an image that a stored value lists', async () => {
  const { services, mediaId } = await createDeviceWithImage();
  await services.valueRepository.setValue('job', { mediaIds: [mediaId] });
  await collectAcrossRetentionPeriod(services);
  expect(await services.mediaRepository.hasJpeg(mediaId)).toBe(true);
});

test('removes the image of a value whose project is gone', async () => {
  const { services, mediaId } = await createDeviceWithImage();
  await services.valueRepository.setValue('job', {
    projectId: 'purged',
    mediaIds: [mediaId],
  });
  await collectAcrossRetentionPeriod(services);
  expect(await services.mediaRepository.hasJpeg(mediaId)).toBe(false);
});

const countRowsAfterDeletion = async ({ ownerId }) => {
  const { services } = createAppContext(createMemoryServices());
  const { id } = await services.projectRepository.saveProject(
    createFinalizedProject(),
    { ownerId },
  );
  await services.projectRepository.setDeleted(id, true);
  await collectAcrossRetentionPeriod(services);
  return (await services.projectRepository.listRows()).length;
};

test('purges a deleted local project after the retention period', async () => {
  expect(await countRowsAfterDeletion({ ownerId: null })).toBe(0);
});

test('keeps a tombstone that has not been synced', async () => {
  expect(await countRowsAfterDeletion({ ownerId: 'user' })).toBe(1);
});
