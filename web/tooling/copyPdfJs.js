import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const require = createRequire(import.meta.url);

// Some static hosts serve .mjs with a type that browsers refuse to run.
const SOURCES_BY_FILE_NAME = {
  'pdf.js': 'legacy/build/pdf.min.mjs',
  'pdf.worker.js': 'legacy/build/pdf.worker.min.mjs',
  'openjpeg_nowasm_fallback.js': 'wasm/openjpeg_nowasm_fallback.js',
};

/** pdf.js loads its worker and its JPEG 2000 decoder by URL, so its files are served as they are, not bundled. */
export const copyPdfJs = publicDirectory => {
  const outputDirectory = join(publicDirectory, 'pdfjs');
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, source] of Object.entries(SOURCES_BY_FILE_NAME)) {
    copyFileSync(
      require.resolve(`pdfjs-dist/${source}`),
      join(outputDirectory, fileName),
    );
  }
};
