/** Reads a PDF's text and pixels with pdf.js. */
import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MM_PER_POINT = 25.4 / 72;

const withDocument = async (bytes, read) => {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    return await read(pdf);
  } finally {
    await pdf.destroy();
  }
};

export const normalizeSpaces = text => text.replace(/\s+/g, ' ');

const readPage = async pdfPage => {
  const [, , width, height] = pdfPage.view.map(points => points * MM_PER_POINT);
  const { items } = await pdfPage.getTextContent();
  return {
    widthMm: Math.round(width),
    heightMm: Math.round(height),
    text: normalizeSpaces(
      items.map(item => item.str + (item.hasEOL ? ' ' : '')).join(''),
    ),
    textRuns: items
      .filter(item => item.str.trim() !== '')
      .map(({ str, transform, ...size }) => ({
        text: normalizeSpaces(str),
        isRotated: transform[1] !== 0,
        left: transform[4] * MM_PER_POINT,
        right: (transform[4] + size.width) * MM_PER_POINT,
        top: height - (transform[5] + size.height) * MM_PER_POINT,
        bottom: height - transform[5] * MM_PER_POINT,
      })),
  };
};

/** Resolves to `{ bytes, text, pages }`. Positions are millimetres from a page's top left, and all spaces are plain. */
export const readPdf = bytes =>
  withDocument(bytes, async pdf => {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    return { bytes, pages, text: pages.map(page => page.text).join(' ') };
  });

/**
 * Renders `area` of the first page, or all of it. Resolves to the `[x, y]`, in
 * millimetres from its corner, of each pixel for which `isMatch([r, g, b])` holds.
 */
export const findPixels = (bytes, { area, pixelsPerMm, isMatch }) =>
  withDocument(bytes, async pdf => {
    const pdfPage = await pdf.getPage(1);
    const toPixels = millimetres => Math.round(millimetres * pixelsPerMm);
    const viewport = pdfPage.getViewport({
      scale: pixelsPerMm * MM_PER_POINT,
      offsetX: -toPixels(area?.left ?? 0),
      offsetY: -toPixels(area?.top ?? 0),
    });
    const canvas = area
      ? createCanvas(toPixels(area.width), toPixels(area.height))
      : createCanvas(Math.round(viewport.width), Math.round(viewport.height));
    await pdfPage.render({ canvas, viewport }).promise;
    const { width, height } = canvas;
    const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
    const points = [];
    for (let index = 0; index < width * height; index++) {
      if (
        isMatch([data[4 * index], data[4 * index + 1], data[4 * index + 2]])
      ) {
        points.push([
          (index % width) / pixelsPerMm,
          Math.floor(index / width) / pixelsPerMm,
        ]);
      }
    }
    return points;
  });
