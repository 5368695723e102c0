import { test } from 'node:test';
import { expect } from 'expect';

import { createMemoryStore } from '../../../../dev/backend/memoryStore.js';
import { describeEachStore } from '../../../support/server/testServer.js';
import { getEditIds, runSimulation } from '../../../support/syncSimulation.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);

const expectConvergenceWithoutLoss = ({
  editIds,
  deletedEditIds,
  pendingRows,
  documentsByTab,
}) => {
  const [documents] = documentsByTab;
  const keptIds = new Set([
    ...documents.flatMap(getEditIds),
    ...deletedEditIds,
  ]);
  expect(pendingRows).toEqual([]);
  expect(documentsByTab).toEqual(documentsByTab.map(() => documents));
  expect(editIds.filter(id => !keptIds.has(id))).toEqual([]);
};

/** Checks every seed for convergence and loss. Resolves to the conflicts of all of them. */
const runSeeds = async (t, options) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const conflicts = [];
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    const result = await runSimulation({
      seed,
      setTime: time => t.mock.timers.setTime(time),
      ...options,
    });
    try {
      expectConvergenceWithoutLoss(result);
    } catch (error) {
      throw new Error(`Seed ${seed}: ${error.message}`);
    }
    conflicts.push(
      ...result.conflicts.map(([loserIds, winnerIds]) => ({
        seed,
        loserIds,
        winnerIds,
      })),
    );
  }
  return conflicts;
};

describeEachStore(getStore => {
  test('devices converge, lose no edit, and copy only a version with an edit that the winner lacks', async t => {
    const conflicts = await runSeeds(t, { store: getStore() });
    expect(conflicts.length).toBeGreaterThan(SEED_COUNT);
    expect(
      conflicts.filter(({ loserIds, winnerIds }) =>
        winnerIds.includes(loserIds.at(-1)),
      ),
    ).toEqual([]);
  });

  test('network faults alone never make a conflict copy', async t => {
    expect(
      await runSeeds(t, { store: getStore(), hasSingleWriter: true }),
    ).toEqual([]);
  });
});

test('devices converge and lose no edit when the server returns to older backups', async t => {
  const conflicts = await runSeeds(t, {
    store: createMemoryStore(),
    hasRestores: true,
  });
  expect(conflicts.length).toBeGreaterThan(0);
});
