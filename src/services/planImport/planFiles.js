/** Turns a picked file into a stored image, or throws a Refusal that names what is wrong with it. */
import { MAX_IMPORT_BYTES } from '../../constants/limits.js';
import {
  createResizeTransform,
  MIN_CROP_SIDE,
} from '../../domain/planImport/crop.js';
import {
  findFileFormat,
  HEADER_LENGTH,
} from '../../domain/planImport/fileFormat.js';
import {
  limitLongSide,
  MAX_IMAGE_SIDE,
} from '../../domain/planImport/imageSize.js';
import { isBlank } from '../../domain/planImport/pixels.js';
import { isRefusal, Refusal } from '../../utils/refusal.js';

// A decoded image takes 4 MB of memory per megapixel.
const MAX_MEGAPIXELS = 110;
const BLANK_PROBE_SIDE = 256;
const IMAGE_QUALITY = 0.9;
// Only some platforms decode these, so a failure does not mean damage.
const OPTIONAL_FORMATS = ['avif', 'heic', 'tiff'];

const createRefusal = (name, params, options) =>
  new Refusal(`planImport:refusals.${name}`, params, options);

/** Returns a rejection handler that wraps any error other than a Refusal. */
const rethrowAs = (name, params) => error => {
  throw isRefusal(error)
    ? error
    : createRefusal(name, params, { cause: error });
};

/** Resolves to the format of a picked `file`, from its content. */
export const identifyFile = async ({ imageSource }, { size, uri }) => {
  if (size > MAX_IMPORT_BYTES) {
    throw createRefusal('fileTooLarge');
  }
  if (size === 0) {
    throw createRefusal('emptyFile');
  }
  const format = findFileFormat(
    await imageSource.readHeader(uri, HEADER_LENGTH),
  );
  if (format === null || format === 'cad') {
    throw createRefusal(format === 'cad' ? 'cadFile' : 'unknownFormat');
  }
  return format;
};

const openCheckedImage = async (imageSource, uri) => {
  const size = await imageSource.measureImage(uri);
  if (size.width * size.height > MAX_MEGAPIXELS * 1e6) {
    throw createRefusal('tooManyPixels', { limit: MAX_MEGAPIXELS });
  }
  const { width, height } = limitLongSide(size, MAX_IMAGE_SIDE);
  if (Math.min(width, height) < MIN_CROP_SIDE) {
    throw createRefusal('imageTooSmall', size);
  }
  return imageSource.openImage(uri);
};

/** Stores the image at `uri` as an upright, opaque JPEG. Resolves to `{ mediaId, width, height }`. */
export const storeImage = async (
  { imageSource, mediaRepository },
  uri,
  format,
) => {
  const image = await openCheckedImage(imageSource, uri).catch(
    OPTIONAL_FORMATS.includes(format)
      ? rethrowAs('unsupportedFormat', { format: format.toUpperCase() })
      : rethrowAs('damagedImage'),
  );
  const createTransform = maxSide =>
    createResizeTransform(image, limitLongSide(image, maxSide));
  try {
    if (isBlank(await image.readPixels(createTransform(BLANK_PROBE_SIDE)))) {
      // PDF renderers leave out a scan that they cannot decode, and report no error.
      throw createRefusal(format === 'pdf' ? 'blankPage' : 'blankImage');
    }
    const transform = createTransform(MAX_IMAGE_SIDE);
    const bytes = await image.encodeJpeg(transform, IMAGE_QUALITY);
    return {
      mediaId: await mediaRepository.saveJpeg(bytes),
      ...transform.size,
    };
  } finally {
    image.close();
  }
};

/** Resolves to `{ pageCount, renderPage(pageIndex, longSide), storePage(pageIndex), close() }`. */
export const openPlanPdf = async (services, uri) => {
  const pdf = await services.imageSource
    .openPdf(uri)
    .catch(rethrowAs('damagedPdf'));

  // The phones' renderers take one call at a time.
  let lastTask = Promise.resolve();
  const enqueueTask = task => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
  const renderPage = (pageIndex, longSide) =>
    enqueueTask(() => pdf.renderPage(pageIndex, longSide)).catch(
      rethrowAs('damagedPdf'),
    );

  return {
    pageCount: pdf.pageCount,
    renderPage,
    storePage: async pageIndex =>
      storeImage(services, await renderPage(pageIndex, MAX_IMAGE_SIDE), 'pdf'),
    close: () => enqueueTask(() => pdf.close()),
  };
};
