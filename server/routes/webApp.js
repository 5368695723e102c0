import fastifyStatic from '@fastify/static';

import { HttpError } from '../httpError.js';

const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web build in `root`. A browser gets the app's page at any other URL, and the app routes it. */
export const registerWebApp = async (server, { root }) => {
  await server.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_FILE_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });

  server.setNotFoundHandler(async ({ method, headers }, reply) => {
    if (method === 'GET' && headers.accept?.includes('text/html')) {
      return reply.sendFile('index.html');
    }
    throw new HttpError('notFound', 'No route or file has this path.');
  });
};
