/** A crop is `{ x, y, width, height }` in whole pixels of the turned image. */
import { MIN_SCALE_DISTANCE_PX } from '../../constants/limits.js';
import { getBounds } from '../geometry/bounds.js';
import { clamp } from '../geometry/segment.js';

export const MIN_CROP_SIDE = MIN_SCALE_DISTANCE_PX;

export const createFullCrop = ({ width, height }) => ({
  x: 0,
  y: 0,
  width,
  height,
});

export const clampToImage = ([x, y], size) => [
  clamp(x, 0, size.width),
  clamp(y, 0, size.height),
];

/** Returns the crop with two opposite corners, inside an image of `size`. */
export const createCropBetween = (corner, otherCorner, size) => {
  const { minX, minY, maxX, maxY } = getBounds(
    [corner, otherCorner].map(point =>
      clampToImage(point, size).map(Math.round),
    ),
  );
  const width = Math.max(MIN_CROP_SIDE, maxX - minX);
  const height = Math.max(MIN_CROP_SIDE, maxY - minY);
  return {
    x: Math.min(minX, size.width - width),
    y: Math.min(minY, size.height - height),
    width,
    height,
  };
};

export const getCropBounds = ({ x, y, width, height }) => ({
  minX: x,
  minY: y,
  maxX: x + width,
  maxY: y + height,
});

export const isSameCrop = (a, b) =>
  Object.keys(a).every(key => a[key] === b[key]);

/** Returns where `point` of an image of `size` lies after a clockwise quarter turn. */
export const turnPoint = ([x, y], size) => [size.height - y, x];

export const turnCrop = (crop, size) => {
  const [x, y] = turnPoint([crop.x, crop.y + crop.height], size);
  return { x, y, width: crop.height, height: crop.width };
};

/** Returns -1 near `start`, 1 near the other end, 0 between them, and null outside. */
const findSide = (position, start, length, reach) => {
  const offset = position - (start + length / 2);
  const edgeDistance = Math.abs(offset) - length / 2;
  if (edgeDistance > reach) {
    return null;
  }
  // A small crop keeps a middle by which it can be moved.
  return edgeDistance >= -Math.min(reach, length / 3) ? Math.sign(offset) : 0;
};

/**
 * Returns the handle within `reach` of `point` as `[xSide, ySide]`, or null.
 * `[-1, -1]` is the top-left corner, `[1, 0]` the right edge and `[0, 0]` the interior.
 */
export const findCropHandle = (crop, [x, y], reach) => {
  const handle = [
    findSide(x, crop.x, crop.width, reach),
    findSide(y, crop.y, crop.height, reach),
  ];
  return handle.includes(null) ? null : handle;
};

const resizeInterval = (start, length, side, delta, limit) => {
  const end = start + length;
  if (side < 0) {
    const newStart = clamp(start + delta, 0, end - MIN_CROP_SIDE);
    return [newStart, end - newStart];
  }
  return [start, clamp(length + side * delta, MIN_CROP_SIDE, limit - start)];
};

/** Returns `crop` with `handle` dragged by `delta`, inside an image of `size`. */
export const dragCropHandle = (crop, [xSide, ySide], delta, size) => {
  const [deltaX, deltaY] = delta.map(Math.round);
  if (xSide === 0 && ySide === 0) {
    return {
      ...crop,
      x: clamp(crop.x + deltaX, 0, size.width - crop.width),
      y: clamp(crop.y + deltaY, 0, size.height - crop.height),
    };
  }
  const [x, width] = resizeInterval(
    crop.x,
    crop.width,
    xSide,
    deltaX,
    size.width,
  );
  const [y, height] = resizeInterval(
    crop.y,
    crop.height,
    ySide,
    deltaY,
    size.height,
  );
  return { x, y, width, height };
};

/** Returns the transform that resizes a whole image of `imageSize` to `size`. */
export const createResizeTransform = (imageSize, size) => ({
  quarterTurns: 0,
  crop: createFullCrop(imageSize),
  size,
});
