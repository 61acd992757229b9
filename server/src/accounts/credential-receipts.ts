import { createHmac } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@steady/domain/api/errors';
import { EncryptJWT, jwtDecrypt } from 'jose';
import * as z from 'zod';
import type { Handler } from '../api/handler';
import type { ServerContext } from '../context';
import { getPersonLockKey } from '../records/people';
import type { Queries } from '../store/store';
import { endOtherSessions } from './replace-password';
import { accountsTable, sessionsTable } from './tables';

// Restoring a backup reinstates replaced passwords and ended sessions. Each device keeps a receipt
// of the account's latest credentials, which only the server can read, and presents it again.
// A receipt only moves the account forward, so replaying an old one changes nothing.

const MAX_ENDED_SESSION_COUNT = 100;

const receiptSchema = z.object({
  accountId: z.string(),
  passwordHash: z.string(),
  passwordSetAt: z.int(),
  liveSessionIds: z.array(z.string()),
  endedSessionIds: z.array(z.string()),
});
type Receipt = z.infer<typeof receiptSchema>;

function deriveKey(tokenSecret: string): Buffer {
  return createHmac('sha256', tokenSecret).update('credential-receipt').digest();
}

function encryptReceipt(receipt: Receipt, tokenSecret: string): Promise<string> {
  return new EncryptJWT(receipt)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(tokenSecret));
}

/** Null unless a server with this `tokenSecret` issued `text`. */
async function decryptReceipt(text: string | null, tokenSecret: string): Promise<Receipt | null> {
  const decrypted = await jwtDecrypt(text ?? '', deriveKey(tokenSecret), {
    keyManagementAlgorithms: ['dir'],
    contentEncryptionAlgorithms: ['A256GCM'],
  }).catch(() => null);
  return receiptSchema.safeParse(decrypted?.payload).data ?? null;
}

async function loadCredentials(queries: Queries, accountId: string) {
  const [account] = await queries.find(accountsTable, { id: accountId });
  if (!account) return null;
  const sessions = await queries.find(sessionsTable, { accountId }, { orderBy: 'id' });
  const { passwordHash, passwordSetAt } = account;
  return { accountId, passwordHash, passwordSetAt, liveSessionIds: sessions.map(({ id }) => id) };
}

/** What the database lacks of `receipt`; null if it lacks nothing. */
async function findRollback(queries: Queries, receipt: Receipt) {
  const stored = await loadCredentials(queries, receipt.accountId);
  if (!stored) return null;
  if (stored.passwordSetAt < receipt.passwordSetAt) {
    // Every other session was started with a password that has been replaced.
    return { isPasswordStale: true, keptSessionIds: receipt.liveSessionIds };
  }
  const keptSessionIds = stored.liveSessionIds.filter(
    (id) => !receipt.endedSessionIds.includes(id),
  );
  const hasEndedSession = keptSessionIds.length < stored.liveSessionIds.length;
  return hasEndedSession ? { isPasswordStale: false, keptSessionIds } : null;
}

async function applyReceipt({ store, log }: ServerContext, receipt: Receipt): Promise<void> {
  if (!(await findRollback(store, receipt))) return;
  const { accountId: id, passwordHash, passwordSetAt } = receipt;
  await store.transaction([getPersonLockKey(id)], async (transaction) => {
    const rollback = await findRollback(transaction, receipt);
    if (!rollback) return;
    if (rollback.isPasswordStale) {
      await transaction.update(accountsTable, { id }, { passwordHash, passwordSetAt });
    }
    await endOtherSessions(transaction, id, rollback.keptSessionIds);
    log.info('Credentials reapplied from a receipt');
  });
}

export const applyCredentialReceipt: Handler<'applyCredentialReceipt'> = async (input, context) => {
  const receipt = await decryptReceipt(input.receipt, context.tokenSecret);
  if (receipt) await applyReceipt(context, receipt);
  return {};
};

export const renewCredentialReceipt: Handler<'renewCredentialReceipt'> = async (input, context) => {
  const { store, accountId, sessionId, tokenSecret } = context;
  const presented = await decryptReceipt(input.receipt, tokenSecret);
  const previous = presented?.accountId === accountId ? presented : null;
  if (previous) await applyReceipt(context, previous);

  const credentials = await loadCredentials(store, accountId);
  if (!credentials?.liveSessionIds.includes(sessionId)) {
    throw new ApiError('unauthorized', 'Session has ended');
  }
  const knownIds = previous ? [...previous.endedSessionIds, ...previous.liveSessionIds] : [];
  const endedSessionIds = knownIds
    .filter((id) => !credentials.liveSessionIds.includes(id))
    .slice(-MAX_ENDED_SESSION_COUNT);
  const current = { ...credentials, endedSessionIds };
  if (input.receipt && isDeepStrictEqual(current, previous)) return { receipt: input.receipt };
  return { receipt: await encryptReceipt(current, tokenSecret) };
};
