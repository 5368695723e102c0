import { test } from 'node:test';
import { expect } from 'expect';
import Fastify from 'fastify';

import { createBackend } from '../../../../src/services/api/createBackend.js';

const deleteAccountThrough = async (t, sendResponse) => {
  const server = Fastify({ forceCloseConnections: true });
  server.delete('/account', (request, reply) => sendResponse(reply));
  const serverUrl = await server.listen({ port: 0, host: '127.0.0.1' });
  t.after(() => server.close());
  return createBackend({ serverUrl }).deleteAccount('token');
};

for (const [title, sendResponse, expectedError] of [
  [
    "a Wi-Fi portal's page is not a success",
    reply => reply.type('text/html').send('<p>Sign in'),
    { code: 'unreachable' },
  ],
  [
    'a dropped connection is unreachable',
    reply => reply.hijack().raw.destroy(),
    { code: 'unreachable' },
  ],
  [
    "a proxy's 502 is a server error",
    reply => reply.code(502).send('Bad gateway'),
    { messageKey: 'account:errors.serverError' },
  ],
  [
    "a proxy's 429 keeps its Retry-After",
    reply => reply.code(429).header('retry-after', 90).send(),
    { code: 'rateLimited', retryAfterMs: 90_000, params: { count: 2 } },
  ],
]) {
  test(title, async t => {
    await expect(deleteAccountThrough(t, sendResponse)).rejects.toMatchObject(
      expectedError,
    );
  });
}
