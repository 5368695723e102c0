import { createMemoryStore } from '../../../dev/backend/memoryStore.js';
import { POLICY } from '../../../server/policy.js';
import { createInbox } from './inbox.js';

/** A context for the server's routes, with a clock that only `advanceClock` moves. */
export const createServerContext = ({
  store = createMemoryStore(),
  policy,
} = {}) => {
  let now = Date.now();
  return {
    store,
    mailer: createInbox(),
    // All tests come from one IP address.
    policy: { ...POLICY, maxAuthRequestsPerIp: 100_000, ...policy },
    getNow: () => now,
    advanceClock: durationMs => {
      now += durationMs;
    },
  };
};
