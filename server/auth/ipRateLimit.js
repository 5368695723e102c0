import { hashSha256 } from '../hash.js';
import { createRetryError } from '../httpError.js';

/** Options for @fastify/rate-limit. It counts in `store`, so that all server processes share one limit. */
export const getIpRateLimitOptions = ({ store, policy, getNow }) => {
  class SharedCounterStore {
    incr(key, callback, windowMs) {
      const now = getNow();
      store
        .incrementCounter(hashSha256(`ip ${key}`), { now, windowMs })
        .then(
          ({ count, expiresAt }) =>
            callback(null, { current: count, ttl: expiresAt - now }),
          callback,
        );
    }

    child() {
      return this;
    }
  }

  return {
    store: SharedCounterStore,
    max: policy.maxAuthRequestsPerIp,
    timeWindow: policy.rateWindowMs,
    errorResponseBuilder: (request, { ttl }) =>
      createRetryError('rateLimited', ttl),
  };
};
