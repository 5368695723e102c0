import { getLongSide } from '../../domain/planImport/imageSize.js';
import { Refusal } from '../../utils/refusal.js';
import { createCanvas, encodeCanvas } from './imageDecoder.js';

// web/tooling/copyPdfJs.js puts the library here.
const PDFJS_URL = '/pdfjs/';
const PAGE_QUALITY = 0.95;

export const openPdf = async uri => {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS_URL}pdf.js`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}pdf.worker.js`;
  const loadingTask = pdfjs.getDocument({
    data: await (await fetch(uri)).arrayBuffer(),
    // The content security policy allows neither eval nor WebAssembly.
    isEvalSupported: false,
    useWasm: false,
    // The directory of the JavaScript decoder for JPEG 2000.
    wasmUrl: PDFJS_URL,
  });
  const pdf = await loadingTask.promise.catch(error => {
    loadingTask.destroy();
    throw error.name === 'PasswordException'
      ? new Refusal('planImport:refusals.lockedPdf', {}, { cause: error })
      : error;
  });
  const pageUris = [];

  return {
    pageCount: pdf.numPages,

    renderPage: async (pageIndex, longSide) => {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({
        scale: longSide / getLongSide(page.getViewport({ scale: 1 })),
      });
      const canvas = createCanvas({
        width: Math.round(viewport.width),
        height: Math.round(viewport.height),
      });
      await page.render({ canvas, viewport }).promise;
      page.cleanup();
      const pageUri = URL.createObjectURL(
        await encodeCanvas(canvas, PAGE_QUALITY),
      );
      pageUris.push(pageUri);
      return pageUri;
    },

    close: () => {
      pageUris.forEach(URL.revokeObjectURL);
      return loadingTask.destroy();
    },
  };
};
