/** Switches that make the API slow or failing, and the page that sets them. */
import { setTimeout as sleep } from 'node:timers/promises';
import { number, object, string } from 'yup';

import {
  createRetryError,
  createUnauthorizedError,
  HttpError,
} from '../../server/httpError.js';

export const SWITCHES_PATH = '/dev/switches';

const API_PATH = /^\/(auth\/|sync$|media|account$)/;
const SIGN_IN_PATH = /^\/auth\/(request-code|verify)$/;
const RETRY_DELAY_MS = 30_000;
const FAULTS = ['none', 'offline', '401', '429'];

const switchesSchema = object({
  delayMs: number().integer().min(0).max(600_000),
  fault: string().oneOf(FAULTS),
}).exact();

const renderPage = ({ delayMs, fault }, mailSummary) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Lintel dev backend</title>
<link rel="stylesheet" href="/pages.css">
<header><h1>Dev backend</h1></header>
<main>
  <section>
    <h2>Switches</h2>
    <form method="post">
      <p><label>Delay in ms <input name="delayMs" type="number" min="0" value="${delayMs}" required></label></p>
      <p><label>Fault <select name="fault">${FAULTS.map(name => `<option${name === fault ? ' selected' : ''}>${name}</option>`).join('')}</select></label></p>
      <p><button>Apply</button></p>
    </form>
  </section>
  <section><h2>Last mail</h2><p>${mailSummary.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</p></section>
</main>
</html>`;

const applySwitches = async ({ delayMs, fault }, request, reply) => {
  const path = request.routeOptions.url ?? '';
  if (!API_PATH.test(path)) {
    return;
  }
  await sleep(delayMs, undefined, { ref: false });
  if (fault === 'offline') {
    reply.hijack();
    request.socket.destroy();
  } else if (fault === '401' && !SIGN_IN_PATH.test(path)) {
    throw createUnauthorizedError();
  } else if (fault === '429') {
    throw createRetryError(
      path === '/auth/verify' ? 'locked' : 'rateLimited',
      RETRY_DELAY_MS,
    );
  }
};

export const addSwitches = async (server, mailer) => {
  const switches = { delayMs: 0, fault: 'none' };
  server.addHook('onRequest', (request, reply) =>
    applySwitches(switches, request, reply),
  );

  await server.register(async scope => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (request, body) => Object.fromEntries(new URLSearchParams(body)),
    );
    scope.get(SWITCHES_PATH, (request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(renderPage(switches, mailer.lastMailSummary)),
    );
    scope.post(SWITCHES_PATH, async (request, reply) => {
      const changes = await switchesSchema
        .validate(request.body)
        .catch(error => {
          throw new HttpError('invalidRequest', error.message);
        });
      Object.assign(switches, changes);
      return reply.redirect(SWITCHES_PATH, 303);
    });
  });
};
