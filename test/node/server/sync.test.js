import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { expect } from 'expect';

import { MAX_DOCUMENT_BYTES } from '../../../src/constants/limits.js';
import { createChildPush, createPush } from '../../support/server/apiClient.js';
import {
  describeEachStore,
  startTestServer,
} from '../../support/server/testServer.js';

const createPaddedPush = paddingLength => {
  const push = createPush();
  return {
    ...push,
    document: { ...push.document, padding: 'x'.repeat(paddingLength) },
  };
};

const listResultStatuses = ({ results }) => results.map(({ status }) => status);

const readPages = async (session, firstCursor = null) => {
  const pages = [await session.sync({ cursor: firstCursor })];
  while (pages.at(-1).hasMore) {
    pages.push(await session.sync({ cursor: pages.at(-1).cursor }));
  }
  return pages;
};

describeEachStore(getStore => {
  const startSession = async (t, policy) => {
    const server = await startTestServer(t, { store: getStore(), policy });
    return { server, session: await server.signIn() };
  };

  test('returns a pushed project unchanged', async t => {
    const { session } = await startSession(t);
    const push = createPush({
      isConflictCopy: false,
      mediaIds: ['a'.repeat(64)],
      ancestorIds: ['first'],
    });
    await session.push(push);
    expect((await session.sync()).changes).toEqual([push]);
  });

  test('keeps NUL, lone surrogates and SQL in a name', async t => {
    const { session } = await startSession(t);
    const name = "a\0b \ud83d 🏠 '); DROP TABLE projects; --";
    await session.push(createPush({ name }));
    expect(await session.listNames()).toEqual([name]);
  });

  test('does not send a push back to its sender', async t => {
    const { session } = await startSession(t);
    const { changes, cursor } = await session.push(createPush());
    expect([changes, (await session.sync({ cursor })).changes]).toEqual([
      [],
      [],
    ]);
  });

  test('two accounts with one project id do not affect each other', async t => {
    const { server, session } = await startSession(t);
    const otherSession = await server.signIn();
    const push = createPush({ name: 'Mine' });
    await session.push(push);
    await otherSession.push(createChildPush(push, 'Theirs'));
    expect([await session.listNames(), await otherSession.listNames()]).toEqual(
      [['Mine'], ['Theirs']],
    );
  });

  test('an address starts with no projects after its account is deleted', async t => {
    const { server, session } = await startSession(t);
    await session.push(createPush());
    await session.deleteAccount();
    expect(await (await server.signIn(session.email)).listNames()).toEqual([]);
  });

  for (const policy of [{ maxPageCount: 2 }, { maxPageBytes: 1500 }]) {
    test(`ends a page at ${Object.keys(policy)}`, async t => {
      const { session } = await startSession(t, policy);
      await session.push(
        ...Array.from({ length: 5 }, () => createPaddedPush(1000)),
      );
      const pages = await readPages(session);
      expect(pages.map(({ changes }) => changes.length)).toEqual([2, 2, 1]);
    });
  }

  test('a cursor skips no write that is made while it pages', async t => {
    const { session } = await startSession(t, { maxPageCount: 3 });
    const pushes = Array.from({ length: 40 }, () => createPush());
    const receivedIds = [];
    let cursor = null;
    const readNewChanges = async () => {
      const pages = await readPages(session, cursor);
      receivedIds.push(
        ...pages.flatMap(page => page.changes.map(({ id }) => id)),
      );
      cursor = pages.at(-1).cursor;
    };
    for (let index = 0; index < pushes.length; index += 5) {
      await Promise.all([
        ...pushes.slice(index, index + 5).map(push => session.push(push)),
        readNewChanges(),
      ]);
    }
    await readNewChanges();
    expect(receivedIds.sort()).toEqual(pushes.map(({ id }) => id).sort());
  });

  test('refuses a cursor whose checkpoint it does not have', async t => {
    const { session } = await startSession(t, {
      checkpointLifetimeRevisions: 1,
    });
    const { cursor } = await session.push(createPush());
    await session.push(createPush());
    expect(await session.sync({ cursor })).toEqual({ isCursorUnknown: true });
  });

  test('an oversized project does not block the others', async t => {
    const { session } = await startSession(t);
    const response = await session.push(
      createPaddedPush(MAX_DOCUMENT_BYTES),
      createPush(),
    );
    expect(listResultStatuses(response)).toEqual(['tooLarge', 'stored']);
  });

  test('a project beyond the quota does not block a smaller one', async t => {
    const { session } = await startSession(t, { maxAccountBytes: 3000 });
    const response = await session.push(
      createPaddedPush(2000),
      createPaddedPush(2000),
      createPush(),
    );
    expect(listResultStatuses(response)).toEqual([
      'stored',
      'accountFull',
      'stored',
    ]);
  });

  test('a deletion frees its space', async t => {
    const { session } = await startSession(t, { maxAccountBytes: 3000 });
    const push = createPaddedPush(2000);
    await session.push(push);
    const response = await session.push(
      createChildPush(push, null),
      createPaddedPush(2000),
    );
    expect(listResultStatuses(response)).toEqual(['stored', 'stored']);
  });

  test('compresses a large response', async t => {
    const { session } = await startSession(t);
    await session.push(createPaddedPush(100_000));
    expect((await session.sendSync({})).headers['content-encoding']).toMatch(
      /^(gzip|br)$/,
    );
  });

  for (const [title, body] of [
    [
      'a push with no document',
      { pushes: [{ ...createPush(), document: undefined }] },
    ],
    [
      'an empty string as a document',
      { pushes: [{ ...createPush(), document: '' }] },
    ],
    [
      "another project's document",
      { pushes: [{ ...createPush(), id: 'other' }] },
    ],
    ['an invalid date', { pushes: [createPush({ updatedAt: 'yesterday' })] }],
    ['NUL in an id', { pushes: [createPush({ versionId: 'a\0' })] }],
    ['a negative cursor', { cursor: { revision: -1, checkpointId: null } }],
    ['an unknown field', { projects: [createPush()] }],
  ]) {
    test(`refuses ${title}`, async t => {
      const { session } = await startSession(t);
      expect(await session.sendSync(body)).toMatchObject({
        status: 400,
        body: { error: 'invalidRequest' },
      });
    });
  }

  test('refuses a gzipped body that expands beyond the limit', async t => {
    const { server, session } = await startSession(t);
    const { status } = await server.sendRequest('POST', '/sync', {
      token: session.token,
      headers: { 'content-type': 'application/gzip' },
      body: gzipSync(`{}${' '.repeat(2 * MAX_DOCUMENT_BYTES)}`),
    });
    expect(status).toBe(400);
  });
});
