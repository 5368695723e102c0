import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import {
  MAX_DOCUMENT_BYTES,
  MAX_MEDIA_BYTES,
} from '../../src/constants/limits.js';
import { authenticateToken, deleteAccount } from '../auth/sessions.js';
import { HttpError } from '../httpError.js';
import { readMedia, saveMedia } from '../sync/media.js';
import { syncProjects } from '../sync/syncProjects.js';
import { MEDIA_SCHEMA, SYNC_SCHEMA } from './schemas.js';

const MAX_SYNC_BODY_BYTES = 2 * MAX_DOCUMENT_BYTES;

const parseGzippedJson = async (request, body) => {
  try {
    return JSON.parse(
      await promisify(gunzip)(body, { maxOutputLength: MAX_SYNC_BODY_BYTES }),
    );
  } catch {
    throw new HttpError(
      'invalidRequest',
      `The body must be gzipped JSON of at most ${MAX_SYNC_BODY_BYTES} bytes.`,
    );
  }
};

const getBearerToken = ({ headers }) =>
  headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';

/** The routes that act on the account of the request's token. */
export const registerAccountRoutes = async (server, { context }) => {
  server.addContentTypeParser(
    'application/gzip',
    { parseAs: 'buffer' },
    parseGzippedJson,
  );
  server.addContentTypeParser(
    'image/jpeg',
    { parseAs: 'buffer' },
    async (request, body) => body,
  );

  server.decorateRequest('session', null);
  // onRequest runs before the body is read, so a stranger cannot make the server buffer one.
  server.addHook('onRequest', async request => {
    request.session = await authenticateToken(context, getBearerToken(request));
  });

  server.post(
    '/sync',
    { schema: SYNC_SCHEMA, bodyLimit: MAX_SYNC_BODY_BYTES },
    ({ session, body }) => syncProjects(context, session.userId, body),
  );

  server.post('/media', { bodyLimit: MAX_MEDIA_BYTES }, ({ session, body }) =>
    saveMedia(context, session.userId, body),
  );

  server.get(
    '/media/:mediaId',
    { schema: MEDIA_SCHEMA },
    async ({ session, params }, reply) => {
      const bytes = await readMedia(context, session.userId, params.mediaId);
      return reply.type('image/jpeg').send(bytes);
    },
  );

  server.post('/auth/sign-out', async ({ session }, reply) => {
    await context.store.deleteSession(session.tokenHash);
    return reply.code(204).send();
  });

  server.delete('/account', async ({ session }, reply) => {
    await deleteAccount(context, session);
    return reply.code(204).send();
  });
};
