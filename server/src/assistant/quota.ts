import { ASSISTANT_TIMEOUT_MS, type QuotaStatus } from '@steady/domain/api/assistant';
import { ApiError } from '@steady/domain/api/errors';
import { advanceQuota, getQuotaStatus } from '@steady/domain/assistant/quota';
import { buildZoneTimeline, getValueAt } from '@steady/domain/schedule/timeline';
import { loadEntitlement } from '../plans/load-entitlement';
import { createRecordReader } from '../records/find-records';
import type { Queries, Transaction } from '../store/store';
import { chatQuotasTable, chatReservationsTable, type MessageKey } from './tables';

const RESERVATION_LIFETIME_MS = 3 * ASSISTANT_TIMEOUT_MS;

export interface Sender {
  ownerId: string;
  zone: string;
  hasPaidPlan: boolean;
}

export async function loadSender(queries: Queries, ownerId: string, now: number): Promise<Sender> {
  const { tier } = await loadEntitlement(queries, ownerId, now);
  const zoneChanges = await createRecordReader(queries, ownerId).list('zoneChange');
  const zone = getValueAt(buildZoneTimeline(zoneChanges, 'UTC'), Infinity);
  return { ownerId, zone, hasPaidPlan: tier !== 'free' };
}

async function loadQuota(queries: Queries, { ownerId, zone }: Sender, now: number) {
  const [stored] = await queries.find(chatQuotasTable, { ownerId });
  return advanceQuota(stored, now, zone);
}

/** Null on a paid plan, which has no limit. */
export async function loadQuotaStatus(
  queries: Queries,
  sender: Sender,
  now: number,
): Promise<QuotaStatus | null> {
  if (sender.hasPaidPlan) return null;
  return getQuotaStatus(await loadQuota(queries, sender, now), sender.zone);
}

/** Throws `quotaExhausted` if no message is left to reserve. The caller holds the owner's lock. */
export async function reserveMessage(
  transaction: Transaction,
  sender: Sender,
  messageId: string,
  now: number,
): Promise<void> {
  const status = await loadQuotaStatus(transaction, sender, now);
  if (!status) return;
  const { ownerId } = sender;
  await transaction.remove(chatReservationsTable, { ownerId, expiresAt: { lte: now } });
  const reservations = await transaction.find(chatReservationsTable, { ownerId });
  const otherCount = reservations.filter((other) => other.messageId !== messageId).length;
  if (otherCount >= status.remainingCount) throw new ApiError('quotaExhausted');
  const expiresAt = now + RESERVATION_LIFETIME_MS;
  await transaction.put(chatReservationsTable, [{ ownerId, messageId, expiresAt }]);
}

export function releaseReservation(queries: Queries, key: MessageKey): Promise<void> {
  return queries.remove(chatReservationsTable, key);
}

/** Turns a reservation into a used message. The caller holds the owner's lock. */
export async function countMessage(
  transaction: Transaction,
  sender: Sender,
  messageId: string,
  now: number,
): Promise<void> {
  if (sender.hasPaidPlan) return;
  const { ownerId, zone } = sender;
  const quota = await loadQuota(transaction, sender, now);
  // Attempts with one messageId share a reservation, so a failed one may have released it.
  if (getQuotaStatus(quota, zone).remainingCount === 0) throw new ApiError('quotaExhausted');
  await transaction.put(chatQuotasTable, [{ ...quota, ownerId, usedCount: quota.usedCount + 1 }]);
  await releaseReservation(transaction, { ownerId, messageId });
}
