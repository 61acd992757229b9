import { ApiError } from '@steady/domain/api/errors';
import { countFreeSeats } from '@steady/domain/plans/seats';
import { notifyWithGuardians } from '../access/guardians';
import type { Handler } from '../api/handler';
import { listSeatCandidateIds, loadFamilySeats, SEATS_LOCK_KEY } from './family-seats';
import { familySeatsTable } from './tables';

export const setFamilySeat: Handler<'setFamilySeat'> = (
  { memberId, hasSeat },
  { store, clock, accountId: ownerId },
) =>
  store.transaction([SEATS_LOCK_KEY], async (transaction) => {
    const family = await loadFamilySeats(transaction, ownerId, clock.now());
    if (!family) throw new ApiError('familyPlanRequired');
    if (memberId === ownerId) throw new ApiError('forbidden', 'memberId is the Family owner');
    if (family.seatedIds.includes(memberId) === hasSeat) return {};

    if (hasSeat) {
      const candidateIds = await listSeatCandidateIds(transaction, ownerId);
      if (!candidateIds.includes(memberId)) {
        throw new ApiError('forbidden', 'memberId has no link that qualifies for a seat');
      }
      if (countFreeSeats(family) === 0) {
        throw new ApiError('circleFull', `All ${family.capacity} seats are in use`);
      }
    }
    await transaction.put(familySeatsTable, [{ ownerId, memberId, hasSeat }]);
    await notifyWithGuardians(transaction, [ownerId, memberId]);
    return {};
  });
