import { STATUS_CODES } from 'node:http';
import type { ErrorReply } from '@chamberline/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/errors';
import { ApiError, ValidationError } from './api-error';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields = error.validation.map(({ instancePath, message }) => [
      instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
      message,
    ]);
    return new ValidationError(Object.fromEntries(fields));
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = String(STATUS_CODES[error.statusCode]).toLowerCase().replaceAll(' ', '_');
    return new ApiError(error.statusCode, code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, fields } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  const body: ErrorReply = { error: { code, message, fields } };
  reply.status(statusCode).type('application/json').send(body);
}

/** Its code differs from `not_found`, which tells the app that a record was deleted. */
export function handleUnknownRoute(): never {
  throw new ApiError(404, 'unknown_route', 'No route matches this method and path');
}
