import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { expect } from 'expect';

import { registerWebApp } from '../../../server/routes/webApp.js';
import { startTestServer } from '../../support/server/testServer.js';

const HASHED_FILE_NAME = `index-${'0a'.repeat(16)}.js`;

const root = await mkdtemp(join(tmpdir(), 'lintel-web-'));
after(() => rm(root, { recursive: true }));
for (const fileName of ['index.html', 'service-worker.js', HASHED_FILE_NAME]) {
  await writeFile(join(root, fileName), fileName);
}

const getPath = async (t, path, accept = 'text/html') => {
  const server = await startTestServer(t, {
    extendServer: fastify => fastify.register(registerWebApp, { root }),
  });
  return server.sendRequest('GET', path, { headers: { accept } });
};

for (const path of ['/', '/account', '/settings', '/projects/1/plan']) {
  test(`serves the app's page at ${path}`, async t => {
    const { status, body } = await getPath(t, path);
    expect([status, String(body)]).toEqual([200, 'index.html']);
  });
}

for (const [path, cacheControl] of [
  ['/', 'no-cache'],
  ['/projects/1/plan', 'no-cache'],
  ['/service-worker.js', 'no-cache'],
  [`/${HASHED_FILE_NAME}`, 'public, max-age=31536000, immutable'],
]) {
  test(`${path} has Cache-Control: ${cacheControl}`, async t => {
    expect((await getPath(t, path)).headers['cache-control']).toBe(
      cacheControl,
    );
  });
}

test('a missing script gets 404 instead of the page', async t => {
  expect((await getPath(t, '/old-chunk.js', '*/*')).status).toBe(404);
});

test('the page may run only its own scripts', async t => {
  const { headers } = await getPath(t, '/projects/1/plan');
  expect(headers['content-security-policy']).toContain("script-src 'self';");
});

for (const [path, title] of [
  ['/privacy', 'Privacy policy'],
  ['/delete-account', 'Delete your account'],
  ['/fr/privacy', 'Politique de confidentialité'],
  ['/fr/delete-account', 'Supprimer votre compte'],
]) {
  test(`serves ${path}`, async t => {
    expect(String((await getPath(t, path)).body)).toContain(
      `<h1>${title}</h1>`,
    );
  });
}

test('/health follows the database', async t => {
  const server = await startTestServer(t);
  const getStatus = async () =>
    (await server.sendRequest('GET', '/health')).status;
  const healthyStatus = await getStatus();
  server.context.store.checkConnection = () =>
    Promise.reject(new Error('ECONNREFUSED'));
  expect([healthyStatus, await getStatus()]).toEqual([200, 503]);
});

test('a server error shows no detail', async t => {
  const server = await startTestServer(t);
  server.context.store.findSession = () =>
    Promise.reject(new Error('Private detail'));
  expect((await server.sendRequest('POST', '/sync')).body).toEqual({
    error: 'serverError',
    message: 'The request failed. Retry later.',
  });
});
