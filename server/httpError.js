const STATUS_BY_CODE = {
  invalidRequest: 400,
  invalidEmail: 400,
  wrongCode: 400,
  unauthorized: 401,
  notFound: 404,
  accountFull: 413,
  notJpeg: 415,
  locked: 429,
  rateLimited: 429,
  mailFailed: 503,
};

/** An expected failure. `details` are added to the response body, and `details.retryAfterSeconds` sets Retry-After. */
export class HttpError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.statusCode = STATUS_BY_CODE[code];
    this.body = { error: code, message, ...details };
  }
}

export const createRetryError = (code, delayMs) => {
  const retryAfterSeconds = Math.max(1, Math.ceil(delayMs / 1000));
  return new HttpError(code, `Retry in ${retryAfterSeconds} seconds.`, {
    retryAfterSeconds,
  });
};

export const createUnauthorizedError = () =>
  new HttpError('unauthorized', 'The bearer token is missing or not valid.');
