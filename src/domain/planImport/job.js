/** An import job and its transitions. docs/import.md describes each field. */
import { MIN_SCALE_DISTANCE_PX } from '../../constants/limits.js';
import { createId } from '../../utils/createId.js';
import { Refusal } from '../../utils/refusal.js';
import { getDistance } from '../geometry/point.js';
import { createFullCrop, isSameCrop, turnCrop, turnPoint } from './crop.js';
import { getTurnedSize } from './imageSize.js';

export const IMPORT_STEPS = [
  'source',
  'crop',
  'scale',
  'review',
  'rooms',
  'details',
];

/** `image` is `{ mediaId, width, height }`. */
export const createJob = (projectId, image) => ({
  id: createId(),
  projectId,
  state: 'captured',
  step: 'crop',
  error: null,
  image,
  quarterTurns: 0,
  crop: createFullCrop(image),
  scalePoints: [],
  knownLength: null,
  draft: null,
  details: null,
});

export const getJobImageSize = job =>
  getTurnedSize(job.image, job.quarterTurns);

export const getMetresPerPixel = ({ knownLength, scalePoints }) =>
  knownLength / getDistance(...scalePoints);

/** Turns the image clockwise. The crop and the scale points stay on the same part of it. */
export const turnJobImage = job => {
  const size = getJobImageSize(job);
  return {
    ...job,
    quarterTurns: (job.quarterTurns + 1) % 4,
    crop: turnCrop(job.crop, size),
    scalePoints: job.scalePoints.map(point => turnPoint(point, size)),
  };
};

/** Moves to `step`. Leaving a detection cancels it. */
export const showStep = (job, step) => ({
  ...job,
  step,
  error: null,
  state: ['detecting', 'failed'].includes(job.state) ? 'scaled' : job.state,
});

/** Returns a Refusal, or null for two points that can set a scale. */
export const findScalePointsProblem = scalePoints => {
  if (scalePoints.length < 2) {
    return new Refusal('planImport:refusals.pointsMissing');
  }
  return getDistance(...scalePoints) < MIN_SCALE_DISTANCE_PX
    ? new Refusal('planImport:refusals.pointsTooClose', {
        limit: MIN_SCALE_DISTANCE_PX,
      })
    : null;
};

/** `changes` may hold `scalePoints` and `knownLength`. A captured job is scaled once it has both. */
export const changeScale = (job, changes) => {
  const { knownLength, scalePoints } = { ...job, ...changes };
  const isScaled =
    job.state === 'captured' &&
    knownLength !== null &&
    !findScalePointsProblem(scalePoints);
  return { ...job, ...changes, state: isScaled ? 'scaled' : job.state };
};

export const startDetection = job => ({
  ...job,
  state: 'detecting',
  step: 'review',
  error: null,
});

/** `error` is the locale key of the message. */
export const failJob = (job, error) => ({ ...job, state: 'failed', error });

export const finishJob = job => ({ ...job, state: 'done', draft: null });

/** The settings from which a draft is detected. */
export const getDetectionSettings = job => ({
  metresPerPixel: getMetresPerPixel(job),
  quarterTurns: job.quarterTurns,
  crop: job.crop,
});

export const isDraftCurrent = job =>
  job.draft?.metresPerPixel === getMetresPerPixel(job) &&
  job.draft.quarterTurns === job.quarterTurns &&
  isSameCrop(job.draft.crop, job.crop);
