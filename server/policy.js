/** The server's time limits and quotas. docs/hosting.md and the privacy pages quote them. */
import { MAX_ACCOUNT_BYTES } from '../src/constants/limits.js';
import { CODE_LIFETIME_MINUTES } from '../src/services/api/protocol.js';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const POLICY = {
  codeLifetimeMs: CODE_LIFETIME_MINUTES * MINUTE_MS,
  maxWrongCodes: 5,
  lockoutMs: 15 * MINUTE_MS,

  rateWindowMs: 15 * MINUTE_MS,
  maxCodesPerEmail: 5,
  // A mobile carrier puts many users behind one IP address.
  maxAuthRequestsPerIp: 100,

  sessionIdleMs: 180 * DAY_MS,
  signInRetentionMs: 30 * DAY_MS,
  unusedMediaRetentionMs: 30 * DAY_MS,

  requestTimeoutMs: 10 * MINUTE_MS,
  maxAccountBytes: MAX_ACCOUNT_BYTES,
  maxPageCount: 50,
  maxPageBytes: 1024 * 1024,
  checkpointLifetimeRevisions: 10_000,
};
