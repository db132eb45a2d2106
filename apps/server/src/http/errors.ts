import { ApiError } from '@pickup/core/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailable } from '../db/unavailable.ts';

function refusalFor(error: FastifyError | ApiError, { headers }: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isUnavailable(error)) return new ApiError('database_unavailable');
  // A malformed id names nothing.
  if (error.validationContext === 'params' || error.statusCode === 404)
    return new ApiError('not_found');
  if (error.statusCode === 413) {
    const isFile = headers['content-type'] === 'application/octet-stream';
    return new ApiError(isFile ? 'file_too_large' : 'too_large');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('bad_input', error.message.slice(0, 500).toWellFormed());
  }
  return new ApiError('internal');
}

/** Every failure leaves as `{code, message}`, and a fault's details stay in the log. */
export function answerError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = refusalFor(error, request);
  const about = { endpoint: request.routeOptions.url, userId: request.caller?.id };
  // What is out of someone's reach answers 404.
  const isRefusal = [401, 403, 429].includes(status) || (status === 404 && request.caller);
  if (code === 'internal') request.log.error({ ...about, err: error }, 'request failed');
  else if (status === 503) request.log.warn({ ...about, err: error }, 'request failed');
  else if (isRefusal) request.log.info({ ...about, code }, 'request refused');
  void reply.code(status).type('application/json').send({ code, message });
}
