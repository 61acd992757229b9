import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '@steady/domain/api/errors';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { RequestContext } from '../api/handler';
import { PASSWORD_CHECKS_PER_ACCOUNT } from './limits';
import { consumeAttempt } from './rate-limit';
import { accountsTable, type AccountRow } from './tables';

const PRODUCT_WORDS = /steady|autism[oa]?|autistic|support|routines?|rutinas?|apoyo/g;

/** A common password, the account's address, or the product's words with no other letters. */
function isGuessablePassword(password: string, email: string): boolean {
  const text = password.toLowerCase();
  if (dictionary['passwords-common'].includes(text)) return true;
  if (text === email || email.startsWith(`${text}@`)) return true;
  const remainder = text.replace(PRODUCT_WORDS, '');
  return remainder !== text && !/\p{L}/u.test(remainder);
}

/** The library's defaults are Argon2id with 19 MiB of memory, two passes and a random salt. */
export async function hashNewPassword(password: string, email: string): Promise<string> {
  if (isGuessablePassword(password, email)) throw new ApiError('commonPassword');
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

/** Resolves to the signed-in account. Throws `wrongPassword` unless `password` is its password. */
export async function requirePassword(
  context: RequestContext,
  password: string,
): Promise<AccountRow> {
  await consumeAttempt(context, PASSWORD_CHECKS_PER_ACCOUNT, context.accountId);
  const [account] = await context.store.find(accountsTable, { id: context.accountId });
  const isCorrect = await isPasswordCorrect(account?.passwordHash, password);
  if (!account || !isCorrect) throw new ApiError('wrongPassword');
  return account;
}
