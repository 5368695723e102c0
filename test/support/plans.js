/** Builders of small plans for tests. */
import { getBuilding } from '../../src/domain/building/index.js';
import { getBoundsCorners } from '../../src/domain/geometry/bounds.js';
import { rotatePoint } from '../../src/domain/geometry/point.js';
import {
  createLevel,
  createProject,
  createWall,
} from '../../src/domain/project/entities.js';
import { buildTemplateFields } from '../../src/domain/templates/index.js';

const PROJECT_FIELDS = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Test house',
  currency: 'USD',
  createdAt: '2026-01-01T00:00:00.000Z',
};

export const createRectangle = (minX, minY, maxX, maxY) =>
  getBoundsCorners({ minX, minY, maxX, maxY });

/** Reads `'x,y x,y ...'`. */
export const parsePolygon = text =>
  text.split(' ').map(pair => pair.split(',').map(Number));

export const rotatePolygon = (polygon, degrees) =>
  polygon.map(point => rotatePoint(point, degrees));

export const createWallBetween = ([x1, y1], [x2, y2], fields = {}) =>
  createWall({ x1, y1, x2, y2, ...fields });

/** Returns one wall centred on each edge of `polygon`. */
export const createWallLoop = (polygon, fields = {}) =>
  polygon.map((point, index) =>
    createWallBetween(point, polygon[(index + 1) % polygon.length], fields),
  );

export const createPlanProject = (levelFields, roofFields = {}) => {
  const project = createProject({
    ...PROJECT_FIELDS,
    levels: levelFields.map(createLevel),
  });
  return { ...project, roof: { ...project.roof, ...roofFields } };
};

export const createTemplateProject = templateId =>
  createProject({ ...PROJECT_FIELDS, ...buildTemplateFields(templateId) });

export const buildSingleLevel = fields =>
  getBuilding(createPlanProject([fields])).levels[0];

export const replaceLevelFields = (project, levelIndex, fields) => ({
  ...project,
  levels: project.levels.map((level, index) =>
    index === levelIndex ? { ...level, ...fields } : level,
  ),
});
