/** Operations on expo-image-manipulator's native images. */
import { unlink } from '@dr.pogodin/react-native-fs';
import { ImageManipulator } from 'expo-image-manipulator';

import { listResizeSteps } from '../../domain/planImport/imageSize.js';
import { readBinaryFile } from './binaryFiles.js';
import { toFilePath } from './toFilePath.js';

/**
 * Resolves to a native image of `source`, a URI or another native image, after
 * `addActions(context)`. Both platforms apply the EXIF orientation. The caller releases it.
 */
export const renderImage = async (source, addActions = () => {}) => {
  const context = ImageManipulator.manipulate(source);
  try {
    addActions(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

/** Resolves to the result of `callback(image)`, and then frees the image's bitmap. */
export const consumeImage = async (imagePromise, callback) => {
  const image = await imagePromise;
  try {
    return await callback(image);
  } finally {
    image.release();
  }
};

const addCrop = (context, { x, y, width, height }) =>
  context.crop({ originX: x, originY: y, width, height });

export const cropImage = (image, crop) =>
  renderImage(image, context => addCrop(context, crop));

export const transformImage = (image, { quarterTurns, crop, size }) =>
  renderImage(image, context => {
    // On iOS a turn of zero would still copy the full-size bitmap.
    if (quarterTurns > 0) {
      context.rotate(quarterTurns * 90);
    }
    addCrop(context, crop);
    listResizeSteps(crop, size).forEach(stepSize => context.resize(stepSize));
  });

/** Resolves to the bytes of `image`, saved with the manipulator's `saveOptions`. */
export const encodeImage = async (image, saveOptions) => {
  const path = toFilePath((await image.saveAsync(saveOptions)).uri);
  const bytes = await readBinaryFile(path);
  await unlink(path);
  return bytes;
};
