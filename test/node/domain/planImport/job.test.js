import { test } from 'node:test';
import { expect } from 'expect';

import {
  changeScale,
  createJob,
  findScalePointsProblem,
  getMetresPerPixel,
  isDraftCurrent,
  showStep,
  startDetection,
  turnJobImage,
} from '../../../../src/domain/planImport/job.js';
import {
  createDetectedJob,
  createScaledJob,
} from '../../../support/importFixtures.js';
import { createPlanProject } from '../../../support/plans.js';

const project = createPlanProject([{}]);
const job = createScaledJob(project);

test('with 4 m between (100, 100) and (340, 420), 650 px are 6.50 m', () => {
  expect(650 * getMetresPerPixel(job)).toBeCloseTo(6.5, 9);
});

test('the scale points follow a turn of the image', () => {
  expect(turnJobImage(job).scalePoints).toEqual([
    [700, 100],
    [380, 340],
  ]);
});

test('points 50 px apart can set a scale', () => {
  expect(
    findScalePointsProblem([
      [0, 0],
      [30, 40],
    ]),
  ).toBeNull();
});

test('points 49 px apart are refused', () => {
  expect(
    findScalePointsProblem([
      [0, 0],
      [49, 0],
    ]).messageKey,
  ).toBe('planImport:refusals.pointsTooClose');
});

test('one point is refused', () => {
  expect(findScalePointsProblem([[0, 0]]).messageKey).toBe(
    'planImport:refusals.pointsMissing',
  );
});

test('a captured job is scaled once it has two points and a length', () => {
  const markedJob = changeScale(createJob(project.id, job.image), {
    scalePoints: job.scalePoints,
  });
  expect(markedJob.state).toBe('captured');
  expect(changeScale(markedJob, { knownLength: 4 }).state).toBe('scaled');
});

test('leaving a detection returns the job to its scaled state', () => {
  expect(showStep(startDetection(job), 'scale')).toEqual(job);
});

test('a draft is current while its settings are unchanged', () => {
  expect(isDraftCurrent(createDetectedJob(project))).toBe(true);
});

for (const changes of [
  { knownLength: 5 },
  { quarterTurns: 2 },
  { crop: { x: 10, y: 0, width: 990, height: 800 } },
]) {
  test(`a draft is outdated by a new ${Object.keys(changes)}`, () => {
    expect(isDraftCurrent({ ...createDetectedJob(project), ...changes })).toBe(
      false,
    );
  });
}
