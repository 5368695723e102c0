import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

export const DIST_DIRECTORY = fileURLToPath(
  new URL('../../../dist', import.meta.url),
);

/** Serves a web build on a free loopback port, as a static host would. */
export const startStaticServer = async (root = DIST_DIRECTORY) => {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root });
  server.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  const url = await server.listen({ port: 0, host: '127.0.0.1' });
  return { url, close: () => server.close() };
};
