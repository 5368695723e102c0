import {
  getTurnedSize,
  listResizeSteps,
} from '../../domain/planImport/imageSize.js';

export const createCanvas = ({ width, height }) =>
  Object.assign(document.createElement('canvas'), { width, height });

export const encodeCanvas = (canvas, quality) =>
  new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', quality));

/** Draws the `crop` of the turned `bitmap` on white, at `size`. */
const drawCrop = (bitmap, quarterTurns, crop, size) => {
  const turnedSize = getTurnedSize(bitmap, quarterTurns);
  const canvas = createCanvas(size);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.scale(size.width / crop.width, size.height / crop.height);
  context.translate(
    turnedSize.width / 2 - crop.x,
    turnedSize.height / 2 - crop.y,
  );
  context.rotate((quarterTurns * Math.PI) / 2);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  return canvas;
};

const resizeCanvas = (source, size) => {
  const canvas = createCanvas(size);
  canvas.getContext('2d').drawImage(source, 0, 0, size.width, size.height);
  return canvas;
};

const transformBitmap = (bitmap, { quarterTurns, crop, size }) => {
  const [firstSize, ...otherSizes] = listResizeSteps(crop, size);
  return otherSizes.reduce(
    resizeCanvas,
    drawCrop(bitmap, quarterTurns, crop, firstSize),
  );
};

/** Reads the size from the file's header, without decoding its pixels. */
export const measureImage = uri =>
  new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve({ width: image.width, height: image.height });
    image.onerror = () => reject(new Error(`Cannot load the image at ${uri}`));
    image.src = uri;
  });

export const openImage = async uri => {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: bitmap.width,
    height: bitmap.height,

    encodeJpeg: async (transform, quality) => {
      const blob = await encodeCanvas(
        transformBitmap(bitmap, transform),
        quality,
      );
      return new Uint8Array(await blob.arrayBuffer());
    },

    readPixels: async transform => {
      const { width, height } = transform.size;
      const { data } = transformBitmap(bitmap, transform)
        .getContext('2d')
        .getImageData(0, 0, width, height);
      return { width, height, data };
    },

    close: () => bitmap.close(),
  };
};
