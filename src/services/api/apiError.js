import { Refusal } from '../../utils/refusal.js';

// The codes that have their own message under account:errors.
const DESCRIBED_CODES = [
  'invalidEmail',
  'mailFailed',
  'rateLimited',
  'unauthorized',
  'unreachable',
  'wrongCode',
];

// A proxy answers with these statuses and none of the API's codes.
const CODES_BY_STATUS = {
  401: 'unauthorized',
  413: 'tooLarge',
  429: 'rateLimited',
};

const DEFAULT_RETRY_SECONDS = 60;

/** A failed request. `response` is `{ status, data, headers }`, or undefined when no answer came. */
export class ApiError extends Refusal {
  constructor(response) {
    const { status, data, headers } = response ?? {};
    const code = response
      ? (data?.error ?? CODES_BY_STATUS[status] ?? 'serverError')
      : 'unreachable';
    const retryAfterSeconds =
      Number(data?.retryAfterSeconds ?? headers?.['retry-after']) ||
      (status === 429 ? DEFAULT_RETRY_SECONDS : 0);

    super(
      `account:errors.${DESCRIBED_CODES.includes(code) ? code : 'serverError'}`,
      {
        count: data?.attemptsLeft ?? Math.ceil(retryAfterSeconds / 60),
      },
    );
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterSeconds * 1000;
  }
}

/** Whether the server refused the body itself, so that sending it again cannot succeed. */
export const isBodyRefused = error => [400, 413, 415].includes(error.status);

/** Whether the request failed for a reason other than what the user typed. */
export const isServiceError = error =>
  error instanceof ApiError &&
  !['invalidEmail', 'wrongCode'].includes(error.code);

/** For a failed `import()`: a browser that cannot load a script cannot reach the server either. */
export const throwUnreachable = () => {
  throw new ApiError();
};
