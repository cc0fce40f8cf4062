import type { ApiErrorCode, ErrorReply } from '@scanner/core/api';

export type Refusal = ErrorReply & { kind: 'refused'; status: number; retryAfterSeconds?: number };

export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** Something answered, but not as our API does: a proxy's error page, or a shop's Wi-Fi sign-in. */
  | { kind: 'badReply'; status: number }
  | Refusal;

export type ApiResult<Value = void> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };

export const DONE: ApiResult = { ok: true, value: undefined };

export const isUnreachable = ({ kind }: ApiFailure): boolean => kind === 'offline' || kind === 'timeout';

export const refusalCode = (failure: ApiFailure): ApiErrorCode | undefined =>
  failure.kind === 'refused' ? failure.code : undefined;

/** A failure as an exception, for react-query. */
export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(refusalCode(failure) ?? failure.kind);
  }
}

export function valueOrThrow<Value>(result: ApiResult<Value>): Value {
  if (!result.ok) throw new ApiError(result.failure);
  return result.value;
}
