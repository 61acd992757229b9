import { ApiError } from '@steady/domain/api/errors';
import {
  canSeatAll,
  fillFreeSeats,
  getCaregiverLimit,
  type FamilySeats,
} from '@steady/domain/plans/seats';
import type { CareLinkRow } from '../access/care-links-table';
import { notifyWithGuardians } from '../access/guardians';
import type { Transaction } from '../store/store';
import {
  assignSeats,
  listCaregiverIds,
  listSeatCandidateIds,
  loadFamilySeats,
} from './family-seats';
import { loadEntitlement } from './load-entitlement';
import { familySeatsTable } from './tables';

type LinkParties = Pick<CareLinkRow, 'recipientId' | 'caregiverId'>;

/**
 * Claims capacity for a link before it becomes active, or throws `circleFull`.
 * The caller holds `SEATS_LOCK_KEY`.
 */
export async function claimLinkSeats(
  transaction: Transaction,
  { recipientId, caregiverId }: LinkParties,
  now: number,
): Promise<void> {
  const currentCaregiverIds = await listCaregiverIds(transaction, [recipientId]);
  const families: FamilySeats[] = [];
  for (const ownerId of [recipientId, caregiverId, ...currentCaregiverIds]) {
    const family = await loadFamilySeats(transaction, ownerId, now);
    if (family) families.push(family);
  }
  const partyIds = [recipientId, caregiverId];
  const fitsFamily = families.some((family) => canSeatAll(family, partyIds));
  const limit = getCaregiverLimit(await loadEntitlement(transaction, recipientId, now));
  if (!fitsFamily && currentCaregiverIds.length >= limit) {
    throw new ApiError(
      'circleFull',
      `No Family has enough free seats, and the caregiver limit is ${limit}`,
    );
  }

  for (const family of families) {
    await assignSeats(transaction, fillFreeSeats(family, [...partyIds, ...currentCaregiverIds]));
  }
}

/** Removes the seats that depended on a link that has ended. The caller holds `SEATS_LOCK_KEY`. */
export async function releaseLinkSeats(
  transaction: Transaction,
  { recipientId, caregiverId }: LinkParties,
): Promise<void> {
  const remainingCaregiverIds = await listCaregiverIds(transaction, [recipientId]);
  for (const ownerId of [recipientId, caregiverId, ...remainingCaregiverIds]) {
    const seats = await transaction.find(familySeatsTable, { ownerId });
    if (seats.length === 0) continue;
    const candidateIds = await listSeatCandidateIds(transaction, ownerId);
    const releasedIds = seats
      .map(({ memberId }) => memberId)
      .filter((id) => !candidateIds.includes(id));
    await transaction.remove(familySeatsTable, { ownerId, memberId: { in: releasedIds } });
    await notifyWithGuardians(transaction, [ownerId, ...releasedIds]);
  }
}
