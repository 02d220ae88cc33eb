import { type Language, resolveLanguage } from '@mesura/domain/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, CONCURRENT_CHANGE, defineTooLargeError, INTERNAL_ERROR, MALFORMED_REQUEST } from './errors';

/** PostgreSQL's deadlock_detected and foreign_key_violation: a concurrent transaction locked or deleted a row. */
const CONCURRENCY_SQL_STATES = ['40P01', '23503'];

export function getRequestLanguage(request: FastifyRequest): Language {
  // A sign-up names its language in the body, before an account exists.
  const bodyLanguage = (request.body as { language?: unknown } | null | undefined)?.language;
  const requestedLanguage = typeof bodyLanguage === 'string' ? bodyLanguage : request.headers['accept-language'];
  return request.caller?.language ?? resolveLanguage(requestedLanguage);
}

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError(defineTooLargeError(request.routeOptions.bodyLimit));
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(MALFORMED_REQUEST);
  }
  request.log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'Request failed');
  return new ApiError(CONCURRENCY_SQL_STATES.includes(error.code) ? CONCURRENT_CHANGE : INTERNAL_ERROR);
}

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error, request);
  reply.status(apiError.definition.status).send(apiError.toBody(getRequestLanguage(request)));
}
