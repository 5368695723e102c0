import { test } from 'node:test';
import { expect } from 'expect';

import { addSwitches, SWITCHES_PATH } from '../../../dev/backend/switches.js';
import { createTerminalMailer } from '../../../dev/backend/terminalMailer.js';
import {
  seedTestLogin,
  TEST_LOGIN_EMAIL,
} from '../../../dev/backend/testLogin.js';
import { composeCodeMail } from '../../../server/auth/codeMail.js';
import { startTestServer } from '../../support/server/testServer.js';
import { startDevice } from '../../support/syncDevice.js';

const startWithSwitches = async (t, switches) => {
  const server = await startTestServer(t, {
    extendServer: fastify => addSwitches(fastify, createTerminalMailer()),
  });
  const session = await server.signIn();
  const setSwitches = values =>
    server.sendRequest('POST', SWITCHES_PATH, {
      body: new URLSearchParams(values),
    });
  return {
    server,
    session,
    setSwitches,
    response: await setSwitches(switches),
  };
};

test('the offline switch drops API requests until it is turned off', async t => {
  const { session, setSwitches } = await startWithSwitches(t, {
    fault: 'offline',
  });
  await expect(session.sendSync({})).rejects.toThrow('fetch failed');
  await setSwitches({ fault: 'none' });
  expect((await session.sendSync({})).status).toBe(200);
});

test('the 401 switch refuses a valid token', async t => {
  const { session } = await startWithSwitches(t, { fault: '401' });
  expect((await session.sendSync({})).status).toBe(401);
});

test('the 429 switch answers a code with a lockout', async t => {
  const { server, session } = await startWithSwitches(t, { fault: '429' });
  expect(await server.verifyCode(session.email, '123456')).toMatchObject({
    status: 429,
    headers: { 'retry-after': '30' },
    body: { error: 'locked' },
  });
});

test('the delay switch holds API requests but not pages', async t => {
  const { server, session } = await startWithSwitches(t, { delayMs: 600_000 });
  const loadPageTwice = async () => {
    await server.sendRequest('GET', '/privacy');
    await server.sendRequest('GET', '/privacy');
    return 'page';
  };
  expect(await Promise.race([session.sendSync({}), loadPageTwice()])).toBe(
    'page',
  );
});

test('an unknown switch is refused', async t => {
  const { response } = await startWithSwitches(t, { fault: '500' });
  expect(response.status).toBe(400);
});

test('the terminal mailer prints the code', async t => {
  const log = t.mock.method(console, 'log', () => {});
  await createTerminalMailer().sendMail({
    to: 'a@example.com',
    ...composeCodeMail('012345', 'en'),
  });
  expect(log.mock.calls[0].arguments[0]).toContain('a@example.com: 012345');
});

test('the test login has sample projects', async t => {
  const server = await startTestServer(t);
  await seedTestLogin(server.context);
  const device = await startDevice(t, server);
  await device.signIn(TEST_LOGIN_EMAIL);
  expect(device.listCards()).toEqual([
    'Family house: synced',
    'Hillside villa: synced',
  ]);
});
