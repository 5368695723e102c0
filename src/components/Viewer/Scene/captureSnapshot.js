import { SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import {
  getSnapshotFrame,
  SNAPSHOT_JPEG_QUALITY,
  SNAPSHOT_SIZE,
} from '../../../domain/scene/snapshots.js';
import {
  consumeImage,
  encodeImage,
  renderImage,
  transformImage,
} from '../../../services/phone/imageRefs.js';

// expo-gl presents a finished frame at the next display refresh, and Android's TextureView takes it at the one after.
const PRESENTATION_FRAME_COUNT = 3;

const waitForPresentation = async gl => {
  gl.getContext().flushEXP();
  for (let frame = 0; frame < PRESENTATION_FRAME_COUNT; frame++) {
    await new Promise(resolve => requestAnimationFrame(resolve));
  }
};

const cropToSnapshot = screenImage => {
  const crop = getSnapshotFrame(screenImage);
  const { width, height } =
    crop.width < SNAPSHOT_SIZE.width ? crop : SNAPSHOT_SIZE;
  return consumeImage(
    transformImage(screenImage, {
      quarterTurns: 0,
      crop,
      size: { width, height },
    }),
    async image => ({
      bytes: await encodeImage(image, {
        format: SaveFormat.JPEG,
        compress: SNAPSHOT_JPEG_QUALITY,
      }),
      width: image.width,
      height: image.height,
    }),
  );
};

/**
 * Resolves to a JPEG's `{ bytes, width, height }`. expo-gl's surface always has
 * the size of its view, so the picture is rendered in its middle and cropped out.
 */
export const captureSnapshot = async ({
  gl,
  size,
  viewRef,
  renderSnapshot,
}) => {
  renderSnapshot(size);
  await waitForPresentation(gl);
  const capturePath = await captureRef(viewRef, { format: 'jpg' });
  try {
    // view-shot returns a file URI on Android and a bare path on iOS.
    const uri = capturePath.startsWith('/')
      ? `file://${capturePath}`
      : capturePath;
    return await consumeImage(renderImage(uri), cropToSnapshot);
  } finally {
    releaseCapture(capturePath);
  }
};
