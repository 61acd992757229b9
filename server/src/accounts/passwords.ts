import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '@steady/domain/api/errors';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { RequestContext } from '../api/handler';
import { PASSWORD_CHECKS_PER_ACCOUNT } from './limits';
import { consumeAttempt } from './rate-limit';
import { accountsTable } from './tables';

/** The library's defaults are Argon2id with 19 MiB of memory, two passes and a random salt. */
export async function hashNewPassword(password: string): Promise<string> {
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw new ApiError('commonPassword');
  }
  return hash(password);
}

/** Takes as long for an unknown account as for a known one. */
export async function isPasswordCorrect(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

/** Throws `wrongPassword` unless `password` is the signed-in account's. */
export async function requirePassword(context: RequestContext, password: string): Promise<void> {
  await consumeAttempt(context, PASSWORD_CHECKS_PER_ACCOUNT, context.accountId);
  const [account] = await context.store.find(accountsTable, { id: context.accountId });
  if (!(await isPasswordCorrect(account?.passwordHash, password)))
    throw new ApiError('wrongPassword');
}
