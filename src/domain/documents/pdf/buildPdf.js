import { PDFDocument, PrintScaling } from '@cantoo/pdf-lib';

import { Refusal } from '../../../utils/refusal.js';
import { getBuilding } from '../../building/index.js';
import { createDocumentContext } from '../documentContext.js';
import { getSelectedContent } from '../exportContent.js';
import { createEstimatePages } from '../pages/estimatePages.js';
import { createMaterialPages } from '../pages/materialPages.js';
import { addFooters } from '../pages/pageFrame.js';
import { createPlanPages } from '../pages/planPages.js';
import { createSnapshotPages } from '../pages/snapshotPages.js';
import { createSummaryPage } from '../summary/summaryPage.js';
import { embedFonts } from './fonts.js';
import { paintPage } from './paintPage.js';
import { applyPrintableNames } from './printableNames.js';

const PAGE_CREATORS = [
  createPlanPages,
  createSnapshotPages,
  createEstimatePages,
  createMaterialPages,
];

// The fractions of the work that are done after layout, and after painting.
const LAYOUT_PROGRESS = 0.4;
const PAINT_PROGRESS = 0.85;

/** Returns a Map of the images that are on the device and readable. */
const embedImages = async (pdfDocument, snapshots, images) => {
  const pdfImages = new Map();
  for (const mediaId of new Set(snapshots.map(snapshot => snapshot.mediaId))) {
    const pdfImage =
      images.has(mediaId) &&
      (await pdfDocument.embedJpg(images.get(mediaId)).catch(() => null));
    if (pdfImage) {
      pdfImages.set(mediaId, pdfImage);
    }
  }
  return pdfImages;
};

const describeDocument = (
  pdfDocument,
  title,
  { t, formatter, settings, date },
) => {
  pdfDocument.setTitle(title, { showInWindowTitleBar: true });
  pdfDocument.setAuthor(settings.preparedBy);
  pdfDocument.setCreator(t('common:appName'));
  pdfDocument.setLanguage(formatter.language);
  pdfDocument.setCreationDate(date);
  // "Fit to page" would falsify the printed scale.
  pdfDocument.catalog
    .getOrCreateViewerPreferences()
    .setPrintScaling(PrintScaling.None);
};

/** Lays out the `pages` of `buildPdf` without painting them. */
export const layOutPdf = async ({
  project: sourceProject,
  fontBytes,
  images = new Map(),
  onProgress,
  ...options
}) => {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const fonts = await embedFonts(pdfDocument, fontBytes);
  const project = applyPrintableNames(sourceProject, { fonts, t: options.t });
  const content = getSelectedContent(project, options.scope);
  const pdfImages = await embedImages(pdfDocument, content.snapshots, images);
  const context = {
    ...createDocumentContext({ project, ...options }),
    fonts,
    content,
    building: getBuilding(project),
    snapshots: content.snapshots.filter(({ mediaId }) =>
      pdfImages.has(mediaId),
    ),
  };
  describeDocument(pdfDocument, sourceProject.name, context);

  const pages = [];
  for (const [index, createPages] of PAGE_CREATORS.entries()) {
    pages.push(...createPages(context));
    await onProgress?.((LAYOUT_PROGRESS * (index + 1)) / PAGE_CREATORS.length);
  }
  if (pages.length === 0) {
    throw new Refusal('documents:refusals.noContent');
  }
  if (content.hasEstimate) {
    pages.unshift(createSummaryPage(context, pages));
  }
  return {
    pages: addFooters(context, pages),
    resources: { pdfDocument, fonts, pdfImages },
    missingSnapshotCount: content.snapshots.length - context.snapshots.length,
  };
};

/**
 * `options` is `{ project, t, formatter, fontBytes, images?, scope?, date?, onProgress? }`.
 * `fontBytes` is `{ regular, semibold }`, and `images` maps a media id to JPEG bytes.
 * `onProgress(fraction)` is awaited, so that a caller can let the screen repaint.
 */
export const buildPdf = async options => {
  const { pages, resources, missingSnapshotCount } = await layOutPdf(options);
  for (const [index, page] of pages.entries()) {
    paintPage(resources, page);
    await options.onProgress?.(
      LAYOUT_PROGRESS +
        ((PAINT_PROGRESS - LAYOUT_PROGRESS) * (index + 1)) / pages.length,
    );
  }
  return {
    bytes: await resources.pdfDocument.save(),
    omittedCharacters: [...resources.fonts.omittedCharacters],
    missingSnapshotCount,
  };
};
