import { isFieldProblem } from '@scanner/core/model';
import type { ErrorReply } from '@scanner/core/api';
import { t } from 'i18next';
import { ApiError, type ApiFailure } from '../services/api';

export function wordRefusal({ code, fields }: Pick<ErrorReply, 'code' | 'fields'>): string {
  const problem = fields?.[0]?.problem;
  return problem !== undefined && isFieldProblem(problem) ? t(`problem.${problem}`) : t(`failure.${code}`);
}

export function wordFailure(failure: ApiFailure): string {
  if (failure.kind === 'refused') return wordRefusal(failure);
  return t(failure.kind === 'badReply' ? 'failure.offline' : `failure.${failure.kind}`);
}

/** For anything thrown: a failed call, or else a fault on the device, such as a store that could not be written. */
export const wordError = (error: unknown): string =>
  error instanceof ApiError ? wordFailure(error.failure) : t('failure.device');
