import { Buffer } from 'node:buffer';
import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

import { cropAndResize } from '../../../dev/detect/images.js';
import { findFileFormat } from '../../../src/domain/planImport/fileFormat.js';
import { turnImage } from '../importFixtures.js';
import { encodeJpeg, encodePng } from '../planImage.js';

const decodeBmp = bytes => {
  const width = bytes.readInt32LE(18);
  const height = bytes.readInt32LE(22);
  const rowLength = (bytes.length - bytes.readUInt32LE(10)) / height;
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const source = bytes.length - (y + 1) * rowLength + x * 3;
      data.set(
        [bytes[source + 2], bytes[source + 1], bytes[source], 255],
        (y * width + x) * 4,
      );
    }
  }
  return { width, height, data };
};

const DECODERS = { bmp: decodeBmp, jpeg: jpeg.decode, png: PNG.sync.read };

/**
 * An expo-image-manipulator for `jest.mock`, over the `files` of a memory file system.
 * Like Android, it drops the alpha channel when it saves a JPEG. It does not read EXIF.
 */
export const createMemoryImageManipulator = ({ files }) => {
  const liveImages = new Set();
  let savedFileCount = 0;

  const decodeFile = uri => {
    const bytes = files.get(uri.replace('file://', ''));
    return DECODERS[findFileFormat(bytes.subarray(0, 16))](bytes);
  };

  const createImageRef = pixels => {
    const image = {
      ...pixels,
      release: () => liveImages.delete(image),
      saveAsync: async ({ format, compress = 1 }) => {
        const path = `/caches/image-${savedFileCount++}.${format}`;
        files.set(
          path,
          Buffer.from(
            format === 'png'
              ? encodePng(pixels)
              : encodeJpeg(pixels, compress * 100),
          ),
        );
        return { uri: `file://${path}` };
      },
    };
    liveImages.add(image);
    return image;
  };

  const manipulate = source => {
    let pixels = typeof source === 'string' ? decodeFile(source) : source;
    return {
      rotate: angle => {
        for (let turned = 0; turned < angle; turned += 90) {
          pixels = turnImage(pixels);
        }
      },
      crop: ({ originX, originY, width, height }) => {
        pixels = cropAndResize(pixels, [originX, originY, width, height], {
          width,
          height,
        });
      },
      resize: size => {
        pixels = cropAndResize(
          pixels,
          [0, 0, pixels.width, pixels.height],
          size,
        );
      },
      renderAsync: async () => createImageRef(pixels),
      release: () => {},
    };
  };

  return {
    liveImages,
    decodeFile,
    ImageManipulator: { manipulate },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  };
};
