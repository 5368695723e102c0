import { randomUUID } from 'node:crypto';

import { openSession } from '../../server/auth/sessions.js';
import { syncProjects } from '../../server/sync/syncProjects.js';
import { finalizeEdit } from '../../src/domain/editing/finalizeEdit.js';
import { createProject } from '../../src/domain/project/entities.js';
import { buildTemplateFields } from '../../src/domain/templates/index.js';
import { createId } from '../../src/utils/createId.js';

export const TEST_LOGIN_EMAIL = 'demo@lintel.test';

const SAMPLE_NAMES_BY_TEMPLATE_ID = {
  bedroom3: 'Family house',
  villa: 'Hillside villa',
};

const createSamplePush = ([templateId, name]) => {
  const draft = createProject({
    ...buildTemplateFields(templateId),
    id: randomUUID(),
    name,
    currency: 'USD',
    createdAt: new Date().toISOString(),
  });
  return {
    id: draft.id,
    versionId: createId(),
    updatedAt: draft.createdAt,
    document: finalizeEdit(draft, draft),
  };
};

/** Creates an account that already holds projects. It signs in like any other, with the printed code. */
export const seedTestLogin = async context => {
  const { userId } = await openSession(context, TEST_LOGIN_EMAIL);
  await syncProjects(context, userId, {
    pushes: Object.entries(SAMPLE_NAMES_BY_TEMPLATE_ID).map(createSamplePush),
  });
};
