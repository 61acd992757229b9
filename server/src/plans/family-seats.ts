import { isPaidPlanActive } from '@steady/domain/plans/entitlement';
import {
  FAMILY_SEAT_COUNT,
  type FamilySeats,
  type SeatAssignment,
} from '@steady/domain/plans/seats';
import { findActiveLinks } from '../access/active-links';
import { notifyWithGuardians } from '../access/guardians';
import type { Queries, Transaction } from '../store/store';
import { loadPlan } from './load-entitlement';
import { familySeatsTable } from './tables';

/**
 * Held while changing a plan or a seat, or starting or ending a link. It is one key for everyone:
 * these writes are rare, and which Families a link touches is known only once the lock is held.
 */
export const SEATS_LOCK_KEY = 'seats';

/** Null unless `ownerId` has an active Family plan. */
export async function loadFamilySeats(
  queries: Queries,
  ownerId: string,
  now: number,
): Promise<FamilySeats | null> {
  const plan = await loadPlan(queries, ownerId);
  if (plan.tier !== 'family' || !isPaidPlanActive(plan, now)) return null;
  const rows = await queries.find(familySeatsTable, { ownerId });
  const listMemberIds = (hasSeat: boolean) =>
    rows.filter((row) => row.hasSeat === hasSeat).map(({ memberId }) => memberId);
  return {
    ownerId,
    capacity: FAMILY_SEAT_COUNT + plan.extraSeats,
    seatedIds: [ownerId, ...listMemberIds(true)],
    freedIds: listMemberIds(false),
  };
}

/** The active caregivers of `recipientIds`, oldest link first. */
export async function listCaregiverIds(
  queries: Queries,
  recipientIds: string[],
): Promise<string[]> {
  const links = await findActiveLinks(queries, { recipientId: { in: recipientIds } });
  return links.map(({ caregiverId }) => caregiverId);
}

/** Who may have a seat, in order: the owner's recipients, then their caregivers and the owner's. */
export async function listSeatCandidateIds(queries: Queries, ownerId: string): Promise<string[]> {
  const links = await findActiveLinks(queries, { caregiverId: ownerId });
  const recipientIds = links.map(({ recipientId }) => recipientId);
  const caregiverIds = await listCaregiverIds(queries, [ownerId, ...recipientIds]);
  return [...new Set([...recipientIds, ...caregiverIds])].filter((id) => id !== ownerId);
}

/** The caller holds `SEATS_LOCK_KEY` and has checked the seat capacity. */
export async function assignSeats(
  transaction: Transaction,
  { ownerId, memberIds }: SeatAssignment,
): Promise<void> {
  await transaction.put(
    familySeatsTable,
    memberIds.map((memberId) => ({ ownerId, memberId, hasSeat: true })),
  );
  await notifyWithGuardians(transaction, [ownerId, ...memberIds]);
}
