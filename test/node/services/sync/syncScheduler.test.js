import { test } from 'node:test';
import { setImmediate as flushTasks } from 'node:timers/promises';
import { expect } from 'expect';

import { ApiError } from '../../../../src/services/api/apiError.js';
import { startSyncScheduler } from '../../../../src/services/sync/syncScheduler.js';
import { createEmitter } from '../../../../src/utils/createEmitter.js';
import { createMemoryNetwork } from '../../../support/memoryAccountServices.js';

const IDLE_RESULT = { tombstoneDelayMs: Infinity, isAwaitingMedia: false };

const failSync = () => Promise.reject(new ApiError());

/** Runs the scheduler on a mock clock. `syncTimes` holds the second at which each sync started. */
const startScheduler = async (t, getResult = () => IDLE_RESULT) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  t.mock.method(Math, 'random', () => 0);
  const syncTimes = [];
  const network = createMemoryNetwork();
  const edits = createEmitter();
  const { stop } = startSyncScheduler({
    network,
    subscribeToEdits: edits.subscribe,
    onStatus: () => {},
    sync: async () => {
      syncTimes.push(Date.now() / 1000);
      return getResult();
    },
  });
  await flushTasks();

  const advanceSeconds = async (secondCount, { isEditing } = {}) => {
    await flushTasks();
    for (let second = 0; second < secondCount; second += 1) {
      if (isEditing) {
        edits.emit();
      }
      t.mock.timers.tick(1000);
      await flushTasks();
    }
  };
  return { syncTimes, network, stop, advanceSeconds };
};

test('syncs at once and then every minute', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(t);
  await advanceSeconds(130);
  expect(syncTimes).toEqual([0, 60, 120]);
});

test('a burst of edits is one sync', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(t);
  await advanceSeconds(5, { isEditing: true });
  await advanceSeconds(40);
  expect(syncTimes).toEqual([0, 7]);
});

test('continuous editing syncs every 30 seconds', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(t);
  await advanceSeconds(65, { isEditing: true });
  expect(syncTimes).toEqual([0, 30, 60]);
});

test('an edit during a slow sync is sent right after it', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(
    t,
    () => new Promise(resolve => setTimeout(resolve, 10_000, IDLE_RESULT)),
  );
  await advanceSeconds(1, { isEditing: true });
  await advanceSeconds(30);
  expect(syncTimes).toEqual([0, 10]);
});

test('the delay after a failure doubles up to two minutes, whatever is edited', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(t, failSync);
  await advanceSeconds(370, { isEditing: true });
  expect(syncTimes).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

test('waits for Retry-After', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(t, () =>
    Promise.reject(
      new ApiError({ status: 429, headers: { 'retry-after': '45' } }),
    ),
  );
  await advanceSeconds(50);
  expect(syncTimes).toEqual([0, 45]);
});

test('sends nothing offline, and syncs on reconnect', async t => {
  const { syncTimes, network, advanceSeconds } = await startScheduler(t);
  network.setState({ isOnline: false });
  await advanceSeconds(100, { isEditing: true });
  network.setState({ isOnline: true });
  await advanceSeconds(1);
  expect(syncTimes).toEqual([0, 100]);
});

test('syncs once on leaving the foreground, and then stops polling', async t => {
  const { syncTimes, network, advanceSeconds } = await startScheduler(t);
  await advanceSeconds(5);
  network.setState({ isForeground: false });
  await advanceSeconds(200);
  expect(syncTimes).toEqual([0, 5]);
});

test('syncs when the Undo of a deletion ends', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(t, () => ({
    tombstoneDelayMs: 7000,
  }));
  await advanceSeconds(8);
  expect(syncTimes).toEqual([0, 7]);
});

test('asks again soon for an image that is still being uploaded', async t => {
  const { syncTimes, advanceSeconds } = await startScheduler(t, () => ({
    ...IDLE_RESULT,
    isAwaitingMedia: true,
  }));
  await advanceSeconds(8);
  expect(syncTimes).toEqual([0, 2, 6]);
});

test('does nothing after it is stopped', async t => {
  const { syncTimes, network, stop, advanceSeconds } = await startScheduler(t);
  stop();
  network.setState({ isOnline: true });
  await advanceSeconds(100, { isEditing: true });
  expect(syncTimes).toEqual([0]);
});
