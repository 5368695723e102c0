import { toByteArray } from 'base64-js';

import {
  SNAPSHOT_JPEG_QUALITY,
  SNAPSHOT_SIZE,
} from '../../../domain/scene/snapshots.js';

/** Browsers clear the drawing buffer once it is shown, so it is rendered and read in one task. */
export const captureSnapshot = async ({ gl, size, renderSnapshot }) => {
  const pixelRatio = gl.getPixelRatio();
  gl.setDrawingBufferSize(SNAPSHOT_SIZE.width, SNAPSHOT_SIZE.height, 1);
  try {
    renderSnapshot(SNAPSHOT_SIZE);
    const dataUrl = gl.domElement.toDataURL(
      'image/jpeg',
      SNAPSHOT_JPEG_QUALITY,
    );
    if (gl.getContext().isContextLost()) {
      throw new Error('The WebGL context is lost, so the snapshot is blank.');
    }
    return { bytes: toByteArray(dataUrl.split(',')[1]), ...SNAPSHOT_SIZE };
  } finally {
    gl.setDrawingBufferSize(size.width, size.height, pixelRatio);
  }
};
