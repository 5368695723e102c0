/** Heights in metres that several parts of the scene share. */

/** The ground floor stands on a plinth. */
export const GROUND_ELEVATION = -0.32;

/** The floor finish lies this far above a level's elevation, clear of the wall tops below. */
export const FLOOR_THICKNESS = 0.02;

export const OPEN_MODEL_CUT_HEIGHT = 1.2;
export const RAILING_HEIGHT = 0.95;
export const POST_SIZE = 0.22;
