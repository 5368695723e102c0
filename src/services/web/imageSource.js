import { filePicker, toPickedFile } from './filePicker.js';
import { measureImage, openImage } from './imageDecoder.js';
import { openPdf } from './pdfRenderer.js';

/** The browser's sources and decoders of plan images. docs/import.md describes the interface. */
export const imageSource = {
  // Desktop browsers ignore `capture` and would open the file dialog.
  hasCamera: () => window.matchMedia('(pointer: coarse)').matches,

  takePhoto: () =>
    filePicker.pickFile({ mimeTypes: ['image/*'], capture: 'environment' }),
  pickPhoto: () => filePicker.pickFile({ mimeTypes: ['image/*'] }),

  /** Calls `listener` with each file that is dropped on the page or pasted into it. */
  subscribeToDrops: listener => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const handleTransfer = event => {
      const [file] = (event.dataTransfer ?? event.clipboardData).files;
      event.preventDefault();
      if (file) {
        listener(toPickedFile(file));
      }
    };
    window.addEventListener(
      'dragover',
      event => event.preventDefault(),
      options,
    );
    window.addEventListener('drop', handleTransfer, options);
    window.addEventListener('paste', handleTransfer, options);
    return () => controller.abort();
  },

  readHeader: async (uri, length) => {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(0, length).arrayBuffer());
  },

  measureImage,
  openImage,
  openPdf,
};
