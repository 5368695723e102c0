import { test } from 'node:test';
import { expect } from 'expect';

import { cropAndResize } from '../../../../dev/detect/images.js';
import { detectJobPlan } from '../../../../src/services/planImport/detectJobPlan.js';
import { createMediaRepository } from '../../../../src/services/storage/mediaRepository.js';
import {
  createScaledJob,
  drawHouseImage,
} from '../../../support/importFixtures.js';
import { createMemoryServices } from '../../../support/memoryServices.js';
import { encodeJpeg } from '../../../support/planImage.js';
import { createPlanProject } from '../../../support/plans.js';

const image = drawHouseImage();
const readPixels = async ({ crop, size }) =>
  cropAndResize(image, [crop.x, crop.y, crop.width, crop.height], size);

const services = {
  mediaRepository: createMediaRepository(createMemoryServices()),
  imageSource: {
    openImage: async () => ({
      readPixels,
      encodeJpeg: async transform => encodeJpeg(await readPixels(transform)),
      close: () => {},
    }),
  },
};

const job = createScaledJob(createPlanProject([{}]), {
  crop: { x: 90, y: 80, width: 790, height: 530 },
});

test('a 650 px wall of a cropped and downscaled image is 6.50 m long', async () => {
  const { walls } = await detectJobPlan(services, job, {
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  expect(
    Math.max(...walls.map(wall => Math.abs(wall.x2 - wall.x1))),
  ).toBeCloseTo(6.5, 1);
});

test('an aborted detection resolves to null', async () => {
  expect(
    await detectJobPlan(services, job, { signal: AbortSignal.abort() }),
  ).toBeNull();
});
