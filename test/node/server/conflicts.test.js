import { test } from 'node:test';
import { expect } from 'expect';

import { createChildPush, createPush } from '../../support/server/apiClient.js';
import {
  describeEachStore,
  startTestServer,
} from '../../support/server/testServer.js';

const base = createPush({ name: 'Base' });
const early = createChildPush(base, 'Early', 1);
const late = createChildPush(base, 'Late', 3);
const tombstone = createChildPush(base, null, 2);
const tiedWithLate = { ...createChildPush(base, 'Tied', 3), versionId: '-' };

// [title, pushes that follow `base`, names that result, with null for a tombstone]
const CASES = [
  ['an edit of the current version replaces it', [early], ['Early']],
  [
    'an edit from a clock that runs behind replaces its parent',
    [late, createChildPush(late, 'Behind', 0)],
    ['Behind'],
  ],
  [
    'the later of two edits wins when it arrives last',
    [early, late],
    ['Early (conflict copy)', 'Late'],
  ],
  [
    'the later of two edits wins when it arrives first',
    [late, early],
    ['Early (conflict copy)', 'Late'],
  ],
  [
    'a tie goes to the greater version id when it arrives last',
    [tiedWithLate, late],
    ['Late', 'Tied (conflict copy)'],
  ],
  [
    'a tie goes to the greater version id when it arrives first',
    [late, tiedWithLate],
    ['Late', 'Tied (conflict copy)'],
  ],
  [
    'two identical edits make no copy',
    [early, createChildPush(base, 'Early', 2)],
    ['Early'],
  ],
  [
    'an edit that was undone before its push makes no copy',
    [early, createChildPush(base, 'Base', 2)],
    ['Early'],
  ],
  [
    'an edit that was pushed and then undone makes no copy',
    [late, createChildPush(late, 'Base', 4), early],
    ['Early'],
  ],
  [
    'an undo conflicts with an edit of the undone version',
    [
      early,
      createChildPush(early, 'Base', 2),
      createChildPush(early, 'Next', 3),
    ],
    ['Base (conflict copy)', 'Next'],
  ],
  ['a repeated push changes nothing', [early, early], ['Early']],
  [
    'a repeated losing push makes no second copy',
    [late, early, early],
    ['Early (conflict copy)', 'Late'],
  ],
  [
    'a push that arrives after its descendant is ignored',
    [createChildPush(late, 'Next', 0), late],
    ['Next'],
  ],
  ['a tombstone deletes the project', [tombstone], [null]],
  [
    'two tombstones make no copy',
    [tombstone, createChildPush(base, null, 4)],
    [null],
  ],
  [
    'an edit later than a tombstone restores the project',
    [tombstone, late],
    ['Late'],
  ],
  ['a tombstone earlier than an edit is dropped', [late, tombstone], ['Late']],
  [
    'an edit earlier than a tombstone is kept as a copy',
    [tombstone, early],
    ['Early (conflict copy)', null],
  ],
  [
    'a tombstone keeps an edit that its device had not seen',
    [early, tombstone],
    ['Early (conflict copy)', null],
  ],
  [
    'a synced deletion can be undone',
    [tombstone, createChildPush(tombstone, 'Base', 2)],
    ['Base'],
  ],
];

describeEachStore(getStore => {
  const pushInOrder = async (t, pushes) => {
    const server = await startTestServer(t, { store: getStore() });
    const session = await server.signIn();
    for (const push of [base, ...pushes]) {
      await session.push(push);
    }
    return session;
  };

  for (const [title, pushes, expectedNames] of CASES) {
    test(title, async t => {
      const session = await pushInOrder(t, pushes);
      expect(await session.listNames()).toEqual(expectedNames);
    });
  }

  test('a losing device gets the winner again, although its cursor has passed it', async t => {
    const session = await pushInOrder(t, [late]);
    const { cursor } = await session.sync();
    const { changes } = await session.sync({ cursor, pushes: [early] });
    expect(changes).toMatchObject([
      {
        isConflictCopy: true,
        document: { id: changes[0].id, name: 'Early (conflict copy)' },
      },
      { isConflictCopy: false, document: late.document },
    ]);
  });

  test('a repeated losing push also gets the winner again', async t => {
    const session = await pushInOrder(t, [late, early]);
    const { cursor } = await session.sync();
    const { changes } = await session.sync({ cursor, pushes: [early] });
    expect(changes).toMatchObject([{ document: late.document }]);
  });

  test('parallel edits of one project are all kept', async t => {
    const session = await pushInOrder(t, []);
    const hours = [1, 2, 3, 4, 5, 6, 7, 8];
    await Promise.all(
      hours.map(hour =>
        session.push(createChildPush(base, `Edit ${hour}`, hour)),
      ),
    );
    expect(await session.listNames()).toEqual(
      hours.map(hour =>
        hour === 8 ? 'Edit 8' : `Edit ${hour} (conflict copy)`,
      ),
    );
  });
});
