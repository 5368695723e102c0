/** Builders and readers of estimates for tests. */
import { finalizeEdit } from '../../src/domain/editing/finalizeEdit.js';
import {
  addLine,
  calibratePrices,
  listMaterials,
  summarizeEstimate,
} from '../../src/domain/estimate/index.js';
import { sumBy } from '../../src/domain/geometry/collections.js';
import { createI18n } from '../../src/locales/createI18n.js';
import { createFormatter } from '../../src/utils/format.js';
import { createPlanProject, replaceLevelFields } from './plans.js';
import {
  createFinalizedProject,
  createFinalizedTemplate,
} from './storedProjects.js';

export const TRENCH_LINE_ID = 'foundations:labour:digTrenches';
export const SLAB_LINE_ID = 'foundations:labour:groundSlab';
export const CEMENT_LINE_ID = 'foundations:material:cement';

/** Applies `edit(project, ...editArguments)` as the app does. */
export const applyEdit = (project, edit, ...editArguments) =>
  finalizeEdit(project, edit(project, ...editArguments));

export const mergeFields = (project, fields) => ({ ...project, ...fields });

export const createEstimatedPlan = (levelFields, roofFields) =>
  applyEdit(
    createFinalizedProject(),
    mergeFields,
    createPlanProject(levelFields, roofFields),
  );

export const createCalibratedHouse = (price = 12, fields = {}) =>
  applyEdit(
    createFinalizedTemplate('bedroom3', fields),
    calibratePrices,
    'cement',
    { price },
  );

/** `rooms` are `[type, area, finishLevel?]`. */
export const createQuickProject = rooms =>
  createFinalizedProject({
    kind: 'quick',
    quickRooms: rooms.map(([type, area, finishLevel = 'standard'], index) => ({
      id: `room${index}`,
      type,
      area,
      finishLevel,
    })),
  });

export const addCustomLine = (project, fields) =>
  applyEdit(project, addLine, {
    kind: 'material',
    lot: 'masonry',
    description: 'Gate',
    quantity: 1,
    unit: 'unit',
    unitPrice: 100,
    ...fields,
  });

/** Moves the ground floor's eastmost walls `distance` further east. */
export const moveEastWall = (project, distance) => {
  const { walls } = project.levels[0];
  const maxX = Math.max(...walls.flatMap(wall => [wall.x1, wall.x2]));
  const move = x => (x === maxX ? x + distance : x);
  return replaceLevelFields(project, 0, {
    walls: walls.map(wall => ({
      ...wall,
      x1: move(wall.x1),
      x2: move(wall.x2),
    })),
  });
};

/** Returns the quantity of a work, over all of its variants and finish levels. */
export const getWorkQuantity = (project, code) =>
  sumBy(summarizeEstimate(project).lines, line =>
    line.kind === 'labour' && line.code === code ? line.quantity : 0,
  );

export const findMaterial = (project, code, lot) =>
  listMaterials(project, { lot }).find(row => row.id === code);

export const getMaterialQuantity = (project, code) =>
  findMaterial(project, code)?.quantity ?? 0;

export const getLotSubtotal = (project, lot) =>
  summarizeEstimate(project).lots.find(entry => entry.lot === lot)?.subtotal ??
  0;

export const createContext = ({ currency, unitSystem }, language = 'en') => ({
  t: createI18n(language).t,
  formatter: createFormatter({ language, currency, unitSystem }),
});
