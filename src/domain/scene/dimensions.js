/** Heights in metres that several parts of the scene share. */
import { PLINTH_HEIGHT } from '../estimate/takeoff/allowances.js';

/** The ground floor stands on a plinth. */
export const GROUND_ELEVATION = -PLINTH_HEIGHT;

/** The floor finish lies this far above a level's elevation, clear of the wall tops below. */
export const FLOOR_THICKNESS = 0.02;

export const OPEN_MODEL_CUT_HEIGHT = 1.2;
export const RAILING_HEIGHT = 0.95;
export const POST_SIZE = 0.22;
