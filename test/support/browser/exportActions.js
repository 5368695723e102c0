/** Steps that export and open files, in a browser with no share sheet. */
import { readFile } from 'node:fs/promises';

import { readPdf } from '../documents/readPdf.js';
import { pressButton } from './actions.js';

/** Presses the button and resolves to the `{ name, bytes }` that it downloads. */
export const downloadFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
};

/** Resolves to the PDF's `{ name, bytes, text, pages }`. */
export const downloadPdf = async (page, buttonName = 'Download PDF') => {
  const { name, bytes } = await downloadFile(page, buttonName);
  return { name, ...(await readPdf(bytes)) };
};

export const openProjectFile = async (page, { name, bytes }) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Open a project file/),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
};
