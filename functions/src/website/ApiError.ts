const ERROR_CODES = {
  400: 'invalid_request',
  401: 'invalid_key',
  403: 'account_inactive',
  404: 'not_found',
  413: 'body_too_large',
  429: 'rate_limited',
  503: 'unavailable',
};

/** A failure that the website API reports to its caller. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: keyof typeof ERROR_CODES,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.code = ERROR_CODES[status];
  }
}
