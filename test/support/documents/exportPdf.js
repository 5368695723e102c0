import { buildPdf } from '../../../src/domain/documents/pdf/buildPdf.js';
import { createDocumentOptions } from './documentOptions.js';
import { readPdf } from './readPdf.js';

export const PLANS_ONLY = { hasEstimate: false, hasMaterials: false };

/** Builds a PDF, and resolves to the builder's result merged with what `readPdf` finds in it. */
export const exportPdf = async (project, options) => {
  const result = await buildPdf(createDocumentOptions(project, options));
  return { ...result, ...(await readPdf(result.bytes)) };
};
