import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifyBaseLogger,
} from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOutageError } from '../database/isOutageError.ts';
import { ApiError } from '../errors.ts';
import { createValidationError } from '../schemas.ts';

const RETRY_AFTER_SECONDS = 5;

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

/** Logs an error that is not the client's fault, and returns what the client is told instead. */
export function reportServerError(error: unknown, log: FastifyBaseLogger): ApiError {
  if (isOutageError(error)) {
    log.warn({ err: error }, 'request failed on an unavailable dependency');
    return new ApiError('SERVICE_UNAVAILABLE', 'the database or the photo store is unavailable');
  }
  log.error({ err: error }, 'request failed');
  return new ApiError('INTERNAL_ERROR', 'the request failed; the server log has the cause');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertClientError(error) ?? reportServerError(error, request.log);
  if (apiError.cause) request.log.warn({ err: apiError.cause }, apiError.message);
  if (apiError.code === 'SERVICE_UNAVAILABLE') reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(apiError.statusCode).type('application/json').send(apiError.toJSON());
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `no ${request.method} route matches the request path`);
  });
  app.setErrorHandler(sendError);
}
