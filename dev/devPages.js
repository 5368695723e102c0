import { readFile } from 'node:fs/promises';
import httpProxy from '@fastify/http-proxy';

export const DEV_BUNDLE_PATH =
  '/dev/index.bundle?platform=web&dev=true&hot=false&lazy=false';

const PAGE_URL = new URL('../web/public/index.html', import.meta.url);

/** A Fastify plugin that serves the app's page with the dev entry point, and proxies its files to Metro. */
export const serveDevPages = async (server, { metroUrl }) => {
  const page = (await readFile(PAGE_URL, 'utf8')).replace(
    '</body>',
    `<script src="${DEV_BUNDLE_PATH}" defer></script></body>`,
  );

  await server.register(httpProxy, {
    upstream: metroUrl,
    websocket: true,
    httpMethods: ['GET', 'POST'],
    preHandler: async (request, reply) => {
      if (request.headers.accept?.includes('text/html')) {
        return reply.type('text/html').send(page);
      }
    },
  });
};
