import { ApiError } from '@steady/domain/api/errors';
import { applyOffering } from '@steady/domain/plans/entitlement';
import type { Offering } from '@steady/domain/plans/offerings';
import { fillFreeSeats } from '@steady/domain/plans/seats';
import { notifyWithGuardians } from '../access/guardians';
import type { ServerContext } from '../context';
import { assignSeats, listSeatCandidateIds, loadFamilySeats, SEATS_LOCK_KEY } from './family-seats';
import { loadPlan } from './load-entitlement';
import { entitlementsTable, familySeatsTable } from './tables';

/** The only writer of entitlements. A billing integration calls it once per verified payment. */
export function recordPurchase(
  { store, clock }: Pick<ServerContext, 'store' | 'clock'>,
  personId: string,
  offering: Offering,
): Promise<void> {
  return store.transaction([SEATS_LOCK_KEY], async (transaction) => {
    const now = clock.now();
    const plan = applyOffering(await loadPlan(transaction, personId), offering, now);
    if (!plan) throw new ApiError('addOnNeedsPlan', `${offering.id} needs an active paid plan`);
    await transaction.put(entitlementsTable, [{ ...plan, personId }]);

    // A renewal or a change of tier also changes what the people already seated may use.
    const seats = await transaction.find(familySeatsTable, { ownerId: personId, hasSeat: true });
    await notifyWithGuardians(transaction, [personId, ...seats.map(({ memberId }) => memberId)]);

    const family = await loadFamilySeats(transaction, personId, now);
    if (!family) return;
    const candidateIds = await listSeatCandidateIds(transaction, personId);
    await assignSeats(transaction, fillFreeSeats(family, candidateIds));
  });
}
