import rateLimit from '@fastify/rate-limit';

import { getIpRateLimitOptions } from '../auth/ipRateLimit.js';
import { requestCode, verifyCode } from '../auth/signIn.js';
import { REQUEST_CODE_SCHEMA, VERIFY_SCHEMA } from './schemas.js';

/** The routes that need no token. */
export const registerAuthRoutes = async (server, { context }) => {
  await server.register(rateLimit, getIpRateLimitOptions(context));

  server.post(
    '/auth/request-code',
    { schema: REQUEST_CODE_SCHEMA },
    async (request, reply) => {
      await requestCode(context, request.body);
      return reply.code(204).send();
    },
  );

  server.post('/auth/verify', { schema: VERIFY_SCHEMA }, request =>
    verifyCode(context, request.body),
  );
};
