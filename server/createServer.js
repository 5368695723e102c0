import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';

import { HttpError } from './httpError.js';
import { registerAccountRoutes } from './routes/accountRoutes.js';
import { registerAuthRoutes } from './routes/authRoutes.js';
import { registerStaticPages } from './routes/staticPages.js';

const SELF = "'self'";
const NONE = "'none'";

// The browser keeps its token in IndexedDB, so no foreign or inline script may run.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: [SELF],
    scriptSrc: [SELF],
    // react-native-web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    connectSrc: [SELF, 'data:', 'blob:'],
    fontSrc: [SELF, 'data:'],
    formAction: [SELF],
    baseUri: [NONE],
    objectSrc: [NONE],
    frameAncestors: [NONE],
  },
};

const handleError = (error, request, reply) => {
  if (error instanceof HttpError) {
    if (error.body.retryAfterSeconds) {
      reply.header('retry-after', error.body.retryAfterSeconds);
    }
    if (error.statusCode >= 500) {
      request.log.error(error.message);
    }
    return reply.code(error.statusCode).send(error.body);
  }
  if (error.statusCode < 500) {
    return reply.code(error.statusCode).send({
      error: error.statusCode === 413 ? 'tooLarge' : 'invalidRequest',
      message:
        error.statusCode === 413
          ? `The body must be at most ${request.routeOptions.bodyLimit} bytes.`
          : error.message,
    });
  }
  // The other fields of a database error can quote a user's row.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return reply.code(500).send({
    error: 'serverError',
    message: 'The request failed. Retry later.',
  });
};

/**
 * Builds the API. `context` is `{ store, mailer, policy, getNow }`, and
 * `fastifyOptions` may set `logger` and `trustProxy`.
 */
export const createServer = async (context, fastifyOptions = {}) => {
  const server = Fastify({
    // Coercion would turn `document: ""` into null, which is a tombstone.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
    requestTimeout: context.policy.requestTimeoutMs,
    ...fastifyOptions,
  });
  server.setErrorHandler(handleError);
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await server.register(helmet, {
    contentSecurityPolicy: CONTENT_SECURITY_POLICY,
    strictTransportSecurity: { includeSubDomains: false },
  });
  await server.register(compress, { globalDecompression: false });

  server.get('/health', { logLevel: 'warn' }, (request, reply) =>
    context.store.checkConnection().then(
      () => ({ status: 'ok' }),
      () => reply.code(503).send({ status: 'databaseUnavailable' }),
    ),
  );
  await server.register(registerAuthRoutes, { context });
  await server.register(registerAccountRoutes, { context });
  await server.register(registerStaticPages);
  return server;
};
