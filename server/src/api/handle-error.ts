import { ApiError, ERROR_STATUS, type ServerErrorCode } from '@steady/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { isDatabaseUnavailableError } from '../postgres/connection-errors';

/** A validation message grows with the number of invalid values. */
const MAX_MESSAGE_LENGTH = 1000;

function toApiError(error: FastifyError): ApiError<ServerErrorCode> {
  if (error instanceof ApiError) return error as ApiError<ServerErrorCode>;
  if (error instanceof z.ZodError) return new ApiError('invalidInput', z.prettifyError(error));
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('tooLarge', message);
  if (statusCode === 429) return new ApiError('rateLimited', message);
  if (statusCode < 500) return new ApiError('invalidInput', message);
  return new ApiError(isDatabaseUnavailableError(error) ? 'unavailable' : 'serverError');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message } = toApiError(error);
  if (code === 'serverError') request.log.error({ err: error }, 'Request failed');
  else if (code === 'unavailable') request.log.warn({ err: error }, 'Database unavailable');
  else request.log.info({ code }, 'Request refused');
  return reply
    .status(ERROR_STATUS[code])
    .send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH) });
}
