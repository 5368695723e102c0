import { Platform } from 'react-native';
import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import { SaveFormat } from 'expo-image-manipulator';

import { Refusal } from '../../utils/refusal.js';
import { readBinaryFile, writeBinaryFile } from './binaryFiles.js';
import { consumeImage, renderImage } from './imageRefs.js';
import { toFilePath } from './toFilePath.js';

// The library's largest scale; `maxDimension` then sets the size.
const PAGE_SCALE = 10;
const PAGE_QUALITY = 0.95;

/**
 * Rewrites the PDF at `path` with no page rotations, and resolves to the removed angles.
 * On iOS the library turns a rotated page a second time, off its canvas, and
 * opens a locked file as blank pages; here a locked file throws.
 */
const removePageRotations = async path => {
  const { degrees, PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.load(await readBinaryFile(path), {
    // The empty password opens a file that only restricts printing or copying.
    password: '',
    updateMetadata: false,
  });
  const angles = pdf.getPages().map(page => page.getRotation().angle);
  if (angles.some(angle => angle !== 0)) {
    pdf.getPages().forEach(page => page.setRotation(degrees(0)));
    await writeBinaryFile(
      path,
      await pdf.save({ updateFieldAppearances: false }),
    );
  }
  return angles;
};

const rotateImageFile = (uri, angle) =>
  consumeImage(
    renderImage(uri, context => context.rotate(angle)),
    async image =>
      (
        await image.saveAsync({
          format: SaveFormat.JPEG,
          compress: PAGE_QUALITY,
        })
      ).uri,
  );

const loadPdf = async path => {
  try {
    const angles = Platform.OS === 'ios' ? await removePageRotations(path) : [];
    const { pageCount } = await PdfPageImage.open(path);
    return { angles, pageCount };
  } catch (error) {
    // Neither Android's PdfRenderer nor pdf-lib gives this failure a code.
    throw /password/i.test(error.message)
      ? new Refusal('planImport:refusals.lockedPdf', {}, { cause: error })
      : error;
  }
};

/** `uri` must be the file picker's copy in the app's cache, because iOS may rewrite the file. */
export const openPdf = async uri => {
  const path = toFilePath(uri);
  const { angles, pageCount } = await loadPdf(path);

  return {
    pageCount,

    renderPage: async (pageIndex, longSide) => {
      const page = await PdfPageImage.generate(path, pageIndex, PAGE_SCALE, {
        quality: PAGE_QUALITY * 100,
        maxDimension: longSide,
      });
      return angles[pageIndex]
        ? rotateImageFile(page.uri, angles[pageIndex])
        : page.uri;
    },

    close: () => PdfPageImage.close(path),
  };
};
