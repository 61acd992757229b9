import { randomUUID } from 'node:crypto';
import type { SessionGrant } from '@steady/domain/api/accounts';
import { ApiError } from '@steady/domain/api/errors';
import { DAY_MS, HOUR_MS } from '@steady/domain/time/clock';
import type { ServerContext } from '../context';
import { recordsTable, toSyncRecord } from '../records/tables';
import type { Queries } from '../store/store';
import { computeKeyedHash } from './keyed-hash';
import { signToken, verifyToken, type Identity } from './session-token';
import { deletedAccountsTable, sessionsTable, type AccountRow } from './tables';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_SEEN_RESOLUTION_MS = HOUR_MS;

export async function startSession(
  queries: Queries,
  { id: accountId, email }: AccountRow,
  deviceName: string,
  { clock, tokenSecret }: ServerContext,
): Promise<SessionGrant> {
  const now = clock.now();
  const id = randomUUID();
  await queries.put(sessionsTable, [
    { id, accountId, deviceName, createdAt: now, lastSeenAt: now },
  ]);
  const token = signToken({ accountId, sessionId: id }, tokenSecret);
  const rows = await queries.find(recordsTable, {
    ownerId: accountId,
    entity: { in: ['preferences', 'zoneChange'] },
  });
  return {
    token,
    account: { id: accountId, email },
    records: rows.map(toSyncRecord),
    serverTime: now,
  };
}

/** Throws `unauthorized` or `accountDeleted` if the session has ended. */
export async function requireLiveSession(
  { accountId, sessionId: id }: Identity,
  { store, clock, tokenSecret }: ServerContext,
): Promise<void> {
  const now = clock.now();
  const [session] = await store.find(sessionsTable, {
    id,
    lastSeenAt: { gt: now - SESSION_IDLE_TIMEOUT_MS },
  });
  if (!session) {
    const accountIdHash = computeKeyedHash(tokenSecret, accountId);
    const [deletion] = await store.find(deletedAccountsTable, { accountIdHash });
    throw new ApiError(deletion ? 'accountDeleted' : 'unauthorized', 'Session has ended');
  }
  if (now - session.lastSeenAt > LAST_SEEN_RESOLUTION_MS) {
    await store.update(sessionsTable, { id }, { lastSeenAt: now });
  }
}

/** Throws `unauthorized` unless `token` is validly signed and names a live session. */
export async function authenticateToken(token: string, context: ServerContext): Promise<Identity> {
  const identity = verifyToken(token, context.tokenSecret);
  if (!identity) throw new ApiError('unauthorized', 'Bearer token is missing or invalid');
  await requireLiveSession(identity, context);
  return identity;
}
