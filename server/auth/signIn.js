/** Sign-in by emailed code. No step before success reads the accounts, so no answer shows whether one exists. */
import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import {
  CODE_LENGTH,
  normalizeEmail,
} from '../../src/services/api/protocol.js';
import { hashSha256 } from '../hash.js';
import { createRetryError, HttpError } from '../httpError.js';
import { composeCodeMail } from './codeMail.js';
import { openSession } from './sessions.js';

const SALT_BYTES = 16;
const HASH_BYTES = 32;
const NEW_ATTEMPT = { code: null, wrongCodeCount: 0, lockedUntil: 0 };

// There are only a million codes, so a fast hash would be reversed at once.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, HASH_BYTES);

const parseEmail = input => {
  const email = normalizeEmail(input);
  if (!email) {
    throw new HttpError('invalidEmail', 'email must be one email address.');
  }
  return email;
};

const isCodeValid = async (storedCode, code, now) =>
  storedCode !== null &&
  now < storedCode.expiresAt &&
  timingSafeEqual(
    await hashCode(code, storedCode.salt),
    Buffer.from(storedCode.hash, 'hex'),
  );

/** Runs `update` under the address's row lock, so that parallel guesses all count. Throws during a lockout. */
const updateAttempt = (store, email, now, update) =>
  store.updateSignInAttempt(hashSha256(email), now, storedAttempt => {
    const attempt = storedAttempt ?? NEW_ATTEMPT;
    if (now < attempt.lockedUntil) {
      throw createRetryError('locked', attempt.lockedUntil - now);
    }
    return update(attempt);
  });

export const requestCode = async ({ store, mailer, policy, getNow }, body) => {
  const email = parseEmail(body.email);
  const now = getNow();
  // Checked first, so that a request during a lockout does not use up the address's codes.
  await updateAttempt(store, email, now, attempt => attempt);

  const { count, expiresAt } = await store.incrementCounter(hashSha256(email), {
    now,
    windowMs: policy.rateWindowMs,
  });
  if (count > policy.maxCodesPerEmail) {
    throw createRetryError('rateLimited', expiresAt - now);
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const hash = (await hashCode(code, salt)).toString('hex');
  await updateAttempt(store, email, now, attempt => ({
    ...attempt,
    code: { salt, hash, expiresAt: now + policy.codeLifetimeMs },
  }));
  await mailer.sendMail({ to: email, ...composeCodeMail(code, body.language) });
};

/** Resolves to `{ token, userId }`. The first success for an address creates its account. */
export const verifyCode = async (context, body) => {
  const { store, policy, getNow } = context;
  const email = parseEmail(body.email);
  const now = getNow();
  let isAccepted = false;

  const { wrongCodeCount, lockedUntil } = await updateAttempt(
    store,
    email,
    now,
    async attempt => {
      isAccepted = await isCodeValid(attempt.code, body.code, now);
      if (isAccepted) {
        return NEW_ATTEMPT;
      }
      return attempt.wrongCodeCount + 1 < policy.maxWrongCodes
        ? { ...attempt, wrongCodeCount: attempt.wrongCodeCount + 1 }
        : { ...NEW_ATTEMPT, lockedUntil: now + policy.lockoutMs };
    },
  );

  if (isAccepted) {
    return openSession(context, email);
  }
  if (now < lockedUntil) {
    throw createRetryError('locked', lockedUntil - now);
  }
  throw new HttpError('wrongCode', 'code is wrong, used or expired.', {
    attemptsLeft: policy.maxWrongCodes - wrongCodeCount,
  });
};
