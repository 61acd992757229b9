import { ApiError, ERROR_STATUS, type ServerErrorCode } from '@steady/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

function toApiError(error: FastifyError): ApiError<ServerErrorCode> {
  if (error instanceof ApiError) return error as ApiError<ServerErrorCode>;
  if (error instanceof z.ZodError) return new ApiError('invalidInput', z.prettifyError(error));
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('tooLarge', message);
  if (statusCode === 429) return new ApiError('rateLimited', message);
  if (statusCode < 500) return new ApiError('invalidInput', message);
  return new ApiError('serverError');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message } = toApiError(error);
  if (code === 'serverError') request.log.error({ err: error }, 'Request failed');
  return reply.status(ERROR_STATUS[code]).send({ code, message });
}
