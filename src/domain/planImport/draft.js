/** The level that a job has detected, which stays outside the project until it is confirmed. */
import { MAX_WALLS_PER_LEVEL } from '../../constants/limits.js';
import { Refusal } from '../../utils/refusal.js';
import { getBuilding, reconcileLevelRooms } from '../building/index.js';
import { createLevel } from '../project/entities.js';
import { failJob, getDetectionSettings, getMetresPerPixel } from './job.js';
import {
  getTargetLevelIndex,
  placeLevel,
  positionLevel,
} from './placeLevel.js';
import { rotateLevel, scaleLevel } from './transformLevel.js';

export const NO_WALLS_KEY = 'planImport:detection.noWalls';

/** Returns `job` with a draft of what the detector found in the underlay `mediaId`: in review, or failed. */
export const completeDetection = (
  job,
  project,
  { walls, openings, skewDeg, mediaId },
) => {
  const settings = getDetectionSettings(job);
  const underlay = {
    mediaId,
    x: 0,
    y: 0,
    width: job.crop.width * settings.metresPerPixel,
    height: job.crop.height * settings.metresPerPixel,
    rotation: 0,
    isVisible: true,
  };
  const hasWalls = walls.length > 0;
  const straightLevel = rotateLevel(
    createLevel({ walls, openings, underlay }),
    hasWalls ? -skewDeg : 0,
  );
  const draft = {
    ...settings,
    level: reconcileLevelRooms(positionLevel(project, straightLevel)),
    isEdited: false,
    typedRoomIds: [],
  };
  return hasWalls
    ? { ...job, draft, state: 'review' }
    : failJob({ ...job, draft }, NO_WALLS_KEY);
};

export const setDraftLevel = (job, level) => ({
  ...job,
  draft: { ...job.draft, level: reconcileLevelRooms(level), isEdited: true },
});

export const clearLevel = level => ({
  ...level,
  walls: [],
  openings: [],
  rooms: [],
});

/** Returns to the review with the existing draft, resized if the scale has changed. */
export const resumeReview = (job, project) => {
  const factor = getMetresPerPixel(job) / job.draft.metresPerPixel;
  const level =
    factor === 1
      ? job.draft.level
      : reconcileLevelRooms(
          positionLevel(project, scaleLevel(job.draft.level, factor)),
        );
  return {
    ...job,
    state: 'review',
    step: 'review',
    draft: { ...job.draft, metresPerPixel: getMetresPerPixel(job), level },
  };
};

/** Returns the building level that the draft would be in `project`. */
export const buildDraftLevel = (project, level) =>
  getBuilding(placeLevel(project, level)).levels[getTargetLevelIndex(project)];

/** Returns a Refusal if the building `level` cannot be saved, or null. */
export const findDraftProblem = level => {
  if (level.walls.length === 0) {
    return new Refusal('planImport:refusals.noWalls');
  }
  if (level.walls.length > MAX_WALLS_PER_LEVEL) {
    return new Refusal('plan:refusals.tooManyWalls', {
      limit: MAX_WALLS_PER_LEVEL,
    });
  }
  return level.openings.some(opening => opening.problem)
    ? new Refusal('planImport:refusals.openingDoesNotFit')
    : null;
};
