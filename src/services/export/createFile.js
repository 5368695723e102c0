import { createFileName } from '../../domain/documents/fileName.js';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // With DXF's registered image type, Android would offer photo apps that cannot open it.
  dxf: 'application/dxf',
  zip: 'application/zip',
  lintel: 'application/octet-stream',
};

/** `warnings` are messages about what the file leaves out. Falsy entries are dropped. */
export const createFile = ({ bytes, warnings = [], ...nameParts }) => ({
  name: createFileName(nameParts),
  mimeType: MIME_TYPES[nameParts.extension],
  bytes,
  warnings: warnings.filter(Boolean),
});
