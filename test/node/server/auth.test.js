import { test } from 'node:test';
import { expect } from 'expect';

import { DAY_MS, MINUTE_MS } from '../../../server/policy.js';
import { removeExpiredData } from '../../../server/removeExpiredData.js';
import { createUniqueEmail, getWrongCode } from '../../support/server/inbox.js';
import {
  describeEachStore,
  startTestServer,
} from '../../support/server/testServer.js';

const repeatRequest = async (count, sendRequest) => {
  const responses = [];
  while (responses.length < count) {
    responses.push(await sendRequest());
  }
  return responses;
};

const listStatuses = responses => responses.map(({ status }) => status);

describeEachStore(getStore => {
  const startServer = (t, options) =>
    startTestServer(t, { store: getStore(), ...options });

  const startSignIn = async t => {
    const server = await startServer(t);
    const email = createUniqueEmail();
    await server.requestCode(email);
    const code = server.inbox.readCode(email);
    const sendWrongCode = () =>
      server.verifyCode(email, getWrongCode(server.inbox.readCode(email)));
    return {
      server,
      email,
      sendWrongCode,
      sendRightCode: () => server.verifyCode(email, code),
    };
  };

  test('the mailed code gives a token and a user id', async t => {
    const { sendRightCode } = await startSignIn(t);
    expect((await sendRightCode()).body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      userId: expect.stringMatching(/^[\da-f-]{36}$/),
    });
  });

  test('a code works once, even when it is sent twice in parallel', async t => {
    const { sendRightCode } = await startSignIn(t);
    const responses = await Promise.all([sendRightCode(), sendRightCode()]);
    expect(listStatuses(responses).sort()).toEqual([200, 400]);
  });

  for (const [elapsedMs, status] of [
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ]) {
    test(`a code gets ${status} after ${elapsedMs} ms`, async t => {
      const { server, sendRightCode } = await startSignIn(t);
      server.context.advanceClock(elapsedMs);
      expect((await sendRightCode()).status).toBe(status);
    });
  }

  test('a code does not sign in another address', async t => {
    const { server, email } = await startSignIn(t);
    const response = await server.verifyCode(
      createUniqueEmail(),
      server.inbox.readCode(email),
    );
    expect(response.body.error).toBe('wrongCode');
  });

  test('the fifth wrong code gets 429 with a Retry-After of 15 minutes', async t => {
    const { sendWrongCode } = await startSignIn(t);
    const responses = await repeatRequest(5, sendWrongCode);
    expect(listStatuses(responses)).toEqual([400, 400, 400, 400, 429]);
    expect(responses[4].headers['retry-after']).toBe('900');
  });

  test('parallel guesses all count', async t => {
    const { sendWrongCode } = await startSignIn(t);
    const responses = await Promise.all(
      Array.from({ length: 20 }, sendWrongCode),
    );
    expect(listStatuses(responses).sort()).toEqual([
      ...Array(4).fill(400),
      ...Array(16).fill(429),
    ]);
  });

  test('the right code is refused during a lockout, and does not extend it', async t => {
    const { server, sendWrongCode, sendRightCode } = await startSignIn(t);
    await repeatRequest(5, sendWrongCode);
    server.context.advanceClock(MINUTE_MS);
    const responses = await repeatRequest(6, sendRightCode);
    expect(responses.at(-1)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '840' },
    });
  });

  test('a new code does not reset the count', async t => {
    const { server, email, sendWrongCode } = await startSignIn(t);
    await repeatRequest(4, sendWrongCode);
    await server.requestCode(email);
    expect((await sendWrongCode()).status).toBe(429);
  });

  test('no code is sent during a lockout', async t => {
    const { server, email, sendWrongCode } = await startSignIn(t);
    await repeatRequest(5, sendWrongCode);
    expect((await server.requestCode(email)).body.error).toBe('locked');
    expect(server.inbox.listMails(email)).toHaveLength(1);
  });

  test('the cleanup does not lift a lockout', async t => {
    const { server, sendWrongCode } = await startSignIn(t);
    await repeatRequest(5, sendWrongCode);
    await removeExpiredData(server.context);
    expect((await sendWrongCode()).status).toBe(429);
  });

  test('the count starts again when a lockout ends', async t => {
    const { server, sendWrongCode } = await startSignIn(t);
    await repeatRequest(5, sendWrongCode);
    server.context.advanceClock(15 * MINUTE_MS);
    expect((await sendWrongCode()).body.attemptsLeft).toBe(4);
  });

  test('the count starts again after a sign-in', async t => {
    const { sendWrongCode, sendRightCode } = await startSignIn(t);
    await repeatRequest(4, sendWrongCode);
    await sendRightCode();
    expect((await sendWrongCode()).body.attemptsLeft).toBe(4);
  });

  test('a signed-in device keeps working during a lockout', async t => {
    const { server, email, sendWrongCode } = await startSignIn(t);
    const session = await server.signIn(email);
    await repeatRequest(5, sendWrongCode);
    expect((await session.sendSync({})).status).toBe(200);
  });

  test('a known and an unknown address get the same answers', async t => {
    const server = await startServer(t);
    const listAnswers = async email =>
      [
        await server.requestCode(email),
        ...(await repeatRequest(5, () =>
          server.verifyCode(email, getWrongCode(server.inbox.readCode(email))),
        )),
      ].map(({ status, body }) => ({ status, body }));
    const { email } = await server.signIn();
    expect(await listAnswers(email)).toEqual(
      await listAnswers(createUniqueEmail()),
    );
  });

  test('an address ignores case and outer spaces', async t => {
    const server = await startServer(t);
    const { email, userId } = await server.signIn();
    await server.requestCode(` ${email.toUpperCase()}`);
    const { body } = await server.verifyCode(
      `${email.toUpperCase()} `,
      server.inbox.readCode(email),
    );
    expect(body.userId).toBe(userId);
  });

  for (const email of [
    '',
    'name@example',
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com, b@example.com',
    'A <a@example.com>',
    'a\0@example.com',
    `${'a'.repeat(250)}@example.com`,
  ]) {
    test(`refuses the address ${JSON.stringify(email.slice(0, 40))}`, async t => {
      const server = await startServer(t);
      expect(await server.requestCode(email)).toMatchObject({
        status: 400,
        body: { error: 'invalidEmail' },
      });
    });
  }

  test('an address gets five codes in 15 minutes', async t => {
    const { server, email } = await startSignIn(t);
    const responses = await repeatRequest(5, () => server.requestCode(email));
    server.context.advanceClock(15 * MINUTE_MS);
    responses.push(await server.requestCode(email));
    expect(listStatuses(responses)).toEqual([204, 204, 204, 204, 429, 204]);
  });

  const requestCodesFrom = async (t, trustProxy, forwardedAddresses) => {
    const server = await startServer(t, {
      policy: { maxAuthRequestsPerIp: 1 },
      fastifyOptions: { trustProxy },
    });
    const statuses = [];
    for (const address of forwardedAddresses) {
      const { status } = await server.sendRequest(
        'POST',
        '/auth/request-code',
        {
          json: { email: createUniqueEmail() },
          headers: { 'x-forwarded-for': address },
        },
      );
      statuses.push(status);
    }
    return statuses;
  };

  test('behind a trusted proxy, each client has its own rate limit', async t => {
    expect(
      await requestCodesFrom(t, 'loopback', [
        '192.0.2.1',
        '192.0.2.2',
        '192.0.2.9, 192.0.2.1',
      ]),
    ).toEqual([204, 204, 429]);
  });

  test('X-Forwarded-For from an untrusted client does not avoid the rate limit', async t => {
    const statuses = await requestCodesFrom(t, 'uniquelocal', [
      '192.0.2.3',
      '192.0.2.4',
    ]);
    expect(statuses.at(-1)).toBe(429);
  });

  for (const [language, expectedSubject] of [
    ['fr', /^\d{6} est votre code de connexion Lintel$/],
    ['cimode', /^\d{6} is your Lintel sign-in code$/],
  ]) {
    test(`writes the mail for the language "${language}"`, async t => {
      const { server, email } = await startSignIn(t);
      await server.requestCode(email, language);
      expect(server.inbox.listMails(email).at(-1).subject).toMatch(
        expectedSubject,
      );
    });
  }

  for (const [method, path] of [
    ['POST', '/sync'],
    ['POST', '/media'],
    ['GET', `/media/${'0'.repeat(64)}`],
    ['POST', '/auth/sign-out'],
    ['DELETE', '/account'],
  ]) {
    test(`${method} ${path} needs a valid token`, async t => {
      const server = await startServer(t);
      const responses = [
        await server.sendRequest(method, path),
        await server.sendRequest(method, path, { token: 'unknown' }),
      ];
      expect(listStatuses(responses)).toEqual([401, 401]);
    });
  }

  test('signing out ends only that session', async t => {
    const server = await startServer(t);
    const first = await server.signIn();
    const second = await server.signIn(first.email);
    await first.signOut();
    expect(
      listStatuses([await first.sendSync({}), await second.sendSync({})]),
    ).toEqual([401, 200]);
  });

  test('deleting an account ends all its sessions, and no other', async t => {
    const server = await startServer(t);
    const first = await server.signIn();
    const sessions = [
      first,
      await server.signIn(first.email),
      await server.signIn(),
    ];
    await first.deleteAccount();
    const responses = await Promise.all(
      sessions.map(session => session.sendSync({})),
    );
    expect(listStatuses(responses)).toEqual([401, 401, 200]);
  });

  test('a session lasts while it is used, and ends after 180 idle days', async t => {
    const server = await startServer(t);
    const session = await server.signIn();
    const responses = [];
    for (const dayCount of [179, 179, 181]) {
      server.context.advanceClock(dayCount * DAY_MS);
      responses.push(await session.sendSync({}));
    }
    expect(listStatuses(responses)).toEqual([200, 200, 401]);
  });
});
