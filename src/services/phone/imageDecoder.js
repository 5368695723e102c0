import { Image } from 'react-native';
import {
  appendFile,
  CachesDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import UPNG from '@pdf-lib/upng';
import { fromByteArray } from 'base64-js';
import { SaveFormat } from 'expo-image-manipulator';
import { decode as decodeJpeg } from 'jpeg-js';

import { createResizeTransform } from '../../domain/planImport/crop.js';
import {
  limitLongSide,
  limitPixelCount,
} from '../../domain/planImport/imageSize.js';
import {
  encodeBmpHeader,
  encodeBmpRows,
  hasTransparency,
} from '../../domain/planImport/pixels.js';
import { createId } from '../../utils/createId.js';
import { writeBinaryFile } from './binaryFiles.js';
import {
  consumeImage,
  cropImage,
  encodeImage,
  renderImage,
  transformImage,
} from './imageRefs.js';

// Pixels reach JavaScript through a synchronous decoder, so they come in strips that keep each task short.
const STRIP_PIXEL_COUNT = 60_000;
const ALPHA_PROBE_SIDE = 64;
const MAX_FLATTENED_PIXEL_COUNT = 3_000_000;

const readJpegPixels = async image =>
  decodeJpeg(
    await encodeImage(image, { format: SaveFormat.JPEG, compress: 0.95 }),
    { useTArray: true },
  );

/** Slower than `readJpegPixels`, but keeps the alpha channel. */
const readPngPixels = async image => {
  const bytes = await encodeImage(image, { format: SaveFormat.PNG });
  const png = UPNG.decode(bytes.buffer);
  const [frame] = UPNG.toRGBA8(png);
  return { width: png.width, height: png.height, data: new Uint8Array(frame) };
};

const listStrips = ({ width, height }) => {
  const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
  return Array.from({ length: Math.ceil(height / stripHeight) }, (_, index) => {
    const y = index * stripHeight;
    return { x: 0, y, width, height: Math.min(stripHeight, height - y) };
  });
};

const readPixelsInStrips = async image => {
  const { width, height } = image;
  const data = new Uint8Array(width * height * 4);
  for (const strip of listStrips(image)) {
    const pixels = await consumeImage(cropImage(image, strip), readJpegPixels);
    data.set(pixels.data, strip.y * width * 4);
  }
  return { width, height, data };
};

const resizeImage = (image, size) =>
  transformImage(image, createResizeTransform(image, size));

/** The manipulator cannot paint a background, and Android saves transparent pixels as black, which hides black ink. */
const flattenOnWhite = async image => {
  const path = `${CachesDirectoryPath}/${createId()}.bmp`;
  await writeBinaryFile(path, encodeBmpHeader(image));
  try {
    for (const strip of listStrips(image).reverse()) {
      const pixels = await consumeImage(cropImage(image, strip), readPngPixels);
      await appendFile(path, fromByteArray(encodeBmpRows(pixels)), 'base64');
    }
    return await renderImage(`file://${path}`);
  } finally {
    await unlink(path);
  }
};

const loadOpaqueImage = async uri => {
  const image = await renderImage(uri);
  const probe = await consumeImage(
    resizeImage(image, limitLongSide(image, ALPHA_PROBE_SIDE)),
    readPngPixels,
  );
  if (!hasTransparency(probe)) {
    return image;
  }
  const size = limitPixelCount(image, MAX_FLATTENED_PIXEL_COUNT);
  return consumeImage(resizeImage(image, size), flattenOnWhite).finally(() =>
    image.release(),
  );
};

export const measureImage = uri => Image.getSize(uri);

export const openImage = async uri => {
  const image = await loadOpaqueImage(uri);
  return {
    width: image.width,
    height: image.height,

    encodeJpeg: (transform, quality) =>
      consumeImage(transformImage(image, transform), result =>
        encodeImage(result, { format: SaveFormat.JPEG, compress: quality }),
      ),

    readPixels: transform =>
      consumeImage(transformImage(image, transform), readPixelsInStrips),

    close: () => image.release(),
  };
};
