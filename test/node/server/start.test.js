/** The release server as a process, with PostgreSQL and SMTP. */
import { test } from 'node:test';
import { expect } from 'expect';

import {
  createApiClient,
  createChildPush,
  createJpegBytes,
  createPush,
} from '../../support/server/apiClient.js';
import { createUniqueEmail, getWrongCode } from '../../support/server/inbox.js';
import {
  createDeployment,
  spawnServer,
} from '../../support/server/serverProcess.js';
import { REJECTED_EMAIL } from '../../support/server/smtpListener.js';
import { connectClient } from '../../support/server/testDatabase.js';
import { startDevice } from '../../support/syncDevice.js';
import { waitUntil } from '../../support/waitUntil.js';

const OWN_CONNECTIONS_SQL = `pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

const deployServers = async (t, count = 1) => {
  const deployment = await createDeployment();
  t.after(deployment.close);
  const servers = await Promise.all(
    Array.from({ length: count }, () => deployment.startServer()),
  );
  const clients = servers.map(createApiClient);
  return { ...deployment, server: servers[0], client: clients[0], clients };
};

/** Resolves to every row of the server's tables, as JSON. */
const dumpRows = async ({ queryRows }) => {
  const tables = await queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const rows = await queryRows(
    tables
      .map(
        ({ tablename }) =>
          `SELECT to_json(${tablename})::text AS json FROM ${tablename}`,
      )
      .join(' UNION ALL '),
  );
  return rows.map(({ json }) => json);
};

/** Starts a sync and holds it between its project writes and its commit, until `release`. */
const holdSyncBeforeCommit = async (database, startSync) => {
  const lockHolder = await connectClient(database.url);
  await lockHolder.query('BEGIN; LOCK TABLE checkpoints IN SHARE MODE');
  const result = startSync();
  await waitUntil(
    async () =>
      (
        await database.queryRows(
          `SELECT FROM ${OWN_CONNECTIONS_SQL} AND wait_event_type = 'Lock'`,
        )
      ).length,
  );
  return {
    result,
    lockHolderPid: lockHolder.processID,
    release: () => lockHolder.end(),
  };
};

/** Runs `interrupt` during a device's sync. Resolves to its cards afterwards, and to a new device's after a retry. */
const interruptDeviceSync = async (t, interrupt) => {
  const deployment = await deployServers(t);
  const email = createUniqueEmail();
  const phone = await startDevice(t, deployment.server);
  const projectId = await phone.addProject('House');
  await phone.signIn(email);
  // Offline, the device syncs only when the test says so.
  phone.services.network.setState({ isOnline: false });
  await phone.editProject(projectId, { name: 'Edited' });
  await phone.addProject('New');

  const heldSync = await holdSyncBeforeCommit(deployment.database, phone.sync);
  await interrupt(deployment, heldSync);
  await heldSync.result;
  const cardsAfterFailure = phone.listCards();
  await heldSync.release();

  await phone.sync();
  const laptop = await startDevice(t, deployment.server);
  await laptop.signIn(email);
  return [cardsAfterFailure, laptop.listCards()];
};

const PENDING_THEN_SYNCED = [
  ['Edited: pending', 'New: pending'],
  ['Edited: synced', 'New: synced'],
];

test('names every missing setting', async () => {
  const server = spawnServer({ DATABASE_URL: '', SMTP_URL: '', MAIL_FROM: '' });
  expect(await server.waitForExit()).toBe(1);
  expect(
    server
      .getOutput()
      .match(/\w+(?= is not set)/g)
      .sort(),
  ).toEqual(['DATABASE_URL', 'MAIL_FROM', 'SMTP_URL']);
});

test('names an invalid setting without quoting it', async () => {
  const server = spawnServer({
    DATABASE_URL: 'mysql://me:hunter2@localhost',
    SMTP_URL: '',
    PORT: 'http',
  });
  await server.waitForExit();
  expect(server.getOutput()).toMatch(
    /DATABASE_URL is not valid.*PORT must be/s,
  );
  expect(server.getOutput()).not.toContain('hunter2');
});

test('sends the code by SMTP, from MAIL_FROM', async t => {
  const { client, inbox } = await deployServers(t);
  const { email } = await client.signIn();
  expect(inbox.listMails(email)[0].text).toMatch(
    /^From: Lintel <sign-in@example.com>/m,
  );
});

test('reports a mail that the SMTP server refuses', async t => {
  const { client } = await deployServers(t);
  expect(await client.requestCode(REJECTED_EMAIL)).toMatchObject({
    status: 503,
    body: { error: 'mailFailed' },
  });
});

test('logs no address, code, token or project', async t => {
  const { server, client, inbox } = await deployServers(t);
  const session = await client.signIn();
  await session.push(createPush({ name: 'Private name' }));
  await client.requestCode(REJECTED_EMAIL);
  await server.kill('SIGTERM');
  expect(server.getOutput()).toContain('"url":"/sync"');
  expect(server.getOutput()).not.toMatch(
    new RegExp(
      `@example|Private name|${session.token}|"${inbox.readCode(session.email)}`,
    ),
  );
});

test('stores no code or token in plain text', async t => {
  const { database, client, inbox } = await deployServers(t);
  const { email, token } = await client.signIn();
  await client.requestCode(email);
  const dump = (await dumpRows(database)).join();
  expect(dump).toContain(email);
  expect(dump).not.toMatch(new RegExp(`${token}|"${inbox.readCode(email)}"`));
});

test("deleting an account leaves only the IP address's request count", async t => {
  const { database, client } = await deployServers(t);
  const session = await client.signIn();
  await session.push(createPush());
  await session.uploadMedia(createJpegBytes());
  await session.deleteAccount();
  expect(await dumpRows(database)).toEqual([
    expect.stringContaining('"count":2'),
  ]);
});

test('SIGTERM lets a sync finish, then exits with 0', async t => {
  const { database, server, client } = await deployServers(t);
  const session = await client.signIn();
  const heldSync = await holdSyncBeforeCommit(database, () =>
    session.push(createPush()),
  );
  const exit = server.kill('SIGTERM');
  await waitUntil(() => server.getOutput().includes('shutting down'));
  await heldSync.release();
  expect((await heldSync.result).results[0].status).toBe('stored');
  expect(await exit).toBe(0);
});

test('killing the server during a sync loses nothing', async t => {
  const cards = await interruptDeviceSync(
    t,
    async ({ server, startServer }) => {
      await server.kill('SIGKILL');
      await startServer({ PORT: new URL(server.url).port });
    },
  );
  expect(cards).toEqual(PENDING_THEN_SYNCED);
});

test("killing the server's PostgreSQL connections during a sync loses nothing", async t => {
  const cards = await interruptDeviceSync(
    t,
    ({ database }, { lockHolderPid }) =>
      database.queryRows(
        `SELECT pg_terminate_backend(pid, 10000) FROM ${OWN_CONNECTIONS_SQL} AND pid <> $1`,
        [lockHolderPid],
      ),
  );
  expect(cards).toEqual(PENDING_THEN_SYNCED);
});

test('two processes share codes, tokens and conflicts', async t => {
  const {
    clients: [first, second],
    inbox,
  } = await deployServers(t, 2);
  const email = createUniqueEmail();
  await first.requestCode(email);
  const { body } = await second.verifyCode(email, inbox.readCode(email));
  const sessions = [first, second].map(client => client.createSession(body));
  const base = createPush();
  await sessions[0].push(base);
  const edits = [
    createChildPush(base, 'Early', 1),
    createChildPush(base, 'Late', 2),
  ];
  await Promise.all(
    sessions.flatMap(session => edits.map(edit => session.push(edit))),
  );
  expect(await sessions[1].listNames()).toEqual([
    'Early (conflict copy)',
    'Late',
  ]);
});

test('two processes share the count of wrong codes', async t => {
  const { clients, inbox } = await deployServers(t, 2);
  const email = createUniqueEmail();
  await clients[0].requestCode(email);
  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      clients[index % 2].verifyCode(email, getWrongCode(inbox.readCode(email))),
    ),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(6);
});
