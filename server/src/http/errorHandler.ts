import { API_ERRORS } from '@scanner/core/api';
import { FIELD_PROBLEMS, isFieldProblem } from '@scanner/core/model';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { accountGone } from '../account/users';
import { isOrphan, isOutage } from '../database/failures';
import { ApiError } from '../errors';

const MOST_FIELDS_NAMED = 20;

function invalidFields(issues: FastifySchemaValidationError[], part: string): ApiError {
  const fields = issues.slice(0, MOST_FIELDS_NAMED).map(({ instancePath, message = '' }) => {
    const field = instancePath.slice(1).replaceAll('/', '.') || part;
    return isFieldProblem(message) ? { field, problem: message, message: FIELD_PROBLEMS[message] } : { field, message };
  });
  const [first] = fields;
  return new ApiError('invalid_input', { fields, message: first && `${first.field}: ${first.message}` });
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalidFields(error.validation, error.validationContext ?? 'request');
  const { statusCode = 500 } = error;
  if (statusCode === API_ERRORS.too_large.status) return new ApiError('too_large');
  // Fastify's own refusals: broken JSON, an unknown content type, a malformed URL.
  if (statusCode < 500) return new ApiError('invalid_input', { message: error.message });
  if (isOrphan(error)) return accountGone();
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal');
}

/** Gives every failure the shape of `errorReplySchema`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error);
  if (refusal !== error && refusal.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (refusal.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.max(1, Math.ceil(refusal.retryAfterMs / 1000)));
  }
  reply.code(refusal.status).send(refusal.reply);
}
