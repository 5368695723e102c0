/**
 * A viewport is `{ x, y, scale }`: the pixel at which the world's origin is
 * shown, and the pixels per world unit. Worklets also run on the UI thread.
 */

export const toWorldPoint = ({ x, y, scale }, pixel) => {
  'worklet';
  return [(pixel.x - x) / scale, (pixel.y - y) / scale];
};

/** Zooms by `factor`, and moves what was at the pixel `from` to the pixel `to`. */
export const moveViewport = (viewport, from, to, factor, scaleRange) => {
  'worklet';
  const scale = Math.min(
    Math.max(viewport.scale * factor, scaleRange.min),
    scaleRange.max,
  );
  const point = toWorldPoint(viewport, from);
  return { x: to.x - point[0] * scale, y: to.y - point[1] * scale, scale };
};

/** Returns the pixel bounds that `insets` leave free in a view of `size`. They never take over two thirds of it. */
export const getFreeFrame = ({ width, height }, insets) => {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const xFactor = Math.min(1, (2 * width) / 3 / (left + right));
  const yFactor = Math.min(1, (2 * height) / 3 / (top + bottom));
  return {
    minX: left * xFactor,
    minY: top * yFactor,
    maxX: width - right * xFactor,
    maxY: height - bottom * yFactor,
  };
};

export const fitViewport = (bounds, frame, scaleRange) => {
  const scale = Math.max(
    scaleRange.min,
    Math.min(
      scaleRange.max,
      (frame.maxX - frame.minX) / (bounds.maxX - bounds.minX),
      (frame.maxY - frame.minY) / (bounds.maxY - bounds.minY),
    ),
  );
  return {
    x: (frame.minX + frame.maxX - (bounds.minX + bounds.maxX) * scale) / 2,
    y: (frame.minY + frame.maxY - (bounds.minY + bounds.maxY) * scale) / 2,
    scale,
  };
};

/** Returns the least shift that brings an interval inside a frame, or that fills the frame with a longer one. */
const getRevealShift = (from, to, frameFrom, frameTo) => {
  const shifts = [frameFrom - from, frameTo - to];
  return Math.min(Math.max(0, Math.min(...shifts)), Math.max(...shifts));
};

/** Pans as little as possible to show `bounds`. */
export const revealInViewport = ({ x, y, scale }, bounds, frame) => ({
  x:
    x +
    getRevealShift(
      x + bounds.minX * scale,
      x + bounds.maxX * scale,
      frame.minX,
      frame.maxX,
    ),
  y:
    y +
    getRevealShift(
      y + bounds.minY * scale,
      y + bounds.maxY * scale,
      frame.minY,
      frame.maxY,
    ),
  scale,
});

// Android discards a transform whose determinant is under 0.00001.
const MAX_TRANSFORM_SCALE = 40;

/** Returns the viewport scale at which a view's transform is 1, so that no transform in `scaleRange` is extreme. */
export const getBaseScale = scaleRange =>
  Math.max(1, scaleRange.max / MAX_TRANSFORM_SCALE);
