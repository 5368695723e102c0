/** Sizes of images, as `{ width, height }` in whole pixels. */

/** Phones are only guaranteed to draw textures, and Safari canvases, up to this side. */
export const MAX_IMAGE_SIDE = 4096;

export const getLongSide = ({ width, height }) => Math.max(width, height);

const scaleDown = ({ width, height }, factor) => ({
  width: Math.max(1, Math.round(width * Math.min(1, factor))),
  height: Math.max(1, Math.round(height * Math.min(1, factor))),
});

export const limitLongSide = (size, maxSide) =>
  scaleDown(size, maxSide / getLongSide(size));

export const limitPixelCount = (size, maxPixelCount) =>
  scaleDown(size, Math.sqrt(maxPixelCount / (size.width * size.height)));

export const getTurnedSize = ({ width, height }, quarterTurns) =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };

/**
 * Returns the sizes to resize through, ending with `targetSize`. A bilinear
 * filter skips pixels, and so thin lines, when it shrinks by more than half.
 */
export const listResizeSteps = (size, targetSize) => {
  const halfSize = scaleDown(size, 0.5);
  return getLongSide(halfSize) > getLongSide(targetSize)
    ? [halfSize, ...listResizeSteps(halfSize, targetSize)]
    : [targetSize];
};
