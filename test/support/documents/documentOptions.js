/** Projects and options for the document builders. */
import { finalizeEdit } from '../../../src/domain/editing/finalizeEdit.js';
import { createI18n } from '../../../src/locales/createI18n.js';
import { createFormatter } from '../../../src/utils/format.js';
import { createFinalizedProject } from '../storedProjects.js';
import { FONT_BYTES } from './fontBytes.js';

export const createDocumentOptions = (
  project,
  { language = 'en', settings, ...options } = {},
) => ({
  project: {
    ...project,
    exportSettings: { ...project.exportSettings, ...settings },
  },
  t: createI18n(language).t,
  formatter: createFormatter({ ...project, language }),
  fontBytes: FONT_BYTES,
  date: new Date(2027, 2, 14),
  ...options,
});

export const applyEdits = (project, ...edits) =>
  edits.reduce(
    (current, edit) => finalizeEdit(current, edit(current)),
    project,
  );

export const createQuickProject = fields =>
  createFinalizedProject({
    kind: 'quick',
    quickRooms: [
      ['living', 28, 'premium'],
      ['bedroom', 14, 'standard'],
      ['bedroom', 11, 'basic'],
      ['kitchen', 10, 'standard'],
      ['bath', 5, 'standard'],
      ['wc', 2, 'standard'],
    ].map(([type, area, finishLevel], index) => ({
      id: `room${index}`,
      type,
      area,
      finishLevel,
    })),
    ...fields,
  });
