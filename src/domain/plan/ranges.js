/** Inclusive ranges of the sizes that only the editor sets, in metres unless named otherwise. */
import { WALL_HEIGHT_RANGE } from '../../constants/limits.js';
import { MIN_ROOM_WIDTH } from '../building/index.js';

export const MAX_COORDINATE = 2000;
export const ROOM_SIZE_RANGE = { min: MIN_ROOM_WIDTH, max: 100 };
export const FLOOR_HEIGHT_RANGE = { min: 2, max: WALL_HEIGHT_RANGE.max };
export const OPENING_SIZE_RANGE = { min: 0.2, max: 10 };
export const SILL_HEIGHT_RANGE = { min: 0, max: WALL_HEIGHT_RANGE.max };
export const STAIR_WIDTH_RANGE = { min: 0.5, max: 5 };
export const STAIR_LENGTH_RANGE = { min: 0.5, max: 20 };
export const STEP_COUNT_RANGE = { min: 2, max: 100 };
export const ROTATION_RANGE = { min: 0, max: 360 };
