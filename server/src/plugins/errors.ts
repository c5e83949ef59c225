import type { FastifyError, FastifyInstance } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError } from '../errors.ts';
import { createValidationError } from '../schemas.ts';

function convertClientError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return createValidationError(
      error.validation.map((issue) => [
        issue.instancePath.slice(1).replaceAll('/', '.'),
        issue.message ?? 'is invalid',
      ]),
    );
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('PAYLOAD_TOO_LARGE', message);
  if (statusCode === 406 || statusCode === 415)
    return new ApiError('UNSUPPORTED_MEDIA_TYPE', message);
  return statusCode < 500 ? new ApiError('VALIDATION_FAILED', message) : null;
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `no ${request.method} route matches the request path`);
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const clientError = convertClientError(error);
    if (!clientError) request.log.error({ err: error }, 'request failed');
    const apiError = clientError ?? new ApiError('INTERNAL_ERROR', `request ${request.id} failed`);
    return reply.code(apiError.statusCode).type('application/json').send(apiError.toJSON());
  });
}
