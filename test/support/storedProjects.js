import { randomUUID } from 'node:crypto';

import { finalizeEdit } from '../../src/domain/editing/finalizeEdit.js';
import { createProject } from '../../src/domain/project/entities.js';
import { buildTemplateFields } from '../../src/domain/templates/index.js';

/** A project as the app would store it, with rooms, furniture and estimate lines. */
export const createFinalizedProject = (fields = {}) => {
  const draft = createProject({
    id: randomUUID(),
    name: 'Test house',
    currency: 'USD',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  });
  return finalizeEdit(draft, draft);
};

export const createFinalizedTemplate = (templateId, fields = {}) =>
  createFinalizedProject({ ...buildTemplateFields(templateId), ...fields });
