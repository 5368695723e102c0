/** Projects and options for the document builders. */
import { finalizeEdit } from '../../../src/domain/editing/finalizeEdit.js';
import {
  addLine,
  calibratePrices,
  updateEstimateSettings,
} from '../../../src/domain/estimate/index.js';
import { createI18n } from '../../../src/locales/createI18n.js';
import { createFormatter } from '../../../src/utils/format.js';
import {
  createRectangle,
  createWallBetween,
  createWallLoop,
  replaceLevelFields,
} from '../plans.js';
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

const createWallsProject = (walls, fields) =>
  applyEdits(createFinalizedProject(fields), project =>
    replaceLevelFields(project, 0, { walls }),
  );

export const createWallProject = ([start, end], fields) =>
  createWallsProject([createWallBetween(start, end)], fields);

/** One room, `width` by `depth` between wall centres. */
export const createRoomProject = (width, depth, fields) =>
  createWallsProject(
    createWallLoop(createRectangle(0, 0, width, depth)),
    fields,
  );

export const renameRooms = (project, name) => ({
  ...project,
  levels: project.levels.map(level => ({
    ...level,
    rooms: level.rooms.map(room => ({ ...room, name })),
  })),
});

/** Local prices, a 15% margin and a 7.5% tax. */
export const applyBuilderPrices = project =>
  applyEdits(
    project,
    current => calibratePrices(current, 'cement', { price: 13.37 }),
    current => updateEstimateSettings(current, { marginPct: 15, taxPct: 7.5 }),
  );

export const addCustomLine = (project, fields) =>
  applyEdits(project, current =>
    addLine(current, {
      kind: 'material',
      lot: 'finishes',
      description: 'Gate',
      quantity: 1,
      unit: 'unit',
      unitPrice: 1000,
      ...fields,
    }),
  );
