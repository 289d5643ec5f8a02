import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import { isAccountMissing, isDatabaseUnavailable } from '../db/database-errors.ts';
import { MAX_BODY_BYTES } from '../limits.ts';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    return new ApiError(
      'validation_failed',
      `${error.validationContext}${issue.instancePath}: ${issue.message}`,
    );
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('validation_failed', error.message);
  }
  if (isAccountMissing(error)) return new ApiError('unauthorized', 'The account no longer exists');
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'The database is unavailable', { cause: error })
    : new ApiError('internal_error', 'Internal server error', { cause: error });
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, cause, retryAfterSec } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: cause ?? error }, message);
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
  reply.code(statusCode).send({ code, message });
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route or file matches the method and path');
  });
}
