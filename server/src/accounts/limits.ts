import { HOUR_MS, MINUTE_MS } from '@steady/domain/time/clock';
import type { RateLimit } from './rate-limit';

/** Sign-up, sign-in and reset together. A school or a care home shares one address. */
export const PUBLIC_CALLS_PER_ADDRESS: RateLimit = {
  name: 'publicCallsPerAddress',
  maxAttempts: 100,
  windowMs: 15 * MINUTE_MS,
};

/** Counts an email and a client address together, so one stranger cannot lock the owner out. */
export const SIGN_INS_PER_CLIENT: RateLimit = {
  name: 'signInsPerClient',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

export const SIGN_INS_PER_EMAIL: RateLimit = {
  name: 'signInsPerEmail',
  maxAttempts: 100,
  windowMs: HOUR_MS,
};

export const PASSWORD_CHECKS_PER_ACCOUNT: RateLimit = {
  name: 'passwordChecksPerAccount',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

export const CODES_PER_EMAIL: RateLimit = {
  name: 'codesPerEmail',
  maxAttempts: 5,
  windowMs: HOUR_MS,
};
