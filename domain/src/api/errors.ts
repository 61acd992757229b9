import * as z from 'zod';
import { accountErrors } from './accounts';
import { alertErrors } from './alerts';
import { assistantErrors } from './assistant';
import { circleErrors } from './circle';
import { familyErrors } from './family';
import { imageErrors } from './images';
import { insightErrors } from './insights';
import { locationErrors } from './location';
import { planErrors } from './plans';

/** The HTTP status of each error code. The app words the codes. */
export const ERROR_STATUS = {
  invalidInput: 400,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  tooLarge: 413,
  rateLimited: 429,
  serverError: 500,
  unavailable: 503,
  ...accountErrors,
  ...alertErrors,
  ...assistantErrors,
  ...circleErrors,
  ...familyErrors,
  ...imageErrors,
  ...insightErrors,
  ...locationErrors,
  ...planErrors,
};

export type ServerErrorCode = keyof typeof ERROR_STATUS;
/** The client raises `offline` and `timeout` itself, when no response arrives. */
export type ErrorCode = ServerErrorCode | 'offline' | 'timeout';

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ServerErrorCode[]),
  message: z.string(),
});

export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  override name = 'ApiError';
  readonly code: Code;

  constructor(code: Code, message = `Request failed with code ${code}`) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? (error as ApiError).code : null;
}

const RETRYABLE_CODES: (ErrorCode | null)[] = [
  'offline',
  'timeout',
  'rateLimited',
  'serverError',
  'unavailable',
];

export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}

export function isSessionEndedError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'unauthorized' || code === 'accountDeleted';
}
