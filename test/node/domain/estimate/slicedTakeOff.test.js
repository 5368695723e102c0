import { test } from 'node:test';
import { expect } from 'expect';

import {
  getWorks,
  getWorksInSlices,
} from '../../../../src/domain/estimate/takeoff/getWorks.js';
import { runToEnd } from '../../../../src/utils/slices.js';
import { createFinalizedTemplate } from '../../../support/storedProjects.js';

const STEP_COUNT = 10;

const villa = createFinalizedTemplate('villa');

/** The copy shares no cache entry with `villa`. */
const startTakeOff = () => {
  const project = structuredClone(villa);
  const generator = getWorksInSlices(project);
  const steps = Array.from({ length: STEP_COUNT }, () => generator.next());
  return { project, generator, lastStep: steps.at(-1) };
};

test('a take-off can be paused', () => {
  expect(startTakeOff().lastStep.done).toBe(false);
});

test('an abandoned take-off caches no partial result', () => {
  expect(getWorks(startTakeOff().project)).toEqual(getWorks(villa));
});

test('a paused take-off finishes after another has overtaken it', () => {
  const { project, generator } = startTakeOff();
  getWorks(project);
  expect(runToEnd(generator)).toEqual(getWorks(villa));
});
