import { API_ERRORS, type ApiErrorCode, type ErrorReply } from '@scanner/core/api';

interface Details extends Partial<Omit<ErrorReply, 'code'>> {
  /** Sent as `Retry-After`. */
  retryAfterMs?: number;
}

/** A refusal that the API documents. Throw it anywhere under a route; a transaction around it rolls back. */
export class ApiError extends Error {
  readonly status: number;
  readonly reply: ErrorReply;
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    { retryAfterMs, ...details }: Details = {},
  ) {
    super(details.message ?? API_ERRORS[code].message);
    this.status = API_ERRORS[code].status;
    this.reply = { code, ...details, message: this.message };
    this.retryAfterMs = retryAfterMs;
  }
}

/** Something that the operator must put right. The command line prints the message alone, with no stack. */
export class SetupError extends Error {}
