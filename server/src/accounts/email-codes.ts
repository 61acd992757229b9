import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@steady/domain/api/accounts';
import { ApiError } from '@steady/domain/api/errors';
import { MINUTE_MS } from '@steady/domain/time/clock';
import type { ServerContext } from '../context';
import { computeKeyedHash } from './keyed-hash';
import { emailCodesTable, type EmailCodeRow } from './tables';

export const CODE_LIFETIME_MINUTES = 15;
const MAX_FAILURE_COUNT = 5;

type CodeKey = Pick<EmailCodeRow, 'personId' | 'purpose'>;

/** Replaces any earlier code. Returns the new one in two groups of digits, for the email. */
export async function issueEmailCode(
  { store, clock, tokenSecret }: ServerContext,
  key: CodeKey,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const codeHash = computeKeyedHash(tokenSecret, key.personId, code);
  const expiresAt = clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  await store.put(emailCodesTable, [{ ...key, codeHash, failureCount: 0, expiresAt }]);
  return `${code.slice(0, EMAIL_CODE_LENGTH / 2)} ${code.slice(EMAIL_CODE_LENGTH / 2)}`;
}

/** Consumes the code, or throws `wrongEmailCode`. It commits on its own, so a failure is counted. */
export async function redeemEmailCode(
  { store, clock, tokenSecret }: ServerContext,
  key: CodeKey,
  code: string,
): Promise<void> {
  const isRedeemed = await store.transaction(
    [`email-code:${key.personId}`],
    async (transaction) => {
      const [stored] = await transaction.find(emailCodesTable, {
        ...key,
        expiresAt: { gt: clock.now() },
        failureCount: { lt: MAX_FAILURE_COUNT },
      });
      if (!stored) return false;
      if (stored.codeHash !== computeKeyedHash(tokenSecret, key.personId, code)) {
        await transaction.update(emailCodesTable, key, { failureCount: stored.failureCount + 1 });
        return false;
      }
      await transaction.remove(emailCodesTable, key);
      return true;
    },
  );
  if (!isRedeemed) throw new ApiError('wrongEmailCode');
}
