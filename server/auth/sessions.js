import { randomBytes } from 'node:crypto';

import { hashSha256 } from '../hash.js';
import { createUnauthorizedError } from '../httpError.js';
import { DAY_MS } from '../policy.js';

const TOKEN_BYTES = 32;

export const openSession = async ({ store, getNow }, email) => {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const userId = await store.createSession({
    email,
    tokenHash: hashSha256(token),
    now: getNow(),
  });
  return { token, userId };
};

/** Resolves to `{ tokenHash, userId, email }`, or throws a 401. */
export const authenticateToken = async ({ store, policy, getNow }, token) => {
  const tokenHash = hashSha256(token);
  const session = await store.findSession(tokenHash);
  const now = getNow();
  if (!session || now - session.lastUsedAt > policy.sessionIdleMs) {
    throw createUnauthorizedError();
  }
  // At most once a day, so that an idle sync writes nothing.
  if (now - session.lastUsedAt > DAY_MS) {
    await store.touchSession(tokenHash, now);
  }
  return { tokenHash, userId: session.userId, email: session.email };
};

export const deleteAccount = ({ store }, { userId, email }) =>
  store.deleteAccount(userId, hashSha256(email));
