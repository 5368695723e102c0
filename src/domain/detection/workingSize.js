// A 5 cm partition is then over 3 pixels wide, and differs from a line.
const TARGET_METRES_PER_PIXEL = 0.014;
const MAX_PIXEL_COUNT = 1_500_000;

/** Returns the factor that brings an image to the resolution at which the detector works. */
export const getWorkingScale = ({ width, height, metresPerPixel }) =>
  Math.min(
    metresPerPixel / TARGET_METRES_PER_PIXEL,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );

export const scaleSize = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** Returns the size to which the app downscales a cropped image before detection. It never enlarges. */
export const getWorkingSize = image =>
  scaleSize(image, Math.min(1, getWorkingScale(image)));
