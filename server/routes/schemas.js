/** JSON Schemas of the requests. The server checks a project's envelope; the app checks its document. */
import {
  CODE_LENGTH,
  MAX_ANCESTOR_COUNT,
  MAX_PUSH_COUNT,
} from '../../src/services/api/protocol.js';

const createObjectSchema = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

const createArraySchema = (items, maxItems) => ({
  type: 'array',
  items,
  maxItems,
});

const allowNull = schema => ({ ...schema, nullable: true });

const shortText = { type: 'string', maxLength: 1000 };
const id = { type: 'string', pattern: '^[\\w-]{1,64}$' };
const mediaId = { type: 'string', pattern: '^[0-9a-f]{64}$' };

const push = createObjectSchema(
  {
    id,
    versionId: id,
    updatedAt: { type: 'string', format: 'date-time', maxLength: 40 },
    document: allowNull(createObjectSchema({ id, name: shortText })),
  },
  {
    ancestorIds: createArraySchema(id, MAX_ANCESTOR_COUNT),
    isConflictCopy: { type: 'boolean' },
    mediaIds: createArraySchema(mediaId, 1000),
  },
);

const cursor = createObjectSchema({
  revision: { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER },
  checkpointId: allowNull(id),
});

export const REQUEST_CODE_SCHEMA = {
  body: createObjectSchema({ email: shortText }, { language: shortText }),
};

export const VERIFY_SCHEMA = {
  body: createObjectSchema({
    email: shortText,
    code: { type: 'string', pattern: `^\\d{${CODE_LENGTH}}$` },
  }),
};

export const SYNC_SCHEMA = {
  // A misnamed list of projects must not be answered with a success.
  body: {
    additionalProperties: false,
    ...createObjectSchema(
      {},
      {
        cursor: allowNull(cursor),
        pushes: createArraySchema(push, MAX_PUSH_COUNT),
      },
    ),
  },
};

export const MEDIA_SCHEMA = { params: createObjectSchema({ mediaId }) };
