/** Sizes that several lots share, in metres. They are pricing allowances, not a structural design. */

export const PLINTH_HEIGHT = 0.3;
export const BLINDING_THICKNESS = 0.05;
export const MIN_FOUNDATION_WALL_THICKNESS = 0.225;
export const COUNTER_LENGTH = 4;

/** The height to which a painted room of each type is tiled. */
export const SPLASH_HEIGHTS = { bath: 2.1, wc: 1.2 };

const FOUNDATION_WALL_UPSTAND = 0.25;

export const getBuriedWallHeight = ({ trenchDepth, footingThickness }) =>
  trenchDepth - BLINDING_THICKNESS - footingThickness;

export const getFoundationWallHeight = settings =>
  getBuriedWallHeight(settings) + FOUNDATION_WALL_UPSTAND;
