/** Each create…File function resolves to `{ name, mimeType, bytes, warnings }`. Import this through loadExporter. */
export {
  createDxfFile,
  createPdfFile,
  createPdfPreview,
  createSpreadsheetFile,
} from './documentFiles.js';
export {
  createBackupFile,
  createProjectFile,
  openProjectFile,
} from './projectFiles.js';
